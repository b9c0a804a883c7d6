export { AllocationForm } from './AllocationForm';
export { PaydaySection } from './PaydaySection';
