import type { CalendarRef, EventFields, EventRecord } from './Calendar';
import type { Scope } from './CalendarStore';

/** What the editor opens with. */
export interface EditorTask {
    fields: EventFields;
    /** The writable ones. */
    calendars: CalendarRef[];
    /** The event that Save changes. Without one, Save creates an event. */
    target?: { event: EventRecord; scope: Scope };
    copyOf?: EventRecord;
}
