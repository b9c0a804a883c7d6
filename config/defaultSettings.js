export const DEFAULT_SETTINGS = {
    /** 'system', 'th' or 'en'. */
    language: 'system',
    lockEnabled: false,
    lockDelaySeconds: 0,
    hideAmounts: false,
    /** Widgets are masked while the lock is enabled, unless this is set. */
    showWidgetAmountsWhenLocked: false,
    isOnboardingComplete: false,
    /** The step at which an interrupted onboarding resumes. */
    onboardingStep: null,
    /** Set while onboarding waits for a running scan: slips older than this instant are archived when it ends. */
    pendingArchiveBeforeAt: null,
    /** The Bangkok date of the first launch. The income baseline leaves out a partly observed month. */
    installDate: null,
    variableIncome: false,
    promptPayId: '',
    aiConsent: false,
    assistantUsedToday: 0,
    /** The Bangkok date to which assistantUsedToday applies. */
    assistantUsageDate: null,
    /** The instant at which premium ends, as last reported by Entitlements. */
    premiumUntil: null,
    isScanPaused: false,
    isAutoBackupEnabled: false,
    lastBackupAt: null,
    lastBackupFailedAt: null,
};
