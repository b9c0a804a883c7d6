import { HEADING_VERBS, SUCCESS_WORDS } from '../layouts/vocabulary';
import { containsPhrase } from './fuzzyText';

const MAX_HEADING_LENGTH = 32;

/** Finds a heading such as "โอนเงินสำเร็จ" and returns `{ line, kind }`, or undefined. */
export function findHeading(lines) {
    for (const line of lines) {
        const containsAny = (words) => words.some((word) => containsPhrase(line.skeleton, word));
        if (line.role === null && line.skeleton.length <= MAX_HEADING_LENGTH && containsAny(SUCCESS_WORDS)) {
            const verb = HEADING_VERBS.find(({ words }) => containsAny(words));
            if (verb) {
                return { line, kind: verb.kind };
            }
        }
    }
    return undefined;
}
