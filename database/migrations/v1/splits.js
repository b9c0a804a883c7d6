export const SPLIT_TABLES = `
CREATE TABLE splits (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    totalSatang INTEGER NOT NULL CHECK (totalSatang > 0),
    -- The one payment of the whole bill. The debts outlive its deletion.
    expenseId TEXT REFERENCES transactions (id) ON DELETE SET NULL,
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX splits_by_expense ON splits (expenseId);

CREATE TABLE splitShares (
    id TEXT PRIMARY KEY,
    splitId TEXT NOT NULL REFERENCES splits (id) ON DELETE CASCADE,
    friendName TEXT NOT NULL,
    amountSatang INTEGER NOT NULL CHECK (amountSatang > 0),
    -- 1 when the user marked the unpaid remainder as settled without a transaction.
    isClosed INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX splitShares_by_split ON splitShares (splitId);

CREATE TABLE shareRepayments (
    transactionId TEXT PRIMARY KEY REFERENCES transactions (id) ON DELETE CASCADE,
    shareId TEXT NOT NULL REFERENCES splitShares (id) ON DELETE CASCADE,
    -- 1 when settling by hand created the transaction, so that reopening the share removes it.
    isRecordedManually INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX shareRepayments_by_share ON shareRepayments (shareId);

-- The name that a friend's bank prints for them.
CREATE TABLE friendAliases (
    friendName TEXT NOT NULL COLLATE NOCASE,
    senderName TEXT NOT NULL,
    PRIMARY KEY (friendName, senderName)
) STRICT;

-- Covers every search filter, so that a search reads no table row that it does not return.
CREATE INDEX transactions_for_search
    ON transactions (occurredAt, categoryId, taxTag, amountSatang, counterparty, note, pocketId, toPocketId, status)
    WHERE status != 'pending';

CREATE INDEX transactions_for_tax
    ON transactions (occurredAt, taxTag, direction, amountSatang, status)
    WHERE taxTag IS NOT NULL AND status != 'pending';
`;
