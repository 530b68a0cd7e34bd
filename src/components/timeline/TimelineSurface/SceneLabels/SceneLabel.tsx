import { memo, useDeferredValue, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { noteRendered } from '@/runtime/labels/labelPacing';
import { HIDDEN, labelPlaces } from '@/runtime/labels/labelPool';
import { useOnScreen } from '@/state/onScreen';
import LabelText from './LabelText';
import type { useStyles } from './SceneLabels.styles';

interface SceneLabelProps {
    slot: number;
    styles: ReturnType<typeof useStyles>;
}

/** Hiding by position leaves one property to animate. As one object, it costs nothing while it stays hidden. */
const OFF_SCREEN = [{ translateX: HIDDEN }, { translateY: HIDDEN }];

/** New words are rendered between frames, and without the view that moves them. */
function SlotText({ slot, styles }: SceneLabelProps) {
    const face = useDeferredValue(useOnScreen(({ faces }) => faces[slot] ?? null));
    useLayoutEffect(() => noteRendered(slot, face), [slot, face]);
    return face && <LabelText face={face} styles={styles} />;
}

function SceneLabel({ slot, styles }: SceneLabelProps) {
    const placed = useAnimatedStyle(() => {
        const places = labelPlaces.get();
        const x = places[2 * slot] ?? HIDDEN;
        return {
            transform: x === HIDDEN ? OFF_SCREEN : [{ translateX: x }, { translateY: places[2 * slot + 1] }],
        };
    });
    return (
        <Animated.View style={[styles.pooled, placed]}>
            <SlotText slot={slot} styles={styles} />
        </Animated.View>
    );
}

export default memo(SceneLabel);
