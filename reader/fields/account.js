import { distance } from 'fastest-levenshtein';
import { ACCOUNT_TEMPLATES } from '../layouts/issuers';
import { findMaxBy } from '../statistics';
import { countMatches, DIGIT_BY_LOOKALIKE } from './fuzzyText';

/** "1234xxxx5678", with the mask read as too few zeros for the number to be a full account. */
const BLURRED_MASK_PATTERN = /^\d{4}0{3}\d{4}$/;
const MAX_TEMPLATE_DISTANCE = 5;
/** The width of an account's average character, in digit heights, across narrow and wide fonts. */
const MIN_CHARACTER_WIDTH = 0.52;
const MAX_CHARACTER_WIDTH = 1;

/** Whether unconstrained OCR text, such as "XOX-X-XXT18-5", looks like a masked account number. */
export function isMaskedAccount(text) {
    const compactText = text.replace(/\s|%$/g, '');
    if (BLURRED_MASK_PATTERN.test(compactText)) {
        return true;
    }
    const [maskCount, digitCount, dashCount, lookalikeCount] = [/[x*%×]/gi, /\d/g, /-/g, /[oOkKN«ABGIT]/g].map(
        (pattern) => countMatches(compactText, pattern),
    );
    const hasMask = maskCount >= 2 || (maskCount + lookalikeCount >= 1 && (dashCount >= 1 || compactText.length <= 12));
    const hasNumber = digitCount >= 3 || (maskCount >= 2 && dashCount + digitCount >= 2);
    const expectedCount = maskCount + digitCount + dashCount + lookalikeCount;
    return (
        hasMask &&
        hasNumber &&
        maskCount + dashCount >= 1 &&
        compactText.length >= 5 &&
        expectedCount >= compactText.length * 0.7
    );
}

/** A phone number, wallet ID or biller ID that is printed in full. */
export function isUnmaskedAccount(text) {
    return /^\(?\d[\d -]{8,}\d\)?$/.test(text) && [10, 13, 15].includes(countMatches(text, /\d/g));
}

function toShape(account) {
    return account.toLowerCase().replace(/\d/g, '#').replace(/\*/g, 'x').replace(/ /g, '-');
}

/** OCR drops parts of long masks, but reads what follows the first visible digit well. */
function getShapeDistance(shape, templateShape) {
    const getOutline = (text) => text.replace(/^[^#]+/, 'x').replace(/x+/g, 'x');
    const droppedCount = Math.max(0, templateShape.length - shape.length);
    return (
        distance(shape, templateShape) - droppedCount * 0.7 + distance(getOutline(shape), getOutline(templateShape)) * 2
    );
}

function fitsWidth(template, aspectRatio) {
    const characterWidth = aspectRatio / template.length;
    return aspectRatio === null || (characterWidth >= MIN_CHARACTER_WIDTH && characterWidth <= MAX_CHARACTER_WIDTH);
}

/** Beside a mask, the script model reads digits as capitals and the mask's "x" as almost anything. */
function normalizeAccountText(text) {
    return text
        .replace(/^.*:/, '')
        .replace(/["”°+]/g, '*')
        .replace(/[ABGISTl]/g, (letter) => DIGIT_BY_LOOKALIKE[letter])
        .replace(/O(?=O*\d)|(?<=\d-?O?)O/g, '0')
        .replace(/[%×«oOkKNY]/g, 'x')
        .replace(/[^\dxX* -]/g, '')
        .replace(/ ?-[ -]*/g, '-')
        .replace(/^[ -]+|[ -]+$/g, '');
}

/** Returns `{ account, cost }` for `text` as an instance of `template`, or null when their digits cannot agree. */
function fitTemplate(text, template) {
    // A blurred "xx" reads as zeros, so surplus zeros where the mask starts belong to the mask.
    const surplusCount = countMatches(text, /\d/g) - countMatches(template, /#/g);
    const leadingCount = countMatches(template.split(/[x*]/i)[0], /#/g);
    let digitIndex = -1;
    const maskedText = text.replace(/\d/g, (digit) => {
        digitIndex += 1;
        return digit === '0' && digitIndex >= leadingCount && digitIndex < leadingCount + surplusCount ? 'x' : digit;
    });
    const digits = maskedText.match(/\d/g);
    // Accounts are compared from the right, so a template must agree on whether the last digit is hidden.
    if (digits.length !== countMatches(template, /#/g) || template.endsWith('#') !== /\d$/.test(text)) {
        return null;
    }
    const maskCharacterCost = text.includes('*') === template.includes('*') ? 0 : 0.1;
    const cost = getShapeDistance(toShape(maskedText), toShape(template)) + surplusCount * 0.5 + maskCharacterCost;
    return { account: template.replace(/#/g, () => digits.shift()), cost };
}

/**
 * Returns `{ account, isKnownFormat }` for OCR text of an account number, or null when it has under two digits.
 * `aspectRatio` is the printed number's width over its height, or null when it is not known.
 */
export function parseAccount(text, aspectRatio = null) {
    const account = normalizeAccountText(text);
    if (countMatches(account, /\d/g) < 2) {
        return null;
    }
    if (isUnmaskedAccount(account)) {
        return { account, isKnownFormat: true };
    }
    const fits = ACCOUNT_TEMPLATES.filter((template) => fitsWidth(template, aspectRatio))
        .map((template) => fitTemplate(account, template))
        .filter((fit) => fit?.cost <= MAX_TEMPLATE_DISTANCE);
    const bestFit = findMaxBy(fits, ({ cost }) => -cost);
    return { account: bestFit?.account ?? account, isKnownFormat: bestFit !== undefined };
}

export function isWellFormedAccount(text) {
    return isMaskedAccount(text) && Boolean(parseAccount(text)?.isKnownFormat);
}
