import { findBankCodeInText } from '../rules/accounts';
import { isWalletCode } from '../rules/banks';
import { DAY_MS } from '../rules/dates';
import { isValidAmount } from '../rules/money';
import { findIssuerCode } from './fields/issuer';
import { touchesPageEdge } from './fields/positions';
import { decodeReference } from './fields/reference';
import { TOP_UP_WORD } from './layouts/vocabulary';
import { readAccount } from './verification/readAccount';
import { readAmount, readFee } from './verification/readAmount';
import { correctText, readName } from './verification/readName';
import { readReference } from './verification/readReference';
import { readTime } from './verification/readTime';

const MISSING_FIELD = { value: null, isConfirmed: false };
const UNPRINTED_FIELD = { value: null, isConfirmed: true };

function getTimeHint({ slipQr, printedRef, now }) {
    if (!slipQr) {
        return printedRef && decodeReference(printedRef, { now });
    }
    const decoded = decodeReference(slipQr.reference, { issuerCode: slipQr.issuerCode, now });
    return { date: slipQr.date, ...decoded, isFromQr: true };
}

/** On an image that is not a slip, even a clearly printed amount may not be what was paid. */
async function readPaidAmount(reread, { line, isCertain }, isSlip) {
    const { value, isConfirmed } = await readAmount(reread, line);
    return isValidAmount(value)
        ? { value, isConfirmed: isConfirmed && isCertain && isSlip && !touchesPageEdge(line) }
        : MISSING_FIELD;
}

async function readPaymentTime(reread, { lines, isCertain }, context) {
    const hint = getTimeHint(context);
    const { value, isConfirmed } = await readTime(reread, lines, hint);
    const isPlausible =
        ((isCertain && !lines.some(touchesPageEdge)) || Boolean(hint?.date)) && value <= context.now + DAY_MS;
    return { value, isConfirmed: isConfirmed && isPlausible };
}

/** With only one party in view, a crop may have removed the sender, and the account may be the recipient's. */
async function readSenderAccount(reread, { sender, recipient }) {
    const { value, isConfirmed } = await readAccount(reread, sender.accountLine);
    return { value, isConfirmed: isConfirmed && recipient.nameLines.length > 0 };
}

function getReadState({ amountSatang, occurredAt }) {
    if (amountSatang.value === null) {
        return 'failed';
    }
    return amountSatang.isConfirmed && occurredAt.isConfirmed ? 'read' : 'partial';
}

/** A wallet has no three-digit code, so it appears only as the sender's bank. */
export function getIssuerFields(issuerCode) {
    return { bankCode: isWalletCode(issuerCode) ? null : issuerCode, senderBankCode: issuerCode };
}

/** A bank's top-up slip names the wallet as its recipient. On a wallet's own receipt, the issuer is the recipient. */
function getTopUpFields(issuerCode, { sender, recipient }, recipientName) {
    if (isWalletCode(issuerCode) && sender.bankCode !== issuerCode) {
        return { senderBankCode: sender.bankCode, recipientBankCode: issuerCode };
    }
    return { recipientBankCode: recipient.bankCode ?? findBankCodeInText(recipientName) };
}

/** Reads the lines that locateFields chose again, until each field is confirmed or known to be doubtful. */
export async function readFields(reread, layout, { slipQr, isSlip, now }) {
    const { sender, recipient } = layout;
    // With a QR, the printed reference adds nothing.
    const printedRef = !slipQr && layout.referenceLine ? await readReference(reread, layout.referenceLine) : null;
    const [amountSatang, feeSatang, occurredAt, senderAccount, recipientAccount, recipientName, memo] =
        await Promise.all([
            layout.amount ? readPaidAmount(reread, layout.amount, isSlip) : MISSING_FIELD,
            layout.feeLine ? readFee(reread, layout.feeLine) : UNPRINTED_FIELD,
            readPaymentTime(reread, layout.time, { slipQr, printedRef, now }),
            sender.accountLine ? readSenderAccount(reread, layout) : MISSING_FIELD,
            recipient.accountLine ? readAccount(reread, recipient.accountLine) : UNPRINTED_FIELD,
            readName(reread, recipient.nameLines),
            readName(reread, layout.memoLine ? [layout.memoLine] : []),
        ]);
    const fields = { amountSatang, feeSatang, occurredAt, senderAccount, recipientAccount, recipientName };
    const issuerCode = slipQr?.issuerCode ?? findIssuerCode(layout, printedRef);
    const kind = recipientName.value?.startsWith(TOP_UP_WORD) ? 'topUp' : (layout.heading?.kind ?? 'transfer');
    return {
        ...Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.value])),
        ...getIssuerFields(issuerCode),
        recipientBankCode: recipient.bankCode,
        ...(kind === 'topUp' && getTopUpFields(issuerCode, layout, recipientName.value)),
        readState: getReadState(fields),
        printedRef,
        kind,
        senderName: correctText(sender.nameLines),
        memo: memo.value,
        doubtfulFields: Object.keys(fields).filter((name) => !fields[name].isConfirmed),
    };
}
