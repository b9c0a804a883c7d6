import { readSlip } from '../../../reader/readSlip';

export const NOW = Date.parse('2027-01-08T12:00+07:00');

const PAGE_WIDTH = 1000;
const ROW_PITCH = 60;
const COLUMN_PITCH = 400;

function createLine(cell, rowIndex, columnIndex) {
    const { text, rereads = [], glyphHeight = 20 } = typeof cell === 'string' ? { text: cell } : cell;
    const left = 50 + columnIndex * COLUMN_PITCH;
    const baseline = (rowIndex + 1) * ROW_PITCH;
    const box = { left, top: baseline - glyphHeight, right: left + text.length * glyphHeight * 0.7, bottom: baseline };
    const style = { polarity: 'dark', contrast: 200, strokeWeight: 800, pageWidth: PAGE_WIDTH };
    return { ...style, text, rereads, confidence: 80, cut: null, box, glyphBoxes: [box], baseline, glyphHeight };
}

/** An engine whose image is the given text, so that the slip rules can be tested without OCR. */
export function createTextEngine(rows, qrTexts = []) {
    const lines = rows.flatMap((row, rowIndex) =>
        [row].flat().map((cell, columnIndex) => createLine(cell, rowIndex, columnIndex)),
    );
    const rereadCounts = new Map();

    function readRegion({ region }) {
        const line = lines.findLast(
            ({ baseline, box }) => baseline === region.baseline && box.left < region.box.left + COLUMN_PITCH / 2,
        );
        const rereadCount = rereadCounts.get(line) ?? 0;
        rereadCounts.set(line, rereadCount + 1);
        return { text: line.rereads[rereadCount % line.rereads.length] ?? line.text, confidence: 90 };
    }

    return {
        openImage: async () => ({ isOpen: true, qrTexts }),
        readLines: async ({ polarity }) => (polarity === 'dark' ? lines : []),
        readRegions: async (requests) => requests.map(readRegion),
    };
}

/**
 * Reads a slip given as text. A row is a cell or a list of cells. A cell is its text or
 * `{ text, rereads, glyphHeight }`, where `rereads` are the texts that later reads of the cell give, in rotation.
 */
export function readTextSlip(rows, { qrText, ...options } = {}) {
    return readSlip(
        createTextEngine(rows, qrText ? [qrText] : []),
        { bytes: new Uint8Array() },
        { now: NOW, ...options },
    );
}

/** A plain Thai transfer slip. Each key of `overrides` replaces the rows of that part. */
export function createTransferRows(overrides = {}) {
    const rowsByPart = {
        heading: ['โอนเงินสำเร็จ'],
        time: ['15 มี.ค. 69 12:34 น.'],
        sender: ['นาย มานะ ทองแท้', 'ธ.กสิกรไทย', 'xxx-x-x4082-x'],
        recipient: ['นาย ปิติ แสงดาว', 'ธ.ไทยพาณิชย์', 'xxx-x-x6317-x'],
        reference: [['เลขที่รายการ:', '500111222333']],
        amount: [['จำนวน:', '275.00 บาท']],
        fee: [['ค่าธรรมเนียม:', '0.00 บาท']],
        ...overrides,
    };
    return Object.values(rowsByPart).flat();
}

export function readTransfer(overrides, options) {
    return readTextSlip(createTransferRows(overrides), options);
}
