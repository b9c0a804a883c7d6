import { findAmount, findFeeLine } from './fields/amount';
import { findHeading } from './fields/heading';
import { findBrandCode } from './fields/issuer';
import { findParties } from './fields/parties';
import { findRowLabel, findValueLines, isBelow, isInSameColumn, isOnSameRow } from './fields/positions';
import { findReferenceLine } from './fields/reference';
import { findTime } from './fields/time';

const MIN_MEMO_CONFIDENCE = 60;

function findMemoLine(lines) {
    const labelLine = lines.find((line) => line.role === 'memo');
    const isMemo = (line) =>
        line.value !== '' &&
        line.confidence >= MIN_MEMO_CONFIDENCE &&
        (isOnSameRow(line, labelLine) || isInSameColumn(line, labelLine));
    return findValueLines(lines, 'memo', isMemo)[0];
}

function getLinesOutsideParties(lines, { sender, recipient }) {
    const partyLines = [sender, recipient].flatMap((party) => [...party.nameLines, party.lastLine]).filter(Boolean);
    return lines.filter(
        (line) =>
            partyLines.every((partyLine) => isBelow(partyLine, line)) ||
            partyLines.every((partyLine) => isBelow(line, partyLine)),
    );
}

/** Decides which of a slip's labelled lines, sorted top to bottom, hold each field. It uses no bank's own layout. */
export function locateFields(lines) {
    const heading = findHeading(lines);
    const time = findTime(lines, heading?.line);
    const amount = findAmount(lines.filter((line) => !time.lines.includes(line)));
    const feeLine = findFeeLine(lines);
    const referenceLine = findReferenceLine(lines);
    const memoLine = findMemoLine(lines);
    const takenLines = [heading?.line, ...time.lines, amount?.line, feeLine, referenceLine, memoLine];
    const parties = findParties(lines, takenLines);
    const brandLines = getLinesOutsideParties(lines, parties).filter(
        (line) => !takenLines.includes(line) && !findRowLabel(lines, line),
    );
    return {
        heading,
        time,
        amount,
        feeLine,
        referenceLine,
        memoLine,
        ...parties,
        brandCode: findBrandCode(brandLines),
    };
}
