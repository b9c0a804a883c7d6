import { getHeight } from '../boxes';
import { hasDecimals, parsePrintedAmount } from '../fields/amount';
import { stripLabel } from '../fields/labels';
import { voteInRounds } from './voteInRounds';

/** The first pass used the script model, so the confirming read uses the other network and another rendering. */
const ROUNDS = [
    [{ model: 'thai', glyphHeightPx: 22, stretch: 1.1, noiseFloor: 0.3 }],
    [
        { model: 'script', glyphHeightPx: 26, noiseFloor: 0.45 },
        { model: 'thai', glyphHeightPx: 26, noiseFloor: 0.15 },
    ],
    [
        { model: 'script', glyphHeightPx: 21, stretch: 1.3, noiseFloor: 0.3 },
        { model: 'thai', glyphHeightPx: 19, stretch: 1.3, noiseFloor: 0.45 },
    ],
];

const MIN_DIGIT_HEIGHT_RATIO = 0.66;

/** Neither model knows "฿", and both can read it as 8. Its stem passes the digits at the top and the bottom. */
function startsWithBahtSign({ glyphBoxes: [firstBox, secondBox], glyphHeight, role }) {
    const minOvershoot = Math.max(1, glyphHeight * 0.04);
    return (
        role === null &&
        secondBox !== undefined &&
        secondBox.top - firstBox.top >= minOvershoot &&
        firstBox.bottom - secondBox.bottom >= minOvershoot
    );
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

/** Resolves to `{ value, isConfirmed }` for the money on `line`, in satang. */
export function readAmount(reread, line) {
    const hasBahtSign = startsWithBahtSign(line);
    const region = line.role === null ? frameDigits(line, hasBahtSign) : line;
    // A lost decimal point multiplies the amount by 100, so a first read without one does not vote.
    const initialValues = hasDecimals(line.value) && !hasBahtSign ? [parsePrintedAmount(line.value)] : [];
    return voteInRounds(initialValues, ROUNDS, async (settingsList) => {
        const results = await reread(region, settingsList);
        return results.map(({ text }) => parsePrintedAmount(stripLabel(line, text)));
    });
}

/** Nearly every fee is zero, and only another value is worth a second read. */
export async function readFee(reread, line) {
    return parsePrintedAmount(line.value) === 0 ? { value: 0, isConfirmed: true } : readAmount(reread, line);
}
