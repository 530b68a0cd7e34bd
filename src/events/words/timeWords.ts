import { DAY, HOUR, MINUTE } from '@/Limits';
import type { EventFields, EventRecord, PlainDate, TimeRange } from '@/types/Calendar';
import { rangeOf, startOf } from '../time/occurrence';
import { daysBetween } from '../time/plainDate';
import type { Zone } from '../time/zone';
import { capitalised, counted, dayWords, lengthWords, type Viewpoint } from './phrases';

type Timed = Pick<EventFields, 'startDate' | 'endDate' | 'allDay'>;

/** An event that ends at midnight does not touch the next day. */
export function daysOf({ start, end }: TimeRange, zone: Zone): { first: PlainDate; last: PlainDate } {
    return { first: zone.dateOf(start), last: zone.dateOf(Math.max(start, end - 1)) };
}

/** The time as a person says it, in phrases. A line may break between them. */
export function whenWords(event: Timed, viewpoint: Viewpoint): string[] {
    const { zone, formats } = viewpoint;
    const range = rangeOf(event, zone);
    const { first, last } = daysOf(range, zone);
    const [firstDay, lastDay] = [dayWords(first, viewpoint), dayWords(last, viewpoint)];
    if (event.allDay)
        return first === last ? ['All day', firstDay] : ['All day,', `${firstDay} – ${lastDay}`];

    const from = formats.time(range.start);
    if (range.start === range.end) return [capitalised(firstDay), `at ${from}`];
    const to = zone.minutesOf(range.end) === 0 ? 'midnight' : formats.time(range.end);
    if (first === last) return [`${capitalised(firstDay)},`, `${from} – ${to}`];
    return [`${capitalised(firstDay)}, ${from} –`, `${lastDay}, ${to}`];
}

/** Empty for a single instant. */
export function durationWords(event: Timed, zone: Zone): string {
    const range = rangeOf(event, zone);
    const { first, last } = daysOf(range, zone);
    if (event.allDay) return counted(daysBetween(first, last) + 1, 'day');
    const length = range.end - range.start;
    if (length === 0) return '';
    return lengthWords(Math.max(length, MINUTE));
}

/** The further apart two times are, the rounder the words for the wait between them. */
function waitWords(from: number, to: number, zone: Zone): string {
    const wait = Math.ceil((to - from) / MINUTE) * MINUTE;
    if (wait < 3 * HOUR) return lengthWords(wait);
    if (wait < DAY - HOUR / 2) return counted(Math.round(wait / HOUR), 'hour');
    const days = Math.max(1, daysBetween(zone.dateOf(from), zone.dateOf(to)));
    if (days < 14) return counted(days, 'day');
    if (days < 60) return counted(Math.round(days / 7), 'week');
    const months = Math.round(days / 30.44);
    return months < 24 ? counted(months, 'month') : counted(Math.round(months / 12), 'year');
}

const agoWords = (verb: string, time: number, { now, zone }: Viewpoint) =>
    now - time < MINUTE ? `just ${verb}` : `${verb} ${waitWords(time, now, zone)} ago`;

/** For this long, somebody who looks is more likely late than waiting for the end. */
const FIRST_MINUTES = 15 * MINUTE;

function runningWords({ start, end }: TimeRange, viewpoint: Viewpoint): string {
    const { now, zone } = viewpoint;
    const isFresh = now - start < Math.min(FIRST_MINUTES, end - now);
    return isFresh ? agoWords('started', start, viewpoint) : `ends in ${waitWords(now, end, zone)}`;
}

export interface LiveStatus {
    words: string;
    stage: 'ahead' | 'running' | 'over';
}

/** Null for a cancelled event, which neither starts nor ends. */
export function liveStatus(
    event: Timed & Pick<EventRecord, 'status'>,
    viewpoint: Viewpoint,
): LiveStatus | null {
    if (event.status === 'cancelled') return null;
    const { now, zone } = viewpoint;
    const range = rangeOf(event, zone);
    if (now < range.start) return { words: `in ${waitWords(now, range.start, zone)}`, stage: 'ahead' };
    if (range.start === range.end && now < range.end + MINUTE) return { words: 'now', stage: 'running' };
    if (now >= range.end)
        return { words: event.allDay ? 'ended' : agoWords('ended', range.end, viewpoint), stage: 'over' };
    if (!event.allDay) return { words: runningWords(range, viewpoint), stage: 'running' };

    const { first, last } = daysOf(range, zone);
    const day = daysBetween(first, zone.dateOf(now)) + 1;
    const words = first === last ? 'now' : `day ${day} of ${daysBetween(first, last) + 1}`;
    return { words, stage: 'running' };
}

/** For a list: only the hours of an event that lies within `day`. */
export function briefWhenWords(event: Timed, day: PlainDate | null, viewpoint: Viewpoint): string {
    const phrases = whenWords(event, viewpoint);
    const { first, last } = daysOf(rangeOf(event, viewpoint.zone), viewpoint.zone);
    if (first !== day || last !== day) return phrases.join(' ');
    return phrases[event.allDay ? 0 : 1];
}

/** When an event starts, with its day unless that is `day`. */
export function startWords(event: Timed, day: PlainDate | null, viewpoint: Viewpoint): string {
    const start = startOf(event, viewpoint.zone);
    const date = viewpoint.zone.dateOf(start);
    const time = viewpoint.formats.time(start);
    return date === day ? time : `${dayWords(date, viewpoint)} at ${time}`;
}
