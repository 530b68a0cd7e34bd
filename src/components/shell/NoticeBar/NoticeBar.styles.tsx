import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii, sizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        strip: {
            position: 'absolute',
            left: sizes.gutter,
            right: sizes.gutter,
            alignItems: 'center',
            pointerEvents: 'none',
        },
        bar: {
            maxWidth: '100%',
            paddingHorizontal: sizes.gutter,
            paddingVertical: 12,
            borderRadius: radii.card,
            backgroundColor: palette.text,
        },
    }),
);
