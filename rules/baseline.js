import { addMonths, getDayOfMonth, getMonth, listMonths } from './dates';

export const BASELINE_MONTH_COUNT = 3;

/**
 * The full calendar months that the baseline compares, oldest first.
 * The month in which tracking began is partial, unless income was back-dated to before `trackingStartDate`.
 */
export function listBaselineMonths({ today, firstIncomeDate, trackingStartDate }) {
    const hasPartialMonth = getDayOfMonth(trackingStartDate) > 1 && firstIncomeDate >= trackingStartDate;
    return listMonths(addMonths(getMonth(today), -BASELINE_MONTH_COUNT), addMonths(getMonth(today), -1))
        .filter((month) => month >= getMonth(firstIncomeDate))
        .filter((month) => !(hasPartialMonth && month === getMonth(trackingStartDate)));
}

/** The lowest monthly income, or null without a full month. */
export function calculateBaseline(months) {
    return months.length === 0 ? null : Math.min(...months.map((month) => month.incomeSatang));
}
