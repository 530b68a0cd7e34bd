import { useLayoutEffect } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { noteRendered } from '@/runtime/labels/labelPacing';
import type { PooledLabel } from '@/runtime/labels/labelPool';
import type { useStyles } from './SceneLabels.styles';

/** Labels share the screen with the scene, so they follow the user's text size only this far. */
export const MAX_TEXT_SCALE = 1.4;

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };

export interface LabelTextProps {
    pooled: PooledLabel;
    /** Handed down, so that each label need not follow the theme by itself. */
    styles: ReturnType<typeof useStyles>;
}

export default function LabelText({ pooled, styles }: LabelTextProps) {
    const face = useStore(pooled.face);
    useLayoutEffect(() => noteRendered(pooled, face), [pooled, face]);
    if (!face) return null;

    const { kind, text, detail, width, height, align, leader, struck } = face;
    const pill = kind === 'now' ? styles.nowPill : kind === 'date' && styles.datePill;
    return (
        <View testID={`${kind}-label`} style={[styles.label, pill, { width, height }]}>
            <Text {...ONE_LINE} style={[styles[kind], styles[align], struck && styles.struck]}>
                {text}
            </Text>
            {detail && (
                <Text {...ONE_LINE} style={[styles.detail, styles[align]]}>
                    {detail}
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
        </View>
    );
}
