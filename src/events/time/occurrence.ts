import { DAY } from '@/Limits';
import type { EventFields, EventRecord, TimeRange } from '@/types/Calendar';
import { wallOfDate } from './plainDate';
import { knownZone, type Zone } from './zone';

type Timed = Pick<EventFields, 'startDate' | 'endDate' | 'allDay'>;

/** Occurrences of a series share an id, and so can events of two calendars. */
export const keyOf = (
    event: Pick<EventRecord, 'calendarId' | 'id' | 'instanceStart' | 'originalStart'>,
): string => `${event.calendarId}/${event.id}@${event.originalStart ?? event.instanceStart}`;

export const titleOf = (event: Pick<EventFields, 'title'>): string => event.title.trim() || '(No title)';

export const startOf = (event: Omit<Timed, 'endDate'>, zone: Zone): number =>
    event.allDay ? zone.at(event.startDate) : Date.parse(event.startDate);

/** An all-day event runs from local midnight to local midnight. An end before the start counts as no length. */
export function rangeOf(event: Timed, zone: Zone): TimeRange {
    const start = startOf(event, zone);
    const end = event.allDay ? zone.fromWall(wallOfDate(event.endDate) + DAY) : Date.parse(event.endDate);
    return { start, end: end > start ? end : start };
}

/** The zone that a timed event was written in, if the phone knows it. */
export const ownZoneOf = ({ allDay, timeZone }: Pick<EventRecord, 'allDay' | 'timeZone'>): Zone | null =>
    allDay || !timeZone ? null : knownZone(timeZone);

/** A cancelled or declined event keeps nobody from anything. */
export const isOff = ({ status, reply }: Pick<EventRecord, 'status' | 'reply'>): boolean =>
    status === 'cancelled' || reply === 'no';

/** Whether an event is in a range. One of no length is in the range that holds its start. */
export const fallsIn = (event: TimeRange, range: TimeRange): boolean =>
    event.start < range.end && (event.end > range.start || event.start >= range.start);
