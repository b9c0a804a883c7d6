import initSqlJs from 'sql.js';

function createConnection(database) {
    function selectRows(statement, params) {
        const preparedStatement = database.prepare(statement, params);
        try {
            const rows = [];
            while (preparedStatement.step()) {
                rows.push(preparedStatement.getAsObject());
            }
            return rows;
        } finally {
            preparedStatement.free();
        }
    }

    let isInTransaction = false;

    return {
        async execAsync(script) {
            database.exec(script);
            if (/^(BEGIN IMMEDIATE|COMMIT|ROLLBACK)$/.test(script)) {
                isInTransaction = script === 'BEGIN IMMEDIATE';
            }
        },
        async runAsync(statement, params) {
            database.run(statement, params);
            return { changes: database.getRowsModified() };
        },
        getAllAsync: async (statement, params) => selectRows(statement, params),
        getFirstAsync: async (statement, params) => selectRows(statement, params)[0] ?? null,
        isInTransactionAsync: async () => isInTransaction,
        closeAsync: async () => database.close(),
    };
}

/** An in-memory database driver for Node: sql.js behind the part of expo-sqlite's API that the app uses. */
export function createMemoryDriver(initialFileBytes = undefined) {
    let fileBytes = initialFileBytes;

    return {
        async open() {
            const { Database } = await initSqlJs();
            return createConnection(new Database(fileBytes));
        },
        async remove() {
            fileBytes = undefined;
        },
    };
}
