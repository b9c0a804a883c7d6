import { appendCrcField, encodeField } from '../../rules/emv';

/** The payload of a bank slip's verification QR. */
export function createSlipQrPayload(bankCode, reference) {
    const transactionFields = encodeField('00', '000001') + encodeField('01', bankCode) + encodeField('02', reference);
    return appendCrcField(encodeField('00', transactionFields) + encodeField('51', 'TH'), '91');
}
