export { ExpenseFields, UNRESOLVED_EXPENSE_ID } from './ExpenseFields';
export { FriendFields } from './FriendFields';
export { HeaderFigure } from './HeaderFigure';
export { QrCard } from './QrCard';
export { ShareMatchAction } from './ShareMatchAction';
export { SharePreview } from './SharePreview';
export { ShareRow } from './ShareRow';
export { SplitActions } from './SplitActions';
export { SplitList } from './SplitList';
