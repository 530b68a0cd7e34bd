import { RRule } from 'rrule';
import { DAY } from '@/Limits';
import { partsOf, stampOf, untilOf, withParts } from './ruleParts';
import { clockOf, type Clock, type Span } from './span';

export interface Series {
    first: Span;
    /** An RRULE value. */
    rule: string;
    /** A timed series keeps its clock time in this zone. */
    zone: Clock;
}

/** rrule is given clock readings only: its own zone support depends on the zone of the device. */
function patternOf({ first, rule, zone }: Series): RRule {
    const options = RRule.parseString(withParts(rule, { UNTIL: undefined }));
    return new RRule({ ...options, dtstart: new Date(clockOf(first, zone).toWall(first.start)) }, true);
}

/** The starts that the rule gives from one time up to and including another. The first always counts. */
export function startsBetween(series: Series, from: number, to: number): number[] {
    const { first, rule, zone } = series;
    const clock = clockOf(first, zone);
    const parts = partsOf(rule);
    const last = Math.min(to, untilOf(parts, clock));
    const starts = [first.start];

    if (last > first.start && last >= from) {
        const pattern = patternOf(series);
        const countFrom = parts.COUNT ? first.start : from;
        for (const wall of pattern.between(new Date(countFrom - DAY), new Date(last + DAY), true)) {
            const start = clock.fromWall(wall.getTime());
            if (start > first.start && start <= last) starts.push(start);
        }
    }
    return starts.slice(0, Number(parts.COUNT ?? Infinity)).filter((start) => start >= from && start <= to);
}

export const startsAt = (series: Series, time: number): boolean =>
    startsBetween(series, time, time).length > 0;

/** Undefined if the series has only its first occurrence. */
export function secondStartOf(series: Series): number | undefined {
    const clock = clockOf(series.first, series.zone);
    const wall = patternOf(series).after(new Date(clock.toWall(series.first.start)));
    return wall ? startsBetween(series, series.first.start, clock.fromWall(wall.getTime()))[1] : undefined;
}

export function endsBefore(series: Series, time: number): boolean {
    const parts = partsOf(series.rule);
    if (untilOf(parts, clockOf(series.first, series.zone)) < time) return true;
    return !!parts.COUNT && startsBetween(series, series.first.start, time - 1).length >= Number(parts.COUNT);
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
