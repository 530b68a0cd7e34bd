import type { Series } from '@/events/repeat/series';
import type { Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { CalendarRef, EventRecord, Guest, TimeRange } from '@/types/Calendar';
import type { Permission, Refusals, Scope } from '@/types/CalendarStore';
import { refusalsOf, type Details, type Edit } from '../writeRules';

/** An occurrence as it was read a moment ago. It serves one write. */
export interface Target {
    record: EventRecord;
    refusals: Refusals;
    guests(): Promise<Guest[]>;
    /** Resolves with the dates that the event ends up with. */
    update(edit: Edit, scope: Scope): Promise<Span>;
    delete(scope: Scope): Promise<void>;
}

/** An occurrence that can be read and not written. */
export function untouchable(record: EventRecord, reason: string): Target {
    const refuse = () => Promise.reject(new UserError(reason));
    return { record, refusals: refusalsOf(reason), guests: async () => [], update: refuse, delete: refuse };
}

export interface NewEvent {
    details: Details;
    span: Span;
    series: Series | null;
}

/** What differs between Android, iOS and memory. The zone is the user's. */
export interface CalendarBackend {
    getPermission(): Promise<Permission>;
    request(): Promise<Permission>;
    /** Calls back when another app has changed something. Returns the way to stop. */
    watch(onChange: () => void): () => void;
    /** Awaited before a call takes its turn. Memory plays a slow or failing phone with it. */
    admit?(kind: 'read' | 'write'): Promise<void>;
    /** With the one that the phone prefers for new events, if it has one. */
    calendars(): Promise<{ calendars: CalendarRef[]; preferredId?: string }>;
    /** May give more than the range holds. */
    list(calendarId: string, range: TimeRange, zone: Zone): Promise<EventRecord[]>;
    /** Null if this very occurrence is gone. */
    find(event: EventRecord, zone: Zone): Promise<Target | null>;
    create(event: NewEvent, zone: Zone): Promise<void>;
    /** Removes what a failed create left behind, where a create takes several steps. */
    discard?(event: EventRecord): Promise<void>;
    /** Resolves with the way to show the event, which itself resolves only when the user comes back. */
    viewer(event: EventRecord, zone: Zone): Promise<() => Promise<unknown>>;
}
