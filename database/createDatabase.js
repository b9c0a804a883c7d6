import { createEmitter } from '../utils/createEmitter';
import { createTaskQueue } from '../utils/createTaskQueue';
import { translateDatabaseError } from './databaseErrors';
import { applyMigrations } from './migrations';

// The 2 MB default is smaller than the search index of a large ledger, so each search would read the file again.
const PAGE_CACHE_KIB = 32_000;
// A rebuild changes every page twice. While they fit in the cache, each is written once.
const REBUILD_PAGE_CACHE_KIB = 128_000;
// Four times the default. A backup, a restore and a first search make several file operations for each page.
const PAGE_BYTE_COUNT = 16_384;

function createSqlHandle(connection) {
    return {
        exec: (script) => connection.execAsync(script),
        run: (statement, params = []) => connection.runAsync(statement, params),
        getAll: (statement, params = []) => connection.getAllAsync(statement, params),
        getFirst: (statement, params = []) => connection.getFirstAsync(statement, params),
    };
}

/**
 * The ledger database. `driver.open()` resolves to an expo-sqlite connection and `driver.remove()` deletes its file.
 *
 * All work passes through one queue, because overlapping transactions on one connection roll each other back.
 * A task receives the `sql` handle and must not call `read` or `write` itself: that would deadlock the queue.
 */
export function createDatabase(driver) {
    const enqueue = createTaskQueue();
    const changeEmitter = createEmitter();
    let connection = null;
    let sql = null;

    async function runExclusively(task) {
        try {
            return await enqueue(task);
        } catch (error) {
            throw translateDatabaseError(error);
        }
    }

    async function runInTransaction(task) {
        await sql.exec('BEGIN IMMEDIATE');
        try {
            const result = await task(sql);
            await sql.exec('COMMIT');
            return result;
        } catch (error) {
            // SQLite has already rolled back after some errors, such as SQLITE_FULL.
            if (await connection.isInTransactionAsync()) {
                await sql.exec('ROLLBACK');
            }
            throw error;
        }
    }

    async function connect() {
        connection ??= await driver.open();
        sql = createSqlHandle(connection);
        await sql.exec(`PRAGMA page_size = ${PAGE_BYTE_COUNT}; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
        await sql.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
        await runInTransaction(applyMigrations);
    }

    return {
        open: () => runExclusively(connect),

        read: (task) => runExclusively(() => task(sql)),

        /** Runs `task` in one transaction. Pass `notify: false` for bookkeeping that no screen displays. */
        async write(task, { notify = true } = {}) {
            const result = await runExclusively(() => runInTransaction(task));
            if (notify) {
                changeEmitter.emit();
            }
            return result;
        },

        /**
         * Like `write`, but with foreign keys unenforced, for a task that replaces tables and checks the keys itself.
         */
        async rebuild(task) {
            await runExclusively(async () => {
                // SQLite ignores the foreign_keys pragma inside a transaction.
                await sql.exec(`PRAGMA foreign_keys = OFF; PRAGMA cache_size = -${REBUILD_PAGE_CACHE_KIB}`);
                try {
                    await runInTransaction(task);
                } finally {
                    await sql.exec(`PRAGMA foreign_keys = ON; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
                }
            });
            changeEmitter.emit();
        },

        /** Deletes the database file and creates an empty one. */
        async erase() {
            await runExclusively(async () => {
                await connection?.closeAsync();
                connection = null;
                await driver.remove();
                await connect();
            });
            changeEmitter.emit();
        },

        /** Calls the listener after each committed write. */
        subscribe: changeEmitter.subscribe,
    };
}
