import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDueId } from '../../rules/dues';
import { ListCard } from '../cards';
import { Section } from '../common';
import { DueRow } from './DueRow';

/** The dues of bills in two sections: this cycle's and later ones. */
export const BillList = ({ dues, cycle }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sections = [
        { title: t('budget.thisCycle'), sectionDues: dues.filter((due) => due.dueDate <= cycle.endDate) },
        { title: t('bills.later'), sectionDues: dues.filter((due) => due.dueDate > cycle.endDate) },
    ];

    return sections
        .filter(({ sectionDues }) => sectionDues.length > 0)
        .map(({ title, sectionDues }) => (
            <Section key={title} title={title}>
                <ListCard>
                    {sectionDues.map((due) => (
                        <DueRow
                            key={getDueId(due)}
                            due={due}
                            cycle={cycle}
                            onPress={() => navigation.navigate('BillForm', { billId: due.commitmentId })}
                        />
                    ))}
                </ListCard>
            </Section>
        ));
};
