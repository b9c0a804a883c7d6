import {
    archiveConfirmedBefore,
    hasRollover,
    insertRollover,
    selectPaydayOverrides,
    selectSalaries,
    upsertPaydayOverride,
} from '../database/cycleQueries';
import { assertValidPaydayMove, getCycleForDate } from '../rules/cycles';
import { getDayStart, toBangkokDate } from '../rules/dates';

export function getToday(services) {
    return toBangkokDate(services.clock.now());
}

/** The `schedule` argument of the functions in rules/cycles.js. */
export async function loadPaySchedule(sql) {
    const overrides = await selectPaydayOverrides(sql);
    return {
        salaries: await selectSalaries(sql),
        overrides: Object.fromEntries(overrides.map(({ scheduledDate, actualDate }) => [scheduledDate, actualDate])),
    };
}

export async function loadCurrentCycle(services, sql) {
    return getCycleForDate(getToday(services), await loadPaySchedule(sql));
}

export function getCurrentCycle(services) {
    return services.database.read((sql) => loadCurrentCycle(services, sql));
}

/** Moves one payday, for a holiday or an early salary. An `actualDate` equal to `scheduledDate` moves it back. */
export async function movePayday(services, { scheduledDate, actualDate }) {
    assertValidPaydayMove({ scheduledDate, actualDate });
    await services.database.write((sql) => upsertPaydayOverride(sql, { scheduledDate, actualDate }));
}

/** Archives the confirmed transactions of all earlier cycles, once per cycle. */
export async function rollOverCycle(services) {
    const { startDate } = await getCurrentCycle(services);
    if (await services.database.read((sql) => hasRollover(sql, startDate))) return;

    await services.database.write(async (sql) => {
        await archiveConfirmedBefore(sql, getDayStart(startDate));
        await insertRollover(sql, startDate);
    });
}
