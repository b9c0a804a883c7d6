import { deleteBill } from '../../services/billService';
import { getHomeOverview } from '../../services/homeService';
import { cancelAllReminders, createReminderSync, listPlannedReminders } from '../../services/reminderService';
import { tickWithoutPayment } from '../../services/tickService';
import { addBill, addPlan, createTestReminders, getOpenDue } from '../support/budgetFixtures';
import { createTestServices, parseBangkokTime } from '../support/testServices';

describe('with notifications allowed', () => {
    let services;
    let syncReminders;
    let billId;

    async function syncAndListReminders() {
        await syncReminders(await listPlannedReminders(services));
        return services.reminders.listScheduled();
    }

    beforeEach(async () => {
        services = await createTestServices({ time: '2027-02-10 12:00', reminders: createTestReminders() });
        syncReminders = createReminderSync(services);
        billId = await addBill(services, 8000, { name: 'Rent 8,000', dueDay: 20 });
    });

    test('a reminder names the bill and holds no amount', async () => {
        expect(await syncAndListReminders()).toEqual([
            { billId, remindAt: parseBangkokTime('2027-02-19 09:00'), text: 'Rent due tomorrow' },
        ]);
    });

    test('a bill that is still open is reminded of again on its due date', async () => {
        services.clock.setTime('2027-02-19 10:00');

        expect(await syncAndListReminders()).toMatchObject([
            { remindAt: parseBangkokTime('2027-02-20 09:00'), text: 'Rent due today' },
        ]);
    });

    test('an instalment is reminded of on its chosen day', async () => {
        const planId = await addPlan(services, { dueDay: 15, remindDaysBefore: 3 });

        expect(await syncAndListReminders()).toContainEqual({
            billId: planId,
            remindAt: parseBangkokTime('2027-02-12 09:00'),
            text: 'Phone due in 3 days',
        });
    });

    test('ticking moves the reminder to the next month', async () => {
        await syncAndListReminders();

        await tickWithoutPayment(services, await getOpenDue(services, billId), 'inBalance');

        expect(await syncAndListReminders()).toMatchObject([{ remindAt: parseBangkokTime('2027-03-19 09:00') }]);
    });

    test('changing the language rewrites the reminder', async () => {
        await syncAndListReminders();

        await services.settings.update({ language: 'th' });

        expect(await syncAndListReminders()).toMatchObject([{ text: 'Rent ครบกำหนดพรุ่งนี้' }]);
    });

    test('deleting the bill cancels its reminder', async () => {
        await syncAndListReminders();

        await deleteBill(services, billId);

        expect(await syncAndListReminders()).toEqual([]);
    });

    test('a bill without a reminder schedules none', async () => {
        await addBill(services, 8000, { id: billId, remindDaysBefore: null });

        expect(await syncAndListReminders()).toEqual([]);
    });

    test('the first sync removes reminders left by an earlier launch', async () => {
        await services.reminders.schedule('deleted-bill', new Date(), 'Gym due today');

        expect(await syncAndListReminders()).toMatchObject([{ billId }]);
    });

    test('an unchanged reminder is not scheduled again', async () => {
        await syncAndListReminders();
        const scheduleSpy = jest.spyOn(services.reminders, 'schedule');

        await syncAndListReminders();

        expect(scheduleSpy).not.toHaveBeenCalled();
    });

    test('cancelAllReminders leaves none', async () => {
        await syncAndListReminders();

        await cancelAllReminders(services);

        expect(services.reminders.listScheduled()).toEqual([]);
    });
});

test.each([
    { state: 'refused', reminders: createTestReminders({ permission: 'denied' }), expectedCount: 1 },
    { state: 'absent', reminders: undefined, expectedCount: 1 },
    { state: 'allowed', reminders: createTestReminders(), expectedCount: 0 },
])('with notifications $state, the badge on Bills counts $expectedCount', async ({ reminders, expectedCount }) => {
    const services = await createTestServices({ time: '2027-02-10 12:00', reminders });
    await addBill(services, 600, { dueDay: 11 });
    await addBill(services, 600, { dueDay: 12 });

    expect((await getHomeOverview(services)).billBadgeCount).toBe(expectedCount);
});
