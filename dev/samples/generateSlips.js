import fc from 'fast-check';
import { fromBangkokParts } from '../../rules/dates';
import { SLIP_LAYOUTS } from './slipLayouts';

const NAME_PARTS = {
    th: [
        ['นาย', 'นาง', 'น.ส.'],
        ['วิทยา', 'อรทัย', 'ประเสริฐ', 'จันทร์เพ็ญ', 'เกียรติศักดิ์', 'สุดารัตน์', 'ชัยวัฒน์', 'นฤมล'],
        ['ทองแท้', 'แสงดาว', 'ศรีสวัสดิ์', 'วงศ์ใหญ่', 'พรหมมา', 'อินทร์แก้ว', 'สุขเกษม', 'นาคประสิทธิ์'],
    ],
    en: [
        ['MR.', 'MS.', 'MRS.'],
        ['Wittaya', 'Orathai', 'Prasert', 'Janpen', 'KIATTISAK', 'SUDARAT', 'Chaiwat', 'Narumon'],
        ['Thongtae', 'Saengdao', 'SRISAWAT', 'Wongyai', 'Promma', 'Inkaew', 'SUKKASEM', 'Nakprasit'],
    ],
};

function createSlip(randomNumbers, index) {
    const takeNumber = (limit) => randomNumbers.pop() % limit;
    const fillDigits = (template) => template.replace(/#/g, () => takeNumber(10));
    const layoutNames = Object.keys(SLIP_LAYOUTS);
    const layoutName = layoutNames[index % layoutNames.length];
    const { issuerCode, language, masks } = SLIP_LAYOUTS[layoutName];
    const createName = () => NAME_PARTS[language].map((parts) => parts[takeNumber(parts.length)]).join(' ');
    return {
        layoutName,
        issuerCode,
        amountSatang: (1 + takeNumber(10 ** (1 + takeNumber(5)))) * 100 + (takeNumber(3) === 0 ? takeNumber(100) : 0),
        occurredAt: fromBangkokParts({
            year: 2023 + takeNumber(3),
            month: 1 + takeNumber(12),
            day: 1 + takeNumber(28),
            hour: takeNumber(24),
            minute: takeNumber(60),
        }),
        reference: fillDigits('5#############'),
        senderName: createName(),
        senderAccount: fillDigits(masks[0]),
        recipientName: createName(),
        recipientAccount: fillDigits(masks[1]),
    };
}

/** Invented payments for createSlipRows, cycling through its layouts. Equal arguments give equal slips. */
export function generateSlips({ slipCount, seed }) {
    const numberLists = fc.noBias(fc.array(fc.nat(), { minLength: 64, maxLength: 64 }));
    return fc.sample(numberLists, { numRuns: slipCount, seed }).map(createSlip);
}
