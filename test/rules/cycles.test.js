import fc from 'fast-check';
import {
    assertValidPaydayMove,
    countRemainingDays,
    getCycleForDate,
    getRecentCycles,
    listPaydays,
} from '../../rules/cycles';
import { addDays } from '../../rules/dates';

const NO_PAYDAY = { salaries: [], overrides: {} };

function createSchedule(payDays, { usesPreviousWorkingDay = false, overrides = {} } = {}) {
    return { salaries: [{ id: 'salary', payDays, usesPreviousWorkingDay }], overrides };
}

function getCycleDates(date, schedule) {
    const { startDate, endDate } = getCycleForDate(date, schedule);
    return [startDate, endDate];
}

test('the last working day skips back over a weekend', () => {
    const schedule = createSchedule([31], { usesPreviousWorkingDay: true });

    const paydays = listPaydays({ startDate: '2027-01-01', endDate: '2027-03-31' }, schedule);

    expect(paydays.map(({ actualDate }) => actualDate)).toEqual(['2027-01-29', '2027-02-26', '2027-03-31']);
});

test('a weekend can move a payday into the previous month', () => {
    const schedule = createSchedule([1], { usesPreviousWorkingDay: true });

    expect(getCycleDates('2027-04-30', schedule)).toEqual(['2027-04-30', '2027-05-31']);
});

test.each([
    ['2027-02-27', ['2027-02-15', '2027-02-27']],
    ['2027-02-28', ['2027-02-28', '2027-03-14']],
    ['2027-03-15', ['2027-03-15', '2027-03-29']],
])('with paydays 15 and 30, %s is in the cycle %j', (date, expectedDates) => {
    expect(getCycleDates(date, createSchedule([15, 30]))).toEqual(expectedDates);
});

test('paydays that clamp to the same date start one cycle', () => {
    expect(getCycleDates('2027-02-28', createSchedule([29, 30, 31]))).toEqual(['2027-02-28', '2027-03-28']);
});

test('without a payday the cycle is the calendar month', () => {
    const cycle = getCycleForDate('2027-02-10', NO_PAYDAY);

    expect(cycle).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28', hasPayday: false });
    expect(countRemainingDays('2027-02-10', cycle)).toBe(19);
});

test('an override moves one payday only', () => {
    const schedule = createSchedule([15], { overrides: { '2027-04-15': '2027-04-12' } });

    const cycles = getRecentCycles('2027-05-20', schedule, 3);

    expect(cycles.map(({ startDate }) => startDate)).toEqual(['2027-03-15', '2027-04-12', '2027-05-15']);
});

test('a payday cannot move by more than 14 days', () => {
    expect(() => assertValidPaydayMove({ scheduledDate: '2027-04-15', actualDate: '2027-03-31' })).toThrow(
        expect.objectContaining({ code: 'budget.errors.paydayTooFar' }),
    );
});

test('every date is in one cycle, and the next cycle starts the day after it ends', () => {
    const payDays = fc.uniqueArray(fc.integer({ min: 1, max: 31 }), { maxLength: 4 });

    fc.assert(
        fc.property(payDays, fc.boolean(), fc.nat(1500), (days, usesPreviousWorkingDay, dayOffset) => {
            const schedule = createSchedule(days, { usesPreviousWorkingDay });
            const date = addDays('2026-01-01', dayOffset);
            const { startDate, endDate } = getCycleForDate(date, schedule);

            expect(startDate <= date && date <= endDate).toBe(true);
            expect(getCycleForDate(addDays(endDate, 1), schedule).startDate).toBe(addDays(endDate, 1));
        }),
    );
});
