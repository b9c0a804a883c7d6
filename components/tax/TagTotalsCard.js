import { useTranslation } from 'react-i18next';
import { TAX_TAG_ICONS } from '../../config/taxTags';
import { getTaxYearDates } from '../../rules/tax';
import { openTab } from '../../stores/navigationStore';
import { ListCard, ListRow } from '../cards';
import { Amount } from '../common';

/** The total of each tax tag. A row opens its payments in History. */
export const TagTotalsCard = ({ year, totals }) => {
    const { t } = useTranslation();

    return (
        <ListCard>
            {totals.map(({ taxTag, transactionCount, totalSatang }) => (
                <ListRow
                    key={taxTag}
                    testID={`tax-total-${taxTag}`}
                    icon={TAX_TAG_ICONS[taxTag]}
                    title={t(`taxTags.${taxTag}`)}
                    detail={t('tax.transactionCount', { count: transactionCount })}
                    trailing={<Amount satang={totalSatang} color={transactionCount > 0 ? 'text' : 'muted'} />}
                    onPress={
                        transactionCount > 0
                            ? () => openTab('History', { taxTag, ...getTaxYearDates(year) })
                            : undefined
                    }
                />
            ))}
        </ListCard>
    );
};
