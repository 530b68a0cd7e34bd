import { StyleSheet } from 'react-native';
import { sizes } from '@/Tokens';

export const styles = StyleSheet.create({
    message: { paddingHorizontal: sizes.gutter, paddingBottom: 10 },
});
