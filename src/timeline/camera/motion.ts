import { MathUtils } from 'three';
import { viewLimits } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';
import { timedTracks } from '../layout/tracks';
import { floorAt, project, stretchOnScreen, type Camera, type Point } from './camera';
import { around, timeAt, unitsPerMs, type ViewState } from './view';

/** How much a drag across the corridor counts, so that a horizontal one works however steeply it runs. */
const ACROSS_WEIGHT = 0.45;
const FLICK_MAX_MS = 200;
const FLICK_MIN_SPEED = 400;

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

/** The time between the two places where the first lane leaves the screen. */
export function rangeInSight(view: ViewState, camera: Camera): TimeRange {
    const { min, max } = stretchOnScreen(camera, 0, timedTracks[0].z);
    return min < max ? { start: timeAt(view, min), end: timeAt(view, max) } : around(view, 0.5);
}

/** Speed is in points a second. */
export const isFlick = (ms: number, speed: number): boolean => ms < FLICK_MAX_MS && speed >= FLICK_MIN_SPEED;

/** Divides the span by a pinch's scale, keeping the time at `x` where it is. */
export function zoomed(view: ViewState, scale: number, x: number): ViewState {
    const spanDays = MathUtils.clamp(view.spanDays / scale, viewLimits.minSpanDays, viewLimits.maxSpanDays);
    return { ...view, spanDays, centerTime: timeAt(view, x) - x / unitsPerMs({ spanDays }) };
}

export const turned = (view: ViewState, degrees: number): ViewState => ({
    ...view,
    yawDeg: MathUtils.clamp(view.yawDeg + degrees, -viewLimits.maxYawDeg, viewLimits.maxYawDeg),
});
