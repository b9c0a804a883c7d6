/** Fills a ledger with invented history. It uses only the services object, so it runs in Node and in the browser. */
import { pocketsTable } from '../../database/tables';
import { parseMask } from '../../rules/accounts';
import { DAY_MS, getDayStart, MINUTE_MS } from '../../rules/dates';
import { FAILED_READING, getReferenceKey } from '../../rules/drafts';
import { SATANG_PER_BAHT } from '../../rules/money';
import { loadCurrentCycle } from '../../services/cycleService';

const BATCH_SIZE = 1000;
const OPENING_BALANCE_SATANG = 50_000 * SATANG_PER_BAHT;
const SHA256_HEX_LENGTH = 64;
const OWNER_NAME = 'นาย ตัวอย่าง ใจดี';

const ACCOUNTS = [
    { pocketName: 'K PLUS', bankCode: '004', account: 'xxx-x-x1234-x', accountSuffix: '1234' },
    { pocketName: 'SCB', bankCode: '014', account: 'xxx-xxx864-2', accountSuffix: '8642' },
];

/** `weight` is how many times a pattern occurs in one round. A round's deposits slightly exceed its spending. */
const PAYMENT_PATTERNS = [
    { name: 'ร้านข้าวแกงป้าสมใจ', categoryId: 'food', baht: 60, weight: 12, note: 'มื้อกลางวัน' },
    { name: 'Sample Coffee House', categoryId: 'food', baht: 80, weight: 9 },
    { name: 'นาย วินัย ขับดี', categoryId: 'transport', baht: 45, weight: 7, note: 'ค่าวิน' },
    { name: 'Sample Mart', categoryId: 'shopping', baht: 350, weight: 6 },
    { name: 'น.ส. มาลี วงศ์ไทย', categoryId: 'family', baht: 400, weight: 3, note: 'dinner with friends' },
    { name: 'Sample Cinema', categoryId: 'leisure', baht: 280, weight: 2 },
    { name: 'การไฟฟ้าตัวอย่าง', categoryId: 'bills', baht: 900, weight: 2 },
    { name: 'คลินิกหมอตัวอย่าง', categoryId: 'health', baht: 700, weight: 1 },
    { name: 'หอพักสุขใจ', categoryId: 'housing', baht: 6000, weight: 1, note: 'ค่าเช่า' },
    { name: 'มูลนิธิตัวอย่าง', categoryId: 'giving', baht: 300, weight: 1, taxTag: 'donation' },
    { name: OWNER_NAME, categoryId: 'transfer', baht: 2000, weight: 1, direction: 'transfer' },
    { name: 'บริษัท ตัวอย่าง จำกัด', categoryId: 'income', baht: 7250, weight: 2, direction: 'in' },
];
const ROUND = PAYMENT_PATTERNS.flatMap((pattern) => Array(pattern.weight).fill(pattern));
/** Coprime with the round's length, so that stepping by it interleaves the patterns and visits each once a round. */
const ROUND_STRIDE = 20;
const AMOUNT_FACTORS = [0.7, 1.1, 0.85, 1.3, 1, 0.9, 1.15];

function createReading({ pattern, index, occurredAt, ownAccount, otherAccount }) {
    const owner = { name: OWNER_NAME, ...ownAccount };
    const promptPayAccount = { account: `xxx-xxx-${7000 + PAYMENT_PATTERNS.indexOf(pattern)}`, bankCode: null };
    const counterparty = {
        name: pattern.name,
        ...(pattern.direction === 'transfer' ? otherAccount : promptPayAccount),
    };
    const [sender, recipient] =
        pattern.direction === 'in'
            ? [{ ...counterparty, account: 'XXX-X-XX555-0', bankCode: '006' }, owner]
            : [owner, counterparty];
    return {
        ...FAILED_READING,
        isSlip: true,
        readState: 'read',
        kind: 'transfer',
        bankCode: sender.bankCode,
        qrRef: `SAMPLE${String(index).padStart(14, '0')}`,
        amountSatang: Math.round(pattern.baht * AMOUNT_FACTORS[index % AMOUNT_FACTORS.length]) * SATANG_PER_BAHT,
        occurredAt,
        senderName: sender.name,
        senderAccount: sender.account,
        senderBankCode: sender.bankCode,
        recipientName: recipient.name,
        recipientAccount: recipient.account,
        recipientBankCode: recipient.bankCode,
        memo: pattern.note ?? null,
    };
}

/** The slips, transactions and evidence rows of one payment, as importing and confirming its slip leaves them. */
function createPaymentRows({ index, occurredAt, accounts, cycleStartAt }) {
    const pattern = ROUND[(index * ROUND_STRIDE) % ROUND.length];
    const [ownAccount, otherAccount] = index % 2 === 0 ? accounts : [accounts[1], accounts[0]];
    const reading = createReading({ pattern, index, occurredAt, ownAccount, otherAccount });
    const id = `history-${index}`;
    const sharedColumns = { id, source: 'slip', slipId: id, occurredAt, createdAt: occurredAt };
    return {
        slips: {
            id,
            assetId: id,
            imageHash: index.toString(16).padStart(SHA256_HEX_LENGTH, '0'),
            qrRef: reading.qrRef,
            bankCode: reading.bankCode,
            parsed: JSON.stringify(reading),
            readState: reading.readState,
            createdAt: occurredAt,
        },
        transactions: {
            ...sharedColumns,
            direction: pattern.direction ?? 'out',
            pocketId: ownAccount.pocketId,
            toPocketId: pattern.direction === 'transfer' ? otherAccount.pocketId : null,
            amountSatang: reading.amountSatang,
            counterparty: pattern.name,
            categoryId: pattern.categoryId,
            taxTag: pattern.taxTag ?? null,
            note: pattern.note ?? '',
            status: occurredAt < cycleStartAt ? 'archived' : 'confirmed',
        },
        evidence: {
            ...sharedColumns,
            transactionId: id,
            referenceKey: getReferenceKey(reading.qrRef),
            payeeMask: parseMask(reading.recipientAccount),
        },
    };
}

/** One statement for all the rows, since each statement is a round trip to a worker in the browser. */
async function insertRows(sql, tableName, rows) {
    const columns = Object.keys(rows[0]);
    await sql.run(
        `INSERT INTO ${tableName} (${columns.join(', ')})
         SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
        [JSON.stringify(rows.map(Object.values))],
    );
}

async function insertPockets(services, sql, createdAt) {
    const accounts = ACCOUNTS.map((account) => ({ ...account, pocketId: services.crypto.createId() }));
    for (const { pocketId, pocketName, bankCode, accountSuffix } of accounts) {
        const fields = { name: pocketName, kind: 'bank', bankCode, accountSuffix, createdAt };
        await pocketsTable.insert(sql, { id: pocketId, ...fields, openingBalanceSatang: OPENING_BALANCE_SATANG });
    }
    return accounts;
}

/**
 * Adds two bank pockets and `transactionCount` counted transactions, each with a slip, spread evenly over the last
 * `yearCount` years. Call it once for a ledger. Resolves to `{ pocketIds }`.
 */
export function generateHistory(services, { transactionCount, yearCount = 5 }) {
    const spanMs = yearCount * 365 * DAY_MS;
    const startAt = services.clock.now() - spanMs;
    const getOccurredAt = (index) =>
        Math.floor((startAt + (spanMs * (index + 1)) / transactionCount) / MINUTE_MS) * MINUTE_MS;

    return services.database.write(async (sql) => {
        const accounts = await insertPockets(services, sql, startAt);
        const cycleStartAt = getDayStart((await loadCurrentCycle(services, sql)).startDate);
        for (let firstIndex = 0; firstIndex < transactionCount; firstIndex += BATCH_SIZE) {
            const payments = Array.from(
                { length: Math.min(BATCH_SIZE, transactionCount - firstIndex) },
                (_, offset) => {
                    const index = firstIndex + offset;
                    return createPaymentRows({ index, occurredAt: getOccurredAt(index), accounts, cycleStartAt });
                },
            );
            for (const tableName of ['slips', 'transactions', 'evidence']) {
                const rows = payments.map((payment) => payment[tableName]);
                await insertRows(sql, tableName, rows);
            }
        }
        return { pocketIds: accounts.map((account) => account.pocketId) };
    });
}
