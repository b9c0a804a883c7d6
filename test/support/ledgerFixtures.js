import { selectPocketBalances } from '../../database/pocketQueries';
import { pocketsTable, transactionsTable } from '../../database/tables';
import { toBangkokParts } from '../../rules/dates';
import { FAILED_READING } from '../../rules/drafts';
import { importAlert, importReading } from '../../services/importService';
import { createTestServices, insertTestPocket, parseBangkokTime, toSatang } from './testServices';

export const KBANK_ACCOUNT = { name: 'นาย ธนา ส', account: 'xxx-x-x5678-x', bankCode: '004' };
export const SCB_ACCOUNT = { name: 'นาย ธนา สายชล', account: 'xxx-xxx135-7', bankCode: '014' };
export const OWN_PROMPTPAY = { name: 'นาย ธนา สายชล', account: 'xxx-xxx-4567', bankCode: null };
export const SHOP = { name: 'ร้านป้าน้อย', account: 'xxx-xxx-9021', bankCode: null };
export const CUSTOMER = { name: 'น.ส. มาลี วงศ์ไทย', account: 'xxx-xxx402-6', bankCode: '014' };

let sequenceNumber = 0;

function createUniqueId(prefix) {
    sequenceNumber += 1;
    return `${prefix}${sequenceNumber}`;
}

/** "12:00" is on the test clock's day. A full "2027-03-01 12:00" also works. */
export function parseTestTime(time) {
    return parseBangkokTime(time.includes(' ') ? time : `2027-02-10 ${time}`);
}

/** Test services late on 10 February. `images.missingAssetIds` holds the photos that have been deleted. */
export function createLedgerServices(overrides = {}) {
    const missingAssetIds = new Set();
    const images = {
        missingAssetIds,
        saveCopy: async () => createUniqueId('copy'),
        getDisplayUri: async ({ assetId, fileName }) => (missingAssetIds.has(assetId) ? null : (fileName ?? assetId)),
    };
    return createTestServices({ time: '2027-02-10 23:00', images, ...overrides });
}

export function insertKBankPocket(services, fields) {
    return insertTestPocket(services, { name: 'K PLUS', bankCode: '004', accountSuffix: '6789', ...fields });
}

export function insertScbPocket(services, fields) {
    return insertTestPocket(services, { name: 'SCB', bankCode: '014', accountSuffix: '1357', ...fields });
}

/** A fully read slip with a fresh QR reference: 50 baht from the KBank account to a shop at noon. */
export function createReading({ baht = 50, time = '12:00', from = KBANK_ACCOUNT, to = SHOP, ...fields } = {}) {
    return {
        ...FAILED_READING,
        isSlip: true,
        readState: 'read',
        kind: 'transfer',
        bankCode: from.bankCode,
        qrRef: createUniqueId('0170411200REF'),
        amountSatang: toSatang(baht),
        occurredAt: parseTestTime(time),
        senderName: from.name,
        senderAccount: from.account,
        senderBankCode: from.bankCode,
        recipientName: to.name,
        recipientAccount: to.account,
        recipientBankCode: to.bankCode,
        ...fields,
    };
}

/** Imports a reading as a new library photo, unless `assetId`, `imageHash` or `origin` say otherwise. */
export function importSlip(services, reading, options = {}) {
    const { assetId = createUniqueId('asset'), imageHash = createUniqueId('hash'), origin = 'scan' } = options;
    return importReading(services, { source: { assetId }, reading, imageHash }, { ...options, origin });
}

function formatAlertTime(occurredAt) {
    const parts = toBangkokParts(occurredAt);
    const [day, month, hour, minute] = ['day', 'month', 'hour', 'minute'].map((unit) =>
        String(parts[unit]).padStart(2, '0'),
    );
    return { date: `${day}/${month}`, clockTime: `${hour}:${minute}` };
}

/** An alert of the KBank or the SCB account. Each has another balance, as successive alerts do. */
export function createAlertText({ bank = 'kbank', direction = 'out', baht = 50, time = '12:00', occurredAt } = {}) {
    const { date, clockTime } = formatAlertTime(occurredAt ?? parseTestTime(time));
    const amount = baht.toFixed(2);
    const balance = `${createUniqueId('9')}.00`;
    if (bank === 'kbank') {
        const verb = direction === 'out' ? 'เงินออก' : 'เงินเข้า';
        return `${date}/70 ${clockTime} บช X-6789 ${verb} ${amount} คงเหลือ ${balance} บ.`;
    }
    const movement = direction === 'out' ? `ถอน/โอนเงิน ${amount}บ บ/ช` : `เงิน ${amount}บ เข้าบ/ช`;
    return `${movement}x241357 ${date}@${clockTime} ใช้ได้${balance}บ`;
}

export function importTestAlert(services, fields) {
    return importAlert(services, createAlertText(fields));
}

export function listTransactions(services) {
    return services.database.read((sql) => transactionsTable.select(sql, 'ORDER BY occurredAt, rowid'));
}

export function listPockets(services) {
    return services.database.read((sql) => pocketsTable.select(sql, 'ORDER BY rowid'));
}

export async function getBalanceBaht(services, pocketId) {
    const pockets = await services.database.read(selectPocketBalances);
    return pockets.find((pocket) => pocket.id === pocketId).balanceSatang / 100;
}

/** Every row of every table, to compare the database before and after an operation. */
export function dumpDatabase(services) {
    return services.database.read(async (sql) => {
        const rowsByTable = {};
        for (const { name } of await sql.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
            rowsByTable[name] = await sql.getAll(`SELECT * FROM ${name}`);
        }
        return rowsByTable;
    });
}

export function getPermutations(items) {
    if (items.length <= 1) return [items];
    return items.flatMap((item, index) =>
        getPermutations(items.toSpliced(index, 1)).map((permutation) => [item, ...permutation]),
    );
}
