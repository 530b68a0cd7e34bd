import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        target: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
        pressed: { opacity: 0.6 },
        sheet: { alignSelf: 'center', padding: 12, borderRadius: radii.card, backgroundColor: palette.card },
    }),
);
