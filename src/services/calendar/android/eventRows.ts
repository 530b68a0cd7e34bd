import { daysAhead, ruleOf, shiftedRule, unreadableRule } from '@/events/repeat/rule';
import type { Series } from '@/events/repeat/series';
import { clockNamed, startDateOf, type Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import type { EventRecord, RecurrenceRule, TimeRange } from '@/types/Calendar';
import { noRepeat, recordOf, type StoredDetails } from '../records';
import { groupInSlices } from '../system/slices';
import {
    ATTENDEE_COLUMNS,
    INVITATION_COLUMNS,
    invitationOf,
    type Attendee,
    type Invitation,
} from './invitation';
import { oneOf, type Provider, type Row } from './provider';
import { alarmOfReminder, type Reminder } from './reminders';
import { lengthOfDuration, skippedOf, type Timing } from './timing';

export const STATUS_CANCELLED = '2';
const STATUSES: Record<string, EventRecord['status']> = { 0: 'tentative', [STATUS_CANCELLED]: 'cancelled' };

/** What a copy of an event takes along, beside its timing and reminders. */
export const CONTENT_COLUMNS = [
    'calendar_id',
    'title',
    'eventLocation',
    'description',
    'eventStatus',
    'eventColor',
    'eventColor_index',
    'eventEndTimezone',
    'accessLevel',
    'availability',
    'guestsCanModify',
    'guestsCanInviteOthers',
    'guestsCanSeeGuests',
    'customAppPackage',
    'customAppUri',
    'hasAttendeeData',
] as const;

const COLUMNS = [
    ...CONTENT_COLUMNS,
    ...([
        'dtstart',
        'dtend',
        'duration',
        'allDay',
        'eventTimezone',
        'rrule',
        'rdate',
        'exrule',
        'exdate',
    ] as const),
    ...(['_id', '_sync_id', 'original_id', 'original_sync_id', 'originalInstanceTime'] as const),
    'originalAllDay' as const,
    ...INVITATION_COLUMNS,
];

/** Where DAVx5 keeps an event's link. Only a sync adapter may write such a property. */
const URL_PROPERTY = 'vnd.android.cursor.item/vnd.ical4android.url';

/** A single event, a series, or an exception: one occurrence of a series, changed or cancelled. */
export interface EventRow {
    id: string;
    columns: Row<(typeof COLUMNS)[number]>;
    reminders: Reminder[];
    attendees: Attendee[];
    invitation: Invitation;
    details: StoredDetails;
    timing: Timing;
    series: Series | null;
    /** In the series' own zone. */
    recurrence: RecurrenceRule | null;
    /** For an exception, the start that it stands for. */
    original: number | null;
}

function eventRowOf(
    columns: EventRow['columns'],
    reminders: Reminder[],
    attendees: Attendee[],
    url: string | null,
): EventRow {
    const { dtend, duration, rrule, rdate, exrule, original_id, originalInstanceTime } = columns;
    const stored = Number(columns.dtstart);
    // The provider drops the milliseconds when it expands a series.
    const start = rrule ? Math.floor(stored / 1000) * 1000 : stored;
    const length = duration ? lengthOfDuration(duration) : Number(dtend ?? stored) - stored;
    const span = { start, end: start + length, allDay: columns.allDay === '1' };
    const zoneName = columns.eventTimezone || 'UTC';
    const skipped = skippedOf(columns.exdate);
    const series = rrule ? { first: span, rule: rrule, zone: clockNamed(zoneName) } : null;
    const unreadable = rdate || (series && (exrule || skipped.some(Number.isNaN)));
    const invitation = invitationOf(columns, attendees);

    return {
        id: String(columns._id),
        columns,
        reminders,
        attendees,
        invitation,
        details: {
            calendarId: String(columns.calendar_id),
            title: columns.title ?? '',
            location: columns.eventLocation || null,
            notes: columns.description || null,
            alarms: reminders.map(({ minutes }) => alarmOfReminder(minutes)),
            url,
            status: STATUSES[String(columns.eventStatus)] ?? 'confirmed',
            timeZone: zoneName,
            ...invitation.shown,
        },
        timing: { span, zoneName, rule: rrule || null, skipped },
        series,
        recurrence: unreadable ? unreadableRule : series && ruleOf(series),
        original:
            original_id && originalInstanceTime && !rrule && !rdate ? Number(originalInstanceTime) : null,
    };
}

/** Four queries, however many rows there are. Gives the way to read each row, by its id, as one may be faulty. */
export async function readRows(
    provider: Provider,
    where: string,
    args?: string[],
): Promise<Map<string, () => EventRow>> {
    const rows = await provider.query('events', COLUMNS, `${where} AND deleted = 0`, args);
    if (rows.length === 0) return new Map();

    const theirs = oneOf(
        'event_id',
        rows.map(({ _id }) => String(_id)),
    );
    const byEvent = async <Related extends Row<'event_id'>>(related: Promise<Related[]>) =>
        groupInSlices(await related, ({ event_id }) => String(event_id));
    const reminders = await byEvent(provider.query('reminders', ['event_id', 'minutes', 'method'], theirs));
    const attendees = await byEvent(provider.query('attendees', ATTENDEE_COLUMNS, theirs));
    const urls = await byEvent(
        provider.query('extendedproperties', ['event_id', 'value'], `${theirs} AND name = ?`, [URL_PROPERTY]),
    );

    const read = (id: string, columns: EventRow['columns']) =>
        eventRowOf(
            columns,
            (reminders.get(id) ?? []).map(({ minutes, method }) => ({ minutes: Number(minutes), method })),
            attendees.get(id) ?? [],
            urls.get(id)?.[0].value || null,
        );
    return new Map(rows.map((row) => [String(row._id), () => read(String(row._id), row)]));
}

export function occurrenceOf(row: EventRow, span: Span, zone: Zone): EventRecord {
    const { id, columns, details, series, recurrence, original } = row;
    if (original !== null) {
        // Not every writer sets originalAllDay, and a timed start must never be cut to its date.
        const originalStart = startDateOf(original, columns.originalAllDay === '1' && original % DAY === 0);
        const repeat = { recurrence: null, recurring: true, originalStart };
        return recordOf(String(columns.original_id), details, span, repeat);
    }
    if (!recurrence) return recordOf(id, details, span, noRepeat);
    const here = shiftedRule(recurrence, series ? daysAhead(span, series.zone, zone) : 0);
    return recordOf(id, details, span, { recurrence: here, recurring: true });
}

/** The provider's own expansion. All-day events are stored in UTC, so the range is a day wider on each side. */
export function readInstances(provider: Provider, { start, end }: TimeRange, where: string) {
    const path = `instances/when/${Math.floor(start - DAY)}/${Math.ceil(end + DAY)}`;
    return provider.query(path, ['event_id', 'begin', 'end'], where);
}

export async function hasInstance(provider: Provider, row: EventRow, original: number): Promise<boolean> {
    const instances = await readInstances(
        provider,
        { start: original, end: original },
        oneOf('event_id', [row.id]),
    );
    return instances.some(({ begin }) => Number(begin) === original);
}
