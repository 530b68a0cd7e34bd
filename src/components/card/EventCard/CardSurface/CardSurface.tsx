import { memo } from 'react';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useCard } from '@/components/card/cardContext';
import { edgeColor } from '@/components/ui/ColorMark/edgeColor';
import { usePalette } from '@/state/appearance';
import { heatColors, radii } from '@/Tokens';
import { useStyles } from './CardSurface.styles';

interface CardSurfaceProps {
    calendarColor: string;
}

const PILL_RADIUS = 36;
const LIT_HEIGHT = 110;
const RIM = 1.5;
/** The face cools first, and the glow round it last. A face that lingered at gold would look painted. */
const COOLING = [`${heatColors.ember}00`, `${heatColors.gold}B0`, heatColors.white];

/** Empty layers behind the content, so that their shape can change without any text being laid out again. */
export default memo(function CardSurface({ calendarColor }: CardSurfaceProps) {
    const styles = useStyles();
    const { motion, width } = useCard();
    const { pose } = motion;
    const palette = usePalette();
    const color = edgeColor(calendarColor, palette);
    // Faint enough that text keeps its contrast over white, black and everything between.
    const wash = palette.isDark ? 0.12 : 0.09;

    const shape = useAnimatedStyle(() => {
        const { narrowed, rolledUp, roundness } = pose.get();
        const borderRadius = radii.card + (PILL_RADIUS - radii.card) * roundness;
        return { left: narrowed, right: narrowed, bottom: rolledUp, borderRadius };
    });
    const hot = useAnimatedStyle(() => {
        const { heat } = pose.get();
        return {
            opacity: Math.min(1, 3 * heat),
            backgroundColor: interpolateColor(heat, [0.15, 0.35, 0.55], COOLING),
        };
    });
    const outlined = useAnimatedStyle(() => ({ opacity: pose.get().outline }));
    const lit = useAnimatedStyle(() => ({ opacity: Math.min(1, 1.6 * (1 - pose.get().outline)) }));

    return (
        <>
            <Animated.View style={[styles.layer, styles.body, shape]} />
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
            <Animated.View
                style={[
                    styles.layer,
                    styles.outline,
                    { borderColor: color, boxShadow: `0 0 18px ${color}99` },
                    shape,
                    outlined,
                ]}
            />
            <Animated.View style={[styles.layer, styles.heat, shape, hot]} />
        </>
    );
});
