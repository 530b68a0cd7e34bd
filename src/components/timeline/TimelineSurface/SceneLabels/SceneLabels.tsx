import { useEffect, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { labelOpacity } from '@/runtime/breakOpen/backdrop';
import { noteRendered, setLabelRoom } from '@/runtime/labels/labelPacing';
import { useBetweenFrames } from '@/state/betweenFrames';
import { useOnScreen, type OnScreen } from '@/state/onScreen';
import { MAX_TEXT_SCALE } from './LabelText';
import SceneLabel, { FacesContext } from './SceneLabel';
import { useStyles } from './SceneLabels.styles';

const facesIn = ({ faces }: OnScreen) => faces;

/** The ruler's labels and the titles, as native text, which serves every script. Capsules have their own names. */
export default function SceneLabels() {
    const styles = useStyles();
    const faces = useBetweenFrames(useOnScreen, facesIn);
    useLayoutEffect(() => noteRendered(faces), [faces]);
    const { fontScale } = useWindowDimensions();
    useEffect(() => setLabelRoom({ textScale: Math.min(fontScale, MAX_TEXT_SCALE) }), [fontScale]);
    const fading = useAnimatedStyle(() => ({ opacity: labelOpacity.get() }));

    return (
        <Animated.View aria-hidden style={[styles.layer, fading]}>
            <FacesContext value={faces}>
                {faces.map((_, slot) => (
                    <SceneLabel key={slot} slot={slot} styles={styles} />
                ))}
            </FacesContext>
        </Animated.View>
    );
}
