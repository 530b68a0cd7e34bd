import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        digits: { fontVariant: ['tabular-nums'] },
        typing: { minWidth: 116 },
        chip: {
            minHeight: MIN_TOUCH_TARGET,
            paddingHorizontal: 10,
            justifyContent: 'center',
            borderRadius: radii.field,
            overflow: 'hidden',
            backgroundColor: palette.control,
        },
    }),
);
