export const INCOME_ROUTES = {};
