const MILLION = 1_000_000;

function isThaiScale(token) {
    return token?.type === 'scale' && !token.isEnglish;
}

function isThaiDigit(token) {
    return token?.type === 'digit' && !token.isEnglish;
}

function canMultiply(token, scale) {
    if (token.type === 'numeral') return scale > 10 && (token.value < 10 || scale === MILLION);
    if (token.type === 'half') return scale > 10;
    // Twenty is ยี่สิบ, so in หมื่นสองสิบงวด the สอง ends the price and สิบ counts the instalments.
    return isThaiDigit(token) && !(scale === 10 && ['หนึ่ง', 'สอง'].includes(token.text));
}

/** Short forms drop a scale between two digits: พันสองห้าสิบ is 1,250 and ร้อยเก้าเก้า is 199. */
function hasImpliedScale([token, nextToken, followingToken], lastScale) {
    const startsNextNumber = isThaiScale(followingToken) && followingToken.value >= lastScale / 10;
    return lastScale >= 100 && isThaiDigit(token) && isThaiDigit(nextToken) && !startsNextNumber;
}

/** The value of the token that ends a number, or null if it is not part of it. `scale` is the last scale before it. */
function readFinalToken(token, { total, scale, isSpelledOut }) {
    const isWord = ['digit', 'finalOne'].includes(token.type) && !token.isEnglish;
    if (scale === 10) return isWord ? token.value : null;
    if (token.type === 'half') return scale / 2;
    if (!isWord && !(token.type === 'numeral' && token.value < scale)) return null;
    // ร้อยนึง and พันหนึ่ง mean "one hundred" and "one thousand".
    if (token.value === 1 && token.text !== 'เอ็ด' && total === scale) return 0;
    const isUnitsDigit = scale === 100 && (token.value === 1 || isSpelledOut);
    // In a short form the digit fills the next lower position: พันสอง is 1,200 and ร้อยห้า is 150.
    return token.value >= 10 || isUnitsDigit ? token.value : (token.value * scale) / 10;
}

/**
 * Reads one Thai number from the start of `tokens`. Returns `{ value, tokenCount }`, with a tokenCount of 0 when they
 * start with no scale word. `isBahtNext` tells whether the word บาท follows them: ร้อยห้าบาท is 105.
 */
export function readThaiNumber(tokens, isBahtNext) {
    // Elsewhere a numeral of two digits before a scale is a model number, as in "ไอโฟน 15 หมื่นห้า".
    const isCountOfThousands = tokens.length === 2 && tokens[0].type === 'numeral' && tokens[1].text === 'พัน';
    if (isCountOfThousands) return { value: tokens[0].value * 1000, tokenCount: 2 };

    let total = 0;
    let scale = Infinity;
    let tokenCount = 0;

    while (tokenCount < tokens.length) {
        const [token, nextToken] = tokens.slice(tokenCount);
        if (isThaiScale(token) && token.value < scale) {
            total += token.value;
            scale = token.value;
            tokenCount += 1;
        } else if (isThaiScale(token) && token.value === MILLION && total < MILLION) {
            total *= MILLION;
            scale = MILLION;
            tokenCount += 1;
        } else if (isThaiScale(nextToken) && nextToken.value === MILLION && scale === 10 && token.value < 10) {
            total += token.value;
            tokenCount += 1;
        } else if (isThaiScale(nextToken) && nextToken.value < scale && canMultiply(token, nextToken.value)) {
            total += token.value * nextToken.value;
            scale = nextToken.value;
            tokenCount += 2;
        } else if (tokenCount > 0 && hasImpliedScale(tokens.slice(tokenCount), scale)) {
            scale /= 10;
            total += token.value * scale;
            tokenCount += 1;
        } else {
            break;
        }
    }

    const [finalToken, followingToken] = tokens.slice(tokenCount);
    const startsNextNumber = isThaiScale(followingToken) && canMultiply(finalToken, followingToken.value);
    if (tokenCount === 0 || !finalToken || startsNextNumber) return { value: total, tokenCount };

    const isSpelledOut = tokens[0].text === 'หนึ่ง' || (followingToken ? followingToken.type === 'point' : isBahtNext);
    const finalValue = readFinalToken(finalToken, { total, scale, isSpelledOut });
    return finalValue === null
        ? { value: total, tokenCount }
        : { value: total + finalValue, tokenCount: tokenCount + 1 };
}

/** Reads one digit word, or a price said digit by digit: สามเก้าเก้า is 399. */
export function readThaiDigits(tokens) {
    const digitCount = [...tokens, null].findIndex((token) => !isThaiDigit(token));
    // หกห้า and เก้าเก้า are prices, but สองสาม means "a few" and สี่ห้าร้อย "four or five hundred".
    const isTwoDigitPrice = digitCount === 2 && tokens.length === 2 && [5, 9].includes(tokens[1].value);
    const tokenCount = digitCount >= 3 || isTwoDigitPrice ? digitCount : Math.min(digitCount, 1);
    return { value: tokens.slice(0, tokenCount).reduce((value, token) => value * 10 + token.value, 0), tokenCount };
}
