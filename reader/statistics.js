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

/**
 * Returns the most frequent non-null value, the earliest on a tie, and its `margin` of votes over the runner-up.
 * Without votes, `value` is null.
 */
export function countVotes(values) {
    const voteCounts = new Map();
    for (const value of values.filter((candidate) => candidate !== null)) {
        voteCounts.set(value, (voteCounts.get(value) ?? 0) + 1);
    }
    const [winner = [null, 0], runnerUp = [null, 0]] = [...voteCounts].sort((first, second) => second[1] - first[1]);
    return { value: winner[0], margin: winner[1] - runnerUp[1] };
}
