import fc from 'fast-check';
import { compareAccounts, createParty } from '../../rules/accounts';
import { createSlipDraft, FAILED_READING } from '../../rules/drafts';
import { resolveRoute } from '../../rules/routing';

function routeSlip(readingFields, pocketFields) {
    const names = { senderName: 'นาย ธนา ส', recipientName: 'ร้านป้าน้อย' };
    const draft = createSlipDraft({ ...FAILED_READING, bankCode: '004', ...names, ...readingFields });
    const pocket = { id: 'pocket', name: 'Main', kind: 'bank', bankCode: '004', aliases: [], ...pocketFields };
    return resolveRoute([draft], [pocket]);
}

test.each([
    ['xxx-x-x5678-x', 'X-6789', 'same'],
    ['xxx-x-x5678-x', 'X345678X', 'same'],
    ['123-4-xxx789', 'X6789', 'same'],
    ['xxx-x-x๕๖๗๘-x', '***-*-*5678-*', 'same'],
    ['123-4-xxx789', '555-4-xxx789', 'different'],
    ['xxx-x-x5678-x', 'X-1789', 'different'],
    ['xxx-x-x5678-x', 'xxx-xxx-1111', 'unknown'],
])('accounts %s and %s of one bank are %s', (firstText, secondText, expectedResult) => {
    const [first, second] = [firstText, secondText].map((accountText) => createParty({ accountText, bankCode: '004' }));
    expect(compareAccounts(first, second)).toBe(expectedResult);
});

test.each([
    ['xxx-x-x5678-x', { accountSuffix: '789' }],
    ['xxx-xxx678-9', { accountSuffix: '789' }],
    ['xxx-x-x0123-x', { accountSuffix: '123' }],
    ['xxx-x-xxx123', { accountSuffix: '0123' }],
    ['X-6789', { accountSuffix: '5678' }],
    ['xxx-xxx678-9', { accountSuffix: '789', bankCode: null }],
    ['xxx-x-x5678-x', { name: 'K PLUS', bankCode: null }],
    ['4111 11xx xxxx 2208', { accountSuffix: '2208', kind: 'card' }],
])('the sender %s maps to the pocket %j', (senderAccount, pocketFields) => {
    expect(routeSlip({ senderAccount }, pocketFields).ends.payer.pocketIds).toEqual(['pocket']);
});

test.each([
    ['xxx-xxx678-9', { accountSuffix: '789', bankCode: '014' }],
    ['xxx-xxx678-9', { accountSuffix: '6789', kind: 'card' }],
    ['xxx-x-x5678-x', { accountSuffix: '999' }],
    ['xxx-x-x9123-x', { accountSuffix: '123', aliases: [{ type: 'account', bankCode: '004', mask: 'xxxxx0123x' }] }],
])('the sender %s does not map to the pocket %j', (senderAccount, pocketFields) => {
    expect(routeSlip({ senderAccount }, pocketFields).ends.payer.pocketIds).toEqual([]);
});

test("the recipient's account is matched within its own bank, not the slip's issuer", () => {
    const reading = { senderAccount: 'xxx-x-x1111-x', recipientAccount: 'xxx-x-x5678-x', recipientBankCode: '014' };
    expect(routeSlip(reading, { accountSuffix: '6789', bankCode: '014' }).direction).toBe('in');
    expect(routeSlip(reading, { accountSuffix: '6789', bankCode: '004' }).direction).toBe('out');
});

test("a phone number that ends in a pocket's suffix is not that account", () => {
    const reading = { senderAccount: 'xxx-x-x1111-x', recipientAccount: 'xxx-xxx-6789' };
    expect(routeSlip(reading, { accountSuffix: '6789' }).direction).toBe('out');
});

test('comparing any two printed identifiers is symmetric', () => {
    const party = fc
        .record({
            accountText: fc.string({ unit: fc.constantFrom(...'0149xX*- (๕') }),
            bankCode: fc.constantFrom(null, '004'),
        })
        .map(createParty);
    fc.assert(
        fc.property(party, party, (first, second) => compareAccounts(first, second) === compareAccounts(second, first)),
    );
});
