import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../stores/confirmationStore';

/** Asks before the screen closes with unsaved input. Returns `allowLeaving`, to call once the input is saved. */
export function useDiscardGuard(hasUnsavedInput) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isLeavingAllowedRef = useRef(false);

    function askToDiscard() {
        return askConfirmation({
            title: t('common.discardTitle'),
            message: t('common.discardMessage'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
            isDestructive: true,
        });
    }

    usePreventRemove(hasUnsavedInput, async ({ data }) => {
        if (isLeavingAllowedRef.current || (await askToDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return function allowLeaving() {
        isLeavingAllowedRef.current = true;
    };
}
