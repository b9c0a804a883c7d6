/** Two agreeing reads confirm a value, and each dissenting read takes one more to outweigh. */
const CONFIRMING_MARGIN = 2;

/**
 * Returns `{ value, isConfirmed }` for the most frequent of `values`, the earliest on a tie.
 * A null is a read that gave nothing, and does not vote. Without votes, `value` is null.
 */
export function countVotes(values) {
    const voteCounts = new Map();
    for (const value of values.filter((candidate) => candidate !== null)) {
        voteCounts.set(value, (voteCounts.get(value) ?? 0) + 1);
    }
    const [winner = [null, 0], runnerUp = [null, 0]] = [...voteCounts].sort((first, second) => second[1] - first[1]);
    return { value: winner[0], isConfirmed: winner[1] - runnerUp[1] >= CONFIRMING_MARGIN };
}
