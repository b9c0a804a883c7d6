const { max, min } = Math;

const MIN_CONTRAST = 32;
/** A pixel is foreground below this fraction of the local contrast, so watermarks vanish beside darker text. */
const THRESHOLD_RATIO = 0.5;

/** Returns the foreground runs of row `y`, left to right. Each run starts as a component of its own. */
function findRuns({ pixels, width }, { background, contrast, cellSize }, y) {
    const runs = [];
    const cellOffset = Math.floor(y / cellSize) * background.width;
    let run = null;
    for (let column = 0; column < background.width; column += 1) {
        const localContrast = contrast.pixels[cellOffset + column];
        if (localContrast < MIN_CONTRAST) {
            run = null;
            continue;
        }
        const backgroundLevel = background.pixels[cellOffset + column];
        const minDepth = (localContrast * THRESHOLD_RATIO) | 0;
        for (let x = column * cellSize; x < (column + 1) * cellSize; x += 1) {
            const depth = backgroundLevel - pixels[y * width + x];
            if (depth <= minDepth) {
                run = null;
                continue;
            }
            if (run === null) {
                run = { left: x, right: x, contrast: 0, depthSum: 0, component: null };
                runs.push(run);
            }
            run.right = x + 1;
            run.contrast = max(run.contrast, depth);
            run.depthSum += depth;
        }
    }
    return runs;
}

function findRoot(component) {
    let root = component;
    while (root.parent !== null) {
        root = root.parent;
    }
    return root;
}

function accumulate(component, part) {
    component.left = min(component.left, part.left);
    component.right = max(component.right, part.right);
    component.contrast = max(component.contrast, part.contrast);
    component.depthSum += part.depthSum;
}

function mergeComponents(component, otherComponent) {
    if (component === null || component === otherComponent) {
        return otherComponent;
    }
    accumulate(component, otherComponent);
    component.top = min(component.top, otherComponent.top);
    component.runCount += otherComponent.runCount;
    otherComponent.parent = component;
    return component;
}

function createComponent({ left, right }, top) {
    return { left, top, right, bottom: top, contrast: 0, depthSum: 0, runCount: 0, parent: null };
}

/**
 * Finds the 8-connected dark components of a gray image, given estimateBackground's result as `levels`.
 * A component is a box with `contrast` (its darkest pixel's depth), `depthSum` and `runCount`.
 */
export function findComponents(image, levels) {
    const components = [];
    let previousRuns = [];
    for (let y = 0; y < levels.background.height * levels.cellSize; y += 1) {
        const runs = findRuns(image, levels, y);
        let startIndex = 0;
        for (const run of runs) {
            while (startIndex < previousRuns.length && previousRuns[startIndex].right < run.left) {
                startIndex += 1;
            }
            for (let index = startIndex; index < previousRuns.length; index += 1) {
                if (previousRuns[index].left > run.right) {
                    break;
                }
                run.component = mergeComponents(run.component, findRoot(previousRuns[index].component));
            }
            if (run.component === null) {
                run.component = createComponent(run, y);
                components.push(run.component);
            }
            accumulate(run.component, run);
            run.component.bottom = y + 1;
            run.component.runCount += 1;
        }
        previousRuns = runs;
    }
    return components.filter((component) => component.parent === null);
}
