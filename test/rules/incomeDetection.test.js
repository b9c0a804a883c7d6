import fc from 'fast-check';
import { addDays } from '../../rules/dates';
import { toIncomeSourceFields } from '../../rules/income';
import { detectIncome } from '../../rules/incomeDetection';
import { parseBangkokTime, toSatang } from '../support/testServices';

const NOW = parseBangkokTime('2027-04-05 23:00');
const EMPLOYER = 'Siam Soft Co';

function createDeposits(dates, baht, counterparty = EMPLOYER) {
    return dates.map((date) => ({
        id: `${counterparty} ${date}`,
        pocketId: 'bank',
        amountSatang: toSatang(baht),
        occurredAt: parseBangkokTime(`${date} 08:00`),
        counterparty,
        note: '',
    }));
}

function detectDefaults(deposits, sources = []) {
    const orderedDeposits = [...deposits].sort((a, b) => b.occurredAt - a.occurredAt);
    return detectIncome({ deposits: orderedDeposits, sources, now: NOW }).map((suggestion) => suggestion.defaults);
}

test('finds a salary on the last working day', () => {
    const deposits = createDeposits(['2027-01-29', '2027-02-26', '2027-03-31'], 40000);

    expect(detectDefaults(deposits)).toEqual([
        {
            kind: 'salary',
            counterparty: EMPLOYER,
            expectedSatang: toSatang(40000),
            payDays: [31],
            usesPreviousWorkingDay: true,
            pocketId: 'bank',
        },
    ]);
});

test('finds a salary that is split into two payments', () => {
    const deposits = createDeposits(['2027-02-15', '2027-02-28', '2027-03-15', '2027-03-30'], 7500);

    expect(detectDefaults(deposits)).toMatchObject([
        { kind: 'salary', payDays: [15, 30], expectedSatang: toSatang(7500) },
    ]);
});

test('finds a salary among unnamed deposits from bank alerts', () => {
    const deposits = [
        ...createDeposits(['2027-02-25', '2027-03-25'], 28500, ''),
        ...createDeposits(['2027-03-11'], 450, ''),
    ];

    expect(detectDefaults(deposits)).toMatchObject([{ kind: 'salary', payDays: [25] }]);
});

test('offers one large deposit as the salary of a user who has none', () => {
    expect(detectDefaults(createDeposits(['2027-03-25'], 30000))).toMatchObject([{ kind: 'salary', payDays: [25] }]);
});

test('offers only the largest of several one-off deposits', () => {
    const deposits = [...createDeposits(['2027-03-25'], 30000), ...createDeposits(['2027-03-29'], 12000, 'Malee Wong')];

    expect(detectDefaults(deposits)).toMatchObject([{ counterparty: EMPLOYER }]);
});

test('finds a small monthly deposit as recurring income', () => {
    const deposits = createDeposits(['2027-02-05', '2027-03-06', '2027-04-05'], 3500, 'Malee Wong');

    expect(detectDefaults(deposits)).toMatchObject([{ kind: 'recurring', payDays: [5] }]);
});

test('finds shop sales with their daily average', () => {
    const dates = ['2027-04-02', '2027-04-03', '2027-04-04'];
    const deposits = ['Anan', 'Busaba', 'Chai', 'Dao', 'Ekkarat', 'Fah'].flatMap((name, index) =>
        createDeposits([dates[index % dates.length]], 290, name),
    );

    expect(detectDefaults(deposits)).toMatchObject([{ kind: 'shopSales', expectedSatang: toSatang(580) }]);
});

test('ignores friends who repay one dinner', () => {
    const deposits = ['Anan', 'Busaba', 'Chai', 'Dao', 'Fah'].flatMap((name) =>
        createDeposits(['2027-04-02'], 300, name),
    );

    expect(detectDefaults(deposits)).toEqual([]);
});

test.each([
    ['on unrelated days', ['2027-02-09', '2027-03-22']],
    ['on consecutive days', ['2027-03-22', '2027-03-23']],
    ['that have stopped', ['2027-01-05', '2027-02-05']],
])('ignores equal deposits %s', (_, dates) => {
    expect(detectDefaults(createDeposits(dates, 500))).toEqual([]);
});

test('does not offer a salary that was already added', () => {
    const deposits = createDeposits(['2027-02-25', '2027-03-25'], 40000);

    expect(detectDefaults(deposits, detectDefaults(deposits))).toEqual([]);
});

test('every suggestion is a valid income source', () => {
    const depositArbitrary = fc
        .tuple(fc.nat(100), fc.constantFrom(290, 3000, 20000), fc.constantFrom('', EMPLOYER, 'Payroll'))
        .map(([ageDays, baht, sender]) => createDeposits([addDays('2027-04-05', -ageDays)], baht, sender)[0]);

    fc.assert(
        fc.property(fc.array(depositArbitrary, { maxLength: 20 }), (deposits) => {
            for (const defaults of detectDefaults(deposits)) {
                expect(() => toIncomeSourceFields({ ...defaults, name: 'Income' })).not.toThrow();
            }
        }),
        { numRuns: 50 },
    );
});
