import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { radii } from '@/Tokens';

export const ICON_SIZE = 20;

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        paddingHorizontal: 4,
        paddingVertical: 7,
    },
    tappable: {
        paddingVertical: (MIN_TOUCH_TARGET - ICON_SIZE) / 2,
        borderRadius: radii.field,
        overflow: 'hidden',
    },
    pressed: { opacity: 0.6 },
    icon: { width: ICON_SIZE, lineHeight: ICON_SIZE, textAlign: 'center' },
    trailing: { marginRight: 8 },
    body: { flex: 1 },
});
