import { weekdayOfSpan, weekdaysText } from '@/events/repeat/rule';
import { spanOf } from '@/events/repeat/span';
import { originalStartOf } from '@/events/repeat/timingEdit';
import type { Zone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import type { CalendarBackend } from './CalendarBackend';

/** How far an event that cannot be fetched by its id is looked for. */
const SEARCH_REACH = 31 * DAY;
/** Under a day, also across a clock change, so that a deleted occurrence is never taken for its neighbour. */
const SAME_DAY_REACH = DAY / 2;
/** The same for a series that starts once a week. */
const SAME_WEEK_REACH = 3.5 * DAY;

export const reachAround = (original: number): TimeRange => ({ start: original - DAY, end: original + DAY });

/** Whether `other` is the event after its series was moved to another day. No neighbour in the old series is. */
function movedWithSeries(event: EventRecord, other: EventRecord, zone: Zone): boolean {
    const [old, now] = [event.recurrence, other.recurrence];
    if (!old || !now || old.frequency === 'daily' || old.foreign !== undefined) return false;
    if (Math.abs(originalStartOf(other) - originalStartOf(event)) >= SAME_WEEK_REACH) return false;
    const [from, to] = [event, other].map((record) => weekdayOfSpan(spanOf(record), zone));
    const [oldDays, newDays] = [old.daysOfWeek ?? [from], now.daysOfWeek ?? [to]];
    const allMoved = oldDays.map((day) => (day + to - from + 7) % 7);
    const oneMoved = oldDays.map((day) => (day === from ? to : day));
    return !oldDays.includes(to) && [allMoved, oneMoved].map(weekdaysText).includes(weekdaysText(newDays));
}

/** Finds an occurrence again, also after its whole series was given another time or day. */
export async function locate(
    backend: CalendarBackend,
    event: EventRecord,
    zone: Zone,
): Promise<EventRecord | null> {
    const target = await backend.find(event, zone);
    if (target) return target.record;
    const { calendars } = await backend.calendars();
    if (!calendars.some(({ id }) => id === event.calendarId)) return null;

    const original = originalStartOf(event);
    const range = { start: original - SEARCH_REACH, end: original + SEARCH_REACH };
    const { events } = await backend.list([event.calendarId], range, zone);
    const own = events.filter(({ id }) => id === event.id);
    if (!event.recurring) return own[0] ?? null;
    // iOS may give an occurrence an id of its own when it is first changed by itself.
    const changed = events.find(
        (other) => other.originalStart && originalStartOf(other) === original && other.title === event.title,
    );
    if (changed) return changed;
    if (/HOUR|MINUTE|SECOND/.test(event.recurrence?.foreign ?? '')) return null;
    return (
        own.find((other) => Math.abs(originalStartOf(other) - original) < SAME_DAY_REACH) ??
        own.find((other) => movedWithSeries(event, other, zone)) ??
        null
    );
}
