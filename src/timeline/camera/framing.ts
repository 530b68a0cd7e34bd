import { MathUtils } from 'three';
import { fallsIn } from '@/events/time/occurrence';
import { addDays } from '@/events/time/plainDate';
import type { Zone } from '@/events/time/zone';
import { DAY, HOUR, MINUTE } from '@/Limits';
import type { PlainDate, TimeRange } from '@/types/Calendar';
import type { Schedule } from '../layout/schedule';
import { shareInSight } from './camera';
import type { ViewState } from './view';

/** What a view should show of one day. */
export interface Framing {
    date: PlainDate;
    /** Leaves out what comes before this time. */
    from?: number;
    /** Stays in sight, whatever else must be cropped. */
    including?: TimeRange;
    /** The user's own span, instead of one that fits. */
    spanDays?: number;
}

const FITTED_SPAN = { min: 8 * HOUR, empty: 12 * HOUR, max: DAY };
const EMPTY_DAY_START_MINUTES = 8 * 60;
/** The share of the span that comes before the first thing framed, and that the things themselves may take. */
const LEAD = 0.05;
const FILL = 0.94;

const spanInSight = ({ spanDays, yawDeg }: Omit<ViewState, 'centerTime'>) =>
    spanDays * DAY * shareInSight(yawDeg);

export const showsOneDay = (view: ViewState): boolean => spanInSight(view) <= 1.25 * DAY;

export const rangeOfDay = (date: PlainDate, zone: Zone): TimeRange => ({
    start: zone.at(date),
    end: zone.at(addDays(date, 1)),
});

/** From the day's first start to its last end. Of an event that began earlier, only its last hour counts. */
export function busyPartOf(day: TimeRange, events: readonly TimeRange[]): TimeRange | null {
    let [first, last] = [Infinity, -Infinity];
    for (const event of events) {
        const { start, end } = event;
        if (!fallsIn(event, day) || (start < day.start && end >= day.end)) continue;
        first = Math.min(first, start < day.start ? Math.max(day.start, end - HOUR) : start);
        last = Math.max(last, Math.min(end, day.end));
    }
    return first <= last ? { start: first, end: last } : null;
}

/** Whether a time range reaches well into what is sure to be on screen. */
export function isWellInSight({ start, end }: TimeRange, view: ViewState): boolean {
    const reach = 0.47 * spanInSight(view);
    return end >= view.centerTime - reach && start <= view.centerTime + reach;
}

export function framed(framing: Framing, yawDeg: number, { timed, zone }: Schedule): ViewState {
    const { date, from, including } = framing;
    const day = rangeOfDay(date, zone);
    const busy = busyPartOf(day, including ? [including, ...timed] : timed);
    const first = from ?? busy?.start ?? zone.at(date, EMPTY_DAY_START_MINUTES);
    const fitted =
        busy && (from === undefined || busy.end > from)
            ? MathUtils.clamp((busy.end - first) / FILL, FITTED_SPAN.min, FITTED_SPAN.max)
            : FITTED_SPAN.empty;
    const spanDays = framing.spanDays ?? fitted / DAY;

    const span = spanInSight({ spanDays, yawDeg });
    const leadingWith = (time: number) => ({ centerTime: time + (0.5 - LEAD) * span, spanDays, yawDeg });
    // A lone dinner stands at the end of its own day, not at the start of the next.
    const latest = from ?? Math.max(day.start, day.end - FILL * span);
    const view = leadingWith(showsOneDay(leadingWith(first)) ? Math.min(first, latest) : day.start);
    return !including || isWellInSight(including, view) ? view : leadingWith(including.start);
}

/** The day that a view stands for, when none was framed: a wide one's first, today if in sight, or the middle. */
export function dayInView(view: ViewState, inSight: TimeRange, now: number, zone: Zone): PlainDate {
    if (!showsOneDay(view)) return zone.dateOf(view.centerTime - (0.5 - LEAD) * spanInSight(view) + HOUR);
    return zone.dateOf(fallsIn({ start: now, end: now }, inSight) ? now : view.centerTime);
}

/** The nearest (or, with `Math.ceil`, the next) multiple of some minutes on the local clock. */
export function snapped(time: number, minutes: number, zone: Zone, round = Math.round): number {
    const wall = zone.toWall(time);
    return time - wall + round(wall / (minutes * MINUTE)) * minutes * MINUTE;
}

/** The next half-hour, on a day. */
export function nextHalfHourOn(date: PlainDate, now: number, zone: Zone): number {
    const next = snapped(now + 1, 30, zone, Math.ceil);
    return date === zone.dateOf(now) ? next : zone.at(date, zone.minutesOf(next));
}
