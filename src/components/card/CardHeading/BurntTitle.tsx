import type { ComponentProps } from 'react';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import BodyText from '@/components/ui/BodyText/BodyText';
import { cardFrame } from '@/runtime/breakOpen/cardPlace';
import { usePalette } from '@/state/appearance';
import { heatColors } from '@/Tokens';

const AnimatedText = Animated.createAnimatedComponent(BodyText);

/** White-hot as the card leaves the core. It passes ember red, which reads on any face, as the face cools. */
export default function BurntTitle({ style, ...text }: ComponentProps<typeof BodyText>) {
    const cooling = [usePalette().text, heatColors.ember, heatColors.gold, heatColors.white];
    const burnt = useAnimatedStyle(() => ({
        color: interpolateColor(cardFrame.get().titleHeat, [0, 0.5, 0.85, 1], cooling),
    }));
    return <AnimatedText {...text} style={[style, burnt]} />;
}
