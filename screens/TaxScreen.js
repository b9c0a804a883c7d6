import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HideAmountsButton } from '../components/buttons';
import { AppText, Page, QueryView } from '../components/common';
import { ChipGroup } from '../components/inputs';
import { TagTotalsCard, TaxExportActions } from '../components/tax';
import { useFormatters } from '../hooks/useFormatters';
import { useQuery } from '../hooks/useQuery';
import { useServices } from '../hooks/useServices';
import { toBangkokParts } from '../rules/dates';
import { getTaxSummary } from '../services/taxService';

export default function TaxScreen({ route }) {
    const { t } = useTranslation();
    const { clock } = useServices();
    const { formatYear } = useFormatters();
    const [year, setYear] = useState(() => route.params?.year ?? toBangkokParts(clock.now()).year);
    const summaryQuery = useQuery(getTaxSummary, year);

    return (
        <Page title={t('menu.Tax.title')} actions={<HideAmountsButton />}>
            <QueryView query={summaryQuery}>
                {({ years, totals }) => (
                    <>
                        <ChipGroup
                            label={t('tax.year')}
                            options={years.map((value) => ({ value, label: formatYear(value) }))}
                            value={year}
                            onChange={setYear}
                        />
                        <TagTotalsCard year={year} totals={totals} />
                        <AppText variant="detail" color="secondary">
                            {t('tax.disclaimer')}
                        </AppText>
                        <TaxExportActions year={year} totals={totals} />
                    </>
                )}
            </QueryView>
        </Page>
    );
}
