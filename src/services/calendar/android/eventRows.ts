import { daysAhead, ruleOf, shiftedRule, unreadableRule } from '@/events/repeat/rule';
import type { Series } from '@/events/repeat/series';
import { startDateOf, type Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import type { EventRecord, RecurrenceRule, TimeRange } from '@/types/Calendar';
import { noRepeat, recordOf, type StoredDetails } from '../records';
import { clockNamed } from '../zones';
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
    ...(['originalAllDay', 'ownerAccount'] as const),
];

/** A single event, a series, or an exception: one occurrence of a series, changed or cancelled. */
export interface EventRow {
    id: string;
    columns: Row<(typeof COLUMNS)[number]>;
    reminders: Reminder[];
    timing: Timing;
    series: Series | null;
    /** In the series' own zone. */
    recurrence: RecurrenceRule | null;
    /** For an exception, the start that it stands for. */
    original: number | null;
}

function eventRowOf(columns: EventRow['columns'], reminders: Reminder[]): EventRow {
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

    return {
        id: String(columns._id),
        columns,
        reminders,
        timing: { span, zoneName, rule: rrule || null, skipped },
        series,
        recurrence: unreadable ? unreadableRule : series && ruleOf(series),
        original:
            original_id && originalInstanceTime && !rrule && !rdate ? Number(originalInstanceTime) : null,
    };
}

/** Two queries, however many rows there are. */
export async function readRows(provider: Provider, where: string, args?: string[]): Promise<EventRow[]> {
    const rows = await provider.query('events', COLUMNS, `${where} AND deleted = 0`, args);
    if (rows.length === 0) return [];

    const reminders = new Map(rows.map((row) => [String(row._id), [] as Reminder[]]));
    const theirs = oneOf('event_id', [...reminders.keys()]);
    for (const row of await provider.query('reminders', ['event_id', 'minutes', 'method'], theirs)) {
        reminders.get(String(row.event_id))?.push({ minutes: Number(row.minutes), method: row.method });
    }
    return rows.map((row) => eventRowOf(row, reminders.get(String(row._id)) ?? []));
}

const detailsOf = ({ columns, reminders }: EventRow): StoredDetails => ({
    calendarId: String(columns.calendar_id),
    title: columns.title ?? '',
    location: columns.eventLocation || null,
    notes: columns.description || null,
    alarms: reminders.map(({ minutes }) => alarmOfReminder(minutes)),
    url: null,
    status: STATUSES[String(columns.eventStatus)] ?? 'confirmed',
});

export function occurrenceOf(row: EventRow, span: Span, zone: Zone): EventRecord {
    const { id, columns, series, recurrence, original } = row;
    if (original !== null) {
        // Not every writer sets originalAllDay, and a timed start must never be cut to its date.
        const originalStart = startDateOf(original, columns.originalAllDay === '1' && original % DAY === 0);
        const repeat = { recurrence: null, recurring: true, originalStart };
        return recordOf(String(columns.original_id), detailsOf(row), span, repeat);
    }
    if (!recurrence) return recordOf(id, detailsOf(row), span, noRepeat);
    const here = shiftedRule(recurrence, series ? daysAhead(span, series.zone, zone) : 0);
    return recordOf(id, detailsOf(row), span, { recurrence: here, recurring: true });
}

/** The provider's own expansion. All-day events are stored in UTC, so the range is a day wider on each side. */
export async function readInstances(provider: Provider, calendarId: string, { start, end }: TimeRange) {
    const path = `instances/when/${Math.floor(start - DAY)}/${Math.ceil(end + DAY)}`;
    const rows = await provider.query(path, ['event_id', 'begin', 'end'], 'calendar_id = ?', [calendarId]);
    return rows.map((row) => ({
        rowId: String(row.event_id),
        start: Number(row.begin),
        end: Number(row.end),
    }));
}

export async function hasInstance(provider: Provider, row: EventRow, original: number): Promise<boolean> {
    const instances = await readInstances(provider, String(row.columns.calendar_id), {
        start: original,
        end: original,
    });
    return instances.some(({ rowId, start }) => rowId === row.id && start === original);
}
