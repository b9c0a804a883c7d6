import { selectPocketsWithAliases } from '../database/accountQueries';
import { selectCommitments } from '../database/commitmentQueries';
import { selectPendingSlipCounts, selectRecentSlipPayments } from '../database/onboardingQueries';
import { getDayStart } from '../rules/dates';
import { suggestBills, suggestPockets } from '../rules/onboarding';
import { loadFirstCycle } from './baselineService';
import { loadCurrentCycle } from './cycleService';
import { createPocketProposal } from './derivedFields';
import { listPocketBalances } from './pocketService';
import { archiveOlderSlips } from './transactionService';

/** Suggestions are recomputed after each scanned slip, so their input is bounded. */
const MAX_SLIP_COUNT = 300;
const MAX_SUGGESTION_COUNT = 6;

/** The `pockets` of `pocketKinds`, and `suggestions` for those that the slips show but that do not exist yet. */
export async function getPocketSetup(services, pocketKinds) {
    const proposePocket = (party) => createPocketProposal(services, party);
    const pockets = await listPocketBalances(services);
    const suggestions = await services.database.read(async (sql) => {
        const payments = await selectRecentSlipPayments(sql, MAX_SLIP_COUNT);
        return suggestPockets(payments, await selectPocketsWithAliases(sql), proposePocket);
    });
    return {
        pockets: pockets.filter((pocket) => pocketKinds.includes(pocket.kind)),
        suggestions: suggestions
            .filter(({ defaults }) => pocketKinds.includes(defaults.kind))
            .slice(0, MAX_SUGGESTION_COUNT),
    };
}

/** The `bills` and `plans`, and `suggestions` for the bills that the slips show. */
export function getBillSetup(services) {
    return services.database.read(async (sql) => {
        const { bills, plans } = await selectCommitments(sql);
        const payments = await selectRecentSlipPayments(sql, MAX_SLIP_COUNT);
        return { bills, plans, suggestions: suggestBills(payments, bills).slice(0, MAX_SUGGESTION_COUNT) };
    });
}

/** Slips from before this cycle are history. Later ones must move balances, so they are never archived unreviewed. */
function loadSetupCycle(services, sql) {
    return services.settings.get().isOnboardingComplete
        ? loadFirstCycle(services, sql)
        : loadCurrentCycle(services, sql);
}

/** `{ cycle, olderCount, currentCount }`: the setup cycle, and the pending slips before it and since its start. */
export function getArchivePreview(services) {
    return services.database.read(async (sql) => {
        const cycle = await loadSetupCycle(services, sql);
        return { cycle, ...(await selectPendingSlipCounts(sql, getDayStart(cycle.startDate))) };
    });
}

export function completeOnboarding(services) {
    return services.settings.update({ isOnboardingComplete: true, onboardingStep: null });
}

/** Archives the older slips that the scan has found so far. It stops doing so once `isScanComplete`. */
export async function continueArchiving(services, { isScanComplete }) {
    const { pendingArchiveBeforeAt } = services.settings.get();
    if (pendingArchiveBeforeAt === null) return;

    await archiveOlderSlips(services, pendingArchiveBeforeAt);
    if (isScanComplete) await services.settings.update({ pendingArchiveBeforeAt: null });
}

/** Archives the slips from before the setup cycle. A scan reaches those last, so continueArchiving takes the rest. */
export async function startArchiving(services, { isScanComplete }) {
    const { startDate } = await services.database.read((sql) => loadSetupCycle(services, sql));
    await services.settings.update({ pendingArchiveBeforeAt: getDayStart(startDate) });
    await continueArchiving(services, { isScanComplete });
}
