import { useDeferredValue, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { labelOpacity } from '@/runtime/breakOpen/backdrop';
import { setLabelRoom } from '@/runtime/labels/labelPacing';
import { useOnScreen } from '@/state/onScreen';
import { MAX_TEXT_SCALE } from './LabelText';
import SceneLabel from './SceneLabel';
import { useStyles } from './SceneLabels.styles';

/** The ruler's labels and the titles, as native text, which serves every script. Capsules have their own names. */
export default function SceneLabels() {
    const styles = useStyles();
    const slots = useDeferredValue(useOnScreen(({ faces }) => faces.length));
    const { fontScale } = useWindowDimensions();
    useEffect(() => setLabelRoom({ textScale: Math.min(fontScale, MAX_TEXT_SCALE) }), [fontScale]);
    const fading = useAnimatedStyle(() => ({ opacity: labelOpacity.get() }));

    return (
        <Animated.View aria-hidden style={[styles.layer, fading]}>
            {Array.from({ length: slots }, (_, slot) => (
                <SceneLabel key={slot} slot={slot} styles={styles} />
            ))}
        </Animated.View>
    );
}
