import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { cardFrame } from '@/runtime/breakOpen/cardPlace';
import { BEATS, braked } from '@/timeline/breakOpen/beats';

interface ArrivalProps extends ViewProps {
    block: 'corner' | 'time' | 'places' | 'notes' | 'actions';
}

/** Fades a block in as the card unrolls. It stays in its place, so that it can be tapped as soon as it is seen. */
export default function Arrival({ block, style, ...view }: ArrivalProps) {
    const beat = BEATS[block];
    const arriving = useAnimatedStyle(() => ({ opacity: braked(cardFrame.get().ms, beat) }));
    return <Animated.View {...view} style={[style, arriving]} />;
}
