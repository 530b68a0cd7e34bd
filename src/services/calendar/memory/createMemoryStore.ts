import { startsAt } from '@/events/repeat/series';
import { spanOf } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { CalendarRef, EventRecord } from '@/types/Calendar';
import type { CalendarStore, Permission, SavedStart } from '@/types/CalendarStore';
import { messages } from '../messages';
import { nearestOccurrence, reachAround } from '../nearestOccurrence';
import { savedStartOf } from '../records';
import {
    changesNothing,
    editOf,
    isWritable,
    refusalsOf,
    refuse,
    requireWritable,
    originalStartOf,
    wholeSeconds,
} from '../writeRules';
import { deviceZone } from '../zones';
import {
    storedEventOf,
    occurrenceAt,
    occurrencesIn,
    seriesOf,
    singleRecordOf,
    type StoredEvent,
    type GivenEvent,
} from './storedEvent';
import {
    editFollowing,
    editOccurrence,
    editSingle,
    seriesBefore,
    withException,
    type Rewrite,
} from './storedWrites';

export interface MemoryOptions {
    permission?: Permission;
    /** What the user answers when asked for permission. */
    answer?: 'granted' | 'denied';
    calendars?: CalendarRef[];
    events?: GivenEvent[];
    /** The device's, if not given. */
    zone?: Zone;
}

/** A calendar store with the controls that a test needs to play the phone and other apps. */
export interface MemoryStore extends CalendarStore {
    setPermission(permission: Permission): void;
    /** Every later call answers after this many milliseconds. */
    setDelay(ms: number): void;
    /** Every later write fails with this message, until it is null again. */
    failWrites(message: string | null): void;
    /** These calendars fail to list. */
    failCalendars(ids: string[]): void;
    setCalendars(calendars: CalendarRef[]): void;
    /** Adds an event or series, or replaces the one with its id. */
    putEvent(event: GivenEvent): void;
    removeEvent(id: string): void;
    notify(): void;
    entries(): StoredEvent[];
    setEntries(entries: StoredEvent[]): void;
}

export function createMemoryStore(options: MemoryOptions = {}): MemoryStore {
    const zone = () => options.zone ?? deviceZone();
    const listeners = new Set<() => void>();
    const firstZone = zone();
    let { permission = 'granted', calendars = [] } = options;
    let entries = (options.events ?? []).map((event) => storedEventOf(event, firstZone));
    let delay = 0;
    let writeFailure: string | null = null;
    let failingCalendars: string[] = [];
    let idCount = 0;

    const notify = () => [...listeners].forEach((listener) => listener());
    const storedWith = (id: string) => entries.find((stored) => stored.id === id);

    function newId(): string {
        const id = `event-${++idCount}`;
        return storedWith(id) ? newId() : id;
    }

    function replace(id: string, replacements: StoredEvent[]) {
        entries = [...entries.filter((stored) => stored.id !== id), ...replacements];
        notify();
    }

    function commit(id: string, rewrite: Rewrite): SavedStart {
        replace(id, rewrite.entries);
        return savedStartOf(rewrite.saved);
    }

    async function answer<Result>(compute: () => Result): Promise<Result> {
        if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
        return compute();
    }
    const read = <Result>(compute: () => Result) =>
        answer(() => {
            if (permission !== 'granted') refuse(messages.noAccess);
            return compute();
        });
    const write = <Result>(compute: () => Result) =>
        read(() => {
            refuse(writeFailure);
            return compute();
        });

    function find(event: EventRecord): EventRecord | null {
        const stored = storedWith(event.id);
        if (!stored) return null;
        const series = seriesOf(stored);
        if (!series) return singleRecordOf(stored);
        const original = originalStartOf(event);
        return startsAt(series, original) ? occurrenceAt(stored, series, original, zone()) : null;
    }

    function refusals(event: EventRecord) {
        const writable = isWritable(calendars, event.calendarId);
        const unreadable = event.recurring && storedWith(event.id)?.unreadable;
        return refusalsOf(writable ? null : messages.readOnly, unreadable ? messages.customRepeat : null);
    }

    function target(event: EventRecord) {
        const [stored, current] = [storedWith(event.id), find(event)];
        if (!stored || current?.recurring !== event.recurring) throw new UserError(messages.gone);
        return { stored, current, series: seriesOf(stored), original: originalStartOf(current) };
    }

    return {
        getPermission: () => answer(() => permission),
        request: () =>
            answer(() => {
                if (permission === 'undetermined') permission = options.answer ?? 'granted';
                return permission;
            }),
        listCalendars: () => read(() => calendars),
        defaultCalendarId: () => read(() => calendars.find(({ writable }) => writable)?.id ?? null),
        listEvents: (calendarIds, range) =>
            read(() => {
                const failedCalendarIds = calendarIds.filter((id) => failingCalendars.includes(id));
                const wanted = new Set(calendarIds.filter((id) => !failingCalendars.includes(id)));
                const theirs = entries.filter((stored) => wanted.has(stored.details.calendarId));
                return { events: occurrencesIn(theirs, range, zone()), failedCalendarIds, notice: null };
            }),
        locate: (event) =>
            read(() => {
                if (failingCalendars.includes(event.calendarId)) refuse(messages.notRead);
                const own = entries.filter((stored) => stored.id === event.id);
                return (
                    find(event) ??
                    nearestOccurrence(event, occurrencesIn(own, reachAround(originalStartOf(event)), zone()))
                );
            }),
        listGuests: (event) => read(() => storedWith(event.id)?.guests ?? []),
        refusals: (event) => read(() => refusals(event)),
        create: (fields) =>
            write(() => {
                requireWritable(calendars, fields.calendarId);
                const stored = storedEventOf({ ...fields, id: newId(), recurrence: null }, zone());
                const span = wholeSeconds(spanOf(fields));
                const edit = { details: {}, from: span, to: span, rule: fields.recurrence };
                return commit(stored.id, editSingle(stored, edit, zone()));
            }),
        update: (event, changes, scope) =>
            write(() => {
                const { stored, current, series, original } = target(event);
                refuse(refusals(current).edit[scope]);
                const edit = editOf(current, event, changes, scope);
                if (edit.details.calendarId) requireWritable(calendars, edit.details.calendarId);
                if (changesNothing(edit)) return savedStartOf(edit.to);
                if (!series) return commit(stored.id, editSingle(stored, edit, zone()));
                if (scope === 'this') return commit(stored.id, editOccurrence(stored, original, edit));
                return commit(stored.id, editFollowing(stored, series, original, edit, zone(), newId));
            }),
        delete: (event, scope) =>
            write(() => {
                const { stored, current, series, original } = target(event);
                refuse(refusals(current).delete[scope]);
                if (!series) replace(stored.id, []);
                else if (scope === 'this') replace(stored.id, [withException(stored, original, null)]);
                else replace(stored.id, seriesBefore(stored, series, original));
            }),
        openInSystemCalendar: () => Promise.reject(new UserError('The preview has no calendar app to open.')),
        subscribe(onChange) {
            listeners.add(onChange);
            return () => void listeners.delete(onChange);
        },

        setPermission: (value) => void (permission = value),
        setDelay: (ms) => void (delay = ms),
        failWrites: (message) => void (writeFailure = message),
        failCalendars: (ids) => void (failingCalendars = ids),
        setCalendars(value) {
            calendars = value;
            notify();
        },
        putEvent: (event) => replace(event.id, [storedEventOf(event, zone())]),
        removeEvent: (id) => replace(id, []),
        notify,
        entries: () => entries,
        setEntries(value) {
            entries = value;
            notify();
        },
    };
}
