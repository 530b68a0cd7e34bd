import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        // The edge keeps a white or black calendar visible on a card of the same colour.
        mark: { width: 18, height: 10, borderRadius: 5, borderWidth: 1, borderColor: `${palette.text}38` },
    }),
);
