import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCard } from '../cardContext';
import { brake } from '../motion/cardPose';

/** When each block appears, in milliseconds of the break-open, and from how many points below. */
const BLOCKS = {
    // The last frame before 400 ms must have it, however the frames fall.
    heading: { from: 354, to: 376, rise: 0 },
    corner: { from: 470, to: 620, rise: 0 },
    time: { from: 440, to: 640, rise: 12 },
    places: { from: 490, to: 690, rise: 12 },
    schedule: { from: 530, to: 730, rise: 12 },
    notes: { from: 570, to: 770, rise: 12 },
    actions: { from: 620, to: 820, rise: 12 },
};

interface ArrivalProps extends ViewProps {
    block: keyof typeof BLOCKS;
}

export default function Arrival({ block, style, ...view }: ArrivalProps) {
    const { pose } = useCard().motion;
    const { from, to, rise } = BLOCKS[block];
    const arriving = useAnimatedStyle(() => {
        const arrived = brake(pose.get().ms, from, to);
        return { opacity: arrived, transform: [{ translateY: rise * (1 - arrived) }] };
    });
    return <Animated.View {...view} style={[style, arriving]} />;
}
