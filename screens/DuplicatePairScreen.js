import { useTranslation } from 'react-i18next';
import { Button, HideAmountsButton } from '../components/buttons';
import { Notice, Page, QueryView } from '../components/common';
import { PairComparison, PairDecision, RestoreButton } from '../components/review';
import { useQuery } from '../hooks/useQuery';
import { getDuplicatePair } from '../services/duplicateService';

export default function DuplicatePairScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { duplicateId } = route.params;
    const query = useQuery(getDuplicatePair, duplicateId);

    function renderPair(duplicate) {
        if (duplicate === null) return <Notice message={t('duplicates.missing')} />;
        const { transactionId, isDeleted } = duplicate.original;
        return (
            <>
                <Notice message={t(`ledger.duplicateReasons.${duplicate.reason}`)} />
                <PairComparison duplicate={duplicate} />
                {isDeleted ? (
                    <RestoreButton transactionId={transactionId} label={t('duplicates.restoreOriginal')} />
                ) : (
                    <Button
                        compact
                        variant="text"
                        label={t('duplicates.openOriginal')}
                        onPress={() => navigation.navigate('TransactionForm', { transactionId })}
                    />
                )}
            </>
        );
    }

    return (
        <Page
            title={t('duplicates.compare')}
            actions={<HideAmountsButton />}
            footer={query.data && <PairDecision duplicateId={duplicateId} />}
        >
            <QueryView query={query}>{renderPair}</QueryView>
        </Page>
    );
}
