import addTexts from './add';
import appTexts from './app';
import assistantTexts from './assistant';
import backupTexts from './backup';
import billsTexts from './bills';
import commonTexts from './common';
import guidesTexts from './guides';
import historyTexts from './history';
import homeTexts from './home';
import incomeTexts from './income';
import ledgerTexts from './ledger';
import onboardingTexts from './onboarding';
import pocketsTexts from './pockets';
import premiumTexts from './premium';
import reviewTexts from './review';
import scanTexts from './scan';
import splitsTexts from './splits';
import statsTexts from './stats';
import widgetsTexts from './widgets';

export default {
    ...addTexts,
    ...appTexts,
    ...assistantTexts,
    ...backupTexts,
    ...billsTexts,
    ...commonTexts,
    ...guidesTexts,
    ...historyTexts,
    ...homeTexts,
    ...incomeTexts,
    ...ledgerTexts,
    ...onboardingTexts,
    ...pocketsTexts,
    ...premiumTexts,
    ...reviewTexts,
    ...scanTexts,
    ...splitsTexts,
    ...statsTexts,
    ...widgetsTexts,
};
