import { listNumbers } from './numbers';
import { joinAsWords, toSpan } from './spans';

const PLAN_VERB_SOURCE = '(?:ผ่อน(?!คลาย)|แบ่ง(?=จ่าย|ชำระ))(?:จ่าย|ชำระ)?';
const INTEREST_FREE_SOURCE =
    /(?:ดอกเบี้ย ?|at )?(?:(?<!\d)0|ศูนย์|zero) ?(?:%|percent|เปอร์เซ็นต์)(?: interest)?|interest.free/;
const PLAN_WORD_PATTERN = new RegExp(
    joinAsWords(PLAN_VERB_SOURCE, INTEREST_FREE_SOURCE, /(?:(?:in|on|by) )?install?ments?(?: plan)?/),
    'gi',
);
const CREDIT_PATTERN = /บัตร|card|credit|ktc|later|เลเทอร์|เลเตอร์|atome|month for/i;
const LEAD_IN_PATTERN =
    /(?:\b(?:split |pay |paid )?(?:in|into|over|for|across) |เป็น ?|แบ่ง ?|นาน ?|ทั้งหมด ?|(?<![a-z])x ?)$/i;
const INSTALMENT_UNIT_PATTERN = /^[ -]?(?:งวด(?!ละ)|(?:monthly |equal )?(?:install?ments?|payments))/i;
const MONTHS_BY_PERIOD = [
    { pattern: /^(?:เดือน|ครั้ง|months?|mos?|times|x)$/i, monthCount: 1 },
    { pattern: /^(?:ปี|years?)$/i, monthCount: 12 },
];
const MAX_BARE_COUNT = 60;
/** The usual interest-free term, for which no rent or subscription is sold. */
const USUAL_TERM_MONTHS = 10;

function readInstalmentCount(number, text, hasOtherNumber) {
    const precedingText = text.slice(0, number.startIndex);
    const unitMatch = INSTALMENT_UNIT_PATTERN.exec(text.slice(number.endIndex));
    if (unitMatch) return { count: number.value, endIndex: number.endIndex + unitMatch[0].length };

    const hasPlanWord = text.search(PLAN_WORD_PATTERN) !== -1;
    const period = number.counter && MONTHS_BY_PERIOD.find(({ pattern }) => pattern.test(number.counter.word));
    if (period) {
        // "Gym 3 months 4500" buys three months. A period is a term only where the phrase speaks of credit.
        const followsPrice = listNumbers(precedingText).some(({ value }) => value >= 100);
        const count = number.value * period.monthCount;
        const impliesCredit =
            CREDIT_PATTERN.test(text) || (count === USUAL_TERM_MONTHS && /^(?:เดือน|mo)/i.test(number.counter.word));
        const isTerm = hasPlanWord || /\bover $/i.test(precedingText) || (followsPrice && impliesCredit);
        return isTerm ? { count, endIndex: number.counter.endIndex } : null;
    }

    const followsPlanWord = /(?:(?:ผ่อน|install?ments) ?(?:0 ?% ?)?|(?:บัตร|card|later|(?<!\d)0 ?%) ?x ?)$/i.test(
        precedingText,
    );
    const isBareCount = followsPlanWord && hasOtherNumber && number.value <= MAX_BARE_COUNT;
    return isBareCount ? { count: number.value, endIndex: number.endIndex } : null;
}

/** Returns `{ count, spans }` for "ผ่อน 0% 10 เดือน" or "in ten instalments". Without a plan, count is null. */
export function findInstalments(text) {
    const numbers = listNumbers(text);
    for (const number of [...numbers].reverse()) {
        const term = readInstalmentCount(number, text, numbers.length > 1);
        // In "ค่ารถ 8500 งวดที่ 3" the number before งวด is the price.
        if (term && Number.isInteger(term.count) && term.count > 0 && term.count < 100) {
            const leadIn = LEAD_IN_PATTERN.exec(text.slice(0, number.startIndex));
            const termSpan = { startIndex: leadIn?.index ?? number.startIndex, endIndex: term.endIndex };
            const spans = [termSpan, ...[...text.matchAll(PLAN_WORD_PATTERN)].map(toSpan)];
            return { count: term.count > 1 ? term.count : null, spans };
        }
    }
    return { count: null, spans: [] };
}
