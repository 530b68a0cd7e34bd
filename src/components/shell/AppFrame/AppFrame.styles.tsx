import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        desk: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.page },
        screen: { overflow: 'hidden' },
        phone: { borderRadius: 28, boxShadow: `0 0 0 6px ${palette.control}` },
    }),
);
