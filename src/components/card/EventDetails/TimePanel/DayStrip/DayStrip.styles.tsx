import { StyleSheet } from 'react-native';

/** Wider than any label, so that none wraps. Each is centred in it. */
export const LABEL_BOX = 160;

export const styles = StyleSheet.create({
    drawing: { position: 'absolute' },
    label: { position: 'absolute', width: LABEL_BOX, textAlign: 'center' },
});
