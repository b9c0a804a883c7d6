import { selectDepositsForDetection, selectIncomeSources } from '../database/incomeQueries';
import { selectActivePockets } from '../database/pocketQueries';
import { incomeSourcesTable, slipsTable, transactionsTable } from '../database/tables';
import { DAY_MS } from '../rules/dates';
import { toIncomeSourceFields } from '../rules/income';
import { detectIncome } from '../rules/incomeDetection';
import { isSpendable } from '../rules/pockets';
import { loadAdjacentPaydays, loadPendingPaydayCards, syncPaydayCards } from './paydayService';

/** Long enough to hold three payments of a monthly income. */
const DETECTION_WINDOW_MS = 100 * DAY_MS;

/** The stored income source, or else `defaults` with the first spendable bank account as the fallback pocket. */
export function getIncomeSourceDraft(services, { incomeSourceId = null, defaults = {} }) {
    return services.database.read(async (sql) => {
        const storedSource = await incomeSourcesTable.findById(sql, incomeSourceId);
        const mainPocket = (await selectActivePockets(sql)).find(
            (pocket) => pocket.kind === 'bank' && isSpendable(pocket),
        );
        return storedSource ?? { ...defaults, pocketId: defaults.pocketId ?? mainPocket?.id };
    });
}

async function listPendingCardIds(sql, incomeSourceId) {
    const cards = await loadPendingPaydayCards(sql);
    return cards.filter((card) => card.incomeSourceId === incomeSourceId).map((card) => card.transactionId);
}

async function removeIncomeSource(sql, incomeSourceId) {
    for (const transactionId of await listPendingCardIds(sql, incomeSourceId)) {
        await transactionsTable.remove(sql, transactionId);
    }
    await incomeSourcesTable.remove(sql, incomeSourceId);
}

async function updatePendingCards(sql, incomeSourceId, { name, expectedSatang, pocketId }) {
    for (const transactionId of await listPendingCardIds(sql, incomeSourceId)) {
        await transactionsTable.update(sql, transactionId, {
            counterparty: name,
            amountSatang: expectedSatang,
            pocketId,
        });
    }
}

async function upsertIncomeSource(services, sql, id, fields) {
    const storedSource = await incomeSourcesTable.findById(sql, id);
    if (storedSource?.kind === fields.kind) {
        await incomeSourcesTable.update(sql, id, fields);
        await updatePendingCards(sql, id, fields);
        return;
    }
    // A source that changes kind is recreated, so that it creates no cards for past paydays.
    if (storedSource) await removeIncomeSource(sql, id);
    await incomeSourcesTable.insert(sql, { id, createdAt: services.clock.now(), ...fields });
}

/** Creates an income source, or updates the one with `values.id`. Resolves to its id. */
export async function saveIncomeSource(services, { id, ...values }) {
    const fields = toIncomeSourceFields(values);
    const incomeSourceId = id ?? services.crypto.createId();
    await services.database.write((sql) => upsertIncomeSource(services, sql, incomeSourceId, fields));
    await syncPaydayCards(services);
    return incomeSourceId;
}

/** Confirmed income stays in the ledger. */
export function deleteIncomeSource(services, incomeSourceId) {
    return services.database.write((sql) => removeIncomeSource(sql, incomeSourceId));
}

async function loadIncomeSuggestions(sql, sources, now) {
    const deposits = await selectDepositsForDetection(sql, now - DETECTION_WINDOW_MS);
    const suggestions = [];
    for (const { slipId, ...suggestion } of detectIncome({ deposits, sources, now })) {
        suggestions.push({ ...suggestion, slip: await slipsTable.findById(sql, slipId) });
    }
    return suggestions;
}

/** `{ sources, paydays, suggestions }`. A suggestion is `{ id, defaults, depositCount, slip }`. */
export function getIncomeOverview(services) {
    return services.database.read(async (sql) => {
        const sources = await selectIncomeSources(sql);
        return {
            sources,
            paydays: await loadAdjacentPaydays(services, sql),
            suggestions: await loadIncomeSuggestions(sql, sources, services.clock.now()),
        };
    });
}
