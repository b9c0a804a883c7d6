import { findBankCodeInText } from '../../rules/accounts';
import { getWidth } from '../boxes';
import { getSimilarity } from '../statistics';
import { isMaskedAccount, isUnmaskedAccount } from './account';
import { countMatches } from './fuzzyText';
import { isInstitutionLine, parseBankLine } from './issuer';
import { findLinesToRight, findRowLabel, isBelow, isInSameColumn, mergeLines } from './positions';

const PARTY_ROLES = [null, 'from', 'to', 'accountId'];
const FIELD_ROLES = ['paidAmount', 'amount', 'total', 'fee', 'otherMoney', 'date', 'reference', 'memo'];
const MIN_NAME_CONFIDENCE = 45;
const MAX_WORD_LENGTH = 8;
const MAX_BLOCK_LINE_COUNT = 4;
/** In glyph heights: the largest distances from a party's line to its next one, and from its first to its last. */
const MAX_LINE_PITCH = 4.5;
const MAX_BLOCK_HEIGHT = 9;
/** In glyph heights: a shorter line had room for more, so the next line is not its continuation. */
const MIN_WRAPPED_LINE_WIDTH = 18;
/** As a fraction of the page's width: lines wrap near the right margin. */
const MIN_WRAP_POSITION = 0.78;

function isAccountLine(line) {
    return line.role === 'accountId' || isMaskedAccount(line.value);
}

function canBeName(line) {
    const letterCount = countMatches(line.value, /[a-zก-ไ]/gi);
    return (
        letterCount >= 2 &&
        letterCount > countMatches(line.value, /\d/g) &&
        (line.confidence >= MIN_NAME_CONFIDENCE || line.glyphBoxes.length >= 3) &&
        !isAccountLine(line)
    );
}

function isNextLine(line, previousLine) {
    const maxPitch = Math.max(line.glyphHeight, previousLine.glyphHeight) * MAX_LINE_PITCH;
    return isBelow(line, previousLine) && line.baseline - previousLine.baseline <= maxPitch;
}

/** A wrapped name goes on in the same type. A shop's owner or category below its name is set in lighter type. */
function continuesName(line, previousLine) {
    if (!isNextLine(line, previousLine) || line.role !== null || !canBeName(line) || isInstitutionLine(line)) {
        return false;
    }
    const hasSameStyle =
        getSimilarity(line.strokeWeight, previousLine.strokeWeight) >= 0.86 &&
        getSimilarity(line.contrast, previousLine.contrast) >= 0.88;
    const firstWordWidth =
        (getWidth(line.box) * Math.min(line.value.split(/[ .]/)[0].length, MAX_WORD_LENGTH)) / line.value.length;
    const isPreviousLineFull =
        getWidth(previousLine.box) + firstWordWidth >= previousLine.glyphHeight * MIN_WRAPPED_LINE_WIDTH &&
        previousLine.box.right + firstWordWidth >= previousLine.pageWidth * MIN_WRAP_POSITION;
    const closesBracket = /\([^)]*$/.test(previousLine.value) && /^[^(]*\)/.test(line.value);
    return closesBracket || (hasSameStyle && isPreviousLineFull);
}

/** The lines in the column of `anchorLine`. A name can share its line with a label, which shifts its left edge. */
function getColumn(lines, anchorLine) {
    const hasInlineLabel = (line) => ['from', 'to'].includes(line.role) && line.value !== '';
    return lines.filter(
        (line) => isInSameColumn(line, anchorLine) || hasInlineLabel(line) || hasInlineLabel(anchorLine),
    );
}

/** A misread abbreviation such as "ttb" is still known by its position and its type, which is paler than a name's. */
function isBankAbbreviation(line, { accountLine, nameLines }) {
    return accountLine !== undefined && line.skeleton.length <= 3 && line.contrast < nameLines[0].contrast * 0.8;
}

/** Collects the party whose name starts at `nameLine`: its wrapped name, then its bank and account in either order. */
function collectParty(lines, nameLine) {
    const party = { nameLines: [nameLine], accountLine: undefined, bankLine: undefined, lastLine: nameLine };
    const linesBelow = getColumn(lines, nameLine).filter((line) => isBelow(line, nameLine));
    for (const line of linesBelow.slice(0, MAX_BLOCK_LINE_COUNT)) {
        if (!isNextLine(line, party.lastLine) || ['from', 'to'].includes(line.role)) {
            break;
        }
        const followsName = party.nameLines.includes(party.lastLine);
        if (!party.accountLine && (isAccountLine(line) || isUnmaskedAccount(line.value))) {
            party.accountLine = line;
        } else if (!party.bankLine && (isInstitutionLine(line) || isBankAbbreviation(line, party))) {
            party.bankLine = line;
        } else if (followsName && continuesName(line, party.lastLine)) {
            party.nameLines.push(line);
        } else {
            break;
        }
        party.lastLine = line;
    }
    return party;
}

function findNameAfterLabel(lines, labelLine) {
    const linesBelow = lines.filter((line) => line.role === null && isNextLine(line, labelLine));
    const candidates = [labelLine, ...findLinesToRight(lines, labelLine), ...linesBelow].filter(canBeName);
    // A logo between the label and the name can read as letters, but it has no account or bank below it.
    return (
        candidates.find((line) => collectParty(lines, line).lastLine !== line && !isInstitutionLine(line)) ??
        candidates[0]
    );
}

function findNameAboveAccount(lines, accountLine) {
    const linesAbove = getColumn(lines, accountLine).filter((line) => isBelow(accountLine, line) && canBeName(line));
    const [nearestLine, ...higherLines] = linesAbove.reverse();
    if (!nearestLine || !isNextLine(accountLine, nearestLine)) {
        return undefined;
    }
    let nameLine = nearestLine;
    for (const line of higherLines) {
        const isSubtitle = isInstitutionLine(nameLine) || nameLine.strokeWeight < line.strokeWeight * 0.86;
        if (!continuesName(nameLine, line) && !(nameLine === nearestLine && isSubtitle && isNextLine(nameLine, line))) {
            break;
        }
        nameLine = line;
    }
    return nameLine;
}

/** Every app prints the sender first, and masks the sender's account. */
function findSender(lines) {
    const accountLine = lines.find(isAccountLine);
    const labelLine = lines.find((line) => line.role === 'from');
    const nameLine =
        (labelLine && findNameAfterLabel(lines, labelLine)) ??
        (accountLine && findNameAboveAccount(lines, accountLine));
    const party = nameLine ? collectParty(lines, nameLine) : { nameLines: [] };
    if (party.accountLine || !accountLine) {
        return party;
    }
    // When the sender's account is unreadable, the first account on the slip is the recipient's.
    const isNearName = !nameLine || accountLine.baseline - nameLine.baseline <= nameLine.glyphHeight * MAX_BLOCK_HEIGHT;
    return isNearName ? { ...party, accountLine, lastLine: accountLine } : party;
}

function findNameBelowSender(allLines, lines, sender) {
    const nextFieldLine = allLines.find((line) => FIELD_ROLES.includes(line.role) && isBelow(line, sender.lastLine));
    return getColumn(lines, sender.lastLine).find(
        (line) => isBelow(line, sender.lastLine) && (!nextFieldLine || isBelow(nextFieldLine, line)) && canBeName(line),
    );
}

function addBankCode(party) {
    const walletCode = party.accountLine ? findBankCodeInText(party.accountLine.text) : null;
    const bankCode = party.bankLine ? (parseBankLine(party.bankLine) ?? findBankCodeInText(party.bankLine.text)) : null;
    return { ...party, bankCode: bankCode ?? walletCode };
}

/**
 * Finds the `sender` and the `recipient` among the lines that no other field has taken. Each is
 * `{ nameLines, accountLine, lastLine, bankCode }`, with undefined lines for what the slip does not show.
 */
export function findParties(allLines, takenLines) {
    const lines = allLines
        .filter((line) => PARTY_ROLES.includes(line.role) && !takenLines.includes(line))
        .filter((line) => [undefined, 'from', 'to', 'other'].includes(findRowLabel(allLines, line)?.role))
        .map((line) => (line.role === 'accountId' ? mergeLines([line, ...findLinesToRight(allLines, line)]) : line));
    const toLine = lines.find((line) => line.role === 'to');
    const sender = findSender(toLine ? lines.filter((line) => isBelow(toLine, line)) : lines);
    const recipientNameLine = toLine
        ? findNameAfterLabel(lines, toLine)
        : sender.lastLine && findNameBelowSender(allLines, lines, sender);
    const recipient = recipientNameLine ? collectParty(lines, recipientNameLine) : { nameLines: [] };
    return { sender: addBankCode(sender), recipient: addBankCode(recipient) };
}
