import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '../config/imageLimits';
import { AppError } from '../rules/AppError';

/** Throws when the file or its pixel count is above the limit. A value that is not given is not checked. */
export function assertImageSize({ byteCount, width, height }) {
    if (byteCount > MAX_IMAGE_BYTES) {
        throw new AppError('scan.errors.imageTooLarge', `byteCount ${byteCount} exceeds ${MAX_IMAGE_BYTES}`);
    }
    if (width * height > MAX_IMAGE_PIXELS) {
        throw new AppError('scan.errors.imageTooLarge', `${width} x ${height} exceeds ${MAX_IMAGE_PIXELS} pixels`);
    }
}
