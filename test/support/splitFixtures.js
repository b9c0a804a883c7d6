import { getBudgetSummary } from '../../services/budgetService';
import { savePromptPayId } from '../../services/promptPayService';
import { createSplit, getSplitDetail, listSplits } from '../../services/splitService';
import { createLedgerServices, createReading, importSlip, insertKBankPocket, OWN_PROMPTPAY } from './ledgerFixtures';
import { toSatang } from './testServices';

export const MALEE = { name: 'น.ส. มาลี ว.', account: 'xxx-xxx402-6', bankCode: '014' };
export const PRASERT = { name: 'นาย ประเสริฐ ท.', account: 'xxx-x-xx811-3', bankCode: '006' };
export const UNKNOWN_PROMPTPAY = { ...OWN_PROMPTPAY, account: 'xxx-xxx-3030' };

/** An organiser with 5,000 baht in the pocket "bank", which their PromptPay ID pays into. */
export async function createOrganiserServices() {
    const services = await createLedgerServices();
    await insertKBankPocket(services, { id: 'bank', openingBalanceSatang: toSatang(5000) });
    await savePromptPayId(services, { promptPayId: '095-999-4567', pocketId: 'bank' });
    return services;
}

/** 900 baht among the organiser, Malee and Prasert, unless `values` says otherwise. */
export function splitDinner(services, values) {
    const defaults = { totalSatang: toSatang(900), friendNames: ['มาลี', 'ประเสริฐ'], pocketId: 'bank' };
    return createSplit(services, { ...defaults, ...values });
}

/** Splits 600 baht with one friend and resolves to the id of their share. */
export async function splitWithFriend(services, friendName) {
    const splitId = await splitDinner(services, { totalSatang: toSatang(600), friendNames: [friendName] });
    return (await getSplitDetail(services, splitId)).shares[0].id;
}

/** Shares in a slip, printed now, that pays the organiser's PromptPay ID. */
export function shareRepaymentSlip(services, readingFields) {
    const reading = createReading({ baht: 300, to: OWN_PROMPTPAY, occurredAt: services.clock.now(), ...readingFields });
    return importSlip(services, reading, { origin: 'share' });
}

export async function getOrganiserFigures(services) {
    const { leftSatang } = await getBudgetSummary(services);
    const { owedSatang } = await listSplits(services);
    return { leftBaht: leftSatang / 100, owedBaht: owedSatang / 100 };
}
