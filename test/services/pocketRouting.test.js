import { defineTable } from '../../database/defineTable';
import { pocketAliasesTable } from '../../database/tables';
import { getPromptPayLink, linkPromptPayId, mergeDuplicatePockets } from '../../services/accountService';
import { importDraft } from '../../services/importService';
import { choosePocket, confirmFullyReadCards, setDirection } from '../../services/reviewService';
import { confirmTransaction, getTransactionDetail, undoConfirmation } from '../../services/transactionService';
import {
    createLedgerServices,
    createReading,
    CUSTOMER,
    dumpDatabase,
    getBalanceBaht,
    importSlip,
    importTestAlert,
    insertKBankPocket,
    KBANK_ACCOUNT,
    listPockets,
    listTransactions,
    OWN_PROMPTPAY,
    parseTestTime,
} from '../support/ledgerFixtures';
import { insertTestPocket, insertTestTransaction } from '../support/testServices';

const SALE = { baht: 290, from: CUSTOMER, to: OWN_PROMPTPAY };

let services;

beforeEach(async () => {
    services = await createLedgerServices();
});

async function importCard(fields) {
    const { transactionId } = await importSlip(services, createReading(fields));
    return getTransactionDetail(services, transactionId);
}

describe('direction', () => {
    test("a customer's slip to the linked PromptPay ID is money received, and creates no pocket", async () => {
        const pocket = await insertKBankPocket(services);
        await linkPromptPayId(services, { promptPayId: '0801234567', pocketId: pocket.id });
        await confirmTransaction(services, (await importCard(SALE)).id);
        expect(await getBalanceBaht(services, pocket.id)).toBe(290);
        expect(await listPockets(services)).toHaveLength(1);
    });

    test('linking a PromptPay ID turns the waiting cards into money received', async () => {
        const link = { promptPayId: '0801234567', pocketId: (await insertKBankPocket(services)).id };
        await importCard(SALE);
        await linkPromptPayId(services, link);
        expect(await listTransactions(services)).toMatchObject([{ direction: 'in', counterparty: CUSTOMER.name }]);
        expect(await getPromptPayLink(services)).toEqual(link);
    });

    test('a slip between unknown parties is shown as paid from a new pocket', async () => {
        expect(await importCard()).toMatchObject({
            direction: 'out',
            isDirectionAssumed: true,
            proposedPocket: { name: 'KBank ••5678' },
        });
        expect(await listPockets(services)).toEqual([]);
    });

    test('one tap turns the assumption into money received, and confirming remembers it', async () => {
        const pocket = await insertKBankPocket(services);
        const { id } = await importCard(SALE);
        await setDirection(services, id, 'in');
        await confirmTransaction(services, id);
        await importCard({ ...SALE, time: '15:00' });

        const deposit = { direction: 'in', pocketId: pocket.id, counterparty: CUSTOMER.name, categoryId: 'income' };
        expect(await listTransactions(services)).toMatchObject([deposit, deposit]);
    });

    test("a stranger's account that shares two digits with a pocket does not make an own transfer", async () => {
        await insertKBankPocket(services);
        await insertKBankPocket(services, { accountSuffix: '420' });
        const stranger = { name: 'SAMPLE TRADING', account: 'xxx-x-x1142-x', bankCode: '004' };
        expect((await importCard({ to: stranger })).direction).toBe('out');
    });

    test('the tap can be taken back', async () => {
        const { id, proposedPocket, counterparty } = await importCard(SALE);
        await setDirection(services, id, 'in');
        await setDirection(services, id, 'out');
        expect(await getTransactionDetail(services, id)).toMatchObject({
            direction: 'out',
            proposedPocket,
            counterparty,
        });
    });
});

describe('new pockets', () => {
    test('slips and alerts of one account share the pocket that the first confirmation creates', async () => {
        const firstCard = await importCard({ time: '09:00' });
        await importCard({ time: '10:00', from: { ...KBANK_ACCOUNT, account: 'xxx-xxx678-9' } });
        await importTestAlert(services, { time: '11:00' });
        await confirmTransaction(services, firstCard.id);
        await confirmFullyReadCards(services);

        const pockets = await listPockets(services);
        expect(pockets).toHaveLength(1);
        expect(await getBalanceBaht(services, pockets[0].id)).toBe(-150);
    });

    test('two spoken entries that propose the same wallet create it once', async () => {
        const entry = { source: 'voice', direction: 'out', proposedPocket: { name: 'E-wallet', kind: 'ewallet' } };
        const first = await importDraft(services, { ...entry, amountSatang: 6500 });
        const second = await importDraft(services, { ...entry, amountSatang: 4000 });
        await confirmTransaction(services, first.transactionId);
        await confirmTransaction(services, second.transactionId);
        expect(await listPockets(services)).toHaveLength(1);
    });

    test('undoing a confirmation restores the database exactly', async () => {
        const { id } = await importCard({ time: '09:00' });
        await importTestAlert(services, { time: '11:00' });
        const rowsBefore = await dumpDatabase(services);
        await undoConfirmation(services, await confirmTransaction(services, id));
        expect(await dumpDatabase(services)).toEqual(rowsBefore);
    });

    test('undoing keeps a pocket that another confirmed payment uses, and it still matches its account', async () => {
        const confirmation = await confirmTransaction(services, (await importCard({ time: '09:00' })).id);
        await confirmTransaction(services, (await importCard({ time: '10:00' })).id);
        await undoConfirmation(services, confirmation);

        const [{ id: pocketId }] = await listPockets(services);
        expect(await listTransactions(services)).toMatchObject([
            { status: 'pending', pocketId },
            { status: 'confirmed', pocketId },
        ]);
    });

    test("a payment that moves a deleted pocket's balance reopens that pocket", async () => {
        const pocket = await insertKBankPocket(services, { isArchived: true });
        await confirmTransaction(services, (await importCard()).id);
        expect(await listPockets(services)).toMatchObject([{ id: pocket.id, isArchived: false }]);
    });
});

describe('when several pockets match', () => {
    let chosenPocket;
    let card;

    beforeEach(async () => {
        await insertKBankPocket(services, { accountSuffix: '6781' });
        chosenPocket = await insertKBankPocket(services, { accountSuffix: '6789' });
        card = await importCard();
    });

    test('the card offers each of them', () => {
        expect(card).toMatchObject({ blockers: ['pocketMissing'], pocketChoices: [{}, {}] });
    });

    test('the next slip goes to the chosen pocket', async () => {
        await choosePocket(services, card.id, chosenPocket.id);
        await confirmTransaction(services, card.id);

        expect((await importCard({ time: '15:00' })).pocketId).toBe(chosenPocket.id);
    });
});

describe('merging pockets at launch', () => {
    test('twin pockets keep one opening balance', async () => {
        const pocket = await insertKBankPocket(services, { openingBalanceSatang: 500_000 });
        await insertKBankPocket(services, { openingBalanceSatang: 500_000 });
        await mergeDuplicatePockets(services);
        expect(await listPockets(services)).toHaveLength(1);
        expect(await getBalanceBaht(services, pocket.id)).toBe(5000);
    });

    test('the newest typed balance wins, and later payments of both pockets move it', async () => {
        const older = await insertKBankPocket(services, {
            openingBalanceSatang: 1,
            balanceAsOf: parseTestTime('08:00'),
        });
        const newer = await insertKBankPocket(services, {
            openingBalanceSatang: 300_000,
            balanceAsOf: parseTestTime('09:00'),
        });
        await insertTestTransaction(services, { pocketId: older.id, amountSatang: 10_000 });
        await insertTestTransaction(services, { pocketId: newer.id, amountSatang: 20_000 });
        await mergeDuplicatePockets(services);
        expect(await getBalanceBaht(services, older.id)).toBe(2700);
    });

    test('a reference from a table that the merge does not know is repointed', async () => {
        const kept = await insertKBankPocket(services);
        const removed = await insertKBankPocket(services);
        await services.database.write(async (sql) => {
            await sql.exec('CREATE TABLE goals (fundedBy TEXT REFERENCES pockets (id) ON DELETE CASCADE)');
            await defineTable('goals').insert(sql, { fundedBy: removed.id });
        });
        await mergeDuplicatePockets(services);
        expect((await dumpDatabase(services)).goals).toEqual([{ fundedBy: kept.id }]);
    });

    test.each([
        ['no bank or suffix', { bankCode: null, accountSuffix: null }, { bankCode: null, accountSuffix: null }],
        ['empty suffixes', { accountSuffix: '' }, { accountSuffix: '' }],
        ['different banks', {}, { bankCode: '014' }],
        ['different kinds', {}, { kind: 'card' }],
        ['different business flags', {}, { isBusiness: true }],
    ])('pockets with %s stay separate', async (_, firstFields, secondFields) => {
        await insertKBankPocket(services, firstFields);
        await insertKBankPocket(services, secondFields);
        await mergeDuplicatePockets(services);
        expect(await listPockets(services)).toHaveLength(2);
    });

    test('pockets whose other digits conflict stay separate', async () => {
        for (const mask of ['1114xxx859', '2224xxx859']) {
            const { id: pocketId } = await insertTestPocket(services, { bankCode: '002', accountSuffix: '859' });
            const alias = { id: mask, pocketId, type: 'account', bankCode: '002', mask };
            await services.database.write((sql) => pocketAliasesTable.insert(sql, alias));
        }
        await mergeDuplicatePockets(services);
        expect(await listPockets(services)).toHaveLength(2);
    });
});
