import { deletePromptPayLink, selectPocketsWithAliases, selectPromptPayLink } from '../database/accountQueries';
import { repointReferences } from '../database/foreignKeys';
import { selectPendingPayments } from '../database/paymentQueries';
import { pocketAliasesTable, pocketsTable, transactionsTable } from '../database/tables';
import { compareAccounts, createParty } from '../rules/accounts';
import { getChangedFields } from '../rules/paymentFields';
import { findProposedPocket } from '../rules/pocketMatching';
import { findDuplicatePockets, getMergedPocketFields } from '../rules/pocketMerging';
import { deriveRouteFields, refreshTransaction } from './derivedFields';
import { assignAlerts, matchDeposit } from './paymentMatching';

async function rerouteTransaction(services, sql, transactionId) {
    // Rerouting an earlier transaction may have merged this one into it.
    if ((await transactionsTable.findById(sql, transactionId)) === null) return;
    await refreshTransaction(services, sql, transactionId);
    const remainingId = await assignAlerts(services, sql, transactionId, { keepsCountedIds: true });
    await matchDeposit(services, sql, remainingId);
}

/** Derives the route of each pending transaction again. Call it after any change to the pockets or their aliases. */
export async function reassignPendingTransactions(services, sql) {
    const pockets = await selectPocketsWithAliases(sql);
    const redirectedIds = [];
    for (const payment of await selectPendingPayments(sql)) {
        const { id, transaction, drafts } = payment;
        if (drafts.length > 0) {
            const routeChanges = getChangedFields(transaction, deriveRouteFields(services, payment, pockets));
            if ('direction' in routeChanges) {
                redirectedIds.push(id);
            } else {
                await transactionsTable.update(sql, id, routeChanges);
            }
        } else if (transaction.proposedPocket) {
            const pocket = findProposedPocket(transaction.proposedPocket, pockets);
            if (pocket) await transactionsTable.update(sql, id, { pocketId: pocket.id, proposedPocket: null });
        }
    }
    for (const transactionId of redirectedIds) {
        await rerouteTransaction(services, sql, transactionId);
    }
}

async function insertPromptPayAlias(services, sql, { promptPayId, pocketId }) {
    const { bankCode, mask, type } = createParty({ accountText: promptPayId });
    const alias = { bankCode, mask, type: type === 'wallet' ? 'wallet' : 'proxy' };
    const learnedAliases = await pocketAliasesTable.select(sql);
    for (const learned of learnedAliases.filter((candidate) => candidate.type === alias.type)) {
        if (compareAccounts(learned, alias) === 'same') await pocketAliasesTable.remove(sql, learned.id);
    }
    await pocketAliasesTable.insert(sql, { id: services.crypto.createId(), pocketId, ...alias, isPromptPayId: true });
}

/** Makes slips that pay `promptPayId` count as money received in `pocketId`. An empty value removes the link. */
export function linkPromptPayId(services, { promptPayId, pocketId }) {
    return services.database.write(async (sql) => {
        await deletePromptPayLink(sql);
        if (promptPayId && pocketId) await insertPromptPayAlias(services, sql, { promptPayId, pocketId });
        await reassignPendingTransactions(services, sql);
    });
}

/** `{ promptPayId, pocketId }`, or null. */
export function getPromptPayLink(services) {
    return services.database.read(selectPromptPayLink);
}

async function loadDuplicatePockets(sql) {
    return findDuplicatePockets(await selectPocketsWithAliases(sql));
}

/** Merges the pockets that are one account, in one database transaction. */
export async function mergeDuplicatePockets(services) {
    if ((await services.database.read(loadDuplicatePockets)) === null) return;
    await services.database.write(async (sql) => {
        let pair = await loadDuplicatePockets(sql);
        while (pair !== null) {
            const { kept, removed } = pair;
            await pocketsTable.update(sql, kept.id, getMergedPocketFields(kept, removed));
            await repointReferences(sql, 'pockets', { fromId: removed.id, toId: kept.id });
            await pocketsTable.remove(sql, removed.id);
            pair = await loadDuplicatePockets(sql);
        }
        await reassignPendingTransactions(services, sql);
    });
}
