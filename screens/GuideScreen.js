import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice, Page } from '../components/common';
import { GuideSteps } from '../components/guides';
import { ChipGroup } from '../components/inputs';

const SYSTEM_OPTIONS = [
    { value: 'ios', label: 'iPhone', icon: 'logo-apple' },
    { value: 'android', label: 'Android', icon: 'logo-android' },
];

export default function GuideScreen({ route }) {
    const { t } = useTranslation();
    const [system, setSystem] = useState(Platform.OS === 'ios' ? 'ios' : 'android');
    const guide = t(`guides.topics.${route.params.topic}`, { returnObjects: true });

    return (
        <Page title={guide.title} subtitle={guide.detail}>
            <ChipGroup label={t('guides.system')} options={SYSTEM_OPTIONS} value={system} onChange={setSystem} />
            <GuideSteps steps={guide[system].steps} />
            <Notice message={guide[system].note} />
        </Page>
    );
}
