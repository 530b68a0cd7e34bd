import { StyleSheet } from 'react-native';
import { sizes } from '@/Tokens';

export const styles = StyleSheet.create({
    line: { paddingHorizontal: sizes.gutter, paddingTop: 4, paddingBottom: 10 },
});
