import { RRule } from 'rrule';
import { DAY, HOUR, MINUTE } from '@/Limits';
import { partsOf, stampOf, untilOf, withParts } from './ruleParts';
import { clockOf, LAST_TIME, type Clock, type Span } from './span';

export interface Series {
    first: Span;
    /** An RRULE value. */
    rule: string;
    /** A timed series keeps its clock time in this zone. */
    zone: Clock;
}

const PERIODS: Record<string, number | undefined> = {
    SECONDLY: 1000,
    MINUTELY: MINUTE,
    HOURLY: HOUR,
    DAILY: DAY,
    WEEKLY: 7 * DAY,
};
/** No change of the clocks is larger. */
const CLOCK_CHANGE = 2 * HOUR;

/**
 * Gives `take` the clock readings of a rule without its end, in order, until it returns false. Those before `from`
 * may be left out. rrule walks from the start and is slow, so it gets only the rules that are not evenly spaced, and
 * a start near `from`. It is given clock readings, as its own zone support depends on the zone of the device.
 */
function walk(rule: string, start: number, from: number, take: (wall: number) => boolean): void {
    const parts = partsOf(rule);
    const step = (PERIODS[parts.FREQ ?? ''] ?? NaN) * Number(parts.INTERVAL ?? 1);
    let wall = step > 0 ? start + Math.max(0, Math.floor((from - start) / step) - 1) * step : start;
    if (step > 0 && !Object.keys(parts).some((name) => name.startsWith('BY'))) {
        while (take(wall)) wall += step;
        return;
    }
    const options = RRule.parseString(withParts(rule, { UNTIL: undefined, COUNT: undefined }));
    new RRule({ ...options, dtstart: new Date(wall) }, true).all((date) => take(date.getTime()));
}

/** The starts that the rule gives from one time up to and including another. The first always counts. */
export function startsBetween(
    { first, rule, zone }: Series,
    from: number,
    to: number,
    limit = Infinity,
): number[] {
    const clock = clockOf(first, zone);
    const parts = partsOf(rule);
    const last = Math.min(to, untilOf(parts, clock), LAST_TIME);
    const starts = first.start >= from && first.start <= to ? [first.start] : [];
    let left = Number(parts.COUNT ?? Infinity) - 1;
    if (!(last > first.start && last >= from && left > 0)) return starts;

    const firstWall = clock.toWall(first.start);
    const fromWall = parts.COUNT || from <= first.start ? firstWall : clock.toWall(from) - CLOCK_CHANGE;
    let previous = first.start;
    walk(rule, firstWall, fromWall, (wall) => {
        if (wall < fromWall) return true;
        const start = clock.fromWall(wall);
        if (start <= previous) return true;
        if (start > last) return false;
        previous = start;
        if (start >= from) starts.push(start);
        return --left > 0 && starts.length < limit;
    });
    return starts;
}

export const startsAt = (series: Series, time: number): boolean =>
    startsBetween(series, time, time).length > 0;

/** Those of the times at which the series starts, for the price of one expansion. */
export function startsAmong(series: Series, times: number[]): Set<number> {
    if (times.length === 0) return new Set();
    const sorted = [...times].sort((a, b) => a - b);
    const starts = new Set(startsBetween(series, sorted[0], sorted[sorted.length - 1]));
    return new Set(sorted.filter((time) => starts.has(time)));
}

/** How much later than the series' clock time an occurrence is, because the clocks skip that time on its day. */
export function skippedBy({ first, zone }: Pick<Series, 'first' | 'zone'>, start: number): number {
    const clock = clockOf(first, zone);
    const late = (clock.toWall(start) - clock.toWall(first.start)) % DAY;
    return clock.fromWall(clock.toWall(start) - late) === start ? late : 0;
}

/** The rule for the occurrences before the cut, or null if there are none. */
export function ruleBefore({ first, rule }: Series, cut: number): string | null {
    if (cut <= first.start) return null;
    return withParts(rule, { COUNT: undefined, UNTIL: stampOf(cut - 1000, first.allDay) });
}

/** The rule for the occurrences from the cut on. Deleted ones before it have still used up their count. */
export function ruleFrom(series: Series, cut: number): string {
    const { COUNT } = partsOf(series.rule);
    if (!COUNT) return series.rule;
    const used = startsBetween(series, series.first.start, cut - 1).length;
    return withParts(series.rule, { COUNT: String(Math.max(1, Number(COUNT) - used)) });
}
