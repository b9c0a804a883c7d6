import HistoryScreen from '../../screens/HistoryScreen';
import HomeScreen from '../../screens/HomeScreen';
import MoreScreen from '../../screens/MoreScreen';
import PocketsScreen from '../../screens/PocketsScreen';
import PrivacyScreen from '../../screens/PrivacyScreen';
import ReviewScreen from '../../screens/ReviewScreen';
import SettingsScreen from '../../screens/SettingsScreen';
import { BUDGET_ROUTES } from './budgetRoutes';
import { EXPORT_ROUTES } from './exportRoutes';
import { INCOME_ROUTES } from './incomeRoutes';
import { INTAKE_ROUTES } from './intakeRoutes';
import { REVIEW_ROUTES } from './reviewRoutes';

export const TAB_ROUTES = {
    Home: HomeScreen,
    History: HistoryScreen,
    Review: ReviewScreen,
    Pockets: PocketsScreen,
    More: MoreScreen,
};

export const STACK_ROUTES = {
    ...REVIEW_ROUTES,
    ...BUDGET_ROUTES,
    ...INCOME_ROUTES,
    ...INTAKE_ROUTES,
    ...EXPORT_ROUTES,
    Settings: SettingsScreen,
    Privacy: PrivacyScreen,
};
