import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { dismissDuplicate } from '../../services/duplicateService';
import { Button } from '../buttons';
import { AppText, Row } from '../common';
import { DiscardedCard } from './DiscardedCard';

export const DuplicateCard = ({ duplicate, canDismiss = false }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    const dismissAction = useAction(dismissDuplicate);
    const { id, reason, original } = duplicate;
    const explanations = [
        t(`ledger.duplicateReasons.${reason}`),
        original.occurredAt !== null && t('duplicates.originalTime', { time: formatDateTime(original.occurredAt) }),
        original.isDeleted && t('duplicates.originalDeleted'),
    ];

    return (
        <DiscardedCard
            testID="duplicate-card"
            payment={duplicate}
            badgeLabel={t('duplicates.badge')}
            badgeIcon="copy-outline"
        >
            <AppText variant="detail" color="neutralText">
                {explanations.filter(Boolean).join(' ')}
            </AppText>
            <Row gap="sm">
                {canDismiss && (
                    <Button
                        fill
                        compact
                        variant="neutral"
                        label={t('duplicates.dismiss')}
                        onPress={() => dismissAction.run(id)}
                    />
                )}
                <Button
                    fill
                    compact
                    variant="secondary"
                    label={t('duplicates.compare')}
                    onPress={() => navigation.navigate('DuplicatePair', { duplicateId: id })}
                />
            </Row>
        </DiscardedCard>
    );
};
