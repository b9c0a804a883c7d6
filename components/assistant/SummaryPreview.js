import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { SUMMARY_AMOUNT_KEYS } from '../../rules/assistant';
import { getAssistantSummary } from '../../services/assistantService';
import { DetailRow } from '../cards';
import { Amount, QueryView } from '../common';

/** Every value that is sent with a question. */
export const SummaryPreview = () => {
    const { t } = useTranslation();
    const summaryQuery = useQuery(getAssistantSummary);

    return (
        <QueryView query={summaryQuery}>
            {(summary) => (
                <>
                    <DetailRow label={t('assistant.summary.daysRemaining')} value={summary.daysRemaining} />
                    {SUMMARY_AMOUNT_KEYS.map((key) => (
                        <DetailRow key={key} label={t(`assistant.summary.${key}`)}>
                            <Amount satang={summary[key]} variant="label" />
                        </DetailRow>
                    ))}
                    {Object.entries(summary.spendingSatangByCategory).map(([categoryId, satang]) => (
                        <DetailRow key={categoryId} label={t(`categories.${categoryId}`)}>
                            <Amount satang={satang} variant="label" />
                        </DetailRow>
                    ))}
                </>
            )}
        </QueryView>
    );
};
