import { loadPayment } from '../database/paymentQueries';
import {
    hasOpenQuestion,
    selectDuplicateEvidence,
    selectFullyReadCards,
    selectPendingSummary,
    selectReviewPayments,
} from '../database/reviewQueries';
import { selectOpenShares } from '../database/splitQueries';
import { transactionsTable } from '../database/tables';
import { listLikelyShares } from '../rules/repayments';
import { findUnresolvedColumn } from '../rules/routing';
import { CLOCK_SKEW_MS } from '../rules/transactionChecks';
import { confirmPending } from './ledgerWrites';
import { loadCards, loadDuplicates } from './paymentViews';
import { editTransaction } from './transactionEdits';

const DEFAULT_CARD_LIMIT = 50;

/** `{ count, totalSatang }` of the transactions that wait in the review queue. */
export function getPendingSummary(services) {
    return services.database.read(selectPendingSummary);
}

function isLikelyRepayment({ direction, purpose, counterparty, amountSatang, occurredAt }, openShares) {
    if (direction !== 'in' || purpose !== 'general') return false;
    return listLikelyShares(openShares, { senderName: counterparty, amountSatang, paidAt: occurredAt }).length > 0;
}

/** A likely repayment is left out, because it would count as income with its question unanswered. */
async function loadFullyReadIds(services, sql) {
    const cards = await selectFullyReadCards(sql, services.clock.now() + CLOCK_SKEW_MS);
    const openShares = await selectOpenShares(sql);
    return cards.filter((card) => !isLikelyRepayment(card, openShares)).map((card) => card.id);
}

/** `{ cards, duplicates, pendingCount, fullyReadCount, hasMore }`, with at most `limit` items in each list. */
export function listReviewCards(services, { limit = DEFAULT_CARD_LIMIT } = {}) {
    return services.database.read(async (sql) => {
        const { count: pendingCount } = await selectPendingSummary(sql);
        const duplicateRows = await selectDuplicateEvidence(sql, { limit: limit + 1, includesDismissed: false });
        return {
            cards: await loadCards(services, sql, await selectReviewPayments(sql, limit)),
            duplicates: await loadDuplicates(sql, duplicateRows.slice(0, limit)),
            pendingCount,
            fullyReadCount: (await loadFullyReadIds(services, sql)).length,
            hasMore: Math.max(pendingCount, duplicateRows.length) > limit,
        };
    });
}

async function isConfirmable(sql, transactionId) {
    const transaction = await transactionsTable.findById(sql, transactionId);
    return (
        transaction?.status === 'pending' &&
        findUnresolvedColumn(transaction) === null &&
        !(await hasOpenQuestion(sql, transactionId))
    );
}

/** Confirms every imported card that has nothing doubtful. Resolves to a confirmation, as confirmTransaction does. */
export function confirmFullyReadCards(services) {
    return services.database.write(async (sql) => {
        const transactionIds = [];
        const pocketChanges = [];
        for (const transactionId of await loadFullyReadIds(services, sql)) {
            // A pocket created for an earlier card can merge this card, or raise a question about it.
            if (await isConfirmable(sql, transactionId)) {
                pocketChanges.push(...(await confirmPending(services, sql, transactionId)));
                transactionIds.push(transactionId);
            }
        }
        return { count: transactionIds.length, transactionIds, pocketChanges };
    });
}

/** Turns an assumed payment into money received ('in'), or back ('out'). The pocket follows from the other party. */
export function setDirection(services, transactionId, direction) {
    return services.database.write((sql) =>
        editTransaction(services, sql, transactionId, { direction, pocketId: null }),
    );
}

/** Answers which of several fitting pockets a card belongs to. */
export function choosePocket(services, transactionId, pocketId) {
    return services.database.write(async (sql) => {
        const { transaction } = await loadPayment(sql, transactionId);
        const idField = findUnresolvedColumn(transaction)?.idField ?? 'pocketId';
        await editTransaction(services, sql, transactionId, { [idField]: pocketId });
    });
}

/** Also stores the category for the card's counterparty. */
export function setCategory(services, transactionId, categoryId) {
    return services.database.write((sql) => editTransaction(services, sql, transactionId, { categoryId }));
}
