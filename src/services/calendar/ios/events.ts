import { ExpoCalendar, type ExpoCalendarEvent } from 'expo-calendar';
import { startDateOf, type Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { noRepeat, recordOf, type Repeat } from '../records';
import { detailsOf, timeOf } from '../system/library';
import { alarmOfLibrary } from './alarms';
import { recurrenceOf, ruleTextOfLibrary } from './rules';

type LibraryDates = Pick<ExpoCalendarEvent, 'startDate' | 'endDate' | 'allDay'>;

const midnightOf = (time: number, zone: Zone) => Math.floor(zone.toWall(time) / DAY) * DAY;

/** iOS keeps an all-day event from local midnight to the last second of its last day. */
export function spanOfLibrary({ startDate, endDate, allDay }: LibraryDates, zone: Zone): Span {
    const [start, end] = [timeOf(startDate), timeOf(endDate)];
    if (!allDay) return { start, end, allDay };
    return { start: midnightOf(start, zone), end: midnightOf(Math.max(start, end - 1), zone) + DAY, allDay };
}

export function libraryDatesOf({ start, end, allDay }: Span, zone: Zone): Omit<LibraryDates, 'allDay'> {
    return allDay
        ? { startDate: new Date(zone.fromWall(start)), endDate: new Date(zone.fromWall(end) - 1000) }
        : { startDate: new Date(start), endDate: new Date(end) };
}

function repeatOf(event: ExpoCalendarEvent, span: Span, zone: Zone): Repeat {
    if (event.isDetached) {
        const original = timeOf(event.originalStartDate ?? event.startDate);
        const originalStart = startDateOf(span.allDay ? midnightOf(original, zone) : original, span.allDay);
        return { recurrence: null, recurring: true, originalStart };
    }
    const rule = event.recurrenceRule;
    if (!rule) return noRepeat;
    return {
        recurrence: recurrenceOf(span, ruleTextOfLibrary(rule, span.allDay, zone), zone),
        recurring: true,
    };
}

export function occurrenceOf(event: ExpoCalendarEvent, calendarId: string, zone: Zone): EventRecord {
    const span = spanOfLibrary(event, zone);
    const details = detailsOf(event, calendarId, (event.alarms ?? []).map(alarmOfLibrary));
    return recordOf(event.id, details, span, repeatOf(event, span, zone));
}

/** Only these objects can be written through. The range is widened for events of no length at its edges. */
export async function listLibraryEvents(calendarId: string, range: TimeRange): Promise<ExpoCalendarEvent[]> {
    const calendar = await ExpoCalendar.get(calendarId);
    return calendar.listEvents(new Date(range.start - 1000), new Date(range.end + 1000));
}
