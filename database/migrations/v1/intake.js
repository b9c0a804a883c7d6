export const INTAKE_TABLES = `
-- Shared slips and alerts that have arrived and are not imported yet.
CREATE TABLE inboxItems (
    id TEXT PRIMARY KEY,
    alertText TEXT,
    -- The name of the app's own copy of a shared image.
    fileName TEXT,
    receivedAt INTEGER NOT NULL,
    CHECK ((alertText IS NULL) != (fileName IS NULL))
) STRICT;
`;
