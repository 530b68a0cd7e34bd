import { StyleSheet } from 'react-native';
import { isRightToLeft } from '@/events/words/text';

export const directions = StyleSheet.create({
    leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
    rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});

/** The style for a user's own text, which a phone would otherwise align by the app's language. */
export const directionOf = (text: string) =>
    isRightToLeft(text) ? directions.rightToLeft : directions.leftToRight;
