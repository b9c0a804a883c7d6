import { createStore } from 'zustand/vanilla';
import { incomeSourcesTable } from '../../database/tables';
import { createLocalReminders, INITIAL_REMINDER_STATE } from '../../dev/standIns/createLocalReminders';
import { SATANG_PER_BAHT } from '../../rules/money';
import { saveBill } from '../../services/billService';
import { getBudgetSummary } from '../../services/budgetService';
import { savePlan } from '../../services/planService';
import { savePocket } from '../../services/pocketService';
import { insertTestTransaction, parseBangkokTime, toSatang } from './testServices';

export const LAST_WORKING_DAY = { payDays: [31], usesPreviousWorkingDay: true };

/** A null `balanceBaht` skips the balance. Like the other `add…` functions, it resolves to the id. */
export function addPocket(services, balanceBaht, fields) {
    const balanceSatang = balanceBaht === null ? null : toSatang(balanceBaht);
    return savePocket(services, { name: 'K PLUS', kind: 'bank', balanceSatang, ...fields });
}

export function addBill(services, baht, fields) {
    return saveBill(services, { name: 'Rent', amountSatang: toSatang(baht), dueDay: 20, ...fields });
}

/** Ten instalments of 800 baht with four paid, unless `fields` says otherwise. */
export function addPlan(services, fields) {
    const defaults = { name: 'Phone', amountSatang: toSatang(800), totalCount: 10, initialPaidCount: 4, dueDay: 15 };
    return savePlan(services, { ...defaults, ...fields });
}

export async function addSalary(services, fields) {
    const salary = { id: services.crypto.createId(), kind: 'salary', name: 'Salary', createdAt: services.clock.now() };
    await services.database.write((sql) => incomeSourcesTable.insert(sql, { ...salary, ...fields }));
    return salary.id;
}

/** `time` is Bangkok wall-clock text and defaults to now. */
export async function addTransaction(services, baht, { time, ...fields }) {
    const occurredAt = time ? parseBangkokTime(time) : services.clock.now();
    return (await insertTestTransaction(services, { amountSatang: toSatang(baht), occurredAt, ...fields })).id;
}

export async function getLeftBaht(services) {
    return (await getBudgetSummary(services)).leftSatang / SATANG_PER_BAHT;
}

export async function listReservedDates(services) {
    return (await getBudgetSummary(services)).reservations.map(({ dueDate }) => dueDate);
}

/** The earliest open due of a bill, plan or allocation. */
export async function getOpenDue(services, commitmentId) {
    const { dues } = await getBudgetSummary(services);
    return dues.find((due) => due.commitmentId === commitmentId && !due.tick);
}

/** The local Reminders, with `listScheduled()` added. */
export function createTestReminders(state = { permission: 'granted' }) {
    const store = createStore(() => ({ ...INITIAL_REMINDER_STATE, ...state }));
    return { ...createLocalReminders(store), listScheduled: () => store.getState().reminders };
}
