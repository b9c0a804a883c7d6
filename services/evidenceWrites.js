/** Carries out decideImport's decisions, inside the caller's database transaction. */
import { selectPocketsWithAliases } from '../database/accountQueries';
import { selectRelatedPayments } from '../database/paymentQueries';
import { deleteDisprovedQuestions, hasOpenQuestion, insertQuestion } from '../database/reviewQueries';
import { evidenceTable } from '../database/tables';
import { createEntryDraft, groupEvidence } from '../rules/drafts';
import { decideImport, preparePayment } from '../rules/duplicates/decideImport';
import { findAlertForPayment } from '../rules/duplicates/pairing';
import { resolveTransactionRoute } from '../rules/paymentFields';
import { deriveFields, refreshTransaction } from './derivedFields';
import { replaceExpectedSalary } from './expectedSalary';
import { insertTransaction, loadPayment, mergeTransactions } from './ledgerWrites';
import { findShareForPayment, settleShare } from './splitSettlement';

const NEW_TRANSACTION = {
    status: 'pending',
    direction: 'out',
    purpose: 'general',
    amountSatang: null,
    occurredAt: null,
    lockedFields: [],
};

/** Inserts the evidence row of a new draft, or moves that of a stored one. */
async function storeEvidence(services, sql, draft, columns) {
    if (draft.id) {
        await evidenceTable.update(sql, draft.id, { transactionId: null, deletedPaymentId: null, ...columns });
        return;
    }
    await evidenceTable.insert(sql, {
        id: services.crypto.createId(),
        source: draft.source,
        slipId: draft.slipId,
        alertText: draft.alertText,
        parsedAlert: draft.alert,
        occurredAt: draft.occurredAt,
        referenceKey: draft.referenceKey,
        payeeMask: draft.payee.mask,
        createdAt: services.clock.now(),
        ...columns,
    });
}

/** Resolves to the id of a new pending transaction whose only evidence is `draft`. */
export async function createPayment(services, sql, draft) {
    const payment = { transaction: NEW_TRANSACTION, drafts: [{ ...draft, duplicateReason: null }] };
    const fields = await deriveFields(services, sql, payment, await selectPocketsWithAliases(sql));
    const transactionId = await insertTransaction(services, sql, {
        ...NEW_TRANSACTION,
        ...fields,
        source: draft.source,
    });
    await storeEvidence(services, sql, draft, { transactionId, duplicateReason: null });
    return transactionId;
}

/** Gives a payment's slip the stored alerts that fit it best. A payment that loses its alert looks for another. */
export async function claimAlerts(services, sql, transactionId) {
    const pockets = await selectPocketsWithAliases(sql);
    const payment = preparePayment(await loadPayment(sql, transactionId), pockets);
    if (payment.evidence.slip === null) return;
    const otherPayments = (await selectRelatedPayments(sql, payment.evidence.slip))
        .filter(({ id }) => id !== transactionId)
        .map((otherPayment) => preparePayment(otherPayment, pockets));
    const claim = findAlertForPayment(payment, otherPayments);
    if (claim === null) return;

    const previousId = claim.payment.id;
    if (claim.payment.evidence.all.length === 1) {
        await mergeTransactions(services, sql, { keptId: transactionId, removedId: previousId });
    } else {
        for (const draft of claim.payment.drafts.filter(({ alertText }) => alertText === claim.alert.alertText)) {
            await storeEvidence(services, sql, draft, { transactionId });
        }
        const releasedSide = claim.payment.evidence.slip === null ? claim.alert.ownSide : null;
        await refreshTransaction(services, sql, previousId, { releasedSide });
        await refreshTransaction(services, sql, transactionId);
        await claimAlerts(services, sql, previousId);
    }
    await claimAlerts(services, sql, transactionId);
}

/** Lets a deposit settle a friend's share or replace an expected salary. A possible duplicate does neither. */
export async function matchDeposit(services, sql, transactionId) {
    if (await hasOpenQuestion(sql, transactionId)) return;
    const { transaction, drafts } = await loadPayment(sql, transactionId);
    const evidence = groupEvidence(drafts);
    const senderName = evidence.all.map((draft) => draft.payer.name).find(Boolean);
    if (senderName && transaction.amountSatang !== null && transaction.purpose !== 'refund') {
        const route = resolveTransactionRoute(transaction, evidence, await selectPocketsWithAliases(sql));
        const canBeDeposit = route.direction === 'in' || (route.isAssumed && transaction.lockedFields.length === 0);
        const paidAt = transaction.source === 'slip' ? transaction.occurredAt : null;
        const share =
            canBeDeposit &&
            (await findShareForPayment(sql, { senderName, amountSatang: transaction.amountSatang, paidAt }));
        if (share) {
            await settleShare(sql, share.id, transactionId);
            await refreshTransaction(services, sql, transactionId);
            await claimAlerts(services, sql, transactionId);
            return;
        }
    }
    if (transaction.direction === 'in') await replaceExpectedSalary(services, sql, transactionId);
}

async function discardCopy(services, sql, draft, { paymentId, isPaymentDeleted, reason }) {
    if (isPaymentDeleted) {
        const columns = { deletedPaymentId: paymentId, duplicateReason: reason, isDismissed: true };
        await storeEvidence(services, sql, draft, columns);
        return { outcome: 'deleted', transactionId: paymentId };
    }
    await storeEvidence(services, sql, draft, { transactionId: paymentId, duplicateReason: reason });
    await refreshTransaction(services, sql, paymentId, { keepsDirection: true });
    await deleteDisprovedQuestions(sql, paymentId);
    await claimAlerts(services, sql, paymentId);
    return { outcome: 'duplicate', transactionId: paymentId };
}

async function mergeEvidence(services, sql, draft, { paymentId, displacedAlert }) {
    await storeEvidence(services, sql, draft, { transactionId: paymentId });
    if (displacedAlert) await recordEvidence(services, sql, displacedAlert);
    await refreshTransaction(services, sql, paymentId);
    await deleteDisprovedQuestions(sql, paymentId);
    await claimAlerts(services, sql, paymentId);
    await matchDeposit(services, sql, paymentId);
    return { outcome: 'merged', transactionId: paymentId };
}

async function decideDraft(sql, draft) {
    const payments = (await selectRelatedPayments(sql, draft))
        .filter(({ id }) => id !== draft.id)
        .map((payment) => ({ ...payment, drafts: payment.drafts.filter((stored) => !isSameRecord(stored, draft)) }));
    return decideImport(draft, { payments, pockets: await selectPocketsWithAliases(sql) });
}

/** A displaced alert is decided again, and must match neither itself nor its discarded repeats. */
function isSameRecord(stored, draft) {
    return draft.id !== undefined && draft.kind === 'alert' && stored.alertText === draft.alertText;
}

/** Sends a slip or an alert down the one import path. Resolves to `{ outcome, transactionId }`. */
export async function recordEvidence(services, sql, draft) {
    const decision = await decideDraft(sql, draft);
    if (decision.action === 'discard') return discardCopy(services, sql, draft, decision);
    if (decision.action === 'merge') return mergeEvidence(services, sql, draft, decision);

    const transactionId = await createPayment(services, sql, draft);
    if (decision.action === 'ask') {
        await insertQuestion(sql, { transactionId, otherTransactionId: decision.paymentId, reason: decision.reason });
    }
    await claimAlerts(services, sql, transactionId);
    await matchDeposit(services, sql, transactionId);
    return { outcome: 'created', transactionId };
}

/** Checks the pending transaction `transactionId`, whose figures the user typed or said, against the ledger. */
export async function checkTypedEntry(services, sql, transactionId) {
    const { transaction } = await loadPayment(sql, transactionId);
    const decision = await decideDraft(sql, createEntryDraft(transaction));
    if (decision.action === 'ask') {
        await insertQuestion(sql, { transactionId, otherTransactionId: decision.paymentId, reason: decision.reason });
    }
    await matchDeposit(services, sql, transactionId);
}
