import { AppError } from '../../rules/AppError';
import { expandBox, getBoundingBox, getHeight } from '../boxes';
import { analyzePage } from './analyzePage';
import { containsText } from './containsText';
import { createLabelCache } from './createLabelCache';
import { createQrDecoder } from './createQrDecoder';
import { createRecognizer } from './createRecognizer';
import { findCut } from './findCut';
import { eraseBox, invertImage, toGrayImage } from './grayImage';
import { renderLine } from './renderLine';
import { selectReadableLines } from './selectReadableLines';

const QR_MARGIN_PX = 3;

function toRegion({ glyphs, box, baseline, glyphHeight, contrast, strokeWeight }) {
    const glyphBoxes = glyphs.map((glyph) => getBoundingBox([glyph])).sort((first, second) => first.left - second.left);
    return { box, glyphBoxes, baseline, glyphHeight, contrast, strokeWeight };
}

/** Whether `region` is about `codeLength` digits or capitals, which have no marks, ascenders or descenders. */
function hasCodeShape({ box, glyphBoxes, glyphHeight }, codeLength) {
    return Math.abs(glyphBoxes.length - codeLength) <= 2 && getHeight(box) <= glyphHeight * 1.3;
}

function rethrowDecodeError(cause) {
    if (cause instanceof AppError) {
        throw cause;
    }
    throw new AppError('scan.errors.imageUnreadable', `Cannot decode bytes: ${cause.message}`, { cause });
}

/**
 * Creates the engine that turns pixels into text. It knows nothing about its host, and holds one image at a time.
 * `assets` comes from scripts/readEngineAssets.js, and `decodeImage(bytes)` resolves to RGBA
 * `{ data, width, height }` at getWorkingSize's size. Apart from `bytes`, all arguments and results are JSON.
 */
export async function createEngine({ assets, decodeImage }) {
    const [recognizeLine, decodeQrCodes] = await Promise.all([createRecognizer(assets), createQrDecoder(assets)]);
    const recognizeCachedLine = createLabelCache(recognizeLine);
    let grayImage = null;
    let qrBoxes = [];
    let pageByPolarity = {};

    function getPage(polarity) {
        if (grayImage === null) {
            throw new AppError('scan.errors.readerCrashed', 'No image is open: call openImage first');
        }
        pageByPolarity[polarity] ??= analyzePage(polarity === 'dark' ? grayImage : invertImage(getPage('dark').image));
        return pageByPolarity[polarity];
    }

    function readRegion(region, settings) {
        const recognize = settings.shouldUseCache ? recognizeCachedLine : recognizeLine;
        return recognize(renderLine(getPage(region.polarity), region, settings), settings);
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
            qrBoxes = qrCodes.map(({ box }) => box);
            qrBoxes.forEach((box) => eraseBox(grayImage, expandBox(box, QR_MARGIN_PX, QR_MARGIN_PX)));
            return { isOpen: true, qrTexts: qrCodes.map(({ text }) => text) };
        },

        /**
         * Finds and reads the lines of 'dark' or 'light' text, top to bottom. Each is a region with `text`,
         * `confidence` and `cut`. A long line is read only up to its cut (see findCut), so that the caller can skip
         * the rest. A page with more than `maxLineCount` lines is not read, and gives none.
         * Lines that look like a code of `deferredCodeLength` characters come back unread, with `isDeferred`.
         */
        async readLines({ polarity, maxLineCount, deferredCodeLength, settings }) {
            const page = getPage(polarity);
            const regions = selectReadableLines(page.lines, qrBoxes).map((line) => ({
                ...toRegion(line),
                polarity,
                pageWidth: page.image.width,
            }));
            if (regions.length > maxLineCount) {
                return [];
            }
            return regions.map((region) => {
                if (deferredCodeLength && hasCodeShape(region, deferredCodeLength)) {
                    return { ...region, text: '', confidence: 0, cut: null, isDeferred: true };
                }
                const cut = findCut(page, region);
                const box = { ...region.box, right: cut?.left ?? region.box.right };
                return { ...region, ...readRegion({ ...region, box }, settings), cut };
            });
        },

        /** Reads each `{ region, settings }`, with `shouldUseCache` and the settings of renderLine and recognizeLine. */
        async readRegions(requests) {
            return requests.map(({ region, settings }) => readRegion(region, settings));
        },
    };
}
