import type { Series } from '@/events/repeat/series';
import type { Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { Alarm, CalendarRef, EventRecord, Guest, TimeRange } from '@/types/Calendar';
import type { Permission, Refusals, Scope } from '@/types/CalendarStore';
import { refusalsOf, type Details, type Edit } from '../writeRules';

/** An occurrence as it was read a moment ago. It serves one write. */
export interface Target {
    record: EventRecord;
    refusals: Refusals;
    guests(): Promise<Guest[]>;
    /** Shows this very occurrence in the calendar app. It may resolve only when the user comes back. */
    open(): Promise<unknown>;
    /** Resolves with the dates that the event ends up with. */
    update(edit: Edit, scope: Scope): Promise<Span>;
    /** In place, for the whole series. */
    setReminders(alarms: Alarm[]): Promise<void>;
    delete(scope: Scope): Promise<void>;
}

export type Writes = Pick<Target, 'refusals' | 'update' | 'setReminders' | 'delete'>;

/** For an occurrence that can be read and not written. */
export function noWrites(reason: string): Writes {
    const refuse = () => Promise.reject(new UserError(reason));
    return { refusals: refusalsOf(reason), update: refuse, setReminders: refuse, delete: refuse };
}

export interface NewEvent {
    details: Details & Pick<EventRecord, 'url'>;
    span: Span;
    series: Series | null;
}

export interface Listed {
    events: EventRecord[];
    /** How many events or series were left out, for each reason. */
    unreadable: number;
    tooFrequent: number;
}

/** What differs between Android, iOS and memory. The zone is the user's. */
export interface CalendarBackend {
    keepsWeekStart: boolean;
    getPermission(): Promise<Permission>;
    request(): Promise<Permission>;
    /** Calls back when another app has changed something. Returns the way to stop. */
    watch(onChange: () => void): () => void;
    /** Awaited before a call takes its turn. Memory plays a slow or failing phone with it. */
    admit?(kind: 'read' | 'write'): Promise<void>;
    /** With the one that the phone prefers for new events, if it has one. */
    calendars(): Promise<{ calendars: CalendarRef[]; preferredId?: string }>;
    /** Rejects if any of the calendars cannot be read. */
    list(calendarIds: string[], range: TimeRange, zone: Zone): Promise<Listed>;
    /** Null if this very occurrence is gone. */
    find(event: EventRecord, zone: Zone): Promise<Target | null>;
    create(event: NewEvent, zone: Zone): Promise<void>;
    /** Removes what a failed create left behind, where a create takes several steps. */
    discard?(event: EventRecord): Promise<void>;
}
