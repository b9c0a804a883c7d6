import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue, withDelay, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeDirection } from '../../utils/swipe';

/** The first axis on which a drag passes this distance decides between swiping the card and scrolling the list. */
const AXIS_LOCK_RANGE = [-14, 14];
const SLIDE_OUT_WIDTH_RATIO = 1.1;
const SLIDE_TIMING = { duration: 160, reduceMotion: ReduceMotion.System };
const RETURN_SPRING = { duration: 250, dampingRatio: 0.85 };
const RETURN_DELAY_MS = 1000;

/**
 * The horizontal swipe of one list cell, for SwipeableCard. With `removesItem`, a right swipe slides the card out
 * before it calls `onSwipeRight`, which must not reject. `swipeRight()` does the same for a button.
 */
export function useCardSwipe({ itemId, removesItem, onSwipeRight, onSwipeLeft }) {
    const offsetX = useSharedValue(0);
    const width = useSharedValue(0);
    const isDragging = useSharedValue(false);

    // A recycled cell starts at rest, and a drag that began on its previous item must not act on the new one.
    useLayoutEffect(() => {
        isDragging.set(false);
        offsetX.set(0);
    }, [itemId, isDragging, offsetX]);

    async function removeItem() {
        await onSwipeRight();
        // The item is still listed if the action failed or was undone before the list reloaded.
        if (offsetX.get() >= width.get()) {
            offsetX.set(withDelay(RETURN_DELAY_MS, withTiming(0, SLIDE_TIMING), ReduceMotion.Never));
        }
    }

    const swipeRight = () => {
        'worklet';
        if (removesItem) {
            offsetX.set(withTiming(width.get() * SLIDE_OUT_WIDTH_RATIO, SLIDE_TIMING, () => scheduleOnRN(removeItem)));
        } else {
            scheduleOnRN(onSwipeRight);
        }
    };

    const gesture = Gesture.Pan()
        .withTestId(`swipe-${itemId}`)
        .activeOffsetX(AXIS_LOCK_RANGE)
        .failOffsetY(AXIS_LOCK_RANGE)
        .onStart(() => isDragging.set(true))
        .onUpdate((event) => {
            if (isDragging.get()) offsetX.set(event.translationX);
        })
        .onEnd((event, isCompleted) => {
            const direction = isCompleted && isDragging.get() ? getSwipeDirection(event) : null;
            isDragging.set(false);
            if (direction !== 'right' || !removesItem) offsetX.set(withSpring(0, RETURN_SPRING));
            if (direction === 'right') swipeRight();
            if (direction === 'left') scheduleOnRN(onSwipeLeft);
        });

    return { gesture, offsetX, swipeRight, handleLayout: (event) => width.set(event.nativeEvent.layout.width) };
}
