import { StyleSheet } from 'react-native';
import { sizes } from '@/Tokens';

export const styles = StyleSheet.create({
    frame: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    failure: { position: 'absolute', left: 0, right: 0 },
    failureContent: {
        flexGrow: 1,
        alignSelf: 'center',
        justifyContent: 'center',
        width: '100%',
        maxWidth: 400,
        padding: 1.5 * sizes.gutter,
        gap: 12,
    },
    message: { textAlign: 'center' },
});
