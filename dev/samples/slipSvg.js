import QRCode from 'qrcode';
import { findBank } from '../../rules/banks';
import { computeCrc16 } from '../../rules/emv';
import { createDateFormatters } from '../../utils/formatDate';
import { formatMoney } from '../../utils/formatMoney';
import { createSlipQrPayload } from './slipQrPayload';

const WIDTH = 900;
const HEIGHT = 1160;
const QR_BOX = { x: 630, y: 800, size: 210 };
const TEXT_COLOR = '#22252f';
const LABEL_COLOR = '#596070';
const ACCENT_COLORS = ['#0f766e', '#7e22ce', '#4f46e5', '#15803d', '#0369a1'];
const PHONE_NUMBER_PATTERN = /^[0x][\dx]{2}-[\dx]{3}-[\dx]{4}$/i;

const TEXTS = {
    th: {
        title: 'โอนเงินสำเร็จ',
        timeSuffix: ' น.',
        from: 'จาก',
        to: 'ไปยัง',
        promptPay: 'พร้อมเพย์',
        reference: 'เลขที่รายการ:',
        amount: 'จำนวน:',
        fee: 'ค่าธรรมเนียม:',
        currency: 'บาท',
    },
    en: {
        title: 'Transfer Completed',
        timeSuffix: '',
        from: 'From',
        to: 'To',
        promptPay: 'PromptPay',
        reference: 'Transaction ID:',
        amount: 'Amount:',
        fee: 'Fee:',
        currency: 'Baht',
    },
};

export const DEFAULT_SLIP_FIELDS = {
    amountSatang: 6500,
    feeSatang: 0,
    senderName: 'นาย สมชาย ใจดี',
    senderAccount: 'xxx-x-x1234-x',
    bankCode: '004',
    recipientName: 'ร้านกาแฟบ้านสวน',
    recipientAccount: 'xxx-xxx-5678',
    recipientBankCode: null,
    hasQr: true,
    language: 'th',
};

function drawText(text, { x, y, size = 36, color = TEXT_COLOR, weight = 400, anchor = 'start' }) {
    const escapedText = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
    return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${color}"
        text-anchor="${anchor}">${escapedText}</text>`;
}

function drawParty({ label, name, bankName, account, top }) {
    const detailLines = [bankName, account].filter(Boolean);
    return [
        drawText(label, { x: 60, y: top, size: 30, color: LABEL_COLOR }),
        drawText(name, { x: 60, y: top + 60, size: 40, weight: 600 }),
        ...detailLines.map((line, index) => drawText(line, { x: 60, y: top + 118 + index * 52, size: 34 })),
    ].join('');
}

function drawField({ label, value, top, ...valueStyle }) {
    return (
        drawText(label, { x: 60, y: top, size: 30, color: LABEL_COLOR }) +
        drawText(value, { x: 60, y: top + 54, ...valueStyle })
    );
}

function drawQr(payload) {
    const { size, data } = QRCode.create(payload).modules;
    const squares = Array.from(data, (isDark, index) =>
        isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
    );
    return `<path transform="translate(${QR_BOX.x} ${QR_BOX.y}) scale(${QR_BOX.size / size})" fill="${TEXT_COLOR}"
        shape-rendering="crispEdges" d="${squares.join('')}"/>`;
}

function getBankName(bankCode, account, language) {
    return findBank(bankCode)?.[language] ?? (PHONE_NUMBER_PATTERN.test(account) ? TEXTS[language].promptPay : null);
}

/** Equal fields give an equal reference, so that drawing a slip twice gives two copies of one payment. */
function deriveReference({ occurredAt, amountSatang, senderName, senderAccount, recipientName, recipientAccount }) {
    const paymentKey = [amountSatang, senderName, senderAccount, recipientName, recipientAccount].join();
    return `SAMPLE${Math.floor(occurredAt / 1000)}${computeCrc16(encodeURIComponent(paymentKey))}`;
}

/**
 * A transfer slip of our own design, marked as a sample. `fields.occurredAt` is required, `fields.qrRef` is optional
 * and the others default to DEFAULT_SLIP_FIELDS. The renderer must supply the font family "Noto Sans Thai".
 */
export function createSampleSlipSvg(fields) {
    const slip = { ...DEFAULT_SLIP_FIELDS, ...fields };
    const qrRef = slip.qrRef ?? deriveReference(slip);
    const texts = TEXTS[slip.language];
    const accentColor = ACCENT_COLORS[Math.floor(slip.amountSatang / 500) % ACCENT_COLORS.length];
    const timeText = createDateFormatters(slip.language).formatDateTime(slip.occurredAt) + texts.timeSuffix;
    const formatBaht = (satang) => `${formatMoney(satang, { isHidden: false }).replace('฿', '')} ${texts.currency}`;

    const elements = [
        `<rect width="${WIDTH}" height="${HEIGHT}" fill="#fff"/>`,
        `<g fill="${accentColor}">
            <rect width="${WIDTH}" height="20"/>
            <rect width="${WIDTH}" height="200" opacity="0.1"/>
            <circle cx="850" cy="30" r="130" opacity="0.12"/>
            <circle cx="720" cy="0" r="90" opacity="0.08"/>
            <rect y="1080" width="${WIDTH}" height="80" opacity="0.1"/>
        </g>`,
        '<path d="M60 462H840M60 722H840" stroke="#e6e8ee" stroke-width="2"/>',
        drawText(texts.title, { x: 60, y: 102, size: 50, weight: 600, color: accentColor }),
        drawText(timeText, { x: 60, y: 164 }),
        drawParty({
            label: texts.from,
            name: slip.senderName,
            bankName: getBankName(slip.bankCode, slip.senderAccount, slip.language),
            account: slip.senderAccount,
            top: 256,
        }),
        drawParty({
            label: texts.to,
            name: slip.recipientName,
            bankName: getBankName(slip.recipientBankCode, slip.recipientAccount, slip.language),
            account: slip.recipientAccount,
            top: 516,
        }),
        drawField({ label: texts.amount, value: formatBaht(slip.amountSatang), top: 772, size: 46, weight: 600 }),
        drawField({ label: texts.fee, value: formatBaht(slip.feeSatang), top: 884, size: 34 }),
        drawField({ label: texts.reference, value: qrRef, top: 996, size: 32 }),
        slip.hasQr ? drawQr(createSlipQrPayload(slip.bankCode, qrRef)) : '',
        drawText('ตัวอย่าง SAMPLE', { x: WIDTH / 2, y: 1132, size: 32, color: accentColor, anchor: 'middle' }),
    ];
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"
        font-family="Noto Sans Thai">${elements.join('')}</svg>`;
}
