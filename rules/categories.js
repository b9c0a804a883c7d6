import { normalizeName } from './names';
import { normalizeText } from './text';

/**
 * The first category with a match wins, so specific words come before general ones: "grabfood" before "grab".
 * Thai has no spaces between words, so Thai keywords match anywhere. English keywords match whole words.
 */
const KEYWORDS_BY_CATEGORY = {
    giving: {
        thai: 'บริจาค|ทำบุญ|มูลนิธิ|สภากาชาด|กฐิน|ผ้าป่า|(?:^| )วัด',
        english: 'donation|donate|foundation|charity|red cross|unicef',
    },
    investment: {
        thai: 'ประกัน|กองทุน|หลักทรัพย์|บลจ|ออมทอง|เงินออม|สลากออมสิน',
        english: 'insurance|assurance|aia|fwd|rmf|ssf|thai ?esg|securities|asset management|fund',
    },
    health: {
        thai: 'โรงพยาบาล|รพ\\.|คลินิก|ร้านยา|ขายยา|ค่ายา|เภสัช|ทันต|ทำฟัน|ฟาร์มาซี|หาหมอ|ฟิตเนส',
        english: 'hospital|clinic|pharmacy|dental|dentist|doctor|medicine|gym|fitness',
    },
    housing: {
        thai: 'ค่าเช่า|ค่าห้อง|ค่าหอ|หอพัก|คอนโด|อพาร์|อะพาร์|นิติบุคคล|ส่วนกลาง|ผ่อนบ้าน',
        english: 'rent|condo|condominium|apartment|mansion|residence|mortgage',
    },
    food: {
        thai:
            'อาหาร|ข้าว|ก๋วยเตี๋ยว|บะหมี่|กาแฟ|คาเฟ่|ชานม|ชาเย็น|น้ำปั่น|ขนม|เบเกอรี่|ส้มตำ|หมูกระทะ|หมูปิ้ง|ไก่ย่าง|' +
            'ไก่ทอด|ชาบู|สุกี้|ผลไม้|มื้อ|โภชนา|อเมซอน|เซเว่น|(?:^| |ร้าน)ครัว',
        english:
            'food|grabfood|foodpanda|line ?man|restaurant|kitchen|noodles?|coffee|cafe|café|tea|bakery|pizza|sushi|' +
            "burger|breakfast|lunch|dinner|snacks?|starbucks|kfc|mcdonald'?s?|7-?eleven|7-11",
    },
    transport: {
        thai: 'แท็กซี่|รถไฟ|รถเมล์|รถตู้|ค่ารถ|ตั๋วรถ|วินมอ|ค่าวิน|น้ำมัน|ทางด่วน|จอดรถ|บางจาก|ปตท|การบิน|แกร็บ',
        english: 'taxi|grab|bolt|bts|mrt|bus|train|fuel|petrol|ptt|shell|caltex|easy ?pass|parking|airasia|airways',
    },
    bills: {
        thai: 'ค่าไฟ|การไฟฟ้า|ค่าน้ำ|การประปา|ค่าเน็ต|อินเทอร์เน็ต|ค่าโทร|ค่ามือถือ|เอไอเอส|ดีแทค|ทรูมูฟ|บัตรเครดิต',
        english: 'electricity|waterworks|internet|ais|dtac|truemove|true online|3bb|mea|pea|credit card|ktc|bill',
    },
    education: {
        thai: 'โรงเรียน|มหาวิทยาลัย|วิทยาลัย|ค่าเทอม|ค่าเรียน|กวดวิชา|หนังสือ|กยศ',
        english: 'school|university|college|tuition|course|books?|udemy',
    },
    leisure: {
        thai: 'โรงแรม|รีสอร์ท|ดูหนัง|ตั๋วหนัง|คอนเสิร์ต|เกม|คาราโอเกะ|ท่องเที่ยว|เมเจอร์',
        english: 'netflix|spotify|youtube|disney|streaming|steam|games?|cinema|cineplex|movies?|concert|hotel|agoda',
    },
    shopping: {
        thai: 'ช้อปปี้|ลาซาด้า|โลตัส|บิ๊กซี|แม็คโคร|เซ็นทรัล|เสื้อ|กางเกง|รองเท้า|เครื่องสำอาง|ซื้อของ|ของใช้',
        english:
            "shopee|shopeepay|lazada|tiktok|lotus'?s?|big c|makro|central|uniqlo|watsons|ikea|mart|shoes|groceries",
    },
    family: { thai: 'ให้แม่|ให้พ่อ|ให้ลูก|ให้น้อง|ของขวัญ|งานแต่ง', english: 'mom|mum|dad|gift|wedding|allowance' },
};

const CATEGORY_PATTERNS = Object.entries(KEYWORDS_BY_CATEGORY).map(([categoryId, { thai, english }]) => ({
    categoryId,
    pattern: new RegExp(`${thai}|\\b(?:${english})(?![a-z\\d])`, 'i'),
}));

function findCategoryByKeyword(text) {
    const normalizedText = normalizeText(text);
    return CATEGORY_PATTERNS.find(({ pattern }) => pattern.test(normalizedText))?.categoryId ?? null;
}

/** The key under which a corrected category is remembered, or null when there is no counterparty to teach. */
export function getCounterpartyKey({ direction, counterparty }) {
    const name = normalizeName(counterparty).replaceAll(' ', '');
    return direction === 'transfer' || name === '' ? null : `${direction}:${name}`;
}

/** The payer's own note says more than the recipient's name, which is often a person or a payment processor. */
export function suggestCategory({ direction, purpose = 'general', counterparty = '', note = '' }, slipKind = null) {
    if (direction === 'transfer') return 'transfer';
    if (direction === 'in' && purpose === 'general') return 'income';
    if (purpose === 'repayment') return 'family';
    const fallbackCategoryId = { bill: 'bills', payment: 'shopping' }[slipKind] ?? 'other';
    return findCategoryByKeyword(note) ?? findCategoryByKeyword(counterparty) ?? fallbackCategoryId;
}
