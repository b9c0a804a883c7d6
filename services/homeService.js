import { selectPendingSummary } from '../database/reviewQueries';
import { isSpendable } from '../rules/pockets';
import { countActiveReminders } from '../rules/reminders';
import { loadBudgetSummary } from './budgetService';
import { getToday } from './cycleService';
import { loadDoubleCountedDues } from './dueMatchService';
import { getReminderStatus } from './reminderService';
import { searchTransactions } from './searchService';

const UPCOMING_DUE_COUNT = 3;
const RECENT_TRANSACTION_COUNT = 5;

async function loadLedgerState(sql, date) {
    const summary = await loadBudgetSummary(sql, date);
    return {
        summary,
        pending: await selectPendingSummary(sql),
        doubleCountedDues: await loadDoubleCountedDues(sql, summary),
    };
}

/** A due after the cycle is listed only when its bill or plan has no earlier open due. */
function listUpcomingDues(dues, cycle) {
    const openDues = dues.filter((due) => !due.tick && due.kind !== 'allocation');
    const isFirstOfCommitment = (due) => due === openDues.find(({ commitmentId }) => commitmentId === due.commitmentId);
    return openDues
        .filter((due) => due.dueDate <= cycle.endDate || isFirstOfCommitment(due))
        .slice(0, UPCOMING_DUE_COUNT);
}

/** Everything that Home shows. `billBadgeCount` replaces the reminders that cannot be delivered as notifications. */
export async function getHomeOverview(services) {
    const today = getToday(services);
    const ledgerState = await services.database.read((sql) => loadLedgerState(sql, today));
    const { cycle, dues, pockets } = ledgerState.summary;
    const cycleFilters = { startDate: cycle.startDate, endDate: cycle.endDate };
    const { transactions } = await searchTransactions(services, cycleFilters, { limit: RECENT_TRANSACTION_COUNT });
    const canNotify = (await getReminderStatus(services)) === 'granted';

    return {
        ...ledgerState,
        isEmpty: pockets.length === 0 && dues.length === 0 && ledgerState.pending.count === 0,
        pocketsWithoutBalance: pockets.filter((pocket) => isSpendable(pocket) && pocket.balanceAsOf === null),
        upcomingDues: listUpcomingDues(dues, cycle),
        billBadgeCount: canNotify ? 0 : countActiveReminders(dues, today),
        recentTransactions: transactions,
    };
}
