import { selectCommitments } from '../database/commitmentQueries';
import { AppError } from '../rules/AppError';
import { getCycleForDate } from '../rules/cycles';
import { getDueId, listDues } from '../rules/dues';
import { loadPaySchedule } from './cycleService';

/** The cycle that contains `date`, with every commitment and its dues (rules/dues.js). */
export async function loadDueState(sql, date) {
    const schedule = await loadPaySchedule(sql);
    const commitments = await selectCommitments(sql);
    const cycle = getCycleForDate(date, schedule);
    return { date, schedule, cycle, ...commitments, dues: listDues(commitments, cycle, schedule) };
}

/** Returns the element of `records` with that `id`. Throws when another screen or task has deleted it. */
export function getRecord(records, id, getId = (record) => record.id) {
    const record = records.find((candidate) => getId(candidate) === id);
    if (!record) {
        throw new AppError('budget.errors.notFound', `No record has id ${id}`);
    }
    return record;
}

export function getDue(dues, dueKey) {
    return getRecord(dues, getDueId(dueKey), getDueId);
}
