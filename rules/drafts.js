/**
 * A draft is one source's record of a payment, in a shape common to all sources:
 * `{ kind, amountSatang, feeSatang, occurredAt, payer, payee, ownSide, isSelfTransfer, … }`.
 * `kind` is 'slip', 'alert' or 'entry'. `ownSide` is 'payer' or 'payee' when the source itself tells which party is the
 * user. A slip does not, since customers and friends send theirs too.
 */
import { createParty, findBankCodeInText } from './accounts';
import { isWalletCode } from './banks';
import { isValidAmount } from './money';
import { doNamesMatch } from './names';

export const SIDES = ['payer', 'payee'];
export const OPPOSITE_SIDE = { payer: 'payee', payee: 'payer' };

const READING_FIELDS = [
    'bankCode',
    'qrRef',
    'printedRef',
    'kind',
    'amountSatang',
    'feeSatang',
    'occurredAt',
    'senderName',
    'senderAccount',
    'senderBankCode',
    'recipientName',
    'recipientAccount',
    'recipientBankCode',
    'memo',
];

export const FAILED_READING = {
    ...Object.fromEntries(READING_FIELDS.map((field) => [field, null])),
    isSlip: false,
    readState: 'failed',
    isOcrSkipped: false,
    doubtfulFields: [],
};

const CARD_BILLER_PATTERN = /บัตรเครดิต|บัตรกรุงไทย|เคทีซี|credit ?card|\bktc\b|\bcard ?x\b/i;
const WALLET_NAME_PATTERN = /(?:wallet|วอลเล็[ตท]|money|มันนี่)$/i;
const ACCOUNT_TYPE_BY_POCKET_KIND = { bank: 'account', card: 'card', ewallet: 'wallet' };

/** Folds case and the characters that OCR confuses, so that a printed reference can be looked up. */
export function getReferenceKey(reference) {
    const key = (reference ?? '')
        .toUpperCase()
        .replace(/[^A-Z\d]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
    return key === '' ? null : key;
}

function createSlipPayer(reading) {
    const payer = createParty({
        name: reading.senderName,
        accountText: reading.senderAccount,
        bankCode: reading.senderBankCode ?? reading.bankCode,
    });
    // A PromptPay ID can only receive money, so a payer's phone number identifies a wallet or a bank account.
    return payer.type === 'proxy' ? { ...payer, type: payer.bankCode === null ? 'wallet' : 'account' } : payer;
}

/** A transfer to a person's wallet prints that person's name. One that prints only the wallet's name is a top-up. */
function isTopUpSlip({ kind, recipientName }) {
    const isAddressedToWallet =
        isWalletCode(findBankCodeInText(recipientName)) && WALLET_NAME_PATTERN.test(recipientName);
    return kind === 'topUp' || (kind === 'transfer' && isAddressedToWallet);
}

function createSlipPayee(reading) {
    const namedBankCode = findBankCodeInText(reading.recipientName);
    const isWalletTopUp = isTopUpSlip(reading) && isWalletCode(namedBankCode);
    const payee = createParty({
        name: reading.recipientName,
        accountText: reading.recipientAccount,
        bankCode: isWalletTopUp ? namedBankCode : reading.recipientBankCode,
    });
    if (payee.type !== 'card' && CARD_BILLER_PATTERN.test(reading.recipientName ?? '')) {
        // The number under a card issuer's name is its biller ID.
        return { ...payee, type: 'card', bankCode: namedBankCode, mask: payee.type === 'proxy' ? null : payee.mask };
    }
    return payee;
}

/** `evidence` is `{ imageHash }` for a new slip, plus its stored columns for one in the ledger. */
export function createSlipDraft(reading, evidence = {}) {
    const payer = createSlipPayer(reading);
    const payee = createSlipPayee(reading);
    const isWalletFunding = payee.type === 'wallet' && payer.bankCode !== payee.bankCode;
    // The wallet's own record of a top-up, as opposed to the paying bank's slip.
    const isReceipt = isWalletFunding && reading.bankCode === null;
    const isTopUp = isWalletFunding && (isTopUpSlip(reading) || (isReceipt && payer.name === null));
    return {
        ...evidence,
        kind: 'slip',
        reading,
        qrRef: reading.qrRef,
        referenceKey: getReferenceKey(reading.qrRef ?? reading.printedRef),
        amountSatang: isValidAmount(reading.amountSatang) ? reading.amountSatang : null,
        feeSatang: isValidAmount(reading.feeSatang) ? reading.feeSatang : 0,
        occurredAt: reading.occurredAt,
        payer,
        payee,
        ownSide: isReceipt && payer.mask === null ? 'payee' : null,
        isReceipt,
        isSelfTransfer: isTopUp || payee.type === 'card' || doNamesMatch(payer.name, payee.name),
    };
}

/** `evidence` is `{ alertText }` for a new alert, plus its stored columns for one in the ledger. */
export function createAlertDraft(alert, evidence) {
    const ownSide = alert.direction === 'out' ? 'payer' : 'payee';
    const otherParty = createParty({
        name: alert.counterparty || null,
        accountText: alert.counterpartyAccount,
        bankCode: alert.counterpartyBankCode,
    });
    return {
        ...evidence,
        kind: 'alert',
        alert,
        amountSatang: alert.amountSatang,
        feeSatang: 0,
        occurredAt: alert.occurredAt,
        [ownSide]: {
            ...createParty({ accountText: alert.accountMask, bankCode: alert.bankCode }),
            type: ACCOUNT_TYPE_BY_POCKET_KIND[alert.pocketKind],
            issuerName: alert.issuerName ?? null,
        },
        [OPPOSITE_SIDE[ownSide]]: alert.isCashWithdrawal ? { ...otherParty, type: 'cash' } : otherParty,
        ownSide,
        isSelfTransfer: Boolean(alert.isCardPayment),
    };
}

/** A payment that the user typed or said. `fields` are transaction columns. */
export function createEntryDraft(fields) {
    return { feeSatang: 0, pocketId: null, toPocketId: null, lockedFields: [], ...fields, kind: 'entry' };
}

/** Whether the reader was unsure of the account digits on that side. */
export function isAccountDoubtful(draft, side) {
    const field = side === 'payer' ? 'senderAccount' : 'recipientAccount';
    return draft.kind === 'slip' && draft.reading.doubtfulFields.includes(field);
}

export function isFieldVerified(reading, field) {
    return reading[field] != null && !reading.doubtfulFields.includes(field);
}

function getReadQuality({ reading }) {
    const verifiedCount = READING_FIELDS.filter((field) => isFieldVerified(reading, field)).length;
    return verifiedCount + (reading.qrRef === null ? 0 : READING_FIELDS.length);
}

/** One draft from several reads of a slip: the best read, with its missing or doubtful fields taken from the others. */
function combineSlipDrafts(slipDrafts) {
    if (slipDrafts.length === 0) return null;
    if (slipDrafts.length === 1) return slipDrafts[0];
    const rankedDrafts = [...slipDrafts].sort((first, second) => getReadQuality(second) - getReadQuality(first));
    const readings = rankedDrafts.map((draft) => draft.reading);
    const combinedReading = { ...readings[0], doubtfulFields: [] };
    for (const field of READING_FIELDS) {
        const bestReading =
            readings.find((reading) => isFieldVerified(reading, field)) ??
            readings.find((reading) => reading[field] != null) ??
            readings[0];
        combinedReading[field] = bestReading[field];
        if (bestReading.doubtfulFields.includes(field)) combinedReading.doubtfulFields.push(field);
    }
    return createSlipDraft(combinedReading, rankedDrafts[0]);
}

/**
 * Groups the drafts of one payment into `{ slip, receipt, alerts, all }`. A payment has at most one slip, one wallet
 * receipt and one alert for each side. Discarded copies of a slip still contribute their fields.
 */
export function groupEvidence(drafts) {
    const slipDrafts = drafts.filter((draft) => draft.kind === 'slip');
    const slip = combineSlipDrafts(slipDrafts.filter((draft) => !draft.isReceipt));
    const receipt = combineSlipDrafts(slipDrafts.filter((draft) => draft.isReceipt));
    const alerts = drafts.filter((draft) => draft.kind === 'alert' && !draft.duplicateReason);
    return { slip, receipt, alerts, all: [slip, receipt, ...alerts].filter(Boolean) };
}
