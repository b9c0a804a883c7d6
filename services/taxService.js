import { selectMatchingTransactions } from '../database/searchQueries';
import { slipsTable } from '../database/tables';
import { selectFirstTaggedAt, selectTaxSums } from '../database/taxQueries';
import { getLanguage, getTranslator } from '../locales/i18n';
import { AppError } from '../rules/AppError';
import { toBangkokParts } from '../rules/dates';
import { getNetPaidSatang, getTagTotals, getTaxYearDates } from '../rules/tax';
import { assembleCsvFile, encodeCsvRecords, toAmountCell, toCsvRecord } from './csvExport';
import { assertFeature } from './premiumService';
import { renderTaxReportHtml } from './taxReportHtml';

// The printer holds every image in memory at once.
const MAX_PDF_SLIP_COUNT = 500;

/** Returns the tag `totals` of the Gregorian `year`, and the `years` that can be chosen, newest first. */
export function getTaxSummary(services, year) {
    return services.database.read(async (sql) => {
        const now = services.clock.now();
        const currentYear = toBangkokParts(now).year;
        const firstTaggedYear = toBangkokParts((await selectFirstTaggedAt(sql)) ?? now).year;
        const yearCount = Math.max(2, currentYear - firstTaggedYear + 1);
        return {
            years: Array.from({ length: yearCount }, (_, index) => currentYear - index),
            totals: getTagTotals(await selectTaxSums(sql, getTaxYearDates(year))),
        };
    });
}

/** Each tag's total with its `transactions`, oldest first. */
function loadTaxSections(services, year) {
    return services.database.read(async (sql) => {
        const dates = getTaxYearDates(year);
        const sections = [];
        for (const total of getTagTotals(await selectTaxSums(sql, dates))) {
            const filters = { ...dates, taxTag: total.taxTag };
            const transactions = await selectMatchingTransactions(sql, filters, { limit: total.transactionCount });
            sections.push({ ...total, transactions: transactions.reverse() });
        }
        return sections;
    });
}

/** The year's tagged transactions, followed by one total line for each tag. */
export async function createTaxCsv(services, year) {
    const t = getTranslator(services);
    const sections = await loadTaxSections(services, year);
    const transactionRecords = sections
        .flatMap((section) => section.transactions)
        .map((transaction) => ({
            ...toCsvRecord(t, transaction),
            amount: toAmountCell(getNetPaidSatang(transaction)),
        }));
    const totalRecords = sections.map(({ taxTag, totalSatang }) => ({
        type: t('tax.yearlyTotal'),
        amount: toAmountCell(totalSatang),
        taxTag: t(`taxTags.${taxTag}`),
    }));
    return assembleCsvFile(t, `slipjai-tax-${year}.csv`, [encodeCsvRecords([...transactionRecords, ...totalRecords])]);
}

/** Maps each slip id to its JPEG in base64, or to null when the photo is gone. */
async function loadSlipImages(services, slipIds, onProgress) {
    const imagesBySlipId = new Map();
    for (const slipId of slipIds) {
        const slip = await services.database.read((sql) => slipsTable.findById(sql, slipId));
        const image = await services.images.exportJpeg(slip);
        imagesBySlipId.set(slipId, image?.base64 ?? null);
        onProgress?.(imagesBySlipId.size / slipIds.length);
    }
    return imagesBySlipId;
}

export async function createTaxPdf(services, year, onProgress) {
    assertFeature(services, 'taxPdf');
    const sections = await loadTaxSections(services, year);
    const slipIds = sections.flatMap((section) => section.transactions.map(({ slipId }) => slipId)).filter(Boolean);
    if (slipIds.length > MAX_PDF_SLIP_COUNT) {
        throw new AppError('tax.errors.tooManySlips', `${slipIds.length} slips exceed ${MAX_PDF_SLIP_COUNT}`, {
            params: { maxCount: MAX_PDF_SLIP_COUNT },
        });
    }
    const imagesBySlipId = await loadSlipImages(services, slipIds, onProgress);
    const html = renderTaxReportHtml({ language: getLanguage(services), year, sections, imagesBySlipId });
    const bytes = await services.printer.renderPdf(html);
    return { fileName: `slipjai-tax-${year}.pdf`, mimeType: 'application/pdf', bytes };
}
