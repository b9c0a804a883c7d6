import QRCode from 'qrcode';
import sharp from 'sharp';

const PAGE_WIDTH_PX = 1000;
const MARGIN_PX = 50;
const QR_SIZE_PX = 220;
const LINE_SPACING = 1.75;
const DEFAULT_CELL = { x: MARGIN_PX, anchor: 'start', size: 36, weight: 400, tone: 'text' };
const FONT_NAMES = ['400Regular', '600SemiBold'];

export const PAGE_THEMES = {
    light: { background: '#ffffff', artwork: '#ffffff', text: '#222222', muted: '#777c85' },
    festive: { background: '#ffe9cf', artwork: '#ff9f80', text: '#3a3a3a', muted: '#5f5f5f' },
    dark: { background: '#15181f', artwork: '#232a3a', text: '#f2f2f2', muted: '#a9b0bd' },
};

let fontRegistration = null;

/** Rendering text with a font file registers that font for this process, after which SVG text can use it. */
function registerFont(fontName) {
    const fontfile = require.resolve(`@expo-google-fonts/noto-sans-thai/${fontName}/NotoSansThai_${fontName}.ttf`);
    return sharp({ text: { text: 'ก', font: 'Noto Sans Thai', fontfile } }).toBuffer();
}

function drawCell({ text, x, anchor, size, weight, tone }, y, theme) {
    const escapedText = text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
    return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${size}" font-weight="${weight}"
        fill="${theme[tone]}">${escapedText}</text>`;
}

/**
 * Draws a page of text as a JPEG. Each of `rows` is a list of cells `{ text, x, anchor, size, weight, tone }`, or a
 * string for one plain cell. An empty row is a gap. `qrText` adds a QR code below the rows.
 */
export async function drawPage(rows, { qrText, theme = PAGE_THEMES.light, fontFamily = 'Noto Sans Thai' } = {}) {
    fontRegistration ??= Promise.all(FONT_NAMES.map(registerFont));
    await fontRegistration;
    let y = MARGIN_PX;
    const elements = rows.flatMap((row) => {
        const cells = (typeof row === 'string' ? [{ text: row }] : row).map((cell) => ({ ...DEFAULT_CELL, ...cell }));
        y += Math.round(Math.max(24, ...cells.map((cell) => cell.size)) * LINE_SPACING);
        return cells.map((cell) => drawCell(cell, y, theme));
    });
    const height = Math.max(PAGE_WIDTH_PX, y + QR_SIZE_PX + 2 * MARGIN_PX);
    const svg = `<svg width="${PAGE_WIDTH_PX}" height="${height}" font-family="${fontFamily}">
        <rect width="100%" height="100%" fill="${theme.background}"/>
        <g fill="${theme.artwork}"><circle cx="780" cy="420" r="240"/><circle cx="90" cy="900" r="190"/></g>
        ${elements.join('')}</svg>`;
    const qrPosition = { left: PAGE_WIDTH_PX - MARGIN_PX - QR_SIZE_PX, top: y + MARGIN_PX };
    const overlays = qrText ? [{ input: await QRCode.toBuffer(qrText, { width: QR_SIZE_PX }), ...qrPosition }] : [];
    return sharp(Buffer.from(svg)).composite(overlays).jpeg({ quality: 88 }).toBuffer();
}
