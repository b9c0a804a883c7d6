import { assertImageSize } from '../utils/assertImageSize';
import { createTaskQueue } from '../utils/createTaskQueue';
import { labelLine } from './fields/labels';
import { locateFields } from './locateFields';
import { countSlipTraits, looksLikeSlip } from './looksLikeSlip';
import { getIssuerFields, readFields } from './readFields';
import { isPaymentRequestQr, parseSlipQr } from './slipQr';
import { createRereader } from './verification/createRereader';

/** The first pass only has to find the fields, so it reads small. Every value is then read again with care. */
const FIRST_PASS_SETTINGS = { model: 'script', glyphHeightPx: 17, stretch: 0.9 };
/** A slip inside a chat screenshot has about half as many lines. A page with more is a document. */
const MAX_LINE_COUNT = 90;
const MIN_TEXT_CONFIDENCE = 70;
const MIN_TEXT_LINE_COUNT = 4;

const EMPTY_READING = {
    isSlip: false,
    readState: 'failed',
    isOcrSkipped: false,
    bankCode: null,
    qrRef: null,
    printedRef: null,
    kind: null,
    amountSatang: null,
    feeSatang: null,
    occurredAt: null,
    senderName: null,
    senderAccount: null,
    senderBankCode: null,
    recipientName: null,
    recipientAccount: null,
    recipientBankCode: null,
    memo: null,
    doubtfulFields: [],
};

const queueByEngine = new WeakMap();

/** Reads the dark text, and the light text too when a dark theme, a coloured header or a white logo may hold a field. */
async function readPage(engine, { isIssuerKnown }) {
    const readLines = async (polarity, excludedBoxes) => {
        const request = { polarity, excludedBoxes, maxLineCount: MAX_LINE_COUNT, settings: FIRST_PASS_SETTINGS };
        return (await engine.readLines(request)).map(labelLine);
    };
    const darkLines = await readLines('dark', []);
    const layout = locateFields(darkLines);
    const textLines = darkLines.filter((line) => line.confidence >= MIN_TEXT_CONFIDENCE || /\d{3}/.test(line.text));
    const hasIssuer = isIssuerKnown || (layout.sender.bankCode ?? layout.brandCode) !== null;
    const isComplete = layout.amount && layout.timeLines.length > 0 && hasIssuer;
    const isUnrelated = !isIssuerKnown && textLines.length >= MIN_TEXT_LINE_COUNT && countSlipTraits(layout) < 2;
    if (isComplete || isUnrelated) {
        return { lines: darkLines, layout };
    }
    const lightLines = await readLines(
        'light',
        textLines.map((line) => line.box),
    );
    const lines = [...darkLines, ...lightLines].sort((first, second) => first.baseline - second.baseline);
    return { lines, layout: locateFields(lines) };
}

function createQrReading(slipQr) {
    return { ...EMPTY_READING, ...getIssuerFields(slipQr.issuerCode), isSlip: true, qrRef: slipQr.reference };
}

async function readImage(engine, { bytes, qrText }, { now, isSlipExpected = false, shouldSkipOcr }) {
    assertImageSize({ byteCount: bytes.length });
    const scannedQr = parseSlipQr(qrText ?? '');
    const openImage = () => engine.openImage(bytes, { shouldRequireText: !isSlipExpected && !scannedQr });
    const { isOpen, qrTexts } = scannedQr ? { isOpen: false, qrTexts: [qrText] } : await openImage();
    const slipQr = qrTexts.map(parseSlipQr).find(Boolean) ?? null;
    const qrReading = slipQr ? createQrReading(slipQr) : EMPTY_READING;
    if (slipQr && (await shouldSkipOcr?.({ qrRef: qrReading.qrRef, bankCode: qrReading.bankCode }))) {
        return { ...qrReading, isOcrSkipped: true };
    }
    if (scannedQr) {
        await openImage();
    } else if (!isOpen || (!slipQr && qrTexts.some(isPaymentRequestQr))) {
        return EMPTY_READING;
    }

    const { lines, layout } = await readPage(engine, { isIssuerKnown: slipQr !== null });
    const isSlip = slipQr !== null || looksLikeSlip(lines, layout, now);
    if (!isSlip && !isSlipExpected) {
        return EMPTY_READING;
    }
    const fields = await readFields(createRereader(engine), layout, { slipQr, now });
    return { ...qrReading, ...fields, isSlip };
}

/**
 * Reads one image file into a reading with the keys of EMPTY_READING. docs/reader.md describes them.
 * - `image.qrText` is a QR payload that the phone's scanner already decoded.
 * - `options.isSlipExpected` reads whatever fields there are, even when the image does not look like a slip.
 * - When `options.shouldSkipOcr({ qrRef, bankCode })` resolves to true, only the QR's fields are returned.
 * An engine holds one image, so calls on the same engine run one after another.
 */
export function readSlip(engine, image, options) {
    if (!queueByEngine.has(engine)) {
        queueByEngine.set(engine, createTaskQueue());
    }
    return queueByEngine.get(engine)(() => readImage(engine, image, options));
}
