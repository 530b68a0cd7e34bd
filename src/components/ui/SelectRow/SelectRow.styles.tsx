import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    value: { maxWidth: '45%', marginHorizontal: -4, textAlign: 'right' },
});
