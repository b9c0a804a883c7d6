import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { authenticator } from './authenticator';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { createExportServices } from './exportServices';
import { createIntakeServices } from './intakeServices';
import { mail } from './mail';
import { createNetwork } from './network';
import { createScanServices } from './scanServices';
import { screenPrivacy } from './screenPrivacy';
import { appState, clock, locale, systemSettings } from './system';

const secureStorage = {
    getItem: (key) => getItemAsync(key),
    setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
    removeItem: (key) => deleteItemAsync(key),
};

/** Every service that a native module provides. The entry point adds the database and the settings. */
export function createDeviceServices() {
    return {
        appState,
        authenticator,
        clock,
        crypto,
        DatePicker,
        locale,
        mail,
        network: createNetwork(),
        screenPrivacy,
        secureStorage,
        systemSettings,
        ...createScanServices(),
        ...createIntakeServices(),
        ...createExportServices(),
    };
}
