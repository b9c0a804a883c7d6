/** The tag-length-value encoding and checksum shared by PromptPay payment QRs and slip-verification QRs. */
const MAX_VALUE_LENGTH = 99;
const CRC_LENGTH = 4;
const FIELD_HEADER_PATTERN = /^(\d{2})(\d{2})$/;

/** CRC-16/CCITT-FALSE of ASCII `text`, as four upper-case hex digits. */
export function computeCrc16(text) {
    let crc = 0xffff;
    for (let index = 0; index < text.length; index += 1) {
        crc ^= (text.charCodeAt(index) & 0xff) << 8;
        for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
            crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
        }
    }
    return crc.toString(16).toUpperCase().padStart(CRC_LENGTH, '0');
}

/** Encodes one field: the two-digit `tag`, the two-digit length of `value`, then `value`. */
export function encodeField(tag, value) {
    if (value.length > MAX_VALUE_LENGTH) {
        throw new RangeError(`value of tag ${tag} has ${value.length} characters; the maximum is ${MAX_VALUE_LENGTH}`);
    }
    return `${tag}${String(value.length).padStart(2, '0')}${value}`;
}

/** Appends the checksum field. The checksum covers `payload` and the field's own tag and length. */
export function appendCrcField(payload, crcTag) {
    const coveredText = `${payload}${crcTag}04`;
    return coveredText + computeCrc16(coveredText);
}

/**
 * Returns `[{ tag, value }]` in payload order, or null when a field header is malformed.
 * The last value may be shorter than declared, because some bank apps drop the checksum's leading zeros.
 */
export function decodeFields(payload) {
    const fields = [];
    let offset = 0;
    while (offset < payload.length) {
        const header = FIELD_HEADER_PATTERN.exec(payload.slice(offset, offset + 4));
        if (!header) {
            return null;
        }
        const endOffset = offset + 4 + Number(header[2]);
        fields.push({ tag: header[1], value: payload.slice(offset + 4, endOffset) });
        offset = endOffset;
    }
    return fields;
}

/** Whether the last field of `payload` has `crcTag` and the right checksum, ignoring case and leading zeros. */
export function hasValidCrc(payload, crcTag) {
    const lastField = decodeFields(payload)?.pop();
    if (lastField?.tag !== crcTag) {
        return false;
    }
    const coveredText = payload.slice(0, payload.length - lastField.value.length);
    return lastField.value.toUpperCase().padStart(CRC_LENGTH, '0') === computeCrc16(coveredText);
}
