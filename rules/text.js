const THAI_ZERO_CODE_POINT = 0x0e50;

/**
 * Normalizes visually identical text: ASCII digits, composed sara am and sara ae, single spaces and no
 * invisible characters. NFKC splits sara am, and no Unicode normal form joins it again.
 */
export function normalizeText(text) {
    return text
        .normalize('NFKC')
        .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
        .replace(/[๐-๙]/g, (digit) => String(digit.codePointAt(0) - THAI_ZERO_CODE_POINT))
        .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33')
        .replace(/\u0e33([\u0e48-\u0e4b])/g, '$1\u0e33')
        .replace(/\u0e40\u0e40/g, '\u0e41')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Keyboards and chat apps replace a hyphen with a dash or a minus sign. */
export function normalizeDashes(text) {
    return text.replace(/[\u2010-\u2015\u2212]/g, '-');
}

export function hasThaiLetter(text) {
    return /[ก-ฮ]/.test(text);
}
