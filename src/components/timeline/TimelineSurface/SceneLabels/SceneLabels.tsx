import { useEffect, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { labelOpacity } from '@/runtime/breakOpen/backdrop';
import { noteRendered, setLabelRoom } from '@/runtime/labels/labelPacing';
import { useOnScreen } from '@/state/onScreen';
import { MAX_TEXT_SCALE } from './LabelText';
import SceneLabel from './SceneLabel';
import { useStyles } from './SceneLabels.styles';

/** The ruler's labels and the titles, as native text, which serves every script. Capsules have their own names. */
export default function SceneLabels() {
    const styles = useStyles();
    const faces = useOnScreen((state) => state.faces);
    useLayoutEffect(() => noteRendered(faces), [faces]);
    const { fontScale } = useWindowDimensions();
    useEffect(() => setLabelRoom({ textScale: Math.min(fontScale, MAX_TEXT_SCALE) }), [fontScale]);
    const fading = useAnimatedStyle(() => ({ opacity: labelOpacity.get() }));

    return (
        <Animated.View aria-hidden style={[styles.layer, fading]}>
            {faces.map((face, slot) => (
                <SceneLabel key={slot} slot={slot} face={face} styles={styles} />
            ))}
        </Animated.View>
    );
}
