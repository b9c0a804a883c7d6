import { selectFirstIncome } from '../database/flowQueries';
import { calculateBaseline, listBaselineMonths } from '../rules/baseline';
import { getCycleForDate } from '../rules/cycles';
import { toBangkokDate } from '../rules/dates';
import { getToday, loadPaySchedule } from './cycleService';
import { loadMonthlyTotals } from './statsService';

export async function recordInstallDate(services) {
    if (services.settings.get().installDate === null) {
        await services.settings.update({ installDate: getToday(services) });
    }
}

function getInstallDate(services) {
    return services.settings.get().installDate ?? getToday(services);
}

/** The cycle in which the app was installed. */
export async function loadFirstCycle(services, sql) {
    return getCycleForDate(getInstallDate(services), await loadPaySchedule(sql));
}

/** The first scan reads back to the start of the cycle, so income that it found was tracked from that date. */
async function loadTrackingStartDate(services, sql, firstIncome) {
    const installDate = getInstallDate(services);
    const isFromFirstScan = firstIncome.source === 'slip' && toBangkokDate(firstIncome.occurredAt) < installDate;
    return isFromFirstScan ? (await loadFirstCycle(services, sql)).startDate : installDate;
}

/** `{ baselineSatang, months }`: the lowest personal income of up to three full months. It never adds to any budget. */
export function getIncomeBaseline(services) {
    return services.database.read(async (sql) => {
        const firstIncome = await selectFirstIncome(sql);
        if (!firstIncome) return { baselineSatang: null, months: [] };

        const baselineMonths = listBaselineMonths({
            today: getToday(services),
            firstIncomeDate: toBangkokDate(firstIncome.occurredAt),
            trackingStartDate: await loadTrackingStartDate(services, sql, firstIncome),
        });
        const months = await loadMonthlyTotals(sql, baselineMonths);
        return { baselineSatang: calculateBaseline(months), months };
    });
}
