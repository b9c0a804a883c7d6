import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from './App';
import { createDatabase } from './database/createDatabase';
import { createDeviceServices } from './device';
import { sqliteDriver } from './device/sqliteDriver';
import { createSettings } from './services/createSettings';

const services = {
    ...createDeviceServices(),
    database: createDatabase(sqliteDriver),
    settings: createSettings(AsyncStorage),
};

registerRootComponent(() => <App services={services} />);
