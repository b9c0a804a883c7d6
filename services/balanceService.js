import { selectCommitments } from '../database/commitmentQueries';
import {
    selectLastTransactionAt,
    selectNetChangeSatang,
    selectPendingOfPocket,
    selectPocketBalances,
} from '../database/pocketQueries';
import { pocketsTable } from '../database/tables';
import { getPlanProgress } from '../rules/commitments';
import { MINUTE_MS } from '../rules/dates';
import { sumSatang } from '../rules/money';
import { getBalanceTimestamp, subtractPlanPrincipal } from '../rules/pockets';
import { getRecord } from './dueService';

export async function loadPocketBalance(sql, pocketId) {
    return getRecord(await selectPocketBalances(sql), pocketId);
}

async function loadPlanPrincipalSatang(sql, pocketId) {
    const { plans } = await selectCommitments(sql);
    const pocketPlans = plans.filter((plan) => plan.pocketId === pocketId);
    return sumSatang(pocketPlans, (plan) => getPlanProgress(plan).remainingSatang);
}

/**
 * Makes the pocket's derived balance equal `balanceSatang`. When the balance does not include the pending
 * transactions, the timestamp moves to just before the earliest of them, so that confirming them moves the balance.
 */
export async function anchorBalance(services, sql, { pocketId, balanceSatang, includesPending = true }) {
    const now = services.clock.now();
    const lastTransactionAt = await selectLastTransactionAt(sql, pocketId, { startAt: now - MINUTE_MS, endAt: now });
    const { earliestAt } = await selectPendingOfPocket(sql, pocketId);
    const typedAt = getBalanceTimestamp(now, lastTransactionAt);
    const balanceAsOf = includesPending || earliestAt === null ? typedAt : Math.min(typedAt, earliestAt - 1);
    const openingBalanceSatang = balanceSatang - (await selectNetChangeSatang(sql, pocketId, balanceAsOf));
    await pocketsTable.update(sql, pocketId, { openingBalanceSatang, balanceAsOf });
}

/** The pocket, and what the balance form must ask about: its pending transactions and its plans' principal. */
export function getBalanceQuestions(services, pocketId) {
    return services.database.read(async (sql) => ({
        pocket: await loadPocketBalance(sql, pocketId),
        pendingCount: (await selectPendingOfPocket(sql, pocketId)).count,
        planPrincipalSatang: await loadPlanPrincipalSatang(sql, pocketId),
    }));
}

/** "Set balance to match my bank". Debt is a negative `balanceSatang`; `includesPlans` says it contains the plans. */
export function setPocketBalance(services, { pocketId, balanceSatang, includesPending, includesPlans = false }) {
    return services.database.write(async (sql) => {
        const netBalanceSatang = includesPlans
            ? -subtractPlanPrincipal(-balanceSatang, await loadPlanPrincipalSatang(sql, pocketId))
            : balanceSatang;
        await anchorBalance(services, sql, { pocketId, balanceSatang: netBalanceSatang, includesPending });
    });
}
