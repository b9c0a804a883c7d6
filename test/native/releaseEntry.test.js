import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { loadSampleBudget } from '../../dev/samples/loadSampleBudget';
import { clock } from '../../device/system';
import { STACK_ROUTES, TAB_ROUTES } from '../../navigation/routes';
import { importAlert } from '../../services/importService';
import { useAppStore } from '../../stores/appStore';
import { navigationRef } from '../../stores/navigationStore';
import { useToastStore } from '../../stores/toastStore';
import { createReading, importSlip, parseTestTime } from '../support/ledgerFixtures';
import { getVisitsByRoute } from '../support/routeVisits';

const RENDER_TIMEOUT = { timeout: 30_000 };

jest.mock('expo-sqlite', () => ({
    openDatabaseAsync: () => require('../../dev/node/createMemoryDriver').createMemoryDriver().open(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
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
jest.mock('expo-speech-recognition', () => ({
    ExpoSpeechRecognitionModule: { supportsOnDeviceRecognition: () => false },
}));
jest.mock('expo-screen-capture', () => ({ disableAppSwitcherProtectionAsync: async () => {} }));
// Without a measured size, FlashList renders no item.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 800 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 800 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 200 }),
}));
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

async function seedEveryFeature(services) {
    await services.settings.update({
        isOnboardingComplete: true,
        premiumUntil: parseTestTime('2028-01-01 00:00'),
        aiConsent: true,
    });
    await loadSampleBudget(services);
    // A second import is a duplicate only while the first photo exists.
    jest.spyOn(services.images, 'getDisplayUri').mockResolvedValue('ph://slip');
    const reading = createReading();
    await importSlip(services, reading);
    await importSlip(services, reading);
    await importAlert(services, '10/02/70 08:15 บช X-2345 เงินเข้า 500.00 คงเหลือ 900.00 บ.', { receivedAt: clock.now() });
}

async function selectId({ database }, tableAndCondition) {
    const row = await database.read((sql) => sql.getFirst(`SELECT id FROM ${tableAndCondition}`));
    return row.id;
}

async function openRoute(services, routeName, params) {
    const route =
        routeName in TAB_ROUTES ? { name: 'Tabs', params: { screen: routeName } } : { name: routeName, params };
    await act(async () => navigationRef.resetRoot({ routes: [route] }));
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull(), RENDER_TIMEOUT);
}

/** The test renderer and the browser accept a string outside Text, which a phone reports as an error. */
function listBareStrings(node) {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listBareStrings);
}

function getScreenState() {
    return {
        routeName: navigationRef.getCurrentRoute().name,
        errorStateCount: screen.queryAllByTestId('error-state').length,
        toast: useToastStore.getState().toast,
        bareStrings: listBareStrings(screen.toJSON()),
    };
}

jest.spyOn(clock, 'now').mockReturnValue(parseTestTime('23:00'));
const RootComponent = loadReleaseEntry();

test('the release entry reaches Home without an error', async () => {
    render(<RootComponent />);

    await userEvent.press(await screen.findByRole('button', { name: 'Skip setup' }, RENDER_TIMEOUT));

    expect(await screen.findByTestId('left-to-spend', {}, RENDER_TIMEOUT)).toHaveTextContent('฿0.00');
    expect(useToastStore.getState().toast).toBeNull();
});

test('the release entry opens every route without an error', async () => {
    render(<RootComponent />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true), RENDER_TIMEOUT);
    const { services } = useAppStore.getState();
    await act(() => seedEveryFeature(services));
    const baseSettings = services.settings.get();
    const visitsByRoute = await act(() =>
        getVisitsByRoute((tableAndCondition) => selectId(services, tableAndCondition)),
    );

    for (const routeName of Object.keys({ ...TAB_ROUTES, ...STACK_ROUTES })) {
        for (const { params, settings } of visitsByRoute[routeName] ?? [{}]) {
            await act(() => services.settings.update({ ...baseSettings, ...settings }));
            await openRoute(services, routeName, params);

            expect(getScreenState()).toEqual({ routeName, errorStateCount: 0, toast: null, bareStrings: [] });
        }
    }
});

test.each([
    ['Premium', /^Purchases aren’t available/, 'Restore'],
    ['Assistant', /^The assistant isn’t available/, 'Send'],
])(
    'the release’s %s screen reports its absent service in place of the controls',
    async (routeName, message, buttonName) => {
        render(<RootComponent />);
        await waitFor(() => expect(navigationRef.isReady()).toBe(true), RENDER_TIMEOUT);
        const { services } = useAppStore.getState();
        await act(() => services.settings.update({ isOnboardingComplete: true, aiConsent: true }));

        await act(async () => navigationRef.resetRoot({ routes: [{ name: routeName }] }));

        expect(await screen.findByText(message, {}, RENDER_TIMEOUT)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: new RegExp(`^${buttonName}`) })).toBeNull();
    },
);
