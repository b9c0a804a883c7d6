export { AllocationForm } from './AllocationForm';
export { AllocationSection } from './AllocationSection';
