import { StyleSheet } from 'react-native';

/** The margin inside the card. */
export const CARD_PADDING = 14;

// Not `display: none`, which would unmount the native views. Only a browser reads `visibility`.
const unseen = { opacity: 0, visibility: 'hidden' };

export const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'flex-end',
        overflow: 'hidden',
    },
    closed: unseen,
    untouchable: { pointerEvents: 'none' },
});
