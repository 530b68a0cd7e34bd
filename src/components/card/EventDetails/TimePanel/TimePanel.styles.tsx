import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const PANEL_PADDING = 12;

export const useStyles = themed((palette) =>
    StyleSheet.create({
        panel: {
            backgroundColor: palette.panel,
            borderRadius: radii.card,
            overflow: 'hidden',
            marginBottom: 4,
        },
        continued: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, marginBottom: 0 },
        words: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: 8,
            paddingHorizontal: PANEL_PADDING,
            paddingTop: 10,
        },
        when: { maxWidth: '100%' },
        ownZone: { width: '100%' },
    }),
);
