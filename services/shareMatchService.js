import { selectPocketsWithAliases } from '../database/accountQueries';
import { selectPayment } from '../database/paymentQueries';
import { insertFriendAlias, selectOpenShares, selectShare, selectShareRepaidBy } from '../database/splitQueries';
import { AppError } from '../rules/AppError';
import { listCandidateShares, toRepayment } from '../rules/repayments';
import { applyRepayment } from './paymentMatching';

async function loadRepayment(sql, transactionId) {
    const payment = await selectPayment(sql, transactionId);
    if (payment === null || payment.isDeleted) return null;
    return toRepayment(payment, await selectPocketsWithAliases(sql));
}

/** `{ repaidShare, candidateShares, senderName }`: the share that a payment repays, or else those that it may repay. */
export function getShareMatch(services, transactionId) {
    return services.database.read(async (sql) => {
        const repayment = await loadRepayment(sql, transactionId);
        if (repayment === null) return { repaidShare: null, candidateShares: [], senderName: null };
        const repaidShare = await selectShareRepaidBy(sql, transactionId);
        const candidateShares = repaidShare ? [] : listCandidateShares(await selectOpenShares(sql), repayment);
        return { repaidShare, candidateShares, senderName: repayment.senderName };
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
        const repayment = await loadRepayment(sql, transactionId);
        if (repayment === null || (await selectShareRepaidBy(sql, transactionId))) {
            throw new AppError('splits.errors.paymentUnavailable', `${transactionId} is not an unlinked deposit`);
        }
        await applyRepayment(services, sql, { shareId, transactionId });
        if (repayment.senderName) {
            await insertFriendAlias(sql, { friendName: share.friendName, senderName: repayment.senderName });
        }
    });
}
