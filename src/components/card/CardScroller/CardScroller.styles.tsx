import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { CARD_PADDING } from '../EventCard/EventCard.styles';

// Only a browser reads these. It would otherwise take the card's own drags for scrolling.
const scrollsUpAndDown = { flexShrink: 0, touchAction: 'pan-y' };
const scrollsOnlyOnwards = { flexShrink: 0, touchAction: 'pan-down' };

export const useStyles = themed((palette) =>
    StyleSheet.create({
        scroller: { flexGrow: 0, borderTopWidth: 1, borderColor: 'transparent' },
        scrolled: { borderColor: palette.control },
        content: { paddingHorizontal: CARD_PADDING, paddingBottom: 4, ...scrollsUpAndDown },
        contentAtTop: scrollsOnlyOnwards,
    }),
);
