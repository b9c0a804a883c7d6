/**
 * Usage: node --require esbuild-register dev/commands/checkQrVectors.js FILE
 *
 * FILE is a JSON object with an array of vectors for each key of CHECKS_BY_GROUP. Prints each mismatch and exits with
 * 1 if there is any.
 */
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { parseSlipQr } from '../../reader/slipQr';
import { decodeFields, hasValidCrc } from '../../rules/emv';
import { buildPromptPayPayload } from '../../rules/promptPay';

const OWN_TAG_ORDER = '58,53,54';
const PAYMENT_CRC_TAG = '63';

/** What two payloads with different tag orders, and so different checksums, must have in common. */
function describePayload(payload) {
    const fields = decodeFields(payload).filter(({ tag }) => tag !== PAYMENT_CRC_TAG);
    return {
        fields: fields.sort((first, second) => first.tag - second.tag),
        hasValidCrc: hasValidCrc(payload, PAYMENT_CRC_TAG),
    };
}

function toSlipQr({ kind, bankCode, transRef, transactionId, date }) {
    return kind === 'bank'
        ? { issuerCode: bankCode, reference: transRef, date: null }
        : { issuerCode: kind, reference: transactionId, date: date.replace(/(..)(..)(....)/, '$3-$2-$1') };
}

/** Each check returns `[actual, expected]`. */
const CHECKS_BY_GROUP = {
    promptPay({ input, tagOrder, expected }) {
        const payloads = [buildPromptPayPayload(input.id, input.amountSatang), expected];
        return tagOrder === OWN_TAG_ORDER ? payloads : payloads.map(describePayload);
    },
    otherPaymentQr: ({ expected: payload }) => [parseSlipQr(payload), null],
    crcCheck: ({ payload, valid }) => [hasValidCrc(payload, PAYMENT_CRC_TAG), valid],
    slipVerify: ({ payload, expected }) => [parseSlipQr(payload), expected && toSlipQr(expected)],
};

function checkQrVectors(filePath) {
    const vectorsByGroup = JSON.parse(readFileSync(filePath, 'utf8'));
    const results = Object.entries(CHECKS_BY_GROUP).flatMap(([group, checkVector]) =>
        vectorsByGroup[group].map((vector) => {
            const [actual, expected] = checkVector(vector);
            return { group, name: vector.name, actual, expected };
        }),
    );
    const mismatches = results.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));

    mismatches.forEach((mismatch) => console.log(JSON.stringify(mismatch)));
    console.log(`${results.length - mismatches.length} of ${results.length} QR vectors match`);
    return results.length > 0 && mismatches.length === 0;
}

const [filePath] = process.argv.slice(2);
if (filePath) {
    process.exitCode = checkQrVectors(filePath) ? 0 : 1;
} else {
    console.error('Usage: checkQrVectors.js FILE');
    process.exitCode = 2;
}
