import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        heading: {
            minHeight: 72,
            paddingTop: 15,
            paddingBottom: 11,
            paddingLeft: 4,
            gap: 2,
            justifyContent: 'center',
        },
        // It takes focus to be read out, but it is no control, so it gets no focus ring.
        focusable: { outlineStyle: 'solid', outlineWidth: 0 },
        title: { letterSpacing: -0.3 },
        struck: { textDecorationLine: 'line-through' },
        byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4 },
        bylineOnRight: { justifyContent: 'flex-end' },
        source: { flexDirection: 'row', alignItems: 'center', gap: 7, maxWidth: '100%' },
        sourceName: { flexShrink: 1 },
        mark: {
            paddingHorizontal: 8,
            borderRadius: radii.pill,
            borderWidth: 1,
            borderColor: palette.mutedText,
        },
        tentative: { borderStyle: 'dashed' },
        cancelled: { borderColor: palette.danger },
    }),
);
