import { memo } from 'react';
import { Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LiveLabel } from '@/runtime/labels';
import { useStyles } from './SceneLabels.styles';

/** Labels share the screen with the scene, so they follow the user's text size only this far. */
export const MAX_TEXT_SCALE = 1.4;

interface SceneLabelProps {
    label: LiveLabel;
}

function SceneLabel({ label: { face, position } }: SceneLabelProps) {
    const styles = useStyles();
    const { kind, width, height, align, leader } = face;
    const placed = useAnimatedStyle(() => {
        const at = position.get();
        return { opacity: at ? 1 : 0, transform: [{ translateX: at?.x ?? 0 }, { translateY: at?.y ?? 0 }] };
    });
    const line = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };
    const aligned = { textAlign: align };

    return (
        <Animated.View
            testID={`${kind}-label`}
            style={[
                styles.label,
                kind === 'now' && styles.nowPill,
                kind === 'date' && styles.datePill,
                { width, height },
                placed,
            ]}
        >
            <Text {...line} style={[styles[kind], face.struck && styles.struck, aligned]}>
                {face.text}
            </Text>
            {face.detail && (
                <Text {...line} style={[styles.detail, aligned]}>
                    {face.detail}
                </Text>
            )}
            {leader && (
                <View
                    style={[
                        styles.leader,
                        { left: leader.x, top: leader.y, width: leader.width, height: leader.height },
                    ]}
                >
                    <View
                        style={[
                            styles.pin,
                            leader.x < 0 || leader.y < 0 ? styles.pinAtStart : styles.pinAtEnd,
                        ]}
                    />
                </View>
            )}
        </Animated.View>
    );
}

export default memo(SceneLabel);
