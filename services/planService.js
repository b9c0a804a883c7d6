import { selectCommitments, selectProposedPlan } from '../database/commitmentQueries';
import { loadPocketBalance } from '../database/pocketQueries';
import { plansTable, pocketsTable, ticksTable, transactionsTable } from '../database/tables';
import {
    assertPaidWithinTotal,
    getFirstDueMonth,
    getPlanProgress,
    hasStarted,
    parseCommitmentFields,
    parsePaidCount,
    parseTotalCount,
} from '../rules/commitments';
import { getDayOfMonth, getMonth, toBangkokDate } from '../rules/dates';
import { getRecord } from '../rules/lookups';
import { assertValidAmount } from '../rules/money';
import { subtractPlanPrincipal } from '../rules/pockets';
import { getToday } from './cycleService';
import { checkPlanAgainstPurchases } from './planPurchases';

/** An instalment is charged to the plan's own pocket, except that a pay-later account is paid from another. */
async function resolvePayingPocketId(sql, { pocketId, payingPocketId = null }) {
    const pocket = await pocketsTable.findById(sql, pocketId);
    return pocket?.kind === 'paylater' ? payingPocketId : pocketId;
}

async function removePrincipalFromDebt(sql, plan) {
    const pocket = await loadPocketBalance(sql, plan.pocketId);
    const { remainingSatang } = getPlanProgress({ ...plan, ticks: [] });
    const balanceSatang = -subtractPlanPrincipal(-pocket.balanceSatang, remainingSatang);
    await pocketsTable.update(sql, pocket.id, {
        openingBalanceSatang: pocket.openingBalanceSatang + balanceSatang - pocket.balanceSatang,
    });
}

async function updatePlan(sql, planId, fields, today) {
    const plan = getRecord((await selectCommitments(sql)).plans, planId);
    assertPaidWithinTotal(getPlanProgress({ ...plan, ...fields }).paidCount, fields.totalCount);
    const isPriceUnchanged = fields.amountSatang === plan.amountSatang && fields.totalCount === plan.totalCount;
    await plansTable.update(sql, planId, {
        ...fields,
        firstDueMonth: hasStarted(plan, today) ? plan.firstDueMonth : fields.firstDueMonth,
        finalAmountSatang: isPriceUnchanged ? plan.finalAmountSatang : null,
    });
}

/**
 * Creates a plan, or updates the one with `values.id`, and resolves to its id. `values` is
 * `{ name, amountSatang (per instalment), totalCount, initialPaidCount?, dueDay, pocketId?, payingPocketId?,
 * counterparty?, remindDaysBefore?, isPreviousUnpaid?, isIncludedInDebt? }`.
 * `isIncludedInDebt` says that the amount owed on `pocketId` contains a new plan's remaining instalments.
 */
export async function savePlan(services, values) {
    const today = getToday(services);
    const commitmentFields = parseCommitmentFields(values);
    const totalCount = parseTotalCount(values.totalCount);
    const initialPaidCount = parsePaidCount(values.initialPaidCount ?? 0);
    assertPaidWithinTotal(initialPaidCount, totalCount);

    return services.database.write(async (sql) => {
        const fields = {
            ...commitmentFields,
            totalCount,
            initialPaidCount,
            firstDueMonth: getFirstDueMonth({ ...values, ...commitmentFields }, today),
            payingPocketId: await resolvePayingPocketId(sql, { ...values, ...commitmentFields }),
        };
        if (values.id) {
            await updatePlan(sql, values.id, fields, today);
            return values.id;
        }
        const id = services.crypto.createId();
        await plansTable.insert(sql, { ...fields, id, createdAt: services.clock.now() });
        if (values.isIncludedInDebt) {
            await removePrincipalFromDebt(sql, fields);
        }
        await checkPlanAgainstPurchases(sql, id);
        return id;
    });
}

/** The transactions that paid the plan are not deleted. */
export function deletePlan(services, planId) {
    return services.database.write((sql) => plansTable.remove(sql, planId));
}

function getScheduleStartingOn(date) {
    return { dueDay: getDayOfMonth(date), firstDueMonth: getMonth(date) };
}

/**
 * Attaches an inactive plan to the pending transaction that is its first instalment. The last instalment includes the
 * rounding remainder, so that the plan adds up to `totalSatang`.
 */
export async function proposePlan(services, sql, { transactionId, name, totalCount, totalSatang }) {
    const { amountSatang } = await transactionsTable.findById(sql, transactionId);
    const finalAmountSatang = totalSatang - amountSatang * (parseTotalCount(totalCount) - 1);
    assertValidAmount(finalAmountSatang);
    const id = services.crypto.createId();
    await plansTable.insert(sql, {
        ...getScheduleStartingOn(getToday(services)),
        id,
        name,
        totalCount,
        amountSatang,
        finalAmountSatang,
        proposedByTransactionId: transactionId,
        isDebtReconciled: false,
        createdAt: services.clock.now(),
    });
    await checkPlanAgainstPurchases(sql, id);
}

/** The inactive plan that the transaction proposes, or null. */
export function getProposedPlan(services, transactionId) {
    return services.database.read((sql) => selectProposedPlan(sql, transactionId));
}

/** Starts the plan that a just-confirmed transaction proposed, if any, with that transaction's final values. */
export async function activateProposedPlan(services, sql, transactionId) {
    const plan = await selectProposedPlan(sql, transactionId);
    if (!plan) return;

    const { direction, amountSatang, occurredAt, pocketId } = await transactionsTable.findById(sql, transactionId);
    if (direction !== 'out') {
        await plansTable.remove(sql, plan.id);
        return;
    }
    const dueDate = toBangkokDate(occurredAt);
    await plansTable.update(sql, plan.id, {
        ...getScheduleStartingOn(dueDate),
        amountSatang,
        finalAmountSatang: amountSatang === plan.amountSatang ? plan.finalAmountSatang : null,
        pocketId,
        payingPocketId: await resolvePayingPocketId(sql, { pocketId }),
        proposedByTransactionId: null,
    });
    await ticksTable.insert(sql, {
        id: services.crypto.createId(),
        planId: plan.id,
        dueDate,
        method: 'activated',
        transactionId,
        createdAt: services.clock.now(),
    });
}
