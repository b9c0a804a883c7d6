import { readFile } from 'node:fs/promises';
import { decodeImage } from '../../../dev/node/decodeImage';
import { createQrDecoder } from '../../../reader/engine/createQrDecoder';
import { decodeFields } from '../../../rules/emv';
import { readEngineAssets } from '../../../scripts/readEngineAssets';

/** Runs `startExport` and resolves to the bytes of the file that reaches the share sheet. */
export async function captureSharedFile(app, startExport) {
    const [download] = await Promise.all([app.page.waitForEvent('download'), startExport()]);
    return readFile(await download.path());
}

/** The amount field of the PromptPay QR in an image, or null when its pixels show no QR. */
export async function decodeQrAmount(imageBytes) {
    const decodeQrCodes = await createQrDecoder(readEngineAssets());
    const [qrCode] = await decodeQrCodes(await decodeImage(imageBytes));
    return qrCode ? decodeFields(qrCode.text).find(({ tag }) => tag === '54').value : null;
}
