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

-- The printed forms under which a pocket's account has been confirmed, and the user's PromptPay ID.
CREATE TABLE pocketAliases (
    id TEXT PRIMARY KEY,
    pocketId TEXT NOT NULL REFERENCES pockets (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('account', 'card', 'wallet', 'proxy')),
    bankCode TEXT,
    -- Digits, with "x" for each hidden one.
    mask TEXT NOT NULL,
    isPromptPayId INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX pocketAliases_by_pocket ON pocketAliases (pocketId);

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
    -- The same for toPocketId.
    proposedToPocket TEXT,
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
    -- The best read among the payment's slips.
    slipId TEXT REFERENCES slips (id),
    -- JSON array of the columns that the user set. Later evidence never changes them.
    lockedFields TEXT NOT NULL DEFAULT '[]',
    -- JSON array of 'amount', 'date', 'counterparty' and 'pocket': what the reader could not verify.
    doubtfulFields TEXT NOT NULL DEFAULT '[]',
    createdAt INTEGER NOT NULL,
    CHECK (status = 'pending' OR (amountSatang IS NOT NULL AND occurredAt IS NOT NULL)),
    CHECK (status = 'pending' OR isUnreviewed = 1 OR pocketId IS NOT NULL),
    CHECK (status = 'pending' OR isUnreviewed = 1 OR (direction = 'transfer') = (toPocketId IS NOT NULL))
) STRICT;

CREATE INDEX transactions_by_status ON transactions (status, occurredAt);
CREATE INDEX transactions_by_amount ON transactions (amountSatang, occurredAt);
CREATE INDEX transactions_by_pocket ON transactions (pocketId, occurredAt);
CREATE INDEX transactions_by_toPocket ON transactions (toPocketId, occurredAt);
CREATE INDEX transactions_by_slip ON transactions (slipId);
-- Serves every time-range query, and covers flowQueries.js, so that totals never read the table itself.
CREATE INDEX transactions_for_flows
    ON transactions (occurredAt, status, direction, purpose, pocketId, toPocketId, categoryId, amountSatang, feeSatang);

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

CREATE INDEX slips_by_hash ON slips (imageHash);

-- Tombstones. The id is that of the deleted transaction.
CREATE TABLE deletedPayments (
    id TEXT PRIMARY KEY,
    pocketId TEXT REFERENCES pockets (id) ON DELETE SET NULL,
    toPocketId TEXT REFERENCES pockets (id) ON DELETE SET NULL,
    -- JSON: the transaction's other columns.
    snapshot TEXT NOT NULL,
    -- JSON: the rows that referred to the transaction, such as a bill's tick.
    links TEXT NOT NULL DEFAULT '[]'
) STRICT;

CREATE INDEX deletedPayments_by_pocket ON deletedPayments (pocketId);
CREATE INDEX deletedPayments_by_toPocket ON deletedPayments (toPocketId);

-- One row for each imported slip or alert. Matching uses these original values, which no edit changes.
CREATE TABLE evidence (
    id TEXT PRIMARY KEY,
    transactionId TEXT REFERENCES transactions (id),
    deletedPaymentId TEXT REFERENCES deletedPayments (id),
    source TEXT NOT NULL CHECK (source IN ('slip', 'share', 'sms')),
    slipId TEXT REFERENCES slips (id),
    alertText TEXT,
    -- JSON: the alert as the parser returned it.
    parsedAlert TEXT,
    occurredAt INTEGER,
    -- The QR reference, or else the printed one, with look-alike characters folded.
    referenceKey TEXT,
    payeeMask TEXT,
    -- Set on a discarded copy, which belongs to the same payment as its original.
    duplicateReason TEXT,
    -- 1 once a discarded copy has left the review queue.
    isDismissed INTEGER NOT NULL DEFAULT 0,
    -- 1 when the user chose the payment that this row belongs to. No import moves it.
    isPinned INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    CHECK ((transactionId IS NULL) != (deletedPaymentId IS NULL)),
    CHECK ((slipId IS NULL) != (alertText IS NULL))
) STRICT;

CREATE INDEX evidence_by_transaction ON evidence (transactionId);
CREATE INDEX evidence_by_deletedPayment ON evidence (deletedPaymentId) WHERE deletedPaymentId IS NOT NULL;
CREATE INDEX evidence_by_slip ON evidence (slipId);
CREATE INDEX evidence_by_time ON evidence (occurredAt);
CREATE INDEX evidence_by_reference ON evidence (referenceKey);
CREATE INDEX evidence_by_alertText ON evidence (alertText) WHERE alertText IS NOT NULL;
CREATE INDEX evidence_by_payee ON evidence (payeeMask, occurredAt);
CREATE INDEX evidence_duplicates ON evidence (createdAt, isDismissed) WHERE duplicateReason IS NOT NULL;

-- An open "Same payment?" question on the card of transactionId.
CREATE TABLE samePaymentQuestions (
    transactionId TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
    otherTransactionId TEXT REFERENCES transactions (id) ON DELETE CASCADE,
    -- Set when the question is whether otherTransactionId, or else transactionId, is the purchase that this plan pays.
    planId TEXT REFERENCES plans (id) ON DELETE CASCADE,
    reason TEXT NOT NULL,
    CHECK (otherTransactionId IS NOT NULL OR planId IS NOT NULL)
) STRICT;

CREATE INDEX samePaymentQuestions_by_transaction ON samePaymentQuestions (transactionId);
CREATE INDEX samePaymentQuestions_by_other ON samePaymentQuestions (otherTransactionId);
CREATE INDEX samePaymentQuestions_by_plan ON samePaymentQuestions (planId);

-- The category that the user last chose for a counterparty.
CREATE TABLE learnedCategories (
    counterpartyKey TEXT PRIMARY KEY,
    categoryId TEXT NOT NULL REFERENCES categories (id)
) STRICT;
`;
