import { distance } from 'fastest-levenshtein';
import { LABELS } from '../layouts/vocabulary';
import { findMaxBy } from '../statistics';
import { getErrorAllowance, normalizeOcrText, toSkeleton } from './fuzzyText';

/** A shorter label could be the start of a name, so it must end at a word boundary. */
const MIN_UNBOUNDED_LABEL_LENGTH = 8;
const TRAILING_FEE_PATTERN = /^(\d+\.\d\d) ?(\D+)$/;

const LABEL_ENTRIES = Object.entries(LABELS).flatMap(([role, phrases]) =>
    phrases.map((phrase) => ({ role, skeleton: toSkeleton(phrase) })),
);

/** The rest of `text` after `letterCount` skeleton letters and the marks on the last of them. */
function skipLetters(text, letterCount) {
    return text.replace(
        new RegExp(`^(?:[^a-zก-ะาำเ-ไ\\d]*.){${letterCount}}[\\u0e31\\u0e34-\\u0e3a\\u0e47-\\u0e4e]*`, 'i'),
        '',
    );
}

function matchEntry(entry, text, skeleton) {
    const labelLength = entry.skeleton.length;
    const isShortThaiLine = labelLength >= 3 && /^[ก-ไ]{3,5}$/.test(skeleton) && skeleton[0] === entry.skeleton[0];
    const allowance = Math.max(getErrorAllowance(entry.skeleton), isShortThaiLine ? 1 : 0);
    if (distance(skeleton.slice(0, labelLength), entry.skeleton) > allowance * 2) {
        return [];
    }
    return [labelLength, labelLength + 1, labelLength - 1, labelLength + 2].flatMap((length) => {
        const prefix = skeleton.slice(0, length);
        const errorCount = distance(prefix, entry.skeleton);
        if (length > skeleton.length || errorCount > allowance || /\d$/.test(prefix)) {
            return [];
        }
        const rest = skipLetters(text, length);
        if (labelLength < MIN_UNBOUNDED_LABEL_LENGTH && entry.role !== 'other' && /^[a-zก-ไ]/i.test(rest)) {
            return [];
        }
        return [{ role: entry.role, value: rest.replace(/^[\s:.;]+/, ''), score: labelLength - 2 * errorCount }];
    });
}

function matchLabel(text) {
    const skeleton = toSkeleton(text);
    const matches = LABEL_ENTRIES.flatMap((entry) => matchEntry(entry, text, skeleton));
    return findMaxBy(matches, (match) => match.score);
}

/** GSB prints the fee before its label. */
function matchTrailingFeeLabel(text) {
    const [, value, labelText = ''] = TRAILING_FEE_PATTERN.exec(text) ?? [];
    return value && matchLabel(labelText)?.role === 'fee' ? { role: 'fee', value } : undefined;
}

/** Adds to an engine line its `skeleton`, the `role` of the label that starts it (or null) and the `value` after it. */
export function labelLine(line) {
    const text = normalizeOcrText(line.text).replace(/ 1D\b/, ' ID');
    const { role = null, value = text } = matchTrailingFeeLabel(text) ?? matchLabel(text) ?? {};
    return { ...line, text, skeleton: toSkeleton(text), role, value };
}

/** The value in `text`, which is another read of the labelled `line`. */
export function stripLabel(line, text) {
    return line.role === null ? text : labelLine({ text }).value;
}
