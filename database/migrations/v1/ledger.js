export const LEDGER_TABLES = `
CREATE TABLE pockets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('bank', 'ewallet', 'cash', 'card', 'paylater')),
    bankCode TEXT,
    accountSuffix TEXT,
    isBusiness INTEGER NOT NULL DEFAULT 0,
    isSavings INTEGER NOT NULL DEFAULT 0,
    isArchived INTEGER NOT NULL DEFAULT 0,
    budgetSatang INTEGER CHECK (budgetSatang > 0),
    openingBalanceSatang INTEGER NOT NULL DEFAULT 0,
    -- Only transactions after this instant move the balance. NULL: no balance was entered, so all of them do.
    balanceAsOf INTEGER,
    createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    -- A translation key.
    name TEXT NOT NULL,
    icon TEXT NOT NULL
) STRICT;

INSERT INTO categories (id, name, icon) VALUES
    ('food', 'categories.food', 'restaurant'),
    ('transport', 'categories.transport', 'bus'),
    ('shopping', 'categories.shopping', 'bag-handle'),
    ('bills', 'categories.bills', 'receipt'),
    ('housing', 'categories.housing', 'home'),
    ('health', 'categories.health', 'medkit'),
    ('leisure', 'categories.leisure', 'game-controller'),
    ('education', 'categories.education', 'school'),
    ('family', 'categories.family', 'people'),
    ('giving', 'categories.giving', 'heart'),
    ('investment', 'categories.investment', 'trending-up'),
    ('income', 'categories.income', 'cash'),
    ('transfer', 'categories.transfer', 'swap-horizontal'),
    ('other', 'categories.other', 'ellipsis-horizontal');

CREATE TABLE transactions (
    id TEXT PRIMARY KEY,
    pocketId TEXT REFERENCES pockets (id),
    toPocketId TEXT REFERENCES pockets (id),
    -- JSON { name, kind, bankCode, accountSuffix }: the pocket that confirming creates while pocketId is NULL.
    proposedPocket TEXT,
    direction TEXT NOT NULL CHECK (direction IN ('out', 'in', 'transfer')),
    amountSatang INTEGER CHECK (amountSatang BETWEEN 1 AND 1000000000),
    -- Leaves pocketId on top of amountSatang when direction is 'out' or 'transfer'.
    feeSatang INTEGER NOT NULL DEFAULT 0 CHECK (feeSatang >= 0),
    occurredAt INTEGER,
    counterparty TEXT NOT NULL DEFAULT '',
    categoryId TEXT NOT NULL DEFAULT 'other' REFERENCES categories (id),
    taxTag TEXT CHECK (taxTag IN ('fund', 'lifeIns', 'healthIns', 'donation')),
    note TEXT NOT NULL DEFAULT '',
    -- Refunds, repayments and adjustments move balances but are never income.
    purpose TEXT NOT NULL DEFAULT 'general' CHECK (purpose IN ('general', 'refund', 'repayment', 'adjustment')),
    source TEXT NOT NULL CHECK (source IN ('slip', 'sms', 'voice', 'manual', 'share', 'payday')),
    status TEXT NOT NULL CHECK (status IN ('pending', 'confirmed', 'archived')),
    -- 1 for history that onboarding archived without review. It never moves a balance.
    isUnreviewed INTEGER NOT NULL DEFAULT 0,
    slipId TEXT REFERENCES slips (id),
    createdAt INTEGER NOT NULL,
    CHECK (status = 'pending' OR (amountSatang IS NOT NULL AND occurredAt IS NOT NULL)),
    CHECK (status = 'pending' OR isUnreviewed = 1 OR pocketId IS NOT NULL),
    CHECK (status = 'pending' OR (direction = 'transfer') = (toPocketId IS NOT NULL))
) STRICT;

CREATE INDEX transactions_by_status ON transactions (status, occurredAt);
CREATE INDEX transactions_by_time ON transactions (occurredAt);

CREATE TABLE slips (
    id TEXT PRIMARY KEY,
    -- The photo library's id, for a slip that a scan found.
    assetId TEXT,
    -- The name of the app's own copy, for a slip that was picked or shared.
    fileName TEXT,
    imageHash TEXT,
    qrRef TEXT,
    bankCode TEXT,
    -- JSON: the reading as the reader returned it.
    parsed TEXT NOT NULL,
    readState TEXT NOT NULL CHECK (readState IN ('read', 'partial', 'failed')),
    createdAt INTEGER NOT NULL
) STRICT;
`;
