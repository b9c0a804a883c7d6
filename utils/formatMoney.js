import { toDecimalString } from '../rules/money';

export const HIDDEN_TEXT = '•••';

/** The only formatter for displayed money: 123450 gives "฿1,234.50". */
export function formatMoney(satang, { isHidden, showPlusSign = false }) {
    if (isHidden) {
        return HIDDEN_TEXT;
    }
    const groupedDigits = toDecimalString(Math.abs(satang)).replace(/\B(?=(\d{3})+\.)/g, ',');
    const plusSign = showPlusSign && satang > 0 ? '+' : '';
    return `${satang < 0 ? '−' : plusSign}฿${groupedDigits}`;
}

/** The initial text of an amount field: "65", "65.50", or "" for null. */
export function toAmountText(satang) {
    return satang == null ? '' : toDecimalString(satang).replace(/\.00$/, '');
}
