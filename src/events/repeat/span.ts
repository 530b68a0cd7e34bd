import { DAY } from '@/Limits';
import type { EventFields, TimeRange } from '@/types/Calendar';
import { fallsIn } from '../time/occurrence';
import { dateOfWall } from '../time/plainDate';
import type { Zone } from '../time/zone';

export type Dates = Pick<EventFields, 'startDate' | 'endDate' | 'allDay'>;

/** An event's dates as numbers. All-day ones run from UTC midnight to UTC midnight, the end excluded. */
export interface Span extends TimeRange {
    allDay: boolean;
}

/** What a series needs of a time zone. */
export type Clock = Pick<Zone, 'name' | 'toWall' | 'fromWall'>;

export const utc: Clock = { name: 'UTC', toWall: (time) => time, fromWall: (wall) => wall };

/** The zone in which a span's numbers give its date and clock time. */
export const clockOf = (span: Pick<Span, 'allDay'>, zone: Clock): Clock => (span.allDay ? utc : zone);

export const startDateOf = (start: number, allDay: boolean): string =>
    allDay ? dateOfWall(start) : new Date(start).toISOString();

export function spanOf({ startDate, endDate, allDay }: Dates): Span {
    return { start: Date.parse(startDate), end: Date.parse(endDate) + (allDay ? DAY : 0), allDay };
}

export function datesOf({ start, end, allDay }: Span): Dates {
    const last = Math.max(start, allDay ? end - 1 : end);
    return { startDate: startDateOf(start, allDay), endDate: startDateOf(last, allDay), allDay };
}

export const movedTo = (span: Span, start: number): Span => ({
    start,
    end: start + span.end - span.start,
    allDay: span.allDay,
});

export const sameSpan = (a: Span, b: Span): boolean =>
    a.start === b.start && a.end === b.end && a.allDay === b.allDay;

/** A test for whether a span is in the range, for someone in the given zone. */
export function within(range: TimeRange, zone: Zone): (span: Span) => boolean {
    const wallRange = { start: zone.toWall(range.start), end: zone.toWall(range.end) };
    return (span) => fallsIn(span, span.allDay ? wallRange : range);
}
