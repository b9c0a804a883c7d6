export { BalanceForm } from './BalanceForm';
export { describeAccount } from './describeAccount';
export { PocketDeletionForm } from './PocketDeletionForm';
export { PocketForm } from './PocketForm';
export { PocketList } from './PocketList';
export { PocketRow } from './PocketRow';
export { PocketSummaryCard } from './PocketSummaryCard';
