import { AppError } from '../AppError';
import { DAY_MS } from '../dates';
import { assertValidAmount } from '../money';
import { isSpendable } from '../pockets';

/** A payment without a slip is most often cash, and only credit is paid in instalments. */
function assumePocket(phrase, pockets) {
    const spendablePockets = pockets.filter(isSpendable);
    const likelyKinds = phrase.instalments ? ['card', 'paylater'] : ['cash'];
    const likelyPocket = spendablePockets.find((pocket) => likelyKinds.includes(pocket.kind));
    return { pocket: likelyPocket ?? (phrase.instalments ? null : spendablePockets[0]), kind: likelyKinds[0] };
}

function createPlan({ amountSatang, instalments, isAmountPerInstalment, direction }) {
    if (!instalments || direction !== 'out') return null;
    return { totalCount: instalments, totalSatang: amountSatang * (isAmountPerInstalment ? instalments : 1) };
}

/**
 * Completes a parsed phrase into what will be recorded. With a `plan`, `amountSatang` is the first instalment.
 * `pocket` is one of `pockets`, or `{ kind, bankCode, brandName }` without an id for one that confirming creates.
 */
export function createEntry(phrase, { pockets, now }) {
    if (phrase.amountSatang === null) {
        throw new AppError(phrase.amountErrorCode, 'phrase contains no valid amount');
    }
    const plan = createPlan(phrase);
    const amountSatang = plan ? Math.floor(plan.totalSatang / plan.totalCount) : phrase.amountSatang;
    assertValidAmount(amountSatang);

    const isPocketAssumed = phrase.pocketKind === null;
    const { pocket, kind } = isPocketAssumed
        ? assumePocket(phrase, pockets)
        : { pocket: pockets.find(({ id }) => id === phrase.pocketId), kind: phrase.pocketKind };
    return {
        item: phrase.item,
        direction: phrase.direction,
        purpose: phrase.isRefund ? 'refund' : 'general',
        amountSatang,
        isAmountAmbiguous: phrase.isAmountAmbiguous,
        occurredAt: now - phrase.daysAgo * DAY_MS,
        plan,
        pocket: pocket ?? { kind, bankCode: phrase.bankCode, brandName: phrase.brandName },
        isPocketAssumed,
    };
}
