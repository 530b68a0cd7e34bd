import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useOnScreen } from '@/state/onScreen';
import CapsuleButton from './CapsuleButton';
import { styles } from './CapsuleButtons.styles';
import { useFocusReturn } from './useFocusReturn';

/** An unseen button on each capsule, for screen readers and keyboards. Fingers go through the gestures. */
export default function CapsuleButtons() {
    useFocusReturn();
    // A dense fortnight has a few hundred, and rendering them must not hold up a frame.
    const spots = useDeferredValue(useOnScreen((state) => state.spots));
    return (
        <View style={styles.layer}>
            {spots.map(({ key, name, x, y }) => (
                <CapsuleButton key={key} capsuleKey={key} name={name} x={x} y={y} />
            ))}
        </View>
    );
}
