export const COMMITMENT_TABLES = `
CREATE TABLE incomeSources (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('salary', 'recurring', 'shopSales')),
    name TEXT NOT NULL,
    -- Per payment.
    expectedSatang INTEGER CHECK (expectedSatang > 0),
    -- JSON: days of the month.
    payDays TEXT NOT NULL DEFAULT '[]' CHECK (json_array_length(payDays) <= 4),
    usesPreviousWorkingDay INTEGER NOT NULL DEFAULT 0,
    pocketId TEXT REFERENCES pockets (id) ON DELETE SET NULL,
    counterparty TEXT,
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX incomeSources_by_pocket ON incomeSources (pocketId);

CREATE TABLE paydayOverrides (
    scheduledDate TEXT PRIMARY KEY,
    actualDate TEXT NOT NULL
) STRICT;

-- The cycles for which the rollover has run. Cycle dates themselves are derived from the paydays.
CREATE TABLE rollovers (
    cycleStartDate TEXT PRIMARY KEY
) STRICT;

CREATE TABLE bills (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    amountSatang INTEGER NOT NULL CHECK (amountSatang BETWEEN 1 AND 1000000000),
    dueDay INTEGER NOT NULL CHECK (dueDay BETWEEN 1 AND 31),
    -- "YYYY-MM". Earlier months count as paid.
    firstDueMonth TEXT NOT NULL,
    -- The paying pocket.
    pocketId TEXT REFERENCES pockets (id) ON DELETE SET NULL,
    -- Set for a statement: the card or pay-later pocket whose debt the bill pays.
    cardPocketId TEXT REFERENCES pockets (id) ON DELETE CASCADE,
    counterparty TEXT NOT NULL DEFAULT '',
    -- NULL: no reminder.
    remindDaysBefore INTEGER DEFAULT 1 CHECK (remindDaysBefore >= 0),
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX bills_by_pocket ON bills (pocketId);
CREATE INDEX bills_by_card ON bills (cardPocketId);

CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    -- Per instalment.
    amountSatang INTEGER NOT NULL CHECK (amountSatang BETWEEN 1 AND 1000000000),
    -- The last instalment, when it differs because the price does not divide evenly.
    finalAmountSatang INTEGER CHECK (finalAmountSatang > 0),
    totalCount INTEGER NOT NULL CHECK (totalCount >= 1),
    -- Instalments paid before firstDueMonth. Later ones are rows of ticks.
    initialPaidCount INTEGER NOT NULL DEFAULT 0 CHECK (initialPaidCount BETWEEN 0 AND totalCount),
    dueDay INTEGER NOT NULL CHECK (dueDay BETWEEN 1 AND 31),
    firstDueMonth TEXT NOT NULL,
    -- The card, pay-later or other pocket that holds the plan.
    pocketId TEXT REFERENCES pockets (id) ON DELETE SET NULL,
    -- The pocket that each instalment debits.
    payingPocketId TEXT REFERENCES pockets (id) ON DELETE SET NULL,
    counterparty TEXT NOT NULL DEFAULT '',
    remindDaysBefore INTEGER DEFAULT 1 CHECK (remindDaysBefore >= 0),
    -- Set while the plan is inactive: the pending transaction that is its first instalment.
    proposedByTransactionId TEXT REFERENCES transactions (id) ON DELETE CASCADE,
    -- 0 for a plan from a phrase, until an answer has settled whether a typed amount owed includes its principal.
    isDebtReconciled INTEGER NOT NULL DEFAULT 1,
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX plans_by_pocket ON plans (pocketId);
CREATE INDEX plans_by_paying_pocket ON plans (payingPocketId);
CREATE INDEX plans_by_proposal ON plans (proposedByTransactionId);

-- A line of the salary split. It repeats in every cycle that starts on its payday.
CREATE TABLE allocations (
    id TEXT PRIMARY KEY,
    payDay INTEGER NOT NULL CHECK (payDay BETWEEN 1 AND 31),
    amountSatang INTEGER NOT NULL CHECK (amountSatang BETWEEN 1 AND 1000000000),
    fromPocketId TEXT REFERENCES pockets (id) ON DELETE SET NULL,
    toPocketId TEXT NOT NULL REFERENCES pockets (id) ON DELETE CASCADE,
    createdAt INTEGER NOT NULL
) STRICT;

CREATE INDEX allocations_by_source ON allocations (fromPocketId);
CREATE INDEX allocations_by_destination ON allocations (toPocketId);

-- Settles one due date of a bill, a plan or an allocation.
CREATE TABLE ticks (
    id TEXT PRIMARY KEY,
    billId TEXT REFERENCES bills (id) ON DELETE CASCADE,
    planId TEXT REFERENCES plans (id) ON DELETE CASCADE,
    allocationId TEXT REFERENCES allocations (id) ON DELETE CASCADE,
    dueDate TEXT NOT NULL,
    -- 'activated' links the first instalment of a plan that its transaction proposed.
    method TEXT NOT NULL CHECK (method IN ('linked', 'recorded', 'activated', 'inBalance', 'skipped')),
    transactionId TEXT REFERENCES transactions (id) ON DELETE CASCADE,
    -- The charge that the tick added to a card or pay-later pocket, to offset a payment of unrecorded debt.
    chargeTransactionId TEXT REFERENCES transactions (id) ON DELETE SET NULL,
    -- Set when linking converted an expense to a transfer: the category to restore on untick.
    expenseCategoryId TEXT REFERENCES categories (id),
    createdAt INTEGER NOT NULL,
    CHECK ((billId IS NOT NULL) + (planId IS NOT NULL) + (allocationId IS NOT NULL) = 1),
    CHECK ((transactionId IS NULL) = (method IN ('inBalance', 'skipped'))),
    UNIQUE (billId, dueDate),
    UNIQUE (planId, dueDate),
    UNIQUE (allocationId, dueDate)
) STRICT;

CREATE INDEX ticks_by_transaction ON ticks (transactionId);
CREATE INDEX ticks_by_charge ON ticks (chargeTransactionId);

-- A pending transaction moves no balance, so undoing a confirmation must also undo its tick.
CREATE TRIGGER untick_on_undone_confirmation AFTER UPDATE OF status ON transactions WHEN NEW.status = 'pending'
BEGIN
    UPDATE plans SET proposedByTransactionId = NEW.id
        WHERE id IN (SELECT planId FROM ticks WHERE transactionId = NEW.id AND method = 'activated');
    DELETE FROM transactions WHERE id IN (SELECT chargeTransactionId FROM ticks WHERE transactionId = NEW.id);
    DELETE FROM ticks WHERE transactionId = NEW.id;
END;

-- A tick's charge is the part of its payment above the recorded debt, so it changes with the payment's amount.
CREATE TRIGGER adjust_charge_on_changed_payment AFTER UPDATE OF amountSatang ON transactions
BEGIN
    DELETE FROM transactions WHERE id IN (SELECT chargeTransactionId FROM ticks WHERE transactionId = NEW.id)
        AND source = 'manual' AND amountSatang <= OLD.amountSatang - NEW.amountSatang;
    UPDATE transactions SET amountSatang = amountSatang + NEW.amountSatang - OLD.amountSatang
        WHERE id IN (SELECT chargeTransactionId FROM ticks WHERE transactionId = NEW.id) AND source = 'manual';
END;

-- Transactions that the user rejected as a suggested payment.
CREATE TABLE rejectedMatches (
    transactionId TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE
) STRICT;

CREATE INDEX rejectedMatches_by_transaction ON rejectedMatches (transactionId);

-- Covering indexes: deriving a balance reads no row of transactions.
CREATE INDEX transactions_for_source_balance
    ON transactions (pocketId, occurredAt, direction, amountSatang, feeSatang, status, isUnreviewed)
    WHERE status != 'pending' AND isUnreviewed = 0;
CREATE INDEX transactions_for_destination_balance
    ON transactions (toPocketId, occurredAt, amountSatang, status, isUnreviewed)
    WHERE status != 'pending' AND isUnreviewed = 0 AND toPocketId IS NOT NULL;
`;
