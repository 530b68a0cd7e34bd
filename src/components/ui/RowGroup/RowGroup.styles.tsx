import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii, sizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        group: { gap: 6 },
        aside: { paddingHorizontal: sizes.gutter },
        rows: {
            paddingVertical: 4,
            borderRadius: radii.card,
            overflow: 'hidden',
            backgroundColor: palette.card,
        },
    }),
);
