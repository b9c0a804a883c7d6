/** Keeps a salary from counting twice: once as a payday card and once as a real deposit. */
import { selectSalaries } from '../database/cycleQueries';
import { selectPaydayCards, selectUnlinkedDeposit, selectUnlinkedDeposits } from '../database/incomeQueries';
import { insertQuestion } from '../database/reviewQueries';
import { expectedSalariesTable, transactionsTable } from '../database/tables';
import { toBangkokDate } from '../rules/dates';
import { getSalaryArrivalRange, isPaymentOfSource, isPossibleSalary } from '../rules/income';
import { findById, findMinBy } from '../rules/lookups';

/** Each card has its `paydayDate` and its `salary`, with the amount and pocket that the user may have corrected. */
async function loadPaydayCards(sql) {
    const salaries = await selectSalaries(sql);
    return (await selectPaydayCards(sql)).map((card) => ({
        ...card,
        paydayDate: toBangkokDate(card.occurredAt),
        salary: {
            counterparty: findById(salaries, card.incomeSourceId)?.counterparty ?? '',
            expectedSatang: card.amountSatang,
            pocketId: card.pocketId,
        },
    }));
}

function isDepositForCard(deposit, card) {
    const { startAt, endAt } = getSalaryArrivalRange(card.paydayDate);
    return deposit.occurredAt >= startAt && deposit.occurredAt <= endAt && isPaymentOfSource(deposit, card.salary);
}

function isPossibleDepositForCard(deposit, card) {
    return isDepositForCard(deposit, card) || isPossibleSalary(deposit, card.salary, card.paydayDate);
}

function findNearestCard(deposit, cards) {
    const getAmountDistance = (card) => Math.abs(card.amountSatang - deposit.amountSatang);
    const getTimeDistance = (card) => Math.abs(card.occurredAt - deposit.occurredAt);
    const [nearestCard] = [...cards].sort(
        (first, second) =>
            getTimeDistance(first) - getTimeDistance(second) || getAmountDistance(first) - getAmountDistance(second),
    );
    return nearestCard;
}

/** Only a pending transaction can hold a question. The deposit holds it when both are pending. */
async function insertSalaryQuestion(sql, deposit, card) {
    const reason = 'expectedSalary';
    if (deposit.status === 'pending') {
        await insertQuestion(sql, { transactionId: deposit.id, otherTransactionId: card.transactionId, reason });
    } else if (card.status === 'pending') {
        await insertQuestion(sql, { transactionId: card.transactionId, otherTransactionId: deposit.id, reason });
    }
}

/**
 * The new deposit `transactionId` replaces a pending payday card that it matches. It asks "Same payment?" about a
 * confirmed card, and about a card that it only resembles.
 */
export async function replaceExpectedSalary(sql, transactionId) {
    const deposit = await selectUnlinkedDeposit(sql, transactionId);
    if (!deposit) return;

    const possibleCards = (await loadPaydayCards(sql)).filter((card) => isPossibleDepositForCard(deposit, card));
    const matchingCards = possibleCards.filter((card) => isDepositForCard(deposit, card));
    const matchingCard = findNearestCard(deposit, matchingCards);
    if (matchingCard?.status === 'pending') {
        if (matchingCard.id !== null) await expectedSalariesTable.update(sql, matchingCard.id, { transactionId });
        await transactionsTable.remove(sql, matchingCard.transactionId);
    } else if (possibleCards.length > 0) {
        await insertSalaryQuestion(sql, deposit, matchingCard ?? findNearestCard(deposit, possibleCards));
    }
}

/** Asks "Same payment?" when a stored deposit may be the salary of the new, edited or restored card `transactionId`. */
export async function checkPaydayCard(sql, transactionId) {
    const card = (await loadPaydayCards(sql)).find((candidate) => candidate.transactionId === transactionId);
    if (!card) return;

    const deposits = await selectUnlinkedDeposits(sql, getSalaryArrivalRange(card.paydayDate));
    const nearestDeposit = findMinBy(
        deposits.filter((deposit) => deposit.id !== transactionId && isPossibleDepositForCard(deposit, card)),
        (deposit) => Math.abs(deposit.occurredAt - card.occurredAt),
    );
    if (nearestDeposit) await insertSalaryQuestion(sql, nearestDeposit, card);
}
