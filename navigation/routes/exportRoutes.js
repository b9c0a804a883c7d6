import BackupScreen from '../../screens/BackupScreen';
import PromptPayScreen from '../../screens/PromptPayScreen';
import SplitDetailScreen from '../../screens/SplitDetailScreen';
import SplitFormScreen from '../../screens/SplitFormScreen';
import SplitsScreen from '../../screens/SplitsScreen';
import TaxScreen from '../../screens/TaxScreen';

export const EXPORT_ROUTES = {
    Splits: SplitsScreen,
    SplitForm: SplitFormScreen,
    SplitDetail: SplitDetailScreen,
    PromptPay: PromptPayScreen,
    Tax: TaxScreen,
    Backup: BackupScreen,
};
