import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { importPickedImages } from '../../stores/scanStore';
import { Button } from '../buttons';

/** Opens the system's photo picker, which needs no photo access, and reads the chosen images. */
export const PickSlipsButton = () => {
    const { t } = useTranslation();
    const pickAction = useAction(importPickedImages);

    return (
        <Button
            variant="secondary"
            icon="images-outline"
            label={t('scan.pick')}
            isBusy={pickAction.isRunning}
            onPress={pickAction.run}
        />
    );
};
