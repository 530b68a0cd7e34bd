import type { EventFields, EventRecord, RecurrenceRule } from '@/types/Calendar';
import { UserError } from '../UserError';
import { sameSpan, spanOf, type Dates, type Span } from './span';

/** What a save changes about when an event happens. */
export interface TimingEdit {
    from: Span;
    to: Span;
    /** Null removes the repeat, and undefined leaves it. */
    rule: RecurrenceRule | null | undefined;
}

export type DatesAndRule = Dates & Pick<EventFields, 'recurrence'>;

/** Android matches the occurrences of a series to the second. */
export function wholeSeconds({ start, end, allDay }: Span): Span {
    if (!(end >= start)) throw new UserError('The event must end after it starts.');
    return { start: Math.floor(start / 1000) * 1000, end: Math.floor(end / 1000) * 1000, allDay };
}

const patternOf = (rule: RecurrenceRule | null) =>
    rule &&
    [rule.frequency, rule.interval, rule.daysOfWeek, rule.endDate, rule.occurrence, rule.foreign ?? '-'].join(
        '|',
    );

export const sameRule = (a: RecurrenceRule | null, b: RecurrenceRule | null): boolean =>
    patternOf(a) === patternOf(b);

/** Dates only make sense together, so one that changed takes the others from the event as the user saw it. */
export function timingEditOf(current: DatesAndRule, seen: Dates, changes: Partial<DatesAndRule>): TimingEdit {
    const { startDate = seen.startDate, endDate = seen.endDate, allDay = seen.allDay, recurrence } = changes;
    const from = spanOf(current);
    const chosen = spanOf({ startDate, endDate, allDay });
    const moved = !sameSpan(chosen, spanOf(seen)) && !sameSpan(chosen, from);
    // Weekdays that the user chose again after moving the start must not follow it.
    const chosenAgain = moved && recurrence?.daysOfWeek && !recurrence.foreign;
    const kept = recurrence === undefined || (sameRule(recurrence, current.recurrence) && !chosenAgain);
    return { from, to: moved ? wholeSeconds(chosen) : from, rule: kept ? undefined : recurrence };
}

export const changesTiming = ({ from, to, rule }: TimingEdit): boolean =>
    !sameSpan(from, to) || rule !== undefined;

/** The start that the series' rule gives an occurrence, in the form of a Span. */
export const originalStartOf = (event: Pick<EventRecord, 'originalStart' | 'startDate'>): number =>
    Date.parse(event.originalStart ?? event.startDate);
