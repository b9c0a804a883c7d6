const UNKNOWN_SIZE = {};
const PNG_SIGNATURE = 0x89504e47;
const JPEG_SIGNATURE = 0xffd8;
const WEBP_LOSSY_TAG = 0x56503820;
const WEBP_LOSSLESS_TAG = 0x5650384c;
const WEBP_EXTENDED_TAG = 0x56503858;
const MIN_HEADER_BYTE_COUNT = 32;

function readJpegSize(view) {
    let offset = 2;
    while (offset + 9 <= view.byteLength && view.getUint8(offset) === 0xff) {
        const isFrameHeader = [0xc0, 0xc1, 0xc2].includes(view.getUint8(offset + 1));
        if (isFrameHeader) {
            return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
        }
        offset += 2 + view.getUint16(offset + 2);
    }
    return UNKNOWN_SIZE;
}

function readWebpSize(view) {
    const readBits = (offset, startBit, bitCount) => (view.getUint32(offset, true) >>> startBit) % 2 ** bitCount;
    switch (view.getUint32(12)) {
        case WEBP_LOSSY_TAG:
            return { width: readBits(26, 0, 14), height: readBits(28, 0, 14) };
        case WEBP_LOSSLESS_TAG:
            return { width: readBits(21, 0, 14) + 1, height: readBits(21, 14, 14) + 1 };
        case WEBP_EXTENDED_TAG:
            return { width: readBits(24, 0, 24) + 1, height: readBits(27, 0, 24) + 1 };
        default:
            return UNKNOWN_SIZE;
    }
}

/**
 * Reads `{ width, height }` from the header of a PNG, JPEG or WebP file, so that a huge image is refused without being
 * decoded. Returns an empty object for anything else.
 */
export function readImageSize(bytes) {
    if (bytes.length < MIN_HEADER_BYTE_COUNT) {
        return UNKNOWN_SIZE;
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    if (view.getUint32(0) === PNG_SIGNATURE) {
        return { width: view.getUint32(16), height: view.getUint32(20) };
    }
    return view.getUint16(0) === JPEG_SIGNATURE ? readJpegSize(view) : readWebpSize(view);
}
