import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { LAST_DAY_OF_MONTH } from '../../rules/dates';
import { ListCard, ListRow } from '../cards';
import { AppText, Section } from '../common';
import { AllocationRow } from './AllocationRow';

function getTitleKey(payDay, hasPayday) {
    if (!hasPayday) return 'salarySplit.everyMonth';
    return payDay === LAST_DAY_OF_MONTH ? 'salarySplit.monthEndPayday' : 'salarySplit.payday';
}

/** The allocation lines of one payday of the month. */
export const AllocationSection = ({ payday, hasPayday }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatAmount } = useFormatters();
    const { payDay, lines, salaryPocketId, allocatedSatang, expectedSatang } = payday;

    return (
        <Section title={t(getTitleKey(payDay, hasPayday), { payDay })}>
            {lines.length > 0 && (
                <AppText variant="label" color="secondary">
                    {t(expectedSatang > 0 ? 'salarySplit.allocatedOf' : 'salarySplit.allocated', {
                        amount: formatAmount(allocatedSatang),
                        salary: formatAmount(expectedSatang),
                    })}
                </AppText>
            )}
            <ListCard>
                {lines.map((line) => (
                    <AllocationRow key={line.id} line={line} />
                ))}
                <ListRow
                    icon="add"
                    title={t('salarySplit.addLine')}
                    detail={lines.length === 0 && t('salarySplit.addLineHint')}
                    onPress={() =>
                        navigation.navigate('AllocationForm', { defaults: { payDay, fromPocketId: salaryPocketId } })
                    }
                />
            </ListCard>
        </Section>
    );
};
