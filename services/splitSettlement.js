import { selectOpenShares, selectShareRepaidBy, shareRepaymentsTable } from '../database/splitQueries';
import { transactionsTable } from '../database/tables';
import { DAY_MS } from '../rules/dates';
import { findUniqueShare } from '../rules/splits';

/**
 * The only open share that matches the payment's sender and amount, or null.
 * A library scan also passes `paidAt`, so that an old slip from the same friend cannot settle a later bill.
 */
export async function findShareForPayment(sql, { senderName, amountSatang, paidAt = null }) {
    const openShares = await selectOpenShares(sql);
    const eligibleShares = openShares.filter((share) => paidAt === null || paidAt >= share.splitCreatedAt - DAY_MS);
    return findUniqueShare(eligibleShares, { senderName, amountSatang });
}

/** Counts the deposit `transactionId` towards the share and keeps it out of income. A deposit repays one share. */
export async function settleShare(sql, shareId, transactionId, { isRecordedManually = false } = {}) {
    if (await selectShareRepaidBy(sql, transactionId)) return;
    await shareRepaymentsTable.insert(sql, { shareId, transactionId, isRecordedManually });
    await transactionsTable.update(sql, transactionId, { purpose: 'repayment', categoryId: 'family' });
}
