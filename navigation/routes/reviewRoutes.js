import DuplicatePairScreen from '../../screens/DuplicatePairScreen';
import DuplicatesScreen from '../../screens/DuplicatesScreen';
import TransactionFormScreen from '../../screens/TransactionFormScreen';

export const REVIEW_ROUTES = {
    TransactionForm: TransactionFormScreen,
    Duplicates: DuplicatesScreen,
    DuplicatePair: DuplicatePairScreen,
};
