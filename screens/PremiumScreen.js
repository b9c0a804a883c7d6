import { useTranslation } from 'react-i18next';
import { Notice, Page, QueryPage } from '../components/common';
import { PremiumFeatureList, PremiumStatusNotice, PurchaseButtons } from '../components/premium';
import { useQuery } from '../hooks/useQuery';
import { refreshPremiumStatus } from '../services/premiumService';

export default function PremiumScreen() {
    const { t } = useTranslation();
    const statusQuery = useQuery(refreshPremiumStatus);

    return (
        <QueryPage query={statusQuery} title={t('menu.Premium.title')}>
            {(status) => (
                <Page
                    title={t('menu.Premium.title')}
                    subtitle={t('menu.Premium.detail')}
                    footer={<PurchaseButtons status={status} />}
                >
                    <PremiumStatusNotice status={status} />
                    <PremiumFeatureList />
                    <Notice icon="heart" message={t('premium.alwaysFree')} />
                </Page>
            )}
        </QueryPage>
    );
}
