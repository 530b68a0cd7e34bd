import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { radii } from '@/Tokens';

export const styles = StyleSheet.create({
    pill: {
        minHeight: MIN_TOUCH_TARGET,
        paddingHorizontal: 16,
        borderRadius: radii.pill,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        overflow: 'hidden',
    },
    dimmed: { opacity: 0.7 },
    unseen: { opacity: 0 },
    label: { flexShrink: 1, textAlign: 'center' },
});
