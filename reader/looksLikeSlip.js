import { isWalletCode } from '../rules/banks';
import { parsePrintedTime } from './fields/printedTime';
import { getPhraseSkeleton } from './fields/fuzzyText';
import { decodeReference, parseReference } from './fields/reference';
import { NON_SLIP_PHRASES } from './layouts/vocabulary';

const MIN_TRAIT_COUNT = 4;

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

/** Whether an image without a slip QR is a slip, rather than a receipt, a chat, a poster or another app's screen. */
export function looksLikeSlip(lines, layout, now) {
    if (hasNonSlipPhrase(lines, layout)) {
        return false;
    }
    const isCompleted = Boolean(layout.heading ?? layout.referenceLine ?? (layout.feeLine && layout.time.isCertain));
    const isWalletPurchase = isWalletCode(layout.brandCode) && countSlipTraits(layout) >= MIN_TRAIT_COUNT - 1;
    const isAccountPayment = Boolean(layout.sender.accountLine) && countSlipTraits(layout) >= MIN_TRAIT_COUNT;
    return isCompleted && (isAccountPayment || isWalletPurchase || hasTimedBankReference(layout, now));
}
