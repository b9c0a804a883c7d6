import { getMonthTotals } from '../../services/statsService';
import { confirmTransaction, getTransactionDetail } from '../../services/transactionService';
import {
    createLedgerServices,
    createReading,
    importSlip,
    insertKBankPocket,
    insertScbPocket,
    OWN_PROMPTPAY,
} from '../support/ledgerFixtures';
import { insertTestPocket, toSatang } from '../support/testServices';

const UNKNOWN_OWN_ACCOUNT = { name: OWN_PROMPTPAY.name, account: 'xxx-x-xx811-3', bankCode: '006' };

let services;

async function importDraw(recipient) {
    const { transactionId } = await importSlip(services, createReading({ baht: 10_000, to: recipient }));
    return transactionId;
}

beforeEach(async () => {
    services = await createLedgerServices();
    await insertKBankPocket(services, { isBusiness: true });
    await insertScbPocket(services);
});

test.each([
    ['unlinked PromptPay ID', OWN_PROMPTPAY],
    ['account without a pocket', UNKNOWN_OWN_ACCOUNT],
])('a slip from the business to its owner’s %s is income and not a cost', async (_, recipient) => {
    await confirmTransaction(services, await importDraw(recipient));

    expect(await getMonthTotals(services, '2027-02')).toMatchObject({ incomeSatang: toSatang(10_000), costsSatang: 0 });
});

test('a draw asks for its pocket when several personal pockets could receive it', async () => {
    await insertTestPocket(services, { name: 'Krungthai', bankCode: '006' });

    const card = await getTransactionDetail(services, await importDraw(OWN_PROMPTPAY));

    expect(card.pocketChoices.map((pocket) => pocket.name).sort()).toEqual(['Krungthai', 'SCB']);
});
