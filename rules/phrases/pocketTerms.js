import { BANKS, WALLETS } from '../banks';
import { normalizeText } from '../text';
import { joinAsWords, toSpan } from './spans';

/** How people say a bank or wallet, beyond the names that slips print. */
const SPOKEN_NAMES = {
    '004': /กสิกรไทย|k[ -]?(?:plus|bank)|k\+|kasikornbank|เค ?พลัส|เคแบง[คก]์?/,
    '014': /scb easy|เอสซีบี|ไทยพา[นณ]ิช(?:ย์)?/,
    '006': /krungthai next/,
    '025': /กรุงศรีอยุธยา/,
    '002': /แบง[กค]์กรุงเทพ|(?<=บัญชี|บัตร|โอน)กรุงเทพ|บัวหลวง|bualuang/,
    truemoney: /ทร?ู ?มันนี่?|ทรู ?(?=วอล)|true ?(?=wallet)|truewallet|tmn/,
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
        pattern:
            /(?:บัตร)?เดบิต|debit(?: card)?|พร้อมเพ(?:ย์)?|prompt ?pay|bank (?:transfer|account)|mobile banking|(?:สแกน|แสกน)จ่าย/,
    },
    { kind: 'card', brandName: 'KTC', pattern: /ktc|เคทีซี/ },
    { kind: 'card', brandName: 'AEON', pattern: /aeon|อิออน/ },
    { kind: 'card', brandName: 'CardX', pattern: /cardx/ },
    { kind: 'card', brandName: 'First Choice', pattern: /first choice|เฟิร์สช้อยส์/ },
    { kind: 'card', pattern: /บัตรเคร?ดิต|เครดิตการ์ด|credit ?card|master ?card|amex/ },
    { kind: 'ewallet', pattern: /e[ -]?wallet|(?:อี[ -]?)?วอ(?:ลเล|เล)็?[ตทด]|กระเป๋าเงินอิเล็กทรอนิกส์/ },
    { kind: 'ewallet', brandName: 'GrabPay', pattern: /grab ?pay|แกร็บ ?เพย์/ },
    { kind: 'ewallet', brandName: 'Rabbit', isAmbiguous: true, pattern: /(?:บัตร ?)?(?:แรบบิท|rabbit)(?: card)?/ },
    { kind: 'cash', pattern: /(?:เงิน|ตัง(?:ค์)?|(?<=จ่าย))สด|cash(?! ?back)/ },
    { kind: 'cash', isAmbiguous: true, pattern: /(?:สด|แคช)(?![ก-๙])/ },
    { kind: 'ewallet', isAmbiguous: true, pattern: /wallet/ },
    { kind: 'ewallet', isAmbiguous: true, bankCode: 'truemoney', pattern: /ทรู(?![ก-๙])|true$/ },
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
            /(?:เงิน)?โอน(?:เงิน|จ่าย|เอา)?|ธนาคาร|บัญชี|แบง[กค]์(?! ?¦)|บช\.?|สแกน|แสกน|คิวอาร์|bank|transfer(?:red)?|account|qr(?: code)?|scan/,
    },
];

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

export const GENERAL_TERMS = [
    ...KIND_TERMS,
    ...BANKS.map((bank) => toBankTerm(bank, 'bank')),
    ...WALLETS.map((wallet) => toBankTerm(wallet, 'ewallet')),
].map(compileTerm);

export function toPocketTerm(pocket) {
    const pattern = `${escapePattern(normalizeText(pocket.name))}(?: pocket)?${NAME_END_SOURCE}`;
    return compileTerm({ pocket, kind: pocket.kind, isAmbiguous: true, pattern });
}

/** Lists the mentions in reading order, without those that lie inside a longer one. */
export function listMentions(text, terms) {
    const mentions = terms.flatMap(({ pattern, ...term }) =>
        [...text.matchAll(pattern)].map((match) => ({ ...term, ...toSpan(match), length: match[0].length })),
    );
    const isInside = (inner, outer) =>
        outer.length > inner.length && outer.startIndex <= inner.startIndex && outer.endIndex >= inner.endIndex;
    return mentions
        .filter((mention) => mention.length > 0 && !mentions.some((other) => isInside(mention, other)))
        .sort((first, second) => first.startIndex - second.startIndex);
}
