import { getIncomeBaseline, recordInstallDate } from '../../services/baselineService';
import { getBudgetSummary } from '../../services/budgetService';
import { saveIncomeSource } from '../../services/incomeService';
import {
    createTestServices,
    insertTestPocket,
    insertTestTransaction,
    parseBangkokTime,
    toSatang,
} from '../support/testServices';

async function createLedger({ installDate, bahtByDate, fields }) {
    const services = await createTestServices({ time: `${installDate} 08:00` });
    await recordInstallDate(services);
    const { id: pocketId } = await insertTestPocket(services);
    for (const [date, baht] of Object.entries(bahtByDate)) {
        const occurredAt = parseBangkokTime(`${date} 12:00`);
        await insertTestTransaction(services, {
            direction: 'in',
            amountSatang: toSatang(baht),
            occurredAt,
            pocketId,
            ...fields,
        });
    }
    services.clock.setTime('2027-04-10 12:00');
    return services;
}

async function getBaselineFigures(services) {
    const { baselineSatang, months } = await getIncomeBaseline(services);
    return { baht: baselineSatang === null ? null : baselineSatang / 100, monthCount: months.length };
}

const THREE_MONTHS = { '2027-01-15': 20000, '2027-02-15': 15000, '2027-03-15': 30000 };

test('is the lowest of three back-dated months', async () => {
    const services = await createLedger({ installDate: '2027-04-10', bahtByDate: THREE_MONTHS });

    expect(await getBaselineFigures(services)).toEqual({ baht: 15000, monthCount: 3 });
});

test('counts archived income', async () => {
    const services = await createLedger({
        installDate: '2027-01-01',
        bahtByDate: THREE_MONTHS,
        fields: { status: 'archived' },
    });

    expect(await getBaselineFigures(services)).toEqual({ baht: 15000, monthCount: 3 });
});

test('ignores the current month and months before the last three', async () => {
    const services = await createLedger({
        installDate: '2026-12-01',
        bahtByDate: { ...THREE_MONTHS, '2026-12-15': 1000, '2027-04-02': 500 },
    });

    expect(await getBaselineFigures(services)).toEqual({ baht: 15000, monthCount: 3 });
});

test('includes a month without income as zero', async () => {
    const services = await createLedger({
        installDate: '2027-01-01',
        bahtByDate: { '2027-01-15': 20000, '2027-03-15': 30000 },
    });

    expect(await getBaselineFigures(services)).toEqual({ baht: 0, monthCount: 3 });
});

test('leaves out the partly seen month of the install', async () => {
    const services = await createLedger({
        installDate: '2027-01-27',
        bahtByDate: { '2027-01-28': 2000, '2027-02-15': 20000, '2027-03-15': 15000 },
    });

    expect(await getBaselineFigures(services)).toEqual({ baht: 15000, monthCount: 2 });
});

test('leaves out the month that the first scan saw only from payday on', async () => {
    const services = await createLedger({
        installDate: '2027-02-10',
        bahtByDate: { '2027-01-28': 2000, '2027-02-05': 20000, '2027-03-15': 15000 },
        fields: { source: 'slip' },
    });
    await saveIncomeSource(services, { kind: 'salary', name: 'Salary', payDays: [25] });

    expect(await getBaselineFigures(services)).toEqual({ baht: 15000, monthCount: 2 });
});

test('is absent before the first full month', async () => {
    const services = await createLedger({ installDate: '2027-04-01', bahtByDate: { '2027-04-02': 9000 } });

    expect(await getBaselineFigures(services)).toEqual({ baht: null, monthCount: 0 });
});

test.each([{ status: 'pending' }, { purpose: 'refund' }, { purpose: 'repayment' }, { purpose: 'adjustment' }])(
    'does not start from deposits with %j',
    async (fields) => {
        const services = await createLedger({ installDate: '2027-01-01', bahtByDate: THREE_MONTHS, fields });

        expect(await getBaselineFigures(services)).toEqual({ baht: null, monthCount: 0 });
    },
);

test('never adds to left to spend', async () => {
    const services = await createLedger({ installDate: '2027-01-01', bahtByDate: THREE_MONTHS });

    await services.settings.update({ variableIncome: true });

    expect((await getBudgetSummary(services)).leftSatang).toBe(toSatang(65000));
});
