import { PixelRatio, View } from 'react-native';
import type { FrameDriverProps } from '@/scene/drawing/FrameDriver';
import TimelineScene from '@/scene/TimelineScene';
import { usePreferences } from '@/state/preferences';
import { styles } from './SceneHost.styles';

/** More pixels than this for each point cost a phone frames and battery, and the soft scene hardly shows them. */
const MAX_PIXEL_RATIO = { richVisuals: 2, powerSaver: 1.5 };

/** expo-gl always fills its view at the screen's density, so the view is laid out smaller and scaled up. */
export default function SceneCanvas(props: FrameDriverProps) {
    const displayMode = usePreferences((settings) => settings.displayMode);
    const scale = Math.max(1, PixelRatio.get() / MAX_PIXEL_RATIO[displayMode]);
    const side = `${100 / scale}%` as const;
    // Not collapsable: on iOS, re-parenting the GL view kills its context. Each mode gets a context of its
    // own, so Power Saver never links a program of Rich Visuals, which a driver may reject.
    return (
        <View aria-hidden collapsable={false} style={styles.frame}>
            <View
                key={displayMode}
                collapsable={false}
                style={{ width: side, height: side, transform: [{ scale }] }}
            >
                <TimelineScene {...props} />
            </View>
        </View>
    );
}
