import { DAY } from '@/Limits';
import { LAST_TIME, type Clock } from './span';

/** The parts of an RRULE value by name, in their stored order. */
export type RuleParts = Record<string, string | undefined>;

export function partsOf(rule: string): RuleParts {
    const parts: RuleParts = {};
    for (const part of rule.toUpperCase().split(';')) {
        const [name, value] = part.trim().split('=');
        if (value) parts[name] = value;
    }
    return parts;
}

export const textOf = (parts: RuleParts): string =>
    Object.entries(parts)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${value}`)
        .join(';');

/** Changes the given parts and no others. Undefined removes one. */
export const withParts = (rule: string, changes: RuleParts): string =>
    textOf({ ...partsOf(rule), ...changes });

/** 20270518T160000Z, or 20270518 for an all-day series. */
export function stampOf(time: number, allDay: boolean): string {
    const stamp = new Date(time).toISOString().replace(/[-:]|\.\d+/g, '');
    return allDay ? stamp.slice(0, 8) : stamp;
}

/** A stamp without a Z is a clock reading in the zone, and a bare date is its first second. NaN if malformed. */
export function timeOfStamp(stamp: string, zone: Clock): number {
    const match = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)(Z)?)?$/.exec(stamp);
    if (!match) return NaN;
    const [year, month, day, hour, minute, second] = match.slice(1, 7).map((digits) => Number(digits ?? 0));
    const wall = Date.UTC(year, month - 1, day, hour, minute, second);
    return match[7] ? wall : zone.fromWall(wall);
}

/** The last moment at which an occurrence may start. Some apps write the end of the year 9999 for no end. */
export function untilOf({ UNTIL }: RuleParts, zone: Clock): number {
    if (!UNTIL) return Infinity;
    const time = timeOfStamp(UNTIL, zone);
    if (time >= LAST_TIME) return Infinity;
    return UNTIL.includes('T') || Number.isNaN(time) ? time : zone.fromWall(zone.toWall(time) + DAY) - 1000;
}
