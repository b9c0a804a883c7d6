import { AppError } from './AppError';

export const FREE_DAILY_QUESTION_COUNT = 3;
export const ANSWER_TIMEOUT_MS = 15_000;
export const MAX_QUESTION_LENGTH = 1000;

/** The allow-list: besides the category totals, these are the only amounts that the assistant receives. */
export const SUMMARY_AMOUNT_KEYS = [
    'leftSatang',
    'dailySatang',
    'cycleSpendingSatang',
    'cycleIncomeSatang',
    'monthSalesSatang',
    'monthCostsSatang',
    'previousMonthSalesSatang',
    'previousMonthCostsSatang',
];

/** Copies the allow-listed values out of `figures`, so that nothing else in it can leave the device. */
export function createAssistantSummary(figures) {
    return {
        ...Object.fromEntries(SUMMARY_AMOUNT_KEYS.map((key) => [key, figures[key]])),
        daysRemaining: figures.daysRemaining,
        spendingSatangByCategory: Object.fromEntries(
            figures.categories.map(({ categoryId, spendingSatang }) => [categoryId, spendingSatang]),
        ),
    };
}

export function countQuestionsUsed({ assistantUsageDate, assistantUsedToday }, today) {
    return assistantUsageDate === today ? assistantUsedToday : 0;
}

export function parseQuestion(text) {
    const question = text.trim();
    if (question === '') {
        throw new AppError('assistant.errors.empty', 'text is blank');
    }
    if (question.length > MAX_QUESTION_LENGTH) {
        throw new AppError('assistant.errors.tooLong', `text has ${question.length} characters`, {
            params: { maxLength: MAX_QUESTION_LENGTH },
        });
    }
    return question;
}
