import { SHADES, type Capsule } from '@/timeline/layout/capsule';

const OPACITY = { dimmed: 0.3, past: 0.5 };
/** A running capsule is this much brighter, and this much nearer to white. */
const LIT = { gain: 1.12, white: 0.2 };
const CLEARNESS: Record<Capsule['finish'], number> = {
    solid: 0,
    dimmed: 0,
    glass: 1,
    hollow: 2,
    striped: -1,
};

/** What GLSL's `finished` takes. */
export const clearnessOf = ({ finish }: Capsule): number => CLEARNESS[finish];

export const isRunning = ({ start, end, finish, overflow, entries }: Capsule, now: number): boolean =>
    start <= now && now < end && finish !== 'dimmed' && !overflow && !entries[0].event.allDay;

/**
 * A capsule's red, green, blue and opacity, from 0 to 1. They stay in sRGB, as nothing here is tone-mapped.
 * Given the time, one that is running is lit and one that is over is dimmed.
 */
export function paintOf(capsule: Capsule, now = -Infinity): [number, number, number, number] {
    const { color, shade, finish, end } = capsule;
    const rgb = parseInt(color.slice(1), 16);
    const lit = isRunning(capsule, now);
    const gain = (lit ? LIT.gain : SHADES[shade]) / 255;
    const white = lit ? LIT.white : 0;
    return [
        Math.min(1, (rgb >> 16) * gain + white),
        Math.min(1, ((rgb >> 8) & 255) * gain + white),
        Math.min(1, (rgb & 255) * gain + white),
        finish === 'dimmed' ? OPACITY.dimmed : end <= now ? OPACITY.past : 1,
    ];
}
