import { defineTable } from './defineTable';

export const pocketsTable = defineTable('pockets', { booleanColumns: ['isBusiness', 'isSavings', 'isArchived'] });

export const categoriesTable = defineTable('categories');

export const transactionsTable = defineTable('transactions', {
    booleanColumns: ['isUnreviewed'],
    jsonColumns: ['proposedPocket'],
});

export const slipsTable = defineTable('slips', { jsonColumns: ['parsed'] });
