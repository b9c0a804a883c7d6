import { addDays, fromBangkokParts, toBangkokDate, toBangkokParts } from '../../rules/dates';
import { REFERENCE_SHAPES, REFERENCE_TEMPLATES } from '../layouts/issuers';
import { countMatches, DIGIT_BY_LOOKALIKE } from './fuzzyText';
import { findValueLine } from './positions';

const MIN_REFERENCE_LENGTH = 10;
/** Billers number their references. These identify the customer, and repeat on every bill. */
const CUSTOMER_REFERENCE_PATTERN = /^(?:ที่ ?)?[1-3](?:[\s:]|$)|ลูกค้า/;
const LETTER_BY_LOOKALIKE = { 0: 'O', 1: 'I', 4: 'A', 5: 'S', 7: 'T', 8: 'B' };

function applyTemplate(reference, template) {
    // The recognizer often emits both readings of one round glyph.
    const text = reference.length > template.length ? reference.replace(/0O|O0/, 'O') : reference;
    const characters = [...text].map(
        (character, index) =>
            (/[A-Z]/.test(template[index]) ? LETTER_BY_LOOKALIKE : DIGIT_BY_LOOKALIKE)[character] ?? character,
    );
    const pattern = new RegExp(`^${template.replace(/#/g, '\\d').replace(/A/g, '[A-Z]')}$`);
    return /[A-Z]/.test(text) && pattern.test(characters.join('')) ? characters.join('') : null;
}

/** Extracts a transaction reference from OCR text, or returns null. */
export function parseReference(text) {
    const reference = text.replace(/[^A-Za-z\d]/g, '');
    if (reference.length < MIN_REFERENCE_LENGTH || countMatches(reference, /\d/g) < 4) {
        return null;
    }
    return REFERENCE_TEMPLATES.map((template) => applyTemplate(reference, template)).find(Boolean) ?? reference;
}

export function findReferenceShape(text) {
    const reference = parseReference(text) ?? '';
    return REFERENCE_SHAPES.find(({ pattern }) => pattern.test(reference));
}

function decodeTime(digits, timeFormat, now) {
    const readNumber = (letter) =>
        timeFormat.includes(letter)
            ? Number(digits.slice(timeFormat.indexOf(letter), timeFormat.lastIndexOf(letter) + 1))
            : null;
    // An abbreviated year is the latest one with those digits, up to next year.
    const maxYear = toBangkokParts(now).year + 1;
    const year = maxYear - ((maxYear - readNumber('Y')) % 10 ** countMatches(timeFormat, /Y/g));
    const [hour, minute, dayOfYear] = ['h', 'm', 'J'].map(readNumber);
    const instant = fromBangkokParts({
        year,
        month: readNumber('M') ?? 1,
        day: readNumber('D') ?? 1,
        hour: hour ?? 0,
        minute: minute ?? 0,
    });
    if (instant === null || dayOfYear === 0 || dayOfYear > 366) {
        return null;
    }
    return { date: addDays(toBangkokDate(instant), (dayOfYear ?? 1) - 1), hour, minute };
}

/**
 * Returns what the shape of `reference` tells, as `{ issuerCode, date, hour, minute }` with null for what it lacks.
 * Returns null for an unknown shape. A non-null `issuerCode` restricts the shapes to that issuer's.
 */
export function decodeReference(reference, { issuerCode = null, now }) {
    const decodings = REFERENCE_SHAPES.filter(({ code }) => issuerCode === null || code === issuerCode).map(
        ({ code, pattern, timeFormat }) => {
            const match = pattern.exec(reference);
            const time =
                match &&
                (timeFormat ? decodeTime(match[1], timeFormat, now) : { date: null, hour: null, minute: null });
            return time && { issuerCode: code, ...time };
        },
    );
    return decodings.find(Boolean) ?? null;
}

/** Finds the line with the transaction's own reference: one of a known shape, or else the last one. */
export function findReferenceLine(lines) {
    const valueLines = lines
        .filter((line) => line.role === 'reference' && !CUSTOMER_REFERENCE_PATTERN.test(line.value))
        .flatMap((line) => findValueLine(lines, line, ({ value }) => parseReference(value) !== null) ?? []);
    return valueLines.findLast((line) => findReferenceShape(line.value)) ?? valueLines.at(-1);
}
