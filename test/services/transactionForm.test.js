import { getTranslator } from '../../locales/i18n';
import { listActivePockets } from '../../services/pocketService';
import { getTransactionDetail, saveTransaction } from '../../services/transactionService';
import {
    createBlankTransaction,
    fromFormValues,
    getPocketProposal,
    parseFee,
    toFormValues,
} from '../../utils/transactionForm';
import {
    createLedgerServices,
    createReading,
    getBalanceBaht,
    importSlip,
    insertKBankPocket,
    insertScbPocket,
} from '../support/ledgerFixtures';
import { insertTestTransaction } from '../support/testServices';

/** Opens the form on `transactionId` (null adds one), applies `edits`, saves, and resolves to the saved transaction. */
async function submitForm(services, transactionId, edits = {}) {
    const pockets = await listActivePockets(services);
    const transaction = transactionId
        ? await getTransactionDetail(services, transactionId)
        : createBlankTransaction({ now: services.clock.now(), pockets });
    const getProposal = (direction) => getPocketProposal(getTranslator(services), transaction, { direction, pockets });
    const values = { ...toFormValues(transaction, getProposal(transaction.direction)), ...edits };
    const result = await saveTransaction(services, fromFormValues(values, transaction, getProposal(values.direction)));
    return getTransactionDetail(services, result.transactionId);
}

test.each([
    ['a payment with a fee', { feeSatang: 1050, taxTag: 'donation', note: 'Temple', categoryId: 'giving' }],
    ['a repayment', { direction: 'in', purpose: 'repayment' }],
    ['a refund to a customer', { purpose: 'refund' }],
    ['a balance adjustment', { purpose: 'adjustment' }],
])('saving the untouched form of %s changes nothing', async (description, fields) => {
    const services = await createLedgerServices();
    const pocket = await insertKBankPocket(services);
    const { id } = await insertTestTransaction(services, { pocketId: pocket.id, amountSatang: 123_450, ...fields });
    const expectedTransaction = await getTransactionDetail(services, id);

    expect(await submitForm(services, id)).toEqual(expectedTransaction);
});

test('saving a slip of an unknown account confirms it into the proposed pocket', async () => {
    const services = await createLedgerServices();
    const { transactionId } = await importSlip(services, createReading());

    expect(await submitForm(services, transactionId)).toMatchObject({
        status: 'confirmed',
        pocket: { name: 'KBank ••5678' },
    });
});

test('a slip changed to money received does not create a pocket for its sender', async () => {
    const services = await createLedgerServices();
    const { transactionId } = await importSlip(services, createReading());

    const saved = await submitForm(services, transactionId, { direction: 'in', categoryId: null });

    expect(saved).toMatchObject({ categoryId: 'income', pocket: { name: 'Bank account', accountSuffix: null } });
});

test('a manual transfer takes its fee from the source pocket', async () => {
    const services = await createLedgerServices();
    const source = await insertKBankPocket(services);
    const destination = await insertScbPocket(services);

    await submitForm(services, null, { direction: 'transfer', amount: '1,000', fee: '๑๐', toPocketId: destination.id });

    expect([await getBalanceBaht(services, source.id), await getBalanceBaht(services, destination.id)]).toEqual([
        -1010, 1000,
    ]);
});

test('a fee and a destination entered for a transfer are dropped when the direction changes', async () => {
    const services = await createLedgerServices();
    await insertKBankPocket(services);
    const destination = await insertScbPocket(services);

    const saved = await submitForm(services, null, { amount: '65', fee: '10', toPocketId: destination.id });

    expect(saved).toMatchObject({ direction: 'out', feeSatang: 0, toPocketId: null });
});

test('money received can be marked as a refund', async () => {
    const services = await createLedgerServices();

    const saved = await submitForm(services, null, { direction: 'in', amount: '290', isRefund: true });

    expect(saved.purpose).toBe('refund');
});

test('a manual entry defaults to the personal cash pocket', () => {
    const pockets = [
        { id: 'bank', kind: 'bank' },
        { id: 'shopCash', kind: 'cash', isBusiness: true },
        { id: 'cash', kind: 'cash' },
    ];

    expect(createBlankTransaction({ now: 0, pockets }).pocketId).toBe('cash');
});

test.each(['', ' ', '0', '๐', '฿0.00'])('the fee %j is zero', (text) => {
    expect(parseFee(text)).toBe(0);
});

test('a negative fee is rejected', () => {
    expect(() => parseFee('-10')).toThrow(expect.objectContaining({ code: 'errors.amountNotPositive' }));
});
