import {
    hasTransactions,
    loadPocketBalance,
    reassignPocketCommitments,
    selectPendingOfPocket,
    selectPocketCommitmentNames,
} from '../database/pocketQueries';
import { pocketsTable } from '../database/tables';
import { getTranslator } from '../locales/i18n';
import { AppError } from '../rules/AppError';
import { MAX_AMOUNT_SATANG } from '../rules/money';
import { assertDifferentPockets } from '../rules/pockets';
import { insertTransaction } from './ledgerWrites';

async function loadDeletionImpact(sql, pocketId) {
    return {
        pocket: await loadPocketBalance(sql, pocketId),
        pendingCount: (await selectPendingOfPocket(sql, pocketId)).length,
        commitmentNames: await selectPocketCommitmentNames(sql, pocketId),
    };
}

/** What must be settled before the pocket can be deleted: its balance, pending transactions and commitments. */
export function getDeletionImpact(services, pocketId) {
    return services.database.read((sql) => loadDeletionImpact(sql, pocketId));
}

function getClosingFields({ id, balanceSatang }, balancePocketId) {
    if (!balancePocketId) {
        return {
            direction: balanceSatang > 0 ? 'out' : 'in',
            pocketId: id,
            purpose: 'adjustment',
            categoryId: 'other',
        };
    }
    const [pocketId, toPocketId] = balanceSatang > 0 ? [id, balancePocketId] : [balancePocketId, id];
    return { direction: 'transfer', pocketId, toPocketId, categoryId: 'transfer' };
}

/** A balance can exceed the largest amount of one transaction, so it may take several. */
async function clearBalance(services, sql, pocket, balancePocketId) {
    const counterparty = getTranslator(services)('pockets.deletion.closingEntry', { name: pocket.name });
    const fields = { ...getClosingFields(pocket, balancePocketId), counterparty };
    for (let satang = Math.abs(pocket.balanceSatang); satang > 0; satang -= MAX_AMOUNT_SATANG) {
        await insertTransaction(services, sql, { ...fields, amountSatang: Math.min(satang, MAX_AMOUNT_SATANG) });
    }
}

/**
 * A non-zero balance moves to `balancePocketId`, or is written off when `isWrittenOff` is set. Commitments move to
 * `commitmentPocketId`. A pocket with transactions is archived, which keeps its history and account aliases.
 */
export function deletePocket(
    services,
    { pocketId, balancePocketId = null, isWrittenOff = false, commitmentPocketId = null },
) {
    return services.database.write(async (sql) => {
        const { pocket, pendingCount } = await loadDeletionImpact(sql, pocketId);
        assertDifferentPockets(pocketId, balancePocketId);
        assertDifferentPockets(pocketId, commitmentPocketId);
        if (pendingCount > 0) {
            throw new AppError(
                'pockets.errors.hasPending',
                `Pocket ${pocketId} has ${pendingCount} pending transactions`,
            );
        }
        if (pocket.balanceSatang !== 0 && !balancePocketId && !isWrittenOff) {
            throw new AppError(
                'pockets.errors.hasBalance',
                'A non-zero balance requires balancePocketId or isWrittenOff',
            );
        }

        await clearBalance(services, sql, pocket, balancePocketId);
        await reassignPocketCommitments(sql, pocketId, commitmentPocketId);
        if (await hasTransactions(sql, pocketId)) {
            await pocketsTable.update(sql, pocketId, { isArchived: true });
        } else {
            await pocketsTable.remove(sql, pocketId);
        }
    });
}
