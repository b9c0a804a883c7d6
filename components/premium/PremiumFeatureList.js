import { useTranslation } from 'react-i18next';
import { PREMIUM_FEATURES } from '../../rules/premium';
import { ListCard, ListRow } from '../cards';

export const PremiumFeatureList = () => {
    const { t } = useTranslation();

    return (
        <ListCard>
            {Object.entries(PREMIUM_FEATURES).map(([feature, { icon }]) => (
                <ListRow
                    key={feature}
                    icon={icon}
                    title={t(`premium.features.${feature}.title`)}
                    detail={t(`premium.features.${feature}.detail`)}
                />
            ))}
        </ListCard>
    );
};
