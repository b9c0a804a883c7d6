import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { deleteSplit } from '../../services/splitService';
import { askConfirmation } from '../../stores/confirmationStore';
import { Button } from '../buttons';

export const SplitActions = ({ split }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    const deleteAction = useAction(async (services) => {
        const isConfirmed = await askConfirmation({
            title: t('splits.deleteTitle'),
            message: t('splits.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await deleteSplit(services, split.id);
        navigation.goBack();
    });

    return (
        <>
            {split.expenseId && (
                <Button
                    variant="secondary"
                    icon="receipt-outline"
                    label={t('splits.openExpense')}
                    onPress={() => navigation.navigate('TransactionForm', { transactionId: split.expenseId })}
                />
            )}
            <Button variant="danger" icon="trash-outline" label={t('common.delete')} onPress={deleteAction.run} />
        </>
    );
};
