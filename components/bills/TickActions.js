import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { canLinkPayment, getDueKey } from '../../rules/dues';
import { recordPayment, tickWithoutPayment, untickDue } from '../../services/tickService';
import { ListRow } from '../cards';
import { Column } from '../common';

/** The action rows of TickSheet. `actionCallbacks` are useAction's options. */
export const TickActions = ({ due, payingPocket, actionCallbacks, onLinkManually, onOpenScreen }) => {
    const { t } = useTranslation();
    const { formatAmount } = useFormatters();
    const recordAction = useAction(recordPayment, actionCallbacks);
    const tickAction = useAction(tickWithoutPayment, actionCallbacks);
    const untickAction = useAction(untickDue, actionCallbacks);
    const dueKey = getDueKey(due);
    const { tick } = due;
    const openPaymentForm = () => onOpenScreen('DuePayment', { dueKey });

    const renderRow = (actionName, icon, onPress) => (
        <ListRow
            icon={icon}
            title={t(`ticks.actions.${actionName}.title`)}
            detail={t(`ticks.actions.${actionName}.detail`, {
                amount: formatAmount(tick?.paidSatang ?? due.amountSatang),
                pocket: payingPocket?.name,
            })}
            onPress={onPress}
        />
    );

    if (tick) {
        const { transactionId, isPlaceholder } = tick;
        return (
            <Column>
                {transactionId &&
                    renderRow('view', 'receipt', () => onOpenScreen('TransactionForm', { transactionId }))}
                {canLinkPayment(due) && renderRow(isPlaceholder ? 'replace' : 'link', 'link', onLinkManually)}
                {renderRow(isPlaceholder ? 'untickRecorded' : 'untick', 'arrow-undo', () => untickAction.run(dueKey))}
            </Column>
        );
    }
    return (
        <Column>
            {payingPocket && renderRow('record', 'checkmark-done', () => recordAction.run(dueKey))}
            {renderRow(payingPocket ? 'recordOther' : 'recordWithPocket', 'create', openPaymentForm)}
            {renderRow('link', 'link', onLinkManually)}
            {renderRow('inBalance', 'wallet', () => tickAction.run(dueKey, 'inBalance'))}
            {renderRow('skip', 'play-skip-forward', () => tickAction.run(dueKey, 'skipped'))}
        </Column>
    );
};
