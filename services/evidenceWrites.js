/** Applies decideImport's decisions, inside the caller's database transaction. */
import { selectPocketsWithAliases } from '../database/accountQueries';
import { loadPayment, moveAlert, selectRelatedPayments } from '../database/paymentQueries';
import { deleteDisprovedQuestions, insertQuestion } from '../database/reviewQueries';
import { evidenceTable } from '../database/tables';
import { createEntryDraft } from '../rules/drafts';
import { decideImport, preparePayment } from '../rules/duplicates/decideImport';
import { findTypedMatch } from '../rules/duplicates/typedEntries';
import { deriveFields, refreshTransaction } from './derivedFields';
import { insertTransaction } from './ledgerWrites';
import { assignAlerts, matchDeposit } from './paymentMatching';
import { checkPurchaseAgainstPlans } from './planPurchases';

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

async function discardCopy(services, sql, draft, { paymentId, isPaymentDeleted, reason }) {
    if (isPaymentDeleted) {
        const columns = { deletedPaymentId: paymentId, duplicateReason: reason, isDismissed: true };
        await storeEvidence(services, sql, draft, columns);
        return { outcome: 'deleted', transactionId: paymentId };
    }
    await storeEvidence(services, sql, draft, { transactionId: paymentId, duplicateReason: reason });
    await refreshTransaction(services, sql, paymentId, { keepsDirection: true });
    await deleteDisprovedQuestions(sql, paymentId);
    await assignAlerts(services, sql, paymentId);
    return { outcome: 'duplicate', transactionId: paymentId };
}

async function mergeEvidence(services, sql, draft, { paymentId, displacedAlert }) {
    await storeEvidence(services, sql, draft, { transactionId: paymentId });
    if (displacedAlert) {
        const { transactionId } = await recordEvidence(services, sql, displacedAlert);
        await moveAlert(sql, displacedAlert, transactionId);
    }
    await refreshTransaction(services, sql, paymentId);
    await deleteDisprovedQuestions(sql, paymentId);
    await assignAlerts(services, sql, paymentId);
    await matchDeposit(services, sql, paymentId);
    return { outcome: 'merged', transactionId: paymentId };
}

async function decideDraft(sql, draft) {
    const payments = (await selectRelatedPayments(sql, draft))
        .filter(({ id }) => id !== draft.id)
        .map((payment) => ({ ...payment, drafts: payment.drafts.filter((stored) => !isSameRecord(stored, draft)) }));
    return decideImport(draft, { payments, pockets: await selectPocketsWithAliases(sql) });
}

/** A displaced alert is decided again, and must match neither itself nor its discarded copies. */
function isSameRecord(stored, draft) {
    return draft.id !== undefined && draft.kind === 'alert' && stored.alertText === draft.alertText;
}

/** Decides and applies the import of a slip or alert `draft`. Resolves to `{ outcome, transactionId }`. */
export async function recordEvidence(services, sql, draft) {
    const decision = await decideDraft(sql, draft);
    if (decision.action === 'discard') return discardCopy(services, sql, draft, decision);
    if (decision.action === 'merge') return mergeEvidence(services, sql, draft, decision);

    const transactionId = await createPayment(services, sql, draft);
    if (decision.action === 'ask') {
        await insertQuestion(sql, { transactionId, otherTransactionId: decision.paymentId, reason: decision.reason });
    }
    await assignAlerts(services, sql, transactionId);
    await matchDeposit(services, sql, transactionId);
    await checkPurchaseAgainstPlans(sql, transactionId);
    return { outcome: 'created', transactionId };
}

/** Checks the pending transaction `transactionId`, whose figures the user typed or said, against the ledger. */
export async function checkTypedEntry(services, sql, transactionId) {
    const { transaction } = await loadPayment(sql, transactionId);
    const decision = await decideDraft(sql, createEntryDraft(transaction));
    if (decision.action === 'ask') {
        await insertQuestion(sql, { transactionId, otherTransactionId: decision.paymentId, reason: decision.reason });
        await deleteDisprovedQuestions(sql, transactionId);
    }
    await matchDeposit(services, sql, transactionId);
    await checkPurchaseAgainstPlans(sql, transactionId);
}

/** Asks when a slip, in the direction that the user has just given it, may repeat a typed entry. */
export async function checkReversedSlip(sql, transactionId) {
    const pockets = await selectPocketsWithAliases(sql);
    const { transaction, evidence } = preparePayment(await loadPayment(sql, transactionId), pockets);
    if (evidence.slip === null) return;

    const otherPayments = (await selectRelatedPayments(sql, evidence.slip))
        .filter(({ id }) => id !== transactionId)
        .map((payment) => preparePayment(payment, pockets));
    const match = findTypedMatch({ ...evidence.slip, direction: transaction.direction }, otherPayments);
    if (match) await insertQuestion(sql, { transactionId, otherTransactionId: match.payment.id, reason: 'typedEntry' });
}
