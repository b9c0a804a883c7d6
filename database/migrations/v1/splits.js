export const SPLIT_TABLES = '';
