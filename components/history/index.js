export { CsvExportButton } from './CsvExportButton';
export { EmptyHistory } from './EmptyHistory';
export { ExportButton } from './ExportButton';
export { ExportProgress } from './ExportProgress';
export { FilterBar } from './FilterBar';
export { TransactionList } from './TransactionList';
export { TransactionRow } from './TransactionRow';
