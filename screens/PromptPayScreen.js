import { useTranslation } from 'react-i18next';
import { QueryPage } from '../components/common';
import { PromptPayForm } from '../components/settings';
import { useQuery } from '../hooks/useQuery';
import { getPromptPayDefaults } from '../services/promptPayService';

export default function PromptPayScreen() {
    const { t } = useTranslation();
    const defaultsQuery = useQuery(getPromptPayDefaults);

    return (
        <QueryPage query={defaultsQuery} title={t('menu.PromptPay.title')}>
            {(defaults) => <PromptPayForm {...defaults} />}
        </QueryPage>
    );
}
