import { findBankCodeInText } from '../accounts';
import { isWalletCode } from '../banks';

/** Most alerts do not name their bank, but each bank keeps to its own punctuation and account mask. */
const BANK_SHAPES = [
    { bankCode: '002', pattern: /be1st|bualuang|your account X\d{4} |บ\/ช ?X\d{4}(?!\d)|เงินในบ\/ชใช้ได้/i },
    { bankCode: '006', pattern: /\d\d-\d\d(?:-\d\d)?@\d\d:\d\d|(?:บช|Acct)\.? ?X\d{5}X/i },
    {
        bankCode: '004',
        pattern: /(?:บช|A\/C) ?X(?:-\d{4}|\d{6}X)|Outstanding Balance|xxx-x-x\d{4}-x|\dบ\.? ?บัตร ?x-\d{4}/i,
    },
    { bankCode: '025', pattern: /xxx\d{6}x|(?:from|to) card x-\d{4}|ขอบคุณที่ใช้บัตร ?X-\d{4}/i },
    { bankCode: '011', pattern: /บ\/ช ?xx\d{4}(?!\d)/i },
    { bankCode: '014', pattern: /(?<!x)x\d{6}(?![\dx])|บัญชี X-\d{4} วันที่ \S+ ?@/i },
    { bankCode: '034', pattern: /\d\d:\d\d:\d\d บัญชี ?x\d{4}/i },
];
const TRUEMONEY_SHAPE = /บ\. ?(?:ให้|จาก).*คงเหลือ|คงเหลือ.*\(\d{10,}\)/;
const SENDER_PREFIX_PATTERN = /^\[?[^:\]§¶¤]{2,20}[:\]]/;
const OTHER_PARTY_PATTERN = /(?:จาก|เข้า|ไป|ให้|ผ่าน|\b(?:from|to|via)\b)[^§¶¤¦]*/gi;
const CARD_ISSUER_PATTERN = /KTC|CardX|AEON|First Choice/i;
/** A debit card spends from a bank account, and its alert says so or prints that account's balance. */
const DEBIT_CARD_PATTERN =
    /be1st|เดบิต|debit card|(?:from|to) card ¶ \(§|^purchase .* from card|(?<!วงเงิน[^¦]*)เหลือ ?¦/i;

/** Krungsri's code BAY counts only in capitals, since it is also a word. */
export function findNamedBankCode(text) {
    return findBankCodeInText(text.replace(/\bBAYA?\b/, 'Krungsri'));
}

function identifyBankCode({ alertText, wording, ownAccount }) {
    const namedCode = findNamedBankCode(SENDER_PREFIX_PATTERN.exec(wording)?.[0] ?? '') ?? ownAccount?.bankCode;
    if (namedCode) return namedCode;
    if (!ownAccount) {
        const mentionedCode = findNamedBankCode(wording);
        if (isWalletCode(mentionedCode)) return mentionedCode;
        return TRUEMONEY_SHAPE.test(alertText) ? 'truemoney' : null;
    }
    return (
        findNamedBankCode(wording.replace(OTHER_PARTY_PATTERN, '')) ??
        BANK_SHAPES.find(({ pattern }) => pattern.test(alertText))?.bankCode ??
        null
    );
}

/** Returns `{ bankCode, issuerName, pocketKind }`. `issuerName` is set for a card company, which has no bank code. */
export function identifyIssuer({ alertText, wording, ownAccount }) {
    const isCreditCard = Boolean(ownAccount?.isCard) && !DEBIT_CARD_PATTERN.test(wording);
    const issuerName = isCreditCard ? (CARD_ISSUER_PATTERN.exec(wording)?.[0] ?? null) : null;
    const bankCode = issuerName ? null : identifyBankCode({ alertText, wording, ownAccount });
    const accountKind = isWalletCode(bankCode) ? 'ewallet' : 'bank';
    return { bankCode, issuerName, pocketKind: isCreditCard ? 'card' : accountKind };
}
