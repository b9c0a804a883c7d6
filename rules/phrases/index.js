import { AppError } from '../AppError';
import { normalizeDashes, normalizeText } from '../text';
import { findAmount } from './amount';
import { classifyDirection } from './direction';
import { findInstalments } from './instalments';
import { findDestinationPocketId, findNumberedPocketNames, findPocketMention } from './pocketMention';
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
const CONTRACTED_TWENTY_PATTERN = /(?:(?<![หะ])ยิบ|ยี่บ?|ซาว)(?=เอ็ด|สอง|สาม|สี่|ห้า|หก|เจ็ด|แปด|เก้า|บาท)/g;
const LEADING_FILLER_PATTERN =
    /^(?:(?:ช่วย)?(?:บันทึก|จด(?!หมาย|ทะเบียน))(?:ว่า)? ?)?(?:(?:ผม|ฉัน|เรา)?(?:เพิ่ง)?(?:ไป)?(?:ซื้อ|จ่าย(?:เงิน(?!เดือน))?(?:ไป)?) ?|(?:i )?(?:just )?(?:add|record|log|bought|buy|paid|pay|spent|spend)(?: |$)|(?:i|just|i just)$)?/i;
/** The second half of a verb that encloses its object: ซื้อเสื้อมา, จ่ายค่าไฟไปแล้ว. */
const VERB_PARTICLE_PATTERN = /(?<=(?:ซื้อ|จ่าย).+)(?:(?<!ห)มา|(?<!ขา)ไป|แล้ว)+$/;
const DANGLING_WORD_PATTERN =
    /^(?:(?:for|on|an?|the|some)(?: |$))+|(?:(?:^| )(?:for|on|at|in|of|and|is|about))+$|ประมาณ$/gi;

function normalizePhrase(phrase) {
    return normalizeText(
        normalizeDashes(phrase).replace(/["“”()]|(?:นะ)?(?:ครับ(?:ผม)?|ค่ะ)|นะคะ|^(?:เอ่อ|อืม|um|uh|ok(?:ay)?),? /gi, ' '),
    )
        .replace(POLITE_ENDING_PATTERN, '')
        .replace(CONTRACTED_TWENTY_PATTERN, 'ยี่สิบ')
        .trim();
}

function extractItem(text, parsedSpans) {
    return blankSpans(text, parsedSpans)
        .split(GAP)
        .map((part) => part.replace(/^[\s,.:;=@+/-]+|(?:[\s,:;=@$/-]|(?<!\w)\+)+$/g, ''))
        .filter(Boolean)
        .map((part, index) =>
            index === 0 ? part.replace(VERB_PARTICLE_PATTERN, '').replace(LEADING_FILLER_PATTERN, '') : part,
        )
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
 * none fits, `pocketKind`, `bankCode` and `brandName` describe it. `toPocketId` is the pocket that an own transfer
 * pays into. Whatever the phrase leaves out is null.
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
    const numberSpans = [...instalments.spans, ...amount.spans];
    const textWithoutNumbers = blankSpans(text, numberSpans);
    const mention = findPocketMention(textWithoutNumbers, pockets);
    const figureSpans = amount.spans.map((span) => span.figureSpan);
    const statement = blankSpans(text, figureSpans).replace(DAY_PATTERN, '').trim();

    return {
        item: extractItem(text, [...daySpans, ...numberSpans, mention?.span].filter(Boolean)),
        amountSatang: amount.satang,
        amountErrorCode: amount.errorCode,
        isAmountAmbiguous: amount.isAmbiguous ?? false,
        hasSeveralAmounts: amount.spans.length > 1,
        isAmountPerInstalment: amount.isPerInstalment ?? false,
        instalments: instalments.count,
        ...classifyDirection(statement),
        daysAgo: countDaysAgo(dayMatch),
        pocketId: mention?.pocketId ?? null,
        toPocketId: findDestinationPocketId(blankSpans(textWithoutNumbers, daySpans), pockets),
        pocketKind: mention?.kind ?? null,
        bankCode: mention?.bankCode ?? null,
        brandName: mention?.brandName ?? null,
    };
}
