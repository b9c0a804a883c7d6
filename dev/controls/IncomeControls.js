export const IncomeControls = () => null;
