import { StyleSheet } from 'react-native';
import { sizes } from '@/Tokens';

export const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        paddingHorizontal: sizes.gutter,
        paddingVertical: 6,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        gap: 6,
    },
    label: { flexGrow: 1, flexShrink: 1 },
    controls: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
