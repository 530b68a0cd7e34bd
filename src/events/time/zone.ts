import { FixedOffsetZone, IANAZone } from 'luxon';
import { DAY, MINUTE } from '@/Limits';
import type { PlainDate } from '@/types/Calendar';
import { dateOfWall, wallOfDate } from './plainDate';

/** All local time goes through a Zone: on Hermes, Date's local getters go stale when the phone changes zone. */
export interface Zone {
    name: string;
    toWall(time: number): number;
    /** A clock reading that occurs twice is its first; one that is skipped moves forward. */
    fromWall(wall: number): number;
    dateOf(time: number): PlainDate;
    /** Minutes after midnight, as the clock shows them. */
    minutesOf(time: number): number;
    at(date: PlainDate, minutes?: number): number;
}

/** Android also names a zone by its offset, as in "GMT+05:30", which Hermes does not know. */
function rulesOf(name: string): IANAZone | FixedOffsetZone {
    const offset = /^GMT([+-])(\d\d?):?(\d\d)?$/.exec(name);
    if (!offset) return IANAZone.create(name);
    const [, sign, hours, minutes = 0] = offset;
    return FixedOffsetZone.instance(Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)));
}

/** As on Android, an unknown name is UTC. */
export function createZone(name: string): Zone {
    const rules = rulesOf(name);
    const lookUp = (time: number) => (rules.isValid ? Math.round(rules.offset(time) * MINUTE) : 0);

    // A look-up goes through Intl, which is too slow to do for each event.
    const dayOffsets = new Map<number, number>();
    const offsetOnDay = (day: number) => {
        let offset = dayOffsets.get(day);
        if (offset === undefined) dayOffsets.set(day, (offset = lookUp(day * DAY)));
        return offset;
    };
    const offsetAt = (time: number) => {
        const day = Math.floor(time / DAY);
        const offset = offsetOnDay(day);
        return offset === offsetOnDay(day + 1) ? offset : lookUp(time);
    };

    const toWall = (time: number) => time + offsetAt(time);
    const fromWall = (wall: number) => {
        const byOldOffset = wall - offsetAt(wall - DAY);
        if (toWall(byOldOffset) === wall) return byOldOffset;
        const byNewOffset = wall - offsetAt(wall + DAY);
        return toWall(byNewOffset) === wall ? byNewOffset : byOldOffset;
    };

    return {
        name,
        toWall,
        fromWall,
        dateOf: (time) => dateOfWall(toWall(time)),
        minutesOf: (time) => Math.floor((((toWall(time) % DAY) + DAY) % DAY) / MINUTE),
        at: (date, minutes = 0) => fromWall(wallOfDate(date) + minutes * MINUTE),
    };
}

const zones = new Map<string, Zone | null>();

/** The same Zone for the same name, or null if the phone knows no such zone. */
export function knownZone(name: string): Zone | null {
    if (!zones.has(name)) zones.set(name, rulesOf(name).isValid ? createZone(name) : null);
    return zones.get(name) ?? null;
}
