import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii, sizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        scrim: {
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: sizes.gutter,
            backgroundColor: palette.scrim,
        },
        sheet: {
            flexShrink: 1,
            width: '100%',
            maxWidth: 340,
            borderRadius: radii.card,
            overflow: 'hidden',
            backgroundColor: palette.card,
        },
        heading: { padding: sizes.gutter, paddingBottom: 8, gap: 6, outlineWidth: 0, outlineStyle: 'solid' },
        dismiss: { margin: sizes.gutter, marginTop: 8 },
    }),
);
