/** Both limits are above a 108-megapixel phone camera's photos. */
export const MAX_IMAGE_BYTES = 50_000_000;
export const MAX_IMAGE_PIXELS = 120_000_000;
