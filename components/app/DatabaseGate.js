import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useEraseAction } from '../../hooks/useEraseAction';
import { useAppStore } from '../../stores/appStore';
import { openDatabase } from '../../stores/startApp';
import { Button } from '../buttons';
import { AppText, BrandCover } from '../common';
import { FailureView } from './FailureView';

/** Renders `children` only while the database is open. */
export const DatabaseGate = ({ children }) => {
    const { t } = useTranslation();
    const isDatabaseOpen = useAppStore((state) => state.isDatabaseOpen);
    const databaseError = useAppStore((state) => state.databaseError);
    const openAction = useAction(openDatabase);
    const eraseAction = useEraseAction();

    if (databaseError) {
        return (
            <FailureView error={databaseError} onRetry={openAction.run}>
                {databaseError.code === 'errors.databaseDamaged' && (
                    <>
                        <Button variant="danger" label={t('privacy.erase')} onPress={eraseAction.run} />
                        <AppText variant="detail" color="secondary" align="center">
                            {t('app.restoreAfterErase')}
                        </AppText>
                    </>
                )}
            </FailureView>
        );
    }
    return isDatabaseOpen ? children : <BrandCover />;
};
