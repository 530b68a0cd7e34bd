import { MathUtils } from 'three';
import { HOUR, MINUTE } from '@/Limits';
import type { Guest, Reply, TimeRange } from '@/types/Calendar';

/** What the core says about an event. Each part runs from 0 to 1, and none jumps as time passes. */
export interface CoreState {
    /** How much of the ring is lit: it fills through the last hour, and burns down while the event runs. */
    ring: number;
    warmth: number;
    burning: number;
    spent: number;
}

/** The core of a distant event, or of a list. */
export const CALM_CORE: CoreState = { ring: 0, warmth: 0, burning: 0, spent: 0 };

const CHANGE_MS = 1500;

export function coreStateOf({ start, end }: TimeRange, cancelled: boolean, now: number): CoreState {
    if (cancelled) return { ring: 0, warmth: 1, burning: 1, spent: 1 };
    const left =
        now < start ? 1 - (start - now) / HOUR : 1 - (now - start) / Math.max(end - start, CHANGE_MS);
    return {
        ring: MathUtils.clamp(left, 0, 1),
        warmth: MathUtils.smoothstep(now, start - HOUR, start - 40 * MINUTE),
        burning: MathUtils.smoothstep(now, start, start + CHANGE_MS),
        spent: MathUtils.smoothstep(now, end, end + CHANGE_MS),
    };
}

export const MAX_MOTES = 24;
const MOTE_ORDER: Reply[] = ['yes', 'maybe', 'none', 'no'];

/** The running total of motes for yes, maybe, no answer and no. A crowd is scaled down, and keeps every kind. */
export function motesOf(guests: readonly Guest[]): number[] {
    const counts = MOTE_ORDER.map((reply) => guests.filter((guest) => guest.reply === reply).length);
    const kinds = counts.filter(Boolean).length;
    const scale = guests.length > MAX_MOTES ? (MAX_MOTES - kinds) / (guests.length - kinds) : 1;
    let total = 0;
    return counts.map((count) => Math.round((total += count && 1 + (count - 1) * scale)));
}
