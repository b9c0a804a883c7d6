import { selectPocketsWithAliases } from '../database/accountQueries';
import { selectConfirmedSpellings, selectPayment } from '../database/paymentQueries';
import { transactionsTable } from '../database/tables';
import { getLanguage, getTranslator } from '../locales/i18n';
import { findBank } from '../rules/banks';
import { groupEvidence } from '../rules/drafts';
import { doNamesMatch, isNameCorrection } from '../rules/names';
import {
    deriveDetailFields,
    getChangedFields,
    isReviewed,
    pickFields,
    resolveTransactionRoute,
    ROUTE_FIELDS,
} from '../rules/paymentFields';
import { getPocketColumns, hasAllPockets, proposePocket } from '../rules/routing';
import { getSuggestedCategoryId } from './categoryService';

export function createPocketProposal(services, party) {
    const proposal = proposePocket(party);
    if (proposal === null) return null;
    const t = getTranslator(services);
    const genericName = t(party.type === 'proxy' ? 'ledger.promptPayPocket' : `pocketKinds.${proposal.kind}`);
    const issuerName = party.issuerName ?? findBank(party.bankCode)?.[getLanguage(services)] ?? genericName;
    return { name: proposal.accountSuffix ? `${issuerName} ••${proposal.accountSuffix}` : issuerName, ...proposal };
}

/**
 * The route columns for a payment's evidence. A side that matches several pockets gets neither an id nor a proposal.
 */
export function deriveRouteFields(services, { transaction, drafts }, pockets, routeOptions) {
    const { direction, ends } = resolveTransactionRoute(transaction, groupEvidence(drafts), pockets, routeOptions);
    const fields = { direction, pocketId: null, toPocketId: null, proposedPocket: null, proposedToPocket: null };
    for (const { side, idField, proposalField } of getPocketColumns(direction)) {
        const { party, pocketIds } = ends[side];
        if (transaction.lockedFields.includes(proposalField) && transaction[proposalField]) {
            fields[proposalField] = transaction[proposalField];
        } else if (pocketIds.length === 1) {
            fields[idField] = pocketIds[0];
        } else if (pocketIds.length === 0) {
            fields[proposalField] = createPocketProposal(services, party);
        }
    }
    return fields;
}

/** The user's confirmed spelling of the payee, or null. A mask has few digits, so the name must also match. */
async function findConfirmedSpelling(sql, payee) {
    const spellings = payee.mask === null ? [] : await selectConfirmedSpellings(sql, payee.mask);
    const isSameName = ({ confirmedName, readName }) =>
        doNamesMatch(payee.name, confirmedName) ||
        (doNamesMatch(payee.name, readName) && isNameCorrection(readName, confirmedName));
    return spellings.find(isSameName)?.confirmedName ?? null;
}

/** All the columns that follow from a payment's evidence. `routeOptions` are those of resolveTransactionRoute. */
export async function deriveFields(services, sql, payment, pockets, routeOptions) {
    const { transaction } = payment;
    const evidence = groupEvidence(payment.drafts);
    const derivedRoute = deriveRouteFields(services, payment, pockets, routeOptions);
    const keepsRoute = isReviewed(transaction) && !hasAllPockets(derivedRoute);
    const route = keepsRoute ? pickFields(transaction, ROUTE_FIELDS) : derivedRoute;
    const fields = { ...route, ...deriveDetailFields({ ...transaction, ...route }, evidence) };

    if (fields.counterparty && route.direction === 'out' && evidence.slip) {
        fields.counterparty = (await findConfirmedSpelling(sql, evidence.slip.payee)) ?? fields.counterparty;
    }
    const isCategorySettled =
        isReviewed(transaction) && transaction.categoryId !== 'other' && route.direction === transaction.direction;
    if (!isCategorySettled && !transaction.lockedFields.includes('categoryId')) {
        const slipKind = evidence.slip?.reading.kind;
        fields.categoryId = await getSuggestedCategoryId(sql, { ...transaction, ...fields }, slipKind);
    }
    return fields;
}

/** Derives a transaction's columns again after its evidence, its locked fields or the pockets have changed. */
export async function refreshTransaction(services, sql, transactionId, routeOptions) {
    const payment = await selectPayment(sql, transactionId);
    if (payment.drafts.length === 0) return;
    const fields = await deriveFields(services, sql, payment, await selectPocketsWithAliases(sql), routeOptions);
    await transactionsTable.update(sql, transactionId, getChangedFields(payment.transaction, fields));
}
