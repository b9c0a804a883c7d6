import { useAutoBackup } from '../../hooks/useAutoBackup';
import { useAutomaticScan } from '../../hooks/useAutomaticScan';
import { useConversationReset } from '../../hooks/useConversationReset';
import { useCycleRollover } from '../../hooks/useCycleRollover';
import { useExportCleanup } from '../../hooks/useExportCleanup';
import { useForegroundTask } from '../../hooks/useForegroundTask';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
import { useIncomingShares } from '../../hooks/useIncomingShares';
import { useLaunchTask } from '../../hooks/useLaunchTask';
import { useOnboardingArchive } from '../../hooks/useOnboardingArchive';
import { useReminderSync } from '../../hooks/useReminderSync';
import { useWidgetSync } from '../../hooks/useWidgetSync';
import { mergeDuplicatePockets } from '../../services/accountService';
import { recordInstallDate } from '../../services/baselineService';
import { syncPaydayCards } from '../../services/paydayService';
import { refreshPremiumStatus } from '../../services/premiumService';
import { removeUnusedImages } from '../../services/slipImageService';

/** The work that runs without a screen, locked or not. Effects start in this order, so pockets merge first. */
export const BackgroundTasks = () => {
    useLaunchTask(mergeDuplicatePockets);
    useCycleRollover();
    useReminderSync();
    useForegroundTask(recordInstallDate);
    useForegroundTask(refreshPremiumStatus);
    useForegroundTask(syncPaydayCards);
    useConversationReset();
    useOnboardingArchive();
    useLaunchTask(removeUnusedImages);
    useAutomaticScan();
    useIncomingShares();
    useIncomingLinks();
    useWidgetSync();
    useExportCleanup();
    useAutoBackup();
    return null;
};
