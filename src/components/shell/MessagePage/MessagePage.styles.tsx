import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: palette.page },
        content: {
            flexGrow: 1,
            alignSelf: 'center',
            justifyContent: 'center',
            width: '100%',
            maxWidth: 400,
            padding: 24,
            gap: 12,
        },
        emblem: { alignSelf: 'center', width: 104, height: 104, borderRadius: 24, marginBottom: 12 },
        centred: { textAlign: 'center' },
        buttons: { marginTop: 16, gap: 12 },
    }),
);
