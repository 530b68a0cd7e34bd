import { StyleSheet } from 'react-native';
import { radii } from '@/Tokens';

export const styles = StyleSheet.create({
    byline: { minHeight: 19, flexDirection: 'row', alignItems: 'center', columnGap: 8, rowGap: 4 },
    wrapping: { flexWrap: 'wrap' },
    onRight: { justifyContent: 'flex-end' },
    source: { flexDirection: 'row', alignItems: 'center', gap: 7, flexShrink: 1, maxWidth: '100%' },
    name: { flexShrink: 1 },
    mark: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 1, borderRadius: radii.card },
});
