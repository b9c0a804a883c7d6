import { getDayStart, HOUR_MS, toBangkokDate } from '../../rules/dates';
import { createSampleSlipSvg } from './slipSvg';

const MAX_SAMPLE_AGE_MS = 8 * HOUR_MS;

/** Newest first. */
const SAMPLE_PAYMENTS = [
    { amountSatang: 6500, recipientName: 'ร้านกาแฟบ้านสวน', recipientAccount: 'xxx-xxx-9021' },
    { amountSatang: 12000, recipientName: 'ร้านข้าวมันไก่ป้านิด', recipientAccount: 'xxx-xxx-2046' },
    {
        amountSatang: 48500,
        language: 'en',
        senderName: 'MR. Somchai Jaidee',
        recipientName: 'Green Leaf Pharmacy',
        recipientAccount: 'xxx-x-x7302-x',
        recipientBankCode: '002',
    },
    {
        amountSatang: 200000,
        recipientName: 'นาง มาลี ทองสุข',
        recipientAccount: 'xxx-x-x8815-x',
        recipientBankCode: '006',
    },
];

const SUNSET_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#43397d"/><stop offset="1" stop-color="#f7a35c"/></linearGradient>
    <rect width="900" height="800" fill="url(#sky)"/>
    <circle cx="560" cy="720" r="110" fill="#ffe3a3"/>
    <path d="M0 800V560q90-150 170 0t150 110t110 130zM680 800q60-230 130-170t90 60v110z" fill="#2b2a4c"/>
    <rect y="800" width="900" height="400" fill="#27496d"/>
</svg>`;

/**
 * The photos that the stand-in library starts with, as `{ svg, savedAt, albumTitle }`: four slips, a copy of the first,
 * and a photo that is no slip. All are from today before `now`, which is in the current cycle whatever the payday.
 */
export function createSamplePhotos(now) {
    const intervalMs = Math.min(MAX_SAMPLE_AGE_MS, now - getDayStart(toBangkokDate(now))) / SAMPLE_PAYMENTS.length;
    const slipPhotos = SAMPLE_PAYMENTS.map((payment, index) => {
        const occurredAt = now - Math.floor(intervalMs * (index + 0.5));
        return { svg: createSampleSlipSvg({ ...payment, occurredAt }), savedAt: occurredAt, albumTitle: 'K PLUS' };
    });
    return [
        ...slipPhotos,
        { ...slipPhotos[0], albumTitle: 'Screenshots' },
        { svg: SUNSET_SVG, savedAt: now, albumTitle: 'Camera' },
    ];
}
