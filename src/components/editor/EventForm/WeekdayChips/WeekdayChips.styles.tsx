import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';
import { radii, sizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        chips: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            gap: 3,
            paddingHorizontal: sizes.gutter,
            paddingVertical: 6,
        },
        chip: {
            minWidth: MIN_TOUCH_TARGET,
            minHeight: MIN_TOUCH_TARGET,
            paddingHorizontal: 4,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radii.pill,
            backgroundColor: palette.control,
        },
        checked: { backgroundColor: palette.accent },
        pressed: { opacity: 0.7 },
    }),
);
