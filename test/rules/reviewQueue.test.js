import { arrangeReviewItems } from '../../rules/reviewQueue';

const cards = [{ id: 'a' }, { id: 'b' }];
const createDuplicateOf = (transactionId) => ({ id: transactionId, original: { transactionId } });
const listItemIds = (queue) => arrangeReviewItems(queue).map((item) => item.id);

test('a duplicate follows the card of its original', () => {
    const queue = { cards, duplicates: [createDuplicateOf('a')], pendingCount: 2 };

    expect(listItemIds(queue)).toEqual(['card:a', 'duplicate:a', 'card:b']);
});

test('a duplicate of a confirmed payment comes after every card', () => {
    const queue = { cards, duplicates: [createDuplicateOf('confirmed')], pendingCount: 2 };

    expect(listItemIds(queue)).toEqual(['card:a', 'card:b', 'duplicate:confirmed']);
});

test('a duplicate is omitted while its original may be on a later page', () => {
    const queue = { cards, duplicates: [createDuplicateOf('c')], pendingCount: 3 };

    expect(listItemIds(queue)).toEqual(['card:a', 'card:b']);
});
