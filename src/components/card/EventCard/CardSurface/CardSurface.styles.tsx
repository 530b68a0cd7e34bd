import { StyleSheet } from 'react-native';
import { PILL_HEIGHT } from '@/timeline/breakOpen/cardPose';
import { heatColors } from '@/Tokens';

export const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    outline: { borderWidth: 1.5 },
    // A phone draws a blur anew whenever its size changes, so this one keeps the pill's and only fades.
    glow: {
        height: PILL_HEIGHT,
        borderRadius: PILL_HEIGHT / 2,
        boxShadow: `0 0 8px 2px ${heatColors.gold}, 0 0 26px 6px ${heatColors.ember}`,
    },
});
