export { IncomeForm } from './IncomeForm';
export { IncomeSourceList } from './IncomeSourceList';
export { IncomeSuggestionCard } from './IncomeSuggestionCard';
export { PaydayNotice } from './PaydayNotice';
export { PaydaysSection } from './PaydaysSection';
export { SuggestionCard } from './SuggestionCard';
export { VariableIncomeSection } from './VariableIncomeSection';
