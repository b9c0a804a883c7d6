import { scryptAsync } from '@noble/hashes/scrypt.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDatabase } from '../../database/createDatabase';
import { crypto } from '../../device/crypto';
import { locale } from '../../device/system';
import { createReaderClient } from '../../reader/host/createReaderClient';
import { createSettings } from '../../services/createSettings';
import { showPhoneMessage } from '../controls/PhoneMessage';
import { appState } from '../standIns/appState';
import { authenticator } from '../standIns/authenticator';
import { browserBackupStore } from '../standIns/browserBackupStore';
import { BrowserDatePicker } from '../standIns/BrowserDatePicker';
import { browserFiles, browserPrinter } from '../standIns/browserFiles';
import { clock } from '../standIns/clock';
import { imagePicker } from '../standIns/imagePicker';
import { images } from '../standIns/images';
import { links } from '../standIns/links';
import { mail } from '../standIns/mail';
import { usePhoneState } from '../standIns/phoneState';
import { photoLibrary } from '../standIns/photoLibrary';
import { reminders } from '../standIns/reminders';
import { assistant, entitlements } from '../standIns/remoteServices';
import { shares } from '../standIns/shares';
import { speech } from '../standIns/speech';
import { widgets } from '../standIns/widgets';
import { openWorkerPage } from './openWorkerPage';
import { singleTabDriver } from './singleTabDriver';

/** The real database and reader, with a stand-in for everything that needs a phone. */
export const browserServices = {
    database: createDatabase(singleTabDriver),
    settings: createSettings(AsyncStorage),
    reader: createReaderClient(openWorkerPage),
    secureStorage: AsyncStorage,
    crypto,
    scrypt: scryptAsync,
    appState,
    authenticator,
    mail,
    DatePicker: BrowserDatePicker,
    clock,
    locale: { getLanguageCode: () => usePhoneState.getState().languageCode || locale.getLanguageCode() },
    network: { isConnected: async () => usePhoneState.getState().isOnline },
    screenPrivacy: { setEnabled: async () => {} },
    systemSettings: { open: async () => showPhoneMessage('Change permissions with the controls beside the phone.') },
    files: browserFiles,
    printer: browserPrinter,
    imagePicker,
    images,
    links,
    photoLibrary,
    shares,
    speech,
    widgets,
    assistant,
    backupStore: browserBackupStore,
    entitlements,
    reminders,
};
