/**
 * The shapes of each issuer's transaction references, inferred from samples. A shape names the issuer of a slip that
 * has no QR, and its first group holds the payment time in `timeFormat`, which cross-checks the printed time.
 * Format letters: Y year, M month, D day, J day of the year, h hour, m minute. `code` is a code of rules/banks.js.
 */
export const REFERENCE_SHAPES = [
    { code: '004', pattern: /^01(\d{8})\d\d[A-Z][A-Z\d]{2}\d{5}$/, timeFormat: 'YJJJhhmm' },
    { code: '004', pattern: /^04(\d{4})(?=.*[a-z])[A-Za-z\d]{14}$/, timeFormat: 'YJJJ' },
    { code: '002', pattern: /^(20\d{10})\d{13}$/, timeFormat: 'YYYYMMDDhhmm' },
    { code: '014', pattern: /^(20\d{6})(?=.*[a-z])[A-Za-z\d]{15,19}$/, timeFormat: 'YYYYMMDD' },
    { code: '006', pattern: /^A[a-f\d]{16}$/ },
    { code: '006', pattern: /^(20\d{6})\d{6,8}$/, timeFormat: 'YYYYMMDD' },
    { code: '011', pattern: /^(20\d{8})\d{8}$/, timeFormat: 'YYYYMMDDhh' },
    { code: '011', pattern: /^([23]\d{9})\d{8}$/, timeFormat: 'YYMMDDhhmm' },
    { code: '025', pattern: /^(?:KMA|APF)(\d{10})[A-Za-z\d]{7,12}$/, timeFormat: 'YYMMDDhhmm' },
    { code: '025', pattern: /^(?:KSA|BAYM)\d{10}/ },
    { code: '030', pattern: /^(\d{6})\d{6}[A-Z\d]{6,7}B\d{4}$/, timeFormat: 'YJJJhh' },
    { code: '073', pattern: /^UTPR(\d{10})\d{8}$/, timeFormat: 'YYMMDDhhmm' },
];

/** References whose letters and digits have fixed positions ("#" digit, "A" letter), so O and 0 can be fixed. */
export const REFERENCE_TEMPLATES = ['01##########AAA#####', 'KSA#################'];

/** Names that an app prints on its own slips, beyond the bank's aliases in rules/banks.js. */
export const APP_NAMES = [
    { code: '069', name: 'dime' },
    { code: '024', name: 'tmrw' },
];

/**
 * Account masks as apps print them, with "#" for a visible digit. OCR miscounts repeated characters, and accounts are
 * matched by digit position, so a reading is snapped to the nearest of these.
 */
export const ACCOUNT_TEMPLATES = [
    'xxx-x-x####-x',
    'xxx-xxx###-#',
    'XXX-X-XX###-#',
    '###-#-xxx###',
    '####xxxx####',
    'XXX-#-#####-X',
    'XXX-X-XXXX#-###',
    'x-####',
    'xxx-xxx-####',
    '###-xxx-####',
    '***-***-####',
    '##*-***-####',
    'x-xxxx-xxxx#-##-#',
    '###-xxxxxxxx-####',
    '#### ##xx xxxx ####',
    '**** ******* ####',
];

/** Masks that only one known app prints for the sender. The last resort without a QR or a readable logo. */
export const ISSUER_CODE_BY_SENDER_TEMPLATE = {
    'xxx-x-x####-x': '004',
    '###-#-xxx###': '002',
    '####xxxx####': '030',
    'xxx-xxx###-#': '014',
    '#### ##xx xxxx ####': '014',
};
