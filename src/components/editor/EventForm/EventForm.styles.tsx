import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    locked: { pointerEvents: 'none', opacity: 0.6 },
});
