import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';

export const styles = StyleSheet.create({
    toggle: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
    pressed: { opacity: 0.6 },
    label: { flexShrink: 1 },
});
