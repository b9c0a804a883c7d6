import { useEffect } from 'react';
import { recordInstallDate } from '../services/baselineService';
import { syncPaydayCards } from '../services/paydayService';
import { refreshPremiumStatus } from '../services/premiumService';
import { clearConversation } from '../stores/assistantStore';
import { archiveDuringScan } from '../stores/onboardingArchive';
import { useForegroundTask } from './useForegroundTask';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

function useConversationReset() {
    const aiConsent = useSetting('aiConsent');

    useEffect(() => {
        if (!aiConsent) clearConversation();
    }, [aiConsent]);
}

function useOnboardingArchive() {
    const services = useServices();
    useEffect(() => archiveDuringScan(services), [services]);
}

export function useIncomeTasks() {
    useForegroundTask(recordInstallDate);
    useForegroundTask(refreshPremiumStatus);
    useForegroundTask(syncPaydayCards);
    useConversationReset();
    useOnboardingArchive();
}
