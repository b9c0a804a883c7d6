import { defineTable } from './defineTable';

export const incomeSourcesTable = defineTable('incomeSources', {
    booleanColumns: ['usesPreviousWorkingDay'],
    jsonColumns: ['payDays'],
});

export const billsTable = defineTable('bills');

export const plansTable = defineTable('plans');

export const allocationsTable = defineTable('allocations');

export const ticksTable = defineTable('ticks');
