/** Decides a payment's direction and pockets from which of its two parties are the user. */
import { getLastVisibleDigits } from './accounts';
import { OPPOSITE_SIDE, SIDES } from './drafts';
import { doNamesConflict, doNamesMatch } from './names';
import { findMatchingPockets, MATCH_STRENGTH, POCKET_KIND_BY_ACCOUNT_TYPE } from './pocketMatching';
import { MAX_SUFFIX_LENGTH } from './pockets';

export const OWN_SIDES_BY_DIRECTION = { out: ['payer'], in: ['payee'], transfer: ['payer', 'payee'] };

/** The transaction columns that hold each own side's pocket, for example `[{ side, idField, proposalField }]`. */
export function getPocketColumns(direction) {
    const columns = [
        { idField: 'pocketId', proposalField: 'proposedPocket' },
        { idField: 'toPocketId', proposalField: 'proposedToPocket' },
    ];
    return OWN_SIDES_BY_DIRECTION[direction].map((side, index) => ({ side, ...columns[index] }));
}

/** The first pocket column of a transaction that has neither a pocket nor a proposal, or null. */
export function findUnresolvedColumn(transaction) {
    const isUnresolved = ({ idField, proposalField }) => !transaction[idField] && !transaction[proposalField];
    return getPocketColumns(transaction.direction).find(isUnresolved) ?? null;
}

export function hasAllPockets(transaction) {
    return getPocketColumns(transaction.direction).every(({ idField }) => transaction[idField] !== null);
}

/** `{ payer, payee }`: the pocket that a transaction has on each side, or null. */
export function getPocketIdsBySide(transaction) {
    const entries = getPocketColumns(transaction.direction).map(({ side, idField }) => [side, transaction[idField]]);
    return { payer: null, payee: null, ...Object.fromEntries(entries) };
}

/** The descriptions of one side that identify it best: those with digits, or else those with a type. */
function getIdentifyingParties(drafts, side) {
    const parties = drafts.map((draft) => draft[side]);
    const rankedGroups = [
        parties.filter((party) => party.mask !== null && party.type !== 'proxy'),
        parties.filter((party) => party.type !== null && party.type !== 'proxy'),
        parties.filter((party) => party.type !== null),
    ];
    return rankedGroups.find((group) => group.length > 0) ?? parties;
}

function describeSide(drafts, side, pockets, fixedPocketId) {
    const parties = getIdentifyingParties(drafts, side);
    if (fixedPocketId) {
        return { party: parties[0], isCertain: true, strength: MATCH_STRENGTH.alias, pocketIds: [fixedPocketId] };
    }
    const anyMatch = findMatchingPockets(
        drafts.map((draft) => draft[side]),
        pockets,
    );
    const match = anyMatch.strength >= MATCH_STRENGTH.digits ? anyMatch : findMatchingPockets(parties, pockets);
    const ownDraft = drafts.find((draft) => draft.ownSide === side);
    const party = parties.find((candidate) => candidate === ownDraft?.[side] && candidate.bankCode) ?? parties[0];
    return { party, isCertain: ownDraft !== undefined, ...match };
}

/** Money that a business pocket pays to its own holder is a draw and not a cost, even when the account is unknown. */
function isDraw(drafts, payer, pockets) {
    const isPaidByBusiness = pockets.some(({ id, isBusiness }) => isBusiness && payer.pocketIds.includes(id));
    const isPaidToHolder = (draft) => doNamesMatch(draft.payer.name, draft.payee.name);
    return payer.strength >= MATCH_STRENGTH.digits && isPaidByBusiness && drafts.some(isPaidToHolder);
}

function inferDirection(drafts, { payer, payee }, pockets) {
    // For a user without a cash pocket, a withdrawal is spending.
    if (payee.party.type === 'cash' && payee.pocketIds.length > 0) return 'transfer';

    const isSelfTransfer = drafts.some((draft) => draft.isSelfTransfer);
    const canBeOnePerson = !drafts.some((draft) => doNamesConflict(draft.payer.name, draft.payee.name));
    const isOwn = (side, minStrength) => side.isCertain || side.strength >= minStrength;

    // Most slips in a library are the user's own payments, so a weak match is likelier to be true for the payer.
    const minPayerStrength = canBeOnePerson ? MATCH_STRENGTH.partialDigits : MATCH_STRENGTH.digits;
    const isPayeeOwn =
        isOwn(payee, isSelfTransfer ? MATCH_STRENGTH.bank : MATCH_STRENGTH.digits) || isDraw(drafts, payer, pockets);
    const isPayerOwn = isOwn(payer, minPayerStrength) || (isSelfTransfer && isPayeeOwn);
    if (isPayerOwn && isPayeeOwn) {
        const pocketIds = new Set([...payer.pocketIds, ...payee.pocketIds]);
        const isOnePocket = pocketIds.size === 1 && payer.pocketIds.length === payee.pocketIds.length;
        if (!isOnePocket || (payer.isCertain && payee.isCertain)) return 'transfer';
        const isPayeeLikelier = payee.isCertain || (!payer.isCertain && payee.strength > payer.strength);
        return isPayeeLikelier ? 'in' : 'out';
    }
    const isOnlyPayeeRecognized =
        !isPayerOwn && payee.strength === MATCH_STRENGTH.partialDigits && payer.strength < MATCH_STRENGTH.bank;
    return isPayeeOwn || isOnlyPayeeRecognized ? 'in' : 'out';
}

/**
 * Returns `{ direction, ends, isAssumed }`. `ends.payer` and `ends.payee` are null for a party that is not the user,
 * and otherwise `{ party, pocketIds }`: one id when the pocket is clear, several when the user must choose, none for a
 * new account. `isAssumed` means that neither party is known to be the user.
 * `direction` and `fixedPocketIds` hold what the user has already decided.
 */
export function resolveRoute(drafts, pockets, { direction: fixedDirection = null, fixedPocketIds = {} } = {}) {
    const sides = Object.fromEntries(
        SIDES.map((side) => [side, describeSide(drafts, side, pockets, fixedPocketIds[side])]),
    );
    const direction = fixedDirection ?? inferDirection(drafts, sides, pockets);
    const ends = { payer: null, payee: null };
    for (const side of OWN_SIDES_BY_DIRECTION[direction]) {
        const { party, pocketIds, strength } = sides[side];
        const opposite = sides[OPPOSITE_SIDE[side]];
        const isOppositeStronger = opposite.strength > strength || (opposite.strength === strength && side === 'payee');
        const isTaken = (pocketId) =>
            direction === 'transfer' && isOppositeStronger && opposite.pocketIds.every((id) => id === pocketId);
        ends[side] = { party, pocketIds: pocketIds.filter((pocketId) => !isTaken(pocketId)) };
    }
    const isRecognized = ({ isCertain, strength }) => isCertain || strength >= MATCH_STRENGTH.digits;
    return { direction, ends, isAssumed: !Object.values(sides).some(isRecognized) };
}

/** The pocket to create for an account that no pocket matches, without its name. Null when nothing identifies it. */
export function proposePocket(party) {
    if (party.type === null) return null;
    const hasAccountDigits = party.mask !== null && party.type !== 'proxy';
    return {
        kind: POCKET_KIND_BY_ACCOUNT_TYPE[party.type],
        bankCode: party.bankCode,
        accountSuffix: hasAccountDigits ? getLastVisibleDigits(party.mask).slice(-MAX_SUFFIX_LENGTH) : null,
    };
}

/**
 * Adds `direction` to a slip or alert draft, and to each party the `pocketIds` that it maps to: the pocket that it
 * resolves to, and the one that its `transaction` has on that side.
 */
export function addRouteToDraft(draft, pockets, transaction = null) {
    const { direction, ends } = resolveRoute([draft], pockets);
    const routedDraft = { ...draft, direction };
    for (const side of SIDES) {
        const resolvedIds = ends[side]?.pocketIds.length === 1 ? ends[side].pocketIds : [];
        const recordedId = transaction && getPocketIdsBySide(transaction)[side];
        routedDraft[side] = { ...draft[side], pocketIds: recordedId ? [...resolvedIds, recordedId] : resolvedIds };
    }
    return routedDraft;
}
