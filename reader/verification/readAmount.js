import { getHeight } from '../boxes';
import { hasDecimals, parsePrintedAmount } from '../fields/amount';
import { stripLabel } from '../fields/labels';
import { countVotes } from './countVotes';

/** The first pass used the script model, so the confirming read uses the other network and another rendering. */
const ROUNDS = [
    [{ model: 'thai', glyphHeightPx: 20, letterSpacingPx: 1, noiseFloor: 0.3 }],
    [
        { model: 'script', glyphHeightPx: 24, letterSpacingPx: 2, noiseFloor: 0.4 },
        { model: 'thai', glyphHeightPx: 24, letterSpacingPx: 2, noiseFloor: 0.15 },
    ],
    [
        { model: 'script', glyphHeightPx: 21, stretch: 1.2, noiseFloor: 0.2 },
        { model: 'thai', glyphHeightPx: 22, stretch: 0.85, letterSpacingPx: 3, noiseFloor: 0.4 },
    ],
];
const MIN_DIGIT_HEIGHT_RATIO = 0.66;

/** Neither model knows "฿", and both can read it as a digit. Its stem passes the digits at the top and the bottom. */
function startsWithBahtSign({ glyphBoxes: [firstBox, secondBox], role, value }) {
    if (role !== null || secondBox === undefined || /^\d[,.]\d\d/.test(value)) {
        return false;
    }
    const overshoot = Math.min(secondBox.top - firstBox.top, firstBox.bottom - secondBox.bottom);
    return overshoot > Math.max(1, getHeight(secondBox) * 0.04);
}

/** Frames the digits of an unlabelled line, without a baht sign or a unit in much smaller type. */
function frameDigits(line, hasBahtSign) {
    const glyphBoxes = line.glyphBoxes.slice(hasBahtSign ? 1 : 0);
    const glyphHeight = Math.max(getHeight(glyphBoxes[0]), line.glyphHeight);
    const lastDigitBox = glyphBoxes.findLast((box) => getHeight(box) >= glyphHeight * MIN_DIGIT_HEIGHT_RATIO);
    // The wider box recovers a leading digit that the line finder lost, which would otherwise fool every read.
    const left = hasBahtSign ? line.glyphBoxes[0].right + 2 : line.box.left - glyphHeight * 1.5;
    const hasSmallUnit = lastDigitBox && lastDigitBox !== glyphBoxes.at(-1) && /\.\d\d./.test(line.value);
    return {
        ...line,
        glyphHeight,
        box: { ...line.box, left, right: hasSmallUnit ? lastDigitBox.right : line.box.right },
    };
}

/**
 * Resolves to `{ value, isConfirmed }` for the money on `line`, in satang.
 * Reads lose a decimal point far more often than they invent one. So once any read has seen the point, a read of the
 * same digits without it votes for the same value, and whole baht take an extra round to confirm.
 */
export async function readAmount(reread, line) {
    const hasBahtSign = startsWithBahtSign(line);
    const region = line.role === null ? frameDigits(line, hasBahtSign) : line;
    const texts = hasBahtSign && /^\d/.test(line.value) ? [] : [line.value];
    let vote = null;
    for (const [roundIndex, settingsList] of ROUNDS.entries()) {
        texts.push(...(await reread(region, settingsList)).map(({ text }) => stripLabel(line, text)));
        const decimalValues = texts.filter(hasDecimals).map(parsePrintedAmount);
        const restorePoint = (value) => (value && decimalValues.includes(value / 100) ? value / 100 : value);
        vote = countVotes(texts.map(parsePrintedAmount).map(restorePoint));
        if (vote.isConfirmed && (roundIndex > 0 || decimalValues.length > 0)) {
            break;
        }
    }
    return vote;
}

/** Nearly every fee is zero, and only another value is worth a second read. */
export async function readFee(reread, line) {
    return parsePrintedAmount(line.value) === 0 ? { value: 0, isConfirmed: true } : readAmount(reread, line);
}
