import { MathUtils } from 'three';
import { fallsIn, rangeOf } from '@/events/time/occurrence';
import { addDays } from '@/events/time/plainDate';
import { DAY } from '@/Limits';
import { useAgenda, wantRangeOf } from '@/state/agenda';
import { thisMinute } from '@/state/minute';
import { useRegion } from '@/state/region';
import type { Viewport } from '@/timeline/camera/camera';
import {
    busyPartOf,
    dayInView,
    framed,
    isWellInSight,
    nextHalfHourOn,
    rangeOfDay,
    showsOneDay,
    type Framing,
} from '@/timeline/camera/framing';
import { rangeInSight, turned, zoomed } from '@/timeline/camera/motion';
import { CORRIDOR_LENGTH, covers, unitsPerMs, type ViewState } from '@/timeline/camera/view';
import type { EventFields, PlainDate } from '@/types/Calendar';
import { wake } from '../loop/frameLoop';
import { latest, loadedSchedule, world } from './world';

/** The view eases towards another. That is asked for on each frame, as events that load on the way can move it. */
interface Glide {
    destination: () => ViewState;
    /** In this long, it covers all but 1/e of what is left. */
    easeMs: number;
}

/** Where the view will come to rest, and the day that it stands for there. */
export interface Bearing {
    view: ViewState;
    date: PlainDate;
}

const COAST_EASE_MS = 300;
const SNAP_EASE_MS = 70;
/** A fraction of a point on screen. */
const ARRIVED_UNITS = 0.015;
/** A longer journey is skipped up to here. */
const MAX_GLIDE_SPANS = 4;

let glide: Glide | null = null;
/** After a pinch, going to another day keeps the user's span. */
let pinched = false;

const zone = () => useRegion.getState().zone;
const currentFrame = latest(framed);

/** Any move by hand ends a glide, and the day that was framed no longer names the view. */
export function setView(view: ViewState): void {
    glide = world.framing = null;
    world.view = view;
    wake();
}

export function setViewport(viewport: Viewport): void {
    world.viewport = viewport;
    wake();
}

export const panBy = (time: number): void =>
    setView({ ...world.view, centerTime: world.view.centerTime + time });

/** Keeps the time at `x` in the corridor where it is. */
export function zoomBy(scale: number, x: number): void {
    pinched = true;
    setView(zoomed(world.view, scale, x));
}

/** A clockwise turn of the fingers turns the corridor clockwise, which is a smaller yaw. */
export const turnBy = (clockwiseDegrees: number): void => setView(turned(world.view, -clockwiseDegrees));

export function bearing(): Bearing {
    const view = glide?.destination() ?? world.view;
    // The rest of today goes with the clock, also past midnight.
    const chosen = world.framing?.from === undefined ? world.framing?.date : undefined;
    const date = chosen ?? dayInView(view, rangeInSight(view, world.camera), world.now, zone());
    return { view, date };
}

/** A day that is still loading is framed again when it comes. After that, no refetch moves the view. */
function awaitsEvents(): boolean {
    const { range } = useAgenda.getState();
    return world.framing !== null && !(range && covers(range, rangeOfDay(world.framing.date, zone())));
}

/** Returns whether the view was still moving enough for a touch to mean "stop". */
export function stopGlide(): boolean {
    const left = Math.abs(bearing().view.centerTime - world.view.centerTime) * unitsPerMs(world.view);
    const moving = left > CORRIDOR_LENGTH / 40;
    if (moving) setView(world.view);
    else if (!awaitsEvents()) glide = null;
    return moving;
}

export function coast(timePerSecond: number): void {
    const view = {
        ...world.view,
        centerTime: world.view.centerTime + (timePerSecond * COAST_EASE_MS) / 1000,
    };
    glide = { destination: () => view, easeMs: COAST_EASE_MS };
    wake();
}

function frame(wanted: Framing, easeMs = SNAP_EASE_MS) {
    const framing = { ...wanted, spanDays: pinched ? world.view.spanDays : undefined };
    world.framing = framing;
    glide = { destination: () => currentFrame(framing, world.view.yawDeg, loadedSchedule()), easeMs };
    wake();
}

/** Frames the rest of today. */
export function showNow({ atOnce = false } = {}): void {
    pinched = false;
    frame({ date: zone().dateOf(thisMinute()), from: thisMinute() }, atOnce ? 0 : SNAP_EASE_MS);
}

export const showDay = (date: PlainDate): void => frame({ date });

/** Frames an event's day, unless its capsule is well in sight. */
export function showEvent(event: Pick<EventFields, 'startDate' | 'endDate' | 'allDay'>): void {
    const range = rangeOf(event, zone());
    if (isWellInSight(range, bearing().view)) return;
    frame({ date: zone().dateOf(range.start), including: event.allDay ? undefined : range });
}

/** Goes to the next or previous day. The first step back shows all of today, if its start is out of sight. */
export function stepDays(days: number, { view, date }: Bearing = bearing()): void {
    const busy =
        date === zone().dateOf(world.now) && busyPartOf(rangeOfDay(date, zone()), loadedSchedule().timed);
    const missed = days < 0 && busy && busy.start < rangeInSight(view, world.camera).start;
    showDay(missed ? date : addDays(date, days));
}

/** Where "+" starts an event: the next half-hour, on the day in view. Of several days, today goes first. */
export function suggestedStart(): number {
    const { view, date } = bearing();
    const now = Date.now();
    const amongSeveral =
        !showsOneDay(view) && fallsIn({ start: now, end: now }, rangeInSight(view, world.camera));
    return nextHalfHourOn(amongSeveral ? zone().dateOf(now) : date, now, zone());
}

/** Moves the view on, and asks for its events. Returns whether it is still gliding. */
export function advanceView(elapsedMs: number): boolean {
    const day = glide && world.framing && rangeOfDay(world.framing.date, zone());
    const destination = glide?.destination() ?? world.view;
    // Framing takes the whole day's events, however little of it will be in sight.
    const wholeDay = day && destination.spanDays <= 1;
    const wanted = wholeDay ? (day.start + day.end) / 2 : (day ? destination : world.view).centerTime;
    wantRangeOf({ ...destination, centerTime: wanted, spanDays: Math.max(1, destination.spanDays) });
    if (!glide) return false;

    const { view } = world;
    const share = Math.exp(-elapsedMs / glide.easeMs);
    const furthest = MAX_GLIDE_SPANS * view.spanDays * DAY;
    const time = MathUtils.clamp(view.centerTime - destination.centerTime, -furthest, furthest) * share;
    const zoom = (view.spanDays / destination.spanDays) ** share;
    if (Math.abs(time) * unitsPerMs(view) + (Math.abs(zoom - 1) * CORRIDOR_LENGTH) / 2 >= ARRIVED_UNITS) {
        world.view = {
            ...destination,
            centerTime: destination.centerTime + time,
            spanDays: destination.spanDays * zoom,
        };
        return true;
    }
    world.view = destination;
    if (!awaitsEvents()) glide = null;
    return false;
}
