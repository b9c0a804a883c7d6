import { isValidAmount } from '../money';
import { normalizeDashes, normalizeText } from '../text';
import { extractAccounts, selectParties } from './accountMasks';
import { findCounterparty } from './counterparty';
import { classifyMovement, isCashWithdrawal } from './direction';
import { extractFigures } from './figures';
import { identifyIssuer } from './issuer';
import { isNotice } from './notices';
import { extractTimestamp } from './timestamp';

/** The longest real alerts, which repeat themselves in two languages, have about 300 characters. */
export const MAX_ALERT_LENGTH = 1000;

/** Each step replaces what it found with a marker, so that no later step reads a date or an account as an amount. */
function parseMessage(text, receivedAt) {
    const alertText = normalizeDashes(normalizeText(text));
    const { occurredAt, hasPrintedTime, markedText: textWithoutTimes } = extractTimestamp(alertText, receivedAt);
    const { accounts, markedText: textWithoutAccounts } = extractAccounts(textWithoutTimes);
    const { amount, balanceSatang, markedText } = extractFigures(textWithoutAccounts);
    if (!amount || amount.isForeign || !isValidAmount(amount.satang)) return null;

    const hasBalance = balanceSatang !== null;
    const counterparty = findCounterparty(markedText);
    // A shop may be called anything, "DUTY FREE" and "KTB CANTEEN" included, so its name is no evidence.
    const wording = markedText.replaceAll(counterparty, '');
    if (isNotice(wording, { hasBalance, hasCounterparty: counterparty !== '' })) return null;

    const movement = classifyMovement(wording, accounts);
    if (!movement) return null;

    const { ownAccount, otherAccount } = selectParties(accounts, movement.direction);
    const issuer = identifyIssuer({ alertText, wording, ownAccount });
    // Chat messages mention payments too, but name no account, balance or sender.
    if (!ownAccount && !hasBalance && !issuer.bankCode) return null;

    return {
        ...movement,
        ...issuer,
        isCashWithdrawal: movement.direction === 'out' && isCashWithdrawal(wording, accounts),
        amountSatang: amount.satang,
        accountMask: ownAccount?.mask ?? null,
        accountSuffix: ownAccount?.suffix ?? null,
        counterparty,
        counterpartyAccount: otherAccount?.mask ?? null,
        counterpartyBankCode: otherAccount?.bankCode ?? null,
        occurredAt,
        hasPrintedTime,
        balanceSatang,
    };
}

function countDistinctPayments(lines, receivedAt) {
    const alerts = lines.map((line) => parseMessage(line, receivedAt)).filter(Boolean);
    return new Set(alerts.map((alert) => [alert.amountSatang, alert.balanceSatang, alert.occurredAt].join())).size;
}

/**
 * Reads a bank's SMS or notification. Returns null unless `text` reports exactly one completed payment in baht.
 * `receivedAt` supplies whatever part of the date and time is not printed.
 */
export function parseAlert(text, { receivedAt }) {
    if (text.length > MAX_ALERT_LENGTH) return null;
    // Recording only the first of several pasted alerts would lose the others unnoticed.
    const hasSeveralPayments = text.includes('\n') && countDistinctPayments(text.split('\n'), receivedAt) > 1;
    return hasSeveralPayments ? null : parseMessage(text, receivedAt);
}
