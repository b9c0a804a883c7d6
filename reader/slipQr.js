import { decodeFields, hasValidCrc } from '../rules/emv';

const CRC_TAG = '91';
const BANK_FORMAT_ID = '000001';
const TRUEMONEY_FORMAT_ID = '01';

function decodeValuesByTag(payload) {
    return Object.fromEntries((decodeFields(payload) ?? []).map(({ tag, value }) => [tag, value]));
}

/**
 * Parses the verification QR of a bank or TrueMoney slip into `{ issuerCode, reference, date }`, or returns null.
 * Only TrueMoney's has a `date`. Neither holds an amount, a name or an account.
 */
export function parseSlipQr(payload) {
    if (!hasValidCrc(payload, CRC_TAG)) {
        return null;
    }
    const values = decodeValuesByTag(decodeValuesByTag(payload)['00'] ?? '');
    if (values['00'] === BANK_FORMAT_ID && /^\d{3}$/.test(values['01']) && values['02']) {
        return { issuerCode: values['01'], reference: values['02'], date: null };
    }
    const dateMatch = /^(\d\d)(\d\d)(\d{4})$/.exec(values['04']);
    if (values['00'] === TRUEMONEY_FORMAT_ID && values['03'] && dateMatch) {
        const [, day, month, year] = dateMatch;
        return { issuerCode: 'truemoney', reference: values['03'], date: `${year}-${month}-${day}` };
    }
    return null;
}

/** Whether `payload` is an EMV request to pay, such as a PromptPay QR. */
export function isPaymentRequestQr(payload) {
    return payload.startsWith('000201');
}
