import { ruleOf, ruleTextOf, daysAhead, shiftedRule, unreadableRule } from '@/events/repeat/rule';
import { startsBetween, type Series } from '@/events/repeat/series';
import { movedTo, spanOf, startDateOf, within, type Span } from '@/events/repeat/span';
import type { Zone } from '@/events/zone';
import { DAY } from '@/Limits';
import type { EventFields, EventRecord, TimeRange } from '@/types/Calendar';
import { noRepeat, recordOf, type StoredDetails } from '../records';
import { clockNamed } from '../zones';

export interface Content {
    details: StoredDetails;
    span: Span;
}

/** A single event or a whole series, as plain data. It is replaced and never changed. */
export interface Entry extends Content {
    id: string;
    rule: string | null;
    /** The rule is shown as one that cannot be read. */
    unreadable?: boolean;
    zoneName: string;
    /** Occurrences that were changed by themselves, or deleted (null), by the start that the rule gives them. */
    exceptions: Record<number, Content | null>;
}

/** A single event, or a series by its first occurrence. */
export type GivenEvent = Pick<EventRecord, 'id' | 'calendarId' | 'startDate' | 'endDate'> &
    Partial<Omit<EventFields, 'title'> & Pick<EventRecord, 'url' | 'status'> & { title: string | null }>;

export function entryOf(event: GivenEvent, zone: Zone): Entry {
    const { id, calendarId, startDate, endDate, allDay = false, recurrence } = event;
    const { location = null, notes = null, alarms = [], url = null, status = 'confirmed' } = event;
    const span = spanOf({ startDate, endDate, allDay });
    return {
        id,
        details: { calendarId, title: event.title ?? '', location, notes, alarms, url, status },
        span,
        rule: recurrence ? recurrence.foreign || ruleTextOf(recurrence, span, zone) : null,
        unreadable: recurrence?.foreign === '',
        zoneName: zone.name,
        exceptions: {},
    };
}

export const seriesOf = ({ span, rule, zoneName }: Entry): Series | null =>
    rule === null ? null : { first: span, rule, zone: clockNamed(zoneName) };

const singleRecords = new WeakMap<Entry, EventRecord>();

export function singleRecordOf(entry: Entry): EventRecord {
    let record = singleRecords.get(entry);
    if (!record) singleRecords.set(entry, (record = recordOf(entry.id, entry.details, entry.span, noRepeat)));
    return record;
}

/** The occurrence for a start that the rule gives, or null if it was deleted. */
export function occurrenceAt(entry: Entry, series: Series, slot: number, zone: Zone): EventRecord | null {
    const exception = entry.exceptions[slot];
    if (exception === null) return null;
    if (exception) {
        const originalStart = startDateOf(slot, entry.span.allDay);
        return recordOf(entry.id, exception.details, exception.span, {
            recurrence: null,
            recurring: true,
            originalStart,
        });
    }
    const span = movedTo(entry.span, slot);
    const rule = entry.unreadable ? unreadableRule : ruleOf(series);
    const recurrence = shiftedRule(rule, daysAhead(span, series.zone, zone));
    return recordOf(entry.id, entry.details, span, { recurring: true, recurrence });
}

const expansions = new WeakMap<Entry, { from: number; to: number; starts: number[] }>();
const EXPANDED_BEYOND = 45 * DAY;

/** Expanding a rule is slow and a pan asks again and again, so each series is expanded well beyond the request. */
function startsNear(entry: Entry, series: Series, from: number, to: number): number[] {
    let known = expansions.get(entry);
    if (!known || from < known.from || to > known.to) {
        const wide = { from: from - EXPANDED_BEYOND, to: to + EXPANDED_BEYOND };
        expansions.set(entry, (known = { ...wide, starts: startsBetween(series, wide.from, wide.to) }));
    }
    return known.starts.filter((start) => start >= from && start <= to);
}

export function occurrencesIn(entries: Entry[], range: TimeRange, zone: Zone): EventRecord[] {
    const inRange = within(range, zone);
    const records: EventRecord[] = [];
    for (const entry of entries) {
        const series = seriesOf(entry);
        if (!series) {
            if (inRange(entry.span)) records.push(singleRecordOf(entry));
            continue;
        }
        const { span, exceptions } = entry;
        const regular = startsNear(
            entry,
            series,
            range.start - (span.end - span.start) - DAY,
            range.end + DAY,
        );
        for (const slot of new Set([...regular, ...Object.keys(exceptions).map(Number)])) {
            if (!inRange(exceptions[slot]?.span ?? movedTo(span, slot))) continue;
            const record = occurrenceAt(entry, series, slot, zone);
            if (record) records.push(record);
        }
    }
    return records;
}
