import { useTranslation } from 'react-i18next';
import { BusinessEmptyState, BusinessReport } from '../components/business';
import { HideAmountsButton } from '../components/buttons';
import { Notice, Page, QueryView } from '../components/common';
import { PocketList } from '../components/pockets';
import { PremiumGate } from '../components/premium';
import { useFeature } from '../hooks/useFeature';
import { useQuery } from '../hooks/useQuery';
import { listBusinessPockets } from '../services/statsService';

export default function BusinessScreen() {
    const { t } = useTranslation();
    const isAvailable = useFeature('business');
    const pocketsQuery = useQuery(listBusinessPockets);

    return (
        <Page title={t('menu.Business.title')} subtitle={t('menu.Business.detail')} actions={<HideAmountsButton />}>
            <QueryView query={pocketsQuery}>
                {(pockets) => (
                    <>
                        <PremiumGate feature="business">
                            {pockets.length > 0 ? <BusinessReport /> : <BusinessEmptyState />}
                        </PremiumGate>
                        {pockets.length > 0 && !isAvailable && <Notice message={t('business.stillSeparate')} />}
                        {pockets.length > 0 && <PocketList pockets={pockets} />}
                    </>
                )}
            </QueryView>
        </Page>
    );
}
