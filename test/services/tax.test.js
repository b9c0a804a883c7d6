import { slipsTable } from '../../database/tables';
import { DAY_MS } from '../../rules/dates';
import { createTaxCsv, createTaxPdf, getTaxSummary } from '../../services/taxService';
import { parseCsv } from '../support/parseCsv';
import {
    createTestServices,
    insertTestPocket,
    insertTestTransaction,
    parseBangkokTime,
    toSatang,
} from '../support/testServices';

let services;

function insertDonation(baht, fields) {
    return insertTestTransaction(services, {
        pocketId: 'bank',
        taxTag: 'donation',
        amountSatang: toSatang(baht),
        ...fields,
    });
}

async function insertDonationWithSlip(baht) {
    const slip = { id: 'slip', assetId: 'photo', parsed: {}, readState: 'read', createdAt: 0 };
    await services.database.write((sql) => slipsTable.insert(sql, slip));
    await insertDonation(baht, { slipId: slip.id });
}

async function getDonationTotal(year) {
    const { totals } = await getTaxSummary(services, year);
    return totals.find((total) => total.taxTag === 'donation').totalSatang;
}

async function getPrintedHtml() {
    await services.settings.update({ premiumUntil: services.clock.now() + DAY_MS });
    await createTaxPdf(services, 2027);
    return services.printer.renderPdf.mock.calls[0][0];
}

beforeEach(async () => {
    services = await createTestServices({ printer: { renderPdf: jest.fn() }, images: { exportJpeg: jest.fn() } });
    await insertTestPocket(services, { id: 'bank' });
});

test('a total counts archived and confirmed payments, but no pending one', async () => {
    await insertDonation(500, { status: 'archived' });
    await insertDonation(700);
    await insertDonation(900, { status: 'pending' });

    expect(await getDonationTotal(2027)).toBe(toSatang(1200));
});

test('a donation at 00:30 on 1 January in Bangkok belongs to the new year', async () => {
    await insertDonation(500, { occurredAt: parseBangkokTime('2027-01-01 00:30') });

    expect([await getDonationTotal(2026), await getDonationTotal(2027)]).toEqual([0, toSatang(500)]);
});

test('a tagged refund reduces the total', async () => {
    await insertDonation(700);
    await insertDonation(200, { direction: 'in' });

    expect(await getDonationTotal(2027)).toBe(toSatang(500));
});

test('the years go back to the first tagged payment', async () => {
    await insertDonation(500, { occurredAt: parseBangkokTime('2024-06-01 12:00') });

    expect((await getTaxSummary(services, 2027)).years).toEqual([2027, 2026, 2025, 2024]);
});

test('the CSV lists the year’s tagged payments and then each tag’s total', async () => {
    await insertDonation(500);
    await insertDonation(700);
    await insertDonation(60, { taxTag: null });
    await insertDonation(900, { occurredAt: parseBangkokTime('2026-12-31 23:59') });

    const records = parseCsv((await createTaxCsv(services, 2027)).bytes);

    expect(records.map((record) => [record.Type, record['Tax tag'], record['Amount (THB)']])).toEqual([
        ['Paid', 'Donation', '500.00'],
        ['Paid', 'Donation', '700.00'],
        ['Yearly total', 'Tax-saving fund', '0.00'],
        ['Yearly total', 'Life insurance', '0.00'],
        ['Yearly total', 'Health insurance', '0.00'],
        ['Yearly total', 'Donation', '1200.00'],
    ]);
});

test('the CSV writes a refund as a negative number', async () => {
    await insertDonation(200.25, { direction: 'in' });

    const [record] = parseCsv((await createTaxCsv(services, 2027)).bytes);

    expect(record['Amount (THB)']).toBe('-200.25');
});

test('the PDF needs premium', async () => {
    await expect(createTaxPdf(services, 2027)).rejects.toMatchObject({ code: 'premium.errors.required' });
});

test('the PDF embeds each slip image', async () => {
    services.images.exportJpeg.mockResolvedValue({ base64: 'c2xpcA==' });
    await insertDonationWithSlip(500);

    expect(await getPrintedHtml()).toContain('src="data:image/jpeg;base64,c2xpcA=="');
});

test('the PDF says when a slip’s photo has been deleted', async () => {
    services.images.exportJpeg.mockResolvedValue(null);
    await insertDonationWithSlip(500);

    expect(await getPrintedHtml()).toContain('No slip image');
});

test('markup in a name or note is printed as text', async () => {
    await insertDonation(500, { counterparty: '<b>Temple', note: '<b>Roof' });

    expect(await getPrintedHtml()).toContain('&#60;b&#62;Temple<small>&#60;b&#62;Roof');
});
