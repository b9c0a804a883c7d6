import {
    insertRejectedMatch,
    selectCandidate,
    selectCandidatesNearestInAmount,
    selectCandidatesWithinBounds,
} from '../database/paymentCandidateQueries';
import { pocketsTable } from '../database/tables';
import { DAY_MS, getDayEnd } from '../rules/dates';
import {
    canPayDue,
    findMatchingDue,
    getMatchBounds,
    isAwaitingPayment,
    isOfferedOnTick,
    isSuggestedPayment,
} from '../rules/dueMatching';
import { getToday } from './cycleService';
import { getDue, loadDueState } from './dueService';

const MAX_CANDIDATE_COUNT = 20;
const CANDIDATE_MAX_AGE_MS = 45 * DAY_MS;

async function loadMatchingPayments(sql, { due, cycle, isMatch }) {
    const bounds = { ...getMatchBounds(due, cycle), toPocketId: due.toPocketId };
    const candidates = await selectCandidatesWithinBounds(sql, bounds);
    return candidates.filter((candidate) => isMatch(candidate, due, cycle));
}

/** The dues that are deducted twice: a counted transaction matches each, but is not linked to it. */
export async function loadDoubleCountedDues(sql, { dues, cycle, date }) {
    const canHaveMatch = (due) => isAwaitingPayment(due) && getMatchBounds(due, cycle).startAt <= getDayEnd(date);
    const matchedDues = new Set();
    for (const due of dues.filter(canHaveMatch)) {
        const payments = await loadMatchingPayments(sql, { due, cycle, isMatch: isSuggestedPayment });
        for (const payment of payments) {
            if (payment.status !== 'pending') matchedDues.add(findMatchingDue(payment, dues, cycle));
        }
    }
    return [...matchedDues];
}

/** `{ transactionId, due }` with the due that the transaction appears to pay, or null. */
export function findDueForTransaction(services, transactionId) {
    return services.database.read(async (sql) => {
        const candidate = await selectCandidate(sql, transactionId);
        if (!candidate) return null;
        const { dues, cycle } = await loadDueState(sql, getToday(services));
        const due = findMatchingDue(candidate, dues, cycle);
        return due && { transactionId, due };
    });
}

/** The ways to tick a due: `suggestions`, `candidates` to link manually, and the `payingPocket` or null. */
export function getTickOptions(services, dueKey) {
    return services.database.read(async (sql) => {
        const { dues, cycle } = await loadDueState(sql, getToday(services));
        const due = getDue(dues, dueKey);
        const { amountSatang, startAt } = getMatchBounds(due, cycle);
        const nearestCandidates = await selectCandidatesNearestInAmount(sql, {
            amountSatang,
            startAt: Math.min(startAt, services.clock.now() - CANDIDATE_MAX_AGE_MS),
            limit: MAX_CANDIDATE_COUNT,
        });
        return {
            due,
            payingPocket: await pocketsTable.findById(sql, due.payingPocketId),
            suggestions: await loadMatchingPayments(sql, { due, cycle, isMatch: isOfferedOnTick }),
            candidates: nearestCandidates.filter((candidate) => canPayDue(candidate, due)),
        };
    });
}

/** Stops suggesting the transactions. They can still be linked manually. */
export function rejectMatches(services, transactionIds) {
    return services.database.write(async (sql) => {
        for (const transactionId of transactionIds) {
            await insertRejectedMatch(sql, transactionId);
        }
    });
}
