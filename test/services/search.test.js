import fc from 'fast-check';
import { countMatchingTransactions } from '../../database/searchQueries';
import { searchTransactions } from '../../services/searchService';
import { createTestServices, insertTestPocket, insertTestTransaction, parseBangkokTime } from '../support/testServices';

let services;

async function searchIds(filters, limit = 20) {
    const { transactions } = await searchTransactions(services, filters, { limit });
    return transactions.map((transaction) => transaction.id);
}

beforeAll(async () => {
    services = await createTestServices();
    await insertTestPocket(services, { id: 'bank' });
    await insertTestPocket(services, { id: 'wallet', kind: 'ewallet' });
    const rows = [
        {
            id: 'coffee',
            time: '2027-01-31 23:59',
            counterparty: 'ร้านกาแฟป้าแดง',
            amountSatang: 6500,
            categoryId: 'food',
        },
        { id: 'water', time: '2027-02-01 00:00', note: 'ค่าน\u0e4d\u0e49\u0e32 ห้อง ๔๐๒', status: 'archived' },
        {
            id: 'gift',
            time: '2027-02-02 10:00',
            counterparty: 'Red Cross',
            note: '100% gift',
            taxTag: 'donation',
            amountSatang: 120_000,
        },
        { id: 'topUp', time: '2027-02-03 10:00', direction: 'transfer', toPocketId: 'wallet' },
        { id: 'snack', time: '2027-02-04 10:00', counterparty: "Lay's", pocketId: 'wallet', categoryId: 'food' },
        { id: 'waiting', time: '2027-02-05 10:00', counterparty: 'Red Cross', status: 'pending' },
    ];
    for (const { time, ...fields } of rows) {
        await insertTestTransaction(services, {
            pocketId: 'bank',
            amountSatang: 900,
            occurredAt: parseBangkokTime(time),
            ...fields,
        });
    }
});

test('lists confirmed and archived transactions, newest first', async () => {
    expect(await searchIds({})).toEqual(['snack', 'topUp', 'gift', 'water', 'coffee']);
});

test.each([
    ['กาแฟ', ['coffee']],
    ['กาเเฟ', ['coffee']],
    ['ค่าน้ำ', ['water']],
    ['402', ['water']],
    ['  cross   RED ', ['gift']],
    ['cross gift', ['gift']],
    ['๖๕ บาท', ['coffee']],
    ['1,200', ['gift']],
    ['กาแฟ 65', ['coffee']],
    ['%', ['gift']],
    ['r_d', []],
    ['r%d', []],
    ["lay's", ['snack']],
    ['lay’s', ['snack']],
    ['ค่าน\u0e33\u0e49', ['water']],
    ['no such shop', []],
])('the text %j finds %j', async (text, expectedIds) => {
    expect(await searchIds({ text })).toEqual(expectedIds);
});

test.each([
    [{ endDate: '2027-01-31' }, ['coffee']],
    [{ startDate: '2027-02-01', endDate: '2027-02-02' }, ['gift', 'water']],
    [{ pocketId: 'wallet' }, ['snack', 'topUp']],
    [{ categoryId: 'food' }, ['snack', 'coffee']],
    [{ taxTag: 'donation' }, ['gift']],
    [{ categoryId: 'food', pocketId: 'bank' }, ['coffee']],
])('the filters %j find %j', async (filters, expectedIds) => {
    expect(await searchIds(filters)).toEqual(expectedIds);
});

test.each([
    [4, true],
    [5, false],
])('a limit of %i over five matches has more: %s', async (limit, hasMore) => {
    expect(await searchTransactions(services, {}, { limit })).toMatchObject({ hasMore });
});

test('text past the limit is refused', async () => {
    await expect(searchIds({ text: 'a'.repeat(101) })).rejects.toMatchObject({ code: 'history.errors.textTooLong' });
});

test('any text within the limit is searched without an error', async () => {
    await fc.assert(
        fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 50 }), async (text) => {
            await expect(searchIds({ text })).resolves.toEqual(expect.any(Array));
        }),
    );
});

test('every filter is answered from the search index alone', async () => {
    const filters = { text: 'tea 65', startDate: '2027-01-01', pocketId: 'bank', categoryId: 'food', taxTag: 'fund' };
    const sqlSpy = { getFirst: jest.fn().mockResolvedValue({}) };
    await countMatchingTransactions(sqlSpy, filters);
    const [statement, params] = sqlSpy.getFirst.mock.calls[0];

    const plan = await services.database.read((sql) => sql.getFirst(`EXPLAIN QUERY PLAN ${statement}`, params));

    expect(plan.detail).toContain('COVERING INDEX transactions_for_search');
});
