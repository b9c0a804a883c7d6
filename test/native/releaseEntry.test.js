import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';

const RENDER_TIMEOUT = { timeout: 30_000 };

jest.mock('expo-sqlite', () => ({
    openDatabaseAsync: () => require('../../dev/node/createMemoryDriver').createMemoryDriver().open(),
}));
jest.mock('expo-media-library', () => ({
    getPermissionsAsync: async () => ({ status: 'undetermined', accessPrivileges: 'none' }),
    addListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-file-system', () => {
    class Directory {
        exists = false;
    }
    return { Directory, Paths: { appleSharedContainers: { 'group.slipjai': new Directory() } } };
});
jest.mock('expo-share-intent', () => ({ ShareIntentModule: { addListener: () => ({ remove: () => {} }) } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', languageTag: 'en-TH' }] }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo-screen-capture', () => ({ disableAppSwitcherProtectionAsync: async () => {} }));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

function loadReleaseEntry() {
    AppState.currentState = 'active';
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
    return getRootComponent();
}

const RootComponent = loadReleaseEntry();

test('the release entry reaches Home without an error', async () => {
    render(<RootComponent />);

    await userEvent.press(await screen.findByRole('button', { name: 'Skip setup' }, RENDER_TIMEOUT));

    expect(await screen.findByTestId('left-to-spend', {}, RENDER_TIMEOUT)).toHaveTextContent('฿0.00');
    expect(require('../../stores/toastStore').useToastStore.getState().toast).toBeNull();
});
