import { selectPocketsWithAliases } from '../database/accountQueries';
import { selectOpenShares, selectShareRepaidBy } from '../database/splitQueries';
import { shareRepaymentsTable, transactionsTable } from '../database/tables';
import { findUniqueShare, toRepayment } from '../rules/repayments';

/** The only open share that matches the stored `payment` by sender and amount, or null. */
export async function findShareForPayment(sql, payment) {
    const repayment = toRepayment(payment, await selectPocketsWithAliases(sql));
    return repayment && findUniqueShare(await selectOpenShares(sql), repayment);
}

/** Counts the deposit `transactionId` towards the share and keeps it out of income. A deposit repays one share. */
export async function settleShare(sql, shareId, transactionId, { isRecordedManually = false } = {}) {
    if (await selectShareRepaidBy(sql, transactionId)) return;
    await shareRepaymentsTable.insert(sql, { shareId, transactionId, isRecordedManually });
    await transactionsTable.update(sql, transactionId, { purpose: 'repayment', categoryId: 'family' });
}
