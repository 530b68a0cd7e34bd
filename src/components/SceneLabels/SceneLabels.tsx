import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLabelSlots } from '@/runtime/labelSlots';
import { setLabelRoom } from '@/runtime/overlay';
import { labelOpacity } from '@/runtime/reveal';
import { MAX_TEXT_SCALE } from './LabelText';
import SceneLabel from './SceneLabel';
import { useStyles } from './SceneLabels.styles';

/** The ruler's labels and the titles, as native text, which serves every script. Capsules have their own names. */
export default function SceneLabels() {
    const styles = useStyles();
    const slots = useLabelSlots((state) => state.slots);
    const { fontScale } = useWindowDimensions();
    useEffect(() => setLabelRoom({ textScale: Math.min(fontScale, MAX_TEXT_SCALE) }), [fontScale]);
    const fading = useAnimatedStyle(() => ({ opacity: labelOpacity.get() }));

    return (
        <Animated.View aria-hidden style={[styles.layer, fading]}>
            {slots.map((slot, index) => (
                <SceneLabel key={index} slot={slot} styles={styles} />
            ))}
        </Animated.View>
    );
}
