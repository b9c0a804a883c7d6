/** Only sara am has a mark above its letter and a vowel after it, so any such reading is sara am. */
const BROKEN_SARA_AM_PATTERN = /[\u0e31\u0e34-\u0e37\u0e49]([\u0e48\u0e49])[าำ]/g;
/** An icon just left of a name reads as a symbol, a digit or a single letter. */
const ICON_PATTERN = /^(?:[^\p{L}\d(]+|\S{1,2} (?=น\.?ส|นา[งยจว]|M(?:r|rs|s|iss)\b))/iu;
/** A loopless ร looks like 5, and a person's name, unlike a shop's, has no digits. */
const RO_AS_DIGIT_PATTERN = /(?<=^(?:น\.?ส|นา[งย])\D*)5(?!\d)/g;
/** Inside a lower-case Latin word, a symbol that is one upright stroke is the letter "l". */
const L_AS_SYMBOL_PATTERN = /(?<=[A-Za-z])[!|]+(?=[a-z])/g;
const TITLE_REPAIRS = [
    [/^[นบ]า.{1,2}สาว/, 'นางสาว'],
    [/^บ[อง](ก?)\./, 'บจ$1.'],
    [/^นา[จวบ]{1,2} /, 'นาง '],
    [/^น(?:[.,] ?[สล][.,]?|[สล][.,]|\.\.) ?/, 'น.ส. '],
];

/** Fixes the errors in one reading of a name that spelling rules alone decide. */
export function repairName(text) {
    const name = text
        .replace(ICON_PATTERN, '')
        .replace(/[^\p{L}\p{M}\d.*)+]+$/u, '')
        .replace(RO_AS_DIGIT_PATTERN, 'ร')
        .replace(L_AS_SYMBOL_PATTERN, (symbols) => 'l'.repeat(symbols.length))
        .replace(BROKEN_SARA_AM_PATTERN, '$1ำ')
        .replace(/\u0e31[าำ]/g, '\u0e49ำ');
    return TITLE_REPAIRS.reduce((result, [pattern, title]) => result.replace(pattern, title), name);
}
