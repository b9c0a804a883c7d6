import { KEYWORDS_BY_CATEGORY } from './categoryKeywords';
import { normalizeName } from './names';
import { normalizeText } from './text';

/** A person's name is no evidence: "MR. BILL SMITH" is not a bill. */
const TITLED_NAME_PATTERN = /^(?:นาย|นางสาว|นาง|น\.ส\.|(?:mrs?|ms|miss)[. ]) ?[^ .]{2,} \S+/i;

function joinSources(patterns) {
    return patterns.map((pattern) => pattern.source).join('|');
}

const CATEGORY_PATTERNS = Object.entries(KEYWORDS_BY_CATEGORY).map(([categoryId, { thai, english }]) => ({
    categoryId,
    pattern: new RegExp(`${joinSources(thai)}|\\b(?:${joinSources(english)})(?![a-z\\d])`, 'i'),
}));

/** Prefers the earliest keyword (ค่าไฟคอนโด is a bill), and then the longest (ค่าเช่ารถ is not housing). */
function findCategoryByKeyword(text) {
    const normalizedText = normalizeText(text).replace(TITLED_NAME_PATTERN, '');
    const matches = CATEGORY_PATTERNS.flatMap(({ categoryId, pattern }) => {
        const match = pattern.exec(normalizedText);
        return match ? [{ categoryId, index: match.index, length: match[0].length }] : [];
    });
    const [bestMatch] = matches.sort((first, second) => first.index - second.index || second.length - first.length);
    return bestMatch?.categoryId ?? null;
}

/** The key under which a corrected category is stored, or null for a transfer or an empty `counterparty`. */
export function getCounterpartyKey({ direction, counterparty }) {
    const name = normalizeName(counterparty).replaceAll(' ', '');
    return direction === 'transfer' || name === '' ? null : `${direction}:${name}`;
}

/** Keywords in `note` take precedence, because `counterparty` is often a person or a payment processor. */
export function suggestCategory({ direction, purpose = 'general', counterparty = '', note = '' }, slipKind = null) {
    if (direction === 'transfer') return 'transfer';
    if (direction === 'in' && purpose === 'general') return 'income';
    if (purpose === 'repayment') return 'family';
    const fallbackCategoryId = { bill: 'bills', payment: 'shopping' }[slipKind] ?? 'other';
    return findCategoryByKeyword(note) ?? findCategoryByKeyword(counterparty) ?? fallbackCategoryId;
}
