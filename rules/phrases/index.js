import { AppError } from '../AppError';
import { normalizeText } from '../text';
import { findAmount } from './amount';
import { findInstalments } from './instalments';
import { findNumberedPocketNames, findPocketMention } from './pocketMention';
import { blankSpans, GAP, joinAsWords, toSpan } from './spans';

export const MAX_PHRASE_LENGTH = 300;

const DAY_PATTERN = new RegExp(
    joinAsWords(
        /(?<twoDaysAgo>(?:เมื่อ)?วานซืน|(?:the )?day before yesterday)/,
        /(?<yesterday>เมื่อ(?:วาน|คืน)(?:นี้)?|yesterday|last night)/,
        /วันนี้|เมื่อ(?:เช้า|กี้)(?:นี้)?|today|tonight|this (?:morning|afternoon|evening)/,
    ),
    'i',
);
const POLITE_ENDING_PATTERN =
    /(?:(?:ให้)?(?:หน่อย|ด้วย))?(?:นะ)?(?:คับ|คะ|ค่า(?<=[\d ]ค่า)|จ้า|จ้ะ|\bplease|\bthanks)?[ .!]*$/i;
const CONTRACTED_TWENTY_PATTERN = /(?<![หะ])ยิบ(?=เอ็ด|สอง|สาม|สี่|ห้า|หก|เจ็ด|แปด|เก้า|บาท)/g;
const LEADING_FILLER_PATTERN =
    /^(?:(?:ช่วย)?(?:บันทึก|จด(?!หมาย|ทะเบียน))(?:ว่า)? ?)?(?:(?:ผม|ฉัน|เรา)?(?:เพิ่ง)?(?:ไป)?(?:ซื้อ|จ่าย(?:เงิน(?!เดือน))?(?:ไป)?) ?|(?:i )?(?:just )?(?:add|record|log|bought|buy|paid|pay|spent|spend)(?: |$)|i(?: just)?$)?/i;
const DANGLING_WORD_PATTERN =
    /^(?:(?:for|on|an?|the|some)(?: |$))+|(?:(?:^| )(?:for|on|at|in|of|and|is|about))+$|ประมาณ$/gi;
const INCOME_PATTERN = new RegExp(
    joinAsWords(
        /^(?:ได้|รับ(?!ประทาน|ส่ง)|ขาย|ยอดขาย|เงินเดือน(?!แม่บ้าน|ลูกน้อง|พนักงาน))|ได้(?:รับ|เงิน|มา)|เงินเข้า|รายได้|รายรับ|โบนัส|ปันผล/,
        /ถูกหวย|โอนมา|ให้มา|^(?:แม่|พ่อ|แฟน|เพื่อน|พี่|น้อง|ลูกค้า)(?:ให้|โอน|คืน|จ่าย)/,
        /^(?:i )?(?:got paid|received?|earned|sold)|^got \d+|salary|income(?! tax)|bonus|dividend|gave me|paid me/,
    ),
    'i',
);
const REFUND_PATTERN = /ได้(?:รับ)?(?:เงิน)?คืน|^เงินคืน|\brefund|\bcashback/i;
const EXPENSE_PATTERN = /^(?:จ่าย|ซื้อ|ค่า|ภาษี|โอน(?!มา)|(?:i )?(?:paid|pay|bought|spent)\b)/i;

function normalizePhrase(phrase) {
    return normalizeText(phrase.replace(/["“”()]|(?:นะ)?(?:ครับ(?:ผม)?|ค่ะ)/g, ' '))
        .replace(/[‐-―−]/g, '-')
        .replace(POLITE_ENDING_PATTERN, '')
        .replace(CONTRACTED_TWENTY_PATTERN, 'ยี่สิบ')
        .trim();
}

function extractItem(text, parsedSpans) {
    return blankSpans(text, parsedSpans)
        .split(GAP)
        .map((part) => part.replace(/^[\s,.:;=@+-]+|[\s,:;=@+$-]+$/g, ''))
        .filter(Boolean)
        .map((part, index) => (index === 0 ? part.replace(LEADING_FILLER_PATTERN, '') : part))
        .map((part) => part.replace(/^(?:จ่าย|paid)$/i, ''))
        .join(' ')
        .trim()
        .replace(DANGLING_WORD_PATTERN, '');
}

function countDaysAgo(dayMatch) {
    if (dayMatch?.groups.twoDaysAgo) return 2;
    return dayMatch?.groups.yesterday ? 1 : 0;
}

/**
 * Reads a spoken or typed phrase in Thai or English, such as "กาแฟหกสิบห้าเงินสด" or "phone 12k card 10 instalments".
 *
 * `amountSatang` is as said: the price of the whole plan, unless `isAmountPerInstalment`. When it is null,
 * `amountErrorCode` is the translation key of the reason. `pocketId` is one of `pockets`; when a pocket is named and
 * none fits, `pocketKind`, `bankCode` and `brandName` describe it. Whatever the phrase leaves out is null.
 */
export function parsePhrase(phrase, { pockets = [] } = {}) {
    if (phrase.length > MAX_PHRASE_LENGTH) {
        throw new AppError('add.errors.phraseTooLong', `phrase.length exceeds ${MAX_PHRASE_LENGTH}`, {
            params: { maxLength: MAX_PHRASE_LENGTH },
        });
    }
    const text = normalizePhrase(phrase);
    const dayMatch = DAY_PATTERN.exec(text);
    const daySpans = dayMatch ? [toSpan(dayMatch)] : [];
    const textWithNumbers = blankSpans(text, [...daySpans, ...findNumberedPocketNames(text, pockets)]);

    const instalments = findInstalments(textWithNumbers);
    const amount = findAmount(blankSpans(textWithNumbers, instalments.spans), {
        hasInstalments: instalments.count !== null,
    });
    const numberSpans = [...instalments.spans, amount.span].filter(Boolean);
    const mention = findPocketMention(text, numberSpans, pockets);

    const statement = text.replace(DAY_PATTERN, '').trim();
    const isRefund = REFUND_PATTERN.test(statement);
    const isIncome = isRefund || INCOME_PATTERN.test(statement) || /(?:^| )\+\d/.test(statement);
    const direction = isIncome && !EXPENSE_PATTERN.test(statement) ? 'in' : 'out';

    return {
        item: extractItem(text, [...daySpans, ...numberSpans, mention?.span].filter(Boolean)),
        amountSatang: amount.satang,
        amountErrorCode: amount.errorCode,
        isAmountAmbiguous: amount.isAmbiguous ?? false,
        isAmountPerInstalment: amount.isPerInstalment ?? false,
        instalments: instalments.count,
        direction,
        isRefund: isRefund && direction === 'in',
        daysAgo: countDaysAgo(dayMatch),
        pocketId: mention?.pocketId ?? null,
        pocketKind: mention?.kind ?? null,
        bankCode: mention?.bankCode ?? null,
        brandName: mention?.brandName ?? null,
    };
}
