import { dateOfWall } from '@/events/time/plainDate';
import type { Zone } from '@/events/time/zone';
import { DAY, HOUR, MIN_RULER_SPACING, MINUTE, RULER_STEPS } from '@/Limits';
import type { PlainDate, TimeRange } from '@/types/Calendar';
import { project, type Camera } from '../camera/camera';
import { unitsPerMs, type ViewState } from '../camera/view';
import { FLOOR_HALF_WIDTH } from '../layout/tracks';

export interface Tick {
    time: number;
    /** On the ruler's step, not one of the finer marks between. */
    major: boolean;
    /** The day that starts here. */
    date: PlainDate | null;
}

export const RULER_Z = FLOOR_HALF_WIDTH + 0.34;

/** The finer marks for each of RULER_STEPS. Every one divides a day. */
const FINE_STEPS = [5 * MINUTE, 10 * MINUTE, 15 * MINUTE, HOUR, HOUR, 3 * HOUR, 6 * HOUR, 12 * HOUR, DAY];
/** Day 0 of the epoch was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** The smallest step whose labels are far enough apart, measured at the corridor's centre. */
export function rulerStep(view: ViewState, camera: Camera): number {
    const [a, b] = [project(camera, -0.5, 0, RULER_Z), project(camera, 0.5, 0, RULER_Z)];
    const pointsPerMs = Math.hypot(b.x - a.x, b.y - a.y) * unitsPerMs(view);
    return RULER_STEPS.find((step) => step * pointsPerMs >= MIN_RULER_SPACING) ?? Math.max(...RULER_STEPS);
}

/** Ticks fall on local clock times, so a day on which the clocks change has fewer or more of them. */
export function ticksIn(range: TimeRange, step: number, zone: Zone, weekStart: number): Tick[] {
    const fine = FINE_STEPS[RULER_STEPS.indexOf(step)];
    const origin = step === 7 * DAY ? (weekStart - EPOCH_WEEKDAY) * DAY : 0;
    const ticks: Tick[] = [];
    const last = zone.toWall(range.end) + HOUR;
    for (let wall = Math.floor((zone.toWall(range.start) - HOUR) / fine) * fine; wall <= last; wall += fine) {
        const time = zone.fromWall(wall);
        const major = (wall - origin) % step === 0;
        const date = wall % DAY === 0 ? dateOfWall(wall) : null;
        // A day still starts where the clocks skip midnight; other skipped readings get no tick.
        if ((date || zone.toWall(time) === wall) && time !== ticks.at(-1)?.time)
            ticks.push({ time, major, date });
        if (zone.toWall(time + HOUR) === wall && fine <= HOUR)
            ticks.push({ time: time + HOUR, major, date: null });
    }
    return ticks.sort((a, b) => a.time - b.time);
}
