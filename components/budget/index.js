export { HeaderFigure } from './HeaderFigure';
export { InclusionField } from './InclusionField';
export { NameField } from './NameField';
export { TransactionSection } from './TransactionSection';
