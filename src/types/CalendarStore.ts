import type { CalendarRef, EventFields, EventRecord, Guest, TimeRange } from './Calendar';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** "This event" or "This and following". A single event takes 'this'. */
export type Scope = 'this' | 'following';

export interface Listing {
    events: EventRecord[];
    /** Calendars that could not be read. The others' events are still listed. */
    failedCalendarIds: string[];
    /** A sentence for the user, if events were left out. */
    notice: string | null;
}

/** For each scope, a sentence that says why the write is not safe here, or null when it is. */
export type Refusals = Record<'edit' | 'delete', Record<Scope, string | null>>;

/** Where the saved event starts: a weekly rule may move it to the first chosen weekday. */
export type SavedStart = Pick<EventFields, 'startDate' | 'allDay'>;

/** A write rejects with an Error whose message is written for the user, and is safe to try again. */
export interface CalendarStore {
    getPermission(): Promise<Permission>;
    request(): Promise<Permission>;
    listCalendars(): Promise<CalendarRef[]>;
    /** Null when no calendar is writable. */
    defaultCalendarId(): Promise<string | null>;
    /** Every occurrence that overlaps the range, or has no length and lies in it. In no set order. */
    listEvents(calendarIds: string[], range: TimeRange): Promise<Listing>;
    /** The occurrence as it is now, wherever it has moved, or null if it is gone. Rejects if it cannot tell. */
    locate(event: EventRecord): Promise<EventRecord | null>;
    /** Everyone who is invited, the user too. Empty if there is nobody, or if the event is gone. */
    listGuests(event: EventRecord): Promise<Guest[]>;
    refusals(event: EventRecord): Promise<Refusals>;
    create(fields: EventFields): Promise<SavedStart>;
    /** Writes only the given fields. */
    update(event: EventRecord, changes: Partial<EventFields>, scope: Scope): Promise<SavedStart>;
    delete(event: EventRecord, scope: Scope): Promise<void>;
    openInSystemCalendar(event: EventRecord): Promise<void>;
    /** Calls back after any change, our own writes included. Returns the way to stop. */
    subscribe(onChange: () => void): () => void;
}
