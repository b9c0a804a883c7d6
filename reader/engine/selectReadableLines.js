import { getHeight, getWidth } from '../boxes';
import { getQuantile } from '../statistics';

/** Relative to the median line of the page. */
const MAX_PALE_CONTRAST = 0.7;
const MAX_FINE_PRINT_HEIGHT = 0.7;

/** Whether `line` is small print centred just below a QR code. */
function isCaption({ box, glyphHeight }, qrBox) {
    const isCentered = Math.abs(box.left + box.right - qrBox.left - qrBox.right) <= glyphHeight;
    return isCentered && glyphHeight <= getWidth(qrBox) / 12 && Math.abs(box.top - qrBox.bottom) <= glyphHeight * 2;
}

/** Drops QR captions, and pale lines much lower than the page's letters, such as watermarks and copyright notices. */
export function selectReadableLines(lines, qrBoxes) {
    const getMedian = (key) =>
        getQuantile(
            lines.map((line) => line[key]),
            0.5,
        );
    const maxContrast = getMedian('contrast') * MAX_PALE_CONTRAST;
    const maxHeight = getMedian('glyphHeight') * MAX_FINE_PRINT_HEIGHT;
    const isFinePrint = (line) => line.contrast < maxContrast && getHeight(line.box) < maxHeight;
    return lines.filter((line) => !isFinePrint(line) && !qrBoxes.some((qrBox) => isCaption(line, qrBox)));
}
