import { FAILED_READING } from '../rules/drafts';
import { assertImageSize } from '../utils/assertImageSize';
import { createTaskQueue } from '../utils/createTaskQueue';
import { looksLikeSlip } from './looksLikeSlip';
import { getIssuerFields, readFields } from './readFields';
import { readImageSize } from './readImageSize';
import { readPage } from './readPage';
import { isPaymentRequestQr, parseSlipQr } from './slipQr';
import { createRereader } from './verification/createRereader';

const queueByEngine = new WeakMap();

function createQrReading(slipQr) {
    return { ...FAILED_READING, ...getIssuerFields(slipQr.issuerCode), isSlip: true, qrRef: slipQr.reference };
}

async function readImage(engine, { bytes, qrText }, { now, isSlipExpected = false, shouldSkipOcr }) {
    assertImageSize({ byteCount: bytes.length, ...readImageSize(bytes) });
    const scannedQr = parseSlipQr(qrText ?? '');
    const openImage = () => engine.openImage(bytes, { shouldRequireText: !isSlipExpected && !scannedQr });
    const { isOpen, qrTexts } = scannedQr ? { isOpen: false, qrTexts: [qrText] } : await openImage();
    const slipQr = qrTexts.map(parseSlipQr).find(Boolean) ?? null;
    const qrReading = slipQr ? createQrReading(slipQr) : FAILED_READING;
    if (slipQr && (await shouldSkipOcr?.({ qrRef: qrReading.qrRef, bankCode: qrReading.bankCode }))) {
        return { ...qrReading, isOcrSkipped: true };
    }
    if (scannedQr) {
        await openImage();
    } else if (!isOpen || (!slipQr && qrTexts.some(isPaymentRequestQr))) {
        return FAILED_READING;
    }

    const reread = createRereader(engine);
    const { lines, layout } = await readPage({ engine, reread, slipQr });
    const isSlip = slipQr !== null || looksLikeSlip(lines, layout, now);
    if (!isSlip && !isSlipExpected) {
        return FAILED_READING;
    }
    const fields = await readFields(reread, layout, { slipQr, isSlip, now });
    return { ...qrReading, ...fields, isSlip };
}

/**
 * Reads one image file into a reading with the keys of FAILED_READING. docs/reader.md describes them.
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
