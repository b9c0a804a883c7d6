import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDatabase } from '../../database/createDatabase';
import { crypto } from '../../device/crypto';
import { locale } from '../../device/system';
import { createSettings } from '../../services/createSettings';
import { showPhoneMessage } from '../controls/PhoneMessage';
import { appState } from '../standIns/appState';
import { authenticator } from '../standIns/authenticator';
import { BrowserDatePicker } from '../standIns/BrowserDatePicker';
import { clock } from '../standIns/clock';
import { mail } from '../standIns/mail';
import { usePhoneState } from '../standIns/phoneState';
import { budgetStandIns } from './budgetStandIns';
import { exportStandIns } from './exportStandIns';
import { incomeStandIns } from './incomeStandIns';
import { intakeStandIns } from './intakeStandIns';
import { scanStandIns } from './scanStandIns';
import { singleTabDriver } from './singleTabDriver';

export const FEATURE_STAND_INS = [scanStandIns, budgetStandIns, incomeStandIns, intakeStandIns, exportStandIns];

/** The real database and reader, with a stand-in for everything that needs a phone. */
export const browserServices = {
    database: createDatabase(singleTabDriver),
    settings: createSettings(AsyncStorage),
    secureStorage: AsyncStorage,
    crypto,
    appState,
    authenticator,
    mail,
    DatePicker: BrowserDatePicker,
    clock,
    locale: { getLanguageCode: () => usePhoneState.getState().languageCode || locale.getLanguageCode() },
    network: { isConnected: async () => usePhoneState.getState().isOnline },
    screenPrivacy: { setEnabled: async () => {} },
    systemSettings: { open: async () => showPhoneMessage('Change permissions with the controls beside the phone.') },
    ...Object.assign({}, ...FEATURE_STAND_INS.map((standIns) => standIns.services)),
};
