import { useTranslation } from 'react-i18next';
import { RoundButton } from '../buttons';
import { Card } from '../cards';
import { AppText, Column, IconDisc, ProgressBar, Row } from '../common';

export const ScanProgressCard = ({ title, progress, onPause }) => {
    const { t } = useTranslation();
    const { doneCount, totalCount, slipCount } = progress;
    const photoText = t('scan.progress', { doneCount, totalCount });

    return (
        <Card testID="scan-progress">
            <Row>
                <IconDisc name="scan" />
                <Column fill>
                    <AppText weight="semibold">{title}</AppText>
                    <AppText variant="detail" color="secondary">
                        {slipCount > 0 ? `${photoText} · ${t('scan.slipsFound', { count: slipCount })}` : photoText}
                    </AppText>
                </Column>
                {onPause && <RoundButton icon="pause" label={t('scan.pause')} onPress={onPause} />}
            </Row>
            <ProgressBar fraction={doneCount / totalCount} label={title} />
        </Card>
    );
};
