import { getHeight, getHorizontalGap, getVerticalGap, getWidth } from './boxes';
import { isWellFormedAccount } from './fields/account';
import { findIssuerCode } from './fields/issuer';
import { labelLine } from './fields/labels';
import { findValueLines } from './fields/positions';
import { locateFields } from './locateFields';
import { countSlipTraits } from './looksLikeSlip';
import { retryLine } from './retryLine';

/** The first pass only has to find the fields, so it reads small. Every value is then read again. */
const FIRST_PASS_SETTINGS = {
    model: 'script',
    glyphHeightPx: 15,
    baselinePx: 32,
    stretch: 0.92,
    noiseFloor: 0.2,
    shouldUseCache: true,
};
const NUMBER_SETTINGS = { model: 'script', glyphHeightPx: 24, stretch: 1.1, noiseFloor: 0.25 };
/** A slip inside a chat screenshot has about half as many lines. A page with more is a document. */
const MAX_LINE_COUNT = 90;
const MIN_TEXT_CONFIDENCE = 70;
const MIN_ACCOUNT_CONFIDENCE = 80;
const MAX_ACCOUNT_LENGTH = 16;
const MIN_TEXT_LINE_COUNT = 6;
const MIN_PROMISING_TRAIT_COUNT = 2;
const MIN_RETRY_TRAIT_COUNT = 3;

/** Judges by its start whether the rest of a long line can hold a field. A QR makes references redundant. */
function isWorthCompleting(line, hasSlipQr) {
    const isReference =
        line.role === 'reference' || (/^\d{6}/.test(line.text) && line.glyphBoxes.length > MAX_ACCOUNT_LENGTH);
    return line.role !== 'other' && !(hasSlipQr && isReference);
}

/** Small digits and runs of "x" merge in the first pass, often so badly that an account number is not recognised. */
function mayBeGarbledAccount({ role, text, confidence, cut, box }) {
    const hasAccountCharacters = /\d.*\d|-.*\d|xx/i.test(text) && !/[ก-๎]{2}|\d[.:]\d\d/.test(text);
    return (
        role === null &&
        (cut !== null || !isWellFormedAccount(text)) &&
        confidence < MIN_ACCOUNT_CONFIDENCE &&
        hasAccountCharacters &&
        getWidth(box) >= getHeight(box) * 4
    );
}

async function completeLine(reread, line) {
    const [rest] = await reread({ ...line, box: { ...line.box, left: line.cut.right } }, [FIRST_PASS_SETTINGS]);
    const separator = line.cut.isSpace ? ' ' : '';
    const confidence = Math.min(line.confidence, rest.confidence);
    return labelLine({ ...line, text: line.text + separator + rest.text, confidence, cut: null });
}

/** A deferred line after a reference label repeats the QR. Any other, such as a name in capitals, is read now. */
function readDeferredLines(context, lines) {
    const referenceLines = findValueLines(lines, 'reference', (line) => line.role === null || /\d/.test(line.value));
    async function readLine(line) {
        if (referenceLines.includes(line)) {
            return labelLine({ ...line, text: context.slipQr.reference, confidence: 100 });
        }
        const [result] = await context.reread(line, [FIRST_PASS_SETTINGS]);
        return improveLine(context, labelLine({ ...line, ...result }));
    }
    return Promise.all(lines.map((line) => (line.isDeferred ? readLine(line) : line)));
}

async function improveLine({ reread, slipQr }, line) {
    if (line.cut && !isWorthCompleting(line, slipQr !== null)) {
        return line;
    }
    if (mayBeGarbledAccount(line)) {
        const [result] = await reread({ ...line, glyphHeight: getHeight(line.box) }, [NUMBER_SETTINGS]);
        return labelLine({ ...line, ...result, cut: null });
    }
    return line.cut ? completeLine(reread, line) : line;
}

/** The spaces between letters can look like text of the other polarity, so of two such lines the clearer one stays. */
function combineLines(lines) {
    const isHiddenBy = (line, other) =>
        other.polarity !== line.polarity &&
        other.confidence > line.confidence &&
        getHorizontalGap(line.box, other.box) < 0 &&
        getVerticalGap(line.box, other.box) < 0 &&
        getWidth(other.box) > getWidth(line.box) / 2;
    return lines
        .filter((line) => !lines.some((other) => isHiddenBy(line, other)))
        .sort((first, second) => first.baseline - second.baseline);
}

/** Adds the lines of one polarity to `knownLines`. */
async function extendPage(context, knownLines, polarity) {
    const deferredCodeLength = context.slipQr?.reference.length;
    const request = { polarity, maxLineCount: MAX_LINE_COUNT, deferredCodeLength, settings: FIRST_PASS_SETTINGS };
    let newLines = (await context.engine.readLines(request)).map(labelLine);
    const isPromising =
        context.slipQr !== null ||
        countSlipTraits(locateFields(combineLines([...knownLines, ...newLines]))) >= MIN_PROMISING_TRAIT_COUNT;
    if (isPromising) {
        newLines = await Promise.all(newLines.map((line) => improveLine(context, line)));
        newLines = await readDeferredLines(context, newLines);
    }
    const lines = combineLines([...knownLines, ...newLines]);
    return { lines, layout: locateFields(lines), isPromising };
}

/** Whether a dark theme, a coloured header or a white logo may hold what the dark text lacks. */
function needsLightText({ lines, layout, isPromising }, hasSlipQr) {
    if (!isPromising) {
        return lines.filter((line) => line.confidence >= MIN_TEXT_CONFIDENCE).length < MIN_TEXT_LINE_COUNT;
    }
    const hasIssuer = hasSlipQr || findIssuerCode(layout, layout.referenceLine?.value) !== null;
    return !layout.amount || layout.time.lines.length === 0 || !hasIssuer;
}

function needsRetry({ layout }, hasSlipQr) {
    const { amount, time, sender, recipient } = layout;
    const isComplete =
        amount?.isCertain && time.lines.length > 0 && sender.accountLine && recipient.nameLines.length > 0;
    return !isComplete && (hasSlipQr || countSlipTraits(layout) >= MIN_RETRY_TRAIT_COUNT);
}

/**
 * Reads the open image into `{ lines, layout }`, doing more work only while fields are missing.
 * `context` is `{ engine, reread, slipQr }`, where `slipQr` is null when the image has none.
 */
export async function readPage(context) {
    const hasSlipQr = context.slipQr !== null;
    let page = await extendPage(context, [], 'dark');
    if (needsLightText(page, hasSlipQr)) {
        page = await extendPage(context, page.lines, 'light');
    }
    if (!needsRetry(page, hasSlipQr)) {
        return page;
    }
    const lines = await Promise.all(page.lines.map((line) => retryLine(context.reread, line)));
    return { lines, layout: locateFields(lines) };
}
