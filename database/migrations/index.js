import { AppError } from '../../rules/AppError';
import { COMMITMENT_TABLES } from './v1/commitments';
import { INCOME_TABLES } from './v1/income';
import { INTAKE_TABLES } from './v1/intake';
import { LEDGER_TABLES } from './v1/ledger';
import { SCAN_TABLES } from './v1/scan';
import { SPLIT_TABLES } from './v1/splits';

/** MIGRATIONS[n] upgrades schema version n to n + 1. Append only: a released script never changes. */
export const MIGRATIONS = [
    [LEDGER_TABLES, COMMITMENT_TABLES, INCOME_TABLES, SPLIT_TABLES, SCAN_TABLES, INTAKE_TABLES].join('\n'),
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Must run inside a transaction, so that an interrupted upgrade leaves the previous version intact. */
export async function applyMigrations(sql) {
    const { user_version: storedVersion } = await sql.getFirst('PRAGMA user_version');
    if (storedVersion > SCHEMA_VERSION) {
        throw new AppError(
            'errors.databaseNewer',
            `Stored schema version ${storedVersion} is above the supported version ${SCHEMA_VERSION}`,
        );
    }
    for (let version = storedVersion; version < SCHEMA_VERSION; version += 1) {
        await sql.exec(MIGRATIONS[version]);
        await sql.exec(`PRAGMA user_version = ${version + 1}`);
    }
}
