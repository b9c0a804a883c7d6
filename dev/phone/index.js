import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from '../../App';
import { createDatabase } from '../../database/createDatabase';
import { createDeviceServices } from '../../device';
import { registerWidgetTask } from '../../device/intake/widgets';
import { sqliteDriver } from '../../device/sqliteDriver';
import { createSettings } from '../../services/createSettings';
import { createLocalAssistant } from '../standIns/createLocalAssistant';
import { createLocalEntitlements } from '../standIns/createLocalEntitlements';
import { directoryBackupStore } from './directoryBackupStore';
import { addReminderLinks, notificationReminders } from './notificationReminders';

const deviceServices = createDeviceServices();

const services = {
    ...deviceServices,
    database: createDatabase(sqliteDriver),
    settings: createSettings(AsyncStorage),
    assistant: createLocalAssistant(),
    backupStore: directoryBackupStore,
    entitlements: createLocalEntitlements({ storage: AsyncStorage, clock: deviceServices.clock }),
    reminders: notificationReminders,
    links: addReminderLinks(deviceServices.links),
};

registerWidgetTask();
registerRootComponent(() => <App services={services} />);
