export { HeaderFigure } from './HeaderFigure';
export { InclusionField } from './InclusionField';
export { TransactionSection } from './TransactionSection';
