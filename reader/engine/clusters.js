import { getBoundingBox, getHeight, isSquare } from '../boxes';
import { getQuantile, getSimilarity } from '../statistics';

export const MIN_GLYPH_HEIGHT_PX = 5;
const MAX_HEIGHT_RATIO = 2.1;
const MIN_ICON_HEIGHT_RATIO = 1.55;
const MIN_CONTRAST_RATIO = 0.62;
/** In heights of the shorter of two neighbouring glyphs. */
const MAX_GAP = 0.9;
const MAX_MISALIGNMENT = 0.22;

/**
 * Measures components that lie on one baseline:
 * - `glyphHeight` is the height of a letter without ascender or mark.
 * - `strokeWeight` is the darkness of an average stroke's cross-section.
 * - `strokeCount` is the number of strokes that stand on the baseline, about two per letter. Unlike the number of
 *   components, it stays the same when blur joins letters.
 */
export function createCluster(glyphs) {
    const measure = (getValue, fraction) => getQuantile(glyphs.map(getValue), fraction);
    const baseline = measure((glyph) => glyph.bottom, 0.4);
    const glyphHeight = measure(getHeight, 0.4);
    const alignedGlyphs = glyphs.filter((glyph) => Math.abs(glyph.bottom - baseline) <= glyphHeight * 0.2);
    return {
        glyphs,
        box: getBoundingBox(glyphs),
        baseline,
        glyphHeight,
        contrast: measure((glyph) => glyph.contrast, 0.5),
        strokeWeight: measure((glyph) => glyph.depthSum / glyph.runCount, 0.5),
        strokeCount: alignedGlyphs.reduce((sum, glyph) => sum + glyph.runCount / getHeight(glyph), 0),
    };
}

function areNeighbours(leftGlyph, rightGlyph) {
    const minHeight = Math.min(getHeight(leftGlyph), getHeight(rightGlyph));
    const misalignment = Math.min(
        Math.abs(leftGlyph.bottom - rightGlyph.bottom),
        Math.abs(leftGlyph.top - rightGlyph.top),
    );
    if (misalignment > minHeight * MAX_MISALIGNMENT || rightGlyph.left - leftGlyph.right > minHeight * MAX_GAP) {
        return false;
    }
    const tallerGlyph = getHeight(leftGlyph) > minHeight ? leftGlyph : rightGlyph;
    return (
        getHeight(tallerGlyph) <= minHeight * (isSquare(tallerGlyph) ? MIN_ICON_HEIGHT_RATIO : MAX_HEIGHT_RATIO) &&
        getSimilarity(leftGlyph.contrast, rightGlyph.contrast) >= MIN_CONTRAST_RATIO
    );
}

/** Chains adjacent, aligned glyphs of similar height and contrast into clusters, which are words or phrases. */
export function clusterGlyphs(glyphs) {
    const sortedGlyphs = [...glyphs].sort((first, second) => first.left - second.left);
    const groupByGlyph = new Map(sortedGlyphs.map((glyph) => [glyph, [glyph]]));
    sortedGlyphs.forEach((glyph, glyphIndex) => {
        const group = groupByGlyph.get(glyph);
        const maxLeft = glyph.right + getHeight(glyph) * MAX_GAP;
        for (let index = glyphIndex + 1; index < sortedGlyphs.length; index += 1) {
            const candidate = sortedGlyphs[index];
            if (candidate.left > maxLeft) {
                break;
            }
            if (areNeighbours(glyph, candidate) && groupByGlyph.get(candidate) !== group) {
                for (const member of groupByGlyph.get(candidate)) {
                    group.push(member);
                    groupByGlyph.set(member, group);
                }
            }
        }
    });
    return [...new Set(groupByGlyph.values())].map(createCluster);
}

/** The median gradient between the bottoms of distant glyphs in each cluster, or 0 without long clusters. */
export function estimateSlope(clusters) {
    const slopes = clusters
        .filter((cluster) => cluster.glyphs.length >= 6)
        .flatMap((cluster) => {
            const glyphs = [...cluster.glyphs].sort((first, second) => first.left - second.left);
            const indexOffset = Math.ceil(glyphs.length / 2);
            return glyphs
                .slice(indexOffset)
                .map((glyph, index) => (glyph.bottom - glyphs[index].bottom) / (glyph.left - glyphs[index].left + 1));
        });
    return slopes.length > 0 ? getQuantile(slopes, 0.5) : 0;
}
