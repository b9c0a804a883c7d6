import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getResultOrNull } from '../../rules/getResultOrNull';
import { divideBill, parseSplitAmounts } from '../../rules/splits';
import { AppText, Column, Row } from '../common';
import { HeaderTile } from './HeaderTile';

/** The shares that the split form's current values give, for the page header. */
export const SharePreview = ({ control }) => {
    const { t } = useTranslation();
    const values = useWatch({ control });
    const shares = getResultOrNull(() =>
        divideBill({ ...parseSplitAmounts(values), friendCount: values.friends.length }),
    );

    return (
        <Column gap="sm">
            <AppText variant="label" color="onGradient">
                {t('splits.personCount', { personCount: values.friends.length + 1 })}
            </AppText>
            <Row testID="share-preview">
                <HeaderTile label={t('splits.eachFriend')} satang={shares?.shareSatang ?? 0} />
                <HeaderTile label={t('splits.ownShare')} satang={shares?.ownSatang ?? 0} />
            </Row>
        </Column>
    );
};
