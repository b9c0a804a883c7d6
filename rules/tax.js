import { sumSatang } from './money';

export const TAX_TAGS = ['fund', 'lifeIns', 'healthIns', 'donation'];

/** The Thai tax year is the calendar year. */
export function getTaxYearDates(year) {
    return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Tagged money that came in is a refund, which reduces what was paid. */
export function getNetPaidSatang({ direction, amountSatang }) {
    return direction === 'in' ? -amountSatang : amountSatang;
}

/** Combines sums by tag and direction into `{ taxTag, transactionCount, totalSatang }` for each of the four tags. */
export function getTagTotals(sums) {
    return TAX_TAGS.map((taxTag) => {
        const tagSums = sums.filter((sum) => sum.taxTag === taxTag);
        return {
            taxTag,
            transactionCount: tagSums.reduce((count, sum) => count + sum.transactionCount, 0),
            totalSatang: sumSatang(tagSums, getNetPaidSatang),
        };
    });
}
