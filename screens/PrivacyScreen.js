import { useTranslation } from 'react-i18next';
import { Button } from '../components/buttons';
import { TopicList } from '../components/cards';
import { Notice, Page, Section } from '../components/common';
import { useEraseAction } from '../hooks/useEraseAction';

const STORED_TOPIC_ICONS = { records: 'wallet', slips: 'receipt', photos: 'images', alerts: 'chatbox' };
const OUTGOING_TOPIC_ICONS = { exports: 'share', backup: 'cloud-upload', assistant: 'chatbubbles', support: 'mail' };

export default function PrivacyScreen() {
    const { t } = useTranslation();
    const eraseAction = useEraseAction();

    return (
        <Page title={t('menu.Privacy.title')}>
            <Notice tone="success" icon="shield-checkmark" message={t('privacy.promise')} />
            <Section title={t('privacy.stored')}>
                <TopicList keyPrefix="privacy.topics" iconsByTopic={STORED_TOPIC_ICONS} />
            </Section>
            <Section title={t('privacy.outgoing')}>
                <TopicList keyPrefix="privacy.topics" iconsByTopic={OUTGOING_TOPIC_ICONS} />
            </Section>
            <Button variant="danger" icon="trash-outline" label={t('privacy.erase')} onPress={eraseAction.run} />
        </Page>
    );
}
