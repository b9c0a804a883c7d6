/**
 * The one definition of how counted transactions add up. A `range` is `{ startAt, endAt }`, both inclusive.
 * Every result row has these totals:
 * - spendingSatang: paid from personal pockets, with fees. An own transfer adds only its fee.
 * - returnedSatang: refunds and repayments received in personal pockets.
 * - incomeSatang: other deposits into personal pockets, plus draws. Money paid into a card is never income.
 * - salesSatang: deposits into business pockets, less refunds paid to customers.
 * - costsSatang: paid from business pockets, with fees, less refunds received and repayments of the business's bills.
 * - drawsSatang: transfers from a business pocket to a personal one.
 * Adjustments enter no total. Unreviewed history without a pocket is personal.
 */
import { getDayStart } from '../rules/dates';

const IS_BUSINESS = 'COALESCE(pocket.isBusiness, 0) = 1';
const IS_PERSONAL = 'COALESCE(pocket.isBusiness, 0) = 0';
const IS_PAYMENT = "direction = 'out' AND purpose != 'adjustment'";
const IS_REFUND_PAID = "direction = 'out' AND purpose = 'refund'";
const IS_MONEY_RETURNED = "direction = 'in' AND purpose IN ('refund', 'repayment')";
// A friend repays a personal bill into a business pocket when the user's one PromptPay ID belongs to that pocket.
const IS_COST_RETURNED = `${IS_MONEY_RETURNED} AND (purpose = 'refund' OR transactions.rowid IN (
    SELECT repayment.rowid FROM shareRepayments
    JOIN transactions AS repayment ON repayment.id = shareRepayments.transactionId
    JOIN splitShares ON splitShares.id = shareRepayments.shareId
    JOIN splits ON splits.id = splitShares.splitId
    JOIN transactions AS expense ON expense.id = splits.expenseId
    CROSS JOIN pockets AS expensePocket ON expensePocket.id = expense.pocketId
    WHERE expensePocket.isBusiness = 1
))`;
const IS_DEPOSIT = "direction = 'in' AND purpose = 'general' AND COALESCE(pocket.kind, '') NOT IN ('card', 'paylater')";
const IS_DRAW = "direction = 'transfer' AND pocket.isBusiness = 1 AND toPocket.isBusiness = 0";
const IS_INCOME = `((${IS_DEPOSIT} AND ${IS_PERSONAL}) OR (${IS_DRAW}))`;
const FEE = "IIF(direction = 'in', 0, feeSatang)";

function toAmountExpression(condition) {
    return `IIF(${condition}, amountSatang, 0)`;
}

const EXPRESSIONS_BY_TOTAL = {
    spendingSatang: `IIF(${IS_PERSONAL}, ${toAmountExpression(IS_PAYMENT)} + ${FEE}, 0)`,
    returnedSatang: toAmountExpression(`${IS_MONEY_RETURNED} AND ${IS_PERSONAL}`),
    incomeSatang: toAmountExpression(IS_INCOME),
    salesSatang: `IIF(${IS_BUSINESS}, ${toAmountExpression(IS_DEPOSIT)} - ${toAmountExpression(IS_REFUND_PAID)}, 0)`,
    costsSatang: `IIF(${IS_BUSINESS}, ${toAmountExpression(`${IS_PAYMENT} AND NOT (${IS_REFUND_PAID})`)} + ${FEE}
        - ${toAmountExpression(IS_COST_RETURNED)}, 0)`,
    drawsSatang: toAmountExpression(IS_DRAW),
};

const TOTAL_COLUMNS = Object.entries(EXPRESSIONS_BY_TOTAL)
    .map(([totalName, expression]) => `COALESCE(SUM(${expression}), 0) AS ${totalName}`)
    .join(', ');

const COUNTED_TRANSACTIONS = `transactions INDEXED BY transactions_for_flows
    LEFT JOIN pockets AS pocket ON pocket.id = pocketId
    LEFT JOIN pockets AS toPocket ON toPocket.id = toPocketId
    WHERE status != 'pending'`;

const BANGKOK_SECONDS = `(occurredAt - (${getDayStart('1970-01-01')})) / 1000`;

/** The totals of a period without transactions. */
export const EMPTY_FLOW_TOTALS = Object.fromEntries(Object.keys(EXPRESSIONS_BY_TOTAL).map((name) => [name, 0]));

function selectGroupedFlows(sql, { startAt, endAt }, keyColumn) {
    return sql.getAll(
        `SELECT ${keyColumn}, ${TOTAL_COLUMNS} FROM ${COUNTED_TRANSACTIONS} AND occurredAt BETWEEN ? AND ?
         GROUP BY 1 ORDER BY 1`,
        [startAt, endAt],
    );
}

export function selectFlowTotals(sql, { startAt, endAt }) {
    return sql.getFirst(`SELECT ${TOTAL_COLUMNS} FROM ${COUNTED_TRANSACTIONS} AND occurredAt BETWEEN ? AND ?`, [
        startAt,
        endAt,
    ]);
}

/** One row for each Bangkok `date` that has a transaction. */
export function selectFlowsByDay(sql, range) {
    return selectGroupedFlows(sql, range, `date(${BANGKOK_SECONDS}, 'unixepoch') AS date`);
}

export function selectFlowsByCategory(sql, range) {
    return selectGroupedFlows(sql, range, 'categoryId');
}

/** A transfer belongs to the row of its source `pocketId`. */
export function selectFlowsByPocket(sql, range) {
    return selectGroupedFlows(sql, range, 'pocketId');
}

/** `{ occurredAt, source }` of the earliest personal income, or null. */
export function selectFirstIncome(sql) {
    return sql.getFirst(
        `SELECT occurredAt, source FROM ${COUNTED_TRANSACTIONS} AND ${IS_INCOME} ORDER BY occurredAt LIMIT 1`,
    );
}
