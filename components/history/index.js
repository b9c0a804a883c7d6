export { CsvExportButton } from './CsvExportButton';
export { ExportButton } from './ExportButton';
export { ExportProgress } from './ExportProgress';
export { FilterBar } from './FilterBar';
export { HistoryEmptyState } from './HistoryEmptyState';
export { TransactionList } from './TransactionList';
export { TransactionRow } from './TransactionRow';
