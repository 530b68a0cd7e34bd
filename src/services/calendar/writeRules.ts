import { dayOf } from '@/events/repeat/rule';
import { startsAt, type Series } from '@/events/repeat/series';
import { movedTo, type Clock, type Dates, type Span } from '@/events/repeat/span';
import { changesTiming, sameRule, timingEditOf, type TimingEdit } from '@/events/repeat/timingEdit';
import { UserError } from '@/events/UserError';
import type { CalendarRef, EventFields, EventRecord } from '@/types/Calendar';
import type { Refusals, Scope } from '@/types/CalendarStore';
import { messages } from './messages';

const DETAILS = ['calendarId', 'title', 'location', 'notes', 'alarms'] as const;

/** The fields of an event other than its dates and repeat. */
export type Details = Pick<EventFields, (typeof DETAILS)[number]>;

/** What a save really changes. */
export interface Edit extends TimingEdit {
    details: Partial<Details>;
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
    move: always,
    onlyReminders: null,
    hasGuests: false,
    repeat: null,
});

/** For somebody else's event that guests may not edit. `reminders` is why not even those can change. */
export const invitationRefusals = (
    deleteThis: string | null = null,
    reminders: string | null = null,
): Refusals => ({
    ...refusalsOf(reminders),
    delete: { this: deleteThis, following: messages.invitationSeries },
    move: messages.invitation,
    onlyReminders: messages.invitation,
    hasGuests: true,
});

/** Why a series cannot be cut at an occurrence that was changed by itself: the cut would not be where it is shown. */
export function cutRefusal(series: Series, original: number, own: Span, zone: Clock): string | null {
    if (own.allDay !== series.first.allDay || !startsAt(series, original)) return messages.changedByItself;
    return dayOf(own, zone) === dayOf(movedTo(series.first, original), zone) ? null : messages.movedAway;
}

const same = (a: unknown, b: unknown) =>
    a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));

const detailsWhere = (details: Partial<Details>, keep: (name: keyof Details) => boolean): Partial<Details> =>
    Object.fromEntries(
        DETAILS.filter((name) => details[name] !== undefined && keep(name)).map((name) => [
            name,
            details[name],
        ]),
    );

/** The changes that a later occurrence takes: those to fields that it still shares with its series. */
export const sharedChanges = (changes: Partial<Details>, series: Details, own: Details): Partial<Details> =>
    detailsWhere(changes, (name) => same(series[name], own[name]));

/** Sets the user's changes against the event as it is stored now, and drops those that change nothing. */
export function editOf(current: EventRecord, seen: Dates, changes: Partial<EventFields>, scope: Scope): Edit {
    const { recurrence = current.recurrence } = changes;
    const onlyThis = current.recurring && scope === 'this';
    if (onlyThis && !sameRule(recurrence, current.recurrence)) refuse(messages.ruleNeedsFollowing);
    return {
        ...timingEditOf(current, seen, onlyThis ? { ...changes, recurrence: undefined } : changes),
        details: detailsWhere(changes, (name) => !same(changes[name], current[name])),
    };
}

export const changesNothing = (edit: Edit): boolean =>
    !changesTiming(edit) && Object.keys(edit.details).length === 0;
