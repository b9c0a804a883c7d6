/**
 * The wording and arrangement of each app's slips, as rows for drawPage, without any bank's artwork.
 * Each layout has the `issuerCode`, the `language` of its names, its account masks ("#" is a digit) and `createRows`.
 */
import { BUDDHIST_ERA_OFFSET_YEARS, toBangkokParts } from '../../rules/dates';
import { toDecimalString } from '../../rules/money';
import { MONTH_NAMES } from '../../rules/months';

const GAP = [];
const BOLD = { weight: 600 };
const HEADLINE = { size: 72, weight: 600 };

const left = (text, style) => ({ text, ...style });
const indented = (text, style) => ({ text, x: 230, ...style });
const centered = (text, style) => ({ text, x: 500, anchor: 'middle', ...style });
const right = (text, style) => ({ text, x: 950, anchor: 'end', ...style });
const label = (text) => ({ text, size: 32, tone: 'muted' });

export function createField(labelText, valueText) {
    return [label(labelText), right(valueText)];
}

/** The pieces from which the layouts spell an amount and a time. */
function formatValues({ amountSatang, occurredAt }) {
    const { year, month, day, hour, minute } = toBangkokParts(occurredAt);
    const pad = (number) => String(number).padStart(2, '0');
    const buddhistYear = year + BUDDHIST_ERA_OFFSET_YEARS;
    const [thaiMonth, englishMonth] = ['th', 'en'].map((language) => MONTH_NAMES[language].short[month - 1]);
    return {
        amount: toDecimalString(amountSatang).replace(/\B(?=(\d{3})+\.)/g, ','),
        thaiDate: `${day} ${thaiMonth} ${buddhistYear}`,
        shortThaiDate: `${day} ${thaiMonth} ${buddhistYear % 100}`,
        englishDate: `${pad(day)} ${englishMonth} ${year}`,
        shortEnglishDate: `${day} ${englishMonth} ${year % 100}`,
        time: `${pad(hour)}:${pad(minute)}`,
        twelveHourTime: `${hour % 12 || 12}:${pad(minute)} ${hour < 12 ? 'AM' : 'PM'}`,
    };
}

function createKPlusRows(slip, { heading, date, bank, reference, amount, fee, unit }) {
    const createParty = (name, account) => [GAP, [indented(name, BOLD)], [indented(bank)], [indented(account)]];
    const createStackedField = (labelText, valueText) => [[label(labelText)], [right(valueText, { x: 640 })]];
    return [
        [left(heading, { size: 44, ...BOLD })],
        [left(date)],
        ...createParty(slip.senderName, slip.senderAccount),
        ...createParty(slip.recipientName, slip.recipientAccount),
        GAP,
        ...createStackedField(reference, slip.reference),
        ...createStackedField(amount, `${slip.amount} ${unit}`),
        ...createStackedField(fee, `0.00 ${unit}`),
    ];
}

function createKrungsriRows(slip, { heading, date, amount, fee, customerReference, reference }) {
    return [
        [left('krungsri', { size: 48, ...BOLD })],
        [centered(heading, { size: 44, ...BOLD })],
        [centered(`${date} ${slip.time}:31`)],
        ...[GAP, [right(slip.senderName, BOLD)], [right(slip.senderAccount)]],
        ...[GAP, [right(slip.recipientName, BOLD)], [right(slip.recipientAccount)], GAP],
        createField(amount, `${slip.amount} THB`),
        createField(fee, '0.00 THB'),
        createField(customerReference, '0800000000'),
        ...[[label(reference)], [left(slip.reference)]],
    ];
}

function createDimeRows(slip, { heading, unit, fee, from, to, date, reference, footer }) {
    return [
        [centered(heading)],
        [centered(`${slip.amount} ${unit}`, HEADLINE)],
        [centered(`${fee} 0.00 ${unit}`, { size: 30 })],
        ...[GAP, [label(from), indented(slip.senderName, BOLD)], [indented(slip.senderAccount)]],
        ...[GAP, [label(to), indented(slip.recipientName, BOLD)], [indented(slip.recipientAccount)], GAP],
        createField(...date),
        createField(reference, slip.reference),
        [centered(footer, { size: 28 })],
    ];
}

const K_PLUS = { issuerCode: '004', masks: ['xxx-x-x####-x', 'xxx-x-x####-x'] };
const KRUNGSRI = { issuerCode: '025', masks: ['XXX-#-#####-X', 'XXX-#-#####-X'] };
const DIME = { issuerCode: '069', masks: ['x-####', 'x-####'] };

export const SLIP_LAYOUTS = {
    kPlusThai: {
        ...K_PLUS,
        language: 'th',
        createRows: (slip) =>
            createKPlusRows(slip, {
                heading: 'โอนเงินสำเร็จ',
                date: `${slip.shortThaiDate} ${slip.time} น.`,
                bank: 'ธ.กสิกรไทย',
                reference: 'เลขที่รายการ:',
                amount: 'จำนวน:',
                fee: 'ค่าธรรมเนียม:',
                unit: 'บาท',
            }),
    },
    kPlusEnglish: {
        ...K_PLUS,
        language: 'en',
        createRows: (slip) =>
            createKPlusRows(slip, {
                heading: 'Transfer Completed',
                date: `${slip.shortEnglishDate} ${slip.twelveHourTime}`,
                bank: 'KBank',
                reference: 'Transaction ID:',
                amount: 'Amount:',
                fee: 'Fee:',
                unit: 'Baht',
            }),
    },
    krungsriThai: {
        ...KRUNGSRI,
        language: 'th',
        createRows: (slip) =>
            createKrungsriRows(slip, {
                heading: 'ชำระเงินสำเร็จ',
                date: slip.thaiDate,
                amount: 'จำนวนเงิน',
                fee: 'ค่าธรรมเนียม',
                customerReference: 'หมายเลขอ้างอิง 1',
                reference: 'หมายเลขอ้างอิง',
            }),
    },
    krungsriEnglish: {
        ...KRUNGSRI,
        language: 'en',
        createRows: (slip) =>
            createKrungsriRows(slip, {
                heading: 'Scan to Pay Successful',
                date: slip.englishDate,
                amount: 'Amount',
                fee: 'Fee',
                customerReference: 'Reference 1',
                reference: 'Ref No.',
            }),
    },
    dimeThai: {
        ...DIME,
        language: 'th',
        createRows: (slip) =>
            createDimeRows(slip, {
                heading: 'โอนเงิน',
                unit: 'บาท',
                fee: 'ค่าธรรมเนียม',
                from: 'จาก',
                to: 'ไปยัง',
                date: ['วันที่', `${slip.thaiDate} - ${slip.time} น.`],
                reference: 'เลขที่สลิป',
                footer: 'Dime! โดย ธ.เกียรตินาคินภัทร',
            }),
    },
    dimeEnglish: {
        ...DIME,
        language: 'en',
        createRows: (slip) =>
            createDimeRows(slip, {
                heading: 'Transfer',
                unit: 'THB',
                fee: 'Fee',
                from: 'From',
                to: 'To',
                date: ['Date', `${slip.englishDate} - ${slip.twelveHourTime}`],
                reference: 'Slip ID',
                footer: 'Powered by KKP Bank',
            }),
    },
    scbEnglish: {
        issuerCode: '014',
        masks: ['xxx-xxx###-#', 'x-####'],
        language: 'en',
        createRows: (slip) => [
            [centered('SCB', { size: 60, ...BOLD })],
            [centered('Successful transfer', BOLD)],
            [centered(`${slip.englishDate} - ${slip.time}`, { size: 30 })],
            [centered(`Ref ID: ${slip.reference}`, { size: 30 })],
            ...[GAP, createField('FROM', slip.senderName), [right(slip.senderAccount, { size: 30 })]],
            ...[GAP, createField('TO', slip.recipientName), [right(slip.recipientAccount, { size: 30 })]],
            ...[GAP, createField('AMOUNT', slip.amount)],
        ],
    },
    trueMoney: {
        issuerCode: 'truemoney',
        masks: ['***-***-####', '##*-***-####'],
        language: 'th',
        createRows: (slip) => [
            [centered('truemoney', { size: 52, ...BOLD })],
            [centered(`฿ ${slip.amount}`, HEADLINE)],
            ...[GAP, [indented(slip.senderName, BOLD)], [indented(`บัญชีทรูมันนี่ ${slip.senderAccount}`)]],
            [indented('จากวอลเล็ท', { tone: 'muted' })],
            ...[GAP, [indented(slip.recipientName, BOLD)], [indented(slip.recipientAccount)], [indented('พร้อมเพย์')]],
            GAP,
            createField('วันที่ทำรายการ', `${slip.thaiDate} ${slip.time}:31`),
            createField('เลขที่อ้างอิง', slip.reference),
            createField('สถานที่ทำรายการ', 'Chang Wat Nan, ประเทศไทย'),
        ],
    },
};

/** `slip` holds `layoutName`, `amountSatang`, `occurredAt`, `reference`, and each party's name and account. */
export function createSlipRows(slip) {
    return SLIP_LAYOUTS[slip.layoutName].createRows({ ...slip, ...formatValues(slip) });
}
