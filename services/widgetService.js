/**
 * Widgets run without the app, so they receive formatted strings: a timeline of `{ labels, entries }` with one
 * entry a day. targets/widgets/WidgetTimeline.swift declares the same shape.
 */
import { getLanguage, getTranslator } from '../locales/i18n';
import { addDays, getDayStart } from '../rules/dates';
import { calculateLeftToSpend } from '../rules/leftToSpend';
import { isFeatureAvailable } from '../rules/premium';
import { areWidgetsMasked } from '../rules/widgets';
import { createDateFormatters } from '../utils/formatDate';
import { formatMoney, HIDDEN_TEXT } from '../utils/formatMoney';
import { loadBudgetSummary } from './budgetService';
import { getToday } from './cycleService';
import { loadDueState } from './dueService';

const TIMELINE_DAY_COUNT = 14;
const MAX_BILL_COUNT = 4;
const LABEL_NAMES = ['title', 'description', 'add', 'scan', 'premium'];

/** Balances are read once and dues once a cycle. The other days are calculated from them. */
async function loadDailySummaries(sql, dates) {
    const summaries = [await loadBudgetSummary(sql, dates[0])];
    for (const date of dates.slice(1)) {
        const previous = summaries.at(-1);
        const dueState = date > previous.cycle.endDate ? await loadDueState(sql, date) : null;
        const state = { ...previous, ...dueState, date };
        summaries.push({ ...state, ...calculateLeftToSpend(state) });
    }
    return summaries;
}

function describeSummary(services, { leftSatang, dailySatang, daysRemaining, cycle, reservations }) {
    const t = getTranslator(services);
    const { formatShortDate } = createDateFormatters(getLanguage(services));
    const formatAmount = (satang) => formatMoney(satang, { isHidden: false });
    return {
        leftText: formatAmount(leftSatang),
        dailyText: t('widgets.daily', { amount: formatAmount(dailySatang) }),
        statusText: t(cycle.hasPayday ? 'widgets.daysToPayday' : 'widgets.daysToMonthEnd', { count: daysRemaining }),
        bills: reservations.slice(0, MAX_BILL_COUNT).map((due) => ({
            title: `${formatShortDate(due.dueDate)} · ${due.name}`,
            amountText: formatAmount(due.amountSatang),
        })),
    };
}

/** Masked timelines never wait for the database, so that hiding amounts takes effect at once. */
export async function publishWidgets(services) {
    const dates = Array.from({ length: TIMELINE_DAY_COUNT + 1 }, (_, index) => addDays(getToday(services), index));
    const isMasked = () => areWidgetsMasked(services.settings.get());
    const summaries = isMasked()
        ? []
        : await services.database.read((sql) => loadDailySummaries(sql, dates.slice(0, -1)));

    const t = getTranslator(services);
    const textsWithoutFigures = {
        leftText: HIDDEN_TEXT,
        dailyText: t('widgets.daily', { amount: HIDDEN_TEXT }),
        statusText: t('widgets.openApp'),
        bills: [],
    };
    const entries = dates.map((date, index) => {
        const startAt = getDayStart(date);
        const shownAt = Math.max(startAt, services.clock.now());
        // Amounts may have been hidden during the read. The last entry has no summary, so that stale figures expire.
        const summary = isMasked() ? undefined : summaries[index];
        return {
            startAt,
            isPremium: isFeatureAvailable('allWidgets', services.settings.get().premiumUntil, shownAt),
            ...(summary ? describeSummary(services, summary) : textsWithoutFigures),
        };
    });
    const labels = Object.fromEntries(LABEL_NAMES.map((name) => [name, t(`widgets.labels.${name}`)]));
    await services.widgets.publish({ labels, entries });
}
