import { MathUtils } from 'three';
import { MIN_CAPSULE_LENGTH } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';
import { FADE_END, unitsPerMs, xOf, type ViewState } from '../camera/view';
import type { Entry } from './schedule';
import { FLOOR_CLEARANCE, type Track } from './tracks';

export interface Capsule extends TimeRange {
    key: string;
    lane: number;
    track: Track;
    color: string;
    /** Index into SHADES. */
    shade: number;
    finish: 'solid' | 'glass' | 'dimmed';
    /** A "+N" capsule holds the events that found no lane; any other holds one. */
    overflow: boolean;
    entries: Entry[];
}

/** Neighbours in one calendar take these brightnesses in turn. */
export const SHADES = [1, 0.9, 1.1];
export const RADIUS_PER_LENGTH = 0.4;
/** Each end is cut back by this much, so that back-to-back capsules do not touch. */
export const END_GAP = 0.012;
/** A longer capsule is cut off here, where the corridor has faded out. */
export const CUT_OFF = FADE_END + 1;

/** Capsules slim down in wide spans, where there are more of them. */
export const radiusCap = (view: ViewState): number =>
    MathUtils.lerp(0.35, 0.29, MathUtils.smoothstep(view.spanDays, 2, 4));

/** A capsule's axis runs from `from` to `to`; the round ends add a radius to each. */
export interface Shape {
    from: number;
    to: number;
    y: number;
    z: number;
    radius: number;
}

/** The vertex shaders do the same for every capsule at once, in `placeCapsule`. */
export function shapeOf({ start, end, track }: Capsule, view: ViewState): Shape {
    const length = Math.max(MIN_CAPSULE_LENGTH, (end - start) * unitsPerMs(view));
    const radius = Math.min(track.maxRadius, radiusCap(view), length * RADIUS_PER_LENGTH);
    const x = xOf(view, start);
    const inset = radius + END_GAP;
    return {
        from: MathUtils.clamp(x + inset, -CUT_OFF, CUT_OFF),
        to: MathUtils.clamp(x + length - inset, -CUT_OFF, CUT_OFF),
        y: track.y ?? radius + FLOOR_CLEARANCE,
        z: track.z,
        radius,
    };
}
