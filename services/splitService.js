import { selectPayment } from '../database/paymentQueries';
import { selectActivePockets } from '../database/pocketQueries';
import { hasOpenQuestion } from '../database/reviewQueries';
import {
    selectRecentFriendNames,
    selectSharesOfSplit,
    selectSplitByExpense,
    selectSplitSummaries,
    selectUnlinkedTransactions,
} from '../database/splitQueries';
import { splitSharesTable, splitsTable, transactionsTable } from '../database/tables';
import { getTranslator } from '../locales/i18n';
import { AppError } from '../rules/AppError';
import { DAY_MS } from '../rules/dates';
import { sumSatang } from '../rules/money';
import { isSpendable } from '../rules/pockets';
import { getEarliestRepaymentAt } from '../rules/repayments';
import { divideBill, parseFriendNames } from '../rules/splits';
import { confirmPending, insertTransaction } from './ledgerWrites';
import { applyRepayment } from './paymentMatching';
import { findShareForPayment } from './splitSettlement';

const RECENT_FRIEND_COUNT = 8;
const SEARCHED_REPAYMENT_COUNT = 200;
const EXPENSE_CANDIDATE_COUNT = 10;
const EXPENSE_SEARCH_AGE_MS = 60 * DAY_MS;
// An older payment of the same amount is offered but not preselected: it is more likely to be a different one.
const EXPENSE_SUGGESTION_AGE_MS = 3 * DAY_MS;

export async function listSplits(services) {
    const splits = await services.database.read(selectSplitSummaries);
    return { splits, owedSatang: sumSatang(splits, (split) => split.owedSatang) };
}

/** Resolves to null for a deleted split. `requestSatang` is the QR's amount, and 0 once everyone has settled. */
export function getSplitDetail(services, splitId) {
    return services.database.read(async (sql) => {
        const split = await splitsTable.findById(sql, splitId);
        if (!split) return null;
        const shares = await selectSharesOfSplit(sql, splitId);
        return {
            ...split,
            shares,
            ownSatang: split.totalSatang - sumSatang(shares),
            requestSatang: Math.max(0, ...shares.map((share) => share.owedSatang)),
        };
    });
}

export function getSplitFormDefaults(services) {
    return services.database.read(async (sql) => {
        const pockets = await selectActivePockets(sql);
        return {
            pocketId: pockets.find(isSpendable)?.id ?? null,
            hasPockets: pockets.length > 0,
            paidAt: services.clock.now(),
            recentFriendNames: await selectRecentFriendNames(sql, RECENT_FRIEND_COUNT),
        };
    });
}

async function loadExpenseCandidates(services, sql, totalSatang) {
    if (totalSatang === null) return { totalSatang, expenses: [], suggestedId: null };
    const now = services.clock.now();
    const expenses = await selectUnlinkedTransactions(sql, {
        direction: 'out',
        amountSatang: totalSatang,
        sinceAt: now - EXPENSE_SEARCH_AGE_MS,
        limit: EXPENSE_CANDIDATE_COUNT,
    });
    const suggestedExpense = expenses.find((expense) => now - expense.occurredAt <= EXPENSE_SUGGESTION_AGE_MS);
    return { totalSatang, expenses, suggestedId: suggestedExpense?.id ?? null };
}

/** The recorded payments that a split of `totalSatang` could link, and the id of the one to preselect, if any. */
export function listExpenseCandidates(services, totalSatang) {
    return services.database.read((sql) => loadExpenseCandidates(services, sql, totalSatang));
}

async function claimExpense(services, sql, { expenseId, totalSatang }) {
    const expense = await transactionsTable.findById(sql, expenseId);
    const isMatch = expense?.direction === 'out' && expense.amountSatang === totalSatang;
    if (!isMatch || (await selectSplitByExpense(sql, expenseId))) {
        throw new AppError(
            'splits.errors.paymentUnavailable',
            `${expenseId} is not an unlinked expense of totalSatang`,
        );
    }
    await confirmPending(services, sql, expenseId);
    return expenseId;
}

async function recordExpense(services, sql, { title, totalSatang, pocketId, paidAt = services.clock.now() }) {
    const t = getTranslator(services);
    const expenseId = await insertTransaction(services, sql, {
        direction: 'out',
        status: 'pending',
        amountSatang: totalSatang,
        occurredAt: paidAt,
        // Without a title the name stays empty, so that the bill's slip can supply it.
        counterparty: title,
        note: title ? '' : t('splits.untitled'),
        pocketId,
        proposedPocket: pocketId ? null : { name: t('pocketKinds.bank'), kind: 'bank' },
    });
    // Confirming applies the ledger's checks, which reject a future date.
    await confirmPending(services, sql, expenseId);
    return expenseId;
}

async function resolveExpenseId(services, sql, values) {
    const { suggestedId } = await loadExpenseCandidates(services, sql, values.totalSatang);
    const { expenseId = suggestedId, totalSatang } = values;
    return expenseId === null
        ? recordExpense(services, sql, values)
        : claimExpense(services, sql, { expenseId, totalSatang });
}

/** Friends often pay at the table, before the split is entered. Such a slip can be waiting as an assumed expense. */
async function applyEarlierRepayments(services, sql, splitId) {
    const [firstShare] = await selectSharesOfSplit(sql, splitId);
    const transactions = await selectUnlinkedTransactions(sql, {
        amountSatang: firstShare.amountSatang,
        sinceAt: getEarliestRepaymentAt(firstShare),
        limit: SEARCHED_REPAYMENT_COUNT,
    });
    for (const { id: transactionId } of transactions) {
        // Null for an alert that an earlier iteration merged into its slip.
        const payment = await selectPayment(sql, transactionId);
        const share = payment && (await findShareForPayment(sql, payment));
        if (share?.splitId === splitId && !(await hasOpenQuestion(sql, transactionId))) {
            await applyRepayment(services, sql, { shareId: share.id, transactionId });
        }
    }
}

/**
 * Resolves to the new split's id. It links and confirms the recorded payment `expenseId`, by default the suggested one.
 * A null `expenseId` records a payment at `paidAt` from `pocketId`, or from a new bank pocket when that is null too.
 * A null `ownSatang` splits equally.
 */
export async function createSplit(services, values) {
    const { totalSatang, ownSatang } = values;
    const typedTitle = values.title?.trim() ?? '';
    const friendNames = parseFriendNames(values.friendNames);
    const { shareSatang } = divideBill({ totalSatang, ownSatang, friendCount: friendNames.length });

    return services.database.write(async (sql) => {
        const expenseId = await resolveExpenseId(services, sql, { ...values, title: typedTitle });
        const expense = await transactionsTable.findById(sql, expenseId);
        const title = typedTitle || expense.counterparty || getTranslator(services)('splits.untitled');
        const split = { id: services.crypto.createId(), title, totalSatang, createdAt: services.clock.now() };
        await splitsTable.insert(sql, { ...split, expenseId });
        for (const friendName of friendNames) {
            const share = { id: services.crypto.createId(), splitId: split.id, friendName, amountSatang: shareSatang };
            await splitSharesTable.insert(sql, share);
        }
        await applyEarlierRepayments(services, sql, split.id);
        return split.id;
    });
}

/** The expense and the repayments are money that really moved, so they stay. */
export function deleteSplit(services, splitId) {
    return services.database.write((sql) => splitsTable.remove(sql, splitId));
}
