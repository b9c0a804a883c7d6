export { BalanceSection } from './BalanceSection';
export { ExclusionSection } from './ExclusionSection';
export { ReservationSection } from './ReservationSection';
export { ResultCard } from './ResultCard';
