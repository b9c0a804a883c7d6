/** Whether a slip is a copy of one that the ledger already holds. */
import { distance } from 'fastest-levenshtein';
import { compareAccounts, compareMasks, doBanksConflict } from '../accounts';
import { getReferenceKey, isAccountDoubtful, isFieldVerified, SIDES } from '../drafts';
import { doNamesConflict, doNamesMatch } from '../names';
import { OWN_SIDES_BY_DIRECTION } from '../routing';
import { COPY_WINDOW_MS, findMinCostCandidate, getTimeDifference, haveSameMinute } from './comparisons';

const MAX_REFERENCE_OCR_ERRORS = 3;

function getSlips(payment) {
    return payment.drafts.filter((draft) => draft.kind === 'slip');
}

function hasOtherQrReference(payment, slip) {
    return slip.qrRef !== null && getSlips(payment).some(({ qrRef }) => qrRef !== null && qrRef !== slip.qrRef);
}

/** 'sameImage', 'sameReference' or null. Equal printed references alone prove nothing, since a biller reuses them. */
export function getCopyProof(first, second) {
    if (first.imageHash && first.imageHash === second.imageHash) return 'sameImage';
    if (first.qrRef !== null && second.qrRef !== null) return first.qrRef === second.qrRef ? 'sameReference' : null;
    const isQrReferencePrinted = (first.qrRef ?? second.qrRef) !== null && first.referenceKey === second.referenceKey;
    const hasSameAmount = first.amountSatang !== null && first.amountSatang === second.amountSatang;
    return isQrReferencePrinted && hasSameAmount ? 'sameReference' : null;
}

/** `{ payment, reason }` when the file hash or the reference proves `slip` a copy, at any age. Otherwise null. */
export function findProvenCopy(slip, payments) {
    const candidates = payments.flatMap((payment) =>
        getSlips(payment).flatMap((stored) => {
            const reason = getCopyProof(slip, stored);
            const isOverruled = reason !== 'sameImage' && stored.qrRef === null && hasOtherQrReference(payment, slip);
            const cost = (payment.isDeleted ? 2 : 0) + (reason === 'sameImage' ? 0 : 1);
            return reason === null || isOverruled ? [] : [{ payment, reason, cost }];
        }),
    );
    return findMinCostCandidate(candidates);
}

function doReferencesConflict(first, second) {
    const printedKeys = [first, second].map((slip) => getReferenceKey(slip.reading.printedRef));
    const [firstKey, secondKey] = printedKeys.includes(null) ? [first.referenceKey, second.referenceKey] : printedKeys;
    // References of different lengths are different fields: Bangkok Bank prints two.
    return (
        firstKey !== null &&
        firstKey.length === secondKey?.length &&
        distance(firstKey, secondKey) > MAX_REFERENCE_OCR_ERRORS
    );
}

function canBeMisreadAccount(slip, original, side) {
    if (doBanksConflict(slip[side], original[side]) || !haveSameMinute(slip, original)) return false;
    if (slip[side].mask === null || original[side].mask === null) return false;
    const hasOneWrongDigit = compareMasks(slip[side].mask, original[side].mask).conflictCount === 1;
    return hasOneWrongDigit || isAccountDoubtful(slip, side) || isAccountDoubtful(original, side);
}

/** 'same', 'different' or the reason to ask, judging by the parties alone. */
function compareParties(slip, original) {
    const accounts = Object.fromEntries(SIDES.map((side) => [side, compareAccounts(slip[side], original[side])]));
    const ownSides = OWN_SIDES_BY_DIRECTION[original.direction];
    const isDifferent = (side) =>
        accounts[side] === 'different' ||
        (doNamesConflict(slip[side].name, original[side].name) &&
            !(ownSides.includes(side) && accounts[side] === 'same'));
    const differentSides = SIDES.filter(isDifferent);

    if (differentSides.length === SIDES.length) return 'different';
    const otherPocketSide = ownSides.find((side) => accounts[side] === 'different');
    if (otherPocketSide) return canBeMisreadAccount(slip, original, otherPocketSide) ? 'unclearRead' : 'different';
    if (differentSides.length > 0) return 'differentCounterparty';
    const sharesParty = SIDES.some(
        (side) => accounts[side] === 'same' || doNamesMatch(slip[side].name, original[side].name),
    );
    const directions = [slip.direction, original.direction];
    const areOpposite = directions.includes('in') && directions.includes('out');
    return areOpposite && !sharesParty ? 'unclearRead' : 'same';
}

/** 'same', 'different' or the reason to ask. */
function compareSlips(slip, original) {
    const parties = compareParties(slip, original);
    if (parties === 'different') return 'different';
    const hasSameAmount = slip.amountSatang !== null && slip.amountSatang === original.amountSatang;
    if (hasSameAmount && getTimeDifference(slip, original) <= COPY_WINDOW_MS) {
        if (parties !== 'same') return parties;
        return doReferencesConflict(slip, original) ? 'differentReference' : 'same';
    }
    if (parties !== 'same' || doReferencesConflict(slip, original)) return 'different';

    const isEitherUnverified = (field) => [slip, original].some(({ reading }) => !isFieldVerified(reading, field));
    const hasSameReference = slip.referenceKey !== null && slip.referenceKey === original.referenceKey;
    const canBeMisread =
        (hasSameAmount || isEitherUnverified('amountSatang')) &&
        (haveSameMinute(slip, original) || isEitherUnverified('occurredAt')) &&
        (hasSameReference || hasSameAmount || haveSameMinute(slip, original));
    return canBeMisread ? 'unclearRead' : 'different';
}

/**
 * Excludes copies that only findSimilarSlips matched; otherwise 12:00, 12:02 and 12:04 would chain into one payment.
 */
function getOriginalReads(payment) {
    const originals = getSlips(payment).filter((slip) => !slip.duplicateReason);
    return getSlips(payment).filter((slip) =>
        originals.some((original) => original === slip || getCopyProof(original, slip) !== null),
    );
}

/**
 * The fallback for slips whose references cannot be compared. Returns `{ copy, possibleCopy }`, each null or
 * `{ payment, original, result }`, where a possible copy's `result` is the reason to ask.
 */
export function findSimilarSlips(slip, payments) {
    const candidates = payments
        .filter((payment) => !hasOtherQrReference(payment, slip))
        .flatMap((payment) =>
            getOriginalReads(payment).map((original) => ({
                payment,
                original,
                result: compareSlips(slip, original),
                cost: getTimeDifference(slip, original) + (payment.isDeleted ? 1 : 0),
            })),
        )
        .filter(({ result }) => result !== 'different');
    return {
        copy: findMinCostCandidate(candidates.filter(({ result }) => result === 'same')),
        possibleCopy: findMinCostCandidate(
            candidates.filter(({ payment, result }) => result !== 'same' && !payment.isDeleted),
        ),
    };
}
