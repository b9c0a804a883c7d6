export { TagTotalNotice } from './TagTotalNotice';
export { TagTotalsCard } from './TagTotalsCard';
export { TaxExportActions } from './TaxExportActions';
