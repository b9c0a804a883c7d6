import { selectCommitments } from '../database/commitmentQueries';
import { billsTable } from '../database/tables';
import { getFirstDueMonth, getPlanProgress, hasStarted, parseCommitmentFields } from '../rules/commitments';
import { findById, getRecord } from '../rules/lookups';
import { sumSatang } from '../rules/money';
import { assertDifferentPockets } from '../rules/pockets';
import { loadBudgetSummary } from './budgetService';
import { getToday } from './cycleService';

async function loadBill(sql, billId) {
    return getRecord((await selectCommitments(sql)).bills, billId);
}

/** What the Bills screen shows: the dues of bills, and each plan with its progress, pocket and dues. */
export function getBillsOverview(services) {
    return services.database.read(async (sql) => {
        const { cycle, dues, plans, pockets, reservations } = await loadBudgetSummary(sql, getToday(services));
        const billReservations = reservations.filter((due) => due.kind !== 'allocation');
        return {
            cycle,
            reservedSatang: sumSatang(billReservations, (due) => due.reservedSatang),
            billDues: dues.filter((due) => due.kind === 'bill'),
            plans: plans.map((plan) => ({
                ...plan,
                ...getPlanProgress(plan),
                pocket: findById(pockets, plan.pocketId),
                dues: dues.filter((due) => due.commitmentId === plan.id),
            })),
        };
    });
}

/**
 * Creates a bill, or updates the one with `values.id`, and resolves to its id. `values` is
 * `{ name, amountSatang, dueDay, pocketId?, cardPocketId?, counterparty?, remindDaysBefore?, isPreviousUnpaid? }`.
 */
export async function saveBill(services, values) {
    const today = getToday(services);
    const fields = { ...parseCommitmentFields(values), cardPocketId: values.cardPocketId ?? null };
    const firstDueMonth = getFirstDueMonth({ ...values, ...fields }, today);
    assertDifferentPockets(fields.pocketId, fields.cardPocketId);

    return services.database.write(async (sql) => {
        if (values.id) {
            const bill = await loadBill(sql, values.id);
            await billsTable.update(sql, bill.id, hasStarted(bill, today) ? fields : { ...fields, firstDueMonth });
            return bill.id;
        }
        const id = services.crypto.createId();
        await billsTable.insert(sql, { ...fields, id, firstDueMonth, createdAt: services.clock.now() });
        return id;
    });
}

/** The transactions that paid the bill are not deleted. */
export function deleteBill(services, billId) {
    return services.database.write((sql) => billsTable.remove(sql, billId));
}
