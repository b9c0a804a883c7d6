import { createLocalEntitlements } from '../../dev/standIns/createLocalEntitlements';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { getDateInMonth } from '../../rules/dates';
import { getIncomeBaseline, recordInstallDate } from '../../services/baselineService';
import { getBudgetSummary } from '../../services/budgetService';
import { rollOverCycle } from '../../services/cycleService';
import { savePocket } from '../../services/pocketService';
import { purchasePremium } from '../../services/premiumService';
import { confirmFullyReadCards } from '../../services/reviewService';
import { getMonthTotals } from '../../services/statsService';
import { saveTransaction } from '../../services/transactionService';
import {
    createLedgerServices,
    createReading,
    CUSTOMER,
    getBalanceBaht,
    importSlip,
    KBANK_ACCOUNT as BUSINESS_ACCOUNT,
    SCB_ACCOUNT as PERSONAL_ACCOUNT,
} from '../support/ledgerFixtures';
import { toSatang } from '../support/testServices';

const SALES_PER_DAY = 5;

/** Each day's sales share one minute and one amount, and differ only in their QR reference. */
async function recordMonth(services, month, { saleCount, costsBaht, drawBaht, spendingBaht }) {
    services.clock.setTime(`${month}-28 21:00`);
    await rollOverCycle(services);
    const sales = Array.from({ length: saleCount }, (_, index) => ({
        baht: 290,
        time: `${getDateInMonth(month, 1 + Math.floor(index / SALES_PER_DAY))} 20:00`,
        from: CUSTOMER,
        to: BUSINESS_ACCOUNT,
    }));
    const slips = [
        ...sales,
        { baht: costsBaht, time: `${month}-20 10:00`, from: BUSINESS_ACCOUNT },
        { baht: drawBaht, time: `${month}-21 10:00`, from: BUSINESS_ACCOUNT, to: PERSONAL_ACCOUNT },
        { baht: spendingBaht, time: `${month}-22 10:00`, from: PERSONAL_ACCOUNT },
    ];
    for (const slip of slips) {
        await importSlip(services, createReading(slip));
    }
    await confirmFullyReadCards(services);
}

async function getFigures(services, businessPocketId, month) {
    const totals = await getMonthTotals(services, month);
    return {
        businessBaht: await getBalanceBaht(services, businessPocketId),
        leftBaht: (await getBudgetSummary(services)).leftSatang / 100,
        salesBaht: totals.salesSatang / 100,
        incomeBaht: totals.incomeSatang / 100,
    };
}

test('a shop owner’s two months add up to the satang', async () => {
    const services = await createLedgerServices({ time: '2027-02-01 09:00' });
    services.entitlements = createLocalEntitlements({ storage: createMemoryStorage(), clock: services.clock });
    await recordInstallDate(services);
    await purchasePremium(services);
    const businessPocketId = await savePocket(services, {
        name: 'Shop',
        kind: 'bank',
        bankCode: '004',
        accountSuffix: '6789',
        isBusiness: true,
        balanceSatang: toSatang(5000),
    });
    await savePocket(services, {
        name: 'Personal',
        kind: 'bank',
        bankCode: '014',
        accountSuffix: '1357',
        balanceSatang: toSatang(3000),
    });

    await recordMonth(services, '2027-02', { saleCount: 60, costsBaht: 6000, drawBaht: 10000, spendingBaht: 9000 });
    expect(await getFigures(services, businessPocketId, '2027-02')).toEqual({
        businessBaht: 6400,
        leftBaht: 4000,
        salesBaht: 17400,
        incomeBaht: 10000,
    });

    await recordMonth(services, '2027-03', { saleCount: 80, costsBaht: 8000, drawBaht: 12000, spendingBaht: 11000 });
    await saveTransaction(services, {
        direction: 'out',
        purpose: 'refund',
        amountSatang: toSatang(290),
        pocketId: businessPocketId,
    });
    expect(await getFigures(services, businessPocketId, '2027-03')).toEqual({
        businessBaht: 9310,
        leftBaht: 5000,
        salesBaht: 22910,
        incomeBaht: 12000,
    });

    services.clock.setTime('2027-04-01 00:30');
    await rollOverCycle(services);
    expect((await getIncomeBaseline(services)).baselineSatang).toBe(toSatang(10000));
});
