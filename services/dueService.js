import { selectCommitments } from '../database/commitmentQueries';
import { getCycleForDate } from '../rules/cycles';
import { getDueId, listDues } from '../rules/dues';
import { getRecord } from '../rules/lookups';
import { loadPaySchedule } from './cycleService';

/** The cycle that contains `date`, with every commitment and its dues (rules/dues.js). */
export async function loadDueState(sql, date) {
    const schedule = await loadPaySchedule(sql);
    const commitments = await selectCommitments(sql);
    const cycle = getCycleForDate(date, schedule);
    return { date, schedule, cycle, ...commitments, dues: listDues(commitments, cycle, schedule) };
}

export function getDue(dues, dueKey) {
    return getRecord(dues, getDueId(dueKey), getDueId);
}
