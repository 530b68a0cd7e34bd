import { sameSpan, spanOf, type Dates, type Span } from '@/events/repeat/span';
import { UserError } from '@/events/UserError';
import type { CalendarRef, EventFields, EventRecord } from '@/types/Calendar';
import type { Refusals, Scope } from '@/types/CalendarStore';
import { messages } from './messages';

/** The fields of an event other than its dates and repeat. */
export type Details = Pick<EventFields, 'calendarId' | 'title' | 'location' | 'notes' | 'alarms'>;

/** What a save really changes. */
export interface Edit {
    details: Partial<Details>;
    from: Span;
    to: Span;
    /** Null removes the repeat, and undefined leaves it. */
    rule: EventFields['recurrence'] | undefined;
}

/** Android matches the occurrences of a series to the second. */
export function wholeSeconds({ start, end, allDay }: Span): Span {
    if (!(end >= start)) throw new UserError('The event must end after it starts.');
    return { start: Math.floor(start / 1000) * 1000, end: Math.floor(end / 1000) * 1000, allDay };
}

export const isWritable = (calendars: CalendarRef[], id: string): boolean =>
    calendars.some((calendar) => calendar.id === id && calendar.writable);

export function requireWritable(calendars: CalendarRef[], id: string): void {
    if (!isWritable(calendars, id)) throw new UserError(messages.noCalendar);
}

export function refuse(reason: string | null): void {
    if (reason) throw new UserError(reason);
}

export const refusalsOf = (always: string | null, following: string | null = null): Refusals => ({
    edit: { this: always, following: always ?? following },
    delete: { this: always, following: always ?? following },
});

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Sets the user's changes against the event as it is stored now, and drops those that change nothing. Dates only
 * make sense together, so one that changed takes the others from the event as the user saw it.
 */
export function editOf(current: EventRecord, seen: Dates, changes: Partial<EventFields>, scope: Scope): Edit {
    const { startDate = seen.startDate, endDate = seen.endDate, allDay = seen.allDay, ...others } = changes;
    const real: Partial<EventFields> = Object.fromEntries(
        Object.entries(others).filter(
            ([name, value]) => value !== undefined && !same(value, current[name as keyof EventFields]),
        ),
    );
    const { recurrence, ...details } = real;
    if (current.recurring && details.calendarId) refuse(messages.seriesCannotMove);
    if (current.recurring && scope === 'this' && recurrence !== undefined)
        refuse(messages.ruleNeedsFollowing);

    const from = spanOf(current);
    const chosen = spanOf({ startDate, endDate, allDay });
    const moved = !sameSpan(chosen, spanOf(seen)) && !sameSpan(chosen, from);
    return {
        details,
        from,
        to: moved ? wholeSeconds(chosen) : from,
        // Weekdays that the user chose again after moving the start must not follow it.
        rule:
            moved && changes.recurrence?.daysOfWeek && !changes.recurrence.foreign
                ? changes.recurrence
                : recurrence,
    };
}

export const changesTiming = ({ from, to, rule }: Edit): boolean => !sameSpan(from, to) || rule !== undefined;

export const changesNothing = (edit: Edit): boolean =>
    !changesTiming(edit) && Object.keys(edit.details).length === 0;

/** The start that the series' rule gives an occurrence, in the form of a Span. */
export const originalStartOf = (event: EventRecord): number =>
    Date.parse(event.originalStart ?? event.startDate);
