import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { getDueKey } from '../../rules/dues';
import { getTickOptions, rejectMatches } from '../../services/dueMatchService';
import { linkPayment } from '../../services/tickService';
import { ErrorNotice, QueryView } from '../common';
import { Sheet } from '../modals';
import { CandidateList } from './CandidateList';
import { TickActions } from './TickActions';

/** Offers matching slips first, then the other ways to tick or untick the due. */
export const TickSheet = ({ due, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatShortDate } = useFormatters();
    const dueKey = getDueKey(due);
    const optionsQuery = useQuery(getTickOptions, dueKey);
    const [isLinkingManually, setIsLinkingManually] = useState(false);
    const [error, setError] = useState(null);
    const actionCallbacks = { onSuccess: onClose, onError: setError };
    const linkAction = useAction(linkPayment, actionCallbacks);
    const rejectAction = useAction(rejectMatches, { onError: setError });
    const linkCandidate = (candidate) => linkAction.run(dueKey, candidate.id);

    function openScreen(routeName, params) {
        onClose();
        navigation.navigate(routeName, params);
    }

    const renderCandidates = ({ candidates }) => (
        <CandidateList
            title={t('ticks.otherPayments')}
            candidates={candidates}
            actionLabel={t('common.back')}
            onAction={() => setIsLinkingManually(false)}
            onSelect={linkCandidate}
        />
    );

    const renderOptions = ({ suggestions, payingPocket }) => (
        <>
            {suggestions.length > 0 && (
                <CandidateList
                    title={t('ticks.suggestions')}
                    candidates={suggestions}
                    actionLabel={t('ticks.reject')}
                    onAction={() => rejectAction.run(suggestions.map(({ id }) => id))}
                    onSelect={linkCandidate}
                />
            )}
            <TickActions
                due={due}
                payingPocket={payingPocket}
                actionCallbacks={actionCallbacks}
                onLinkManually={() => setIsLinkingManually(true)}
                onOpenScreen={openScreen}
            />
        </>
    );

    return (
        <Sheet title={`${due.name} · ${formatShortDate(due.dueDate)}`} onClose={onClose}>
            <ErrorNotice error={error} />
            <QueryView query={optionsQuery}>{isLinkingManually ? renderCandidates : renderOptions}</QueryView>
        </Sheet>
    );
};
