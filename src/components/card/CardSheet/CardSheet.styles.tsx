import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { CARD_PADDING } from '../EventCard/EventCard.styles';

// Only a browser reads this. It would otherwise take a drag down for scrolling, with nowhere to scroll to.
const scrollsOnlyOnwards = { flexShrink: 0, touchAction: 'pan-down' };

export const useStyles = themed((palette) =>
    StyleSheet.create({
        sheet: { flexShrink: 1 },
        scroller: { flexGrow: 0 },
        content: { paddingHorizontal: CARD_PADDING, paddingBottom: 6 },
        contentAtTop: scrollsOnlyOnwards,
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
        footer: { padding: CARD_PADDING, paddingTop: 7, borderTopWidth: 1, borderColor: 'transparent' },
        footerUnderMore: { borderColor: palette.control },
        shield: { position: 'absolute', inset: 0 },
        lifted: { pointerEvents: 'none' },
    }),
);
