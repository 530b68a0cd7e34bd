import { memo } from 'react';
import { Text, View } from 'react-native';
import type { LabelFace } from '@/timeline/labels/label';
import { standsOut } from '@/timeline/labels/titleFaces';
import type { useStyles } from './SceneLabels.styles';

/** Labels share the screen with the scene, so they follow the user's text size only this far. */
export const MAX_TEXT_SCALE = 1.4;

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };
const JUSTIFIED = { 0: 'flex-start', 0.5: 'center', 1: 'flex-end' } as const;

interface LabelTextProps {
    face: LabelFace;
    /** Handed down, so that each label need not follow the theme by itself. */
    styles: ReturnType<typeof useStyles>;
}

function Title({ face, styles }: LabelTextProps) {
    const { text, when, standing = 'later', unsure, soon, stacked, backed, color } = face;
    const lit = standing === 'running';
    const faint = standing === 'past' || standing === 'off';
    const times = (
        <>
            <Text {...ONE_LINE} style={[styles.when, faint && styles.faint, lit && styles.onRunning]}>
                {when}
            </Text>
            {soon && (
                <Text {...ONE_LINE} style={styles.soon}>
                    {soon}
                </Text>
            )}
        </>
    );
    return (
        <View
            testID="title-label"
            style={[
                styles.title,
                stacked ? styles.stacked : styles.line,
                backed && styles.backed,
                backed && !color && !standsOut(standing) && styles.padded,
                lit && styles.running,
                standing === 'next' && styles.next,
                color !== undefined && styles.allDay,
            ]}
        >
            {color && <View style={[styles.dot, { backgroundColor: color }]} />}
            <Text
                {...ONE_LINE}
                style={[
                    styles.name,
                    (faint || unsure) && styles.light,
                    faint && styles.faint,
                    standing === 'off' && styles.struck,
                    lit && styles.onRunning,
                ]}
            >
                {text}
            </Text>
            {stacked ? <View style={styles.line}>{times}</View> : times}
        </View>
    );
}

/** Its place is the point along its top that `align` names, so a new width needs no new place. */
export default memo(function LabelText({ face, styles }: LabelTextProps) {
    const { kind, text, width, height, align } = face;
    const frame = { width, height, left: -align * width, justifyContent: JUSTIFIED[align] };
    if (kind === 'title') {
        return (
            <View style={[styles.frame, frame]}>
                <Title face={face} styles={styles} />
            </View>
        );
    }
    const pill = kind !== 'time' && styles[`${kind}Pill`];
    return (
        <View testID={`${kind}-label`} style={[styles.frame, styles.mark, frame, pill]}>
            <Text {...ONE_LINE} style={styles[kind]}>
                {text}
            </Text>
        </View>
    );
});
