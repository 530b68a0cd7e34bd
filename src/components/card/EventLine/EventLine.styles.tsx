import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        line: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
            paddingLeft: 12,
            paddingRight: 10,
            backgroundColor: palette.panel,
            overflow: 'hidden',
        },
        first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
        last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
        divided: { borderTopWidth: 1, borderColor: palette.card },
        pressed: { backgroundColor: palette.control },
        words: { flex: 1 },
        struck: { textDecorationLine: 'line-through' },
    }),
);
