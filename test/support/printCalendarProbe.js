/** A script that prints, as JSON, the process's default calendar and the dates that the services derive under it. */
import { getBudgetSummary } from '../../services/budgetService';
import { listPlannedReminders } from '../../services/reminderService';
import { addBill, addSalary, createTestReminders, LAST_WORKING_DAY } from './budgetFixtures';
import { createTestServices } from './testServices';

async function printCalendarProbe() {
    const services = await createTestServices({ time: '2027-02-10 12:00', reminders: createTestReminders() });
    await addSalary(services, LAST_WORKING_DAY);
    await addBill(services, 600, { dueDay: 20 });

    const { cycle, bills } = await getBudgetSummary(services);
    const [reminder] = await listPlannedReminders(services);
    const probe = {
        deviceCalendar: new Intl.DateTimeFormat().resolvedOptions().calendar,
        cycle,
        firstDueMonth: bills[0].firstDueMonth,
        reminderTime: new Date(reminder.remindAt).toISOString(),
    };
    process.stdout.write(JSON.stringify(probe));
}

printCalendarProbe();
