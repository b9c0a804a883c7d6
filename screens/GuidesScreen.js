import { useTranslation } from 'react-i18next';
import { TopicList } from '../components/cards';
import { Notice, Page } from '../components/common';

const ICONS_BY_TOPIC = { share: 'share-social', automation: 'flash', sms: 'chatbox-ellipses', widgets: 'apps' };

export default function GuidesScreen({ navigation }) {
    const { t } = useTranslation();

    return (
        <Page title={t('menu.Guides.title')}>
            <TopicList
                keyPrefix="guides.topics"
                iconsByTopic={ICONS_BY_TOPIC}
                onPressTopic={(topic) => navigation.navigate('Guide', { topic })}
            />
            <Notice icon="shield-checkmark" message={t('guides.onlyPending')} />
        </Page>
    );
}
