import { compareAccounts } from './accounts';

/** Two pockets conflict when some pair of their aliases differs and no pair matches. */
function doAliasesConflict(first, second) {
    const comparisons = first.aliases.flatMap((firstAlias) =>
        second.aliases
            .filter((secondAlias) => secondAlias.type === firstAlias.type && secondAlias.type !== 'proxy')
            .map((secondAlias) => compareAccounts(firstAlias, secondAlias)),
    );
    return comparisons.includes('different') && !comparisons.includes('same');
}

function areDuplicatePockets(first, second) {
    return (
        Boolean(first.bankCode && first.accountSuffix) &&
        ['bankCode', 'accountSuffix', 'kind', 'isBusiness'].every((field) => first[field] === second[field]) &&
        !doAliasesConflict(first, second)
    );
}

/** The first two active pockets that are one account, as `{ kept, removed }`, or null. `pockets` is oldest first. */
export function findDuplicatePockets(pockets) {
    const activePockets = pockets.filter((pocket) => !pocket.isArchived);
    for (const [index, kept] of activePockets.entries()) {
        const removed = activePockets.slice(index + 1).find((pocket) => areDuplicatePockets(kept, pocket));
        if (removed) return { kept, removed };
    }
    return null;
}

/** Both balances describe one account, so the newer one replaces the other. They are never added. */
export function getMergedPocketFields(kept, removed) {
    const hasNewerBalance =
        (removed.balanceAsOf ?? -Infinity) > (kept.balanceAsOf ?? -Infinity) ||
        (kept.balanceAsOf === null && kept.openingBalanceSatang === 0);
    const { openingBalanceSatang, balanceAsOf } = hasNewerBalance ? removed : kept;
    return {
        openingBalanceSatang,
        balanceAsOf,
        budgetSatang: kept.budgetSatang ?? removed.budgetSatang,
        isSavings: kept.isSavings || removed.isSavings,
    };
}
