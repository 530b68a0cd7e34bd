import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    list: { flexShrink: 1, paddingBottom: 10 },
});
