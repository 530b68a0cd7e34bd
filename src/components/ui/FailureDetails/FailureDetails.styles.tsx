import { StyleSheet } from 'react-native';
import { sizes } from '@/Tokens';

export const styles = StyleSheet.create({
    fold: { alignSelf: 'stretch' },
    report: { maxHeight: 200, marginHorizontal: sizes.gutter },
});
