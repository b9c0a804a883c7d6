/** Enters an invented budget through the app's own services, so that every screen has something to show. */
import { DAY_MS, getDayOfMonth, HOUR_MS, toBangkokDate } from '../../rules/dates';
import { SATANG_PER_BAHT } from '../../rules/money';
import { saveAllocation } from '../../services/allocationService';
import { saveBill } from '../../services/billService';
import { saveIncomeSource } from '../../services/incomeService';
import { savePlan } from '../../services/planService';
import { savePocket } from '../../services/pocketService';
import { hasFeature } from '../../services/premiumService';
import { savePromptPayId } from '../../services/promptPayService';
import { createSplit } from '../../services/splitService';
import { saveTransaction } from '../../services/transactionService';

const PAY_DAY = 25;
const HISTORY_MONTH_COUNT = 4;

const POCKETS = {
    main: { name: 'K PLUS', kind: 'bank', bankCode: '004', accountSuffix: '1234', baht: 21_400 },
    wallet: { name: 'TrueMoney', kind: 'ewallet', bankCode: 'truemoney', baht: 850, budgetBaht: 3000 },
    card: { name: 'KTC', kind: 'card', baht: -3200 },
    savings: { name: 'เงินเก็บ', kind: 'bank', bankCode: '014', accountSuffix: '8642', isSavings: true, baht: 52_000 },
};
const BUSINESS_POCKET = { name: 'ร้านขนมออนไลน์', kind: 'bank', bankCode: '006', isBusiness: true, baht: 6400 };

const MONTHLY_PAYMENTS = [
    { counterparty: 'ก๋วยเตี๋ยวเรือลุงชัย', categoryId: 'food', baht: 70, pocket: 'wallet', daysAgo: 1 },
    { counterparty: 'Sample Skytrain', categoryId: 'transport', baht: 500, pocket: 'wallet', daysAgo: 2 },
    { counterparty: 'Sample Mart', categoryId: 'shopping', baht: 1290, pocket: 'card', daysAgo: 4 },
    { counterparty: 'มูลนิธิตัวอย่าง', categoryId: 'giving', taxTag: 'donation', baht: 300, pocket: 'main', daysAgo: 6 },
    { counterparty: 'ตลาดนัดหน้าหอ', categoryId: 'food', baht: 640, pocket: 'main', daysAgo: 9 },
    { counterparty: 'Sample Cinema', categoryId: 'leisure', baht: 440, pocket: 'card', daysAgo: 12 },
    { counterparty: 'บริษัท ตัวอย่าง จำกัด', direction: 'in', baht: 32_000, pocket: 'main', daysAgo: 16 },
    { counterparty: 'ลูกค้าตัวอย่าง', direction: 'in', baht: 2900, pocket: 'business', daysAgo: 3 },
    { counterparty: 'ร้านอุปกรณ์เบเกอรี่', categoryId: 'shopping', baht: 1100, pocket: 'business', daysAgo: 5 },
];

async function addPockets(services, toSatang) {
    const pocketsByKey = hasFeature(services, 'business') ? { ...POCKETS, business: BUSINESS_POCKET } : POCKETS;
    const pocketIds = {};
    for (const [key, { baht, budgetBaht, ...fields }] of Object.entries(pocketsByKey)) {
        const amounts = { balanceSatang: toSatang(baht), budgetSatang: budgetBaht ? toSatang(budgetBaht) : null };
        pocketIds[key] = await savePocket(services, { ...fields, ...amounts });
    }
    return pocketIds;
}

async function addHistory(services, toSatang, pocketIds) {
    const payments = MONTHLY_PAYMENTS.filter((payment) => payment.pocket in pocketIds);
    for (let monthIndex = 0; monthIndex < HISTORY_MONTH_COUNT; monthIndex += 1) {
        for (const { baht, pocket, daysAgo, ...fields } of payments) {
            const occurredAt = services.clock.now() - (monthIndex * 30 + daysAgo) * DAY_MS;
            await saveTransaction(services, {
                direction: 'out',
                ...fields,
                amountSatang: toSatang(baht),
                pocketId: pocketIds[pocket],
                occurredAt,
            });
        }
    }
}

async function addCommitments(services, toSatang, { main, card, savings }) {
    const getDayIn = (dayCount) => getDayOfMonth(toBangkokDate(services.clock.now() + dayCount * DAY_MS));

    await saveIncomeSource(services, {
        kind: 'salary',
        name: 'เงินเดือน',
        expectedSatang: toSatang(32_000),
        payDays: [PAY_DAY],
        pocketId: main,
    });
    await saveBill(services, { name: 'ค่าเน็ตบ้าน', amountSatang: toSatang(640), dueDay: getDayIn(3), pocketId: main });
    await saveBill(services, { name: 'ค่าเช่าห้อง', amountSatang: toSatang(6500), dueDay: getDayIn(10), pocketId: main });
    await savePlan(services, {
        name: 'ผ่อนมือถือ',
        amountSatang: toSatang(1200),
        totalCount: 10,
        initialPaidCount: 4,
        dueDay: getDayIn(6),
        pocketId: card,
    });
    await saveAllocation(services, {
        payDay: PAY_DAY,
        amountSatang: toSatang(3000),
        fromPocketId: main,
        toPocketId: savings,
    });
}

/** `toSatang(baht)` converts every sample amount, so that a test can make them all recognisable. */
export async function loadSampleBudget(services, toSatang = (baht) => baht * SATANG_PER_BAHT) {
    const pocketIds = await addPockets(services, toSatang);
    await addHistory(services, toSatang, pocketIds);
    await addCommitments(services, toSatang, pocketIds);
    await savePromptPayId(services, { promptPayId: '0801234567', pocketId: pocketIds.main });
    await createSplit(services, {
        title: 'หมูกระทะวันศุกร์',
        totalSatang: toSatang(900),
        ownSatang: null,
        friendNames: ['Bee', 'ต้น'],
        pocketId: pocketIds.main,
        paidAt: services.clock.now() - 18 * HOUR_MS,
    });
}
