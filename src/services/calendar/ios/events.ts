import { ExpoCalendar, type ExpoCalendarEvent } from 'expo-calendar';
import { daysAhead, ruleOf, shiftedRule, weekdayOfSpan } from '@/events/repeat/rule';
import type { Series } from '@/events/repeat/series';
import { clockNamed, startDateOf, type Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import type { EventRecord, RecurrenceRule, TimeRange } from '@/types/Calendar';
import { noRepeat, recordOf, type StoredDetails } from '../records';
import type { IosBridge } from '../system/bridge';
import { detailsOf, timeOf } from '../system/library';
import { alarmOfLibrary } from './alarms';
import { personOf } from './guests';
import { ruleTextOfLibrary } from './rules';

/** What the library does not tell of an event. Undefined without the bridge. */
export type Description = Awaited<ReturnType<IosBridge['describe']>>[string] | undefined;

type LibraryDates = Pick<ExpoCalendarEvent, 'startDate' | 'endDate' | 'allDay'>;

/** The nearest one: after a change of zone, all-day dates can be off by hours until the app restarts. */
const midnightOf = (time: number, zone: Zone) => Math.round(zone.toWall(time) / DAY) * DAY;

/** iOS keeps an all-day event from local midnight to the last second of its last day. */
export function spanOfLibrary({ startDate, endDate, allDay }: LibraryDates, zone: Zone): Span {
    const [start, end] = [timeOf(startDate), timeOf(endDate)];
    if (!allDay) return { start, end, allDay };
    const first = midnightOf(start, zone);
    return { start: first, end: Math.max(first + DAY, midnightOf(end, zone)), allDay };
}

export function libraryDatesOf({ start, end, allDay }: Span, zone: Zone): Omit<LibraryDates, 'allDay'> {
    return allDay
        ? { startDate: new Date(zone.fromWall(start)), endDate: new Date(zone.fromWall(end) - 1000) }
        : { startDate: new Date(start), endDate: new Date(end) };
}

/** The library decodes a link, which can break it. A detached occurrence may have another link than its series. */
function urlOf(decoded: string | null, raw: string | undefined): string | null {
    try {
        return raw && decodeURIComponent(raw) === decoded ? raw : decoded;
    } catch {
        return decoded ?? raw ?? null;
    }
}

function storedDetailsOf(event: ExpoCalendarEvent, described: Description): StoredDetails {
    const details = detailsOf(event, (event.alarms ?? []).map(alarmOfLibrary));
    const { organizer } = event;
    details.url = urlOf(details.url, described?.url);
    if (described?.zone) details.timeZone = described.zone;
    if (organizer) details.organizer = personOf(organizer);
    return details;
}

/** An event without a zone keeps its clock time wherever the user is. */
export function seriesOf(
    event: ExpoCalendarEvent,
    first: Span,
    described: Description,
    zone: Zone,
): Series | null {
    const stored = event.recurrenceRule;
    if (!stored) return null;
    // EventKit counts from Sunday = 1, and has 0 for none.
    const weekStart = Number(described?.weekStart);
    const rule = ruleTextOfLibrary(stored, first.allDay, zone, weekStart ? weekStart - 1 : undefined);
    return { first, rule, zone: described?.zone && !first.allDay ? clockNamed(described.zone) : zone };
}

function detachedRecordOf(
    id: string,
    event: ExpoCalendarEvent,
    described: Description,
    zone: Zone,
): EventRecord {
    const span = spanOfLibrary(event, zone);
    const original = timeOf(event.originalStartDate ?? event.startDate);
    // An occurrence that was made all-day by itself still stands for a start at some time of day.
    const wasAllDay = span.allDay && zone.toWall(original) % DAY === 0;
    const originalStart = startDateOf(wasAllDay ? zone.toWall(original) : original, wasAllDay);
    return recordOf(id, storedDetailsOf(event, described), span, {
        recurrence: null,
        recurring: true,
        originalStart,
    });
}

interface Shared {
    details: StoredDetails;
    allDay: boolean;
    series: Series | null;
    rule: RecurrenceRule | null;
}

/** Gives the record of each occurrence with one id. What they share is read from the first that is not detached. */
export function occurrenceReader(id: string, described: Description, zone: Zone) {
    let shared: Shared | undefined;

    return (event: ExpoCalendarEvent): EventRecord => {
        if (event.isDetached) return detachedRecordOf(id, event, described, zone);
        const { startDate, endDate } = event;
        const span = spanOfLibrary({ startDate, endDate, allDay: shared?.allDay ?? event.allDay }, zone);
        if (!shared) {
            const series = seriesOf(event, span, described, zone);
            shared = {
                details: storedDetailsOf(event, described),
                allDay: span.allDay,
                series,
                rule: series && ruleOf(series),
            };
        }
        const { details, series, rule } = shared;
        if (!series || !rule) return recordOf(id, details, span, noRepeat);
        const here = shiftedRule(rule, daysAhead(span, series.zone, zone));
        // Without the bridge, an occurrence on none of its rule's weekdays shows that they count in another zone.
        const fits = described || (here.daysOfWeek?.includes(weekdayOfSpan(span, zone)) ?? true);
        return recordOf(id, details, span, {
            recurrence: fits ? here : { ...here, foreign: series.rule },
            recurring: true,
        });
    };
}

/** Only these objects can be written through. The range is widened for events of no length at its edges. */
export async function listLibraryEvents(calendarId: string, range: TimeRange): Promise<ExpoCalendarEvent[]> {
    const calendar = await ExpoCalendar.get(calendarId);
    return calendar.listEvents(new Date(range.start - 1000), new Date(range.end + 1000));
}
