import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import Papa from 'papaparse';
import { countMatchingTransactions, selectMatchingTransactions } from '../database/searchQueries';
import { getTranslator } from '../locales/i18n';
import { toBangkokIsoString } from '../rules/dates';
import { toDecimalString } from '../rules/money';
import { getToday } from './cycleService';

const CSV_COLUMNS = [
    'date',
    'time',
    'type',
    'amount',
    'fee',
    'pocket',
    'toPocket',
    'counterparty',
    'category',
    'taxTag',
    'note',
    'reference',
];
const CHUNK_ROW_COUNT = 500;
// Without it, Excel reads the file in a legacy code page and garbles Thai.
const BYTE_ORDER_MARK = '\ufeff';
// Text that a spreadsheet would run as a formula, or digits that it would round or strip a leading zero from.
// Papa Parse's default pattern misses a formula that contains a line break.
const UNSAFE_CELL_PATTERN = /^[=+\-@\t\r]|^(0\d+|\d{12,})$/;

/** Encodes `records`, whose keys are CSV_COLUMNS, as complete UTF-8 lines. */
export function encodeCsvRecords(records) {
    const lines = Papa.unparse(records, { columns: CSV_COLUMNS, header: false, escapeFormulae: UNSAFE_CELL_PATTERN });
    return utf8ToBytes(`${lines}\r\n`);
}

/** A negative amount is passed as a number, because UNSAFE_CELL_PATTERN would escape it as text. */
export function toAmountCell(satang) {
    const amountText = toDecimalString(satang);
    return satang < 0 ? Number(amountText) : amountText;
}

export function toCsvRecord(t, transaction) {
    const isoText = toBangkokIsoString(transaction.occurredAt);
    return {
        date: isoText.slice(0, 10),
        time: isoText.slice(11, 16),
        type: t(`directions.${transaction.direction}`),
        amount: toAmountCell(transaction.amountSatang),
        fee: toAmountCell(transaction.feeSatang),
        pocket: transaction.pocketName,
        toPocket: transaction.toPocketName,
        counterparty: transaction.counterparty,
        category: t(transaction.categoryName),
        taxTag: transaction.taxTag && t(`taxTags.${transaction.taxTag}`),
        note: transaction.note,
        reference: transaction.qrRef,
    };
}

/** Puts the header line before `chunks`, which come from encodeCsvRecords. */
export function assembleCsvFile(t, fileName, chunks) {
    const header = Object.fromEntries(CSV_COLUMNS.map((column) => [column, t(`csv.columns.${column}`)]));
    const bytes = concatBytes(utf8ToBytes(BYTE_ORDER_MARK), encodeCsvRecords([header]), ...chunks);
    return { fileName, mimeType: 'text/csv', bytes };
}

/** The CSV file of every transaction that matches `filters`. Each chunk is a separate read, so screens stay usable. */
export async function createSearchCsv(services, filters, onProgress) {
    const t = getTranslator(services);
    const readChunk = (cursor) =>
        services.database.read((sql) => selectMatchingTransactions(sql, filters, { limit: CHUNK_ROW_COUNT, cursor }));
    const totalRowCount = await services.database.read((sql) => countMatchingTransactions(sql, filters));
    const chunks = [];
    let transactions = await readChunk(null);
    while (transactions.length > 0) {
        chunks.push(encodeCsvRecords(transactions.map((transaction) => toCsvRecord(t, transaction))));
        onProgress?.(Math.min(1, (chunks.length * CHUNK_ROW_COUNT) / totalRowCount));
        transactions = await readChunk(transactions.at(-1));
    }
    return assembleCsvFile(t, `slipjai-${getToday(services)}.csv`, chunks);
}
