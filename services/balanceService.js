import { markPlanDebtsReconciled, selectCommitments } from '../database/commitmentQueries';
import {
    loadPocketBalance,
    selectLastTransactionAt,
    selectNetChangeSatang,
    selectPendingOfPocket,
} from '../database/pocketQueries';
import { pocketsTable, transactionsTable } from '../database/tables';
import { getPlanProgress } from '../rules/commitments';
import { MINUTE_MS } from '../rules/dates';
import { canReceiveSalary } from '../rules/income';
import { sumSatang } from '../rules/money';
import { getBalanceTimestamp, subtractPlanPrincipal } from '../rules/pockets';
import { insertEarlySalary } from './earlySalaryService';
import { findUpcomingSalary, loadPendingPaydayCards } from './paydayService';

async function loadPlanPrincipalSatang(sql, pocketId) {
    const { plans } = await selectCommitments(sql);
    const pocketPlans = plans.filter((plan) => plan.pocketId === pocketId);
    return sumSatang(pocketPlans, (plan) => getPlanProgress(plan).remainingSatang);
}

/** Separates payday cards, which are only expected deposits, because the balance form asks about them separately. */
async function loadPendingByKind(sql, pocketId) {
    const pocket = await pocketsTable.findById(sql, pocketId);
    const transactions = await selectPendingOfPocket(sql, pocketId);
    return {
        pendingPayments: transactions.filter(({ source }) => source !== 'payday'),
        paydayCards: (await loadPendingPaydayCards(sql)).filter((card) => canReceiveSalary(pocket, card)),
    };
}

/** A payday card has no printed time, so it is dated before or after `balanceAsOf`, according to `includesSalary`. */
function getPaydayCardChanges(card, { pocketId, balanceAsOf, includesSalary }) {
    return includesSalary
        ? { pocketId, occurredAt: Math.min(card.occurredAt, balanceAsOf) }
        : { occurredAt: Math.max(card.occurredAt, balanceAsOf + 1) };
}

/**
 * Makes the pocket's derived balance equal `balanceSatang`. When the balance does not include the pending payments,
 * the timestamp moves to just before the earliest of them, so that confirming them moves the balance. A null
 * `includesSalary` leaves payday cards unchanged.
 */
export async function writePocketBalance(services, sql, answers) {
    const { pocketId, balanceSatang, includesPending = true, includesSalary = null } = answers;
    const now = services.clock.now();
    const lastTransactionAt = await selectLastTransactionAt(sql, pocketId, { startAt: now - MINUTE_MS, endAt: now });
    const { pendingPayments, paydayCards } = await loadPendingByKind(sql, pocketId);
    const excludedPayments = includesPending ? [] : pendingPayments.filter(({ occurredAt }) => occurredAt !== null);
    const balanceAsOf = Math.min(
        getBalanceTimestamp(now, lastTransactionAt),
        ...excludedPayments.map(({ occurredAt }) => occurredAt - 1),
    );
    const openingBalanceSatang = balanceSatang - (await selectNetChangeSatang(sql, pocketId, balanceAsOf));
    await pocketsTable.update(sql, pocketId, { openingBalanceSatang, balanceAsOf });

    if (includesSalary === null) return;
    for (const card of paydayCards) {
        const changes = getPaydayCardChanges(card, { pocketId, balanceAsOf, includesSalary });
        await transactionsTable.update(sql, card.transactionId, changes);
    }
}

/** The pocket, and what the balance form must ask about: pending payments, salaries and plans. */
export function getBalanceQuestions(services, pocketId) {
    return services.database.read(async (sql) => {
        const { pendingPayments, paydayCards } = await loadPendingByKind(sql, pocketId);
        const pocket = await loadPocketBalance(sql, pocketId);
        return {
            pocket,
            pendingCount: pendingPayments.length,
            hasPendingSalary: paydayCards.length > 0,
            upcomingSalary: paydayCards.length > 0 ? null : await findUpcomingSalary(services, sql, pocket),
            planPrincipalSatang: await loadPlanPrincipalSatang(sql, pocketId),
        };
    });
}

async function recordUpcomingSalary(services, sql, pocketId) {
    const salary = await findUpcomingSalary(services, sql, await loadPocketBalance(sql, pocketId));
    if (salary !== null) await insertEarlySalary(services, sql, salary, { pocketId, occurredAt: services.clock.now() });
}

/**
 * "Set balance to match my bank". Debt is a negative `balanceSatang`. The optional `includesPending`, `includesSalary`,
 * `includesEarlySalary` and `includesPlans` answer getBalanceQuestions.
 */
export function setPocketBalance(services, { pocketId, balanceSatang, includesPlans = false, ...answers }) {
    return services.database.write(async (sql) => {
        if (answers.includesEarlySalary) await recordUpcomingSalary(services, sql, pocketId);
        const netBalanceSatang = includesPlans
            ? -subtractPlanPrincipal(-balanceSatang, await loadPlanPrincipalSatang(sql, pocketId))
            : balanceSatang;
        await writePocketBalance(services, sql, { ...answers, pocketId, balanceSatang: netBalanceSatang });
        await markPlanDebtsReconciled(sql, pocketId);
    });
}
