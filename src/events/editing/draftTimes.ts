import { DAY, HOUR } from '@/Limits';
import type { EventFields, PlainDate, TimeRange } from '@/types/Calendar';
import { addDays, daysBetween } from '../time/plainDate';
import type { Zone } from '../time/zone';
import { daysOf } from '../words/timeWords';

export interface DraftTimes extends Pick<EventFields, 'startDate' | 'endDate' | 'allDay'> {
    /** The times from before "All day" was switched on, so that switching it off brings them back. */
    setAside?: TimeRange;
}

/** What the pickers show: a day, and minutes after its midnight. */
export interface Moment {
    date: PlainDate;
    minutes: number;
}

export const USUAL_START_MINUTES = 9 * 60;

export const instantDates = ({ start, end }: TimeRange) => ({
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
});

const timed = (range: TimeRange): DraftTimes => ({ allDay: false, ...instantDates(range) });

const instantsOf = (times: DraftTimes): TimeRange => ({
    start: Date.parse(times.startDate),
    end: Date.parse(times.endDate),
});

export function momentOf(times: DraftTimes, edge: 'startDate' | 'endDate', zone: Zone): Moment {
    if (times.allDay) return { date: times[edge], minutes: 0 };
    const time = Date.parse(times[edge]);
    return { date: zone.dateOf(time), minutes: zone.minutesOf(time) };
}

/** Keeps the length as the clock shows it. An end that is before the start stays put, so that moving the start can mend it. */
export function withStart(times: DraftTimes, { date, minutes }: Moment, zone: Zone): DraftTimes {
    const { start, end } = instantsOf(times);
    if (times.allDay) {
        const endDate =
            end < start ? times.endDate : addDays(date, daysBetween(times.startDate, times.endDate));
        return { ...times, startDate: date, endDate };
    }
    const moved = zone.at(date, minutes);
    if (end < start) return timed({ start: moved, end });
    const byClock = zone.fromWall(zone.toWall(moved) + zone.toWall(end) - zone.toWall(start));
    // In an hour that occurs twice, the clock can show no length for an event that has one.
    return timed({ start: moved, end: byClock > moved ? byClock : moved + end - start });
}

export const withEnd = (times: DraftTimes, { date, minutes }: Moment, zone: Zone): DraftTimes => ({
    ...times,
    endDate: times.allDay ? date : new Date(zone.at(date, minutes)).toISOString(),
});

/** An event that is shorter than a day becomes one day, even if it runs past midnight. */
function wholeDaysOf(range: TimeRange, zone: Zone) {
    const { first, last } = daysOf(range, zone);
    return { first, last: range.end - range.start < DAY ? first : last };
}

export function withAllDay(times: DraftTimes, allDay: boolean, zone: Zone): DraftTimes {
    if (allDay === times.allDay) return times;
    if (allDay) {
        const { first, last } = wholeDaysOf(instantsOf(times), zone);
        return { allDay, startDate: first, endDate: last, setAside: instantsOf(times) };
    }

    const usualStart = zone.at(times.startDate, USUAL_START_MINUTES);
    const earlier = times.setAside ?? { start: usualStart, end: usualStart + HOUR };
    const { first, last } = wholeDaysOf(earlier, zone);
    const later = (time: number, days: number) =>
        days ? zone.at(addDays(zone.dateOf(time), days), zone.minutesOf(time)) : time;
    const start = later(earlier.start, daysBetween(first, times.startDate));
    const end = later(earlier.end, daysBetween(last, times.endDate));
    return timed({ start, end: end < start ? start + HOUR : end });
}
