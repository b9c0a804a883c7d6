export { BillsStep } from './BillsStep';
export { FinishStep } from './FinishStep';
export { IncomeStep } from './IncomeStep';
export { PhotosStep } from './PhotosStep';
export { PocketsStep } from './PocketsStep';
export { useOnboardingScan } from './useOnboardingScan';
export { useOnboardingStep } from './useOnboardingStep';
export { WelcomeStep } from './WelcomeStep';
