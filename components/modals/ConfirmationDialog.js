import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { answerConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { Button } from '../buttons/Button';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { ModalLayer } from './ModalLayer';

const cancelRequest = () => answerConfirmation(false);
const confirmRequest = () => answerConfirmation(true);

/** Shows the question that askConfirmation is waiting on. App renders it once. */
export const ConfirmationDialog = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const request = useConfirmationStore((state) => state.request);

    if (!request) return null;
    const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive = false } = request;
    const icon = request.icon ?? (isDestructive ? 'trash-outline' : 'help-circle-outline');

    return (
        <ModalLayer placement="center" onClose={cancelRequest}>
            <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                    <Column gap="sm" align="center">
                        <Icon name={icon} size="dialog" color={isDestructive ? 'red' : 'accent'} />
                        <AppText role="heading" variant="h3" align="center">
                            {title}
                        </AppText>
                        <AppText variant="label" color="secondary" align="center">
                            {message}
                        </AppText>
                    </Column>
                    <Row gap="sm">
                        <Button fill compact variant="neutral" label={cancelLabel} onPress={cancelRequest} />
                        <Button
                            fill
                            compact
                            variant={isDestructive ? 'danger' : 'primary'}
                            label={confirmLabel}
                            onPress={confirmRequest}
                        />
                    </Row>
                </ScrollView>
            </View>
        </ModalLayer>
    );
};

const useStyles = createStyles((theme) => ({
    dialog: {
        ...theme.shadows.floating,
        width: '85%',
        maxWidth: theme.sizes.dialogMaxWidth,
        maxHeight: '85%',
        borderRadius: theme.radii.xl,
        backgroundColor: theme.colors.card,
    },
    content: { gap: theme.spacing.xl, padding: theme.spacing.xl },
}));
