import { i18n } from '../../locales/i18n';
import { ANSWER_TIMEOUT_MS } from '../../rules/assistant';
import { formatMoney } from '../../utils/formatMoney';

const SLOW_ANSWER_DELAY_MS = ANSWER_TIMEOUT_MS + 5000;
const THAI_LETTER_PATTERN = /[\u0e01-\u0e5b]/;
const BUSINESS_PATTERN = /sale|sold|sell|shop\b|business|profit|ขาย|ร้าน|ธุรกิจ|กำไร|ต้นทุน/i;
const PREVIOUS_MONTH_PATTERN = /last month|previous month|เดือนที่แล้ว|เดือนก่อน/i;
const SPENDING_PATTERN = /where|most|spent|spending|categor|income|earn|ไปกับ|ใช้ไป|หมวด|รายรับ|รายได้|รายจ่าย/i;

const formatBaht = (satang) => formatMoney(satang, { isHidden: false });

function describeBusiness(question, summary) {
    const isPreviousMonth = PREVIOUS_MONTH_PATTERN.test(question);
    const sales = formatBaht(isPreviousMonth ? summary.previousMonthSalesSatang : summary.monthSalesSatang);
    const costs = formatBaht(isPreviousMonth ? summary.previousMonthCostsSatang : summary.monthCostsSatang);
    return {
        en: `Sales ${isPreviousMonth ? 'last' : 'this'} month come to ${sales}, with costs of ${costs}.`,
        th: `ยอดขาย${isPreviousMonth ? 'เดือนที่แล้ว' : 'เดือนนี้'} ${sales} และมีต้นทุน ${costs}`,
    };
}

function describeSpending(summary) {
    const spending = formatBaht(summary.cycleSpendingSatang);
    const income = formatBaht(summary.cycleIncomeSatang);
    const listCategories = (language) =>
        Object.entries(summary.spendingSatangByCategory).map(
            ([categoryId, satang]) => `${i18n.t(`categories.${categoryId}`, { lng: language })}: ${formatBaht(satang)}`,
        );
    return {
        en: [`This cycle you received ${income} and spent ${spending}.`, ...listCategories('en')].join('\n'),
        th: [`รอบนี้มีรายรับ ${income} และใช้ไป ${spending}`, ...listCategories('th')].join('\n'),
    };
}

function describeBudget(summary) {
    const left = formatBaht(summary.leftSatang);
    const daily = formatBaht(summary.dailySatang);
    return {
        en: `You have ${left} left to spend this cycle, which is ${daily} a day.`,
        th: `รอบนี้เหลือใช้ ${left} หรือวันละ ${daily}`,
    };
}

function getAnswersByLanguage(question, summary) {
    if (BUSINESS_PATTERN.test(question)) return describeBusiness(question, summary);
    if (SPENDING_PATTERN.test(question)) return describeSpending(summary);
    return describeBudget(summary);
}

/** The local assistant: canned sentences filled from the summary. `getBehavior` returns answer, slow or refuse. */
export function createLocalAssistant({ getBehavior = () => 'answer' } = {}) {
    return {
        async ask(question, summary) {
            if (getBehavior() === 'refuse') {
                throw new Error('The simulated assistant refused the question');
            }
            if (getBehavior() === 'slow') {
                await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_DELAY_MS));
            }
            return getAnswersByLanguage(question, summary)[THAI_LETTER_PATTERN.test(question) ? 'th' : 'en'];
        },
    };
}
