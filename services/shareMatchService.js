import { insertFriendAlias, selectOpenShares, selectShare, selectShareRepaidBy } from '../database/splitQueries';
import { transactionsTable } from '../database/tables';
import { AppError } from '../rules/AppError';
import { listCandidateShares } from '../rules/splits';
import { settleShare } from './splitSettlement';

/** Returns `{ repaidShare, candidateShares }`: the share that a deposit repays, or else the ones that it may repay. */
export function getShareMatch(services, transactionId) {
    return services.database.read(async (sql) => {
        const deposit = await transactionsTable.findById(sql, transactionId);
        if (deposit?.direction !== 'in' || deposit.amountSatang === null || deposit.source === 'payday') {
            return { repaidShare: null, candidateShares: [] };
        }
        const repaidShare = await selectShareRepaidBy(sql, transactionId);
        const payment = { senderName: deposit.counterparty, amountSatang: deposit.amountSatang };
        const candidateShares = repaidShare ? [] : listCandidateShares(await selectOpenShares(sql), payment);
        return { repaidShare, candidateShares };
    });
}

export async function loadOpenShare(sql, shareId) {
    const share = await selectShare(sql, shareId);
    if (!share || share.owedSatang === 0) {
        throw new AppError('splits.errors.shareNotOpen', `Share ${shareId} is settled or does not exist`);
    }
    return share;
}

/** Records that a deposit repays a share, and remembers its sender as that friend's bank name. */
export function linkRepayment(services, { shareId, transactionId }) {
    return services.database.write(async (sql) => {
        const share = await loadOpenShare(sql, shareId);
        const deposit = await transactionsTable.findById(sql, transactionId);
        if (deposit?.direction !== 'in' || (await selectShareRepaidBy(sql, transactionId))) {
            throw new AppError('splits.errors.paymentUnavailable', `${transactionId} is not an unlinked deposit`);
        }
        await settleShare(sql, shareId, transactionId);
        if (deposit.counterparty) {
            await insertFriendAlias(sql, { friendName: share.friendName, senderName: deposit.counterparty });
        }
    });
}
