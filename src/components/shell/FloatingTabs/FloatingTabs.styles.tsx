import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { sizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        bar: {
            position: 'absolute',
            left: 0,
            right: 0,
            bottom: 0,
            flexDirection: 'row',
            justifyContent: 'center',
            paddingHorizontal: sizes.gutter,
            backgroundColor: palette.card,
        },
        away: { pointerEvents: 'none' },
        tab: { flex: 1, maxWidth: sizes.maxContentWidth / 2, alignItems: 'center', justifyContent: 'center' },
        pressed: { opacity: 0.6 },
    }),
);
