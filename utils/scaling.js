const BASELINE_WIDTH = 375;
const MIN_WIDTH = 320;
const MAX_WIDTH = 430;

/** The window width relative to the baseline phone. Tablets use the largest phone's ratio. */
export function getWidthRatio(windowWidth) {
    return Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, windowWidth)) / BASELINE_WIDTH;
}

/** Scales each size by `widthRatio`, damped by `weight`: 0 keeps the sizes and 1 follows the width fully. */
export function scaleSizes(sizesByName, widthRatio, weight) {
    const factor = 1 + (widthRatio - 1) * weight;
    return Object.fromEntries(Object.entries(sizesByName).map(([name, size]) => [name, Math.round(size * factor)]));
}
