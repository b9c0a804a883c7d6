import { createSearchCsv } from '../../services/csvExport';
import { parseCsv } from '../support/parseCsv';
import { createTestServices, insertTestPocket, insertTestTransaction } from '../support/testServices';

let services;

function insertExpense(fields) {
    return insertTestTransaction(services, { pocketId: 'bank', amountSatang: 123_450, ...fields });
}

async function exportRecords(filters = {}) {
    return parseCsv((await createSearchCsv(services, filters)).bytes);
}

beforeEach(async () => {
    services = await createTestServices({ time: '2027-02-10 00:30' });
    await insertTestPocket(services, { id: 'bank' });
});

test('a record holds Bangkok time and plain decimal amounts', async () => {
    await insertExpense({ feeSatang: 1000, counterparty: 'Red Cross', categoryId: 'giving', taxTag: 'donation' });

    expect(await exportRecords()).toEqual([
        {
            Date: '2027-02-10',
            Time: '00:30',
            Type: 'Paid',
            'Amount (THB)': '1234.50',
            'Fee (THB)': '10.00',
            Pocket: 'K PLUS',
            'To pocket': '',
            Name: 'Red Cross',
            Category: 'Giving',
            'Tax tag': 'Donation',
            Note: '',
            'Slip reference': '',
        },
    ]);
});

test('a Thai note with a comma, a quote and a line break survives a round trip', async () => {
    const note = 'ข้าวมันไก่, "พิเศษ"\nไม่ใส่ผัก';
    await insertExpense({ note });

    expect(await exportRecords()).toMatchObject([{ Note: note }]);
});

test.each(['=1+1', '+66', '-5', '@SHOP', '\tx', '\rx', '=1+1\nsecond line', '0957654321', '2027021012345678901234567'])(
    'the text %j gains a leading apostrophe',
    async (text) => {
        await insertExpense({ counterparty: text, note: text });

        expect(await exportRecords()).toMatchObject([{ Name: `'${text}`, Note: `'${text}` }]);
    },
);

test('a pocket’s file leaves other pockets out', async () => {
    await insertTestPocket(services, { id: 'cash', name: 'Cash', kind: 'cash' });
    await insertExpense();
    await insertExpense({ pocketId: 'cash' });

    expect(await exportRecords({ pocketId: 'cash' })).toMatchObject([{ Pocket: 'Cash' }]);
});

describe('with more rows than one chunk, all at the same instant', () => {
    const ROW_COUNT = 1100;

    beforeEach(() =>
        services.database.write((sql) =>
            sql.run(
                `WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers WHERE value < ?)
                 INSERT INTO transactions (id, pocketId, direction, amountSatang, occurredAt, source, status, createdAt)
                 SELECT value, 'bank', 'out', value, 0, 'manual', 'confirmed', 0 FROM numbers`,
                [ROW_COUNT],
            ),
        ),
    );

    test('each row is exported exactly once', async () => {
        const amounts = (await exportRecords()).map((record) => record['Amount (THB)']);

        expect([amounts.length, new Set(amounts).size]).toEqual([ROW_COUNT, ROW_COUNT]);
    });

    test('the only byte-order mark is at the start', async () => {
        const { bytes } = await createSearchCsv(services, {});

        expect(Buffer.from(bytes).lastIndexOf(Buffer.of(0xef, 0xbb, 0xbf))).toBe(0);
    });

    test('progress is reported after each chunk', async () => {
        const onProgress = jest.fn();

        await createSearchCsv(services, {}, onProgress);

        expect(onProgress.mock.calls.flat()).toEqual([500 / ROW_COUNT, 1000 / ROW_COUNT, 1]);
    });
});
