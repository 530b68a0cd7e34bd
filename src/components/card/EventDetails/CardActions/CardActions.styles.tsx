import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';

export const GAP = 8;

export const styles = StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    stacked: { gap: GAP },
    main: { flex: 1 },
    others: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', justifyContent: 'center', gap: GAP },
});
