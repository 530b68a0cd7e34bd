import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';
import { PANEL_PADDING } from '../TimePanel.styles';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        row: {
            minHeight: MIN_TOUCH_TARGET,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 8,
            paddingLeft: PANEL_PADDING,
            paddingRight: 12,
            paddingVertical: 4,
            borderTopWidth: 1,
            borderColor: palette.card,
        },
        pressed: { backgroundColor: palette.control },
        words: { flex: 1 },
    }),
);
