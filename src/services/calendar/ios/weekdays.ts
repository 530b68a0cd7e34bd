import type { ExpoCalendarEvent } from 'expo-calendar';
import { weekdayOfDay } from '@/events/repeat/begin';
import { dayOf } from '@/events/repeat/rule';
import type { Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import type { RecurrenceRule } from '@/types/Calendar';
import { listLibraryEvents, spanOfLibrary } from './events';

// A rule's weekdays count in the zone that its event is kept in. The library does not tell that zone, so the
// occurrences are the only evidence of it.

/** The user's weekdays for one round of a weekly series after the given occurrence. */
export async function weekdaysAfter(
    { id, calendarId }: ExpoCalendarEvent,
    { daysOfWeek, interval }: RecurrenceRule,
    { start, allDay }: Span,
    zone: Zone,
): Promise<number[]> {
    if (allDay || !daysOfWeek) return [];
    const round = await listLibraryEvents(calendarId, { start, end: start + (interval * 7 + 1) * DAY });
    return round
        .filter((other) => other.id === id && !other.isDetached)
        .map((other) => spanOfLibrary(other, zone))
        .filter((span) => span.start > start)
        .map((span) => weekdayOfDay(dayOf(span, zone)));
}

export const allOnRule = (weekdays: number[], { daysOfWeek }: RecurrenceRule): boolean =>
    weekdays.every((day) => daysOfWeek?.includes(day));
