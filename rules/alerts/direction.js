const REFUND_PATTERN = /คืนเงิน(?!กู้|ต้น)|เงินคืน|คืนยอด|ยกเลิก(?:รายการ|การ)|refund|revers(?:al|ed)|cancell?ed|\bvoid/i;
const CARD_PAYMENT_PATTERN =
    /รับ(?:ยอด|การ|เงิน)?ชำระ|ขอบคุณ(?:ที่|สำหรับ(?:การ|ยอด))ชำระ|ชำระ(?:ค่า|ยอด)บัตร|payment.{0,60}(?:received|credited)|received.{0,20}payment|thank you for (?:your |the )?payment/i;
const CASH_WITHDRAWAL_PATTERN =
    /(?:ถอน|กด|เบิก)เงินสด|ถอน.*(?:ATM|เอทีเอ็ม|ไม่ใช้บัตร)|(?:cash|cardless|ATM) withdraw|withdraw.*\bATM\b|cash advance/i;

/** In order of reliability. Within one pattern, the word that comes first in the alert decides. */
const POSSESSIVE_PATTERN =
    /(?<incoming>to your (?:\w+ )?(?:account|a\/c|wallet)|(?:paid|sent) you\b|ให้(?:คุณ|ท่าน) ?(?:จำนวน ?)?¤|เข้าบัญชี(?:ของ)?ท่าน)|from your (?:\w+ )?(?:account|a\/c|wallet)|จากบัญชี(?:ของ)?ท่าน/i;
const HEADLINE_PATTERN = /(?<=^|[^ก-๙]|รายการ|มี)(?:(?<incoming>เงินเข้า|รับโอน)|เงินออก|หัก)/;
const VERB_PATTERN =
    /(?<incoming>เงินเข้า|โอนเข้า|รับโอน|รับเงิน|รับชำระ|ได้รับ(?!(?:การ)?(?:อนุมัติ|หัก))|(?<!(?:บัญชี|บ\/?ช\.?) ?เงิน)ฝาก|เงินเดือน|จ่ายดอกเบี้ย(?=.*เข้า)|ดอกเบี้ย|deposit|received|credited|incoming|(?:money|transfer) in\b)|ออก|ถอน|ภาษี|หัก|ตัด|ชำระ|จ่าย|ซื้อ|ใช้บัตร|withdraw|debit|purchase|spent|\bused\b|\bpaid|charged|outgoing/i;
const WEAK_VERB_PATTERN =
    /(?<incoming>\+¤|รับ ?¤|interest|salary|\bcredit:? (?:thb )?¤)|-¤|โอน|เติมเงิน|ธรรมเนียม|transfer|payment|\bsent\b|top.?up|\bfee\b/i;

function matchDirection(pattern, wording) {
    const match = pattern.exec(wording);
    if (!match) return null;
    return match.groups.incoming ? 'in' : 'out';
}

function findByRole(accounts, role) {
    return accounts.find((account) => account.role === role);
}

/** With two accounts, "into" describes the transfer and not the user's side of it, so the structure decides. */
function inferFromTwoAccounts(accounts) {
    const source = findByRole(accounts, 'source');
    const destination = findByRole(accounts, 'destination');
    const isAboutSender = accounts[0]?.role === 'subject' && !accounts[0].isCard;
    // An alert that names the bank of only one side names the other party's.
    const namesOnlyRecipientBank = source && !source.hasBankLabel && destination?.hasBankLabel;
    return destination && (isAboutSender || namesOnlyRecipientBank) ? 'out' : null;
}

function inferFromPrepositions(wording, accounts) {
    const source = findByRole(accounts, 'source');
    const isSentByUser = source && !source.hasBankLabel && /โอน|transfer/i.test(wording);
    if (/ไป|ให้/.test(wording) || isSentByUser) return 'out';
    if (accounts[0]?.isCard) return /@|\bat |ที่ /.test(wording) ? 'out' : null;
    const isWalletTopUp = accounts.length === 0 && /เติมเงิน ?¤/.test(wording);
    if (findByRole(accounts, 'destination') || /เข้า/.test(wording) || isWalletTopUp) return 'in';
    return source ? 'out' : null;
}

/**
 * Returns `{ direction, isRefund, isCardPayment }`, or null when the wording reports no movement.
 * `isCardPayment` marks a card issuer's receipt for a bill payment, which is money into the card.
 */
export function classifyMovement(wording, accounts) {
    const refundIndex = wording.search(REFUND_PATTERN);
    const spendingIndex = wording.search(/ใช้บัตร|ใช้จ่าย|spent|\bused\b/i);
    // A purchase alert may end by advertising cash back.
    const isRefund = refundIndex !== -1 && (spendingIndex === -1 || refundIndex < spendingIndex);
    const isCardPayment =
        !isRefund && accounts.length === 1 && accounts[0].isCard && CARD_PAYMENT_PATTERN.test(wording);
    if (isRefund || isCardPayment) return { direction: 'in', isRefund, isCardPayment };

    const direction =
        matchDirection(POSSESSIVE_PATTERN, wording) ??
        matchDirection(HEADLINE_PATTERN, wording) ??
        inferFromTwoAccounts(accounts) ??
        matchDirection(VERB_PATTERN, wording) ??
        inferFromPrepositions(wording, accounts) ??
        matchDirection(WEAK_VERB_PATTERN, wording);
    return direction && { direction, isRefund, isCardPayment };
}

/** An ATM also makes transfers, whose alerts name a second account. */
export function isCashWithdrawal(wording, accounts) {
    return accounts.length === 1 && CASH_WITHDRAWAL_PATTERN.test(wording);
}
