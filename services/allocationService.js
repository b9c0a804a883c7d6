import { allocationsTable } from '../database/tables';
import { parseDueDay } from '../rules/commitments';
import { getAllocationPayDay, listPayDaysOfCycle, listPayDaysOfMonth } from '../rules/dues';
import { findById } from '../rules/lookups';
import { assertValidAmount, sumSatang } from '../rules/money';
import { assertDifferentPockets } from '../rules/pockets';
import { loadBudgetSummary } from './budgetService';
import { getToday } from './cycleService';
import { loadDueState } from './dueService';

function describePayday(payDay, { schedule, cycle, allocations, dues, pockets }) {
    const salaries = schedule.salaries.filter((salary) => salary.payDays.includes(payDay));
    const lines = allocations
        .filter((allocation) => getAllocationPayDay(allocation, schedule) === payDay)
        .map((allocation) => ({
            ...allocation,
            payDay,
            toPocket: findById(pockets, allocation.toPocketId),
            due: dues.find((due) => due.commitmentId === allocation.id) ?? null,
        }));
    return {
        payDay,
        isCurrent: listPayDaysOfCycle(cycle, schedule).includes(payDay),
        salaryPocketId: salaries[0]?.pocketId ?? null,
        expectedSatang: sumSatang(salaries, (salary) => salary.expectedSatang ?? 0),
        allocatedSatang: sumSatang(lines),
        lines,
    };
}

/**
 * The current `cycle`, and the `paydays` of a month with their lines, the current one first. Only its lines have a
 * `due`.
 */
export function getSalarySplit(services) {
    return services.database.read(async (sql) => {
        const summary = await loadBudgetSummary(sql, getToday(services));
        const paydays = listPayDaysOfMonth(summary.schedule).map((payDay) => describePayday(payDay, summary));
        return {
            cycle: summary.cycle,
            paydays: [
                ...paydays.filter(({ isCurrent }) => isCurrent),
                ...paydays.filter(({ isCurrent }) => !isCurrent),
            ],
        };
    });
}

/** Creates a line, or updates the one with `id`, and resolves to its id. `payDay` defaults to the current cycle's. */
export async function saveAllocation(services, { id, payDay, amountSatang, fromPocketId = null, toPocketId }) {
    assertValidAmount(amountSatang);
    assertDifferentPockets(fromPocketId, toPocketId);

    return services.database.write(async (sql) => {
        const { cycle, schedule } = await loadDueState(sql, getToday(services));
        const fields = {
            payDay: parseDueDay(payDay ?? listPayDaysOfCycle(cycle, schedule)[0]),
            amountSatang,
            fromPocketId,
            toPocketId,
        };
        if (id) {
            await allocationsTable.update(sql, id, fields);
            return id;
        }
        const allocation = { ...fields, id: services.crypto.createId(), createdAt: services.clock.now() };
        await allocationsTable.insert(sql, allocation);
        return allocation.id;
    });
}

/** The transfers that paid the allocation are not deleted. */
export function deleteAllocation(services, allocationId) {
    return services.database.write((sql) => allocationsTable.remove(sql, allocationId));
}
