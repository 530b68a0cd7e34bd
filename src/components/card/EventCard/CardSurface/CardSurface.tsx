import { memo } from 'react';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useCard } from '@/components/card/cardContext';
import { edgeColor } from '@/components/ui/ColorMark/edgeColor';
import { cardFrame } from '@/runtime/breakOpen/cardPlace';
import { usePalette } from '@/state/appearance';
import { PILL_HEIGHT } from '@/timeline/breakOpen/cardPose';
import { heatColors, radii } from '@/Tokens';
import { styles } from './CardSurface.styles';

interface CardSurfaceProps {
    calendarColor: string;
}

const LIT_HEIGHT = 110;
const RIM = 1.5;
/** It leaves the core as smoked glass, which hides none of the burst and sets off the white-hot title. */
const SMOKED = ['rgba(30, 10, 16, 0.94)', 'rgba(40, 4, 20, 0.5)'];

/** Empty layers behind the content, so that their shape can change without any text being laid out again. */
export default memo(function CardSurface({ calendarColor }: CardSurfaceProps) {
    const { width } = useCard();
    const palette = usePalette();
    const color = edgeColor(calendarColor, palette);
    // Faint enough that text keeps its contrast over white, black and everything between.
    const wash = palette.isDark ? 0.12 : 0.09;

    const shape = useAnimatedStyle(() => {
        const { rolledUp, roundness } = cardFrame.get();
        return { bottom: rolledUp, borderRadius: radii.card + (PILL_HEIGHT / 2 - radii.card) * roundness };
    });
    const face = useAnimatedStyle(() => ({
        backgroundColor: interpolateColor(cardFrame.get().heat, [0.1, 0.75, 1], [palette.card, ...SMOKED]),
    }));
    const outlined = useAnimatedStyle(() => {
        const { outline, heat } = cardFrame.get();
        return {
            opacity: outline,
            borderColor: interpolateColor(heat, [0, 0.4, 1], [color, heatColors.ember, heatColors.gold]),
        };
    });
    const glowing = useAnimatedStyle(() => ({
        opacity: cardFrame.get().glow,
    }));
    const lit = useAnimatedStyle(() => ({ opacity: Math.min(1, 1.6 * (1 - cardFrame.get().outline)) }));

    return (
        <>
            <Animated.View style={[styles.layer, shape, face]} />
            <Animated.View aria-hidden style={[styles.layer, lit]}>
                <Svg width={width} height={LIT_HEIGHT}>
                    <Defs>
                        <LinearGradient id="cardLight" x1="0" y1="0" x2="0" y2="0.75">
                            <Stop offset="0" stopColor={color} />
                            <Stop offset="0.35" stopColor={color} stopOpacity={0.4} />
                            <Stop offset="1" stopColor={color} stopOpacity={0} />
                        </LinearGradient>
                    </Defs>
                    <Rect
                        x={RIM / 2}
                        y={RIM / 2}
                        width={width - RIM}
                        height={LIT_HEIGHT}
                        rx={radii.card - RIM / 2}
                        fill="url(#cardLight)"
                        fillOpacity={wash}
                        stroke="url(#cardLight)"
                        strokeWidth={RIM}
                    />
                </Svg>
            </Animated.View>
            <Animated.View style={[styles.layer, styles.glow, glowing]} />
            <Animated.View style={[styles.layer, styles.outline, shape, outlined]} />
        </>
    );
});
