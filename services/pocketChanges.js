/** Applies and reverts the pocket and alias changes that confirming a payment causes. */
import { hasCountedTransactions, replacePendingPocket, selectPocketsWithAliases } from '../database/accountQueries';
import { hasReferences } from '../database/foreignKeys';
import { pocketAliasesTable, pocketsTable } from '../database/tables';
import { groupEvidence, isAccountDoubtful } from '../rules/drafts';
import { pickFields } from '../rules/paymentFields';
import { findProposedPocket, shouldLearnAlias } from '../rules/pocketMatching';
import { getPocketColumns } from '../rules/routing';

const PROPOSAL_FIELDS = ['name', 'kind', 'bankCode', 'accountSuffix'];
const ALIAS_FIELDS = ['type', 'bankCode', 'mask'];

async function createPocket(services, sql, proposal) {
    const pocketId = services.crypto.createId();
    const pocket = { id: pocketId, ...pickFields(proposal, PROPOSAL_FIELDS), createdAt: services.clock.now() };
    await pocketsTable.insert(sql, pocket);
    return { type: 'pocketCreated', pocketId, proposal };
}

async function learnAlias(services, sql, party, pocketId) {
    const pockets = await selectPocketsWithAliases(sql);
    const pocket = pockets.find(({ id }) => id === pocketId);
    if (!shouldLearnAlias(party, pocket, pockets)) return [];

    const isSameIdentifier = (alias) =>
        !alias.isPromptPayId && ALIAS_FIELDS.every((field) => alias[field] === party[field]);
    const previousAlias = pockets.flatMap(({ aliases }) => aliases).find(isSameIdentifier);
    if (previousAlias) {
        await pocketAliasesTable.update(sql, previousAlias.id, { pocketId });
        return [{ type: 'aliasMoved', aliasId: previousAlias.id, pocketId: previousAlias.pocketId }];
    }
    const aliasId = services.crypto.createId();
    await pocketAliasesTable.insert(sql, { id: aliasId, pocketId, ...pickFields(party, ALIAS_FIELDS) });
    return [{ type: 'aliasAdded', aliasId }];
}

/** Unarchives a pocket whose balance the payment changes, because no screen shows an archived pocket's balance. */
async function reopenPocket(sql, pocketId, occurredAt) {
    const { isArchived, balanceAsOf } = await pocketsTable.findById(sql, pocketId);
    if (!isArchived || occurredAt <= (balanceAsOf ?? -Infinity)) return [];
    await pocketsTable.update(sql, pocketId, { isArchived: false });
    return [{ type: 'pocketReopened', pocketId }];
}

/**
 * Creates the pockets that `transaction` proposes and stores its accounts as their aliases.
 * Returns `{ routeFields, pocketChanges }`: the columns to store, and the list that revertPocketChanges takes.
 */
export async function applyPocketChanges(services, sql, { transaction, drafts }) {
    const routeFields = { proposedPocket: null, proposedToPocket: null };
    const pocketChanges = [];
    for (const { side, idField, proposalField } of getPocketColumns(transaction.direction)) {
        const parties = groupEvidence(drafts)
            .all.filter((draft) => !isAccountDoubtful(draft, side))
            .map((draft) => draft[side])
            .filter((party) => party.mask !== null);
        let pocketId = transaction[idField];
        if (!pocketId && parties.length === 0) {
            pocketId = findProposedPocket(transaction[proposalField], await pocketsTable.select(sql))?.id;
        }
        if (!pocketId) {
            const change = await createPocket(services, sql, transaction[proposalField]);
            pocketChanges.push(change);
            pocketId = change.pocketId;
        }
        if (transaction.status === 'pending') {
            pocketChanges.push(...(await reopenPocket(sql, pocketId, transaction.occurredAt)));
        }
        for (const party of parties) {
            pocketChanges.push(...(await learnAlias(services, sql, party, pocketId)));
        }
        routeFields[idField] = pocketId;
    }
    return { routeFields, pocketChanges };
}

/** The pocket stays if the user has since given it a balance, a counted payment or any other use. */
async function removeCreatedPocket(sql, { pocketId, proposal }) {
    const pocket = await pocketsTable.findById(sql, pocketId);
    if (pocket === null || pocket.balanceAsOf !== null || (await hasCountedTransactions(sql, pocketId))) return;
    await replacePendingPocket(sql, pocketId, proposal);
    if (!(await hasReferences(sql, 'pockets', pocketId))) await pocketsTable.remove(sql, pocketId);
}

const REVERT_BY_TYPE = {
    pocketCreated: removeCreatedPocket,
    pocketReopened: (sql, { pocketId }) => pocketsTable.update(sql, pocketId, { isArchived: true }),
    aliasAdded: (sql, { aliasId }) => pocketAliasesTable.remove(sql, aliasId),
    aliasMoved: (sql, { aliasId, pocketId }) => pocketAliasesTable.update(sql, aliasId, { pocketId }),
};

export async function revertPocketChanges(sql, pocketChanges) {
    for (const change of [...pocketChanges].reverse()) {
        await REVERT_BY_TYPE[change.type](sql, change);
    }
}
