import { AppError } from '../AppError';
import { DAY_MS } from '../dates';
import { assertValidAmount } from '../money';
import { isSpendable } from '../pockets';

/** A payment without a slip is most often cash, an own transfer comes from a bank, and only credit has instalments. */
function assumePocket(pockets, { isTransfer, hasPlan }) {
    const spendablePockets = pockets.filter(isSpendable);
    const findByKind = (...kinds) => spendablePockets.find((pocket) => kinds.includes(pocket.kind));
    if (isTransfer) return { pocket: findByKind('bank'), kind: 'bank' };
    if (hasPlan) return { pocket: findByKind('card', 'paylater'), kind: 'card' };
    return { pocket: findByKind('cash') ?? spendablePockets[0], kind: 'cash' };
}

function createPlan({ amountSatang, instalments, isAmountPerInstalment }) {
    return { totalCount: instalments, totalSatang: amountSatang * (isAmountPerInstalment ? instalments : 1) };
}

/**
 * Completes a parsed phrase into what will be recorded. With a `plan`, `amountSatang` is the first instalment.
 * `pocket` is one of `pockets`, or `{ kind, bankCode, brandName }` without an id for one that confirming creates.
 * `toPocket` is one of `pockets` for an own transfer, and otherwise null.
 */
export function createEntry(phrase, { pockets, now }) {
    if (phrase.amountSatang === null) {
        throw new AppError(phrase.amountErrorCode, 'phrase contains no valid amount');
    }
    const toPocket = pockets.find(({ id }) => id === phrase.toPocketId) ?? null;
    const isTransfer = toPocket !== null;
    const direction = isTransfer ? 'transfer' : phrase.direction;
    const plan = phrase.instalments && direction === 'out' ? createPlan(phrase) : null;
    const amountSatang = plan ? Math.floor(plan.totalSatang / plan.totalCount) : phrase.amountSatang;
    assertValidAmount(amountSatang);

    const isPocketAssumed = phrase.pocketKind === null || (isTransfer && phrase.pocketId === toPocket.id);
    const { pocket, kind } = isPocketAssumed
        ? assumePocket(pockets, { isTransfer, hasPlan: plan !== null })
        : { pocket: pockets.find(({ id }) => id === phrase.pocketId), kind: phrase.pocketKind };
    return {
        item: phrase.item,
        direction,
        purpose: phrase.isRefund ? 'refund' : 'general',
        amountSatang,
        isAmountAmbiguous: phrase.isAmountAmbiguous,
        hasSeveralAmounts: phrase.hasSeveralAmounts,
        occurredAt: now - phrase.daysAgo * DAY_MS,
        plan,
        pocket: pocket ?? { kind, bankCode: phrase.bankCode, brandName: phrase.brandName },
        toPocket,
        isPocketAssumed,
    };
}
