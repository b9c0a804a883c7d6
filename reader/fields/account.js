import { distance } from 'fastest-levenshtein';
import { ACCOUNT_TEMPLATES } from '../layouts/issuers';
import { findMaxBy } from '../statistics';
import { countMatches } from './fuzzyText';

const MAX_TEMPLATE_DISTANCE = 2;

/** Whether unconstrained OCR text, such as "XOX-X-XXT18-5", looks like a masked account number. */
export function isMaskedAccount(text) {
    const compactText = text.replace(/\s/g, '');
    const maskCount = countMatches(compactText, /[x*%×]/gi);
    const digitCount = countMatches(compactText, /\d/g);
    const expectedCount = maskCount + digitCount + countMatches(compactText, /[-o]/gi);
    const hasMask =
        maskCount >= 2 || (maskCount === 1 && compactText.length <= 14) || /^\D{2,}-\d{4}$/.test(compactText);
    return hasMask && digitCount >= 2 && compactText.length >= 5 && expectedCount >= compactText.length * 0.65;
}

/** A phone number, wallet ID or biller ID that is printed in full. */
export function isUnmaskedAccount(text) {
    return /^\(?\d[\d -]{8,}\d\)?$/.test(text) && [10, 13, 15].includes(countMatches(text, /\d/g));
}

function toShape(account) {
    return account.toLowerCase().replace(/\d/g, '#').replace(/\*/g, 'x').replace(/ /g, '-');
}

/** A miscounted run of mask characters is a likelier error than a lost separator, so it costs less. */
function getShapeDistance(shape, otherShape) {
    const collapseMasks = (text) => text.replace(/x+/g, 'x');
    return (distance(shape, otherShape) + distance(collapseMasks(shape), collapseMasks(otherShape))) / 2;
}

/** Returns `{ account, isKnownFormat }` for OCR text of an account number, or null when it has under two digits. */
export function parseAccount(text) {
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
        (template) => countMatches(template, /#/g) === digits.length && template.endsWith('#') === shape.endsWith('#'),
    );
    const template = findMaxBy(templates, (candidate) => -getShapeDistance(shape, toShape(candidate)));
    if (isUnmaskedAccount(account) || !template || getShapeDistance(shape, toShape(template)) > MAX_TEMPLATE_DISTANCE) {
        return { account, isKnownFormat: isUnmaskedAccount(account) };
    }
    return { account: template.replace(/#/g, () => digits.shift()), isKnownFormat: true };
}
