import { isOff } from '@/events/time/occurrence';
import { MIN_CAPSULE_LENGTH } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { sightAt } from '../camera/camera';
import { FADE_END, unitsPerMs, type ViewState } from '../camera/view';
import type { Entry } from './schedule';
import type { Track } from './tracks';

export interface Capsule extends TimeRange {
    key: string;
    lane: number;
    track: Track;
    color: string;
    /** Index into SHADES. */
    shade: number;
    finish: 'solid' | 'glass' | 'dimmed' | 'hollow' | 'striped';
    /** The midnight that it must not be stretched across. */
    latestEnd: number;
    /** A "+N" capsule holds the events that found no lane; any other holds one. */
    overflow: boolean;
    entries: Entry[];
}

/** Neighbours in one calendar take these brightnesses in turn. */
export const SHADES = [1, 0.9, 1.1];
/** A radius, as a share of the most that the capsule's length allows. The smallest are rounder, to stay in sight. */
export const SLIMNESS = { usual: 0.64, smallest: 0.82, smallRadius: 0.15 };
/** Each end is cut back by this much, so that back-to-back capsules stand apart. */
export const END_GAP = 0.022;
/** A longer capsule is cut off here, where the corridor has faded out. */
export const CUT_OFF = FADE_END + 1;

export const isUnsure = ({ reply }: EventRecord): boolean => reply === 'none' || reply === 'maybe';

export function finishOf(event: EventRecord): Capsule['finish'] {
    if (isOff(event)) return 'dimmed';
    if (isUnsure(event)) return event.reply === 'none' ? 'hollow' : 'striped';
    return event.allDay ? 'glass' : 'solid';
}

/** A capsule's axis runs from `from` to `to`; the round ends add a radius to each. */
export interface Shape {
    from: number;
    to: number;
    y: number;
    z: number;
    radius: number;
}

const cut = (x: number) => (x < -CUT_OFF ? -CUT_OFF : x > CUT_OFF ? CUT_OFF : x);

/**
 * A capsule stands above the floor and is round, so at its own x it would seem late and too long. Instead each
 * end touches the plane through the eye and that time's line on the floor: on screen, it meets the line.
 * The vertex shaders do the same for every capsule at once, in `placeCapsule`.
 */
export function shapeOf(
    { start, end, latestEnd, track: { y, z, maxRadius } }: Capsule,
    view: ViewState,
): Shape {
    const { eye } = sightAt(view.yawDeg);
    const units = unitsPerMs(view);
    const length = Math.max(MIN_CAPSULE_LENGTH, (end - start) * units);
    const first = Math.min((start - view.centerTime) * units, (latestEnd - view.centerTime) * units - length);
    const last = first + length;
    const firstSlant = Math.hypot(cut(first) - eye.x, eye.y) / eye.y;
    const lastSlant = Math.hypot(cut(last) - eye.x, eye.y) / eye.y;
    const lift = y / eye.y;
    const most = (length * (1 - lift)) / (firstSlant + lastSlant) - END_GAP;
    const slim = Math.max(most * SLIMNESS.usual, Math.min(most * SLIMNESS.smallest, SLIMNESS.smallRadius));
    // One that is stretched tells no exact time anyway, so it is as round as it can be, and not a speck.
    const bead =
        Math.min(SLIMNESS.smallRadius, most + END_GAP) * Math.min(1, (length - (end - start) * units) * 10);
    const radius = Math.min(maxRadius, Math.max(slim, bead));
    const inset = Math.min(radius, most) + END_GAP;
    return {
        from: cut(first + (eye.x - first) * lift + inset * firstSlant),
        to: cut(last + (eye.x - last) * lift - inset * lastSlant),
        y,
        z,
        radius,
    };
}
