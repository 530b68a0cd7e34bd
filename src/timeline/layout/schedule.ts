import { isOff, keyOf, rangeOf } from '@/events/time/occurrence';
import type { Zone } from '@/events/time/zone';
import { UNSET_CALENDAR_COLOR } from '@/Tokens';
import type { CalendarRef, EventRecord, TimeRange } from '@/types/Calendar';

export interface Entry extends TimeRange {
    key: string;
    event: EventRecord;
    /** The calendar's colour. */
    color: string;
}

/** The loaded events as numbers, each list sorted by start. */
export interface Schedule {
    timed: Entry[];
    allDay: Entry[];
    zone: Zone;
}

export function entryOf(event: EventRecord, color: string | undefined, zone: Zone): Entry {
    const { start, end } = rangeOf(event, zone);
    return { start, end, key: keyOf(event), event, color: color ?? UNSET_CALENDAR_COLOR };
}

// Ties are broken fully, so that the order in which calendars answer never shows.
export const byStartThenLongest = (a: Entry, b: Entry): number =>
    a.start - b.start || b.end - a.end || (a.key < b.key ? -1 : 1);

/** When the next event starts. One that is cancelled or declined is never next. */
export const nextStartIn = ({ timed }: Schedule, now: number): number | null =>
    timed.find(({ start, event }) => start > now && !isOff(event))?.start ?? null;

export function buildSchedule(
    events: readonly EventRecord[],
    calendars: readonly CalendarRef[],
    zone: Zone,
): Schedule {
    const colors = new Map(calendars.map(({ id, color }) => [id, color]));
    const timed: Entry[] = [];
    const allDay: Entry[] = [];
    for (const event of events) {
        (event.allDay ? allDay : timed).push(entryOf(event, colors.get(event.calendarId), zone));
    }
    return { timed: timed.sort(byStartThenLongest), allDay: allDay.sort(byStartThenLongest), zone };
}
