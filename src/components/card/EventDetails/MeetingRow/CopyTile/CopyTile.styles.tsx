import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        tile: {
            flexGrow: 1,
            maxWidth: '100%',
            minHeight: MIN_TOUCH_TARGET,
            justifyContent: 'center',
            paddingHorizontal: 10,
            paddingVertical: 4,
            borderRadius: 11,
            backgroundColor: palette.panel,
            overflow: 'hidden',
        },
        pressed: { backgroundColor: palette.control },
        name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
        value: { fontVariant: ['tabular-nums'] },
    }),
);
