import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeature } from '../../hooks/useFeature';
import { PREMIUM_FEATURE_ICONS } from '../../rules/premium';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText, Badge, Column, IconDisc } from '../common';

/** Renders `children` while `feature` is available, and otherwise a card that describes it and opens Premium. */
export const PremiumGate = ({ feature, children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isAvailable = useFeature(feature);

    if (isAvailable) return children;
    return (
        <Card testID="premium-gate">
            <Column gap="sm" align="center">
                <IconDisc name={PREMIUM_FEATURE_ICONS[feature]} size="discLarge" />
                <AppText role="heading" aria-level={2} variant="h4" align="center">
                    {t(`premium.features.${feature}.title`)}
                </AppText>
                <AppText variant="label" color="secondary" align="center">
                    {t(`premium.features.${feature}.detail`)}
                </AppText>
                <Badge tone="info" icon="sparkles" label={t('premium.badge')} />
            </Column>
            <Button variant="secondary" label={t('premium.open')} onPress={() => navigation.navigate('Premium')} />
        </Card>
    );
};
