import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    capsule: { width: 20, height: 10, borderRadius: 5 },
});
