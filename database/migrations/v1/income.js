export const INCOME_TABLES = '';
