import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { TOUCH_STOP_COLOR } from '@/Tokens';

const REACH = MIN_TOUCH_TARGET;

export const styles = StyleSheet.create({
    watcher: { flex: 1 },
    patch: {
        // A touch's place is counted from the page's corner, which in a browser may lie outside the app's frame.
        position: (Platform.OS === 'web' ? 'fixed' : 'absolute') as ViewStyle['position'],
        width: 2 * REACH,
        height: 2 * REACH,
        marginLeft: -REACH,
        marginTop: -REACH,
        backgroundColor: TOUCH_STOP_COLOR,
    },
});
