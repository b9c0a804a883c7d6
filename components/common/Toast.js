import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { dismissToast, useToastStore } from '../../stores/toastStore';
import { Touchable } from '../buttons/Touchable';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

/** Shows the toast store's message at the bottom of the focused Page. */
export const Toast = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const isFocused = useIsFocused();
    const toast = useToastStore((state) => (isFocused ? state.toast : null));

    function handlePress() {
        dismissToast();
        toast.onAction?.();
    }

    if (!toast) return null;
    return (
        <Row role="alert" style={styles.toast}>
            <Column fill>
                <AppText variant="label" color="page">
                    {toast.message}
                </AppText>
            </Column>
            <Touchable onPress={handlePress}>
                <AppText variant="label" weight="bold" color="page" align="center">
                    {toast.actionLabel ?? t('common.close')}
                </AppText>
            </Touchable>
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    toast: {
        ...theme.shadows.floating,
        position: 'absolute',
        left: theme.spacing.lg,
        right: theme.spacing.lg,
        bottom: theme.spacing.xxxl,
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.xs,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.text,
    },
}));
