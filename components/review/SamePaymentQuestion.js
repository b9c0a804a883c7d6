import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { createStyles } from '../../hooks/useTheme';
import { answerSamePayment } from '../../services/duplicateService';
import { showToast } from '../../stores/toastStore';
import { Button } from '../buttons';
import { AppText, Column, Row } from '../common';
import { CardNote } from './CardNote';
import { PaymentSummary } from './PaymentSummary';

/** Shows the payment that `card` resembles, and asks whether the two are one. */
export const SamePaymentQuestion = ({ card }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { reason, other } = card.question;
    const answerAction = useAction(async (services, isSame) => {
        await answerSamePayment(services, card.id, isSame);
        if (isSame) showToast({ message: t('review.question.merged') });
    });

    return (
        <Column gap="md" style={styles.panel}>
            <Column>
                <AppText weight="bold" color="amber">
                    {t('review.question.title')}
                </AppText>
                <AppText variant="detail" color="secondary">
                    {t(`ledger.questionReasons.${reason}`)}
                </AppText>
            </Column>
            <PaymentSummary payment={other} />
            {Boolean(other.alertText) && <CardNote isPrivate icon="chatbox-outline" text={other.alertText} />}
            <Row gap="sm">
                {[false, true].map((isSame) => (
                    <Button
                        key={String(isSame)}
                        fill
                        compact
                        variant="secondary"
                        label={t(isSame ? 'review.question.same' : 'review.question.different')}
                        onPress={() => answerAction.run(isSame)}
                    />
                ))}
            </Row>
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    panel: {
        padding: theme.spacing.md,
        borderRadius: theme.radii.lg,
        borderWidth: theme.sizes.hairline,
        borderColor: theme.colors.amber,
    },
}));
