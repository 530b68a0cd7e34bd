import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarHeight } from '@/components/shell/FloatingTabs/useTabBarHeight';

import { timelineGestures, type PressHandlers } from '@/runtime/view/gestures';
import { setViewport } from '@/runtime/view/steering';
import { useMouse } from '@/runtime/view/useMouse';
import { sizes } from '@/Tokens';
import CapsuleButtons from './CapsuleButtons/CapsuleButtons';
import SceneLabels from './SceneLabels/SceneLabels';

interface TimelineSurfaceProps extends PressHandlers {
    canvas: ReactNode;
}

/** The scene with its labels, under the gestures that move it. */
export default function TimelineSurface({ canvas, onHoldTime, onHoldEvent }: TimelineSurfaceProps) {
    const surface = useRef<View>(null);
    const gestures = useMemo(() => timelineGestures({ onHoldTime, onHoldEvent }), [onHoldTime, onHoldEvent]);
    useMouse(surface);

    const [{ width, height }, setSize] = useState(useSafeAreaFrame());
    const safeTop = useSafeAreaInsets().top;
    const tabBarHeight = useTabBarHeight();
    useEffect(() => {
        if (width > 0)
            setViewport({
                width,
                height,
                safeTop,
                sceneTop: safeTop + sizes.topBar,
                sceneBottom: height - tabBarHeight,
            });
    }, [width, height, safeTop, tabBarHeight]);

    return (
        <GestureDetector gesture={gestures}>
            <View
                ref={surface}
                testID="timeline"
                collapsable={false}
                style={StyleSheet.absoluteFill}
                onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            >
                {canvas}
                <SceneLabels />
                <CapsuleButtons />
            </View>
        </GestureDetector>
    );
}
