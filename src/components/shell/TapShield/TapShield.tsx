import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { noteTouch, useShieldedSpot } from '@/state/doubleTap';
import { styles } from './TapShield.styles';

interface TapShieldProps {
    children: ReactNode;
}

function note({ nativeEvent }: GestureResponderEvent): false {
    // A browser's own touch event has its place only in the list.
    const { pageX, pageY } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
    noteTouch({ x: pageX, y: pageY });
    return false;
}

function Patch() {
    const spot = useShieldedSpot((state) => state.spot);
    return spot && <View aria-hidden style={[styles.patch, { left: spot.x, top: spot.y }]} />;
}

/** Watches the touches on a screen, and lays an unseen patch over the spot that is shielded. */
export default function TapShield({ children }: TapShieldProps) {
    return (
        <View
            collapsable={false}
            style={styles.watcher}
            onStartShouldSetResponderCapture={note}
            onTouchEnd={note}
        >
            {children}
            <Patch />
        </View>
    );
}
