import { HEADING_VERBS, SUCCESS_WORDS } from '../layouts/vocabulary';
import { equalsPhrase } from './fuzzyText';
import { findHeading } from './heading';
import { isInstitutionLine } from './issuer';
import { labelLine } from './labels';

/** A long heading is read in two parts, each of which can be one of these. */
const HEADING_WORDS = [...HEADING_VERBS.flatMap(({ words }) => words), ...SUCCESS_WORDS];

/** Whether OCR `text` is only a label, a caption, a heading or a bank's name, and holds nothing of the payment. */
export function isFixedWording(text) {
    if (/\d/.test(text)) {
        return false;
    }
    const line = labelLine({ text });
    if (line.role !== null) {
        return line.role === 'other' || line.value === '';
    }
    return (
        HEADING_WORDS.some((word) => equalsPhrase(line.skeleton, word)) ||
        findHeading([line]) !== undefined ||
        isInstitutionLine(line)
    );
}
