const NO_NUMBER = { value: 0, tokenCount: 0 };

function isEnglishToken(token, type) {
    return token?.type === type && token.isEnglish;
}

function readBelowHundred([token, nextToken]) {
    if (token?.type === 'tens' && isEnglishToken(nextToken, 'digit') && nextToken.value < 10) {
        return { value: token.value + nextToken.value, tokenCount: 2 };
    }
    return token?.type === 'tens' || isEnglishToken(token, 'digit') ? { value: token.value, tokenCount: 1 } : NO_NUMBER;
}

function readCoefficient(tokens) {
    const whole = tokens[0]?.type === 'numeral' ? { value: tokens[0].value, tokenCount: 1 } : readBelowHundred(tokens);
    const hasHalf = isEnglishToken(tokens[whole.tokenCount], 'half');
    return hasHalf ? { value: whole.value + 0.5, tokenCount: whole.tokenCount + 1 } : whole;
}

/** Reads "<number> <scale> [and] <smaller number>", where `scales` lists the scale values allowed, largest first. */
function readScaledNumber(tokens, [scale, ...smallerScales]) {
    if (!scale) return readCoefficient(tokens);

    const head = readScaledNumber(tokens, smallerScales);
    const scaleToken = tokens[head.tokenCount];
    if (!isEnglishToken(scaleToken, 'scale') || scaleToken.value !== scale) return head;
    // Without a number before them, "k" and "grand" are ordinary words.
    if (head.tokenCount === 0 && /^(k|grand)$/i.test(scaleToken.text)) return head;

    const scaled = { value: (head.tokenCount === 0 ? 1 : head.value) * scale, tokenCount: head.tokenCount + 1 };
    const tailIndex = scaled.tokenCount + (tokens[scaled.tokenCount]?.type === 'and' ? 1 : 0);
    const tail = readScaledNumber(tokens.slice(tailIndex), smallerScales);
    const isBareNumeral = tail.tokenCount === 1 && tokens[tailIndex].type === 'numeral';
    // "1k5" is 1,500.
    if (isBareNumeral && tail.value < 10 && tokens[tailIndex].startIndex === scaleToken.endIndex) {
        return { value: scaled.value + (tail.value * scale) / 10, tokenCount: tailIndex + 1 };
    }
    const isSeparateNumber = /^k$/i.test(scaleToken.text) || (isBareNumeral && tail.value < 10);
    if (tail.tokenCount === 0 || tail.value >= scale || isSeparateNumber) return scaled;
    return { value: scaled.value + tail.value, tokenCount: tailIndex + tail.tokenCount };
}

/** Reads one English number or numeral from the start of `tokens`. Returns `{ value, tokenCount }`. */
export function readEnglishNumber(tokens) {
    // Prices drop the word "hundred": "one fifty" is 150, "one oh five" is 105 and "twelve ninety" is 1,290.
    const lastTwoDigits = readBelowHundred(tokens.slice(1));
    const isShortForm =
        isEnglishToken(tokens[0], 'digit') &&
        (lastTwoDigits.value >= 10 || lastTwoDigits.tokenCount === 2) &&
        tokens[1 + lastTwoDigits.tokenCount]?.type !== 'scale';
    if (isShortForm) {
        return { value: tokens[0].value * 100 + lastTwoDigits.value, tokenCount: 1 + lastTwoDigits.tokenCount };
    }
    return readScaledNumber(tokens, [1_000_000, 1000, 100]);
}
