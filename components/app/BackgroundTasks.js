import { useBudgetTasks } from '../../hooks/useBudgetTasks';
import { useExportTasks } from '../../hooks/useExportTasks';
import { useIncomeTasks } from '../../hooks/useIncomeTasks';
import { useIntakeTasks } from '../../hooks/useIntakeTasks';
import { useLedgerTasks } from '../../hooks/useLedgerTasks';
import { useScanTasks } from '../../hooks/useScanTasks';

/** The work that runs without a screen, locked or not. Effects start in this order, so pockets merge first. */
export const BackgroundTasks = () => {
    useLedgerTasks();
    useBudgetTasks();
    useIncomeTasks();
    useScanTasks();
    useIntakeTasks();
    useExportTasks();
    return null;
};
