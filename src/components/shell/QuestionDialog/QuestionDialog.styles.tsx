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
        heading: { padding: sizes.gutter, paddingBottom: 12, gap: 6, outlineWidth: 0, outlineStyle: 'solid' },
        rule: {
            height: StyleSheet.hairlineWidth,
            marginHorizontal: sizes.gutter,
            backgroundColor: palette.control,
        },
        dismiss: { margin: sizes.gutter, marginTop: 8 },
    }),
);
