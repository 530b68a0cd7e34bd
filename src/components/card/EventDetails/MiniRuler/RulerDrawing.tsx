import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { edgeColor } from '@/components/ui/ColorMark/edgeColor';
import type { MiniRulerLayout } from '@/events/time/miniRuler';
import { usePalette } from '@/state/appearance';
import { heatColors } from '@/Tokens';
import { styles } from './MiniRuler.styles';
import { ROWS, shellPaths } from './shellPaths';

/** An event that has ended has cooled, and a cancelled one is hollow. */
export type ShellState = 'hot' | 'cooled' | 'cancelled';

interface RulerDrawingProps {
    layout: MiniRulerLayout;
    /** The room for the duration, between the two halves of the shell. */
    gap: number;
    color: string;
    width: number;
    state: ShellState;
}

const { axis } = ROWS;
const DOT_SPACING = 6;
const BLEED = -styles.drawing.left;

const SHADING = (
    <Defs>
        <LinearGradient id="shellShade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.3} />
            <Stop offset="0.45" stopColor="#FFFFFF" stopOpacity={0} />
            <Stop offset="0.5" stopColor="#1A0B6B" stopOpacity={0} />
            <Stop offset="1" stopColor="#1A0B6B" stopOpacity={0.34} />
        </LinearGradient>
    </Defs>
);

const tick = (x: number, reach: number) => `M${x} ${axis - reach}v${2 * reach}`;

function axisPath({ ticks, skipped, capsule }: MiniRulerLayout, width: number): string {
    let path = ticks.map((x) => tick(x, 2)).join('');
    if (!skipped) return `${path}M0 ${axis}H${width}`;
    for (let x = skipped.from + DOT_SPACING; x < skipped.to - 3; x += DOT_SPACING)
        path += `M${x} ${axis}h0.5`;
    return `${path}M${Math.min(skipped.to, capsule.from)} ${axis}H${capsule.to}`;
}

/** Inside the event, now is a dot at the end of the time that has passed. Outside it is a pin. */
function nowPath({ now, capsule }: MiniRulerLayout): string {
    const running = now >= capsule.from && now <= capsule.to;
    const x = running ? Math.min(Math.max(now, capsule.from + 2), capsule.to - 2) : now;
    const stem = running ? `M${capsule.from} ${axis}H${x}` : `M${x} ${axis + 2}V${ROWS.middle - 4}`;
    return `${stem}m-3 0a3 3 0 0 1 6 0a3 3 0 0 1 -6 0`;
}

export default function RulerDrawing({ layout, gap, color, width, state }: RulerDrawingProps) {
    const palette = usePalette();
    const { from, to } = layout.capsule;
    const shell = shellPaths(from, to, gap);
    const ends = gap ? tick(from, 4) + tick(to, 4) : tick((from + to) / 2, 4);
    const box = { width: width + 2 * BLEED, height: axis + 6 };
    const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
    return (
        <Svg {...box} viewBox={`${-BLEED} 0 ${box.width} ${box.height}`} style={styles.drawing}>
            {SHADING}
            <Path
                {...line}
                d={axisPath(layout, width)}
                stroke={palette.mutedText}
                strokeOpacity={0.45}
                strokeWidth={1.2}
            />
            <Path {...line} d={ends} stroke={palette.mutedText} strokeWidth={1.5} />
            <Path
                {...line}
                d={shell.body}
                fill={state === 'cancelled' ? 'none' : color}
                stroke={edgeColor(color, palette)}
                strokeWidth={1.2}
            />
            {state !== 'cancelled' && (
                <>
                    <Path d={shell.body} fill="url(#shellShade)" />
                    <Path {...line} d={shell.gloss} stroke="#FFFFFF" strokeOpacity={0.8} strokeWidth={2.5} />
                </>
            )}
            {state === 'hot' && (
                <Path
                    {...line}
                    d={shell.edges}
                    stroke={palette.isDark ? heatColors.gold : heatColors.ember}
                    strokeWidth={1.75}
                />
            )}
            <Path
                {...line}
                d={nowPath(layout)}
                fill={palette.accent}
                stroke={palette.accent}
                strokeWidth={2}
            />
        </Svg>
    );
}
