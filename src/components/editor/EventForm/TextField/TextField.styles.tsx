import { StyleSheet } from 'react-native';
import { sizes } from '@/Tokens';

export const styles = StyleSheet.create({
    field: { paddingHorizontal: sizes.gutter, paddingVertical: 10, gap: 4 },
});
