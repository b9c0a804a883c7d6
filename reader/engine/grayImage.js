/** A gray image is `{ pixels, width, height }` with one byte per pixel. */
const { abs, max, min } = Math;

/**
 * Converts RGBA pixels. The gray level is the mean of the luminance and the brightest channel, which fades
 * coloured artwork behind gray text and still keeps coloured labels.
 */
export function toGrayImage({ data, width, height }) {
    const pixels = new Uint8Array(width * height);
    for (let index = 0, offset = 0; index < pixels.length; index += 1, offset += 4) {
        const red = data[offset];
        const green = data[offset + 1];
        const blue = data[offset + 2];
        pixels[index] = (red + 2 * green + blue + 4 * max(red, green, blue)) >> 3;
    }
    return { pixels, width, height };
}

export function invertImage(image) {
    const pixels = new Uint8Array(image.pixels.length);
    for (let index = 0; index < pixels.length; index += 1) {
        pixels[index] = 255 - image.pixels[index];
    }
    return { ...image, pixels };
}

/** Bilinear interpolation. Coordinates outside the image take the nearest edge. */
export function samplePixel({ pixels, width, height }, x, y) {
    const clampedX = min(max(x, 0), width - 1.001);
    const clampedY = min(max(y, 0), height - 1.001);
    const column = clampedX | 0;
    const row = clampedY | 0;
    const index = row * width + column;
    const fractionX = clampedX - column;
    const upperValue = pixels[index] + (pixels[index + 1] - pixels[index]) * fractionX;
    const lowerValue = pixels[index + width] + (pixels[index + width + 1] - pixels[index + width]) * fractionX;
    return upperValue + (lowerValue - upperValue) * (clampedY - row);
}

/** Rotates the image so that lines of gradient `slope` become horizontal. The result is large enough to hold it all. */
export function deskewImage(image, slope) {
    const cosine = 1 / Math.hypot(1, slope);
    const sine = slope * cosine;
    const width = Math.ceil(image.width * cosine + image.height * abs(sine));
    const height = Math.ceil(image.height * cosine + image.width * abs(sine));
    const pixels = new Uint8Array(width * height);
    for (let y = 0; y < height; y += 1) {
        const startX = image.width / 2 - (width / 2) * cosine - (y - height / 2) * sine;
        const startY = image.height / 2 - (width / 2) * sine + (y - height / 2) * cosine;
        for (let x = 0; x < width; x += 1) {
            pixels[y * width + x] = samplePixel(image, startX + x * cosine, startY + x * sine);
        }
    }
    return { pixels, width, height };
}

/** Paints `box` white, in place. */
export function eraseBox({ pixels, width, height }, box) {
    const left = max(0, box.left);
    const right = min(width, box.right);
    for (let y = max(0, box.top); y < min(height, box.bottom); y += 1) {
        pixels.fill(255, y * width + left, y * width + right);
    }
}
