export const COMMITMENT_TABLES = '';
