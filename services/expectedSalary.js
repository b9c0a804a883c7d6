import { selectSalaries } from '../database/cycleQueries';
import { selectPaydayCards, selectUnlinkedDeposit } from '../database/incomeQueries';
import { insertQuestion } from '../database/reviewQueries';
import { expectedSalariesTable, transactionsTable } from '../database/tables';
import { toBangkokDate } from '../rules/dates';
import { getSalaryArrivalRange, isPaymentOfSource } from '../rules/income';

function isDepositForCard(deposit, card, salary) {
    const { startAt, endAt } = getSalaryArrivalRange(toBangkokDate(card.occurredAt));
    // The user may have corrected the card's amount or pocket.
    const correctedSalary = { ...salary, expectedSatang: card.amountSatang, pocketId: card.pocketId };
    return deposit.occurredAt >= startAt && deposit.occurredAt <= endAt && isPaymentOfSource(deposit, correctedSalary);
}

async function findCardForDeposit(sql, deposit) {
    const salariesById = new Map((await selectSalaries(sql)).map((salary) => [salary.id, salary]));
    const getAmountDistance = (card) => Math.abs(card.amountSatang - deposit.amountSatang);
    const getTimeDistance = (card) => Math.abs(card.occurredAt - deposit.occurredAt);
    const [nearestCard] = (await selectPaydayCards(sql))
        .filter((card) => isDepositForCard(deposit, card, salariesById.get(card.incomeSourceId)))
        .sort(
            (first, second) =>
                getTimeDistance(first) - getTimeDistance(second) ||
                getAmountDistance(first) - getAmountDistance(second),
        );
    return nearestCard;
}

/**
 * Keeps a salary from counting twice. When the new deposit `transactionId` is the salary of a payday card, it replaces
 * a pending card, and is offered for merging with a confirmed one.
 */
export async function replaceExpectedSalary(sql, transactionId) {
    const deposit = await selectUnlinkedDeposit(sql, transactionId);
    const card = deposit && (await findCardForDeposit(sql, deposit));
    if (!card) return;

    if (card.status === 'pending') {
        await expectedSalariesTable.update(sql, card.id, { transactionId });
        await transactionsTable.remove(sql, card.transactionId);
    } else if (deposit.status === 'pending') {
        await insertQuestion(sql, { transactionId, otherTransactionId: card.transactionId, reason: 'expectedSalary' });
    }
}
