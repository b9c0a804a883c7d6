export const STATS_MONTH_COUNT = 6;

/** Spending within this fraction of the previous cycle's counts as unchanged. */
const UNCHANGED_SPENDING_TOLERANCE = 0.05;

/** The rows that have any spending, largest first. */
export function sortBySpending(rows) {
    return rows
        .filter((row) => row.spendingSatang > 0)
        .sort((first, second) => second.spendingSatang - first.spendingSatang);
}

export function hasPersonalActivity(totals) {
    return totals.spendingSatang > 0 || totals.incomeSatang > 0 || totals.returnedSatang > 0;
}

export function calculateProfit(totals) {
    return totals.salesSatang - totals.costsSatang;
}

function describeRemainder({ totals }) {
    if (totals.incomeSatang === 0) return null;
    const remainderSatang = totals.incomeSatang + totals.returnedSatang - totals.spendingSatang;
    return { kind: remainderSatang >= 0 ? 'surplus' : 'deficit', amountSatang: Math.abs(remainderSatang) };
}

function calculateDailySpending({ totals, days }) {
    return Math.round(totals.spendingSatang / days.length);
}

/** Compares daily averages, because cycles differ in length. */
function describeSpendingChange(stats, previousStats) {
    const previousDailySatang = calculateDailySpending(previousStats);
    if (previousDailySatang === 0) return null;
    const changeSatang = calculateDailySpending(stats) - previousDailySatang;
    if (Math.abs(changeSatang) <= previousDailySatang * UNCHANGED_SPENDING_TOLERANCE) {
        return { kind: 'unchanged' };
    }
    return { kind: changeSatang < 0 ? 'decrease' : 'increase', amountSatang: Math.abs(changeSatang) };
}

function describeTopCategory({ categories: [category] }) {
    return category && { kind: 'topCategory', categoryId: category.categoryId, amountSatang: category.spendingSatang };
}

function describeTopDay({ days }) {
    const [day] = sortBySpending(days);
    return day && { kind: 'topDay', date: day.date, amountSatang: day.spendingSatang };
}

function describeDaysWithoutSpending({ days }) {
    const dayCount = days.filter((day) => day.spendingSatang === 0).length;
    return dayCount > 0 ? { kind: 'daysWithoutSpending', dayCount } : null;
}

/** Facts about a finished cycle, each `{ kind, amountSatang?, categoryId?, date?, dayCount? }`. */
export function listObservations(stats, previousStats) {
    return [
        describeRemainder(stats),
        describeSpendingChange(stats, previousStats),
        describeTopCategory(stats),
        describeTopDay(stats),
        describeDaysWithoutSpending(stats),
    ].filter(Boolean);
}
