import { StyleSheet } from 'react-native';
import { radii } from '@/Tokens';

export const styles = StyleSheet.create({
    card: { transformOrigin: 'top' },
    clip: { flexShrink: 1, overflow: 'hidden', borderRadius: radii.card },
    content: { flexShrink: 1 },
});
