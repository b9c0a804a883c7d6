import { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

const NO_PASSCODE_ERRORS = ['passcode_not_set', 'not_enrolled'];

export const authenticator = {
    /** Resolves to 'success', 'noPasscode' or 'failed'. The system falls back to the device passcode by itself. */
    async authenticate(promptMessage) {
        const { success, error } = await authenticateAsync({ promptMessage });
        if (success) {
            return 'success';
        }
        // Either signal alone is ambiguous: 'not_enrolled' can mean no biometrics, and iOS reports NONE on any error.
        const hasNoPasscode =
            NO_PASSCODE_ERRORS.includes(error) && (await getEnrolledLevelAsync()) === SecurityLevel.NONE;
        return hasNoPasscode ? 'noPasscode' : 'failed';
    },

    /**
     * Makes a pending `authenticate` resolve to 'failed'. Android drops, without any callback, a prompt that is
     * requested while the activity is stopping. iOS always reports a result.
     */
    async cancelPrompt() {
        if (Platform.OS === 'android') await cancelAuthenticate();
    },
};
