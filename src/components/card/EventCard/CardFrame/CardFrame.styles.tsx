import { StyleSheet } from 'react-native';
import { radii } from '@/Tokens';

export const styles = StyleSheet.create({
    card: { transformOrigin: 'top' },
    clip: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'flex-end',
        overflow: 'hidden',
        borderRadius: radii.card,
    },
});
