import { createLocalEntitlements } from '../../dev/standIns/createLocalEntitlements';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { getBudgetSummary } from '../../services/budgetService';
import { hasFeature, purchasePremium, refreshPremiumStatus, restorePremium } from '../../services/premiumService';
import { getBusinessStats, getCycleSummary, getSixMonthStats } from '../../services/statsService';
import { saveTransaction } from '../../services/transactionService';
import { getBalanceBaht } from '../support/ledgerFixtures';
import { createTestServices, insertTestPocket, parseBangkokTime, toSatang } from '../support/testServices';

const TRIAL_END_TIME = '2027-02-17 12:00';

let services;
let isStoreReachable;

beforeEach(async () => {
    isStoreReachable = true;
    services = await createTestServices({ time: '2027-02-10 12:00' });
    services.entitlements = createLocalEntitlements({
        storage: createMemoryStorage(),
        clock: services.clock,
        isReachable: () => isStoreReachable,
    });
});

test('a new user is free and is offered the trial', async () => {
    expect(await refreshPremiumStatus(services)).toMatchObject({ isActive: false, isTrialAvailable: true });
});

test('the trial lasts seven days', async () => {
    await purchasePremium(services);

    services.clock.setTime('2027-02-17 11:59');
    expect(hasFeature(services, 'business')).toBe(true);
    services.clock.setTime(TRIAL_END_TIME);
    expect(hasFeature(services, 'business')).toBe(false);
});

test('a purchase can be restored after the settings were erased', async () => {
    await purchasePremium(services);
    await services.settings.reset();

    await restorePremium(services);

    expect(hasFeature(services, 'taxPdf')).toBe(true);
});

test('a store that reports no purchase ends premium', async () => {
    await services.settings.update({ premiumUntil: parseBangkokTime('2028-01-01 00:00') });

    expect((await refreshPremiumStatus(services)).isActive).toBe(false);
});

test('the last known expiry applies while the store is unreachable', async () => {
    await purchasePremium(services);
    isStoreReachable = false;

    expect(await refreshPremiumStatus(services)).toMatchObject({
        isActive: true,
        premiumUntil: parseBangkokTime(TRIAL_END_TIME),
        storeError: { code: 'premium.errors.storeUnreachable' },
    });
});

test('without a store, a purchase fails and grants nothing', async () => {
    delete services.entitlements;

    await expect(purchasePremium(services)).rejects.toMatchObject({ code: 'premium.errors.storeMissing' });
    expect(hasFeature(services, 'business')).toBe(false);
});

test.each([getSixMonthStats, getCycleSummary, getBusinessStats])('%p is refused to a free user', async (getStats) => {
    await expect(getStats(services, '2027-02')).rejects.toMatchObject({ code: 'premium.errors.required' });
});

describe('on the day after the trial', () => {
    beforeEach(async () => {
        await purchasePremium(services);
        await insertTestPocket(services, { openingBalanceSatang: toSatang(4000) });
        await insertTestPocket(services, { id: 'shop', isBusiness: true, openingBalanceSatang: toSatang(6400) });
        services.clock.setTime('2027-02-18 12:00');
        await refreshPremiumStatus(services);
    });

    test('business money stays out of left to spend', async () => {
        expect((await getBudgetSummary(services)).leftSatang).toBe(toSatang(4000));
    });

    test('a business pocket keeps recording', async () => {
        await saveTransaction(services, { direction: 'in', amountSatang: toSatang(290), pocketId: 'shop' });

        expect(await getBalanceBaht(services, 'shop')).toBe(6690);
    });
});
