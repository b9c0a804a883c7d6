import { selectLastHandledDate, selectPaydayCards, selectUnlinkedDeposits } from '../database/incomeQueries';
import { expectedSalariesTable, transactionsTable } from '../database/tables';
import { getCycleForDate, listPaydays } from '../rules/cycles';
import { addDays, getDayStart, toBangkokDate } from '../rules/dates';
import { groupByKey } from '../rules/grouping';
import {
    canReceiveSalary,
    EARLY_SALARY_MAX_DAYS,
    findNearestPayday,
    getSalaryArrivalRange,
    isPaymentOfSource,
} from '../rules/income';
import { getPeriodAround } from '../rules/periods';
import { getToday, loadPaySchedule, movePayday } from './cycleService';
import { checkPaydayCard } from './expectedSalary';
import { insertTransaction } from './ledgerWrites';

function getSalary(schedule, incomeSourceId) {
    return schedule.salaries.find((salary) => salary.id === incomeSourceId);
}

function getScheduleOfSalary(schedule, incomeSourceId) {
    return { ...schedule, salaries: [getSalary(schedule, incomeSourceId)] };
}

export async function loadPendingPaydayCards(sql) {
    return (await selectPaydayCards(sql)).filter((card) => card.status === 'pending');
}

async function findDepositForPayday(sql, payday, schedule) {
    const deposits = await selectUnlinkedDeposits(sql, getSalaryArrivalRange(payday.actualDate));
    const [earliestDeposit] = deposits
        .filter((deposit) => isPaymentOfSource(deposit, getSalary(schedule, payday.incomeSourceId)))
        .sort((first, second) => first.occurredAt - second.occurredAt);
    return earliestDeposit;
}

/** The paydays from the day `salary` was added until `today` that have not been handled. Equal dates count once. */
async function listUnhandledPaydays(sql, salary, schedule, today) {
    const salarySchedule = getScheduleOfSalary(schedule, salary.id);
    const lastHandledDate = await selectLastHandledDate(sql, salary.id);
    const startDate = lastHandledDate
        ? addDays(findNearestPayday(lastHandledDate, salarySchedule).actualDate, 1)
        : toBangkokDate(salary.createdAt);
    const paydays = listPaydays({ startDate, endDate: today }, salarySchedule).filter(
        (payday) => !lastHandledDate || payday.scheduledDate > lastHandledDate,
    );
    return groupByKey(paydays, (payday) => payday.scheduledDate).map(([payday]) => payday);
}

async function loadPaydayChanges(sql, today) {
    const schedule = await loadPaySchedule(sql);
    const unhandledPaydays = [];
    for (const salary of schedule.salaries) {
        unhandledPaydays.push(...(await listUnhandledPaydays(sql, salary, schedule, today)));
    }
    const postponedCards = (await loadPendingPaydayCards(sql)).filter(
        (card) =>
            card.incomeSourceId !== null &&
            findNearestPayday(card.scheduledDate, getScheduleOfSalary(schedule, card.incomeSourceId)).actualDate >
                today,
    );
    return { schedule, unhandledPaydays, postponedCards };
}

function insertPaydayCard(services, sql, payday, salary) {
    return insertTransaction(services, sql, {
        source: 'payday',
        status: 'pending',
        direction: 'in',
        categoryId: 'income',
        amountSatang: salary.expectedSatang,
        pocketId: salary.pocketId,
        counterparty: salary.name,
        occurredAt: Math.max(getDayStart(payday.actualDate), salary.createdAt),
    });
}

/** A handled payday gets no further card. `transactionId` is its card or deposit, or null. */
export function markPaydayHandled(services, sql, { incomeSourceId, scheduledDate }, transactionId) {
    const id = services.crypto.createId();
    return expectedSalariesTable.insert(sql, { id, incomeSourceId, scheduledDate, transactionId });
}

async function handlePayday(services, sql, payday, schedule) {
    const deposit = await findDepositForPayday(sql, payday, schedule);
    const salary = getSalary(schedule, payday.incomeSourceId);
    const transactionId = deposit?.id ?? (await insertPaydayCard(services, sql, payday, salary));
    await markPaydayHandled(services, sql, payday, transactionId);
    if (!deposit) await checkPaydayCard(sql, transactionId);
}

/**
 * Creates one pending card for each payday that has come without its salary, and deletes the pending card of a
 * payday that was moved into the future. It writes nothing when there is no change.
 */
export async function syncPaydayCards(services) {
    const today = getToday(services);
    const changes = await services.database.read((sql) => loadPaydayChanges(sql, today));
    if (changes.unhandledPaydays.length === 0 && changes.postponedCards.length === 0) return;

    await services.database.write(async (sql) => {
        const { schedule, unhandledPaydays, postponedCards } = await loadPaydayChanges(sql, today);
        for (const card of postponedCards) {
            await expectedSalariesTable.remove(sql, card.id);
            await transactionsTable.remove(sql, card.transactionId);
        }
        for (const payday of unhandledPaydays) {
            await handlePayday(services, sql, payday, schedule);
        }
    });
}

/** Moves one payday, and its card with it. */
export async function overridePayday(services, { scheduledDate, actualDate }) {
    await movePayday(services, { scheduledDate, actualDate });
    await syncPaydayCards(services);
}

function listPaydaysOn(date, schedule) {
    return listPaydays(getPeriodAround(date, 0), schedule);
}

async function findEarlySalary(sql, schedule, today) {
    const cycle = getCycleForDate(today, schedule);
    for (const payday of listPaydaysOn(addDays(cycle.endDate, 1), schedule)) {
        const deposit = await findDepositForPayday(sql, payday, schedule);
        const actualDate = deposit && toBangkokDate(deposit.occurredAt);
        if (deposit && actualDate > cycle.startDate && actualDate <= today) {
            return { scheduledDate: payday.scheduledDate, actualDate };
        }
    }
    return null;
}

/** The salary of a known amount that `pocket` can receive, whose payday is near and has no deposit yet, or null. */
export async function findUpcomingSalary(services, sql, pocket) {
    const today = getToday(services);
    const schedule = await loadPaySchedule(sql);
    const period = { startDate: addDays(today, 1), endDate: addDays(today, EARLY_SALARY_MAX_DAYS) };
    for (const payday of listPaydays(period, schedule)) {
        const salary = getSalary(schedule, payday.incomeSourceId);
        if (!canReceiveSalary(pocket, salary) || salary.expectedSatang === null) continue;
        if (!(await findDepositForPayday(sql, payday, schedule))) return salary;
    }
    return null;
}

/**
 * `{ salary, payday, card }` for a payday in the week from the day that the salary was added, or null when there is
 * none or its payment is accounted for. `card` is its pending card, which is null before payday.
 */
export async function findUnpaidFirstPayday(sql, incomeSourceId) {
    const schedule = await loadPaySchedule(sql);
    const salary = getSalary(schedule, incomeSourceId);
    if (!salary) return null;

    const startDate = toBangkokDate(salary.createdAt);
    const period = { startDate, endDate: addDays(startDate, EARLY_SALARY_MAX_DAYS) };
    const [payday] = listPaydays(period, getScheduleOfSalary(schedule, incomeSourceId));
    if (!payday || (await findDepositForPayday(sql, payday, schedule))) return null;
    if ((await selectLastHandledDate(sql, incomeSourceId)) === null) return { salary, payday, card: null };

    const card = (await loadPendingPaydayCards(sql)).find(
        (candidate) => candidate.incomeSourceId === incomeSourceId && candidate.scheduledDate === payday.scheduledDate,
    );
    return card ? { salary, payday, card } : null;
}

/** `{ isWaiting, earlySalary }`. `earlySalary` is null or the argument of the movePayday call that starts the cycle. */
export function getPaydayStatus(services) {
    return services.database.read(async (sql) => ({
        isWaiting: (await loadPendingPaydayCards(sql)).length > 0,
        earlySalary: await findEarlySalary(sql, await loadPaySchedule(sql), getToday(services)),
    }));
}

/** The paydays on either side of today as `{ current, next }`, or null without a salary. */
export async function loadAdjacentPaydays(services, sql) {
    const schedule = await loadPaySchedule(sql);
    const cycle = getCycleForDate(getToday(services), schedule);
    if (!cycle.hasPayday) return null;
    return {
        current: listPaydaysOn(cycle.startDate, schedule)[0],
        next: listPaydaysOn(addDays(cycle.endDate, 1), schedule)[0],
    };
}
