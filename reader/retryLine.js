import { isWellFormedAccount } from './fields/account';
import { hasDecimals, parsePrintedAmount } from './fields/amount';
import { labelLine } from './fields/labels';
import { parsePrintedTime } from './fields/printedTime';

const THAI_SETTINGS = { model: 'thai', glyphHeightPx: 17, letterSpacingPx: 1, noiseFloor: 0.3 };
const LATIN_SETTINGS = { model: 'script', glyphHeightPx: 20, stretch: 1.15, letterSpacingPx: 2, noiseFloor: 0.35 };

function isUnderstood({ role, text }) {
    return (
        role !== null ||
        isWellFormedAccount(text) ||
        (hasDecimals(text) && parsePrintedAmount(text) !== null) ||
        parsePrintedTime(text).dates.length > 0
    );
}

/** Reads a line that is no label, account, amount or date again, larger. Keeps the new text only if it is one. */
export async function retryLine(reread, line) {
    if (isUnderstood(line)) {
        return line;
    }
    const [result] = await reread(line, [/[ก-๎]{2}/.test(line.text) ? THAI_SETTINGS : LATIN_SETTINGS]);
    const newLine = labelLine({ ...line, ...result, cut: null });
    return isUnderstood(newLine) ? newLine : line;
}
