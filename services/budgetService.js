import { selectPocketBalances } from '../database/pocketQueries';
import { calculateLeftToSpend } from '../rules/leftToSpend';
import { getToday } from './cycleService';
import { loadDueState } from './dueService';

/** The results of loadDueState and calculateLeftToSpend, and the `pockets` with their balances. */
export async function loadBudgetSummary(sql, date) {
    const dueState = await loadDueState(sql, date);
    const pockets = await selectPocketBalances(sql);
    return { ...dueState, pockets, ...calculateLeftToSpend({ ...dueState, pockets }) };
}

/** A future `date` gives that day's figures if nothing is recorded until then, which widgets display. */
export function getBudgetSummary(services, { date = getToday(services) } = {}) {
    return services.database.read((sql) => loadBudgetSummary(sql, date));
}
