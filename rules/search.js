import { AppError } from './AppError';
import { addMonths, getMonth, toBangkokDate } from './dates';
import { getResultOrNull } from './getResultOrNull';
import { parseAmount } from './money';
import { getMonthPeriod } from './periods';
import { getTaxYearDates } from './tax';
import { normalizeText } from './text';

export const MAX_SEARCH_TEXT_LENGTH = 100;

const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';

function parseAmountOrNull(text) {
    return getResultOrNull(() => parseAmount(text));
}

/** Notes are stored as typed, so a normalized `word` must also match the spellings that normalizeText unifies. */
function listSpellings(word) {
    const withThaiDigits = word.replace(/\d/g, (digit) => THAI_DIGITS[digit]);
    const withSplitSaraAm = word.replace(/([\u0e48-\u0e4b]?)\u0e33/g, '\u0e4d$1\u0e32');
    const withSplitSaraAe = word.replace(/\u0e41/g, '\u0e40\u0e40');
    const withToneAfterSaraAm = word.replace(/([\u0e48-\u0e4b])\u0e33/g, '\u0e33$1');
    // The iOS keyboard types a curly apostrophe, and banks print a straight one.
    const withEachApostrophe = ["'", '’'].map((apostrophe) => word.replace(/['’]/g, apostrophe));
    return [...new Set([...withEachApostrophe, withThaiDigits, withSplitSaraAm, withSplitSaraAe, withToneAfterSaraAm])];
}

/** Returns `[{ spellings, amountSatang }]`. A transaction must match each term, by any spelling or by amount. */
export function parseSearchTerms(text) {
    if (text.length > MAX_SEARCH_TEXT_LENGTH) {
        throw new AppError('history.errors.textTooLong', `text exceeds ${MAX_SEARCH_TEXT_LENGTH} characters`, {
            params: { maxLength: MAX_SEARCH_TEXT_LENGTH },
        });
    }
    const normalizedText = normalizeText(text);
    const isAmount = parseAmountOrNull(normalizedText) !== null;
    const words = isAmount ? [normalizedText] : normalizedText.split(' ').filter(Boolean);
    return words.map((word) => ({ spellings: listSpellings(word), amountSatang: parseAmountOrNull(word) }));
}

/** Marks each of `transactions`, which are in time order, with its Bangkok date and its position in that day. */
export function markDayBoundaries(transactions) {
    const dates = transactions.map((transaction) => toBangkokDate(transaction.occurredAt));
    return transactions.map((transaction, index) => ({
        transaction,
        date: dates[index],
        isFirstOfDay: dates[index] !== dates[index - 1],
        isLastOfDay: dates[index] !== dates[index + 1],
    }));
}

/** The one-tap `{ startDate, endDate }` filters by name. */
export function getDatePresets(today) {
    return {
        any: { startDate: null, endDate: null },
        thisMonth: getMonthPeriod(getMonth(today)),
        lastMonth: getMonthPeriod(addMonths(getMonth(today), -1)),
        thisYear: getTaxYearDates(today.slice(0, 4)),
    };
}

/** Converts two optional instants to a date filter, swapping them when they were picked in reverse. */
export function toDateFilter({ startAt, endAt }) {
    const [startDate, endDate] = [startAt, endAt].map((instant) => (instant === null ? null : toBangkokDate(instant)));
    const isReversed = startDate !== null && endDate !== null && startDate > endDate;
    return isReversed ? { startDate: endDate, endDate: startDate } : { startDate, endDate };
}
