import { i18n } from '../locales/i18n';
import { getNetPaidSatang } from '../rules/tax';
import { createDateFormatters } from '../utils/formatDate';
import { formatMoney } from '../utils/formatMoney';
import { PALETTES } from '../utils/palette';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const COLORS = PALETTES.light;
const STYLE_SHEET = `
    @page { size: A4; margin: 15mm; }
    body { margin: 0; color: ${COLORS.text}; font: 10pt/1.5 -apple-system, Roboto, 'Noto Sans Thai', sans-serif; }
    h1 { margin: 0; color: ${COLORS.accent}; font-size: 20pt; }
    h2 { margin: 18pt 0 4pt; font-size: 13pt; break-after: avoid; }
    p, small, thead { color: ${COLORS.secondary}; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: 5pt 4pt; border-bottom: 0.5pt solid ${COLORS.skeleton}; text-align: left; vertical-align: top; }
    td, figcaption { overflow-wrap: anywhere; }
    tr, figure { break-inside: avoid; }
    small { display: block; }
    .number { width: 7%; }
    .date { width: 24%; }
    .amount { width: 20%; text-align: right; white-space: nowrap; }
    .slips { break-before: page; }
    figure { display: inline-block; box-sizing: border-box; width: 50%; margin: 0; padding: 6pt; vertical-align: top; text-align: center; }
    img { max-width: 100%; max-height: 100mm; }
`;

function escapeHtml(text) {
    return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatAmount(satang) {
    return formatMoney(satang, { isHidden: false });
}

/** The printable report. `sections` holds each tag's total and transactions; images are base64 JPEGs or null. */
export function renderTaxReportHtml({ language, year, sections, imagesBySlipId }) {
    const t = i18n.getFixedT(language);
    const { formatYear, formatDateTime } = createDateFormatters(language);
    const transactions = sections.flatMap((section) => section.transactions);
    const numbersById = new Map(transactions.map((transaction, index) => [transaction.id, index + 1]));
    const title = t('tax.report.title', { year: formatYear(year) });

    function renderTotalRow({ taxTag, transactionCount, totalSatang }) {
        return `<tr>
            <th>${t(`taxTags.${taxTag}`)}</th>
            <td>${t('tax.transactionCount', { count: transactionCount })}</td>
            <th class="amount">${formatAmount(totalSatang)}</th>
        </tr>`;
    }

    function renderTransactionRow(transaction) {
        const missingImageText = imagesBySlipId.get(transaction.slipId) ? null : t('tax.report.noImage');
        const details = [transaction.note, transaction.qrRef, missingImageText].filter(Boolean);
        return `<tr>
            <td>${numbersById.get(transaction.id)}</td>
            <td>${formatDateTime(transaction.occurredAt)}</td>
            <td>${escapeHtml(transaction.counterparty)}<small>${details.map(escapeHtml).join('<br>')}</small></td>
            <td class="amount">${formatAmount(getNetPaidSatang(transaction))}</td>
        </tr>`;
    }

    function renderSection(section) {
        if (section.transactions.length === 0) return '';
        return `<h2>${t(`taxTags.${section.taxTag}`)}</h2>
        <table>
            <thead><tr>
                <th class="number">#</th>
                <th class="date">${t('common.date')}</th>
                <th>${t('tax.report.paidTo')}</th>
                <th class="amount">${t('common.amount')}</th>
            </tr></thead>
            <tbody>${section.transactions.map(renderTransactionRow).join('')}</tbody>
        </table>`;
    }

    function renderFigure({ id, slipId, taxTag, amountSatang }) {
        const imageBase64 = imagesBySlipId.get(slipId);
        if (!imageBase64) return '';
        return `<figure>
            <img alt="" src="data:image/jpeg;base64,${imageBase64}">
            <figcaption>#${numbersById.get(id)} · ${t(`taxTags.${taxTag}`)} · ${formatAmount(amountSatang)}</figcaption>
        </figure>`;
    }

    const figures = transactions.map(renderFigure).join('');
    return `<!doctype html>
    <html lang="${language}">
        <head>
            <meta charset="utf-8">
            <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
            <title>${title}</title>
            <style>${STYLE_SHEET}</style>
        </head>
        <body>
            <h1>${title}</h1>
            <p>${t('tax.disclaimer')}</p>
            <table>${sections.map(renderTotalRow).join('')}</table>
            ${sections.map(renderSection).join('')}
            ${figures && `<section class="slips"><h2>${t('tax.report.slips')}</h2>${figures}</section>`}
        </body>
    </html>`;
}
