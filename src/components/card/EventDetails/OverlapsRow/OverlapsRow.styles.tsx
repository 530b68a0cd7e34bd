import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    overlaps: { marginBottom: 6 },
});
