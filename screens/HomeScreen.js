import { useTranslation } from 'react-i18next';
import { Page } from '../components/common';

export default function HomeScreen() {
    const { t } = useTranslation();
    return <Page title={t('tabs.Home')} />;
}
