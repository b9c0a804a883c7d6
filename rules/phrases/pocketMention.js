import { isSpendable } from '../pockets';
import { normalizeText } from '../text';
import { GENERAL_TERMS, listMentions, toPocketTerm } from './pocketTerms';

const PREPOSITION_PATTERN =
    /(?:(?:(?:จ่าย|ชำระ|ด้วย|โดย|ผ่าน|จาก|ใช้|รูด|ตัด|หัก|เข้า|ใส่|เป็น|(?<![ก-๙])ทาง|กระเป๋า(?! )|แอ[ปพ]) ?)+|\b(?:(?:paid|pay) )?(?:by|with|via|using|from|on|in|into|to|paid) (?:my |the )?)$/i;
/** "ค่าบัตรเครดิต" and "top up TrueMoney" name what was paid for, not what paid. */
const PAYEE_PREFIX_PATTERN = /(?:ค่า|หนี้|เติม(?:เงิน)?(?:เข้า)?|ถอน|กด|\btop.?up|\bwithdraw)(?:บัตร(?:เครดิต)?)? ?$/i;
const PAYEE_SUFFIX_PATTERN = /^ ?(?:(?:bill|fee|top.?up|axa|auto)\b|แอกซ่า|ออโต้|ลีสซิ่ง)/i;
/** A "sim card" and a กระปุกออมสิน are things that people buy. */
const COMPOUND_PREFIX_PATTERN =
    /(?:กระปุก|สลาก|ซิม|\b(?:sim|gift|birthday|greeting|memory|sd|id|graphics?|business|member(?:ship)?|power|airport|leather|new|a|bought|buy)) ?$/i;
/** The ambiguous words that name a pocket before the price or at the end: "coffee card 65", "65 coffee card". */
const SEPARATE_METHOD_PATTERN = /^(?:card|wallet|bank|transfer|qr|บัตร|รูด|โอน|สแกน)[ ,]*(?:¦|$)/i;
const CASH_WITHDRAWAL_PATTERN =
    /^[¦ ]*(?:(?:ไป)?(?:ถอน|กด) ?(?:เงิน|ตัง|เอทีเอ็ม|atm|¦)|(?:i |cash )?withdr[ae]w|atm(?! fee)\b)/i;
const TOP_UP_PATTERN = /เติม|top.?up/i;
const CARD_BILL_PATTERN = /^[¦ ]*(?:(?:จ่าย|ชำระ|โอน)?(?:ค่า|หนี้)? ?|pay |paid )$/i;
const LETTER_PATTERN = /[a-zก-ฮ]/i;

/** Joins neighbouring words, such as "บัตร" and "กสิกร", into one `{ mentions, startIndex, endIndex }`. */
function listMentionGroups(text, pockets) {
    const mentions = listMentions(text, [...pockets.map(toPocketTerm), ...GENERAL_TERMS]);
    const groups = [];
    for (const mention of mentions) {
        const group = groups.at(-1);
        if (group && /^ ?(?:จาก|ผ่าน|ของ|from )? ?$/i.test(text.slice(group.endIndex, mention.startIndex))) {
            group.mentions.push(mention);
            group.endIndex = Math.max(group.endIndex, mention.endIndex);
        } else {
            groups.push({ mentions: [mention], startIndex: mention.startIndex, endIndex: mention.endIndex });
        }
    }
    return groups;
}

function isPartOfItem(group, text) {
    const precedingText = text.slice(0, group.startIndex);
    const followingText = text.slice(group.endIndex);
    // With no other item, "จ่ายบัตรเครดิต 5000" pays the card's bill.
    const isCardBill =
        group.mentions[0].kind === 'card' &&
        /^[¦ ]*(?:จ่าย|ชำระ|pay|paid) ?$/i.test(precedingText) &&
        !LETTER_PATTERN.test(followingText);
    const hasItemPrefix = PAYEE_PREFIX_PATTERN.test(precedingText) || COMPOUND_PREFIX_PATTERN.test(precedingText);
    return isCardBill || hasItemPrefix || PAYEE_SUFFIX_PATTERN.test(followingText);
}

function isPaymentMethod(group, text) {
    if (isPartOfItem(group, text)) return false;

    const precedingText = text.slice(0, group.startIndex);
    const followingText = text.slice(group.endIndex);
    const followsParsedText = /¦[ ,]*$/.test(precedingText);
    const isSeparateWord =
        /(?:^| )$/.test(precedingText) &&
        SEPARATE_METHOD_PATTERN.test(text.slice(group.startIndex)) &&
        LETTER_PATTERN.test(precedingText + followingText);
    const isLeadingVerb = group.startIndex === 0 && /^(?:โอน|รูด|transfer)/i.test(text);
    const isUnambiguous = group.mentions.some((mention) => !mention.isAmbiguous);
    return (
        isUnambiguous || followsParsedText || isSeparateWord || isLeadingVerb || PREPOSITION_PATTERN.test(precedingText)
    );
}

function findMatchingPocket(pockets, { kind, bankCode, brandName }) {
    const matchingPockets = pockets.filter((pocket) => {
        const terms = [pocket, ...listMentions(normalizeText(pocket.name), GENERAL_TERMS)];
        return (
            pocket.kind === kind &&
            (!bankCode || terms.some((term) => term.bankCode === bankCode)) &&
            (!brandName || terms.some((term) => term.brandName === brandName))
        );
    });
    return matchingPockets.find(isSpendable) ?? matchingPockets[0];
}

function resolvePocket(mentions, pockets) {
    const getFirst = (property) => mentions.find((mention) => mention[property])?.[property] ?? null;
    const namedPocket = getFirst('pocket');
    // "บัตรกสิกร" is a card, although กสิกร alone is a bank account.
    const statedKind = mentions.find((mention) => !mention.pocket && mention.kind !== 'bank')?.kind;
    const isNamedInFull = namedPocket && mentions.every(({ length }) => length === mentions[0].length);
    const description = {
        kind: statedKind ?? 'bank',
        bankCode: getFirst('bankCode'),
        brandName: getFirst('brandName'),
    };
    const isNamedPocketMeant = isNamedInFull || (namedPocket && (statedKind ?? namedPocket.kind) === namedPocket.kind);
    const pocket = isNamedPocketMeant ? namedPocket : findMatchingPocket(pockets, description);
    return { ...description, kind: pocket?.kind ?? description.kind, pocketId: pocket?.id ?? null };
}

/** The spans of the user's own pocket names that contain digits, such as "KBank 1234", which are never an amount. */
export function findNumberedPocketNames(text, pockets) {
    const numberedPockets = pockets.filter(({ name }) => /\d/.test(name) && /[^\d\s]/.test(name));
    return listMentions(text, numberedPockets.map(toPocketTerm));
}

/**
 * Finds what the payment was made with: `{ kind, bankCode, brandName, pocketId, span }`, or null.
 * `pocketId` is null when none of `pockets` fits. Of several candidates the last wins, since the item comes first.
 */
export function findPocketMention(text, pockets) {
    const group = listMentionGroups(text, pockets)
        .filter((candidate) => isPaymentMethod(candidate, text))
        .pop();
    if (!group) return null;

    const preposition = PREPOSITION_PATTERN.exec(text.slice(0, group.startIndex));
    const span = { startIndex: preposition?.index ?? group.startIndex, endIndex: group.endIndex };
    return { ...resolvePocket(group.mentions, pockets), span };
}

/** The id of the pocket that a cash withdrawal, a wallet top-up or a card bill pays into, or null. */
export function findDestinationPocketId(text, pockets) {
    if (CASH_WITHDRAWAL_PATTERN.test(text)) return findMatchingPocket(pockets, { kind: 'cash' })?.id ?? null;

    const group = listMentionGroups(text, pockets).find((candidate) => isPartOfItem(candidate, text));
    if (!group || /ธรรมเนียม|รายปี|\bfee\b/i.test(text)) return null;

    const { kind, pocketId } = resolvePocket(group.mentions, pockets);
    const isTopUp = kind === 'ewallet' && TOP_UP_PATTERN.test(text);
    const isCardBill =
        kind === 'card' &&
        group.mentions.some((mention) => !mention.isAmbiguous) &&
        CARD_BILL_PATTERN.test(text.slice(0, group.startIndex));
    return isTopUp || isCardBill ? pocketId : null;
}
