import { EMPTY_FLOW_TOTALS, selectFlowsByCategory, selectFlowsByDay, selectFlowTotals } from '../database/flowQueries';
import { getRecentCycles } from '../rules/cycles';
import { addMonths, getMonth, listMonths } from '../rules/dates';
import { sumSatang } from '../rules/money';
import { getMonthPeriod, listDates, toInstantRange } from '../rules/periods';
import { listObservations, sortBySpending, STATS_MONTH_COUNT } from '../rules/stats';
import { getToday, loadCurrentCycle, loadPaySchedule } from './cycleService';
import { listPocketBalances } from './pocketService';
import { assertFeature } from './premiumService';

function sumFlowTotals(rows) {
    const totalNames = Object.keys(EMPTY_FLOW_TOTALS);
    return Object.fromEntries(totalNames.map((totalName) => [totalName, sumSatang(rows, (row) => row[totalName])]));
}

async function loadPeriodStats(sql, period) {
    const range = toInstantRange(period);
    const dayRows = await selectFlowsByDay(sql, range);
    return {
        period,
        totals: sumFlowTotals(dayRows),
        categories: sortBySpending(await selectFlowsByCategory(sql, range)),
        days: listDates(period).map(
            (date) => dayRows.find((row) => row.date === date) ?? { date, ...EMPTY_FLOW_TOTALS },
        ),
    };
}

/** The flow totals of each of `months`, each with its `month`. */
export async function loadMonthlyTotals(sql, months) {
    const rows = [];
    for (const month of months) {
        rows.push({ month, ...(await selectFlowTotals(sql, toInstantRange(getMonthPeriod(month)))) });
    }
    return rows;
}

export async function getMonthTotals(services, month) {
    const [totals] = await services.database.read((sql) => loadMonthlyTotals(sql, [month]));
    return totals;
}

/** `{ period, totals, categories, days }` of the current cycle. */
export function getCycleStats(services) {
    return services.database.read(async (sql) => loadPeriodStats(sql, await loadCurrentCycle(services, sql)));
}

export async function getSixMonthStats(services) {
    assertFeature(services, 'sixMonthStats');
    const currentMonth = getMonth(getToday(services));
    const months = listMonths(addMonths(currentMonth, 1 - STATS_MONTH_COUNT), currentMonth);
    return services.database.read((sql) => loadMonthlyTotals(sql, months));
}

/** The stats of the last finished cycle, with `observations`. */
export async function getCycleSummary(services) {
    assertFeature(services, 'cycleSummary');
    return services.database.read(async (sql) => {
        const [previousCycle, finishedCycle] = getRecentCycles(getToday(services), await loadPaySchedule(sql), 3);
        const stats = await loadPeriodStats(sql, finishedCycle);
        const previousStats = await loadPeriodStats(sql, previousCycle);
        return { ...stats, observations: listObservations(stats, previousStats) };
    });
}

export async function getBusinessStats(services, month) {
    assertFeature(services, 'business');
    return services.database.read((sql) => loadPeriodStats(sql, getMonthPeriod(month)));
}

/** Balances stay visible without premium. */
export async function listBusinessPockets(services) {
    return (await listPocketBalances(services)).filter((pocket) => pocket.isBusiness);
}
