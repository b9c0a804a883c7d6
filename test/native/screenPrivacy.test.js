import { Platform } from 'react-native';
import { screenPrivacy } from '../../device/screenPrivacy';

const mockWindow = { isSecure: false };

// Like the library, this mock makes no native call while it considers capture prevented.
jest.mock('expo-screen-capture', () => {
    let isPrevented = false;
    return {
        async preventScreenCaptureAsync() {
            if (!isPrevented) mockWindow.isSecure = true;
            isPrevented = true;
        },
        async allowScreenCaptureAsync() {
            mockWindow.isSecure = false;
            isPrevented = false;
        },
    };
});

test('Android secures the window of a recreated activity', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await screenPrivacy.setEnabled(true);
    mockWindow.isSecure = false;

    await screenPrivacy.setEnabled(true);

    expect(mockWindow.isSecure).toBe(true);
});
