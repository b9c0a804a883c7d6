import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../hooks/useTheme';
import { Card } from '../cards';
import { SwipeHint } from './SwipeHint';

/** A Card that follows `swipe`, the result of useCardSwipe. Each hint is the `{ icon, tone }` of a SwipeHint. */
export const SwipeableCard = ({ swipe, rightHint, leftHint, ...cardProps }) => {
    const { gesture, offsetX, handleLayout } = swipe;
    const styles = useStyles();
    const [isDisplaced, setIsDisplaced] = useState(false);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

    // A displaced card's controls are disabled, so that a drag which starts on one does not also press it.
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
                    <Card inert={isDisplaced} style={isDisplaced && styles.displaced} {...cardProps} />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

const useStyles = createStyles(() => ({ displaced: { pointerEvents: 'none' } }));
