export const INCOME_TABLES = `
-- One row for each payday that has been handled, so that its card is created once.
CREATE TABLE expectedSalaries (
    id TEXT PRIMARY KEY,
    incomeSourceId TEXT NOT NULL REFERENCES incomeSources (id) ON DELETE CASCADE,
    scheduledDate TEXT NOT NULL,
    -- The payday card, or the real deposit that replaced it. NULL once that was deleted.
    transactionId TEXT REFERENCES transactions (id) ON DELETE SET NULL,
    UNIQUE (incomeSourceId, scheduledDate)
) STRICT;

CREATE INDEX expectedSalaries_by_transaction ON expectedSalaries (transactionId);
CREATE INDEX transactions_payday_cards ON transactions (occurredAt) WHERE source = 'payday';
`;
