import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LabelSlot } from '@/runtime/labelSlots';
import LabelText from './LabelText';
import { slotStyle } from './SceneLabels.styles';

/** Hiding by position leaves one property to animate, and the cheapest. */
const OFF_SCREEN = { x: -1000, y: 0 };

interface SceneLabelProps {
    slot: LabelSlot;
}

function SceneLabel({ slot }: SceneLabelProps) {
    const { position } = slot;
    const placed = useAnimatedStyle(() => {
        const { x, y } = position.get() ?? OFF_SCREEN;
        return { transform: [{ translateX: x }, { translateY: y }] };
    });
    return (
        <Animated.View style={[slotStyle, placed]}>
            <LabelText slot={slot} />
        </Animated.View>
    );
}

export default memo(SceneLabel);
