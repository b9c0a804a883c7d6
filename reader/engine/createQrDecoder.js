import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { getBoundingBox } from '../boxes';

const READER_OPTIONS = { formats: ['QRCode'], maxNumberOfSymbols: 3, tryInvert: false, tryRotate: false };

/** Returns `decodeQrCodes(rgbaImage)`, which resolves to `[{ text, box }]`. */
export async function createQrDecoder({ zxingWasm }) {
    // Without `wasmBinary`, the library downloads its module from a CDN.
    await prepareZXingModule({ overrides: { wasmBinary: zxingWasm }, fireImmediately: true });

    return async function decodeQrCodes(rgbaImage) {
        const results = await readBarcodes(rgbaImage, READER_OPTIONS);
        return results.map(({ text, position }) => ({
            text,
            box: getBoundingBox(Object.values(position).map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y }))),
        }));
    };
}
