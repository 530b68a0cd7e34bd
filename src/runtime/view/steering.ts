import { rangeOf } from '@/events/time/occurrence';
import { DAY } from '@/Limits';
import { useRegion } from '@/state/region';
import { shareInSight, type Viewport } from '@/timeline/camera/camera';
import { centerForMorning, centerLeadingWith, dayAfter } from '@/timeline/camera/motion';
import { around, CORRIDOR_LENGTH, unitsPerMs, type ViewState } from '@/timeline/camera/view';
import type { EventFields } from '@/types/Calendar';
import { wake } from '../loop/frameLoop';
import { world } from './world';

/** The view eases towards a centre. That is asked for on each frame, as events that load on the way can move it. */
interface Glide {
    destination: () => number;
    /** In this long, it covers all but 1/e of what is left. */
    easeMs: number;
}

const COAST_EASE_MS = 300;
const SNAP_EASE_MS = 85;
/** A fraction of a point on screen. */
const ARRIVED_UNITS = 0.01;
/** A longer journey is skipped up to here, so that it does not fetch every week on the way. */
const MAX_GLIDE_SPANS = 4;

let glide: Glide | null = null;

function startGlide(next: Glide) {
    glide = next;
    wake();
}

export function setView(view: ViewState): void {
    world.view = view;
    wake();
}

export function setViewport(viewport: Viewport): void {
    world.viewport = viewport;
    wake();
}

export const panBy = (time: number): void =>
    setView({ ...world.view, centerTime: world.view.centerTime + time });

/** Where the view will come to rest. */
export const restingView = (): ViewState =>
    glide ? { ...world.view, centerTime: glide.destination() } : world.view;

/** Returns whether the view was still moving enough for a touch to mean "stop". */
export function stopGlide(): boolean {
    const left = Math.abs(restingView().centerTime - world.view.centerTime) * unitsPerMs(world.view);
    glide = null;
    return left > CORRIDOR_LENGTH / 40;
}

export function coast(timePerSecond: number): void {
    const center = world.view.centerTime + (timePerSecond * COAST_EASE_MS) / 1000;
    startGlide({ destination: () => center, easeMs: COAST_EASE_MS });
}

export function showTime(time: number): void {
    startGlide({ destination: () => centerLeadingWith(time, world.view), easeMs: SNAP_EASE_MS });
}

/** Brings an event's capsule into view, unless it is well in sight. */
export function showEvent(event: Pick<EventFields, 'startDate' | 'endDate' | 'allDay'>): void {
    const { start, end } = rangeOf(event, useRegion.getState().zone);
    const view = restingView();
    const inSight = around(view, 0.45 * shareInSight(view.yawDeg));
    if (end < inSight.start || start > inSight.end) showTime(start);
}

/** Goes to the morning of a day before or after the one in view. */
export function stepDays(days: number, from: ViewState = restingView()): void {
    const { zone } = useRegion.getState();
    const date = dayAfter(from, days, zone);
    const destination = () => centerForMorning(date, world.view, world.layout.schedule, zone);
    startGlide({ destination, easeMs: SNAP_EASE_MS });
}

/** Returns whether the view is still gliding. */
export function advanceView(elapsedMs: number): boolean {
    if (!glide) return false;
    const destination = glide.destination();
    const furthest = MAX_GLIDE_SPANS * world.view.spanDays * DAY;
    const distance = Math.max(-furthest, Math.min(furthest, world.view.centerTime - destination));
    const left = distance * Math.exp(-elapsedMs / glide.easeMs);
    if (Math.abs(left) * unitsPerMs(world.view) < ARRIVED_UNITS) glide = null;
    world.view = { ...world.view, centerTime: destination + (glide ? left : 0) };
    return glide !== null;
}
