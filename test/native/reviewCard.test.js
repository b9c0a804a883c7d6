import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ReviewCard } from '../../components/review/ReviewCard';
import { i18n } from '../../locales/i18n';
import { confirmWithUndo } from '../../stores/undoableActions';

jest.mock('../../components/bills', () => ({ BillMatchAction: () => null }));
jest.mock('../../components/scan', () => ({}));
jest.mock('../../components/splits', () => ({ ShareMatchAction: () => null }));
jest.mock('../../components/common/Icon', () => ({ Icon: () => null }));
jest.mock('../../stores/undoableActions', () => ({ confirmWithUndo: jest.fn() }));

const CARD = {
    id: 'coffee',
    source: 'sms',
    direction: 'out',
    amountSatang: 6500,
    occurredAt: 0,
    counterparty: 'Coffee shop',
    category: { name: 'categories.food' },
    alerts: [],
    blockers: [],
    doubtfulFields: [],
};

const navigation = { navigate: jest.fn() };

async function performAccessibilityAction(card, actionName) {
    render(
        <I18nextProvider i18n={i18n}>
            <NavigationContext value={navigation}>
                <ReviewCard card={card} />
            </NavigationContext>
        </I18nextProvider>,
    );
    fireEvent(screen.getByText(card.counterparty), 'accessibilityAction', { nativeEvent: { actionName } });
    await act(() => jest.advanceTimersByTimeAsync(500));
}

beforeAll(() => i18n.changeLanguage('en'));
beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a screen reader’s Confirm action confirms the card', async () => {
    await performAccessibilityAction(CARD, 'Confirm');

    expect(confirmWithUndo.mock.calls.map(([, transactionId]) => transactionId)).toEqual(['coffee']);
});

test('a screen reader’s Edit action opens the form', async () => {
    await performAccessibilityAction(CARD, 'Edit');

    expect(navigation.navigate).toHaveBeenCalledWith('TransactionForm', { transactionId: 'coffee' });
});

test('a card with a future date says why it cannot be confirmed', async () => {
    await performAccessibilityAction({ ...CARD, blockers: ['dateFuture'] }, 'Fill in');

    expect(screen.getByText(/This date is in the future/)).toBeTruthy();
});

test('a card with a future date opens the form', async () => {
    await performAccessibilityAction({ ...CARD, blockers: ['dateFuture'] }, 'Fill in');

    expect(navigation.navigate).toHaveBeenCalledWith('TransactionForm', { transactionId: 'coffee' });
});
