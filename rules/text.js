const THAI_ZERO_CODE_POINT = 0x0e50;

/**
 * Gives one spelling to text that looks the same: ASCII digits, composed sara am and sara ae, single spaces and no
 * zero-width characters. NFKC splits sara am, and no Unicode normal form joins it again.
 */
export function normalizeText(text) {
    return text
        .normalize('NFKC')
        .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
        .replace(/[๐-๙]/g, (digit) => String(digit.codePointAt(0) - THAI_ZERO_CODE_POINT))
        .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33')
        .replace(/\u0e40\u0e40/g, '\u0e41')
        .replace(/\s+/g, ' ')
        .trim();
}
