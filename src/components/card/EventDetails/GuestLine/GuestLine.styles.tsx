import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 },
    words: { flex: 1 },
});
