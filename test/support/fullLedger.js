import { defineTable } from '../../database/defineTable';

const createdAt = Date.parse('2027-02-01T12:00+07:00');
const PAYMENT = { pocketId: 'bank', occurredAt: createdAt, source: 'slip', status: 'confirmed', createdAt };
const COMMITMENT = { amountSatang: 80_000, dueDay: 15, firstDueMonth: '2027-02', pocketId: 'bank', createdAt };

/** At least one row for every table but `categories`, which the migration fills. In foreign-key order. */
const ROWS_BY_TABLE = {
    pockets: [
        { id: 'savings', name: 'เงินเก็บ', kind: 'bank', isSavings: 1, createdAt },
        { id: 'bank', name: 'K PLUS', kind: 'bank', accountSuffix: '0123', openingBalanceSatang: 500_000, createdAt },
    ],
    pocketAliases: [{ id: 'alias', pocketId: 'bank', type: 'proxy', mask: '0957654321', isPromptPayId: 1 }],
    slips: [{ id: 'slip', assetId: 'photo', imageHash: '1e5', parsed: '{"memo":"\\""}', readState: 'read', createdAt }],
    transactions: [
        { ...PAYMENT, id: 'dinner', direction: 'out', amountSatang: 90_000, slipId: 'slip', note: 'หมูกระทะ 🐷\n"\\\'' },
        { ...PAYMENT, id: 'deposit', direction: 'in', amountSatang: 30_000, purpose: 'repayment' },
    ],
    deletedPayments: [{ id: 'deleted', snapshot: '{}' }],
    evidence: [{ id: 'evidence', transactionId: 'dinner', source: 'slip', slipId: 'slip', createdAt }],
    samePaymentQuestions: [{ transactionId: 'dinner', otherTransactionId: 'deposit', reason: 'typedEntry' }],
    learnedCategories: [{ counterpartyKey: 'shop', categoryId: 'food' }],
    incomeSources: [{ id: 'salary', kind: 'salary', name: 'Salary', payDays: '[25]', createdAt }],
    expectedSalaries: [{ id: 'expected', incomeSourceId: 'salary', scheduledDate: '2027-01-25' }],
    paydayOverrides: [{ scheduledDate: '2027-02-25', actualDate: '2027-02-24' }],
    rollovers: [{ cycleStartDate: '2027-01-25' }],
    bills: [{ ...COMMITMENT, id: 'bill', name: 'Internet' }],
    plans: [{ ...COMMITMENT, id: 'plan', name: 'Phone', totalCount: 10 }],
    allocations: [{ id: 'allocation', payDay: 25, amountSatang: 10_000, toPocketId: 'savings', createdAt }],
    ticks: [{ id: 'tick', billId: 'bill', dueDate: '2027-02-15', method: 'skipped', createdAt }],
    rejectedMatches: [{ transactionId: 'dinner' }],
    splits: [{ id: 'split', title: 'Dinner', totalSatang: 90_000, expenseId: 'dinner', createdAt }],
    splitShares: [{ id: 'share', splitId: 'split', friendName: 'Bee', amountSatang: 30_000 }],
    shareRepayments: [{ transactionId: 'deposit', shareId: 'share' }],
    friendAliases: [{ friendName: 'Bee', senderName: 'น.ส. วิภาดา ร.' }],
    // More than one chunk, in a table without rowids.
    seenPhotos: Array.from({ length: 300 }, (_, index) => ({ assetId: `photo-${index}` })),
    deferredPhotos: [{ assetId: 'cloud-photo', attemptCount: 1, retryAt: createdAt }],
    scanWindow: [{ id: 1, startAt: createdAt }],
    inboxItems: [{ id: 'item', alertText: 'text', receivedAt: createdAt }],
};

export function fillEveryTable(services) {
    return services.database.write(async (sql) => {
        for (const [tableName, rows] of Object.entries(ROWS_BY_TABLE)) {
            for (const row of rows) await defineTable(tableName).insert(sql, row);
        }
    });
}
