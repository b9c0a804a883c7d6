import { countVotes } from '../statistics';

/** Two agreeing reads confirm a value, and each dissenting read takes one more to outweigh. */
export const CONFIRMING_MARGIN = 2;

/**
 * Adds the values of `readValues(settingsList)` to `initialValues` for one round after another, until a value is
 * confirmed. Resolves to `{ value, isConfirmed }`. A null value is a read that gave nothing, and does not vote.
 */
export async function voteInRounds(initialValues, rounds, readValues) {
    const values = [...initialValues];
    for (const settingsList of rounds) {
        if (countVotes(values).margin >= CONFIRMING_MARGIN) {
            break;
        }
        values.push(...(await readValues(settingsList)));
    }
    const { value, margin } = countVotes(values);
    return { value, isConfirmed: margin >= CONFIRMING_MARGIN };
}
