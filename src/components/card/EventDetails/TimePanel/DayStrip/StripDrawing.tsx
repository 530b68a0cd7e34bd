import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { edgeColor } from '@/components/ui/ColorMark/edgeColor';
import { colorOf } from '@/events/eventFacts';
import type { DayStrip } from '@/events/time/dayStrip';
import { isOff } from '@/events/time/occurrence';
import { usePalette } from '@/state/appearance';
import type { CalendarRef } from '@/types/Calendar';
import { styles } from './DayStrip.styles';
import { axisPath, markPath, nowPath, ownPath, ROWS } from './stripPaths';

interface StripDrawingProps {
    strip: DayStrip;
    width: number;
    color: string;
    /** For an event that is cancelled or declined. */
    hollow: boolean;
    calendars: CalendarRef[];
}

/** The scene's gloss. It is clear across the middle, so the duration keeps its contrast. */
const GLOSS = (
    <Defs>
        <LinearGradient id="stripGloss" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.55} />
            <Stop offset="0.36" stopColor="#FFFFFF" stopOpacity={0} />
            <Stop offset="0.66" stopColor="#1A0B6B" stopOpacity={0} />
            <Stop offset="1" stopColor="#1A0B6B" stopOpacity={0.3} />
        </LinearGradient>
    </Defs>
);

/** All the marks of one look are one path, so a crowded day costs no more views than a calm one. */
export default function StripDrawing({ strip, width, color, hollow, calendars }: StripDrawingProps) {
    const palette = usePalette();
    const byColor = new Map<string, string>();
    let [clashing, off] = ['', ''];
    for (const mark of strip.marks) {
        const markColor = colorOf(mark.event, calendars);
        if (mark.clashes) clashing += markPath(mark);
        else if (isOff(mark.event)) off += markPath(mark);
        else byColor.set(markColor, (byColor.get(markColor) ?? '') + markPath(mark));
    }
    const own = ownPath(strip.own);
    const edge = edgeColor(color, palette);
    const { x, inside } = strip.duration;
    const words = inside ? { from: x - strip.duration.half, to: x + strip.duration.half } : null;
    return (
        <Svg width={width} height={ROWS.labels + 2} style={styles.drawing}>
            {GLOSS}
            <Path d={axisPath(strip.ticks, width)} stroke={palette.mutedText} strokeOpacity={0.16} />
            {[...byColor].map(([fill, d], index) => (
                <Path key={index} d={d} fill={edgeColor(fill, palette)} fillOpacity={0.42} />
            ))}
            {!!off && <Path d={off} fill="none" stroke={palette.mutedText} strokeOpacity={0.6} />}
            {!!clashing && <Path d={clashing} fill={palette.warningFill} />}
            <Path
                d={own}
                fill={hollow ? palette.panel : color}
                stroke={edge}
                strokeWidth={hollow ? 1.5 : edge === color ? 0 : 1}
            />
            {!hollow && <Path d={own} fill="url(#stripGloss)" />}
            <Path
                d={nowPath(strip.now, width, words)}
                fill={palette.accent}
                stroke={palette.accent}
                strokeWidth={2}
                strokeLinejoin="round"
            />
        </Svg>
    );
}
