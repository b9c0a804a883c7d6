export { CurrentCycleView } from './CurrentCycleView';
export { CycleSummaryView } from './CycleSummaryView';
export { DailyChartSection } from './DailyChartSection';
export { SixMonthView } from './SixMonthView';
