import { StyleSheet } from 'react-native';
import { CARD_PADDING } from '../EventCard/EventCard.styles';

export const styles = StyleSheet.create({
    page: { flexShrink: 1 },
    footer: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
