/** Keeps a salary that a typed balance already includes from counting again on its payday. */
import { selectActivePockets } from '../database/pocketQueries';
import { transactionsTable } from '../database/tables';
import { canReceiveSalary, getSalaryArrivalRange } from '../rules/income';
import { findMinBy } from '../rules/lookups';
import { insertTransaction } from './ledgerWrites';
import { findUnpaidFirstPayday, markPaydayHandled } from './paydayService';

/** Records one payment of `salary` as a confirmed deposit, so that its payday creates no card. */
export function insertEarlySalary(services, sql, salary, { pocketId, occurredAt }) {
    return insertTransaction(services, sql, {
        direction: 'in',
        categoryId: 'income',
        amountSatang: salary.expectedSatang,
        counterparty: salary.name,
        pocketId,
        occurredAt,
    });
}

/** findUnpaidFirstPayday's result with the `pocket` whose typed balance most likely includes that salary, or null. */
async function findFirstSalaryInBalance(sql, incomeSourceId) {
    const firstPayday = await findUnpaidFirstPayday(sql, incomeSourceId);
    if (firstPayday === null) return null;

    const { salary, payday } = firstPayday;
    const { startAt } = getSalaryArrivalRange(payday.actualDate);
    const candidates = (await selectActivePockets(sql))
        .filter((pocket) => canReceiveSalary(pocket, salary))
        .filter(({ balanceAsOf }) => balanceAsOf !== null && balanceAsOf >= startAt && balanceAsOf < salary.createdAt);
    const largestPocket = findMinBy(candidates, (pocket) => -pocket.openingBalanceSatang);
    return largestPocket && { ...firstPayday, pocket: largestPocket };
}

/** Whether a balance was typed before the salary was added, at a time when its first payment may have arrived. */
export function canBalanceIncludeSalary(services, incomeSourceId) {
    return services.database.read(async (sql) => (await findFirstSalaryInBalance(sql, incomeSourceId)) !== null);
}

/** Applies a yes to the question that canBalanceIncludeSalary raises. It moves no balance. */
export function markSalaryInBalance(services, incomeSourceId) {
    return services.database.write(async (sql) => {
        const firstSalary = await findFirstSalaryInBalance(sql, incomeSourceId);
        if (firstSalary === null) return;

        const { salary, payday, card, pocket } = firstSalary;
        if (card !== null) {
            await transactionsTable.remove(sql, card.transactionId);
        } else if (salary.expectedSatang === null) {
            await markPaydayHandled(services, sql, payday, null);
        } else {
            await insertEarlySalary(services, sql, salary, { pocketId: pocket.id, occurredAt: pocket.balanceAsOf });
        }
    });
}
