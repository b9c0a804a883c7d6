import { MARKERS } from './markers';

const FAILURE_PATTERN =
    /ไม่สำเร็จ|ไม่(?:ได้รับการ|ผ่านการ)?อนุมัติ|ไม่(?:เพียง)?พอ|ไม่สามารถ|ไม่ผ่าน|ปฏิเสธ|ล้มเหลว|unsuccessful|declined|\bfail|rejected|denied|insufficient|\bunable|(?:not|n't) (?:be |been )?(?:success|approved|completed|processed)/i;
const FUTURE_PATTERN =
    /จะ(?:ถูก|ทำการ|มีการ)?(?:หัก|ตัด|โอน|เรียกเก็บ)|ตั้ง(?:เวลา|รายการ|โอน)|รอ(?:การ)?(?:ยืนยัน|อนุมัติ)|(?:กรุณา|โปรด)ยืนยัน|คำขอ|(?:ช่วย|รบกวน|กรุณา|โปรด)โอน|will be|\bscheduled|upcoming|\bpending|\brequest/i;
const SUMMARY_PATTERN =
    /สรุป|ยอดรวม|รอบ(?:นี้|บัญชี|บิล)|^total\b|\bdaily\b|\d ?รายการ|summary|\d (?:transactions|transfers|items|txns?)\b/i;

// These words also appear in real alerts, mostly in a footer.
const OTP_PATTERN =
    /(?<![a-z])otp(?![a-z])|รหัส ?(?:ผ่าน|ยืนยัน|ลับ|ความปลอดภัย|ถอน|\d{4})|โอทีพี|one.time|(?:verification|security|secure|activation) code|\bcode(?: is|:)|is your \w* ?code|to (?:confirm|verify)|(?:not|never) share|ห้าม(?:บอก|เปิดเผย)|pass(?:word|code)/i;
const CANCELLATION_PATTERN = /ยกเลิก|cancel|\bvoid/i;
const REMINDER_PATTERN =
    /กำหนดชำระ|ครบกำหนด|ต้องชำระ|ค้างชำระ|ยอดค้าง|ขั้นต่ำ|(?:กรุณา|โปรด|อย่าลืม)ชำระ|ภายใน|ใบแจ้ง|ยอดเรียกเก็บ|\b(?:over)?due\b|statement|minimum|reminder|please pay/i;
const PROMOTION_PATTERN =
    /สูงสุด|เมื่อ(?:ใช้|ช้อป|ซื้อ|สมัคร|โอน|ฝาก|จ่าย|ชำระ|เปิด|เติม|มียอด)|ครบ|สมัคร|ลงทะเบียน|ลุ้น|ฟรี|ส่วนลด|โปรโม|สิทธิ|พิเศษ|เริ่มต้น|ขึ้นไป|ตั้งแต่|ทุก ?ๆ? ?¤|คลิก|แลก|สินเชื่อ|เงินกู้|%|up to|\b(?:get|earn|win|won|free|apply|register|enjoy|offer|promo\w*|discount|click|claim|when you)\b|https?:|bit\.ly/i;
const RECEIPT_PATTERN =
    /ขอบคุณ(?:ที่|สำหรับ)|มีการใช้|รายการใช้จ่าย|ท่านใช้จ่าย|ได้รับ(?:ยอด|การ)?ชำระ|เงิน(?:เข้า|ออก)|you (?:have )?(?:used|spent)|^purchase|thank you/i;

const FRAUD_WARNING_PATTERN = /(?:หาก(?:ท่าน|คุณ)?ไม่|\bif (?:you did not|this was not|not you)).*/i;
const SECRET_CODE_PATTERN = /(?<!\d)\d{6,8}(?!\d)|(?:otp|code|รหัส)\D{0,8}\d{4}/i;

/** True for an OTP, promotion, reminder, summary or failed payment: text that names an amount that did not move. */
export function isNotice(wording, { hasBalance }) {
    const statement = wording.replace(FRAUD_WARNING_PATTERN, '');
    if ([FAILURE_PATTERN, FUTURE_PATTERN, SUMMARY_PATTERN].some((pattern) => pattern.test(statement))) return true;

    const hasAccount = wording.includes(MARKERS.account);
    const textBeforeAmount = wording.slice(0, wording.indexOf(MARKERS.amount) + 1);
    const isReceipt = hasBalance || (hasAccount && RECEIPT_PATTERN.test(textBeforeAmount));
    if (OTP_PATTERN.test(wording) && (!isReceipt || SECRET_CODE_PATTERN.test(wording))) return true;
    // An account's new balance proves the movement, even of a loan payment or a cancelled purchase.
    if (hasAccount && hasBalance) return REMINDER_PATTERN.test(textBeforeAmount);

    const textWithoutFooter = isReceipt ? textBeforeAmount : statement;
    return (
        (!hasBalance && CANCELLATION_PATTERN.test(statement)) ||
        [REMINDER_PATTERN, PROMOTION_PATTERN].some((pattern) => pattern.test(textWithoutFooter))
    );
}
