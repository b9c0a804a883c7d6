import { useTranslation } from 'react-i18next';
import { HideAmountsButton } from '../components/buttons';
import { ListCard } from '../components/cards';
import { AppText, Notice, Page, QueryPage, Row, Section } from '../components/common';
import { HeaderFigure, QrCard, ShareRow, SplitActions } from '../components/splits';
import { useQuery } from '../hooks/useQuery';
import { getSplitDetail } from '../services/splitService';

const SplitDetail = ({ split }) => {
    const { t } = useTranslation();
    const isSettled = split.requestSatang === 0;

    const figures = (
        <Row>
            <HeaderFigure label={t('splits.total')} satang={split.totalSatang} />
            <HeaderFigure label={t('splits.ownShare')} satang={split.ownSatang} />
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

export default function SplitDetailScreen({ route }) {
    const { t } = useTranslation();
    const splitQuery = useQuery(getSplitDetail, route.params.splitId);
    const title = t('menu.Splits.title');

    return (
        <QueryPage query={splitQuery} title={title}>
            {(split) => (split ? <SplitDetail split={split} /> : <Page title={title} />)}
        </QueryPage>
    );
}
