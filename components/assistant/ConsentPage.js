import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updateSettings } from '../../services/settingsService';
import { Button } from '../buttons';
import { Card, TopicList } from '../cards';
import { Page, Section } from '../common';
import { SummaryPreview } from './SummaryPreview';

const TOPIC_ICONS = { sent: 'paper-plane', neverSent: 'shield-checkmark', reversible: 'hand-left' };

export const ConsentPage = () => {
    const { t } = useTranslation();
    const updateAction = useAction(updateSettings);
    const agreeButton = (
        <Button
            icon="checkmark-circle"
            label={t('assistant.consent.agree')}
            onPress={() => updateAction.run({ aiConsent: true })}
        />
    );

    return (
        <Page title={t('menu.Assistant.title')} subtitle={t('assistant.consent.subtitle')} footer={agreeButton}>
            <TopicList keyPrefix="assistant.consent.topics" iconsByTopic={TOPIC_ICONS} />
            <Section title={t('assistant.consent.preview')}>
                <Card testID="assistant-summary">
                    <SummaryPreview />
                </Card>
            </Section>
        </Page>
    );
};
