/** `services.assistant` is optional. Its `ask(question, summary)` resolves to the answer and rejects on a refusal. */
import { AppError } from '../rules/AppError';
import {
    ANSWER_TIMEOUT_MS,
    countQuestionsUsed,
    createAssistantSummary,
    FREE_DAILY_QUESTION_COUNT,
    parseQuestion,
} from '../rules/assistant';
import { addMonths, getMonth } from '../rules/dates';
import { getBudgetSummary } from './budgetService';
import { getToday } from './cycleService';
import { hasFeature } from './premiumService';
import { getCycleStats, getMonthTotals } from './statsService';

/** Exactly what is sent with a question. */
export async function getAssistantSummary(services) {
    const month = getMonth(getToday(services));
    const [budget, cycleStats, monthTotals, previousMonthTotals] = await Promise.all([
        getBudgetSummary(services),
        getCycleStats(services),
        getMonthTotals(services, month),
        getMonthTotals(services, addMonths(month, -1)),
    ]);
    return createAssistantSummary({
        ...budget,
        categories: cycleStats.categories,
        cycleSpendingSatang: cycleStats.totals.spendingSatang,
        cycleIncomeSatang: cycleStats.totals.incomeSatang,
        monthSalesSatang: monthTotals.salesSatang,
        monthCostsSatang: monthTotals.costsSatang,
        previousMonthSalesSatang: previousMonthTotals.salesSatang,
        previousMonthCostsSatang: previousMonthTotals.costsSatang,
    });
}

/** The number of questions left today, or null when there is no limit. */
export function countRemainingQuestions(services) {
    if (hasFeature(services, 'unlimitedAssistant')) return null;
    const usedCount = countQuestionsUsed(services.settings.get(), getToday(services));
    return Math.max(0, FREE_DAILY_QUESTION_COUNT - usedCount);
}

function assertQuestionAllowed(services) {
    if (!services.settings.get().aiConsent) {
        throw new AppError('assistant.errors.noConsent', 'The aiConsent setting is false');
    }
    if (!services.assistant) {
        throw new AppError('assistant.errors.unavailable', 'services.assistant was not provided');
    }
    if (countRemainingQuestions(services) === 0) {
        throw new AppError('assistant.errors.quotaUsed', `All ${FREE_DAILY_QUESTION_COUNT} free questions are used`);
    }
}

async function requestAnswer(assistant, question, summary) {
    const answer = await assistant.ask(question, summary).catch((error) => {
        throw new AppError('assistant.errors.refused', 'assistant.ask() rejected', { cause: error });
    });
    if (typeof answer !== 'string' || answer.trim() === '') {
        throw new AppError('assistant.errors.refused', 'assistant.ask() resolved without text');
    }
    return answer;
}

function applyAnswerTimeout(answerPromise) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new AppError('assistant.errors.timeout', `No answer within ${ANSWER_TIMEOUT_MS} ms`)),
            ANSWER_TIMEOUT_MS,
        );
        answerPromise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

function recordQuestion(services) {
    const today = getToday(services);
    return services.settings.update({
        assistantUsageDate: today,
        assistantUsedToday: countQuestionsUsed(services.settings.get(), today) + 1,
    });
}

/** Resolves to `{ question, answer }`. Only an answered question counts against the daily quota. */
export async function askAssistant(services, text) {
    const question = parseQuestion(text);
    const [summary, isConnected] = await Promise.all([getAssistantSummary(services), services.network.isConnected()]);
    // No await separates this check from the request, so consent cannot be withdrawn in between.
    assertQuestionAllowed(services);
    if (!isConnected) {
        throw new AppError('assistant.errors.offline', 'network.isConnected() is false');
    }
    const answer = await applyAnswerTimeout(requestAnswer(services.assistant, question, summary));
    await recordQuestion(services);
    return { question, answer };
}
