import { useEffect } from 'react';
import { i18n } from '../../locales/i18n';
import { useLockStore } from '../../stores/lockStore';
import { showToast } from '../../stores/toastStore';

/** Tells the user each time the app opens without authentication because the device passcode was removed. */
export function usePasscodeNotice() {
    const isOpenWithoutPasscode = useLockStore(
        (state) => state.isEnabled && state.isPasscodeMissing && state.status === 'unlocked',
    );

    useEffect(() => {
        if (isOpenWithoutPasscode) {
            showToast({ message: i18n.t('lock.passcodeRemoved') });
        }
    }, [isOpenWithoutPasscode]);
}
