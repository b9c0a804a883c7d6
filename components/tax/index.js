export { TagTotalsCard } from './TagTotalsCard';
export { TaxExportActions } from './TaxExportActions';
