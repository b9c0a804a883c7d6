/** Month names in calendar order. */
export const MONTH_NAMES = {
    th: {
        short: ['ม.ค.', 'ก.พ.', 'มี.ค.', 'เม.ย.', 'พ.ค.', 'มิ.ย.', 'ก.ค.', 'ส.ค.', 'ก.ย.', 'ต.ค.', 'พ.ย.', 'ธ.ค.'],
        long: [
            'มกราคม',
            'กุมภาพันธ์',
            'มีนาคม',
            'เมษายน',
            'พฤษภาคม',
            'มิถุนายน',
            'กรกฎาคม',
            'สิงหาคม',
            'กันยายน',
            'ตุลาคม',
            'พฤศจิกายน',
            'ธันวาคม',
        ],
    },
    en: {
        short: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
        long: [
            'January',
            'February',
            'March',
            'April',
            'May',
            'June',
            'July',
            'August',
            'September',
            'October',
            'November',
            'December',
        ],
    },
};

/** Twelve names for each language and length, long ones first. */
export const ALL_MONTH_NAMES = [
    MONTH_NAMES.th.long,
    MONTH_NAMES.en.long,
    MONTH_NAMES.th.short,
    MONTH_NAMES.en.short,
].flat();
export const MONTH_NAME_SOURCE = ALL_MONTH_NAMES.join('|').replaceAll('.', '\\.');
