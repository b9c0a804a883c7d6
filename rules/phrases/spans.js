/** A span is `{ startIndex, endIndex }`, the part of a phrase that one rule has understood. */

/** Replaces understood text. It keeps every index valid and separates the words on either side. */
export const GAP = '¦';

export function toSpan(match) {
    return { startIndex: match.index, endIndex: match.index + match[0].length };
}

export function blankSpans(text, spans) {
    return spans.reduce(
        (blankedText, { startIndex, endIndex }) =>
            blankedText.slice(0, startIndex) + GAP.repeat(endIndex - startIndex) + blankedText.slice(endIndex),
        text,
    );
}

/** Joins `patterns` as alternatives that match whole English words. Thai has no word boundaries to check. */
export function joinAsWords(...patterns) {
    const source = patterns.map((pattern) => pattern.source ?? pattern).join('|');
    return `(?:(?<![a-z])|(?![a-z]))(?:${source})(?:(?<![a-z])|(?![a-z]))`;
}
