import { useTranslation } from 'react-i18next';
import { Page, Section } from '../components/common';
import { GeneralSettingsCard, LinkList, LockSettingsCard } from '../components/settings';

export default function SettingsScreen() {
    const { t } = useTranslation();

    return (
        <Page title={t('menu.Settings.title')}>
            <Section title={t('settings.security')}>
                <LockSettingsCard />
            </Section>
            <Section title={t('settings.recording')}>
                <LinkList iconsByRoute={{ Guides: 'flash', PromptPay: 'qr-code', Backup: 'cloud-upload' }} />
            </Section>
            <Section title={t('settings.general')}>
                <GeneralSettingsCard />
                <LinkList iconsByRoute={{ Premium: 'sparkles', Privacy: 'shield-checkmark' }} />
            </Section>
        </Page>
    );
}
