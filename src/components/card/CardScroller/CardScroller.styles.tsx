import { StyleSheet } from 'react-native';
import { CARD_PADDING } from '../EventCard/EventCard.styles';

// Only a browser reads this. It would otherwise take a drag down for scrolling, with nowhere to scroll to.
const scrollsOnlyOnwards = { flexShrink: 0, touchAction: 'pan-down' };

export const styles = StyleSheet.create({
    scroller: { flexGrow: 0 },
    content: { paddingHorizontal: CARD_PADDING, paddingBottom: 6 },
    contentAtTop: scrollsOnlyOnwards,
});
