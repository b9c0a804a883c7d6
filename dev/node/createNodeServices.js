import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { createDatabase } from '../../database/createDatabase';
import { createSettings } from '../../services/createSettings';
import { createMemoryStorage } from '../standIns/createMemoryStorage';
import { createMemoryDriver } from './createMemoryDriver';

/** The core services on an empty in-memory ledger, opened and ready. `overrides` adds or replaces services. */
export async function createNodeServices(overrides = {}) {
    const services = {
        database: createDatabase(createMemoryDriver()),
        settings: createSettings(createMemoryStorage()),
        secureStorage: createMemoryStorage(),
        clock: { now: () => Date.now() },
        locale: { getLanguageCode: () => 'en' },
        network: { isConnected: async () => true },
        crypto: {
            createId: () => randomUUID(),
            getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
            hashSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
        },
        scrypt: scryptAsync,
        ...overrides,
    };
    await Promise.all([services.database.open(), services.settings.load()]);
    return services;
}
