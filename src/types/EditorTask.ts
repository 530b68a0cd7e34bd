import type { CalendarRef, EventFields, EventRecord } from './Calendar';
import type { Refusals, Scope } from './CalendarStore';

/** What the editor opens with. */
export interface EditorTask {
    fields: EventFields;
    /** The writable ones. */
    calendars: CalendarRef[];
    /** The event that Save changes. Without one, Save creates an event. */
    target?: { event: EventRecord; scope: Scope; refusals: Refusals };
    copyOf?: EventRecord;
    /** The user's first weekday, if the phone can store it with a repeat. */
    weekStart?: number;
}
