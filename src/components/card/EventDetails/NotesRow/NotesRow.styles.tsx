import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { typefaces } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        text: { fontSize: 14, lineHeight: 20 },
        bold: { fontFamily: typefaces.semibold, color: palette.text },
        link: { color: palette.accentText, textDecorationLine: 'underline' },
        limit: { marginTop: 10 },
        toggle: { marginTop: -6, marginBottom: -12 },
    }),
);
