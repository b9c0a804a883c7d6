const MEASURE_PATTERN = /^(?:ลิตร|มล|กรัม|นิ้ว|[mk]?[gl]|cc|[cm]m|[gt]b|oz|inch(?:es)?|[ap]m)$/i;
const KILOGRAM_PATTERN = /^(?:(?:กิ)?โล(?:กรัม)?|กก|kilo)$/;
const MAX_BARE_QUANTITY = 20;

function normalizeUnit(word) {
    return word.toLowerCase().replace(/s$/, '').replace(KILOGRAM_PATTERN, 'kg').replace('people', 'person');
}

function findQuantity(rateUnit, numbers) {
    const isCountedUnit = (word) =>
        rateUnit ? normalizeUnit(word) === normalizeUnit(rateUnit) : !MEASURE_PATTERN.test(word);
    return (
        numbers.find(({ counter }) => counter && isCountedUnit(counter.word)) ??
        numbers.find(({ counter, value }) => !counter && value < MAX_BARE_QUANTITY)
    );
}

/**
 * Multiplies a rate by the quantity among `numbers`. `rateUnit` is จาน in "จานละ 40", and '' in "65 each".
 * The total is ambiguous when the quantity is in another unit ("3 ขีด โลละ 180"), in none, or includes a half.
 */
export function multiplyUnitPrice({ satang, rateUnit }, numbers, text) {
    const quantity = findQuantity(rateUnit, numbers);
    const hasUnitMismatch = rateUnit !== '' && numbers.length > 0 && !quantity?.counter;
    return {
        satang: Math.round(satang * (quantity?.value ?? 1)),
        isAmbiguous: hasUnitMismatch || /ครึ่ง|half/i.test(text),
    };
}
