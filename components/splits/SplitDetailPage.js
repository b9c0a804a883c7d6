import { useTranslation } from 'react-i18next';
import { HideAmountsButton } from '../buttons';
import { ListCard } from '../cards';
import { AppText, Notice, Page, Row, Section } from '../common';
import { HeaderTile } from './HeaderTile';
import { QrCard } from './QrCard';
import { ShareRow } from './ShareRow';
import { SplitActions } from './SplitActions';

export const SplitDetailPage = ({ split }) => {
    const { t } = useTranslation();
    const isSettled = split.requestSatang === 0;

    const figures = (
        <Row>
            <HeaderTile label={t('splits.total')} satang={split.totalSatang} />
            <HeaderTile label={t('splits.ownShare')} satang={split.ownSatang} />
        </Row>
    );

    return (
        <Page title={split.title} actions={<HideAmountsButton />} headerContent={figures}>
            {isSettled ? (
                <Notice tone="success" message={t('splits.allSettled')} />
            ) : (
                <QrCard amountSatang={split.requestSatang} />
            )}
            <Section title={t('splits.friends')}>
                <ListCard>
                    {split.shares.map((share) => (
                        <ShareRow key={share.id} share={share} />
                    ))}
                </ListCard>
                {!isSettled && (
                    <AppText variant="detail" color="secondary">
                        {t('splits.slipHint')}
                    </AppText>
                )}
            </Section>
            <SplitActions split={split} />
        </Page>
    );
};
