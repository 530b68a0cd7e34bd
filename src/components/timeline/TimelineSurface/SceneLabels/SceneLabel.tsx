import { createContext, memo, use } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { HIDDEN, labelPlaces } from '@/runtime/labels/labelPool';
import type { OnScreen } from '@/state/onScreen';
import LabelText from './LabelText';
import type { useStyles } from './SceneLabels.styles';

interface SceneLabelProps {
    slot: number;
    styles: ReturnType<typeof useStyles>;
}

/** Hiding by position leaves one property to animate. As one object, it costs nothing while it stays hidden. */
const OFF_SCREEN = [{ translateX: HIDDEN }, { translateY: HIDDEN }];

/** Not a prop, so that new words do not render the view that moves them. */
export const FacesContext = createContext<OnScreen['faces']>([]);

function SlotText({ slot, styles }: SceneLabelProps) {
    const face = use(FacesContext)[slot];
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
