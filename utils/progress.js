/** Returns the callback for one phase of a task: it maps 0 to 1 onto `startFraction` to `endFraction`. */
export function scaleProgress(onProgress, startFraction, endFraction) {
    return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}
