import { ONBOARDING_STEPS } from '../../rules/onboarding';

const GUIDE_TOPICS = ['share', 'automation', 'sms', 'widgets'];

/**
 * The states to visit for routes that have several or need params. Any other route is visited once without params.
 * `selectId(tableAndCondition)` resolves to the id of the first matching row.
 */
export async function getVisitsByRoute(selectId) {
    const withId = async (paramName, tableAndCondition) => ({
        params: { [paramName]: await selectId(tableAndCondition) },
    });
    const wallet = await withId('pocketId', `pockets WHERE kind = 'ewallet'`);
    const bankAccount = await withId('pocketId', `pockets WHERE bankCode = '004'`);
    const bill = await withId('billId', 'bills WHERE dueDay = 13');

    return {
        Onboarding: ONBOARDING_STEPS.map((onboardingStep) => ({
            settings: { isOnboardingComplete: false, onboardingStep },
        })),
        TransactionForm: [
            {},
            await withId('transactionId', `transactions WHERE source = 'slip'`),
            await withId('transactionId', `transactions WHERE source = 'sms'`),
        ],
        DuplicatePair: [await withId('duplicateId', 'evidence WHERE duplicateReason IS NOT NULL')],
        PocketDetail: [wallet],
        PocketForm: [{}, wallet],
        PocketDeletion: [bankAccount],
        BalanceForm: [bankAccount],
        BillForm: [bill],
        PlanForm: [await withId('planId', 'plans')],
        DuePayment: [{ params: { dueKey: { commitmentId: bill.params.billId, dueDate: '2027-02-13' } } }],
        AllocationForm: [await withId('allocationId', 'allocations')],
        IncomeForm: [await withId('incomeSourceId', 'incomeSources')],
        SplitDetail: [await withId('splitId', 'splits')],
        Guide: GUIDE_TOPICS.map((topic) => ({ params: { topic } })),
        Assistant: [{}, { settings: { aiConsent: false } }],
    };
}
