// A multiple of 3, so that only the last chunk is padded, and far below the engines' limits on argument counts.
const CHUNK_BYTE_COUNT = 3 * 4096;

/** Native functions do the per-byte work, which a JavaScript loop on Hermes would make many times slower. */
export function encodeBase64(bytes) {
    const chunks = [];
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        chunks.push(btoa(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT))));
    }
    return chunks.join('');
}

export function decodeBase64(base64) {
    const binaryText = atob(base64);
    const bytes = new Uint8Array(binaryText.length);
    for (let index = 0; index < bytes.length; index += 1) {
        bytes[index] = binaryText.charCodeAt(index);
    }
    return bytes;
}
