import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    main: { flexGrow: 1 },
    others: { flexDirection: 'row', gap: 8 },
});
