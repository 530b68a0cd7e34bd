import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { themed } from '@/state/appearance';
import { typefaces } from '@/Tokens';
import { ROW_INDENT } from '../DetailRow/DetailRow.styles';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        bold: { fontFamily: typefaces.semibold },
        link: { color: palette.accentText, textDecorationLine: 'underline' },
        limit: { marginTop: 10 },
        toggle: {
            minHeight: MIN_TOUCH_TARGET,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 4,
            paddingLeft: ROW_INDENT,
            marginTop: -10,
        },
        pressed: { opacity: 0.6 },
        label: { flexShrink: 1 },
    }),
);
