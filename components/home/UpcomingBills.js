import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDueId } from '../../rules/dues';
import { DueRow } from '../bills';
import { ListCard, ListRow } from '../cards';
import { Section } from '../common';

export const UpcomingBills = ({ dues, cycle }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openBills = () => navigation.navigate('Bills');

    return (
        <Section title={t('home.upcomingBills')} actionLabel={t('home.allBills')} onAction={openBills}>
            <ListCard>
                {dues.map((due) => (
                    <DueRow key={getDueId(due)} due={due} cycle={cycle} onPress={openBills} />
                ))}
                {dues.length === 0 && (
                    <ListRow
                        icon="add"
                        title={t('bills.add')}
                        detail={t('bills.addHint')}
                        onPress={() => navigation.navigate('BillForm')}
                    />
                )}
            </ListCard>
        </Section>
    );
};
