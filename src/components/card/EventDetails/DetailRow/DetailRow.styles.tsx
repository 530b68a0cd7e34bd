import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { radii } from '@/Tokens';

export const ICON_SIZE = 20;
/** From a row's left edge to its words. */
export const ROW_INDENT = 4 + ICON_SIZE + 12;

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingVertical: 5 },
    tappable: { minHeight: MIN_TOUCH_TARGET, borderRadius: radii.field, overflow: 'hidden' },
    pressed: { opacity: 0.6 },
    lead: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    icon: { width: ICON_SIZE, lineHeight: ICON_SIZE, textAlign: 'center' },
    body: { flex: 1 },
    // Under the middle of the card's Close button.
    trailing: { width: MIN_TOUCH_TARGET - 4, alignItems: 'center' },
});
