import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { POCKET_KIND_ICONS } from '../../config/pocketKinds';
import { createStyles } from '../../hooks/useTheme';
import { ListRow } from '../cards';
import { Amount, AppText, Column } from '../common';
import { describeAccount } from './describeAccount';
import { PocketBudget } from './PocketBudget';

export const PocketRow = ({ pocket }) => {
    const { t, i18n } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();

    return (
        <Column testID="pocket-row">
            <ListRow
                icon={POCKET_KIND_ICONS[pocket.kind]}
                iconColor={pocket.isSavings ? 'green' : 'accent'}
                title={pocket.name}
                detail={describeAccount(i18n, pocket)}
                trailing={<Amount satang={pocket.balanceSatang} testID="pocket-balance" />}
                onPress={() => navigation.navigate('PocketDetail', { pocketId: pocket.id })}
            >
                {pocket.balanceAsOf === null && (
                    <AppText variant="detail" color="amber">
                        {t('balance.notSet')}
                    </AppText>
                )}
            </ListRow>
            {pocket.budgetSatang !== null && <PocketBudget pocket={pocket} style={styles.budget} />}
        </Column>
    );
};

const useStyles = createStyles((theme) => ({ budget: { paddingBottom: theme.spacing.md } }));
