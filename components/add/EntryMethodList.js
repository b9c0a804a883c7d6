import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { importPickedImages } from '../../stores/scanStore';
import { TopicList } from '../cards';
import { Section } from '../common';
import { ScanStatus } from '../scan';

const ICONS_BY_TOPIC = { TransactionForm: 'create', picker: 'images', PasteAlert: 'chatbox-ellipses' };

export const EntryMethodList = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const pickAction = useAction(importPickedImages);

    return (
        <Section title={t('add.otherWays')}>
            {pickAction.isRunning && <ScanStatus />}
            <TopicList
                keyPrefix="add.ways"
                iconsByTopic={ICONS_BY_TOPIC}
                onPressTopic={(topic) => (topic === 'picker' ? pickAction.run() : navigation.navigate(topic))}
            />
        </Section>
    );
};
