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

/** Resolves to `{ value, isConfirmed }` for the money on `line`, in satang. */
export function readAmount(reread, line) {
    const hasBahtSign = startsWithBahtSign(line);
    // The wider box recovers a leading digit that the line finder lost, which would otherwise fool every read.
    const left = hasBahtSign ? line.glyphBoxes[0].right + 2 : line.box.left - line.glyphHeight * 1.5;
    const region = { ...line, box: { ...line.box, left } };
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
