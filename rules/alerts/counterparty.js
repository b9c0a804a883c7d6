const NAME_END_SOURCE =
    /(?= ?(?:[§¶¤¦(;]|$|(?<![ก-๙])ยอด|ยอด(?= ?¤)|(?:คง)?เหลือ(?!ง)|วงเงิน|วันที่|เวลา|เมื่อ|ผ่าน|จำนวน|ใช้ได้|เข้า ?(?:บ|¶)|หาก|(?:ไม่)?สำเร็จ|ด้วยบัตร)| (?:ไม่|ถูก|ถึง|วันนี้|บัตร|บัญชี|บ\/?ช|รหัส|OTP)| (?:on [§¶]|(?:amt|amount|from|via|with|using|if|was|is|has|declined|failed|ref|avail\w*|outstanding|bal)\b|to (?:your|card|a\/c|¶)|(?:for |balance:? )?(?:thb|bt|฿)? ?[¤¦]))/
        .source;
const NAME_START_SOURCES = [
    /@ ?/,
    /(?:\bat|ที่ร้าน|(?<![ก-๙])ที่) /,
    /(?:purchase|refund) ¤ (?:thb|baht) (?!from |to )/,
    /(?:(?<![ก-๙])ให้|ไปยัง|จาก) ?(?!บ\/?ช|บัญชี|บัตร|พร้อมเพย์)/,
    /\b(?:to|from) (?!your |a\/c|acc|card )/,
].map((pattern) => pattern.source);
const NAME_PATTERNS = NAME_START_SOURCES.map(
    (startSource) => new RegExp(`${startSource}(?!https?:)([^ §¶¤¦][^§¶¤¦]{0,59}?)${NAME_END_SOURCE}(?! ?¶)`, 'i'),
);

/** The shop or person that `markedText` names, or ''. Words that lead up to an account are its label, not a name. */
export function findCounterparty(markedText) {
    const match = NAME_PATTERNS.map((pattern) => pattern.exec(markedText)).find(Boolean);
    return match ? match[1].replace(/[ ,.]+$/, '') : '';
}
