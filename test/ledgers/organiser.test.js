import { selectFlowTotals } from '../../database/flowQueries';
import { rollOverCycle } from '../../services/cycleService';
import { confirmTransaction } from '../../services/transactionService';
import {
    createOrganiserServices,
    getOrganiserFigures,
    MALEE,
    PRASERT,
    shareRepaymentSlip,
    splitDinner,
} from '../support/splitFixtures';

async function confirmRepayment(services, readingFields) {
    const { transactionId } = await shareRepaymentSlip(services, readingFields);
    await confirmTransaction(services, transactionId);
}

async function runFebruary() {
    const services = await createOrganiserServices();
    await rollOverCycle(services);
    await splitDinner(services);
    await confirmRepayment(services, { from: MALEE });
    return services;
}

async function runThroughMarch() {
    const services = await runFebruary();
    services.clock.setTime('2027-03-06 20:00');
    await rollOverCycle(services);
    await splitDinner(services, { totalSatang: 100_000 });
    await confirmRepayment(services, { from: PRASERT });
    services.clock.setTime('2027-03-06 21:15');
    await confirmRepayment(services, { from: MALEE, baht: 333.33 });
    await confirmRepayment(services, { from: PRASERT, baht: 333.33 });
    return services;
}

test('February: after a dinner of 900 and one repayment, 4,400 is left and 300 is owed', async () => {
    expect(await getOrganiserFigures(await runFebruary())).toEqual({ leftBaht: 4400, owedBaht: 300 });
});

test('March: after a dinner of 1,000 and all three repayments, 4,366.66 is left and nothing is owed', async () => {
    expect(await getOrganiserFigures(await runThroughMarch())).toEqual({ leftBaht: 4366.66, owedBaht: 0 });
});

test('no repayment counts as income', async () => {
    const services = await runThroughMarch();

    const totals = await services.database.read((sql) =>
        selectFlowTotals(sql, { startAt: 0, endAt: services.clock.now() }),
    );

    expect(totals.incomeSatang).toBe(0);
});
