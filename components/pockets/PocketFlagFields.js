import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeature } from '../../hooks/useFeature';
import { ListCard, ListRow } from '../cards';
import { Badge } from '../common';
import { SwitchField } from '../inputs';

/** A pocket that is already a business pocket keeps its switch after premium expires. */
export const PocketFlagFields = ({ control, isStoredAsBusiness }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const canSetBusiness = useFeature('business') || isStoredAsBusiness;
    const businessLabel = t('pockets.groups.business');
    const businessHint = t('pockets.form.businessHint');

    return (
        <ListCard>
            <SwitchField
                control={control}
                name="isSavings"
                icon="leaf"
                label={t('pockets.groups.savings')}
                hint={t('pockets.form.savingsHint')}
            />
            {canSetBusiness ? (
                <SwitchField
                    control={control}
                    name="isBusiness"
                    icon="storefront"
                    label={businessLabel}
                    hint={businessHint}
                />
            ) : (
                <ListRow
                    icon="storefront"
                    title={businessLabel}
                    detail={businessHint}
                    onPress={() => navigation.navigate('Premium')}
                >
                    <Badge tone="info" icon="sparkles" label={t('menu.Premium.title')} />
                </ListRow>
            )}
        </ListCard>
    );
};
