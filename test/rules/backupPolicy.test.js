import { DEFAULT_SETTINGS } from '../../config/defaultSettings';
import { getRestoredSettings, isAutoBackupDue } from '../../rules/backupPolicy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/dates';

const NOW = 100 * DAY_MS;

function restoreSettings({ current, backup, hasStore = true }) {
    const currentSettings = { ...DEFAULT_SETTINGS, ...current };
    return {
        ...currentSettings,
        ...getRestoredSettings(currentSettings, { ...DEFAULT_SETTINGS, ...backup }, { hasStore }),
    };
}

describe('getRestoredSettings', () => {
    test('keeps an enabled lock and its delay', () => {
        const settings = restoreSettings({ current: { lockEnabled: true }, backup: { lockDelaySeconds: 300 } });

        expect(settings).toMatchObject({ lockEnabled: true, lockDelaySeconds: 0 });
    });

    test('enables the lock that the backup had', () => {
        expect(restoreSettings({ backup: { lockEnabled: true } }).lockEnabled).toBe(true);
    });

    test('takes neither consent nor premium from a backup', () => {
        const settings = restoreSettings({ backup: { aiConsent: true, premiumUntil: NOW } });

        expect(settings).toMatchObject({ aiConsent: false, premiumUntil: null });
    });

    test('leaves automatic backup off in a build without a store', () => {
        expect(restoreSettings({ backup: { isAutoBackupEnabled: true }, hasStore: false }).isAutoBackupEnabled).toBe(
            false,
        );
    });
});

test.each([
    ['is not due while disabled', { isAutoBackupEnabled: false }, false],
    ['is due when there is none yet', {}, true],
    ['is not due an hour after a success', { lastBackupAt: NOW - HOUR_MS }, false],
    ['is due a day after a success', { lastBackupAt: NOW - DAY_MS }, true],
    ['is not due a minute after a failure', { lastBackupFailedAt: NOW - MINUTE_MS }, false],
    [
        'is due five minutes after a failure',
        { lastBackupAt: NOW - HOUR_MS, lastBackupFailedAt: NOW - 5 * MINUTE_MS },
        true,
    ],
    ['is due after the clock is set back a month', { lastBackupAt: NOW + 30 * DAY_MS }, true],
])('an automatic backup %s', (description, settings, isDueExpected) => {
    expect(isAutoBackupDue({ ...DEFAULT_SETTINGS, isAutoBackupEnabled: true, ...settings }, NOW)).toBe(isDueExpected);
});
