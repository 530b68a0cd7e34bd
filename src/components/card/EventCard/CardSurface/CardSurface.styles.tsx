import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { heatColors } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        layer: { position: 'absolute', top: 0, pointerEvents: 'none' },
        body: {
            backgroundColor: palette.card,
            boxShadow: palette.isDark
                ? '0 10px 30px rgba(2, 2, 16, 0.5)'
                : '0 10px 30px rgba(26, 21, 80, 0.3)',
        },
        outline: { borderWidth: 1.5 },
        heat: {
            boxShadow: `inset 0 0 14px 2px ${heatColors.gold}, 0 0 12px 3px ${heatColors.gold}, 0 0 40px 10px ${heatColors.ember}`,
        },
    }),
);
