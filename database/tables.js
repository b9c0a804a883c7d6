import { defineTable } from './defineTable';

export const pocketsTable = defineTable('pockets', { booleanColumns: ['isBusiness', 'isSavings', 'isArchived'] });

export const pocketAliasesTable = defineTable('pocketAliases', { booleanColumns: ['isPromptPayId'] });

export const categoriesTable = defineTable('categories');

export const transactionsTable = defineTable('transactions', {
    booleanColumns: ['isUnreviewed'],
    jsonColumns: ['proposedPocket', 'proposedToPocket', 'lockedFields', 'doubtfulFields'],
});

export const slipsTable = defineTable('slips', { jsonColumns: ['parsed'] });

export const evidenceTable = defineTable('evidence', {
    booleanColumns: ['isDismissed', 'isPinned'],
    jsonColumns: ['parsedAlert'],
});

export const deletedPaymentsTable = defineTable('deletedPayments', { jsonColumns: ['snapshot', 'links'] });

export const questionsTable = defineTable('samePaymentQuestions');
