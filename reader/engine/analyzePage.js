import { containsBox, getHeight, getWidth, isSquare } from '../boxes';
import { assembleLines } from './assembleLines';
import { clusterGlyphs, createCluster, estimateSlope, MIN_GLYPH_HEIGHT_PX } from './clusters';
import { createWordFilter } from './createWordFilter';
import { estimateBackground } from './estimateBackground';
import { findComponents } from './findComponents';
import { deskewImage } from './grayImage';

const MAX_GLYPH_HEIGHT_PX = 130;
const MIN_ICON_SIZE_PX = 36;
const MAX_ICON_SIZE_PX = 220;
const MIN_DESKEW_SLOPE = 0.008;

function isIconFrame(component) {
    const size = getHeight(component);
    return (
        isSquare(component) && size >= MIN_ICON_SIZE_PX && size <= MAX_ICON_SIZE_PX && component.runCount <= size * 4
    );
}

function findClusters(image, levels) {
    const allComponents = findComponents(image, levels);
    const iconFrames = allComponents.filter(isIconFrame);
    const components = allComponents.filter(
        (component) =>
            component.runCount > 1 &&
            getHeight(component) <= MAX_GLYPH_HEIGHT_PX &&
            getWidth(component) <= getHeight(component) * 15 &&
            !iconFrames.some((frame) => frame !== component && containsBox(frame, component)),
    );
    const isGlyph = (component) => getHeight(component) >= MIN_GLYPH_HEIGHT_PX;
    const dots = components.filter((component) => !isGlyph(component));
    return [...clusterGlyphs(components.filter(isGlyph)), ...dots.map((dot) => createCluster([dot]))];
}

/**
 * Finds the lines of dark text in a gray image. Returns the page `{ image, lines }` with its levels.
 * `image` is deskewed and `lines` are clusters sorted top to bottom.
 */
export function analyzePage(sourceImage) {
    let image = sourceImage;
    let levels = estimateBackground(image);
    let clusters = findClusters(image, levels);
    const slope = estimateSlope(clusters);
    if (Math.abs(slope) >= MIN_DESKEW_SLOPE) {
        image = deskewImage(image, slope);
        levels = estimateBackground(image);
        clusters = findClusters(image, levels);
    }
    const lines = assembleLines(clusters, createWordFilter(clusters, { image, ...levels })).sort(
        (first, second) => first.baseline - second.baseline,
    );
    return { image, ...levels, lines };
}
