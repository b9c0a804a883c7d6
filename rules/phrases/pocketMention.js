import { BANKS, WALLETS } from '../banks';
import { normalizeText } from '../text';
import { blankSpans, joinAsWords, toSpan } from './spans';

/** How people say a bank or wallet, beyond the names that slips print. */
const SPOKEN_NAMES = {
    '004': /กสิกรไทย|k[ -]?(?:plus|bank)|เค ?พลัส|เคแบง[คก]์?/,
    '014': /scb easy|เอสซีบี|ไทยพา[นณ]ิช(?:ย์)?/,
    '006': /krungthai next/,
    '002': /แบง[กค]์กรุงเทพ|(?<=บัญชี|บัตร|โอน)กรุงเทพ|บัวหลวง|bualuang/,
    truemoney: /ทรู ?มันนี่?|ทรู ?(?=วอล)|true ?(?=wallet)|truewallet|tmn/,
    paotang: /(?<!กระ)เป๋าตัง(?:ค์)?|pao tang/,
    shopeepay: /ช้?็?อปปี้? ?เพย์/,
    linepay: /rabbit line pay|ไลน์ เพย์/,
};

/** `isAmbiguous` words also name things that people buy: a concert ticket is a บัตร, and so is a credit card. */
const KIND_TERMS = [
    {
        kind: 'paylater',
        brandName: 'SPayLater',
        pattern: /s ?pay ?later|shopee ?pay ?later|(?:เอส|ช้อปปี้) ?เพย์ ?เล(?:เทอร์|เตอร์)/,
    },
    { kind: 'paylater', brandName: 'LazPayLater', pattern: /laz ?pay ?later/ },
    { kind: 'paylater', brandName: 'Atome', pattern: /atome/ },
    { kind: 'paylater', pattern: /pay[ -]?(?:later|next)|เพย์ ?เล(?:เทอร์|เตอร์)|จ่ายทีหลัง/ },
    {
        kind: 'bank',
        pattern: /(?:บัตร)?เดบิต|debit(?: card)?|พร้อมเพย์|prompt ?pay|bank (?:transfer|account)|mobile banking|สแกนจ่าย/,
    },
    { kind: 'card', brandName: 'KTC', pattern: /ktc|เคทีซี/ },
    { kind: 'card', brandName: 'AEON', pattern: /aeon|อิออน/ },
    { kind: 'card', brandName: 'CardX', pattern: /cardx/ },
    { kind: 'card', brandName: 'First Choice', pattern: /first choice|เฟิร์สช้อยส์/ },
    { kind: 'card', pattern: /บัตรเครดิต|เครดิตการ์ด|credit ?card|master ?card|amex/ },
    { kind: 'ewallet', pattern: /e[ -]?wallet|(?:อี[ -]?)?วอ(?:ลเล|เล)็?[ตท]|กระเป๋าเงินอิเล็กทรอนิกส์/ },
    { kind: 'cash', pattern: /เงินสด|(?<=จ่าย)สด|cash/ },
    { kind: 'cash', isAmbiguous: true, pattern: /สด(?![ก-๙])/ },
    { kind: 'ewallet', isAmbiguous: true, pattern: /wallet/ },
    { kind: 'ewallet', isAmbiguous: true, bankCode: 'truemoney', pattern: /ทรู(?![ก-๙])/ },
    {
        kind: 'card',
        isAmbiguous: true,
        pattern:
            /บัตร(?! ?(?:คอน|หนัง|ชม|ดู|เข้า|เติม|รถ|โดยสาร|จอด|ทางด่วน|กำนัล|ของขวัญ|สมาชิก|ประชาชน|bts|mrt))|การ์ด(?![ก-๙])|เครดิต|วีซ่า|รูด|card|credit|visa/,
    },
    {
        kind: 'bank',
        isAmbiguous: true,
        pattern:
            /(?:เงิน)?โอน(?:เงิน|จ่าย|เอา)?|ธนาคาร|บัญชี|แบง[กค]์|สแกน|คิวอาร์|bank|transfer(?:red)?|account|qr(?: code)?|scan/,
    },
];
const PREPOSITION_PATTERN =
    /(?:(?:(?:จ่าย|ชำระ|ด้วย|โดย|ผ่าน|จาก|ใช้|รูด|ตัด|หัก|เข้า|ใส่|เป็น|(?<![ก-๙])ทาง|กระเป๋า(?! )) ?)+|\b(?:(?:paid|pay) )?(?:by|with|via|using|from|on|in|into|to|paid) (?:my |the )?)$/i;
/** "ค่าบัตรเครดิต" and "top up TrueMoney" name what was paid for, not what paid. */
const PAYEE_PREFIX_PATTERN = /(?:ค่า|หนี้|เติม(?:เงิน)?|ถอน|กด|\btop.?up|\bwithdraw)(?:บัตร(?:เครดิต)?)? ?$/i;
const PAYEE_SUFFIX_PATTERN = /^ (?:bill|fee|top.?up)/i;

/** A pocket called ร้าน is not meant in ร้านป้าน้อย. */
const NAME_END_SOURCE = '(?=$|[^ก-๙]|ซื้อ|จ่าย|เมื่อ|วันนี้)';

function escapePattern(text) {
    return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function compileTerm({ pattern, ...term }) {
    return { ...term, pattern: new RegExp(joinAsWords(pattern), 'gi') };
}

function toBankTerm({ code, aliases }, kind) {
    // A กระเป๋าตังค์ is a purse, whatever alias it contains.
    const aliasSources = aliases.map((alias) => `(?<!กระ)${escapePattern(alias)}`);
    return { kind, bankCode: code, pattern: [SPOKEN_NAMES[code]?.source ?? [], aliasSources].flat().join('|') };
}

const GENERAL_TERMS = [
    ...KIND_TERMS,
    ...BANKS.map((bank) => toBankTerm(bank, 'bank')),
    ...WALLETS.map((wallet) => toBankTerm(wallet, 'ewallet')),
].map(compileTerm);

function toPocketTerm(pocket) {
    const pattern = `${escapePattern(normalizeText(pocket.name))}(?: pocket)?${NAME_END_SOURCE}`;
    return compileTerm({ pocket, kind: pocket.kind, isAmbiguous: true, pattern });
}

/** Lists the mentions in reading order, without those that lie inside a longer one. */
function listMentions(text, terms) {
    const mentions = terms.flatMap(({ pattern, ...term }) =>
        [...text.matchAll(pattern)].map((match) => ({ ...term, ...toSpan(match), length: match[0].length })),
    );
    const isInside = (inner, outer) =>
        outer.length > inner.length && outer.startIndex <= inner.startIndex && outer.endIndex >= inner.endIndex;
    return mentions
        .filter((mention) => mention.length > 0 && !mentions.some((other) => isInside(mention, other)))
        .sort((first, second) => first.startIndex - second.startIndex);
}

/** Joins neighbouring words, such as "บัตร" and "กสิกร", into one `{ mentions, startIndex, endIndex }`. */
function groupMentions(mentions, text) {
    const groups = [];
    for (const mention of mentions) {
        const group = groups.at(-1);
        if (group && /^ ?(?:จาก|ผ่าน|from )? ?$/i.test(text.slice(group.endIndex, mention.startIndex))) {
            group.mentions.push(mention);
            group.endIndex = Math.max(group.endIndex, mention.endIndex);
        } else {
            groups.push({ mentions: [mention], startIndex: mention.startIndex, endIndex: mention.endIndex });
        }
    }
    return groups;
}

function isPaymentMethod(group, text) {
    const precedingText = text.slice(0, group.startIndex);
    if (PAYEE_PREFIX_PATTERN.test(precedingText) || PAYEE_SUFFIX_PATTERN.test(text.slice(group.endIndex))) return false;
    const followsParsedText = /¦[ ,]*$/.test(precedingText);
    const isLeadingVerb = group.startIndex === 0 && /^(?:โอน|รูด|transfer)/i.test(text);
    const isUnambiguous = group.mentions.some((mention) => !mention.isAmbiguous);
    return isUnambiguous || followsParsedText || isLeadingVerb || PREPOSITION_PATTERN.test(precedingText);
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
    return matchingPockets.find((pocket) => !pocket.isBusiness && !pocket.isSavings) ?? matchingPockets[0];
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
export function findPocketMention(phrase, parsedSpans, pockets) {
    const text = blankSpans(phrase, parsedSpans);
    const mentions = listMentions(text, [...pockets.map(toPocketTerm), ...GENERAL_TERMS]);
    const group = groupMentions(mentions, text)
        .filter((candidate) => isPaymentMethod(candidate, text))
        .pop();
    if (!group) return null;

    const preposition = PREPOSITION_PATTERN.exec(text.slice(0, group.startIndex));
    const span = { startIndex: preposition?.index ?? group.startIndex, endIndex: group.endIndex };
    return { ...resolvePocket(group.mentions, pockets), span };
}
