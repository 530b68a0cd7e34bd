import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    mark: { width: 18, height: 10, borderRadius: 5, borderWidth: 1 },
});
