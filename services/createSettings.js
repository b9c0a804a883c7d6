import { DEFAULT_SETTINGS } from '../config/defaultSettings';
import { AppError } from '../rules/AppError';
import { createEmitter } from '../utils/createEmitter';
import { createTaskQueue } from '../utils/createTaskQueue';

export const SETTINGS_STORAGE_KEY = 'slipjai.settings.v1';

/** Settings kept as one JSON value in `storage` (AsyncStorage). `get` returns null until `load` has succeeded. */
export function createSettings(storage) {
    const enqueue = createTaskQueue();
    const changeEmitter = createEmitter();
    let currentSettings = null;

    function publishSettings(settings) {
        currentSettings = settings;
        changeEmitter.emit(settings);
    }

    async function readStoredSettings() {
        try {
            return JSON.parse((await storage.getItem(SETTINGS_STORAGE_KEY)) ?? '{}');
        } catch (error) {
            throw new AppError('errors.settingsUnreadable', `Cannot read ${SETTINGS_STORAGE_KEY}`, { cause: error });
        }
    }

    async function storeSettings(settings) {
        await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
        publishSettings(settings);
    }

    return {
        load: () => enqueue(async () => publishSettings({ ...DEFAULT_SETTINGS, ...(await readStoredSettings()) })),
        get: () => currentSettings,
        update: (changes) => enqueue(() => storeSettings({ ...currentSettings, ...changes })),
        reset: (overrides) => enqueue(() => storeSettings({ ...DEFAULT_SETTINGS, ...overrides })),
        subscribe: changeEmitter.subscribe,
    };
}
