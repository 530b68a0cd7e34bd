import { StyleSheet } from 'react-native';
import { ROWS } from './shellPaths';

export const BELL_SIZE = 15;
/** Wider than any label, so that none wraps. Each is aligned inside it. */
export const LABEL_BOX = 180;

export const styles = StyleSheet.create({
    drawing: { position: 'absolute', left: -2 },
    label: { position: 'absolute', top: ROWS.labels, width: LABEL_BOX },
    duration: { top: ROWS.top, lineHeight: ROWS.bottom - ROWS.top },
    bell: { position: 'absolute', top: ROWS.middle - BELL_SIZE / 2 },
});
