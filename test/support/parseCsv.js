import Papa from 'papaparse';

/** The records of a CSV file, keyed by its header line. */
export function parseCsv(bytes) {
    return Papa.parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true }).data;
}
