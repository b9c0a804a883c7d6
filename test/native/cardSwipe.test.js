import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useCardSwipe } from '../../components/review/useCardSwipe';

const CARD_WIDTH = 340;

const Cell = ({ onRender, ...swipeOptions }) => {
    const swipe = useCardSwipe({ removesItem: true, ...swipeOptions });
    onRender(swipe);
    return (
        <GestureDetector gesture={swipe.gesture}>
            <View />
        </GestureDetector>
    );
};

function renderCell() {
    const callbacks = { onRender: jest.fn(), onSwipeRight: jest.fn(), onSwipeLeft: jest.fn() };
    const { rerender } = render(<Cell itemId="first" {...callbacks} />);
    const [swipe] = callbacks.onRender.mock.lastCall;
    swipe.handleLayout({ nativeEvent: { layout: { width: CARD_WIDTH } } });
    return {
        ...callbacks,
        swipe,
        recycleCell: (props) => rerender(<Cell itemId="second" {...callbacks} {...props} />),
    };
}

function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function dragCard({ translationX, velocityX = 0, state = State.END }) {
    fireGestureHandler(getByGestureTestId('swipe-first'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.ACTIVE, translationX },
        { state, translationX, velocityX },
    ]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
    ['a long drag to the right swipes right', { translationX: 150 }, [1, 0]],
    ['a long drag to the left swipes left', { translationX: -150 }, [0, 1]],
    ['a short flick swipes', { translationX: 60, velocityX: 900 }, [1, 0]],
    ['a short slow drag does nothing', { translationX: 60 }, [0, 0]],
    ['a fast drag of a few points does nothing', { translationX: 20, velocityX: 3000 }, [0, 0]],
    ['a flick back cancels a long drag', { translationX: 150, velocityX: -3000 }, [0, 0]],
    ['a drag that the system cancels does nothing', { translationX: 150, state: State.CANCELLED }, [0, 0]],
])('%s', async (description, drag, expectedCallCounts) => {
    const { onSwipeRight, onSwipeLeft } = renderCell();

    dragCard(drag);
    await advanceTime(500);

    expect([onSwipeRight.mock.calls.length, onSwipeLeft.mock.calls.length]).toEqual(expectedCallCounts);
});

test('a recycled cell shows its next item at rest', async () => {
    const { swipe, recycleCell } = renderCell();
    dragCard({ translationX: 150 });
    await advanceTime(500);
    expect(swipe.offsetX.get()).toBeGreaterThan(CARD_WIDTH);

    recycleCell();

    expect(swipe.offsetX.get()).toBe(0);
});

test('a cell recycled during the slide acts on the swiped item and not on the next one', async () => {
    const { onSwipeRight, recycleCell } = renderCell();
    const onNextItemSwipeRight = jest.fn();
    dragCard({ translationX: 150 });
    await advanceTime(50);

    recycleCell({ onSwipeRight: onNextItemSwipeRight });
    await advanceTime(500);

    expect(onSwipeRight).toHaveBeenCalledTimes(1);
    expect(onNextItemSwipeRight).not.toHaveBeenCalled();
});

test('a card that stays in the list after its swipe slides back', async () => {
    const { swipe } = renderCell();
    dragCard({ translationX: 150 });
    await advanceTime(500);

    await advanceTime(1500);

    expect(swipe.offsetX.get()).toBe(0);
});
