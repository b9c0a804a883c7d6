import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SHORT_SIDE_PX = 1080;
const JPEG_QUALITY = 0.9;

/** Saves an upright JPEG of the image at `uri` in the cache directory, downscaled if large. Resolves to its URI. */
export async function convertToJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The garbage collector would free a full-size bitmap too late for a scan of thousands of photos.
    const nativeObjects = [context];
    try {
        let image = await context.renderAsync();
        nativeObjects.push(image);
        const scale = MAX_SHORT_SIDE_PX / Math.min(image.width, image.height);
        if (scale < 1) {
            image = await context.resize({ width: Math.round(image.width * scale) }).renderAsync();
            nativeObjects.push(image);
        }
        const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return savedImage.uri;
    } finally {
        nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
}
