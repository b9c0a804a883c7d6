import { selectActivePockets } from '../database/pocketQueries';
import { insertQuestion } from '../database/reviewQueries';
import {
    deleteFriendAlias,
    deleteRepayments,
    selectRepayments,
    selectUnlinkedTransactions,
} from '../database/splitQueries';
import { pocketsTable, splitSharesTable, transactionsTable } from '../database/tables';
import { getEarliestRepaymentAt } from '../rules/repayments';
import { insertTransaction, removeTransaction } from './ledgerWrites';
import { loadOpenShare } from './shareMatchService';
import { settleShare } from './splitSettlement';

const SEARCHED_DEPOSIT_COUNT = 200;
const OFFERED_DEPOSIT_COUNT = 4;
const RECEIVING_POCKET_KINDS = ['bank', 'ewallet', 'cash'];

/** The `deposits` since the bill that are closest to the debt, and the `pockets` that can receive a repayment. */
export function getSettlementOptions(services, { owedSatang, billPaidAt }) {
    const getDifference = (deposit) => Math.abs(deposit.amountSatang - owedSatang);

    return services.database.read(async (sql) => {
        const pockets = await selectActivePockets(sql);
        const deposits = await selectUnlinkedTransactions(sql, {
            direction: 'in',
            sinceAt: getEarliestRepaymentAt({ billPaidAt }),
            limit: SEARCHED_DEPOSIT_COUNT,
        });
        deposits.sort((first, second) => getDifference(first) - getDifference(second));
        return {
            deposits: deposits.slice(0, OFFERED_DEPOSIT_COUNT),
            pockets: pockets.filter((pocket) => RECEIVING_POCKET_KINDS.includes(pocket.kind)),
        };
    });
}

/** Puts "Same payment?" on a waiting deposit that may be the repayment `recordedId`. */
async function questionPendingDeposit(sql, share, recordedId) {
    const deposits = await selectUnlinkedTransactions(sql, {
        direction: 'in',
        amountSatang: share.owedSatang,
        sinceAt: getEarliestRepaymentAt(share),
        limit: SEARCHED_DEPOSIT_COUNT,
    });
    const deposit = deposits.find(({ status }) => status === 'pending');
    if (deposit) {
        await insertQuestion(sql, { transactionId: deposit.id, otherTransactionId: recordedId, reason: 'typedEntry' });
    }
}

/** Records the rest of the debt as received in `pocketId`. */
export function recordRepayment(services, { shareId, pocketId }) {
    return services.database.write(async (sql) => {
        const share = await loadOpenShare(sql, shareId);
        const isCash = (await pocketsTable.findById(sql, pocketId)).kind === 'cash';
        const transactionId = await insertTransaction(services, sql, {
            direction: 'in',
            purpose: 'repayment',
            amountSatang: share.owedSatang,
            counterparty: share.friendName,
            pocketId,
            // Cash has no slip. The locked pocket keeps another friend's slip from being taken for this payment.
            lockedFields: isCash ? ['pocketId'] : [],
        });
        await settleShare(sql, shareId, transactionId, { isRecordedManually: true });
        if (!isCash) await questionPendingDeposit(sql, share, transactionId);
    });
}

/** Settles the rest of the debt without moving any balance. */
export function closeShare(services, shareId) {
    return services.database.write((sql) => splitSharesTable.update(sql, shareId, { isClosed: true }));
}

/** Undoes every settlement of the share, and deletes the friend aliases that they created. */
export function reopenShare(services, shareId) {
    return services.database.write(async (sql) => {
        const { friendName } = await splitSharesTable.findById(sql, shareId);
        const repayments = await selectRepayments(sql, shareId);
        await deleteRepayments(sql, shareId);
        await splitSharesTable.update(sql, shareId, { isClosed: false });
        for (const { transactionId, senderName, isRecordedManually, hasEvidence } of repayments) {
            if (isRecordedManually && !hasEvidence) {
                await removeTransaction(services, sql, transactionId);
            } else {
                await transactionsTable.update(sql, transactionId, { purpose: 'general', categoryId: 'income' });
                await deleteFriendAlias(sql, { friendName, senderName });
            }
        }
    });
}
