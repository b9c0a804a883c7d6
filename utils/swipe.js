/** The drag distance, in points, past which releasing a card completes its swipe. */
export const SWIPE_THRESHOLD = 110;

const MIN_FLICK_DISTANCE = 48;
const PROJECTION_SECONDS = 0.1;

/** 'left', 'right' or null for a released drag. The threshold applies to the position projected from `velocityX`. */
export function getSwipeDirection({ translationX, velocityX }) {
    'worklet';
    const projectedX = translationX + velocityX * PROJECTION_SECONDS;
    if (translationX >= MIN_FLICK_DISTANCE && projectedX >= SWIPE_THRESHOLD) return 'right';
    if (translationX <= -MIN_FLICK_DISTANCE && projectedX <= -SWIPE_THRESHOLD) return 'left';
    return null;
}
