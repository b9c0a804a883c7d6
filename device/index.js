import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { authenticator } from './authenticator';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './intake/links';
import { shares } from './intake/shares';
import { speech } from './intake/speech';
import { widgets } from './intake/widgets';
import { mail } from './mail';
import { createNetwork } from './network';
import { printer } from './printer';
import { createImages } from './scan/createImages';
import { createWebViewReader } from './scan/createWebViewReader';
import { imagePicker } from './scan/imagePicker';
import { photoLibrary } from './scan/photoLibrary';
import { screenPrivacy } from './screenPrivacy';
import { createWebViewScrypt } from './scrypt/createWebViewScrypt';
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
        files,
        imagePicker,
        images: createImages(),
        links,
        photoLibrary,
        printer,
        shares,
        speech,
        widgets,
        ...createWebViewReader(),
        ...createWebViewScrypt(),
    };
}
