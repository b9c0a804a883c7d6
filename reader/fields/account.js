import { distance } from 'fastest-levenshtein';
import { ACCOUNT_TEMPLATES } from '../layouts/issuers';
import { findMaxBy } from '../statistics';
import { countMatches } from './fuzzyText';

const MAX_TEMPLATE_DISTANCE = 5;
/** The width of an account's average character, in digit heights, across narrow and wide fonts. */
const MIN_CHARACTER_WIDTH = 0.52;
const MAX_CHARACTER_WIDTH = 1;

/** Whether unconstrained OCR text, such as "XOX-X-XXT18-5", looks like a masked account number. */
export function isMaskedAccount(text) {
    const compactText = text.replace(/\s|%$/g, '');
    const [maskCount, digitCount, dashCount, lookalikeCount] = [/[x*%×]/gi, /\d/g, /-/g, /[oOKN«ABGIT]/g].map(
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

/**
 * Returns `{ account, isKnownFormat }` for OCR text of an account number, or null when it has under two digits.
 * `aspectRatio` is the printed number's width over its height, or null when it is not known.
 */
export function parseAccount(text, aspectRatio = null) {
    const account = text
        .replace(/[^\dxX* -]/g, '')
        .replace(/ ?-[ -]*/g, '-')
        .replace(/^[ -]+|[ -]+$/g, '');
    const digits = account.match(/\d/g) ?? [];
    if (digits.length < 2) {
        return null;
    }
    const shape = toShape(account);
    // Accounts are compared from the right, so a template must agree on whether the last digit is hidden.
    const templates = ACCOUNT_TEMPLATES.filter(
        (template) =>
            countMatches(template, /#/g) === digits.length &&
            template.endsWith('#') === shape.endsWith('#') &&
            fitsWidth(template, aspectRatio),
    );
    const template = findMaxBy(templates, (candidate) => -getShapeDistance(shape, toShape(candidate)));
    if (isUnmaskedAccount(account) || !template || getShapeDistance(shape, toShape(template)) > MAX_TEMPLATE_DISTANCE) {
        return { account, isKnownFormat: isUnmaskedAccount(account) };
    }
    return { account: template.replace(/#/g, () => digits.shift()), isKnownFormat: true };
}

export function isWellFormedAccount(text) {
    return /^[xXO-]*[\dxX* -]+$/.test(text) && isMaskedAccount(text) && Boolean(parseAccount(text)?.isKnownFormat);
}
