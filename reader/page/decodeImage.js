import { getWorkingSize } from '../engine/getWorkingSize';

/** Decodes an image file to upright, opaque RGBA pixels at the engine's working size. Runs in a page or a worker. */
export async function decodeImage(bytes) {
    // createImageBitmap applies the EXIF orientation by default.
    const bitmap = await createImageBitmap(new Blob([bytes]), { colorSpaceConversion: 'none' });
    const { width, height } = getWorkingSize(bitmap);
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return context.getImageData(0, 0, width, height);
}
