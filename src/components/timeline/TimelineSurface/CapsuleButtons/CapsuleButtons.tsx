import { View } from 'react-native';
import { useBetweenFrames } from '@/state/betweenFrames';
import { useOnScreen, type OnScreen } from '@/state/onScreen';
import CapsuleButton from './CapsuleButton';
import { styles } from './CapsuleButtons.styles';
import { useFocusReturn } from './useFocusReturn';

const spotsIn = ({ spots }: OnScreen) => spots;

/** An unseen button on each capsule, for screen readers and keyboards. Fingers go through the gestures. */
export default function CapsuleButtons() {
    useFocusReturn();
    // A dense fortnight has a few hundred, and rendering them must not hold up a frame.
    const spots = useBetweenFrames(useOnScreen, spotsIn);
    return (
        <View style={styles.layer}>
            {spots.map(({ key, ...spot }) => (
                <CapsuleButton key={key} capsuleKey={key} {...spot} />
            ))}
        </View>
    );
}
