export const SCAN_TABLES = `
-- Photos that a scan has read. Nothing else is stored for a photo that is not a slip.
CREATE TABLE seenPhotos (
    assetId TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

-- Photos whose read has started but not succeeded.
CREATE TABLE deferredPhotos (
    assetId TEXT PRIMARY KEY,
    attemptCount INTEGER NOT NULL,
    retryAt INTEGER NOT NULL,
    -- NULL until an attempt has ended with an error.
    reason TEXT CHECK (reason IN ('inCloud', 'tooLarge', 'unreadable')),
    -- The last error's technical message, for diagnosis. No screen shows it.
    errorMessage TEXT,
    isDismissed INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

-- The next scan covers at least the photos saved since startAt.
CREATE TABLE scanWindow (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    startAt INTEGER NOT NULL
) STRICT;

CREATE INDEX slips_by_file_name ON slips (fileName) WHERE fileName IS NOT NULL;
`;
