import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from './App';
import { createDatabase } from './database/createDatabase';
import { createDeviceServices } from './device';
import { registerWidgetTask } from './device/intake/widgets';
import { sqliteDriver } from './device/sqliteDriver';
import { createSettings } from './services/createSettings';

const services = {
    ...createDeviceServices(),
    database: createDatabase(sqliteDriver),
    settings: createSettings(AsyncStorage),
};

registerWidgetTask();
registerRootComponent(() => <App services={services} />);
