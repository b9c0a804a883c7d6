import { POCKET_KIND_ICONS } from '../config/pocketKinds';
import { selectFlowsByPocket } from '../database/flowQueries';
import { selectActivePockets, selectPocketBalances } from '../database/pocketQueries';
import { pocketsTable } from '../database/tables';
import { AppError } from '../rules/AppError';
import { parseDisplayName } from '../rules/displayName';
import { getRecord } from '../rules/lookups';
import { assertValidAmount } from '../rules/money';
import { toInstantRange } from '../rules/periods';
import { parseAccountSuffix } from '../rules/pockets';
import { reassignPendingTransactions } from './accountService';
import { writePocketBalance } from './balanceService';
import { loadCurrentCycle } from './cycleService';
import { assertFeature } from './premiumService';
import { searchTransactions } from './searchService';

const DETAIL_TRANSACTION_COUNT = 15;

export function listActivePockets(services) {
    return services.database.read(selectActivePockets);
}

/** The active pockets, each with its `balanceSatang` and this cycle's `spentSatang`, net of refunds. */
export function listPocketBalances(services) {
    return services.database.read(async (sql) => {
        const flows = await selectFlowsByPocket(sql, toInstantRange(await loadCurrentCycle(services, sql)));
        const spentByPocketId = new Map(
            flows.map((flow) => [flow.pocketId, flow.spendingSatang - flow.returnedSatang + flow.costsSatang]),
        );
        const pockets = await selectPocketBalances(sql);
        return pockets.map((pocket) => ({ ...pocket, spentSatang: Math.max(0, spentByPocketId.get(pocket.id) ?? 0) }));
    });
}

/** `{ pocket, transactions }`: one element of listPocketBalances and its latest transactions. */
export async function getPocketDetail(services, pocketId) {
    const pocket = getRecord(await listPocketBalances(services), pocketId);
    const { transactions } = await searchTransactions(services, { pocketId }, { limit: DETAIL_TRANSACTION_COUNT });
    return { pocket, transactions };
}

function parsePocketFields({ name, kind, bankCode, accountSuffix, budgetSatang = null, isBusiness, isSavings }) {
    if (!(kind in POCKET_KIND_ICONS)) {
        throw new AppError('errors.required', `kind "${kind}" is not a pocket kind`);
    }
    if (budgetSatang !== null) assertValidAmount(budgetSatang);
    const hasAccount = kind !== 'cash';
    return {
        name: parseDisplayName(name),
        kind,
        bankCode: hasAccount ? (bankCode ?? null) : null,
        accountSuffix: hasAccount ? parseAccountSuffix(accountSuffix) : null,
        budgetSatang,
        isBusiness: Boolean(isBusiness),
        isSavings: Boolean(isSavings),
    };
}

/**
 * Creates a pocket, or changes the given fields of the one with `id`, and resolves to its id. The fields are
 * `{ name, kind, bankCode?, accountSuffix?, budgetSatang?, isBusiness?, isSavings? }`. `balanceSatang`, negative for
 * debt, is the balance now; without it a new pocket starts at 0 and every transaction moves it.
 */
export function savePocket(services, { id, balanceSatang = null, ...values }) {
    return services.database.write(async (sql) => {
        const storedPocket = id ? getRecord(await selectActivePockets(sql), id) : null;
        const fields = parsePocketFields({ ...storedPocket, ...values });
        // Only turning the flag on needs premium, so that expiry never reclassifies money.
        if (fields.isBusiness && !storedPocket?.isBusiness) assertFeature(services, 'business');

        const pocketId = id ?? services.crypto.createId();
        if (storedPocket) {
            await pocketsTable.update(sql, pocketId, fields);
        } else {
            await pocketsTable.insert(sql, { ...fields, id: pocketId, createdAt: services.clock.now() });
        }
        await reassignPendingTransactions(services, sql);
        if (balanceSatang !== null) {
            await writePocketBalance(services, sql, { pocketId, balanceSatang });
        }
        return pocketId;
    });
}
