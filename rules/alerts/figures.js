import { MARKERS } from './markers';

const NUMBER_PATTERN =
    /(?<!\d[.,-]?)(\d{1,3}(?:,\d{3})+|\d{1,9}|(?<= )(?=\.\d))(?:\.(\d\d?))?(?![.,]?\d|-\w| ?(?:%|คะแนน|points))/g;
const BAHT_BEFORE_PATTERN = /(?:thb|\bbt\.?|฿) ?[+-]?$/i;
const BAHT_AFTER_PATTERN = /^ ?(?:บาท|บ(?![ก-๙/])|thb|baht|bt\b|฿)/i;
const FOREIGN_CURRENCY_SOURCE =
    '(?<![A-Za-z])(?:USD|EUR|GBP|JPY|CNY|RMB|HKD|SGD|MYR|KRW|TWD|AUD|NZD|CAD|CHF|VND|LAK|KHR|MMK|IDR|INR|PHP|AED|SAR|' +
    'QAR|SEK|NOK|DKK|CZK|HUF|PLN|TRY|RUB|MOP|BRL|MXN|ZAR)(?![A-Za-z])|[$€£¥₩]|ดอลลาร์|ยูโร|เยน|หยวน';
const FOREIGN_BEFORE_PATTERN = new RegExp(`(?:${FOREIGN_CURRENCY_SOURCE}) ?$`, 'i');
const FOREIGN_AFTER_PATTERN = new RegExp(`^ ?(?:${FOREIGN_CURRENCY_SOURCE})`, 'i');
const AMOUNT_LABEL_PATTERN = /(?:ยอด|จำนวน|เงิน|เข้า|ออก|ถอน|ฝาก|โอน|ชำระ|amt|amount|withdrawa?l?|deposit)[ :.+-]*$/i;
const BALANCE_LABEL_PATTERN = /(?<!ช่วย)เหลือ(?!ง)|ใช้ได้|\bavail|\bavl\b|balance|\bbal\b/i;
const CREDIT_LABEL_PATTERN = /วงเงิน|avail\w*\.? credit|credit (?:line|avail)|\blimit/i;
const FEE_LABEL_PATTERN = /(?:ธรรมเนียม|\bfee)[ :]*(?:thb|bt\.?|฿)? ?$/i;

function isForeignCurrency(precedingText, followingText) {
    if (FOREIGN_BEFORE_PATTERN.test(precedingText) || FOREIGN_AFTER_PATTERN.test(followingText)) return true;
    // Only a card is charged in rarer currencies. In an account's alert, three capitals are a channel or a biller.
    const hasCode =
        /(?:ยอด|spent|amount) [A-Z]{3} ?$/.test(precedingText) || /^ ?(?!ATM|POS|REF)[A-Z]{3}\b/.test(followingText);
    return hasCode && /บัตร|card|be1st/i.test(precedingText + followingText);
}

function describeFigure(match, text) {
    const [numberText, integerText, fractionText = ''] = match;
    const endIndex = match.index + numberText.length;
    const precedingText = text.slice(0, match.index);
    const followingText = text.slice(endIndex);
    const isBaht = BAHT_BEFORE_PATTERN.test(precedingText) || BAHT_AFTER_PATTERN.test(followingText);
    const isForeign = !isBaht && isForeignCurrency(precedingText, followingText);
    const evidence = [
        { weight: 3, isPresent: isBaht || isForeign },
        { weight: 2, isPresent: AMOUNT_LABEL_PATTERN.test(precedingText) },
        { weight: 2, isPresent: fractionText.length === 2 || integerText.includes(',') },
        { weight: 1, isPresent: /(?:[§¶]|เหลือ|ใช้ได้|balance)[ :]*$/i.test(precedingText) },
        // In "@DAISO 60 BAHT 180 THB" the first figure ends the shop's name.
        { weight: -1, isPresent: /^ ?(?:บาท|baht) [\d,.]+ THB/i.test(followingText) },
    ];
    return {
        satang: Number(integerText.replaceAll(',', '') + fractionText.padEnd(2, '0')),
        isNegative: precedingText.endsWith('-'),
        isForeign,
        startIndex: match.index,
        endIndex,
        // How much the number looks like money. Branch numbers, references and phone numbers score 0.
        score: evidence.reduce((score, { weight, isPresent }) => score + (isPresent ? weight : 0), 0),
    };
}

function classifyLabel(label) {
    if (CREDIT_LABEL_PATTERN.test(label)) return 'unusedCredit';
    if (BALANCE_LABEL_PATTERN.test(label)) return 'balance';
    return FEE_LABEL_PATTERN.test(label) ? 'fee' : 'amount';
}

function listFigures(text) {
    const figures = [...text.matchAll(NUMBER_PATTERN)]
        .map((match) => describeFigure(match, text))
        .filter((figure) => figure.score > 0);
    return figures.map((figure, index) => {
        const label = text.slice(figures[index - 1]?.endIndex ?? 0, figure.startIndex);
        // Before the first figure, "@NEW BALANCE" is a shop.
        return {
            ...figure,
            role: classifyLabel(
                index === 0 ? label.replace(/(?:@|\bat |ที่ ).*?(?=วงเงิน|คงเหลือ|Available|$)/, '') : label,
            ),
        };
    });
}

/** Finds the amount that moved and the balance. A fee is the amount only in an alert that reports nothing else. */
export function extractFigures(text) {
    const figures = listFigures(text);
    const findBestFigure = (role) =>
        figures
            .filter((figure) => figure.role === role)
            .sort((a, b) => b.score - a.score || a.startIndex - b.startIndex)[0];
    const amount = findBestFigure('amount') ?? findBestFigure('fee');
    const balance = findBestFigure('balance');

    const markedText = figures.reduceRight((partlyMarkedText, figure) => {
        const marker = figure === amount ? MARKERS.amount : MARKERS.otherFigure;
        const isPartOfName = figure !== amount && figure.role === 'amount';
        return isPartOfName
            ? partlyMarkedText
            : partlyMarkedText.slice(0, figure.startIndex) + marker + partlyMarkedText.slice(figure.endIndex);
    }, text);
    return { amount, balanceSatang: balance ? balance.satang * (balance.isNegative ? -1 : 1) : null, markedText };
}
