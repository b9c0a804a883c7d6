import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText, Badge, Column, IconDisc, Row } from '../common';
import { SlipThumbnail } from '../scan';

/** A suggested pocket, bill or income source, with its latest `slip` if it has one, and a button to add it. */
export const SuggestionCard = ({ icon, title, detail, evidence, slip, onAdd }) => {
    const { t } = useTranslation();

    return (
        <Card testID="suggestion-card">
            <Row>
                {slip ? <SlipThumbnail slip={slip} /> : <IconDisc name={icon} size="discLarge" />}
                <Column fill gap="xs">
                    <AppText weight="semibold">{title}</AppText>
                    <AppText variant="detail" color="secondary">
                        {detail}
                    </AppText>
                    <Badge tone="info" icon="search" label={evidence} />
                </Column>
            </Row>
            <Button
                compact
                icon="add"
                label={t('common.add')}
                accessibilityLabel={`${t('common.add')} ${title}`}
                onPress={onAdd}
            />
        </Card>
    );
};
