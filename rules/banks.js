/**
 * Banks by their three-digit Bank of Thailand code, and wallets by a key of our own, since wallets have no code.
 * `aliases` are the lower-case names under which slips, alerts and people refer to each.
 */
export const BANKS = [
    { code: '004', en: 'KBank', th: 'กสิกรไทย', aliases: ['กสิกร', 'kbank', 'kbnk', 'kasikorn', 'k plus', 'เคแบงก์'] },
    { code: '014', en: 'SCB', th: 'ไทยพาณิชย์', aliases: ['ไทยพาณิชย์', 'scb', 'siam commercial'] },
    { code: '006', en: 'Krungthai', th: 'กรุงไทย', aliases: ['กรุงไทย', 'ktb', 'krungthai', 'krung thai'] },
    { code: '002', en: 'Bangkok Bank', th: 'กรุงเทพ', aliases: ['ธนาคารกรุงเทพ', 'ธ.กรุงเทพ', 'bbl', 'bangkok bank'] },
    { code: '025', en: 'Krungsri', th: 'กรุงศรี', aliases: ['กรุงศรี', 'krungsri', 'ayudhya'] },
    { code: '011', en: 'ttb', th: 'ทีทีบี', aliases: ['ทีทีบี', 'ทหารไทย', 'ทีเอ็มบี', 'ttb', 'tmb'] },
    { code: '030', en: 'GSB', th: 'ออมสิน', aliases: ['ออมสิน', 'gsb', 'government savings', 'mymo'] },
    { code: '034', en: 'BAAC', th: 'ธ.ก.ส.', aliases: ['ธ.ก.ส', 'ธกส', 'เพื่อการเกษตร', 'baac'] },
    { code: '069', en: 'KKP', th: 'เกียรตินาคินภัทร', aliases: ['เกียรตินาคิน', 'kkp', 'kiatnakin'] },
    { code: '024', en: 'UOB', th: 'ยูโอบี', aliases: ['ยูโอบี', 'uob'] },
    { code: '022', en: 'CIMB Thai', th: 'ซีไอเอ็มบี ไทย', aliases: ['ซีไอเอ็มบี', 'cimb'] },
    { code: '073', en: 'LH Bank', th: 'แลนด์ แอนด์ เฮ้าส์', aliases: ['แลนด์ แอนด์ เฮ้าส์', 'lh bank'] },
    { code: '067', en: 'TISCO', th: 'ทิสโก้', aliases: ['ทิสโก้', 'tisco'] },
    { code: '033', en: 'GH Bank', th: 'ธอส.', aliases: ['อาคารสงเคราะห์', 'ธอส', 'gh bank', 'ghb'] },
    { code: '071', en: 'Thai Credit', th: 'ไทยเครดิต', aliases: ['ไทยเครดิต', 'thai credit'] },
    { code: '070', en: 'ICBC Thai', th: 'ไอซีบีซี', aliases: ['ไอซีบีซี', 'icbc'] },
    { code: '066', en: 'Islamic Bank', th: 'ธนาคารอิสลาม', aliases: ['ธนาคารอิสลาม', 'islamic bank'] },
    { code: '017', en: 'Citibank', th: 'ซิตี้แบงก์', aliases: ['ซิตี้แบงก์', 'citibank'] },
    { code: '020', en: 'Standard Chartered', th: 'สแตนดาร์ดชาร์เตอร์ด', aliases: ['ชาร์เตอร์ด', 'standard chartered'] },
    { code: '035', en: 'EXIM Thailand', th: 'ธสน.', aliases: ['เพื่อการส่งออก', 'exim'] },
    { code: '098', en: 'SME D Bank', th: 'ธพว.', aliases: ['พัฒนาวิสาหกิจ', 'sme d bank'] },
];

export const WALLETS = [
    { code: 'truemoney', en: 'TrueMoney', th: 'ทรูมันนี่', aliases: ['ทรูมันนี่', 'truemoney', 'true money'] },
    { code: 'paotang', en: 'Paotang', th: 'เป๋าตัง', aliases: ['เป๋าตัง', 'paotang', 'g-wallet', 'g wallet'] },
    { code: 'shopeepay', en: 'ShopeePay', th: 'ช้อปปี้เพย์', aliases: ['ช้อปปี้เพย์', 'shopeepay', 'shopee pay'] },
    { code: 'linepay', en: 'LINE Pay', th: 'ไลน์เพย์', aliases: ['ไลน์เพย์', 'line pay', 'linepay'] },
];

/** Returns the bank or wallet with that code, or null. */
export function findBank(bankCode) {
    return [...BANKS, ...WALLETS].find((bank) => bank.code === bankCode) ?? null;
}

export function isWalletCode(bankCode) {
    return WALLETS.some((wallet) => wallet.code === bankCode);
}
