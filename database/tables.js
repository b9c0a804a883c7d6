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

export const incomeSourcesTable = defineTable('incomeSources', {
    booleanColumns: ['usesPreviousWorkingDay'],
    jsonColumns: ['payDays'],
});

export const billsTable = defineTable('bills');

export const plansTable = defineTable('plans', { booleanColumns: ['isDebtReconciled'] });

export const allocationsTable = defineTable('allocations');

export const ticksTable = defineTable('ticks');

export const expectedSalariesTable = defineTable('expectedSalaries');

export const splitsTable = defineTable('splits');

export const splitSharesTable = defineTable('splitShares', { booleanColumns: ['isClosed'] });

export const shareRepaymentsTable = defineTable('shareRepayments', { booleanColumns: ['isRecordedManually'] });

export const inboxItemsTable = defineTable('inboxItems');
