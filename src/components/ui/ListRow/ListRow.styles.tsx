import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { sizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        row: {
            minHeight: 52,
            paddingHorizontal: sizes.gutter,
            paddingVertical: 8,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
        },
        pressed: { backgroundColor: palette.control },
        words: { flexGrow: 1, flexShrink: 1 },
    }),
);
