import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // Rows that can be tapped are taller than the rest. This keeps the lines evenly spaced.
    tappable: { marginVertical: -5 },
});
