export { HeaderTile } from './HeaderTile';
export { ShareMatchAction } from './ShareMatchAction';
export { SplitDetailPage } from './SplitDetailPage';
export { SplitForm } from './SplitForm';
export { SplitList } from './SplitList';
