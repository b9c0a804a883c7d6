import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isEnabled) {
    return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
}

/** Android has only FLAG_SECURE, which blocks screenshots too. */
async function setSecureFlag(isEnabled) {
    // The library ignores a repeated prevent call, although a recreated activity starts without the flag.
    await allowScreenCaptureAsync();
    if (isEnabled) await preventScreenCaptureAsync();
}

/** Native app-switcher protection, which applies even when the snapshot is taken before JavaScript draws the cover. */
export const screenPrivacy = {
    setEnabled: (isEnabled) => (Platform.OS === 'ios' ? setAppSwitcherBlur(isEnabled) : setSecureFlag(isEnabled)),
};
