import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';

export const styles = StyleSheet.create({
    target: {
        minWidth: MIN_TOUCH_TARGET,
        minHeight: MIN_TOUCH_TARGET,
        borderRadius: MIN_TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    pressed: { opacity: 0.7 },
    disc: { alignItems: 'center', justifyContent: 'center' },
});
