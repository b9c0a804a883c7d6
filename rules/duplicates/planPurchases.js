import { getPlanPriceSatang } from '../commitments';
import { SATANG_PER_BAHT } from '../money';
import { LATE_RECORD_WINDOW_MS } from './comparisons';

/** The amounts and instants that the purchase of `plan` can have. Each instalment may be rounded to a whole baht. */
export function getPurchaseBounds(plan) {
    const priceSatang = getPlanPriceSatang(plan);
    const roundingSatang = plan.totalCount * (SATANG_PER_BAHT - 1);
    return {
        minSatang: priceSatang - roundingSatang,
        maxSatang: priceSatang + roundingSatang,
        startAt: plan.purchasedAt - LATE_RECORD_WINDOW_MS,
        endAt: plan.purchasedAt + LATE_RECORD_WINDOW_MS,
    };
}

/** Whether `transaction` may be the full price of what `plan` pays in instalments. */
export function canBePlanPurchase(transaction, plan) {
    const { direction, amountSatang, occurredAt } = transaction;
    const { minSatang, maxSatang, startAt, endAt } = getPurchaseBounds(plan);
    const isNewPlan = plan.initialPaidCount <= 1;
    const isFullPrice = amountSatang >= minSatang && amountSatang <= maxSatang;
    return direction === 'out' && isNewPlan && isFullPrice && occurredAt >= startAt && occurredAt <= endAt;
}
