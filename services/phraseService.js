import { getLanguage, getTranslator } from '../locales/i18n';
import { findBank } from '../rules/banks';
import { parsePhrase } from '../rules/phrases';
import { createEntry } from '../rules/phrases/entry';
import { importDraft } from './importService';
import { proposePlan } from './planService';
import { listActivePockets } from './pocketService';

function createPhrasePocketProposal(services, { kind, bankCode, brandName }) {
    const t = getTranslator(services);
    const bankName = findBank(bankCode)?.[getLanguage(services)];
    const issuerName = bankName && kind === 'card' ? t('add.cardName', { bankName }) : bankName;
    return { name: brandName ?? issuerName ?? t(`pocketKinds.${kind}`), kind, bankCode, accountSuffix: null };
}

/** What recordPhrase would record (see createEntry). Throws an AppError that says why a phrase cannot be recorded. */
export function interpretPhrase(services, text, pockets) {
    const entry = createEntry(parsePhrase(text, { pockets }), { pockets, now: services.clock.now() });
    return entry.pocket.id ? entry : { ...entry, pocket: createPhrasePocketProposal(services, entry.pocket) };
}

/** Records a pending transaction. A new pocket or an instalment plan takes effect only when it is confirmed. */
export async function recordPhrase(services, text) {
    const entry = interpretPhrase(services, text, await listActivePockets(services));
    const { item, direction, purpose, amountSatang, occurredAt, pocket, toPocket, plan } = entry;
    const pocketFields = {
        ...(pocket.id ? { pocketId: pocket.id } : { proposedPocket: pocket }),
        toPocketId: toPocket?.id ?? null,
    };
    // The item omits every amount. They are kept in the note, which hidden amounts masks.
    const note = entry.hasSeveralAmounts || entry.isAmountAmbiguous ? text.trim() : '';

    async function attachPlan(sql, { transactionId }) {
        const name = item || getTranslator(services)('add.unnamedPlan');
        if (plan) await proposePlan(services, sql, { ...plan, transactionId, name });
    }

    return importDraft(
        services,
        { source: 'voice', counterparty: item, note, direction, purpose, amountSatang, occurredAt, ...pocketFields },
        { beforeCommit: attachPlan },
    );
}
