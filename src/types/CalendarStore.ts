import type { CalendarRef, EventFields, EventRecord, Guest, StoredRepeat, TimeRange } from './Calendar';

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

/** What a write to an occurrence must heed. Each text is a sentence for the user, or null where there is no bar. */
export interface Refusals {
    edit: Record<Scope, string | null>;
    delete: Record<Scope, string | null>;
    /** Why it must stay in its calendar. */
    move: string | null;
    /** Why only its reminders can change. They then change in place and for the whole series, whatever the scope. */
    onlyReminders: string | null;
    hasGuests: boolean;
    /** For repeatDates. Null unless "This and following" can be edited. */
    repeat: StoredRepeat | null;
}

/** Where the saved event starts: a weekly rule may move it to the first chosen weekday. */
export type SavedStart = Pick<EventFields, 'startDate' | 'allDay'>;

/**
 * A call rejects with an Error whose message is written for the user, and is safe to try again. Only the permission
 * prompt and the calendar app may take longer than storeLimits.answerMs.
 */
export interface CalendarStore {
    /** Whether a rule's weekStart can be stored. If not, weeks begin on Monday. */
    keepsWeekStart: boolean;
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
    /** Where the phone has no place for the link, it goes in the notes. */
    create(fields: EventFields & { url?: string | null }): Promise<SavedStart>;
    /** Writes only the given fields. */
    update(event: EventRecord, changes: Partial<EventFields>, scope: Scope): Promise<SavedStart>;
    delete(event: EventRecord, scope: Scope): Promise<void>;
    openInSystemCalendar(event: EventRecord): Promise<void>;
    /** Calls back after any change, our own writes included. Returns the way to stop. */
    subscribe(onChange: () => void): () => void;
}
