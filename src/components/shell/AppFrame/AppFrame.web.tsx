import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import type { AppFrameProps } from './AppFrame';
import { useStyles } from './AppFrame.styles';

const PHONE = { width: 390, height: 844 };
const WIDE_WINDOW = 600;
const MARGIN = 16;

/** A wide window with a mouse shows a phone-shaped frame. A touch screen of any size is filled. */
export default function AppFrame({ children }: AppFrameProps) {
    const styles = useStyles();
    const window = useWindowDimensions();
    const framed = window.width >= WIDE_WINDOW && !matchMedia('(pointer: coarse)').matches;
    const width = framed ? PHONE.width : window.width;
    const height = framed ? Math.min(PHONE.height, window.height - 2 * MARGIN) : window.height;
    // The library's own frame is the whole window, as it was at launch.
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
    return (
        <View style={styles.desk}>
            <View style={[styles.screen, { width, height }, framed && styles.phone]}>
                <SafeAreaFrameContext value={frame}>{children}</SafeAreaFrameContext>
            </View>
        </View>
    );
}
