import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { CARD_PADDING } from '../EventCard.styles';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        corner: {
            position: 'absolute',
            top: CARD_PADDING,
            right: CARD_PADDING - 2,
            flexDirection: 'row',
            gap: 2,
        },
        grabber: {
            position: 'absolute',
            top: 6,
            alignSelf: 'center',
            width: 32,
            height: 4,
            borderRadius: 2,
            backgroundColor: `${palette.mutedText}59`,
        },
    }),
);
