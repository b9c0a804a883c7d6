import AssistantScreen from '../../screens/AssistantScreen';
import BusinessScreen from '../../screens/BusinessScreen';
import IncomeFormScreen from '../../screens/IncomeFormScreen';
import IncomeScreen from '../../screens/IncomeScreen';
import OnboardingScreen from '../../screens/OnboardingScreen';
import PremiumScreen from '../../screens/PremiumScreen';
import StatsScreen from '../../screens/StatsScreen';

export const INCOME_ROUTES = {
    Onboarding: OnboardingScreen,
    Income: IncomeScreen,
    IncomeForm: IncomeFormScreen,
    Stats: StatsScreen,
    Business: BusinessScreen,
    Premium: PremiumScreen,
    Assistant: AssistantScreen,
};
