import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';
import { radii, typefaces, typeSizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        box: {
            minHeight: MIN_TOUCH_TARGET,
            paddingHorizontal: 12,
            paddingVertical: 10,
            borderRadius: radii.field,
            borderWidth: 1,
            borderColor: palette.control,
            backgroundColor: palette.panel,
            color: palette.text,
            fontFamily: typefaces.regular,
            fontSize: typeSizes.body,
        },
        number: { width: 76, textAlign: 'center' },
        lines: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
        fixed: { color: palette.mutedText },
        invalid: { borderColor: palette.danger },
    }),
);
