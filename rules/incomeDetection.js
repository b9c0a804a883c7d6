/**
 * Finds salaries, recurring income and shop sales in deposits, which are transactions ordered newest first.
 * A suggestion is `{ id, defaults, depositCount, slipId }`; `defaults` holds the values of an income source.
 */
import { listPaydays } from './cycles';
import {
    addDays,
    countDaysBetween,
    DAY_MS,
    getDayOfMonth,
    getMonth,
    isWeekend,
    LAST_DAY_OF_MONTH,
    toBangkokDate,
} from './dates';
import { groupByKey } from './grouping';
import { isNearAmount, isPaymentOfSource, MAX_PAY_DAY_COUNT } from './income';
import { SATANG_PER_BAHT, sumSatang } from './money';
import { normalizeName } from './names';
import { getPeriodAround } from './periods';

const PAYROLL_PATTERN = /เงินเดือน|ค่าจ้าง|salary|payroll/i;
/** About one month at the minimum wage. */
const MIN_MONTHLY_SALARY_SATANG = 9000 * SATANG_PER_BAHT;
/** A weekend or a holiday moves a payment by at most this many days. */
const PAYDAY_TOLERANCE_DAYS = 3;
const MAX_LATEST_PAYMENT_AGE_MS = 40 * DAY_MS;
const MIN_REPEAT_INTERVAL_MS = 21 * DAY_MS;
const MAX_CANDIDATE_COUNT = 8;
const SHOP_WINDOW_MS = 14 * DAY_MS;
const MIN_SHOP_SALE_COUNT = 5;
const MIN_SHOP_DAY_COUNT = 3;
const MIN_SHOP_CUSTOMER_COUNT = 3;

function listDepositDates(deposits) {
    return [...new Set(deposits.map((deposit) => toBangkokDate(deposit.occurredAt)))];
}

function createSuggestion(deposits, defaults) {
    return {
        id: deposits[0].id,
        defaults: { pocketId: deposits[0].pocketId, ...defaults },
        depositCount: deposits.length,
        slipId: deposits.find((deposit) => deposit.slipId)?.slipId ?? null,
    };
}

/** `dates` are newest first. The paydays are listed once for all of them, because that is the costly step. */
function filterDatesNearPayday(dates, { payDay, usesPreviousWorkingDay }, toleranceDays) {
    const schedule = { salaries: [{ payDays: [payDay], usesPreviousWorkingDay }], overrides: {} };
    const span = { startDate: addDays(dates.at(-1), -toleranceDays), endDate: addDays(dates[0], toleranceDays) };
    const nearPeriods = listPaydays(span, schedule).map(({ actualDate }) => getPeriodAround(actualDate, toleranceDays));
    return dates.filter((date) => nearPeriods.some(({ startDate, endDate }) => date >= startDate && date <= endDate));
}

/** Of the pay days that produce `dates[0]`, the one that produces the most other dates exactly. */
function findBestPayDay(dates, usesPreviousWorkingDay) {
    const day = getDayOfMonth(dates[0]);
    return [day, LAST_DAY_OF_MONTH, day + 1, day + 2]
        .filter((payDay) => payDay <= LAST_DAY_OF_MONTH)
        .map((payDay) => ({ payDay, exactDates: filterDatesNearPayday(dates, { payDay, usesPreviousWorkingDay }, 0) }))
        .filter(({ exactDates }) => exactDates.includes(dates[0]))
        .reduce((best, candidate) => (candidate.exactDates.length > best.exactDates.length ? candidate : best));
}

function fitPayDays(dates, usesPreviousWorkingDay) {
    const fit = { payDays: [], usesPreviousWorkingDay, exactCount: 0, isRepeated: true };
    let remainingDates = dates;
    while (remainingDates.length > 0) {
        const { payDay, exactDates } = findBestPayDay(remainingDates, usesPreviousWorkingDay);
        const nearDates = filterDatesNearPayday(
            remainingDates,
            { payDay, usesPreviousWorkingDay },
            PAYDAY_TOLERANCE_DAYS,
        );
        fit.payDays.push(payDay);
        fit.exactCount += exactDates.length;
        fit.isRepeated &&= nearDates.length > 1;
        remainingDates = remainingDates.filter((date) => !nearDates.includes(date));
    }
    return fit;
}

/** The monthly schedule that explains `dates` best. `isRepeated` is true when each pay day was seen twice. */
function inferSchedule(dates) {
    const calendarFit = fitPayDays(dates, false);
    if (dates.some(isWeekend)) return calendarFit;
    const workingDayFit = fitPayDays(dates, true);
    return workingDayFit.exactCount > calendarFit.exactCount ? workingDayFit : calendarFit;
}

/** Splits deposits into series that have one pocket, one sender and a similar amount. */
function splitIntoSeries(deposits) {
    const senderGroups = groupByKey(
        deposits,
        (deposit) => `${deposit.pocketId} ${normalizeName(deposit.counterparty)}`,
    );
    return senderGroups.flatMap((group) =>
        groupByKey(group, (deposit) => group.find((other) => isNearAmount(deposit.amountSatang, other.amountSatang))),
    );
}

function isSalary(deposit, paymentsPerMonth) {
    const isPayroll = PAYROLL_PATTERN.test(`${deposit.counterparty} ${deposit.note}`);
    return isPayroll || deposit.amountSatang * paymentsPerMonth >= MIN_MONTHLY_SALARY_SATANG;
}

/** A cheap filter that runs before inferSchedule. */
function canBeMonthly(series, now) {
    if (now - series[0].occurredAt > MAX_LATEST_PAYMENT_AGE_MS) return false;
    const spansOneMonth = series[0].occurredAt - series.at(-1).occurredAt >= MIN_REPEAT_INTERVAL_MS;
    if (!spansOneMonth && !isSalary(series[0], 1)) return false;
    // A payday on the 1st can move back into a month that already has all of its own.
    return groupByKey(listDepositDates(series), getMonth).every((dates) => dates.length <= MAX_PAY_DAY_COUNT + 1);
}

/** The series that are monthly income, each `{ series, payDays, usesPreviousWorkingDay }`, largest first. */
function findMonthlySeries(deposits, { hasSalary, now }) {
    const candidates = splitIntoSeries(deposits.filter((deposit) => !deposit.isBusiness))
        .filter((series) => canBeMonthly(series, now))
        .sort((first, second) => second[0].amountSatang - first[0].amountSatang)
        .slice(0, MAX_CANDIDATE_COUNT)
        .map((series) => ({ series, ...inferSchedule(listDepositDates(series)) }))
        .filter(({ payDays }) => payDays.length <= MAX_PAY_DAY_COUNT);
    // A first scan covers one cycle, so it sees each salary payment only once.
    const firstSalary = hasSalary ? null : candidates.find(({ series }) => isSalary(series[0], 1));
    return candidates.filter((candidate) => candidate.isRepeated || candidate === firstSalary);
}

function suggestMonthlyIncome({ series, payDays, usesPreviousWorkingDay }) {
    const [latest] = series;
    return createSuggestion(series, {
        kind: isSalary(latest, payDays.length) ? 'salary' : 'recurring',
        counterparty: latest.counterparty,
        expectedSatang: latest.amountSatang,
        payDays: [...payDays].sort((first, second) => first - second),
        usesPreviousWorkingDay,
    });
}

function suggestShopSales(deposits) {
    const dates = listDepositDates(deposits);
    // A bank alert names no sender, so each one counts as a customer.
    const customerCount = new Set(deposits.map((deposit) => normalizeName(deposit.counterparty) || deposit.id)).size;
    const isShop =
        deposits.length >= MIN_SHOP_SALE_COUNT &&
        dates.length >= MIN_SHOP_DAY_COUNT &&
        customerCount >= MIN_SHOP_CUSTOMER_COUNT;
    if (!isShop) return null;

    const dayCount = countDaysBetween(dates.at(-1), dates[0]) + 1;
    const dailyBaht = Math.ceil(sumSatang(deposits) / dayCount / SATANG_PER_BAHT);
    return createSuggestion(deposits, { kind: 'shopSales', expectedSatang: dailyBaht * SATANG_PER_BAHT, payDays: [] });
}

/** The income that `deposits` show and that the existing income `sources` do not cover. */
export function detectIncome({ deposits, sources, now }) {
    const shopPocketIds = sources.filter(({ kind }) => kind === 'shopSales').map((source) => source.pocketId);
    const monthlySources = sources.filter(({ kind }) => kind !== 'shopSales');
    const hasSalary = sources.some(({ kind }) => kind === 'salary');
    const newDeposits = deposits.filter(
        (deposit) => !monthlySources.some((source) => isPaymentOfSource(deposit, source)),
    );

    const monthlySeries = findMonthlySeries(newDeposits, { hasSalary, now });
    const possibleSales = newDeposits
        .filter((deposit) => now - deposit.occurredAt <= SHOP_WINDOW_MS && !shopPocketIds.includes(deposit.pocketId))
        .filter((deposit) => !monthlySeries.some(({ series }) => series.includes(deposit)));
    const shopSuggestions = groupByKey(possibleSales, (deposit) => deposit.pocketId).map(suggestShopSales);

    return [...monthlySeries.map(suggestMonthlyIncome), ...shopSuggestions.filter(Boolean)];
}
