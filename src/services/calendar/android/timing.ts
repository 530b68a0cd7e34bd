import { stampOf, timeOfStamp } from '@/events/repeat/ruleParts';
import { clockNamed, utc, type Span } from '@/events/repeat/span';
import { DAY, HOUR, MINUTE } from '@/Limits';
import type { Values } from './provider';

/** When an event row happens. */
export interface Timing {
    span: Span;
    zoneName: string;
    rule: string | null;
    /** The starts that are left out of the series. */
    skipped: number[];
}

const UNITS: Record<string, number> = { W: 7 * DAY, D: DAY, H: HOUR, M: MINUTE, S: 1000 };

/** Android writes P3600S, and synced calendars also PT1H or P1D. */
export const lengthOfDuration = (duration: string): number =>
    [...duration.matchAll(/(\d+)([WDHMS])/g)].reduce(
        (sum, [, count, unit]) => sum + Number(count) * UNITS[unit],
        0,
    );

/** The provider throws on PT86400S for an all-day event. */
export const durationOf = ({ start, end, allDay }: Span): string =>
    allDay ? `P${Math.max(1, Math.ceil((end - start) / DAY))}D` : `P${Math.round((end - start) / 1000)}S`;

/** Each line of an EXDATE is a list of stamps, with a zone and a semicolon before it unless it is UTC. */
export function skippedOf(exdate: string | null): number[] {
    return (exdate ?? '').split('\n').flatMap((line) => {
        const [stamps, zoneName] = line.trim().split(';').reverse();
        const clock = zoneName ? clockNamed(zoneName) : utc;
        return stamps ? stamps.split(',').map((stamp) => timeOfStamp(stamp, clock)) : [];
    });
}

/**
 * Always written whole: the provider rebuilds an event's occurrences from the values that it is sent, not from
 * the stored row, and only if the start is among them. A series takes a duration, and any other row an end.
 */
export function timingValues({ span, zoneName, rule, skipped }: Timing): Values {
    return {
        dtstart: String(span.start),
        dtend: rule ? null : String(span.end),
        duration: rule ? durationOf(span) : null,
        allDay: span.allDay ? '1' : '0',
        eventTimezone: span.allDay ? 'UTC' : zoneName,
        rrule: rule,
        exdate: skipped.map((start) => stampOf(start, false)).join(',') || null,
    };
}
