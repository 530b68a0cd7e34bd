import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { CARD_PADDING } from '../EventCard/EventCard.styles';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        sheet: { flexShrink: 1 },
        grabber: {
            position: 'absolute',
            top: 6,
            alignSelf: 'center',
            width: 32,
            height: 4,
            borderRadius: 2,
            backgroundColor: palette.mutedText,
            opacity: 0.35,
        },
        footer: { padding: CARD_PADDING, paddingTop: 8 },
        shield: { position: 'absolute', inset: 0 },
        lifted: { pointerEvents: 'none' },
    }),
);
