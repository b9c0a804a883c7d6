import appTexts from './app';
import budgetTexts from './budget';
import commonTexts from './common';
import exportsTexts from './exports';
import incomeTexts from './income';
import intakeTexts from './intake';
import ledgerTexts from './ledger';
import reviewTexts from './review';
import scanTexts from './scan';

export default {
    ...appTexts,
    ...budgetTexts,
    ...commonTexts,
    ...exportsTexts,
    ...incomeTexts,
    ...intakeTexts,
    ...ledgerTexts,
    ...reviewTexts,
    ...scanTexts,
};
