import { StyleSheet } from 'react-native';
import { CARD_PADDING } from '@/components/card/EventCard/EventCard.styles';

export const styles = StyleSheet.create({
    corner: {
        position: 'absolute',
        top: CARD_PADDING,
        right: CARD_PADDING - 2,
        flexDirection: 'row',
        gap: 2,
    },
});
