import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import LabelText, { type LabelTextProps } from './LabelText';

/** Hiding by position leaves one property to animate, and the cheapest. */
const OFF_SCREEN = { x: -1000, y: 0 };

function SceneLabel({ pooled, styles }: LabelTextProps) {
    const { position } = pooled;
    const placed = useAnimatedStyle(() => {
        const { x, y } = position.get() ?? OFF_SCREEN;
        return { transform: [{ translateX: x }, { translateY: y }] };
    });
    return (
        <Animated.View style={[styles.pooled, placed]}>
            <LabelText pooled={pooled} styles={styles} />
        </Animated.View>
    );
}

export default memo(SceneLabel);
