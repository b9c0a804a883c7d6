/** The shapes in which screens show payments. */
import { selectPocketsWithAliases } from '../database/accountQueries';
import { selectCategories } from '../database/categoryQueries';
import { selectPlansWithPurchaseTime } from '../database/commitmentQueries';
import { selectPayments, selectSlips } from '../database/paymentQueries';
import { selectQuestions } from '../database/reviewQueries';
import { getPlanPriceSatang } from '../rules/commitments';
import { groupEvidence } from '../rules/drafts';
import { findById } from '../rules/lookups';
import { pickFields, resolveTransactionRoute } from '../rules/paymentFields';
import { findUnresolvedColumn, getPocketColumns, resolveRoute } from '../rules/routing';
import { getConfirmBlockers } from '../rules/transactionChecks';

export function summarizePayment({ transaction, drafts }, pockets) {
    const originals = drafts.filter((draft) => !draft.duplicateReason);
    return {
        transactionId: transaction.id,
        ...pickFields(transaction, ['direction', 'amountSatang', 'occurredAt', 'counterparty', 'source']),
        pocketName: (findById(pockets, transaction.pocketId) ?? transaction.proposedPocket)?.name ?? null,
        slip: originals.find((draft) => draft.kind === 'slip')?.slip ?? null,
        alertText: originals.find((draft) => draft.kind === 'alert')?.alertText ?? null,
    };
}

/** A plan at its full price, in the shape of summarizePayment. */
function summarizePlan(plan, pockets) {
    const transaction = {
        id: null,
        direction: 'out',
        amountSatang: getPlanPriceSatang(plan),
        occurredAt: plan.purchasedAt,
        counterparty: plan.name,
        source: 'manual',
        pocketId: plan.pocketId,
    };
    return summarizePayment({ transaction, drafts: [] }, pockets);
}

function describeRouting(transaction, evidence, pockets) {
    if (transaction.status !== 'pending' || evidence.all.length === 0) {
        return { pocketChoices: [], isDirectionAssumed: false };
    }
    const { ends } = resolveTransactionRoute(transaction, evidence, pockets);
    const choiceIds = ends[findUnresolvedColumn(transaction)?.side]?.pocketIds ?? [];
    const canFlip = transaction.direction !== 'transfer' && transaction.purpose === 'general';
    return {
        pocketChoices: pockets.filter((pocket) => choiceIds.includes(pocket.id)),
        isDirectionAssumed:
            canFlip && transaction.amountSatang !== null && resolveRoute(evidence.all, pockets).isAssumed,
    };
}

function describeEvidence(drafts) {
    const originals = drafts.filter((draft) => !draft.duplicateReason);
    const mainDraft = originals.find((draft) => draft.kind === 'slip' && !draft.isReceipt) ?? originals[0];
    const describeDraft = ({ id, kind, alertText }) => ({ evidenceId: id, kind, text: alertText });
    return {
        alerts: originals.filter((draft) => draft.kind === 'alert').map(describeDraft),
        separableEvidence: originals.filter((draft) => draft !== mainDraft).map(describeDraft),
    };
}

function isBeforeTypedBalances(transaction, pockets) {
    return getPocketColumns(transaction.direction).every(({ idField }) => {
        const balanceAsOf = findById(pockets, transaction[idField])?.balanceAsOf ?? null;
        return balanceAsOf !== null && transaction.occurredAt !== null && transaction.occurredAt <= balanceAsOf;
    });
}

/** One card for each payment, in a constant number of queries. */
export async function loadCards(services, sql, payments) {
    const transactions = payments.map((payment) => payment.transaction);
    const pockets = await selectPocketsWithAliases(sql);
    const categories = await selectCategories(sql);
    const slips = await selectSlips(sql, transactions);
    const questions = await selectQuestions(
        sql,
        transactions.map(({ id }) => id),
    );
    const otherPayments = await selectPayments(
        sql,
        questions.map((question) => question.otherTransactionId).filter(Boolean),
    );
    const plans = await selectPlansWithPurchaseTime(sql);
    const summarizeOther = ({ otherTransactionId, planId }) =>
        otherTransactionId === null
            ? summarizePlan(findById(plans, planId), pockets)
            : summarizePayment(findById(otherPayments, otherTransactionId), pockets);

    return payments.map(({ transaction, drafts }) => {
        const question = questions.find(({ transactionId }) => transactionId === transaction.id) ?? null;
        const isPending = transaction.status === 'pending';
        const blockers = getConfirmBlockers(transaction, { now: services.clock.now(), hasQuestion: question !== null });
        return {
            ...transaction,
            pocket: findById(pockets, transaction.pocketId),
            toPocket: findById(pockets, transaction.toPocketId),
            category: findById(categories, transaction.categoryId),
            slip: findById(slips, transaction.slipId),
            ...describeEvidence(drafts),
            ...describeRouting(transaction, groupEvidence(drafts), pockets),
            doubtfulFields: isPending ? transaction.doubtfulFields : [],
            blockers: isPending ? blockers : [],
            isAlreadyInBalance: isBeforeTypedBalances(transaction, pockets),
            question: question && { reason: question.reason, other: summarizeOther(question) },
        };
    });
}

/** Each discarded copy with its own values, and the `original` payment that it repeats. */
export async function loadDuplicates(sql, evidenceRows) {
    const getPaymentId = (row) => row.transactionId ?? row.deletedPaymentId;
    const payments = await selectPayments(sql, evidenceRows.map(getPaymentId));
    const pockets = await selectPocketsWithAliases(sql);
    return evidenceRows.map((row) => {
        const payment = findById(payments, getPaymentId(row));
        const draft = findById(payment.drafts, row.id);
        const original = { ...summarizePayment(payment, pockets), isDeleted: payment.isDeleted };
        return {
            ...pickFields(draft, ['id', 'isDismissed', 'amountSatang', 'occurredAt', 'source', 'alertText']),
            ...pickFields(original, ['direction', 'pocketName']),
            reason: draft.duplicateReason,
            counterparty: (original.direction === 'in' ? draft.payer : draft.payee).name ?? '',
            slip: draft.slip ?? null,
            original,
        };
    });
}
