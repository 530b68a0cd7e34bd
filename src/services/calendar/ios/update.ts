import type { ExpoCalendarEvent, ModifiableEventProperties } from 'expo-calendar';
import { beginSeries, weekdayOfDay } from '@/events/repeat/begin';
import { dayOf, ruleOf } from '@/events/repeat/rule';
import { withParts } from '@/events/repeat/ruleParts';
import { ruleFrom, type Series } from '@/events/repeat/series';
import { movedTo, sameSpan, type Span } from '@/events/repeat/span';
import { CUSTOM_REPEAT_MOVED, tailOf } from '@/events/repeat/split';
import { UserError } from '@/events/UserError';
import type { Zone } from '@/events/zone';
import { DAY } from '@/Limits';
import type { RecurrenceRule } from '@/types/Calendar';
import type { Scope } from '@/types/CalendarStore';
import { messages } from '../messages';
import { timeOf } from '../system/library';
import { refuse, type Edit } from '../writeRules';
import { libraryAlarmsOf } from './alarms';
import { libraryDatesOf, listLibraryEvents, spanOfLibrary } from './events';
import { firstOccurrence, type Found } from './findOccurrence';
import { libraryRuleOf, ruleTextOfLibrary } from './rules';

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

/** The series to send, or null to leave the stored rule alone: a rule that is sent restarts its count. */
function seriesToSend({ handle, record, first }: Found, edit: Edit, zone: Zone): Series | null {
    if (edit.rule) return beginSeries(edit.to, edit.rule, zone);
    const stored = handle.recurrenceRule;
    if (edit.rule === null || !stored || sameSpan(edit.from, edit.to)) return null;

    const { from, to } = edit;
    const foreign = record.recurrence?.foreign !== undefined;
    if (foreign && dayOf(from, zone) !== dayOf(to, zone)) refuse(CUSTOM_REPEAT_MOVED);
    const series = {
        first: movedTo(from, first.start),
        rule: ruleTextOfLibrary(stored, from.allDay, zone),
        zone,
    };
    // Counted to half a day before, as the series may keep its clock time in another zone than this one.
    const rest = { ...series, first: to, rule: ruleFrom(series, from.start - DAY / 2) };
    const tail = tailOf({ ...rest, first: from }, { cut: from.start, from, to, userZone: zone });
    const pattern = ({ rule }: Series) => withParts(rule, { UNTIL: undefined });
    const sameEnd =
        !stored.endDate || (from.allDay === to.allDay && ruleOf(rest).endDate === ruleOf(tail).endDate);
    if (pattern(rest) === pattern(tail) && sameEnd) return null;
    if (foreign) refuse(CUSTOM_REPEAT_MOVED);
    return tail;
}

/** Weekdays count in the zone that the event is kept in, which cannot be read. */
async function missesWeekdays(
    handle: ExpoCalendarEvent,
    { daysOfWeek, interval, foreign }: RecurrenceRule,
    { start, allDay }: Span,
    zone: Zone,
): Promise<boolean> {
    if (allDay || !daysOfWeek || foreign !== undefined) return false;
    const cycle = await listLibraryEvents(handle.calendarId, {
        start,
        end: start + (interval * 7 + 1) * DAY,
    });
    return cycle.some(
        (other) =>
            other.id === handle.id &&
            !other.isDetached &&
            !daysOfWeek.includes(weekdayOfDay(dayOf(spanOfLibrary(other, zone), zone))),
    );
}

/** Clearing a rule leaves only the first occurrence of the whole series, so this must be that one. */
async function clearRule(handle: ExpoCalendarEvent, span: Span, zone: Zone): Promise<void> {
    const first = await firstOccurrence(handle.id);
    if (!first || spanOfLibrary(first, zone).start !== span.start) refuse(messages.partlySaved);
    await send(handle, { recurrenceRule: null });
}

export async function update(found: Found, edit: Edit, scope: Scope, zone: Zone): Promise<Span> {
    const { record } = found;
    const wholeRest = record.recurring ? scope === 'following' : Boolean(edit.rule);
    const series = wholeRest ? seriesToSend(found, edit, zone) : null;
    const span = series?.first ?? edit.to;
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
        ...(allDayChanged && !span.allDay && { timeZone: zone.name }),
        ...(series && { recurrenceRule: libraryRuleOf(series) }),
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
        // The library sets the dates before the all-day flag, so EventKit may have rounded them to whole days.
        if (allDayChanged && !sameSpan(spanOfLibrary(handle, zone), span)) await send(handle, dates);
        if (edit.rule === null) await clearRule(handle, span, zone);
        const moved = wholeRest && edit.rule !== null && !sameSpan(span, edit.from);
        const expected = series ? ruleOf(series) : moved && record.recurrence;
        if (expected && (await missesWeekdays(handle, expected, span, zone))) {
            await send(handle, { ...dates, timeZone: zone.name });
        }
    } catch (cause) {
        throw new UserError(messages.partlySaved, { cause });
    }
    return span;
}
