/** Ticking a due links or creates exactly one payment. Each function takes the due's key (rules/dues.js). */
import { selectCandidate } from '../database/paymentCandidateQueries';
import { loadPocketBalance } from '../database/pocketQueries';
import { allocationsTable, billsTable, plansTable, ticksTable, transactionsTable } from '../database/tables';
import { AppError } from '../rules/AppError';
import { canPayDue } from '../rules/dueMatching';
import { canLinkPayment, isStatement } from '../rules/dues';
import { sumOpenCardCharges } from '../rules/leftToSpend';
import { assertValidAmount } from '../rules/money';
import { addLockedFields } from '../rules/paymentFields';
import { assertDifferentPockets } from '../rules/pockets';
import { getToday } from './cycleService';
import { getDue, loadDueState } from './dueService';
import { confirmPending, insertTransaction, removeTransaction } from './ledgerWrites';

const STORAGE_BY_KIND = {
    bill: { table: billsTable, foreignKey: 'billId', payingPocketColumn: 'pocketId' },
    plan: { table: plansTable, foreignKey: 'planId', payingPocketColumn: 'payingPocketId' },
    allocation: { table: allocationsTable, foreignKey: 'allocationId', payingPocketColumn: 'fromPocketId' },
};

const BILL_EXPENSE_FIELDS = { direction: 'out', categoryId: 'bills' };

/** The route is locked, so that a slip or alert merged in later cannot turn the transfer into an expense. */
function getTransferFields({ toPocketId }, lockedFields = []) {
    return {
        direction: 'transfer',
        toPocketId,
        categoryId: 'transfer',
        lockedFields: addLockedFields({ lockedFields }, ['direction', 'toPocketId']),
    };
}

function writeDue(services, dueKey, task) {
    return services.database.write(async (sql) => {
        const { dues } = await loadDueState(sql, getToday(services));
        return task(sql, getDue(dues, dueKey), dues);
    });
}

function createAlreadyTickedError(due) {
    return new AppError('ticks.errors.alreadyTicked', `The ${due.kind} already has a tick for ${due.dueDate}`);
}

function insertTick(services, sql, due, fields) {
    return ticksTable.insert(sql, {
        id: services.crypto.createId(),
        [STORAGE_BY_KIND[due.kind].foreignKey]: due.commitmentId,
        dueDate: due.dueDate,
        createdAt: services.clock.now(),
        ...fields,
    });
}

/** The part of a transfer to a card or pay-later pocket that exceeds the debt recorded in that pocket. */
async function loadUnrecordedDebtSatang(sql, { due, dues, payment }) {
    if (isStatement(due)) {
        const card = await loadPocketBalance(sql, due.toPocketId);
        return Math.min(payment.amountSatang, card.balanceSatang - sumOpenCardCharges(due, dues));
    }
    return due.kind === 'plan' && payment.direction === 'transfer' ? payment.amountSatang : 0;
}

/** Unrecorded debt is charged to its pocket. Otherwise paying it would leave a credit that looks spendable. */
async function insertPaidTick(services, sql, { due, dues, ...tickFields }) {
    const payment = await transactionsTable.findById(sql, tickFields.transactionId);
    const chargeSatang = await loadUnrecordedDebtSatang(sql, { due, dues, payment });
    const charge = {
        ...BILL_EXPENSE_FIELDS,
        pocketId: payment.toPocketId,
        amountSatang: chargeSatang,
        occurredAt: payment.occurredAt,
        counterparty: due.name,
    };
    const chargeTransactionId = chargeSatang > 0 ? await insertTransaction(services, sql, charge) : null;
    await insertTick(services, sql, due, { ...tickFields, chargeTransactionId });
}

async function removeTick(services, sql, tick) {
    await ticksTable.remove(sql, tick.id);
    if (tick.chargeTransactionId) {
        await removeTransaction(services, sql, tick.chargeTransactionId);
    }
    if (tick.isPlaceholder) {
        await removeTransaction(services, sql, tick.transactionId);
    }
    if (tick.expenseCategoryId) {
        const expenseFields = { direction: 'out', toPocketId: null, categoryId: tick.expenseCategoryId };
        await transactionsTable.update(sql, tick.transactionId, expenseFields);
    }
}

/**
 * Ticks the due with an existing transaction, which it confirms if pending. It replaces a payment that an earlier
 * tick recorded. An expense that pays a statement or an allocation becomes a transfer to that pocket.
 * Resolves to the `pocketChanges` that undoConfirmation takes.
 */
export function linkPayment(services, dueKey, transactionId) {
    return writeDue(services, dueKey, async (sql, due, dues) => {
        const candidate = await selectCandidate(sql, transactionId);
        if (!canLinkPayment(due)) throw createAlreadyTickedError(due);
        if (!candidate || !canPayDue(candidate, due)) {
            throw new AppError('ticks.errors.notLinkable', `Transaction ${transactionId} cannot pay the ${due.kind}`);
        }
        if (due.tick) await removeTick(services, sql, due.tick);
        const pocketChanges = (await confirmPending(services, sql, transactionId)) ?? [];

        const payment = await transactionsTable.findById(sql, transactionId);
        const { direction, categoryId, counterparty } = payment;
        const needsConversion = direction === 'out' && due.toPocketId !== null;
        if (needsConversion) {
            await transactionsTable.update(sql, transactionId, getTransferFields(due, payment.lockedFields));
        }
        // Storing the printed name lets next month's slip be suggested.
        if (due.kind !== 'allocation' && due.counterparty === '') {
            await STORAGE_BY_KIND[due.kind].table.update(sql, due.commitmentId, { counterparty });
        }
        const expenseCategoryId = needsConversion ? categoryId : null;
        await insertPaidTick(services, sql, { due, dues, method: 'linked', transactionId, expenseCategoryId });
        return pocketChanges;
    });
}

/** Ticks the due with a new payment. `overrides` may give another `amountSatang` or paying `pocketId`. */
export function recordPayment(services, dueKey, overrides = {}) {
    return writeDue(services, dueKey, async (sql, due, dues) => {
        const { amountSatang = due.amountSatang, pocketId = due.payingPocketId } = overrides;
        if (due.tick) throw createAlreadyTickedError(due);
        if (!pocketId) throw new AppError('ticks.errors.pocketMissing', 'pocketId is required to record a payment');
        assertValidAmount(amountSatang);
        assertDifferentPockets(pocketId, due.toPocketId);

        const transactionId = await insertTransaction(services, sql, {
            ...(due.toPocketId ? getTransferFields(due) : BILL_EXPENSE_FIELDS),
            pocketId,
            amountSatang,
            counterparty: due.counterparty || due.name,
        });
        if (!due.payingPocketId) {
            const { table, payingPocketColumn } = STORAGE_BY_KIND[due.kind];
            await table.update(sql, due.commitmentId, { [payingPocketColumn]: pocketId });
        }
        await insertPaidTick(services, sql, { due, dues, method: 'recorded', transactionId });
    });
}

/** `method` is 'inBalance' (paid, and the balance already shows it) or 'skipped'. */
export function tickWithoutPayment(services, dueKey, method) {
    return writeDue(services, dueKey, async (sql, due) => {
        if (due.tick) throw createAlreadyTickedError(due);
        await insertTick(services, sql, due, { method });
    });
}

/** Reopens the due. What the tick itself recorded is deleted; a linked transaction stays. */
export function untickDue(services, dueKey) {
    return writeDue(services, dueKey, async (sql, due) => {
        if (due.tick) await removeTick(services, sql, due.tick);
    });
}
