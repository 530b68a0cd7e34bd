import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        row: { flexDirection: 'row', marginBottom: 2, borderTopWidth: 1, borderColor: palette.control },
        button: { height: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
        // Fixed shares, so that neither moves from under a finger that is stepping.
        previous: { width: '28%' },
        next: { width: '72%', paddingLeft: 8 },
        inLine: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 6 },
        stacked: { flex: 1, alignItems: 'flex-end' },
        pressed: { opacity: 0.6 },
        faint: { opacity: 0.3 },
        shrinks: { flexShrink: 1, maxWidth: '100%' },
        when: { flexShrink: 0, maxWidth: '100%' },
    }),
);
