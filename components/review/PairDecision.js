import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { dismissDuplicate, markNotDuplicate } from '../../services/duplicateService';
import { openTab } from '../../stores/navigationStore';
import { showToast } from '../../stores/toastStore';
import { Button } from '../buttons';

/** The buttons that keep a duplicate discarded or make it a separate payment. */
export const PairDecision = ({ duplicateId }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dismissAction = useAction(dismissDuplicate, { onSuccess: () => navigation.goBack() });
    const separateAction = useAction(markNotDuplicate, {
        onSuccess() {
            openTab('Review');
            showToast({ message: t('duplicates.separated') });
        },
    });

    return (
        <>
            <Button
                compact
                variant="secondary"
                label={t('duplicates.notDuplicate')}
                onPress={() => separateAction.run(duplicateId)}
            />
            <Button compact label={t('duplicates.keepDiscarded')} onPress={() => dismissAction.run(duplicateId)} />
        </>
    );
};
