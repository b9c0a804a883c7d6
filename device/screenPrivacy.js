import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Native app-switcher protection, which applies even when the snapshot is taken before JavaScript draws the cover. */
export const screenPrivacy = {
    setEnabled(isEnabled) {
        if (Platform.OS === 'ios') {
            return isEnabled
                ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
                : disableAppSwitcherProtectionAsync();
        }
        // Android has only FLAG_SECURE, which blocks screenshots too.
        return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
};
