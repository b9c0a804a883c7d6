import { AppError } from './AppError';
import { assertValidAmount, parseAmount, parseBalance } from './money';
import { normalizeText } from './text';

export const MAX_FRIEND_COUNT = 50;
export const MAX_SPLIT_TEXT_LENGTH = 80;

/**
 * Returns `{ shareSatang, ownSatang }`. Friends owe equal shares, so that one QR serves them all, and the organiser
 * absorbs the rounding. A null `ownSatang` divides the total equally among the friends and the organiser.
 */
export function divideBill({ totalSatang, friendCount, ownSatang = null }) {
    assertValidAmount(totalSatang);
    if (friendCount < 1 || friendCount > MAX_FRIEND_COUNT) {
        throw new AppError('splits.errors.friendCount', `friendCount must be from 1 to ${MAX_FRIEND_COUNT}`, {
            params: { maxCount: MAX_FRIEND_COUNT },
        });
    }
    if (ownSatang !== null && (ownSatang < 0 || ownSatang >= totalSatang)) {
        throw new AppError('splits.errors.ownShareRange', 'ownSatang must be at least 0 and below totalSatang');
    }
    const shareSatang = Math.floor(
        ownSatang === null ? totalSatang / (friendCount + 1) : (totalSatang - ownSatang) / friendCount,
    );
    if (shareSatang === 0) {
        throw new AppError('splits.errors.shareTooSmall', `The share of each of ${friendCount} friends is 0 satang`);
    }
    return { shareSatang, ownSatang: totalSatang - shareSatang * friendCount };
}

/** Normalizes `typedNames` and drops the blank ones. Throws when two are equal, since their debts would be confused. */
export function parseFriendNames(typedNames) {
    const friendNames = typedNames.map(normalizeText).filter(Boolean);
    if (new Set(friendNames.map((name) => name.toLowerCase())).size < friendNames.length) {
        throw new AppError('splits.errors.duplicateName', 'typedNames contains the same name twice');
    }
    return friendNames;
}

/** Converts the typed `total` and `ownShare` of the split form to `{ totalSatang, ownSatang }`. */
export function parseSplitAmounts({ total, ownShare }) {
    return { totalSatang: parseAmount(total), ownSatang: ownShare.trim() === '' ? null : parseBalance(ownShare) };
}

export function getShareStatus({ owedSatang, repaidSatang }) {
    if (owedSatang === 0) return 'settled';
    return repaidSatang > 0 ? 'partial' : 'open';
}
