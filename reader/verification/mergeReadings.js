import { distance } from 'fastest-levenshtein';
import { findMaxBy } from '../statistics';

export function mergeReadings(readings) {
    return findMaxBy(
        readings,
        ({ text }) => -readings.reduce((sum, other) => sum + distance(text, other.text) * other.weight, 0),
    ).text;
}
