import type { ExpoCalendarEvent, ModifiableEventProperties } from 'expo-calendar';
import { beginSeries } from '@/events/repeat/begin';
import { dayOf, ruleOf, shiftedRule, weekdaysText } from '@/events/repeat/rule';
import { withParts } from '@/events/repeat/ruleParts';
import { ruleFrom, skippedBy, type Series } from '@/events/repeat/series';
import { movedTo, sameSpan, spanOf, type Span } from '@/events/repeat/span';
import { CUSTOM_REPEAT_MOVED, tailOf } from '@/events/repeat/split';
import type { Zone } from '@/events/time/zone';
import { UserError } from '@/events/UserError';
import { DAY } from '@/Limits';
import type { Scope } from '@/types/CalendarStore';
import { messages } from '../messages';
import { timeOf } from '../system/library';
import { refuse, type Edit } from '../writeRules';
import { libraryAlarmsOf } from './alarms';
import { libraryDatesOf, spanOfLibrary } from './events';
import { firstOccurrence, type Found } from './findOccurrence';
import { libraryRuleOf, ruleTextOfLibrary } from './rules';
import { allOnRule, weekdaysAfter } from './weekdays';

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

/** Why "This and following" cannot be edited from this occurrence, if it cannot. */
export async function followingRefusal({ handle, record, first }: Found, zone: Zone): Promise<string | null> {
    const { recurrence } = record;
    if (!recurrence) return null;
    const span = spanOf(record);
    // EventKit would start the new series at this occurrence's clock time, an hour late.
    if (skippedBy({ first, zone }, span.start)) return messages.skippedHour;
    return allOnRule(await weekdaysAfter(handle, recurrence, span, zone), recurrence)
        ? null
        : messages.otherZone;
}

interface Retimed {
    series: Series;
    /** The stored rule is left alone where it will do: a rule that is sent restarts its count. */
    needsRule: boolean;
}

/** The series from the edited occurrence on, or null if the edit gives it no new timing. */
function retimed({ handle, record, first }: Found, edit: Edit, zone: Zone): Retimed | null {
    if (edit.rule) return { series: beginSeries(edit.to, edit.rule, zone), needsRule: true };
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
    const needsRule = pattern(rest) !== pattern(tail) || !sameEnd;
    if (foreign && needsRule) refuse(CUSTOM_REPEAT_MOVED);
    return foreign ? null : { series: tail, needsRule };
}

/** If the weekdays came out a day off, names them as they fall where the series is kept. */
async function alignWeekdays(handle: ExpoCalendarEvent, series: Series, zone: Zone): Promise<void> {
    const wanted = ruleOf(series);
    const look = () => weekdaysAfter(handle, wanted, series.first, zone);
    const seen = await look();
    if (allOnRule(seen, wanted)) return;
    // A short series can look both a day early and a day late.
    for (const ahead of [1, -1].filter((days) => allOnRule(seen, shiftedRule(wanted, days)))) {
        const BYDAY = weekdaysText(shiftedRule(wanted, -ahead).daysOfWeek ?? []);
        await send(handle, {
            recurrenceRule: libraryRuleOf({ ...series, rule: withParts(series.rule, { BYDAY }) }),
        });
        if (allOnRule(await look(), wanted)) return;
    }
    refuse(messages.partlySaved);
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
        ...(allDayChanged && !span.allDay && { timeZone: zone.name }),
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
        // The library sets the dates before the all-day flag, so EventKit may have rounded them to whole days.
        if (allDayChanged && !sameSpan(spanOfLibrary(handle, zone), span)) await send(handle, dates);
        if (edit.rule === null) await clearRule(handle, span, zone);
        if (rest) await alignWeekdays(handle, rest.series, zone);
    } catch (cause) {
        throw new UserError(messages.partlySaved, { cause });
    }
    return span;
}
