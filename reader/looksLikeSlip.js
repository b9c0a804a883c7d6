import { isWalletCode } from '../rules/banks';
import { hasDateShape, parsePrintedTime } from './fields/printedTime';
import { getPhraseSkeleton } from './fields/fuzzyText';
import { decodeReference, parseReference } from './fields/reference';
import { NON_SLIP_PHRASES } from './layouts/vocabulary';

const MIN_TRAIT_COUNT = 4;
const MAX_DATE_COUNT = 2;

function hasNonSlipPhrase(lines, { memoLine, sender, recipient }) {
    const userTextLines = [memoLine, ...sender.nameLines, ...recipient.nameLines];
    return lines
        .filter((line) => line.role === null && !userTextLines.includes(line))
        .some((line) => NON_SLIP_PHRASES.some((phrase) => line.skeleton.includes(getPhraseSkeleton(phrase))));
}

/** Shops also start order numbers with the date, so the reference must agree down to the minute. */
function hasTimedBankReference({ referenceLine, time }, now) {
    const decoded = referenceLine && decodeReference(parseReference(referenceLine.value), { now });
    const { dates, minuteOfDay } = parsePrintedTime(time.lines.map((line) => line.value).join(' '));
    return (
        decoded?.minute != null && dates.includes(decoded.date) && decoded.hour * 60 + decoded.minute === minuteOfDay
    );
}

/** The number of slip-like traits in locateFields' result. */
export function countSlipTraits(layout) {
    const traits = [
        layout.heading,
        layout.amount,
        layout.time.lines[0],
        layout.referenceLine,
        layout.feeLine,
        layout.sender.accountLine,
        layout.recipient.accountLine,
    ];
    return traits.filter(Boolean).length;
}

/** A statement lists several payments. A slip has one date, and the gallery around it can add another. */
function isStatement(lines) {
    return lines.filter((line) => hasDateShape(line.value) && /\d:\d\d/.test(line.value)).length > MAX_DATE_COUNT;
}

/** A chat can quote a heading, a date and an account, but has no reference, fee or second account. */
function isAccountPayment(layout) {
    const { sender, recipient, referenceLine, feeLine } = layout;
    const hasDetail = Boolean(referenceLine ?? feeLine ?? recipient.accountLine);
    return (
        Boolean(sender.accountLine ?? recipient.accountLine) && hasDetail && countSlipTraits(layout) >= MIN_TRAIT_COUNT
    );
}

/** A purchase in a wallet app shows no account. */
function isWalletPurchase(layout) {
    return isWalletCode(layout.brandCode) && Boolean(layout.amount && layout.referenceLine && layout.time.isCertain);
}

/** Whether an image without a slip QR is a slip, rather than a receipt, a chat, a poster or another app's screen. */
export function looksLikeSlip(lines, layout, now) {
    const { heading, amount, referenceLine, feeLine, time } = layout;
    // Shops print a total. A bank prints one only to add its fee.
    const hasShopTotal = amount?.isTotal && !feeLine;
    if (hasShopTotal || hasNonSlipPhrase(lines, layout) || isStatement(lines)) {
        return false;
    }
    const isCompleted = Boolean(heading ?? referenceLine ?? (feeLine && time.isCertain));
    return isCompleted && (isAccountPayment(layout) || isWalletPurchase(layout) || hasTimedBankReference(layout, now));
}
