import { ruleOf, ruleTextOf, daysAhead, shiftedRule, unreadableRule } from '@/events/repeat/rule';
import { startsBetween, type Series } from '@/events/repeat/series';
import {
    clockNamed,
    isReadable,
    lengthOf,
    movedTo,
    spanOf,
    startDateOf,
    within,
    type Span,
} from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { DAY, storeLimits } from '@/Limits';
import type { EventFields, EventRecord, Guest, RecurrenceRule, TimeRange } from '@/types/Calendar';
import { noRepeat, recordOf, type StoredDetails } from '../records';
import type { Listed } from '../store/CalendarBackend';

export interface Content {
    details: StoredDetails;
    span: Span;
}

/** A single event or a whole series, as plain data. It is replaced and never changed. */
export interface StoredEvent extends Content {
    id: string;
    rule: string | null;
    /** The rule is shown as one that cannot be read. */
    unreadable?: boolean;
    zoneName: string;
    guests?: Guest[];
    /** Occurrences that were changed by themselves, or deleted (null), by the start that the rule gives them. */
    exceptions: Record<number, Content | null>;
}

/** A single event, or a series by its first occurrence. */
export type GivenEvent = Pick<EventRecord, 'id' | 'calendarId' | 'startDate' | 'endDate'> &
    Partial<Omit<EventFields, 'title'> & Pick<EventRecord, 'url' | 'status' | 'timeZone'>> & {
        title?: string | null;
        organizer?: GivenPerson;
        guests?: (GivenPerson & Partial<Pick<Guest, 'reply' | 'isMe'>>)[];
    };

type GivenPerson = Partial<Pick<Guest, 'name' | 'email'>>;

/** The user organises when there is no organiser, or when the guest who is the user has the organiser's address. */
function invitationOf(
    given: GivenPerson | undefined,
    guests: Guest[],
): Pick<EventRecord, 'organizer' | 'reply'> {
    const me = guests.find(({ isMe }) => isMe);
    if (!given)
        return guests.length
            ? { organizer: { name: me?.name ?? null, email: me?.email ?? null, isMe: true } }
            : {};
    const { name = null, email = null } = given;
    const isMe = email !== null && email.toLowerCase() === me?.email?.toLowerCase();
    return { organizer: { name, email, isMe }, ...(me && !isMe && { reply: me.reply }) };
}

export function storedEventOf(event: GivenEvent, zone: Zone): StoredEvent {
    const { id, calendarId, startDate, endDate, allDay = false, recurrence } = event;
    const { location = null, notes = null, alarms = [], url = null, status = 'confirmed' } = event;
    const span = spanOf({ startDate, endDate, allDay });
    const { timeZone, organizer } = event;
    const clock = timeZone ? clockNamed(timeZone) : zone;
    const guests = (event.guests ?? []).map(
        ({ name = null, email = null, reply = 'none', isMe = false }) => ({ name, email, reply, isMe }),
    );
    return {
        id,
        details: {
            calendarId,
            title: event.title ?? '',
            location,
            notes,
            alarms,
            url,
            status,
            ...(timeZone && { timeZone }),
            ...invitationOf(organizer, guests),
        },
        ...(guests.length > 0 && { guests }),
        span,
        rule: recurrence ? recurrence.foreign || ruleTextOf(recurrence, span, clock) : null,
        unreadable: recurrence?.foreign === '',
        zoneName: clock.name,
        exceptions: {},
    };
}

export const seriesOf = ({ span, rule, zoneName }: StoredEvent): Series | null =>
    rule === null ? null : { first: span, rule, zone: clockNamed(zoneName) };

const singleRecords = new WeakMap<StoredEvent, EventRecord>();

export function singleRecordOf(stored: StoredEvent): EventRecord {
    let record = singleRecords.get(stored);
    if (!record)
        singleRecords.set(stored, (record = recordOf(stored.id, stored.details, stored.span, noRepeat)));
    return record;
}

const rules = new WeakMap<StoredEvent, RecurrenceRule>();

/** The occurrence for a start that the rule gives, or null if it was deleted. */
export function occurrenceAt(
    stored: StoredEvent,
    series: Series,
    original: number,
    zone: Zone,
): EventRecord | null {
    const exception = stored.exceptions[original];
    if (exception === null) return null;
    if (exception) {
        const originalStart = startDateOf(original, stored.span.allDay);
        return recordOf(stored.id, exception.details, exception.span, {
            recurrence: null,
            recurring: true,
            originalStart,
        });
    }
    const span = movedTo(stored.span, original);
    let rule = rules.get(stored);
    if (!rule) rules.set(stored, (rule = stored.unreadable ? unreadableRule : ruleOf(series)));
    const recurrence = shiftedRule(rule, daysAhead(span, series.zone, zone));
    return recordOf(stored.id, stored.details, span, { recurring: true, recurrence });
}

const expansions = new WeakMap<StoredEvent, { from: number; to: number; starts: number[] }>();
const EXPANDED_BEYOND = 45 * DAY;
const TOO_MANY = storeLimits.occurrences + 1;

/** Expanding a rule is slow and a pan asks again and again, so each series is expanded well beyond the request. */
function startsNear(stored: StoredEvent, series: Series, from: number, to: number): number[] {
    let known = expansions.get(stored);
    if (!known || from < known.from || to > known.to) {
        const wide = { from: from - EXPANDED_BEYOND, to: to + EXPANDED_BEYOND };
        const starts = startsBetween(series, wide.from, wide.to, TOO_MANY);
        if (starts.length === TOO_MANY) return startsBetween(series, from, to, TOO_MANY);
        expansions.set(stored, (known = { ...wide, starts }));
    }
    return known.starts.filter((start) => start >= from && start <= to);
}

export function occurrencesIn(events: StoredEvent[], range: TimeRange, zone: Zone): Listed {
    const inRange = within(range, zone);
    const listed: Listed = { events: [], unreadable: 0, tooFrequent: 0 };

    function addSeries(stored: StoredEvent, series: Series) {
        const { span, exceptions } = stored;
        const regular = startsNear(stored, series, range.start - lengthOf(span) - DAY, range.end + DAY);
        if (regular.length === TOO_MANY) return void listed.tooFrequent++;
        for (const original of new Set([...regular, ...Object.keys(exceptions).map(Number)])) {
            if (!inRange(exceptions[original]?.span ?? movedTo(span, original))) continue;
            const record = occurrenceAt(stored, series, original, zone);
            if (record) listed.events.push(record);
        }
    }

    for (const stored of events) {
        const series = seriesOf(stored);
        try {
            if (!isReadable(stored.span)) listed.unreadable++;
            else if (series) addSeries(stored, series);
            else if (inRange(stored.span)) listed.events.push(singleRecordOf(stored));
        } catch {
            listed.unreadable++;
        }
    }
    return listed;
}
