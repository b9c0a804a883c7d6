/**
 * The review list as `{ id, type, payment }` items, where `type` is 'card' or 'duplicate'. A duplicate follows its
 * original's card. Duplicates of other payments come last, so they wait until every card has been loaded.
 */
export function arrangeReviewItems({ cards, duplicates, pendingCount }) {
    const createItem = (type, payment) => ({ id: `${type}:${payment.id}`, type, payment });
    const groupsByCardId = new Map(cards.map((card) => [card.id, [createItem('card', card)]]));
    const trailingItems = [];
    for (const duplicate of duplicates) {
        const group = groupsByCardId.get(duplicate.original.transactionId) ?? trailingItems;
        group.push(createItem('duplicate', duplicate));
    }
    return [...groupsByCardId.values(), cards.length === pendingCount ? trailingItems : []].flat();
}

/** True when so little was read that the card can only be filled in by hand. */
export function isUnreadable({ amountSatang, occurredAt }) {
    return amountSatang === null && occurredAt === null;
}
