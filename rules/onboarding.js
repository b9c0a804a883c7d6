/**
 * What onboarding asks, and the answers that the slips suggest.
 * A payment is a transaction with its `slip`; payments are ordered newest first.
 * A suggestion is `{ id, defaults, slip, slipCount }`, where `slip` is the latest matching one.
 */
import { compareAccounts, createParty, findBankCodeInText } from './accounts';
import { isWalletCode } from './banks';
import { getDayOfMonth, getMonth, toBangkokDate } from './dates';
import { MAX_NAME_LENGTH } from './displayName';
import { createSlipDraft } from './drafts';
import { groupByKey } from './grouping';
import { isNearAmount } from './income';
import { doNamesMatch, normalizeName } from './names';
import { getMatchStrength, MATCH_STRENGTH } from './pocketMatching';

export const ONBOARDING_STEPS = ['welcome', 'photos', 'pockets', 'income', 'cards', 'apps', 'bills', 'finish'];

/** The pocket kinds that each step asks about. */
export const POCKET_KINDS_BY_STEP = { pockets: ['bank', 'cash'], cards: ['card'], apps: ['ewallet', 'paylater'] };

const BILL_CATEGORY_IDS = ['bills', 'housing'];
/** An account with at least this many distinct payers is taken to be the user's own. */
const MIN_CUSTOMER_COUNT = 3;

function getAccountKey(party) {
    return `${party.bankCode} ${party.mask}`;
}

function indexByAccount(drafts, side) {
    const groups = groupByKey(drafts, (draft) => getAccountKey(draft[side]));
    const groupsByKey = new Map(groups.map((group) => [getAccountKey(group[0][side]), group]));
    return (party) => (party.mask === null ? [] : (groupsByKey.get(getAccountKey(party)) ?? []));
}

/** The parties that are probably the user, each as `{ party, slip }`. */
function listOwnParties(payments) {
    const drafts = payments.map(({ slip, direction }) => ({ ...createSlipDraft(slip.parsed), slip, direction }));
    const listPaidFrom = indexByAccount(drafts, 'payer');
    const listPaidInto = indexByAccount(
        drafts.map((draft) => ({ ...draft, payerName: normalizeName(draft.payer.name) })),
        'payee',
    );

    function listOwnSides({ payer, payee, direction, isSelfTransfer }) {
        if (isSelfTransfer) return [payer, payee];
        const isIncoming =
            direction === 'in' ||
            listPaidFrom(payee).length > listPaidFrom(payer).length ||
            new Set(listPaidInto(payee).map((draft) => draft.payerName)).size >= MIN_CUSTOMER_COUNT;
        if (isIncoming) return [payee];

        // A payment to a wallet's own name, unlike one to a person's wallet, shows that the user has that app.
        const namedBankCode = findBankCodeInText(payee.name);
        return isWalletCode(namedBankCode) ? [payer, createParty({ bankCode: namedBankCode })] : [payer];
    }

    return drafts.flatMap((draft) => listOwnSides(draft).map((party) => ({ party, slip: draft.slip })));
}

function createSuggestions(groups, getDefaults) {
    return groups
        .map((group) => ({ defaults: getDefaults(group[0]), slip: group[0].slip, slipCount: group.length }))
        .map((suggestion) => ({ ...suggestion, id: JSON.stringify(suggestion.defaults) }))
        .sort((first, second) => second.slipCount - first.slipCount);
}

/**
 * The user's accounts, cards and wallets that match none of `pockets`, most used first.
 * `proposePocket(party)` gives the defaults of each.
 */
export function suggestPockets(payments, pockets, proposePocket) {
    const hasPocket = (party) => pockets.some((pocket) => getMatchStrength(party, pocket) >= MATCH_STRENGTH.bank);
    const printedAccounts = groupByKey(
        listOwnParties(payments),
        ({ party }) => `${party.type} ${getAccountKey(party)}`,
    ).filter(([{ party }]) => party.type !== null && party.type !== 'proxy' && !hasPocket(party));
    // Each bank masks an account differently.
    const accounts = groupByKey(printedAccounts, (account) =>
        printedAccounts.find(
            (other) => other === account || compareAccounts(other[0].party, account[0].party) === 'same',
        ),
    );
    return createSuggestions(
        accounts.map((account) => account.flat()),
        ({ party }) => proposePocket(party),
    );
}

function isMonthlyBill(payments) {
    const [latest] = payments;
    if (createSlipDraft(latest.slip.parsed).isSelfTransfer) return false;
    if (BILL_CATEGORY_IDS.includes(latest.categoryId)) return true;

    const monthCount = groupByKey(payments, (payment) => getMonth(toBangkokDate(payment.occurredAt))).length;
    const hasStableAmount = payments.every((payment) => isNearAmount(payment.amountSatang, latest.amountSatang));
    return monthCount > 1 && monthCount === payments.length && hasStableAmount;
}

/** The billers and monthly payees that match none of `bills`. */
export function suggestBills(payments, bills) {
    const expenses = payments.filter(
        (payment) => payment.direction === 'out' && payment.counterparty !== '' && payment.amountSatang !== null,
    );
    const hasBill = ([{ counterparty }]) => bills.some((bill) => doNamesMatch(bill.counterparty, counterparty));
    const payees = groupByKey(expenses, (payment) => normalizeName(payment.counterparty));

    return createSuggestions(
        payees.filter((payee) => isMonthlyBill(payee) && !hasBill(payee)),
        ({ counterparty, amountSatang, occurredAt, pocketId }) => ({
            name: counterparty.slice(0, MAX_NAME_LENGTH),
            dueDay: getDayOfMonth(toBangkokDate(occurredAt)),
            counterparty,
            amountSatang,
            pocketId,
        }),
    );
}
