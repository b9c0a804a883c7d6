import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'slipjai.db';

export const sqliteDriver = {
    open: () => openDatabaseAsync(DATABASE_NAME),
    remove: () => deleteDatabaseAsync(DATABASE_NAME),
};
