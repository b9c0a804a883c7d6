import { AppError } from '../../rules/AppError';
import { expandBox, getBoundingBox, getHorizontalGap, getVerticalGap } from '../boxes';
import { analyzePage } from './analyzePage';
import { containsText } from './containsText';
import { createQrDecoder } from './createQrDecoder';
import { createRecognizer } from './createRecognizer';
import { eraseBox, invertImage, toGrayImage } from './grayImage';
import { renderLine } from './renderLine';

const QR_MARGIN_PX = 3;

function toRegion({ glyphs, box, baseline, glyphHeight, contrast, strokeWeight }, polarity) {
    const glyphBoxes = glyphs.map((glyph) => getBoundingBox([glyph])).sort((first, second) => first.left - second.left);
    return { polarity, box, glyphBoxes, baseline, glyphHeight, contrast, strokeWeight };
}

function overlapsAny(box, otherBoxes) {
    return otherBoxes.some((otherBox) => getHorizontalGap(box, otherBox) < 0 && getVerticalGap(box, otherBox) < 0);
}

function rethrowDecodeError(cause) {
    if (cause instanceof AppError) {
        throw cause;
    }
    throw new AppError('scan.errors.imageUnreadable', `Cannot decode bytes: ${cause.message}`, { cause });
}

/**
 * Creates the engine that turns pixels into text. It knows nothing about slips or its host, and holds one image at a
 * time. `assets` comes from scripts/readEngineAssets.js, and `decodeImage(bytes)` resolves to RGBA
 * `{ data, width, height }` at getWorkingSize's size. Apart from `bytes`, all arguments and results are JSON.
 */
export async function createEngine({ assets, decodeImage }) {
    const [recognizeLine, decodeQrCodes] = await Promise.all([createRecognizer(assets), createQrDecoder(assets)]);
    let grayImage = null;
    let pageByPolarity = {};

    function getPage(polarity) {
        if (grayImage === null) {
            throw new AppError('scan.errors.readerCrashed', 'No image is open: call openImage first');
        }
        pageByPolarity[polarity] ??= analyzePage(polarity === 'dark' ? grayImage : invertImage(getPage('dark').image));
        return pageByPolarity[polarity];
    }

    function readRegion(region, settings) {
        return recognizeLine(renderLine(getPage(region.polarity), region, settings), settings);
    }

    return {
        /** Replaces the open image. With `shouldRequireText`, an image without text is dropped before the QR search. */
        async openImage(bytes, { shouldRequireText }) {
            grayImage = null;
            pageByPolarity = {};
            const rgbaImage = await decodeImage(bytes).catch(rethrowDecodeError);
            if (shouldRequireText && !containsText(rgbaImage)) {
                return { isOpen: false, qrTexts: [] };
            }
            const qrCodes = await decodeQrCodes(rgbaImage);
            grayImage = toGrayImage(rgbaImage);
            qrCodes.forEach(({ box }) => eraseBox(grayImage, expandBox(box, QR_MARGIN_PX, QR_MARGIN_PX)));
            return { isOpen: true, qrTexts: qrCodes.map(({ text }) => text) };
        },

        /**
         * Finds and reads the lines of 'dark' or 'light' text outside `excludedBoxes`, top to bottom. Each is a region
         * with `text` and `confidence`. A page with more than `maxLineCount` lines is not read, and gives none.
         */
        async readLines({ polarity, excludedBoxes, maxLineCount, settings }) {
            const regions = getPage(polarity)
                .lines.filter((line) => !overlapsAny(line.box, excludedBoxes))
                .map((line) => toRegion(line, polarity));
            if (regions.length > maxLineCount) {
                return [];
            }
            return regions.map((region) => ({ ...region, ...readRegion(region, settings) }));
        },

        /** Reads each `{ region, settings }`. The settings are those of renderLine and recognizeLine. */
        async readRegions(requests) {
            return requests.map(({ region, settings }) => readRegion(region, settings));
        },
    };
}
