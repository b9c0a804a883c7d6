import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { getDueId } from '../../rules/dues';
import { DoubleCountNotice } from '../bills';
import { Notice } from '../common';

/** Notices for missing data that makes left to spend inexact, and for a negative amount. */
export const BudgetNotices = ({ overview }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const areAmountsHidden = useAreAmountsHidden();
    const { summary, doubleCountedDues, pocketsWithoutBalance } = overview;
    const [pocketWithoutBalance] = pocketsWithoutBalance;
    const hasPockets = summary.pockets.length > 0;
    const isOverspent = summary.leftSatang < 0 && hasPockets && !pocketWithoutBalance;

    return (
        <>
            {!hasPockets && (
                <Notice
                    icon="wallet"
                    message={t('home.noPockets')}
                    actionLabel={t('common.newPocket')}
                    onAction={() => navigation.navigate('PocketForm')}
                />
            )}
            {pocketWithoutBalance && (
                <Notice
                    icon="wallet"
                    message={t('home.noBalance', { name: pocketWithoutBalance.name })}
                    actionLabel={t('home.setBalance')}
                    onAction={() => navigation.navigate('BalanceForm', { pocketId: pocketWithoutBalance.id })}
                />
            )}
            {doubleCountedDues.map((due) => (
                <DoubleCountNotice key={getDueId(due)} due={due} />
            ))}
            {isOverspent && !areAmountsHidden && <Notice tone="neutral" icon="leaf" message={t('home.short')} />}
        </>
    );
};
