/**
 * Whether two different kinds of evidence describe one payment.
 * Each function returns 'same', 'different' or the reason code of a "Same payment?" question.
 */
import { compareAccounts, doBanksConflict, findBankCodeInText, haveSameBank } from '../accounts';
import { isAccountDoubtful, OPPOSITE_SIDE } from '../drafts';
import { doNamesConflict } from '../names';
import {
    compareOwnAccounts,
    doAmountsMatch,
    getTimeDifference,
    LATE_RECORD_WINDOW_MS,
    MERGE_WINDOW_MS,
} from './comparisons';

function compareCardPaymentWithSlip(alert, slip) {
    const cardComparison = compareOwnAccounts(alert.payee, slip.payee);
    const timeDifference = getTimeDifference(alert, slip);
    const canBeCardPayment =
        cardComparison === 'same' ||
        (slip.payee.type === 'card' && !doBanksConflict(alert.payee, slip.payee)) ||
        (slip.payee.type !== 'card' && slip.reading.kind === 'bill');
    if (timeDifference <= MERGE_WINDOW_MS) return canBeCardPayment ? 'same' : 'otherEnd';
    return canBeCardPayment && timeDifference <= LATE_RECORD_WINDOW_MS ? 'otherEnd' : 'different';
}

export function compareAlertWithSlip(alert, slip) {
    if (!doAmountsMatch(alert, slip)) return 'different';
    if (alert.alert.isCardPayment) return compareCardPaymentWithSlip(alert, slip);
    if (getTimeDifference(alert, slip) > MERGE_WINDOW_MS) return 'different';

    const side = alert.ownSide;
    const otherSide = OPPOSITE_SIDE[side];
    const ownComparison = compareOwnAccounts(alert[side], slip[side]);
    const otherComparison = compareAccounts(alert[otherSide], slip[otherSide]);
    // An alert may show the account behind the PromptPay ID or wallet that the slip shows.
    const hasOtherCounterparty = otherComparison === 'different' && slip[otherSide].type === 'account';
    if (ownComparison === 'same') return hasOtherCounterparty ? 'differentCounterparty' : 'same';

    const isOppositeDirection = compareOwnAccounts(alert[side], slip[otherSide]) === 'same';
    if (hasOtherCounterparty || isOppositeDirection) return 'different';
    if (ownComparison === 'different') {
        return isAccountDoubtful(slip, side) && !doBanksConflict(alert[side], slip[side]) ? 'unclearRead' : 'different';
    }
    if (otherComparison === 'same' || haveSameBank(alert[side], slip[side]) || slip.isSelfTransfer) return 'same';
    const isPaidToThirdParty =
        side === 'payee' && slip.payer.pocketIds.length > 0 && doNamesConflict(slip.payer.name, slip.payee.name);
    return isPaidToThirdParty ? 'different' : 'otherEnd';
}

/** A debit alert of one own account and a credit alert of another are the two ends of a transfer. */
export function compareAlerts(first, second) {
    if (first.ownSide === second.ownSide || !doAmountsMatch(first, second)) return 'different';
    const [debit, credit] = first.ownSide === 'payer' ? [first, second] : [second, first];
    const isTransferExcluded =
        credit.alert.isRefund ||
        debit.alert.isCashWithdrawal ||
        debit.payer.type === 'card' ||
        compareOwnAccounts(debit.payer, credit.payee) === 'same' ||
        (haveSameBank(debit.payer, credit.payee) && debit.payer.mask === credit.payee.mask) ||
        compareAccounts(credit.payer, debit.payer) === 'different';
    if (isTransferExcluded) return 'different';

    const timeDifference = getTimeDifference(debit, credit);
    if (timeDifference > MERGE_WINDOW_MS) {
        return credit.alert.isCardPayment && timeDifference <= LATE_RECORD_WINDOW_MS ? 'otherEnd' : 'different';
    }
    const identifiesOtherAccount =
        compareOwnAccounts(debit.payee, credit.payee) === 'same' ||
        compareOwnAccounts(credit.payer, debit.payer) === 'same' ||
        haveSameBank({ bankCode: findBankCodeInText(debit.payee.name) }, credit.payee);
    if (identifiesOtherAccount || credit.alert.isCardPayment) return 'same';
    if (debit.payee.name !== null && debit.payee.mask === null) return 'different';
    const hasUnknownParty = debit.payee.mask !== null || credit.payer.name !== null;
    return hasUnknownParty ? 'otherEnd' : 'same';
}

/** A bank's top-up slip and the wallet's receipt carry different issuers' references, yet are one transfer. */
export function compareReceiptWithSlip(receipt, slip) {
    const isOneTransfer =
        doAmountsMatch(receipt, slip) &&
        getTimeDifference(receipt, slip) <= MERGE_WINDOW_MS &&
        compareAccounts(receipt.payer, slip.payer) !== 'different' &&
        compareOwnAccounts(receipt.payee, slip.payee) !== 'different' &&
        (haveSameBank(receipt.payee, slip.payee) || compareOwnAccounts(receipt.payee, slip.payee) === 'same');
    return isOneTransfer ? 'same' : 'different';
}
