const MIN_SHORT_SIDE_PX = 720;
const MAX_SHORT_SIDE_PX = 1200;
const RESIZED_SHORT_SIDE_PX = 900;
const MAX_PIXEL_COUNT = 4_000_000;

/** The size to which a decoder scales an image. The line finder's pixel constants assume this range. */
export function getWorkingSize({ width, height }) {
    const shortSide = Math.min(width, height);
    const isInRange = shortSide >= MIN_SHORT_SIDE_PX && shortSide <= MAX_SHORT_SIDE_PX;
    const preferredScale = isInRange ? 1 : RESIZED_SHORT_SIDE_PX / shortSide;
    const scale = Math.min(preferredScale, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
