import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/useTheme';
import { RoundButton } from '../buttons';
import { AppText, Column, Row } from '../common';
import { ModalLayer } from '../modals';

/** Shows `children`, a slip's image, over the whole screen. */
export const SlipViewer = ({ onClose, children }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <ModalLayer placement="center" onClose={onClose}>
            <Column
                fill
                role="dialog"
                aria-modal
                aria-label={t('slipImage.title')}
                style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
            >
                <Row justify="space-between" style={styles.header}>
                    <AppText role="heading" variant="h3">
                        {t('slipImage.title')}
                    </AppText>
                    <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
                {children}
            </Column>
        </ModalLayer>
    );
};

const useStyles = createStyles((theme) => ({
    viewer: { width: '100%', backgroundColor: theme.colors.page },
    header: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
}));
