import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions, View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import type { RulerFacts } from '@/events/eventFacts';
import { layOutMiniRuler } from '@/events/time/miniRuler';
import { textWidth } from '@/events/words/textWidth';
import { usePalette } from '@/state/appearance';
import { typeSizes } from '@/Tokens';
import { BELL_SIZE, LABEL_BOX, styles } from './MiniRuler.styles';
import RulerDrawing, { type ShellState } from './RulerDrawing';
import { HALF_SHELL, ROWS } from './shellPaths';

interface MiniRulerProps {
    facts: RulerFacts;
    color: string;
    width: number;
    state: ShellState;
}

/** The drawing cannot grow, so its labels follow the phone's text size only this far. */
const MAX_TEXT_SCALE = 1.35;
const GAP_PADDING = 16;
const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };

export default function MiniRuler({ facts, color, width, state }: MiniRulerProps) {
    const { range, now, reminders, duration, labels } = facts;
    const palette = usePalette();
    const fontSize = typeSizes.caption * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
    const lineHeight = Math.round(fontSize * 1.3);
    const widthOf = (text: string) => textWidth(text, fontSize);

    const labelWidths = {
        now: widthOf(labels.now) + 2,
        start: widthOf(labels.start),
        end: widthOf(labels.end),
    };
    const gap = duration ? widthOf(duration) + 2 * GAP_PADDING : 0;
    const capsuleWidth = Math.max(gap + 2 * HALF_SHELL, labelWidths.start + labelWidths.end + GAP_PADDING);
    const layout = layOutMiniRuler({ range, now, reminders, width, capsuleWidth, labelWidths });
    const { from, to } = layout.capsule;
    const middle = (from + to) / 2;

    const at = (x: number, textAlign: keyof typeof ALIGNMENTS) => [
        styles.label,
        { left: x - LABEL_BOX * ALIGNMENTS[textAlign], textAlign, fontSize, lineHeight },
    ];
    return (
        <View
            accessible={!!duration}
            aria-hidden={!duration}
            role="img"
            aria-label={`Lasts ${duration}`}
            style={{ height: ROWS.labels + lineHeight }}
        >
            <RulerDrawing layout={layout} gap={gap} color={color} width={width} state={state} />
            {layout.bells.map((x, index) => (
                <Ionicons
                    key={index}
                    name="notifications-outline"
                    size={BELL_SIZE}
                    color={palette.mutedText}
                    style={[styles.bell, { left: x - BELL_SIZE / 2 }]}
                />
            ))}
            <BodyText
                allowFontScaling={false}
                weight="semibold"
                style={[at(middle, 'center'), styles.duration]}
            >
                {duration}
            </BodyText>
            <BodyText allowFontScaling={false} tone="accentText" style={at(layout.now, 'center')}>
                {layout.nowLabelled && labels.now}
            </BodyText>
            <BodyText
                allowFontScaling={false}
                tone="mutedText"
                style={duration ? at(from, 'left') : at(middle, 'center')}
            >
                {labels.start}
            </BodyText>
            <BodyText allowFontScaling={false} tone="mutedText" style={at(to, 'right')}>
                {labels.end}
            </BodyText>
        </View>
    );
}
