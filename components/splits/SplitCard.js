import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { toBangkokDate } from '../../rules/dates';
import { Card } from '../cards';
import { Amount, AppText, Badge, Column, IconDisc, Row } from '../common';

export const SplitCard = ({ split }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { settledCount, shareCount, owedSatang } = split;
    const isSettled = owedSatang === 0;

    return (
        <Card testID="split-card" onPress={() => navigation.navigate('SplitDetail', { splitId: split.id })}>
            <Row>
                <IconDisc name={isSettled ? 'checkmark' : 'people'} color={isSettled ? 'green' : 'accent'} />
                <Column fill>
                    <AppText weight="semibold">{split.title}</AppText>
                    <AppText variant="detail" color="secondary">
                        {formatDate(toBangkokDate(split.createdAt))}
                    </AppText>
                </Column>
                {isSettled ? (
                    <Badge tone="success" label={t('splits.status.settled')} />
                ) : (
                    <Column align="flex-end">
                        <Amount satang={owedSatang} />
                        <AppText variant="caption" color="secondary">
                            {t('splits.progress', { settledCount, shareCount })}
                        </AppText>
                    </Column>
                )}
            </Row>
        </Card>
    );
};
