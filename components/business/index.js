export { BusinessEmptyState } from './BusinessEmptyState';
export { BusinessReport } from './BusinessReport';
