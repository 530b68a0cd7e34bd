import { DAY } from '@/Limits';
import type { EventFields, StoredRepeat, TimeRange } from '@/types/Calendar';
import { fallsIn } from '../time/occurrence';
import { dateOfWall } from '../time/plainDate';
import { createZone, knownZone, type Zone } from '../time/zone';

export type Dates = Pick<EventFields, 'startDate' | 'endDate' | 'allDay'>;

export type Span = StoredRepeat['first'];

/** What a series needs of a time zone. */
export type Clock = Pick<Zone, 'name' | 'toWall' | 'fromWall'>;

/** The zone that an event is stored in. */
export const clockNamed = (name: string): Zone => knownZone(name) ?? createZone(name);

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

/** The same clock time some days later. */
export function daysLater(span: Span, days: number, zone: Clock): Span {
    const clock = clockOf(span, zone);
    return days ? movedTo(span, clock.fromWall(clock.toWall(span.start) + days * DAY)) : span;
}

export const lengthOf = ({ start, end }: TimeRange): number => end - start;

/** Dates are written with four digits for the year, in whichever zone. */
export const LAST_TIME = Date.UTC(9999, 11, 30);
const FIRST_TIME = Date.parse('0001-01-02');

export const isReadable = ({ start, end }: Span): boolean =>
    start >= FIRST_TIME && start <= LAST_TIME && end >= FIRST_TIME && end <= LAST_TIME;

export const sameSpan = (a: Span, b: Span): boolean =>
    a.start === b.start && a.end === b.end && a.allDay === b.allDay;

/** A test for whether a span is in the range, for someone in the given zone. */
export function within(range: TimeRange, zone: Zone): (span: Span) => boolean {
    const wallRange = { start: zone.toWall(range.start), end: zone.toWall(range.end) };
    return (span) => fallsIn(span, span.allDay ? wallRange : range);
}
