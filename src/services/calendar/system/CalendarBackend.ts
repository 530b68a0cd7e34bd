import type { Series } from '@/events/repeat/series';
import type { Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { CalendarRef, EventRecord, TimeRange } from '@/types/Calendar';
import type { Refusals, Scope } from '@/types/CalendarStore';
import { refusalsOf, type Details, type Edit } from '../writeRules';

/** An occurrence as it was read a moment ago. It serves one write. */
export interface Target {
    record: EventRecord;
    refusals: Refusals;
    /** Resolves with the dates that the event ends up with. */
    update(edit: Edit, scope: Scope): Promise<Span>;
    delete(scope: Scope): Promise<void>;
}

/** An occurrence that can be read and not written. */
export function untouchable(record: EventRecord, reason: string): Target {
    const refuse = () => Promise.reject(new UserError(reason));
    return { record, refusals: refusalsOf(reason), update: refuse, delete: refuse };
}

export interface NewEvent {
    details: Details;
    span: Span;
    series: Series | null;
}

/** What differs between the phones. The zone is the user's. */
export interface CalendarBackend {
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
