import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { updateSettings } from '../../services/settingsService';
import { Button } from '../buttons';
import { Sheet } from '../modals';
import { SummaryPreview } from './SummaryPreview';

export const ConsentSheet = ({ onClose }) => {
    const { t } = useTranslation();
    const updateAction = useAction(updateSettings);

    return (
        <Sheet title={t('assistant.consent.review')} onClose={onClose}>
            <SummaryPreview />
            <Button
                variant="neutral"
                label={t('assistant.consent.withdraw')}
                onPress={() => updateAction.run({ aiConsent: false })}
            />
        </Sheet>
    );
};
