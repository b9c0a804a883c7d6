import { createMemoryDriver } from '../../dev/node/createMemoryDriver';

/**
 * An in-memory driver that can fail one write. After `failAtWrite(index)`, the statement with that zero-based index
 * (BEGIN and COMMIT count, ROLLBACK does not) rejects without running. `hasFailed()` tells whether it was reached.
 */
export function createFaultyDriver() {
    const memoryDriver = createMemoryDriver();
    let remainingWriteCount = Infinity;
    let failureMessage = '';
    let hasFailed = false;

    function injectFault(executeStatement) {
        return async (statement, params) => {
            if (statement !== 'ROLLBACK') {
                if (remainingWriteCount === 0) {
                    remainingWriteCount = Infinity;
                    hasFailed = true;
                    throw new Error(failureMessage);
                }
                remainingWriteCount -= 1;
            }
            return executeStatement(statement, params);
        };
    }

    return {
        async open() {
            const connection = await memoryDriver.open();
            return {
                ...connection,
                execAsync: injectFault(connection.execAsync),
                runAsync: injectFault(connection.runAsync),
            };
        },
        remove: memoryDriver.remove,
        failAtWrite(writeIndex, message = 'Injected write failure') {
            remainingWriteCount = writeIndex;
            failureMessage = message;
            hasFailed = false;
        },
        hasFailed: () => hasFailed,
    };
}
