import sharp from 'sharp';
import { getWorkingSize } from '../../reader/engine/getWorkingSize';

// Each image is decoded once, so the cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

/** The Node counterpart of reader/page/decodeImage.js. */
export async function decodeImage(bytes) {
    const image = sharp(bytes, { autoOrient: true, ignoreIcc: true });
    const { width, height } = getWorkingSize((await image.metadata()).autoOrient);
    const data = await image
        .resize(width, height, { fit: 'fill', kernel: 'cubic' })
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .ensureAlpha()
        .raw()
        .toBuffer();
    return { data, width, height };
}
