const SHORT_SIDE_PX = 820;
/** A slip inside a phone screenshot can be much narrower than the image. */
const SCREENSHOT_SHORT_SIDE_PX = 920;
const MIN_SCREENSHOT_ASPECT_RATIO = 2;
/** An image this close to its target is left alone, which saves time and sharpness. */
const MAX_IGNORED_SCALE_CHANGE = 0.14;
const MAX_PIXEL_COUNT = 4_000_000;

/** The size to which a decoder scales an image. The line finder's pixel constants assume this range. */
export function getWorkingSize({ width, height }) {
    const shortSide = Math.min(width, height);
    const isScreenshot = height >= width * MIN_SCREENSHOT_ASPECT_RATIO;
    const targetScale = (isScreenshot ? SCREENSHOT_SHORT_SIDE_PX : SHORT_SIDE_PX) / shortSide;
    const preferredScale = Math.abs(targetScale - 1) <= MAX_IGNORED_SCALE_CHANGE ? 1 : targetScale;
    const scale = Math.min(preferredScale, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
