import { useTranslation } from 'react-i18next';
import { TopicList } from '../components/cards';
import { Notice, Page, QueryPage } from '../components/common';
import { PremiumStatusNotice, PurchaseButtons } from '../components/premium';
import { useQuery } from '../hooks/useQuery';
import { PREMIUM_FEATURE_ICONS } from '../rules/premium';
import { useServices } from '../hooks/useServices';
import { refreshPremiumStatus } from '../services/premiumService';

export default function PremiumScreen() {
    const { t } = useTranslation();
    const { entitlements } = useServices();
    const statusQuery = useQuery(refreshPremiumStatus);

    return (
        <QueryPage query={statusQuery} title={t('menu.Premium.title')}>
            {(status) => (
                <Page
                    title={t('menu.Premium.title')}
                    subtitle={t('menu.Premium.detail')}
                    footer={entitlements && <PurchaseButtons status={status} />}
                >
                    <PremiumStatusNotice status={status} />
                    <TopicList keyPrefix="premium.features" iconsByTopic={PREMIUM_FEATURE_ICONS} />
                    <Notice icon="heart" message={t('premium.alwaysFree')} />
                </Page>
            )}
        </QueryPage>
    );
}
