export { BudgetNotices } from './BudgetNotices';
export { HomeEmptyState } from './HomeEmptyState';
export { HomeShortcuts } from './HomeShortcuts';
export { HomeTiles } from './HomeTiles';
export { LeftToSpendHeadline } from './LeftToSpendHeadline';
export { UpcomingBills } from './UpcomingBills';
