import { useTranslation } from 'react-i18next';
import { openTab } from '../../stores/navigationStore';
import { Card, ListCard } from '../cards';
import { AppText, Section } from '../common';
import { TransactionRow } from '../history';

/** The latest transactions, of one pocket or of all, with a link to the rest in History. */
export const TransactionSection = ({ title, transactions, pocketId = null }) => {
    const { t } = useTranslation();

    return (
        <Section title={title} actionLabel={t('common.seeAll')} onAction={() => openTab('History', { pocketId })}>
            {transactions.length > 0 ? (
                <ListCard>
                    {transactions.map((transaction) => (
                        <TransactionRow key={transaction.id} transaction={transaction} />
                    ))}
                </ListCard>
            ) : (
                <Card>
                    <AppText variant="label" color="secondary" align="center">
                        {t('budget.noTransactions')}
                    </AppText>
                </Card>
            )}
        </Section>
    );
};
