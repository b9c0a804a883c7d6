/** The labels that slips print, by role. They are matched at the start of a line, allowing for OCR errors. */
export const LABELS = {
    paidAmount: ['จำนวนเงินที่ชำระ', 'ยอดเงินที่ชำระ', 'ยอดที่ชำระ', 'ยอดชำระ', 'amount paid', 'paid amount'],
    amount: ['จำนวนเงิน', 'จำนวน', 'จำนวนเงินที่โอน', 'ยอดเงิน', 'ยอดโอน', 'amount', 'transfer amount'],
    total: ['ยอดรวม', 'ยอดรวมทั้งหมด', 'ยอดชำระทั้งหมด', 'จำนวนเงินรวม', 'total', 'total amount'],
    fee: ['ค่าธรรมเนียม', 'fee', 'transaction fee'],
    otherMoney: [
        'ยอดเงินคงเหลือ',
        'ยอดคงเหลือ',
        'คงเหลือ',
        'จำนวนเงินคงเหลือ',
        'ยอดเงินที่ใช้ได้',
        'ค่าสินค้า/บริการ',
        'ส่วนลด',
        'balance',
        'remaining bal',
        'available balance',
        'discount',
    ],
    date: ['วันที่ทำรายการ', 'วันที่', 'วันและเวลา', 'date', 'transaction date', 'date & time'],
    reference: [
        'เลขที่รายการ',
        'เลขที่อ้างอิง',
        'รหัสอ้างอิง',
        'หมายเลขอ้างอิง',
        'เลขที่สลิป',
        'หมายเลขการสั่งซื้อ',
        'transaction id',
        'transaction no',
        'transaction reference',
        'reference',
        'reference no',
        'ref id',
        'ref no',
        'slip id',
    ],
    from: ['จาก', 'จากบัญชี', 'ผู้โอน', 'from'],
    to: ['ไปยัง', 'ไปที่', 'ไป', 'ถึง', 'ผู้รับ', 'to'],
    accountId: ['biller id', 'g-wallet id', 'บัญชีทรูมันนี่', 'เลขที่บัญชี', 'account no'],
    memo: ['บันทึกช่วยจำ', 'บันทึก', 'หมายเหตุ', 'ข้อความ', 'memo', 'note'],
    /** The starts of lines that hold no field, and must not be taken for a name. */
    other: [
        'สแกนตรวจ',
        'สแกนเพื่อ',
        'สแกนคิวอาร์',
        'โค้ดนี้เพื่อ',
        'สแกน qr',
        'ตรวจสอบส',
        'ผู้รับเงินสา',
        'จากวอลเล็ท',
        'สถานที่ทำรายการ',
        'ช่องทางการชำระเงิน',
        'รายละเอียดสินค้า',
        'รหัสร้านค้า',
        'รหัสธุรกรรม',
        'รหัสลูกค้า',
        'เลขที่เครื่อง',
        'ข้อมูลเพิ่มเติ',
        'scan to verify',
        'scan for',
        'verification',
        'qr code',
        'bank reference no',
        'description',
        'category',
    ],
};

export const TOP_UP_WORD = 'เติมเงิน';

/** A heading is one of these verbs together with a success word. The first match gives the slip's kind. */
export const HEADING_VERBS = [
    { kind: 'topUp', words: [TOP_UP_WORD, 'top up'] },
    { kind: 'bill', words: ['จ่ายบิล', 'ชำระบิล', 'bill'] },
    { kind: 'payment', words: ['ชำระ', 'จ่ายเงิน', 'payment', 'to pay'] },
    { kind: 'transfer', words: ['โอน', 'เงิน', 'รายการ', 'transfer', 'transaction'] },
];
export const SUCCESS_WORDS = ['สำเร็จ', 'successful', 'completed'];

export const PROMPTPAY_NAMES = ['พร้อมเพย์', 'รหัสพร้อมเพย์', 'promptpay', 'promptpay id'];
/** Words that may accompany an alias on the line that names a party's bank. */
export const BANK_NAME_AFFIXES = ['ธนาคาร', 'อยุธยา', 'ธนชาต', 'ภัทร', 'ไทย', 'bank of', 'bank', 'thai', 'phatra', 'ธ'];

/** Without a slip QR, any of these marks a receipt, an order, a request or a failed payment. */
export const NON_SLIP_PHRASES = [
    'ไม่สำเร็จ',
    'ใบเสร็จ',
    'ใบกำกับภาษี',
    'ใบแจ้งหนี้',
    'ภาษีมูลค่าเพิ่ม',
    'เงินทอน',
    'ค่าจัดส่ง',
    'คำสั่งซื้อ',
    'กำหนดชำระ',
    'ยืนยันการโอน',
    'ตรวจสอบข้อมูล',
    'unsuccessful',
    'failed',
    'tax invoice',
    'vat 7',
    'vat incl',
    'subtotal',
    'cashier',
    'delivery fee',
    'customer copy',
    'appr code',
    'due date',
    'confirm transfer',
    'status (as of',
];
