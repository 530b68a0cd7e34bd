import type { ExpoCalendarEvent, ModifiableEventProperties } from 'expo-calendar';
import { beginSeries } from '@/events/repeat/begin';
import { ruleOf } from '@/events/repeat/rule';
import { withParts } from '@/events/repeat/ruleParts';
import { ruleFrom, type Series } from '@/events/repeat/series';
import { clockNamed, sameSpan, type Span } from '@/events/repeat/span';
import { tailOf } from '@/events/repeat/split';
import { changesTiming } from '@/events/repeat/timingEdit';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import type { Alarm } from '@/types/Calendar';
import type { Scope } from '@/types/CalendarStore';
import { messages } from '../messages';
import { timeOf } from '../system/library';
import { refuse, type Edit } from '../writeRules';
import { libraryAlarmsOf } from './alarms';
import { libraryDatesOf, listLibraryEvents, spanOfLibrary } from './events';
import { firstOccurrence, type Found } from './findOccurrence';
import { libraryRuleOf } from './rules';

/** The native side also takes a calendarId, and null to clear the notes. */
type Changes = Partial<Omit<ModifiableEventProperties, 'notes'>> & {
    calendarId?: string;
    notes?: string | null;
};

const send = (handle: ExpoCalendarEvent, changes: Changes) =>
    handle.update(changes as Partial<ModifiableEventProperties>);

/** With no date, this is the same occurrence with the wider scope. */
export const withFollowing = (handle: ExpoCalendarEvent): ExpoCalendarEvent =>
    handle.getOccurrenceSync({ futureEvents: true });

export const setAlarms = (handle: ExpoCalendarEvent, alarms: Alarm[]): Promise<void> =>
    send(handle, { alarms: libraryAlarmsOf(alarms, handle.alarms ?? []) });

interface Retimed {
    series: Series;
    /** The stored rule is left alone where it will do: a rule that is sent restarts its count. */
    needsRule: boolean;
}

/** The series from the edited occurrence on, or null if the edit gives it no new timing. */
function retimed({ record, series }: Found, edit: Edit, userZone: Zone): Retimed | null {
    const { from, to, rule } = edit;
    if (rule === null || !changesTiming(edit)) return null;
    if (!series) {
        const zone = record.timeZone ? clockNamed(record.timeZone) : userZone;
        return rule ? { series: beginSeries(to, rule, userZone, zone), needsRule: true } : null;
    }
    const tail = tailOf(series, { cut: from.start, from, to, rule, userZone });
    if (rule) return { series: tail, needsRule: true };

    const rest = { ...series, first: to, rule: ruleFrom(series, from.start) };
    const pattern = ({ rule }: Series) => withParts(rule, { UNTIL: undefined });
    const { endDate, foreign } = ruleOf(tail);
    const sameEnd = !endDate || (from.allDay === to.allDay && ruleOf(rest).endDate === endDate);
    const needsRule = pattern(rest) !== pattern(tail) || !sameEnd;
    if (needsRule && foreign !== undefined) refuse(messages.customRepeat);
    return { series: tail, needsRule };
}

/** EventKit can ignore new dates without an error. The saved object shows them anyway, so the event is listed anew. */
async function isStoredAt(
    { id, calendarId, title }: ExpoCalendarEvent,
    span: Span,
    zone: Zone,
): Promise<boolean> {
    const start = timeOf(libraryDatesOf(span, zone).startDate);
    const there = await listLibraryEvents(calendarId, { start, end: start });
    return there.some(
        (other) => (other.id === id || other.title === title) && sameSpan(spanOfLibrary(other, zone), span),
    );
}

/** Clearing a rule leaves only the first occurrence of the whole series, so this must be that one. */
async function clearRule(handle: ExpoCalendarEvent, span: Span, zone: Zone): Promise<void> {
    const first = await firstOccurrence(handle.id);
    if (!first || spanOfLibrary(first, zone).start !== span.start) refuse(messages.partlySaved);
    await send(handle, { recurrenceRule: null });
}

export async function update(found: Found, edit: Edit, scope: Scope, zone: Zone): Promise<Span> {
    const { record, described } = found;
    const wholeRest = record.recurring ? scope === 'following' : Boolean(edit.rule);
    const rest = wholeRest ? retimed(found, edit, zone) : null;
    const span = rest?.series.first ?? edit.to;
    const dates = libraryDatesOf(span, zone);
    const allDayChanged = span.allDay !== edit.from.allDay;
    const { alarms, ...details } = edit.details;
    const stored = found.handle.recurrenceRule;
    const handle = wholeRest ? withFollowing(found.handle) : found.handle;

    await send(handle, {
        ...details,
        ...(alarms && { alarms: libraryAlarmsOf(alarms, handle.alarms ?? []) }),
        ...(!sameSpan(span, edit.from) && dates),
        ...(allDayChanged && { allDay: span.allDay }),
        // Without the bridge its zone is unknown, and a new rule's weekdays must count in the user's.
        ...(rest && !described && !span.allDay && { timeZone: zone.name }),
        ...(rest?.needsRule && { recurrenceRule: libraryRuleOf(rest.series) }),
        // A rule that ends at once makes EventKit split this occurrence off with its guests, link and zone.
        ...(edit.rule === null &&
            stored && {
                recurrenceRule: {
                    frequency: stored.frequency,
                    endDate: new Date(timeOf(dates.startDate) + 1000),
                },
            }),
    });

    try {
        // The library sets the zone and the dates before the flag, while an all-day event takes neither.
        if (allDayChanged && !span.allDay) await send(handle, { ...dates, timeZone: zone.name });
        else if (allDayChanged && !sameSpan(spanOfLibrary(handle, zone), span)) await send(handle, dates);
        if (edit.rule === null) await clearRule(handle, span, zone);
    } catch (cause) {
        throw new UserError(messages.partlySaved, { cause });
    }
    const moved = !sameSpan(span, edit.from);
    if (moved && !(await isStoredAt(handle, span, zone).catch(() => true))) refuse(messages.datesNotSaved);
    return span;
}
