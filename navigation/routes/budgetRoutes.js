import AllocationFormScreen from '../../screens/AllocationFormScreen';
import BalanceFormScreen from '../../screens/BalanceFormScreen';
import BillFormScreen from '../../screens/BillFormScreen';
import BillsScreen from '../../screens/BillsScreen';
import BreakdownScreen from '../../screens/BreakdownScreen';
import DuePaymentScreen from '../../screens/DuePaymentScreen';
import PlanFormScreen from '../../screens/PlanFormScreen';
import PocketDeletionScreen from '../../screens/PocketDeletionScreen';
import PocketDetailScreen from '../../screens/PocketDetailScreen';
import PocketFormScreen from '../../screens/PocketFormScreen';
import SalarySplitScreen from '../../screens/SalarySplitScreen';

export const BUDGET_ROUTES = {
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
};
