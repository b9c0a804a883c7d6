import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { interpretPhrase } from '../../services/phraseService';
import { listActivePockets } from '../../services/pocketService';
import { ErrorNotice, QueryView } from '../common';
import { EntryCard } from './EntryCard';

function previewPhrase(services, text, pockets) {
    try {
        return { entry: interpretPhrase(services, text, pockets) };
    } catch (error) {
        return { error };
    }
}

/** The entry that `text` parses to, or its parse error. */
export const PhrasePreview = ({ text }) => {
    const services = useServices();
    const pocketsQuery = useQuery(listActivePockets);

    function renderPreview(pockets) {
        const { entry, error } = previewPhrase(services, text, pockets);
        return entry ? <EntryCard entry={entry} /> : <ErrorNotice error={error} tone="neutral" />;
    }

    return <QueryView query={pocketsQuery}>{renderPreview}</QueryView>;
};
