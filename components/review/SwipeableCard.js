import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IsPressIgnoredContext } from '../buttons';
import { Card } from '../cards';
import { SwipeHint } from './SwipeHint';

/** A Card that follows `swipe`, the result of useCardSwipe. Each hint is the `{ icon, tone }` of a SwipeHint. */
export const SwipeableCard = ({ swipe, rightHint, leftHint, ...cardProps }) => {
    const { gesture, offsetX, handleLayout } = swipe;
    const [isDisplaced, setIsDisplaced] = useState(false);
    // With reduced motion the card is back at rest before the release reaches the control under the pointer.
    const wasDisplaced = useDeferredValue(isDisplaced);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

    useAnimatedReaction(
        () => offsetX.get() !== 0,
        (hasOffset, hadOffset) => {
            if (hasOffset !== hadOffset) scheduleOnRN(setIsDisplaced, hasOffset);
        },
    );

    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} onLayout={handleLayout}>
                <SwipeHint offsetX={offsetX} direction="right" {...rightHint} />
                <SwipeHint offsetX={offsetX} direction="left" {...leftHint} />
                <Animated.View style={slideStyle}>
                    <IsPressIgnoredContext value={isDisplaced || wasDisplaced}>
                        <Card {...cardProps} />
                    </IsPressIgnoredContext>
                </Animated.View>
            </View>
        </GestureDetector>
    );
};
