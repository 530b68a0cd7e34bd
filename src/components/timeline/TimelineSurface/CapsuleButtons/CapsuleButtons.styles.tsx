import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';

export const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    button: {
        position: 'absolute',
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        borderRadius: MIN_TOUCH_TARGET / 2,
        // Fingers pass through either way, but with 'none' TalkBack could not find it by touch.
        pointerEvents: 'box-none',
    },
});
