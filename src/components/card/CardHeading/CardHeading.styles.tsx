import { StyleSheet } from 'react-native';
import { CARD_PADDING } from '../EventCard/EventCard.styles';

export const HEADING_INSET = CARD_PADDING + 4;

export const styles = StyleSheet.create({
    heading: {
        minHeight: 68,
        paddingTop: 14,
        paddingBottom: 8,
        paddingLeft: HEADING_INSET,
        gap: 1,
        justifyContent: 'center',
    },
    // It takes focus to be read out, but it is no control, so it gets no focus ring.
    focusable: { outlineStyle: 'solid', outlineWidth: 0 },
    headline: { letterSpacing: -0.3 },
    struck: { textDecorationLine: 'line-through' },
});
