import { memo } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/components/card/textScale';
import BodyText from '@/components/ui/BodyText/BodyText';
import { inkOn } from '@/components/ui/ColorMark/edgeColor';
import { colorOf } from '@/events/eventFacts';
import { layOutDayStrip, type StripLabel } from '@/events/time/dayStrip';
import { isOff } from '@/events/time/occurrence';
import type { Viewpoint } from '@/events/words/phrases';
import { useAgenda } from '@/state/agenda';
import { usePalette } from '@/state/appearance';
import { typeSizes } from '@/Tokens';
import type { EventRecord } from '@/types/Calendar';
import { LABEL_BOX, styles } from './DayStrip.styles';
import StripDrawing from './StripDrawing';
import { ROWS } from './stripPaths';

interface DayStripProps {
    event: EventRecord;
    neighbours: EventRecord[];
    width: number;
    viewpoint: Viewpoint;
}

/** The drawing cannot grow, so its labels follow the phone's text size only this far. */
const MAX_TEXT_SCALE = 1.35;

export default memo(function DayStrip({ event, neighbours, width, viewpoint }: DayStripProps) {
    const palette = usePalette();
    const fontSize = typeSizes.fine * Math.min(useTextScale().scale, MAX_TEXT_SCALE);
    const lineHeight = Math.round(fontSize * 1.3);
    const calendars = useAgenda((agenda) => agenda.calendars);
    const strip = layOutDayStrip(event, neighbours, { width, fontSize }, viewpoint);
    const { duration, gaps } = strip;
    const color = colorOf(event, calendars);
    const hollow = isOff(event);

    const inLane = ROWS.middle - lineHeight / 2;
    const at = ({ x }: StripLabel, top: number) => [
        styles.label,
        { left: x - LABEL_BOX / 2, top, fontSize, lineHeight },
    ];
    const quiet = (label: StripLabel, top: number, key: number | string) => (
        <BodyText key={key} allowFontScaling={false} tone="mutedText" style={at(label, top)}>
            {label.text}
        </BodyText>
    );
    const spoken = [
        duration.text && `Lasts ${duration.text}`,
        ...gaps.map(({ length, side }) => `${length} free ${side} it`),
    ]
        .filter(Boolean)
        .join('. ');
    return (
        <View
            accessible={!!spoken}
            aria-hidden={!spoken}
            role="img"
            aria-label={spoken}
            style={{ height: ROWS.labels + lineHeight + 6 }}
        >
            <StripDrawing strip={strip} width={width} color={color} hollow={hollow} calendars={calendars} />
            <BodyText
                allowFontScaling={false}
                weight="semibold"
                style={[
                    at(duration, duration.inside ? inLane : ROWS.labels),
                    { color: duration.inside && !hollow ? inkOn(color) : palette.text },
                ]}
            >
                {duration.text}
            </BodyText>
            {gaps.map((gap) => !!gap.text && quiet(gap, inLane, gap.side))}
            {strip.labels.map((label, index) => quiet(label, ROWS.labels, index))}
        </View>
    );
});
