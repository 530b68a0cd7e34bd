import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { sizes, TOUCH_STOP_COLOR } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        bar: {
            position: 'absolute',
            left: sizes.gutter,
            right: sizes.gutter,
            minHeight: sizes.topBar,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 8,
            backgroundColor: TOUCH_STOP_COLOR,
        },
        heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
        words: { flexShrink: 1 },
        today: { paddingHorizontal: 14, backgroundColor: palette.sceneControl },
    }),
);
