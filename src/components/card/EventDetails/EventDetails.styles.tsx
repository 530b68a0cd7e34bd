import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    scrollingByline: { paddingHorizontal: 4, paddingBottom: 10 },
});
