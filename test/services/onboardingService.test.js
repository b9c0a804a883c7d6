import { recordInstallDate } from '../../services/baselineService';
import { saveBill } from '../../services/billService';
import { getIncomeOverview } from '../../services/incomeService';
import {
    completeOnboarding,
    continueArchiving,
    getArchivePreview,
    getBillSetup,
    getPocketSetup,
    startArchiving,
} from '../../services/onboardingService';
import {
    createLedgerServices,
    createReading,
    getBalanceBaht,
    importSlip,
    insertKBankPocket,
    KBANK_ACCOUNT,
    SCB_ACCOUNT,
} from '../support/ledgerFixtures';
import { toSatang } from '../support/testServices';

const ELECTRICITY = { name: 'การไฟฟ้านครหลวง', account: null, bankCode: null };

let services;

beforeEach(async () => {
    services = await createLedgerServices();
});

function scanSlip(fields) {
    return importSlip(services, createReading(fields));
}

async function listSuggestedPockets(pocketKind) {
    const { suggestions } = await getPocketSetup(services, [pocketKind]);
    return suggestions.map((suggestion) => suggestion.defaults);
}

describe('pocket suggestions', () => {
    test('show each paying account once, with its latest slip', async () => {
        const { slipId } = await scanSlip({ time: '14:00' });
        await scanSlip({ time: '09:00' });

        expect((await getPocketSetup(services, ['bank'])).suggestions).toMatchObject([
            { defaults: { kind: 'bank', bankCode: '004', accountSuffix: '5678' }, slipCount: 2, slip: { id: slipId } },
        ]);
    });

    test('leave out an account that has a pocket', async () => {
        await scanSlip();
        await insertKBankPocket(services);

        expect(await listSuggestedPockets('bank')).toEqual([]);
    });

    test('include both ends of a transfer to oneself', async () => {
        await scanSlip({ to: SCB_ACCOUNT });

        expect(await listSuggestedPockets('bank')).toMatchObject([{ bankCode: '004' }, { bankCode: '014' }]);
    });

    test('give a shop its own account and not its customers’', async () => {
        for (const [index, name] of ['นาย อนันต์ ดี', 'น.ส. บุษบา งาม', 'นาง ดาว ใส'].entries()) {
            await scanSlip({ from: { name, account: `xxx-xxx40${index}-6`, bankCode: '014' }, to: KBANK_ACCOUNT });
        }

        expect(await listSuggestedPockets('bank')).toMatchObject([{ bankCode: '004' }]);
    });

    test.each(['topUp', 'transfer'])('include a wallet that was funded by a %s', async (kind) => {
        await scanSlip({ kind, to: { name: 'TrueMoney Wallet', account: 'xxx-xxx-4567', bankCode: null } });

        expect(await listSuggestedPockets('ewallet')).toMatchObject([{ bankCode: 'truemoney' }]);
    });

    test('include a card that was paid', async () => {
        await scanSlip({
            kind: 'bill',
            to: { name: 'บัตรเครดิตกสิกรไทย', account: 'xxxx-xxxx-xxxx-3071', bankCode: null },
        });

        expect(await listSuggestedPockets('card')).toMatchObject([{ accountSuffix: '3071' }]);
    });
});

test('a salary suggestion shows its slip', async () => {
    await insertKBankPocket(services);
    const employer = { name: 'บริษัท สยามซอฟต์ จำกัด', account: 'xxx-xxx990-1', bankCode: '014' };
    const { slipId } = await scanSlip({ baht: 40000, time: '2027-01-25 08:00', from: employer, to: KBANK_ACCOUNT });

    expect((await getIncomeOverview(services)).suggestions).toMatchObject([
        { defaults: { kind: 'salary', payDays: [25] }, slip: { id: slipId } },
    ]);
});

describe('bill suggestions', () => {
    test('include a utility with its amount and day', async () => {
        await scanSlip({ baht: 1180, time: '2027-02-07 10:00', kind: 'bill', to: ELECTRICITY });
        await scanSlip();

        expect((await getBillSetup(services)).suggestions).toMatchObject([
            { defaults: { name: ELECTRICITY.name, amountSatang: toSatang(1180), dueDay: 7 } },
        ]);
    });

    test('include a person who is paid the same once a month', async () => {
        await scanSlip({ baht: 8000, time: '2027-01-01 10:00' });
        await scanSlip({ baht: 8000, time: '2027-02-01 10:00' });

        expect((await getBillSetup(services)).suggestions).toMatchObject([{ defaults: { dueDay: 1 }, slipCount: 2 }]);
    });

    test('leave out a biller that has a bill', async () => {
        await scanSlip({ kind: 'bill', to: ELECTRICITY });
        const [{ defaults }] = (await getBillSetup(services)).suggestions;

        await saveBill(services, { ...defaults, name: 'Electricity' });

        expect((await getBillSetup(services)).suggestions).toEqual([]);
    });
});

describe('archiving', () => {
    const OLDER_SLIP = { time: '2027-01-31 23:59' };

    test('takes only the slips from before the current cycle', async () => {
        await scanSlip(OLDER_SLIP);
        await scanSlip({ time: '2027-02-01 00:00' });

        await startArchiving(services, { isScanComplete: true });

        expect(await getArchivePreview(services)).toMatchObject({ olderCount: 0, currentCount: 1 });
    });

    test('after onboarding, leaves the slips of cycles since the install', async () => {
        await recordInstallDate(services);
        await completeOnboarding(services);
        await scanSlip({ time: '2027-02-01 00:00' });
        services.clock.setTime('2027-04-10 12:00');

        await startArchiving(services, { isScanComplete: true });

        expect(await getArchivePreview(services)).toMatchObject({ currentCount: 1 });
    });

    test('moves no balance', async () => {
        const pocket = await insertKBankPocket(services);
        await scanSlip(OLDER_SLIP);

        await startArchiving(services, { isScanComplete: true });

        expect(await getBalanceBaht(services, pocket.id)).toBe(0);
    });

    test.each([
        { description: 'takes an older slip that the running scan finds later', isScanComplete: false, olderCount: 0 },
        { description: 'leaves an older slip that arrives after the scan', isScanComplete: true, olderCount: 1 },
    ])('$description', async ({ isScanComplete, olderCount }) => {
        await startArchiving(services, { isScanComplete });
        await scanSlip(OLDER_SLIP);

        await continueArchiving(services, { isScanComplete: true });

        expect(await getArchivePreview(services)).toMatchObject({ olderCount });
    });
});
