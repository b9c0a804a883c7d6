import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/useTheme';
import { RoundButton } from '../buttons/RoundButton';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { ModalLayer } from './ModalLayer';

/** A bottom sheet, open for as long as it is rendered. */
export const Sheet = ({ title, onClose, children }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <ModalLayer placement="bottom" onClose={onClose}>
            <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
                <Row style={styles.header}>
                    <Column fill>
                        <AppText role="heading" variant="h3">
                            {title}
                        </AppText>
                    </Column>
                    <RoundButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
                </Row>
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" tabIndex={0}>
                    {children}
                </ScrollView>
            </View>
        </ModalLayer>
    );
};

const useStyles = createStyles((theme) => ({
    sheet: {
        width: '100%',
        maxWidth: theme.sizes.contentMaxWidth,
        maxHeight: '90%',
        borderTopLeftRadius: theme.radii.sheet,
        borderTopRightRadius: theme.radii.sheet,
        backgroundColor: theme.colors.card,
    },
    header: { paddingTop: theme.spacing.md, paddingLeft: theme.spacing.xl, paddingRight: theme.spacing.sm },
    content: { gap: theme.spacing.md, padding: theme.spacing.xl, paddingTop: theme.spacing.sm },
}));
