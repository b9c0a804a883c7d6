import { useTranslation } from 'react-i18next';
import { HideAmountsButton, RoundButton } from '../components/buttons';
import { Page } from '../components/common';
import { OlderSlipsNotice } from '../components/onboarding';
import { CardList, DuplicateCard, QueueActions, ReviewCard, ReviewEmptyState } from '../components/review';
import { ScanStatus } from '../components/scan';
import { useAction } from '../hooks/useAction';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { arrangeReviewItems } from '../rules/reviewQueue';
import { listReviewCards } from '../services/reviewService';
import { importPickedImages } from '../stores/scanStore';

function renderCard({ type, payment }) {
    return type === 'card' ? <ReviewCard card={payment} /> : <DuplicateCard duplicate={payment} canDismiss />;
}

export default function ReviewScreen({ navigation }) {
    const { t } = useTranslation();
    const query = usePagedQuery(listReviewCards);
    const pickAction = useAction(importPickedImages);
    const pendingCount = query.data?.pendingCount ?? 0;

    const actions = (
        <>
            <RoundButton variant="header" icon="images-outline" label={t('review.addSlips')} onPress={pickAction.run} />
            <RoundButton
                variant="header"
                icon="archive-outline"
                label={t('duplicates.title')}
                onPress={() => navigation.navigate('Duplicates')}
            />
            <HideAmountsButton />
        </>
    );
    const header = (
        <>
            <ScanStatus />
            <OlderSlipsNotice />
            {query.data && <QueueActions queue={query.data} />}
        </>
    );

    return (
        <Page
            title={t('tabs.Review')}
            subtitle={pendingCount > 0 && t('review.pendingCount', { pendingCount })}
            actions={actions}
            scrollable={false}
        >
            <CardList
                query={query}
                getItems={arrangeReviewItems}
                renderCard={renderCard}
                header={header}
                emptyState={<ReviewEmptyState />}
            />
        </Page>
    );
}
