import { AppError } from './AppError';
import { listPaydays } from './cycles';
import { addDays, countDaysBetween, LAST_DAY_OF_MONTH, toBangkokDate } from './dates';
import { parseDisplayName } from './displayName';
import { findMinBy } from './lookups';
import { assertValidAmount, SATANG_PER_BAHT } from './money';
import { doNamesConflict, doNamesMatch } from './names';
import { getPeriodAround, toInstantRange } from './periods';
import { isCreditKind } from './pockets';

export const MAX_PAY_DAY_COUNT = 4;

export const EARLY_SALARY_MAX_DAYS = 7;
const LATE_SALARY_MAX_DAYS = 20;
/** Tax, social security and overtime change a salary by about this fraction. */
const SALARY_AMOUNT_TOLERANCE = 0.25;
/** A deposit from the employer below this fraction of the salary is something else, such as expenses. */
const MIN_EMPLOYER_DEPOSIT_FRACTION = 0.5;
/** The smallest payment considered for a salary without an expected amount: about a week at the minimum wage. */
const MIN_UNSPECIFIED_SALARY_SATANG = 2000 * SATANG_PER_BAHT;

export function assertValidPayDays(payDays) {
    const isDayOfMonth = (payDay) => Number.isInteger(payDay) && payDay >= 1 && payDay <= LAST_DAY_OF_MONTH;
    if (payDays.length === 0 || payDays.length > MAX_PAY_DAY_COUNT || !payDays.every(isDayOfMonth)) {
        throw new AppError(
            'income.errors.payDays',
            `payDays must hold 1 to ${MAX_PAY_DAY_COUNT} days of the month, received [${payDays}]`,
            { params: { maxCount: MAX_PAY_DAY_COUNT } },
        );
    }
}

/** Validates `values` and returns the columns of an income source. Shop sales arrive daily, so they have no paydays. */
export function toIncomeSourceFields(values) {
    const { kind, expectedSatang = null, usesPreviousWorkingDay = false, pocketId = null } = values;
    const name = parseDisplayName(values.name);
    const counterparty = values.counterparty?.trim() ?? '';
    const payDays = kind === 'shopSales' ? [] : [...new Set(values.payDays)].sort((first, second) => first - second);

    if (kind !== 'shopSales') assertValidPayDays(payDays);
    if (expectedSatang !== null) assertValidAmount(expectedSatang);
    return { kind, name, expectedSatang, payDays, usesPreviousWorkingDay, pocketId, counterparty };
}

export function isNearAmount(amountSatang, expectedSatang) {
    return Math.abs(amountSatang - expectedSatang) <= expectedSatang * SALARY_AMOUNT_TOLERANCE;
}

/** Whether `amountSatang` is large enough to be one payment of the salary. A bonus has no upper bound. */
export function isSalarySized(amountSatang, { expectedSatang }) {
    const minSatang =
        expectedSatang === null ? MIN_UNSPECIFIED_SALARY_SATANG : expectedSatang * MIN_EMPLOYER_DEPOSIT_FRACTION;
    return amountSatang >= minSatang;
}

/** A salary or payday card without a `pocketId` may be paid into any personal pocket that does not hold debt. */
export function canReceiveSalary(pocket, { pocketId }) {
    return pocketId === null ? !pocket.isBusiness && !isCreditKind(pocket.kind) : pocketId === pocket.id;
}

function hasOtherSenderOrPocket(deposit, source) {
    const isOtherPocket = Boolean(source.pocketId && deposit.pocketId) && source.pocketId !== deposit.pocketId;
    return isOtherPocket || doNamesConflict(source.counterparty, deposit.counterparty);
}

/** Whether `deposit` looks like one payment of the salary or recurring income `source`, whatever its date. */
export function isPaymentOfSource(deposit, source) {
    const { expectedSatang } = source;
    if (doNamesMatch(source.counterparty, deposit.counterparty)) {
        return deposit.amountSatang >= (expectedSatang ?? 0) * MIN_EMPLOYER_DEPOSIT_FRACTION;
    }
    if (expectedSatang === null) return false;

    return hasOtherSenderOrPocket(deposit, source)
        ? deposit.amountSatang === expectedSatang
        : isNearAmount(deposit.amountSatang, expectedSatang);
}

/** A weaker match than isPaymentOfSource, which only justifies a question. Most alerts do not name the employer. */
export function isPossibleSalary(deposit, salary, paydayDate) {
    const distanceDays = Math.abs(countDaysBetween(paydayDate, toBangkokDate(deposit.occurredAt)));
    return (
        distanceDays <= EARLY_SALARY_MAX_DAYS &&
        isSalarySized(deposit.amountSatang, salary) &&
        !deposit.isBusiness &&
        !hasOtherSenderOrPocket(deposit, salary)
    );
}

/** The instants at which a deposit can be the salary that is due on `paydayDate`. */
export function getSalaryArrivalRange(paydayDate) {
    return toInstantRange({
        startDate: addDays(paydayDate, -EARLY_SALARY_MAX_DAYS),
        endDate: addDays(paydayDate, LATE_SALARY_MAX_DAYS),
    });
}

/** The payday whose scheduled date is nearest to `date`. It identifies a payday after the schedule was edited. */
export function findNearestPayday(date, schedule) {
    const getDistanceDays = (payday) => Math.abs(countDaysBetween(date, payday.scheduledDate));
    return findMinBy(listPaydays(getPeriodAround(date, LAST_DAY_OF_MONTH), schedule), getDistanceDays);
}
