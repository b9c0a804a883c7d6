export const BudgetControls = () => null;
