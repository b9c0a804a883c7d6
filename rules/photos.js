import { BANKS, WALLETS } from './banks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './dates';

/** Album names of bank apps that contain none of the bank's aliases. */
const BANK_APP_NAMES = ['bualuang', 'make', 'kma', 'tmrw', 'dime'];
const BANK_ALBUM_KEYWORDS = [...[...BANKS, ...WALLETS].flatMap((bank) => bank.aliases), ...BANK_APP_NAMES].map(
    normalizeAlbumTitle,
);

/** Camera RAW, animation and vector formats, none of which a bank app saves. */
const NON_SLIP_FILE_PATTERN = /\.(dng|raw|arw|cr2|cr3|nef|nrw|orf|pef|raf|rw2|srw|gif|svg)$/i;
const MIN_LEGIBLE_SIDE_PX = 160;
const MAX_SLIP_ASPECT_RATIO = 5;

const RETRY_DELAYS_MS = [MINUTE_MS, HOUR_MS, DAY_MS, 7 * DAY_MS];

function normalizeAlbumTitle(title) {
    return title.toLowerCase().replace(/[\s_-]/g, '');
}

export function isBankAlbumTitle(title) {
    const normalizedTitle = normalizeAlbumTitle(title);
    return BANK_ALBUM_KEYWORDS.some((keyword) => normalizedTitle.includes(keyword));
}

export function canReadPhotos(access) {
    return access === 'granted' || access === 'limited';
}

/** Uses only the photo's metadata. An unknown value (null or 0) never excludes a photo. */
export function isSlipCandidate({ fileName, width, height }) {
    if (NON_SLIP_FILE_PATTERN.test(fileName ?? '')) return false;
    if (!(width > 0 && height > 0)) return true;

    const shortSide = Math.min(width, height);
    return shortSide >= MIN_LEGIBLE_SIDE_PX && Math.max(width, height) / shortSide <= MAX_SLIP_ASPECT_RATIO;
}

/** The delay after `failureCount` failed reads of one photo. It grows to a week; the retries never end. */
export function getRetryDelayMs(failureCount) {
    return failureCount === 0 ? 0 : RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}
