import { act, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, Text } from 'react-native';
import { LockGate } from '../../components/lock';
import { ModalLayer } from '../../components/modals/ModalLayer';
import { i18n } from '../../locales/i18n';
import { useAppStore } from '../../stores/appStore';
import { useLockStore } from '../../stores/lockStore';

jest.mock('../../components/common/Icon', () => ({ Icon: () => null }));

const authenticator = { cancelPrompt: jest.fn() };

function renderRelockedGate({ isPromptOpen = false } = {}) {
    useAppStore.setState({ services: { authenticator, screenPrivacy: { setEnabled: async () => {} } } });
    useLockStore.setState({ status: 'unlocked' });
    render(
        <I18nextProvider i18n={i18n}>
            <LockGate>
                <Text>Balance</Text>
            </LockGate>
        </I18nextProvider>,
    );
    act(() => useLockStore.setState({ status: 'locked', isPromptOpen }));
}

test('a relock hides the content', () => {
    renderRelockedGate();

    expect(screen.getByText('Balance', { includeHiddenElements: true })).not.toBeVisible();
});

test('a relock keeps the native views of the content on iOS', () => {
    renderRelockedGate();

    const [contentView] = screen.toJSON();

    expect(contentView.props.style).toEqual({ flex: 1, opacity: 0, pointerEvents: 'none' });
});

test('the Unlock button cancels a prompt that the system has dropped', async () => {
    renderRelockedGate({ isPromptOpen: true });

    await userEvent.press(screen.getByRole('button'));

    expect(authenticator.cancelPrompt).toHaveBeenCalledTimes(1);
});

test('opening a modal dismisses the keyboard', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    render(<ModalLayer placement="center" onClose={() => {}} />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
