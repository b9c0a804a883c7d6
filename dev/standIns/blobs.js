import { encodeBase64 } from '../../utils/base64';

const JPEG_QUALITY = 0.92;

/** `uri` is a data: URI, a blob: URI or the address of one of the app's own assets. */
export async function fetchBlob(uri) {
    return (await fetch(uri)).blob();
}

export async function toDataUri(blob) {
    return `data:${blob.type};base64,${encodeBase64(new Uint8Array(await blob.arrayBuffer()))}`;
}

/** Encodes a decoded `image` (an ImageBitmap or an img element) as a JPEG blob. */
export function encodeJpeg(image) {
    const canvas = new OffscreenCanvas(image.width, image.height);
    canvas.getContext('2d').drawImage(image, 0, 0);
    return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
