import { billsTable, plansTable } from './tables';

/**
 * Each tick has its payment's `paidSatang` and `paidAt`, and `isPlaceholder`: the tick created the payment, and no
 * slip or bank alert has been merged into it since.
 */
async function selectTicks(sql) {
    const rows = await sql.getAll(
        `SELECT ticks.*, amountSatang AS paidSatang, occurredAt AS paidAt,
                method = 'recorded'
                    AND NOT EXISTS (SELECT 1 FROM evidence WHERE transactionId = transactions.id) AS isPlaceholder
         FROM ticks LEFT JOIN transactions ON transactions.id = ticks.transactionId`,
    );
    return rows.map((row) => ({ ...row, isPlaceholder: row.isPlaceholder === 1 }));
}

function selectAllocations(sql) {
    return sql.getAll(
        `SELECT allocations.*, pockets.name AS toPocketName
         FROM allocations JOIN pockets ON pockets.id = toPocketId ORDER BY allocations.createdAt, allocations.rowid`,
    );
}

function selectActivePlans(sql) {
    return sql.getAll(
        `SELECT plans.*, pockets.name AS payLaterPocketName
         FROM plans LEFT JOIN pockets ON pockets.id = pocketId AND kind = 'paylater'
         WHERE proposedByTransactionId IS NULL ORDER BY plans.createdAt, plans.rowid`,
    );
}

/** Every bill, active plan and allocation, each with its `ticks`. */
export async function selectCommitments(sql) {
    const bills = await billsTable.select(sql, 'ORDER BY createdAt, rowid');
    const plans = await selectActivePlans(sql);
    const allocations = await selectAllocations(sql);
    const ticks = await selectTicks(sql);
    const attachTicks = (records, foreignKey) =>
        records.map((record) => ({ ...record, ticks: ticks.filter((tick) => tick[foreignKey] === record.id) }));

    return {
        bills: attachTicks(bills, 'billId'),
        plans: attachTicks(plans, 'planId'),
        allocations: attachTicks(allocations, 'allocationId'),
    };
}

export async function selectProposedPlan(sql, transactionId) {
    const [plan] = await plansTable.select(sql, 'WHERE proposedByTransactionId = ?', [transactionId]);
    return plan ?? null;
}

/** Every plan, active or proposed, with `purchasedAt`: the time of the instalment that proposed it, or `createdAt`. */
export async function selectPlansWithPurchaseTime(sql) {
    const rows = await sql.getAll(
        `SELECT plans.*, COALESCE(occurredAt, plans.createdAt) AS purchasedAt
         FROM plans LEFT JOIN ticks ON planId = plans.id AND method = 'activated'
         LEFT JOIN transactions ON transactions.id = COALESCE(proposedByTransactionId, ticks.transactionId)`,
    );
    return rows.map(plansTable.decodeRow);
}

export async function markPlanDebtsReconciled(sql, pocketId) {
    await sql.run('UPDATE plans SET isDebtReconciled = 1 WHERE pocketId = ?', [pocketId]);
}

/** The raw rows of the charges that ticks added for the payment `transactionId`, except those with a slip or alert. */
export function selectTickCharges(sql, transactionId) {
    return sql.getAll(
        `SELECT * FROM transactions WHERE id IN (SELECT chargeTransactionId FROM ticks WHERE transactionId = ?)
         AND NOT EXISTS (SELECT 1 FROM evidence WHERE transactionId = transactions.id)`,
        [transactionId],
    );
}
