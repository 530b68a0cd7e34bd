import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { HIDDEN, labelPlaces } from '@/runtime/labels/labelPool';
import type { LabelFace } from '@/timeline/labels/label';
import LabelText from './LabelText';
import type { useStyles } from './SceneLabels.styles';

interface SceneLabelProps {
    slot: number;
    face: LabelFace | null;
    styles: ReturnType<typeof useStyles>;
}

/** Hiding by position leaves one property to animate. As one object, it costs nothing while it stays hidden. */
const OFF_SCREEN = [{ translateX: HIDDEN }, { translateY: HIDDEN }];

function SceneLabel({ slot, face, styles }: SceneLabelProps) {
    const placed = useAnimatedStyle(() => {
        const places = labelPlaces.get();
        const x = places[2 * slot] ?? HIDDEN;
        return {
            transform: x === HIDDEN ? OFF_SCREEN : [{ translateX: x }, { translateY: places[2 * slot + 1] }],
        };
    });
    return (
        <Animated.View style={[styles.pooled, placed]}>
            {face && <LabelText face={face} styles={styles} />}
        </Animated.View>
    );
}

export default memo(SceneLabel);
