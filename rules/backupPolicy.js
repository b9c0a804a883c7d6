import { DAY_MS, MINUTE_MS } from './dates';

const BACKUP_INTERVAL_MS = DAY_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Consent is given on each phone, and premium comes only from the app store. */
export function getPortableSettings({ aiConsent, premiumUntil, ...portableSettings }) {
    return portableSettings;
}

/** The settings changes of a restore. It never weakens an enabled lock or silently stops automatic backups. */
export function getRestoredSettings(currentSettings, backupSettings, { hasStore }) {
    const { lockEnabled, lockDelaySeconds, showWidgetAmountsWhenLocked, isAutoBackupEnabled } = currentSettings;
    return {
        ...getPortableSettings(backupSettings),
        ...(lockEnabled && { lockEnabled, lockDelaySeconds, showWidgetAmountsWhenLocked }),
        isAutoBackupEnabled: hasStore && (isAutoBackupEnabled || backupSettings.isAutoBackupEnabled),
        isOnboardingComplete: true,
        onboardingStep: null,
        lastBackupFailedAt: null,
    };
}

export function isAutoBackupDue({ isAutoBackupEnabled, lastBackupAt, lastBackupFailedAt }, now) {
    if (!isAutoBackupEnabled) return false;
    const lastAttemptAt = lastBackupFailedAt ?? lastBackupAt;
    const intervalMs = lastBackupFailedAt === null ? BACKUP_INTERVAL_MS : RETRY_INTERVAL_MS;
    // The absolute difference keeps backups running after the clock is set back.
    return lastAttemptAt === null || Math.abs(now - lastAttemptAt) >= intervalMs;
}
