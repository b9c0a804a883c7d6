import { pocketsTable, transactionsTable } from '../../database/tables';
import { createNodeServices } from '../../dev/node/createNodeServices';

/** Converts Bangkok wall-clock text such as "2027-02-10 12:00" to an instant. */
export function parseBangkokTime(wallClockText) {
    return Date.parse(`${wallClockText.replace(' ', 'T')}+07:00`);
}

export function toSatang(baht) {
    return Math.round(baht * 100);
}

/** Services on an empty ledger with a stopped clock. Move it with `services.clock.setTime('2027-02-26 09:00')`. */
export function createTestServices({ time = '2027-02-10 12:00', ...overrides } = {}) {
    let currentInstant = parseBangkokTime(time);
    const clock = {
        now: () => currentInstant,
        setTime(wallClockText) {
            currentInstant = parseBangkokTime(wallClockText);
        },
    };
    return createNodeServices({ clock, ...overrides });
}

function insertRecord(services, table, fields) {
    const record = { id: services.crypto.createId(), createdAt: services.clock.now(), ...fields };
    return services.database.write(async (sql) => {
        await table.insert(sql, record);
        return table.findById(sql, record.id);
    });
}

export function insertTestPocket(services, fields = {}) {
    return insertRecord(services, pocketsTable, { name: 'K PLUS', kind: 'bank', ...fields });
}

/** Inserts a confirmed manual expense at the current time, unless `fields` says otherwise. */
export function insertTestTransaction(services, fields) {
    const defaults = { direction: 'out', source: 'manual', status: 'confirmed', occurredAt: services.clock.now() };
    return insertRecord(services, transactionsTable, { ...defaults, ...fields });
}
