import sharp from 'sharp';
import { createQrDecoder } from '../../reader/engine/createQrDecoder';
import { readEngineAssets } from '../../scripts/readEngineAssets';

const CHAT_WIDTH_PX = 720;
const CHAT_JPEG_QUALITY = 60;
const SCREEN_SIZE_PX = { width: 1080, height: 2340 };
const QR_COVER_MARGIN_PX = 6;

/** Returns the ways in which people copy a slip, by name. Each takes an image file's bytes and resolves to the copy's. */
export async function createSlipCopier() {
    const decodeQrCodes = await createQrDecoder(readEngineAssets());

    async function coverQrCodes(bytes) {
        const { data, info } = await sharp(bytes).rotate().ensureAlpha().raw().toBuffer({ resolveWithObject: true });
        const qrCodes = await decodeQrCodes({ data, width: info.width, height: info.height });
        const covers = qrCodes.map(
            ({ box }) =>
                `<rect x="${box.left}" y="${box.top}" width="${box.right - box.left}" height="${box.bottom - box.top}"
                    fill="white" stroke="white" stroke-width="${2 * QR_COVER_MARGIN_PX}"/>`,
        );
        const overlay = Buffer.from(`<svg width="${info.width}" height="${info.height}">${covers.join('')}</svg>`);
        return sharp(data, { raw: info })
            .composite([{ input: overlay }])
            .jpeg()
            .toBuffer();
    }

    return {
        identical: async (bytes) => bytes,
        chat: (bytes) =>
            sharp(bytes)
                .rotate()
                .resize({ width: CHAT_WIDTH_PX, withoutEnlargement: true })
                .jpeg({ quality: CHAT_JPEG_QUALITY })
                .toBuffer(),
        screenshot: (bytes) =>
            sharp(bytes)
                .rotate()
                .resize({ ...SCREEN_SIZE_PX, fit: 'contain', background: 'black' })
                .png()
                .toBuffer(),
        qrCovered: coverQrCodes,
    };
}
