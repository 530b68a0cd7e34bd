import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        lines: { borderRadius: radii.card, backgroundColor: palette.panel, overflow: 'hidden' },
        line: {
            minHeight: MIN_TOUCH_TARGET,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            paddingVertical: 7,
            paddingLeft: 12,
            paddingRight: 8,
        },
        divided: { borderTopWidth: 1, borderColor: palette.card },
        pressed: { backgroundColor: palette.control },
        words: {
            flex: 1,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            justifyContent: 'space-between',
            columnGap: 10,
        },
        title: { maxWidth: '100%' },
        struck: { textDecorationLine: 'line-through' },
        more: { justifyContent: 'center' },
    }),
);
