export function getQuantile(values, fraction) {
    return [...values].sort((first, second) => first - second)[Math.floor(values.length * fraction)];
}

/** The smaller of two positive numbers divided by the larger: 1 when they are equal. */
export function getSimilarity(firstValue, secondValue) {
    return Math.min(firstValue, secondValue) / Math.max(firstValue, secondValue);
}

/** The first item with the highest score, or undefined when `items` is empty. */
export function findMaxBy(items, getScore) {
    const scores = items.map(getScore);
    return items[scores.indexOf(Math.max(...scores))];
}
