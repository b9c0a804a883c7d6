import { MARKERS } from './markers';

const FAILURE_PATTERN =
    /ไม่สำเร็จ|ไม่(?:ได้รับการ|ผ่านการ)?อนุมัติ|ไม่(?:เพียง)?พอ|ไม่สามารถ(?!ตอบ)|ไม่ผ่าน|ปฏิเสธ|ล้มเหลว|unsuccessful|declined|\bfail|rejected|denied|insufficient|\bunable|attempt|blocked|(?:not|n't) (?:be |been )?(?:success|approved|completed|processed)/i;
const FUTURE_PATTERN =
    /จะ(?:ถูก|ทำการ|มีการ)?(?:หัก|ตัด|โอน|เรียกเก็บ)|พรุ่งนี้|รอ(?:การ)?(?:ยืนยัน|อนุมัติ)|(?:กรุณา|โปรด)ยืนยัน|คำขอ|(?:ช่วย|รบกวน|กรุณา|โปรด)โอน|(?:กรุณา|โปรด(?!ทราบ)|please (?!note|be ))[^.¤]*¤|will be|tomorrow|upcoming|awaiting|^did you|\bpending|\brequest/i;
const SUMMARY_PATTERN =
    /สรุป|ยอดรวม|รอบ(?:นี้|บัญชี|บิล)|^total\b|\bdaily\b|\d ?รายการ|summary|totall?ing|\d (?:\w+ )?(?:transactions|transfers|items|txns?)\b/i;

// These words also appear in real alerts, mostly in a footer.
const OTP_PATTERN =
    /(?<![a-z])(?:otp|tac|pin)(?![a-z])|(?:^|ใช้|เพื่อ)ยืนยัน|รหัส ?(?:ผ่าน|ยืนยัน|ลับ|ความปลอดภัย|ถอน|\d{4})|โอทีพี|one.time|(?:verification|security|secure|activation) code|\bcode(?: is|:)|is your \w* ?code|to (?:confirm|verify)|(?:not|never) share|ห้าม(?:บอก|เปิดเผย)|pass(?:word|code)/i;
const INSTRUCTION_PATTERN = /ยกเลิก|ตั้ง(?:เวลา|รายการ|โอน)|cancel|\bvoid|\bscheduled/i;
const REMINDER_PATTERN =
    /กำหนดชำระ|ครบกำหนด|ต้องชำระ|ค้างชำระ|ยอดค้าง|ขั้นต่ำ|(?:กรุณา|โปรด|อย่าลืม)ชำระ|ภายใน|(?:ถึง|ก่อน|วันนี้ ?-) ?(?:วันที่)? ?§|(?:โอน|ชำระ)ได้ที่|นะ(?:คะ|ครับ)|ใบแจ้ง|ยอดเรียกเก็บ|\b(?:over)?due\b|statement|minimum|reminder|please pay/i;
const PROMOTION_PATTERN =
    /สูงสุด|เมื่อ(?:ใช้|ช้อป|ซื้อ|สมัคร|โอน|ฝาก|จ่าย|ชำระ|เปิด|เติม|มียอด)|ครบ|สมัคร|ลงทะเบียน|ลุ้น|ฟรี|ส่วนลด|โปรโม|สิทธิ|พิเศษ|เริ่มต้น|เพียง|เดือนละ|ขึ้นไป|ตั้งแต่|ทุก ?ๆ? ?¤|คลิก|แลก|คูปอง|สะสม|ฝากประจำ|สินเชื่อ|เงินกู้|%|up to|\b(?:get|earn|win|won|free|apply|register|enjoy|offer|promo\w*|discount|click|learn more|claim|when you)\b/i;
const RECEIPT_PATTERN =
    /ขอบคุณ(?:ที่|สำหรับ)|มีการใช้|รายการใช้จ่าย|ท่านใช้จ่าย|ได้รับ(?:ยอด|การ)?ชำระ|เงิน(?:เข้า|ออก)|you (?:have )?(?:used|spent)|^purchase|thank you/i;
const COMPLETION_PATTERN = /§|สำเร็จ|เรียบร้อย|แล้ว|ได้รับเงิน|รับโอน|success|completed|received|\bpaid/i;

const LINK_PATTERN =
    /https?:|www\.|[a-z\d]\.(?:com?|net|cc|ly|ee|me|top|xyz|vip|info|site|online|link)\b|ลิง[กค]์(?:เพื่อ|นี้)|(?:แอด|ติดต่อ) ?(?:ไลน์|line)/i;
const PHISHING_REQUEST_PATTERN = /ยืนยัน|ระงับ|อายัด|(?:กด|เพื่อ)รับเงิน|verify|suspend|claim/i;
/** Mobile operators and gambling sites also report a top-up and a balance. */
const PREPAID_CREDIT_PATTERN = /ใช้(?:งาน)?ได้ถึง|เครดิตคงเหลือ|valid (?:until|till)/i;
const FRAUD_WARNING_PATTERN = /(?:หาก(?:ท่าน|คุณ)?ไม่|\bif (?:you did not|this was not|not you)).*/i;
const SECRET_CODE_PATTERN = /(?<!\d)\d{6,8}(?!\d)|(?:otp|code|รหัส)\D{0,8}\d{4}/i;

function matchesAny(text, patterns) {
    return patterns.some((pattern) => pattern.test(text));
}

/** Scams send a link in place of the details that a bank prints. A shop's name may itself be a web address. */
function isPhishing(wording, { hasAccount, hasBalance, counterparty }) {
    if (!hasAccount && !hasBalance) return LINK_PATTERN.test(`${wording} ${counterparty}`);
    const isDetailed = [hasAccount, hasBalance, counterparty].filter(Boolean).length >= 2;
    return LINK_PATTERN.test(wording) && (!isDetailed || PHISHING_REQUEST_PATTERN.test(wording));
}

/** A wallet prints no account, so something else must show that a payment took place. */
function lacksWalletEvidence(wording, { hasBalance, counterparty }) {
    if (PREPAID_CREDIT_PATTERN.test(wording)) return true;
    return !hasBalance && !counterparty && !matchesAny(wording, [COMPLETION_PATTERN, RECEIPT_PATTERN]);
}

/** True for an OTP, promotion, scam, reminder, summary or failed payment, whose amount did not move. */
export function isNotice(wording, { hasBalance, counterparty }) {
    const statement = wording.replace(FRAUD_WARNING_PATTERN, '');
    const hasAccount = wording.includes(MARKERS.account);
    if (matchesAny(statement, [FAILURE_PATTERN, FUTURE_PATTERN, SUMMARY_PATTERN])) return true;
    if (isPhishing(wording, { hasAccount, hasBalance, counterparty })) return true;
    if (!hasAccount && lacksWalletEvidence(wording, { hasBalance, counterparty })) return true;

    const textBeforeAmount = wording.slice(0, wording.indexOf(MARKERS.amount) + 1);
    const isReceipt = hasBalance || (hasAccount && RECEIPT_PATTERN.test(textBeforeAmount));
    if (OTP_PATTERN.test(wording) && (!isReceipt || SECRET_CODE_PATTERN.test(wording))) return true;
    // An account's new balance proves the movement, even of a loan payment or a cancelled purchase.
    if (hasAccount && hasBalance) return REMINDER_PATTERN.test(textBeforeAmount);
    if (!hasBalance && INSTRUCTION_PATTERN.test(statement)) return true;

    const textWithoutFooter = isReceipt ? textBeforeAmount : statement;
    return matchesAny(textWithoutFooter, [REMINDER_PATTERN, PROMOTION_PATTERN]);
}
