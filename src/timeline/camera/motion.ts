import { MathUtils } from 'three';
import { fallsIn } from '@/events/time/occurrence';
import { addDays } from '@/events/time/plainDate';
import type { Zone } from '@/events/time/zone';
import { DAY, HOUR, MINUTE, viewLimits } from '@/Limits';
import type { PlainDate, TimeRange } from '@/types/Calendar';
import type { Schedule } from '../layout/schedule';
import { floorAt, project, shareInSight, stretchOnScreen, type Camera, type Point } from './camera';
import { around, timeAt, unitsPerMs, type ViewState } from './view';

type Framing = Omit<ViewState, 'centerTime'>;

/** How much a drag across the corridor counts, so that a horizontal one works however steeply it runs. */
const ACROSS_WEIGHT = 0.45;
const FLICK_MAX_TRAVEL = 170;
const FLICK_MIN_SPEED = 550;
const MORNING_MINUTES = 7 * 60;

/** The time by which a drag moves the view. Along the corridor, the floor stays under the finger. */
export function timeDragged(view: ViewState, camera: Camera, finger: Point, drag: Point): number {
    const { x, z } = floorAt(camera, finger);
    const [a, b] = [project(camera, x - 0.5, 0, z), project(camera, x + 0.5, 0, z)];
    const pointsPerUnit = Math.hypot(b.x - a.x, b.y - a.y);
    const [alongX, alongY] = [(b.x - a.x) / pointsPerUnit, (b.y - a.y) / pointsPerUnit];
    const along = drag.x * alongX + drag.y * alongY;
    const across = (drag.x * alongY - drag.y * alongX) * alongY;
    return -(along + across * ACROSS_WEIGHT) / pointsPerUnit / unitsPerMs(view);
}

/** The time between the two places where the floor's middle leaves the screen. */
export function rangeInSight(view: ViewState, camera: Camera): TimeRange {
    const { min, max } = stretchOnScreen(camera, 0, 0);
    return min < max ? { start: timeAt(view, min), end: timeAt(view, max) } : around(view, 0.5);
}

/** Travel is in points and speed in points a second. */
export const isFlick = (travel: number, speed: number): boolean =>
    travel <= FLICK_MAX_TRAVEL && speed >= FLICK_MIN_SPEED;

/** Divides the span by a pinch's scale, keeping the time at `x` where it is. */
export function zoomed(view: ViewState, scale: number, x: number): ViewState {
    const spanDays = MathUtils.clamp(view.spanDays / scale, viewLimits.minSpanDays, viewLimits.maxSpanDays);
    return { ...view, spanDays, centerTime: timeAt(view, x) - x / unitsPerMs({ spanDays }) };
}

export const turned = (view: ViewState, degrees: number): ViewState => ({
    ...view,
    yawDeg: MathUtils.clamp(view.yawDeg + degrees, -viewLimits.maxYawDeg, viewLimits.maxYawDeg),
});

const spanInSight = ({ spanDays, yawDeg }: Framing) => spanDays * DAY * shareInSight(yawDeg);

/** The centre that puts a time a sixth of the way in, so that what follows it fills the screen. */
export const centerLeadingWith = (time: number, framing: Framing): number => time + spanInSight(framing) / 3;

/** A moment just inside the range's start, which names the day in view. */
function leadingTime(view: ViewState): number {
    const span = spanInSight(view);
    return view.centerTime - span / 2 + Math.min(span / 6, 4 * HOUR);
}

export const dayAfter = (view: ViewState, days: number, zone: Zone): PlainDate =>
    addDays(zone.dateOf(leadingTime(view)), days);

/** The centre that puts a day's morning, or its first event if that is earlier, at the start of the range. */
export function centerForMorning(date: PlainDate, framing: Framing, schedule: Schedule, zone: Zone): number {
    const midnight = zone.at(date);
    const firstStart = schedule.timed.find(({ start }) => start >= midnight)?.start ?? Infinity;
    return Math.min(firstStart, zone.at(date, MORNING_MINUTES)) + spanInSight(framing) / 2;
}

/** The nearest (or, with `Math.ceil`, the next) multiple of some minutes on the local clock. */
export function snapped(time: number, minutes: number, zone: Zone, round = Math.round): number {
    const wall = zone.toWall(time);
    return time - wall + round(wall / (minutes * MINUTE)) * minutes * MINUTE;
}

/** Where "+" starts an event: the next half-hour, on the day in view. */
export function suggestedStart(view: ViewState, now: number, zone: Zone): number {
    const next = snapped(now + 1, 30, zone, Math.ceil);
    if (fallsIn({ start: now, end: now }, around(view, 0.5))) return next;
    return zone.at(dayAfter(view, 0, zone), zone.minutesOf(next));
}
