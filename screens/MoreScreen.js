import { useTranslation } from 'react-i18next';
import { Page, Section } from '../components/common';
import { LinkList } from '../components/settings';

export default function MoreScreen() {
    const { t } = useTranslation();

    return (
        <Page title={t('tabs.More')}>
            <Section title={t('menu.planning')}>
                <LinkList
                    iconsByRoute={{ Bills: 'receipt', Income: 'cash', SalarySplit: 'git-branch', Splits: 'people' }}
                />
            </Section>
            <Section title={t('menu.insights')}>
                <LinkList
                    iconsByRoute={{
                        Stats: 'pie-chart',
                        Business: 'storefront',
                        Tax: 'document-text',
                        Assistant: 'chatbubbles',
                    }}
                />
            </Section>
            <Section title={t('app.name')}>
                <LinkList iconsByRoute={{ Settings: 'settings', Privacy: 'shield-checkmark', Premium: 'sparkles' }} />
            </Section>
        </Page>
    );
}
