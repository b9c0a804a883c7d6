/** Keeps a purchase from counting twice: once at its full price and once in instalments. */
import { selectPlansWithPurchaseTime } from '../database/commitmentQueries';
import { selectCandidate, selectCandidatesWithinBounds } from '../database/paymentCandidateQueries';
import { insertQuestion } from '../database/reviewQueries';
import { plansTable, pocketsTable } from '../database/tables';
import { canBePlanPurchase, getPurchaseBounds } from '../rules/duplicates/planPurchases';
import { findMinBy, getRecord } from '../rules/lookups';
import { isInTypedDebt } from '../rules/pockets';

function getPurchaseTimeDifference(purchase, plan) {
    return Math.abs(purchase.occurredAt - plan.purchasedAt);
}

/** Only a pending transaction can hold a question. Without one, the plan form asks about the amount owed instead. */
async function insertPurchaseQuestion(sql, purchase, plan) {
    const question = { planId: plan.id, reason: 'planPurchase' };
    const instalmentId = plan.proposedByTransactionId;
    if (purchase.status === 'pending') {
        await insertQuestion(sql, { ...question, transactionId: purchase.id });
    } else if (instalmentId !== null) {
        await insertQuestion(sql, { ...question, transactionId: instalmentId, otherTransactionId: purchase.id });
    }
}

/** Asks "Same payment?" when the new or edited payment `transactionId` may be the full price of a stored plan. */
export async function checkPurchaseAgainstPlans(sql, transactionId) {
    const purchase = await selectCandidate(sql, transactionId);
    if (!purchase) return;

    const plans = (await selectPlansWithPurchaseTime(sql)).filter((plan) => canBePlanPurchase(purchase, plan));
    const nearestPlan = findMinBy(plans, (plan) => getPurchaseTimeDifference(purchase, plan));
    if (nearestPlan) await insertPurchaseQuestion(sql, purchase, nearestPlan);
}

/** Asks "Same payment?" when a stored payment may be the full price of the new plan `planId`. */
export async function checkPlanAgainstPurchases(sql, planId) {
    const plan = getRecord(await selectPlansWithPurchaseTime(sql), planId);
    const candidates = await selectCandidatesWithinBounds(sql, { ...getPurchaseBounds(plan), toPocketId: null });
    const nearestPurchase = findMinBy(
        candidates.filter((candidate) => canBePlanPurchase(candidate, plan)),
        (purchase) => getPurchaseTimeDifference(purchase, plan),
    );
    if (nearestPurchase) await insertPurchaseQuestion(sql, nearestPurchase, plan);
}

/** Takes `purchase` out of an amount owed that was typed after it, which deleting `purchase` would not change. */
export async function removePurchaseFromTypedDebt(sql, purchase, planId) {
    const plan = getRecord(await selectPlansWithPurchaseTime(sql), planId);
    const pocket = await pocketsTable.findById(sql, purchase.pocketId);
    if (plan.isDebtReconciled || pocket === null || !isInTypedDebt(purchase, pocket)) return;

    // A first instalment from before `balanceAsOf` does not move the balance, so it stays in the typed amount.
    const retainedSatang = plan.purchasedAt <= pocket.balanceAsOf ? plan.amountSatang : 0;
    await pocketsTable.update(sql, pocket.id, {
        openingBalanceSatang: pocket.openingBalanceSatang + purchase.amountSatang - retainedSatang,
    });
    await plansTable.update(sql, planId, { isDebtReconciled: true });
}
