import AddScreen from '../screens/AddScreen';
import AllocationFormScreen from '../screens/AllocationFormScreen';
import AssistantScreen from '../screens/AssistantScreen';
import BackupScreen from '../screens/BackupScreen';
import BalanceFormScreen from '../screens/BalanceFormScreen';
import BillFormScreen from '../screens/BillFormScreen';
import BillsScreen from '../screens/BillsScreen';
import BreakdownScreen from '../screens/BreakdownScreen';
import BusinessScreen from '../screens/BusinessScreen';
import DuePaymentScreen from '../screens/DuePaymentScreen';
import DuplicatePairScreen from '../screens/DuplicatePairScreen';
import DuplicatesScreen from '../screens/DuplicatesScreen';
import GuideScreen from '../screens/GuideScreen';
import GuidesScreen from '../screens/GuidesScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import IncomeFormScreen from '../screens/IncomeFormScreen';
import IncomeScreen from '../screens/IncomeScreen';
import MoreScreen from '../screens/MoreScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PasteAlertScreen from '../screens/PasteAlertScreen';
import PlanFormScreen from '../screens/PlanFormScreen';
import PocketDeletionScreen from '../screens/PocketDeletionScreen';
import PocketDetailScreen from '../screens/PocketDetailScreen';
import PocketFormScreen from '../screens/PocketFormScreen';
import PocketsScreen from '../screens/PocketsScreen';
import PremiumScreen from '../screens/PremiumScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import PromptPayScreen from '../screens/PromptPayScreen';
import ReviewScreen from '../screens/ReviewScreen';
import SalarySplitScreen from '../screens/SalarySplitScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SplitDetailScreen from '../screens/SplitDetailScreen';
import SplitFormScreen from '../screens/SplitFormScreen';
import SplitsScreen from '../screens/SplitsScreen';
import StatsScreen from '../screens/StatsScreen';
import TaxScreen from '../screens/TaxScreen';
import TransactionFormScreen from '../screens/TransactionFormScreen';

export const TAB_ROUTES = {
    Home: HomeScreen,
    History: HistoryScreen,
    Review: ReviewScreen,
    Pockets: PocketsScreen,
    More: MoreScreen,
};

/** The browser tests open every route listed here to check hidden amounts, the lock and accessibility. */
export const STACK_ROUTES = {
    TransactionForm: TransactionFormScreen,
    Duplicates: DuplicatesScreen,
    DuplicatePair: DuplicatePairScreen,
    Add: AddScreen,
    PasteAlert: PasteAlertScreen,
    Guides: GuidesScreen,
    Guide: GuideScreen,
    Breakdown: BreakdownScreen,
    PocketDetail: PocketDetailScreen,
    PocketForm: PocketFormScreen,
    PocketDeletion: PocketDeletionScreen,
    BalanceForm: BalanceFormScreen,
    Bills: BillsScreen,
    BillForm: BillFormScreen,
    PlanForm: PlanFormScreen,
    DuePayment: DuePaymentScreen,
    SalarySplit: SalarySplitScreen,
    AllocationForm: AllocationFormScreen,
    Onboarding: OnboardingScreen,
    Income: IncomeScreen,
    IncomeForm: IncomeFormScreen,
    Stats: StatsScreen,
    Business: BusinessScreen,
    Premium: PremiumScreen,
    Assistant: AssistantScreen,
    Splits: SplitsScreen,
    SplitForm: SplitFormScreen,
    SplitDetail: SplitDetailScreen,
    PromptPay: PromptPayScreen,
    Tax: TaxScreen,
    Backup: BackupScreen,
    Settings: SettingsScreen,
    Privacy: PrivacyScreen,
};
