import { joinAsWords } from './spans';

function compileWords(...patterns) {
    return new RegExp(joinAsWords(...patterns), 'i');
}

const REFUND_PATTERN = /ได้(?:รับ)?(?:เงิน)?คืน(?!ภาษี)|^เงินคืน(?!ภาษี)|(?<!tax )refund(?:ed)?|cash ?back/i;

/** The first rule that matches decides. "¦" stands for an amount. */
const DIRECTION_RULES = [
    {
        direction: 'out',
        pattern: compileWords(
            /^(?:ผม|ฉัน|เรา)?(?:จ่าย|ซื้อ|เติม|ให้|ฝาก|แจก|เสีย|คืน|โอน(?:เงิน)?(?:ให้|ไป|คืน))|(?:ให้|ฝาก)(?:ไป)?(?:ซื้อ|จ่าย)/,
            /^(?:i )?(?:paid|pay|bought|spent|gave|sent)/,
            /(?:เงินเดือน|โบนัส)(?:ให้)?(?:แม่|ลูก|พนักงาน|คน|พี่เลี้ยง)|(?:maid|staff|nanny|driver)(?:'s)? (?:salary|bonus|wages?)/,
        ),
    },
    {
        direction: 'in',
        pattern: compileWords(
            REFUND_PATTERN,
            /(?<!ค่า|บัตร|ตั๋ว|นำ|ทาง|ขา)เข้า(?:มา|แล้ว|บัญชี)? ?¦|(?:ขาย|เก็บ|จ้าง|คอม|งาน|ขับ|วิ่ง).*ได้(?:มา)? ?¦|(?:^| )\+¦/,
            /ภาษีคืน|คืนภาษี|tax refund|โอน(?:เงิน|คืน)?มา/,
        ),
    },
    { direction: 'out', pattern: /^(?:ค่า|ภาษี|โอน)/ },
    {
        direction: 'in',
        pattern: compileWords(
            // ได้ and รับ also take goods as their object: ได้เสื้อมา, รับพัสดุ.
            /^(?:ผม|ฉัน|เรา)?(?:ได้รับ|ได้|รับ) ?(?:¦|เงิน|ตัง|ค่า|มา|จาก|โอน|จ้าง|งาน|ทิป|โอที|ot|ดอกเบี้ย|กำไร|รางวัล|มัดจำ|อั่งเปา|แต๊ะเอีย)/,
            /^(?:ขาย|ยอดขาย|เงินเดือน|โอที|กำไร)|ได้(?:เงิน|ตัง|ค่า|ทิป)|เงินเข้า|รายได้|รายรับ|โบนัส|ปันผล|ดอกเบี้ยเงินฝาก/,
            /ถูก(?:หวย|ล็?อตเตอรี่|รางวัล|สลาก)|ให้มา|(?<![\d ])คืน(?:เงิน(?!สด)|ตัง)|โอนคืน ?¦/,
            /^(?:แม่|พ่อ|ปู่|ย่า|ตา|ยาย|ลุง|ป้า|น้า|อา|แฟน|สามี|เพื่อน|พี่|น้อง|ลูก(?:ค้า)?|หัวหน้า|บริษัท) ?(?:ให้|โอน|คืน|จ่าย)/,
            /^(?:i )?(?:got paid|got ¦|received?|earned|sold|won|sales)|salary|paycheck|income(?! tax)|bonus|dividends?/,
            /(?:gave|paid|sent|transferred) (?:me|back)|^(?:mom|mum|dad|client|customer) (?:gave|paid|sent)/,
        ),
    },
];

/** Returns `{ direction, isRefund }` for a phrase whose amounts are blanked. Without evidence, money went out. */
export function classifyDirection(statement) {
    const direction = DIRECTION_RULES.find(({ pattern }) => pattern.test(statement))?.direction ?? 'out';
    return { direction, isRefund: direction === 'in' && REFUND_PATTERN.test(statement) };
}
