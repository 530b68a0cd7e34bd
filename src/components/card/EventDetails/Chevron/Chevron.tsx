import Ionicons from '@expo/vector-icons/Ionicons';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '@/state/appearance';

interface ChevronProps {
    open: boolean;
    size?: number;
}

const TURN = { duration: 180 };

/** Turns over as its fold opens. */
export default function Chevron({ open, size = 16 }: ChevronProps) {
    const turned = useAnimatedStyle(
        () => ({ transform: [{ rotate: withTiming(open ? '180deg' : '0deg', TURN) }] }),
        [open],
    );
    return (
        <Animated.View aria-hidden style={turned}>
            <Ionicons name="chevron-down" size={size} color={usePalette().mutedText} />
        </Animated.View>
    );
}
