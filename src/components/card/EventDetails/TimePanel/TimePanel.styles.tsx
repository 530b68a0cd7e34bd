import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const PANEL_PADDING = 14;

export const useStyles = themed((palette) =>
    StyleSheet.create({
        panel: {
            backgroundColor: palette.panel,
            borderRadius: radii.card,
            paddingHorizontal: PANEL_PADDING,
            paddingTop: 10,
            paddingBottom: 8,
            marginBottom: 6,
            gap: 8,
        },
        words: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: 8,
            rowGap: 6,
        },
        when: { maxWidth: '100%' },
        chip: {
            flexDirection: 'row',
            alignItems: 'center',
            maxWidth: '100%',
            gap: 6,
            paddingHorizontal: 10,
            paddingVertical: 4,
            marginRight: -4,
            borderRadius: radii.pill,
            backgroundColor: palette.control,
        },
        chipText: { flexShrink: 1 },
        liveDot: { width: 7, height: 7, borderRadius: 4, backgroundColor: palette.accent },
    }),
);
