import { useTranslation } from 'react-i18next';
import { ListCard } from '../cards';
import { Notice, Section } from '../common';
import { PaydayRow } from './PaydayRow';

export const PaydaysSection = ({ paydays }) => {
    const { t } = useTranslation();

    if (!paydays) return <Notice icon="calendar" message={t('income.noPayday')} />;
    return (
        <Section title={t('income.paydays')}>
            <ListCard>
                <PaydayRow icon="calendar" label={t('income.nextPayday')} payday={paydays.next} />
                <PaydayRow icon="flag" label={t('income.currentPayday')} payday={paydays.current} />
            </ListCard>
        </Section>
    );
};
