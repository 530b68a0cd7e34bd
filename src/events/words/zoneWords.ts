import type { EventRecord } from '@/types/Calendar';
import { ownZoneOf, rangeOf } from '../time/occurrence';
import type { Zone } from '../time/zone';
import { dateWords, type Viewpoint } from './phrases';
import { daysOf } from './timeWords';

/** "New York time", "GMT+05:30" or "UTC". */
export function zoneWords({ name }: Zone): string {
    // The sign in these ids is the opposite of the one that people use.
    if (/^Etc\/GMT[+-][1-9]/.test(name)) return `GMT${name[7] === '+' ? '-' : '+'}${name.slice(8)}`;
    const place = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
    return name.includes('/') && !name.startsWith('Etc/') ? `${place} time` : place;
}

/** The times in the event's own zone, with a date only where it is not the phone's. Null if the clocks agree. */
export function ownZoneWords(event: EventRecord, viewpoint: Viewpoint): string | null {
    const { zone, formats } = viewpoint;
    const own = ownZoneOf(event);
    const range = rangeOf(event, zone);
    if (!own || [range.start, range.end].every((time) => own.toWall(time) === zone.toWall(time))) return null;

    const [here, there] = [daysOf(range, zone), daysOf(range, own)];
    const [from, to] = [range.start, range.end].map((time) => formats.clock(own.minutesOf(time)));
    const isOneDay = there.first === there.last;
    const start =
        isOneDay && there.first === here.first ? from : `${dateWords(there.first, viewpoint)}, ${from}`;
    const end = isOneDay ? to : `${dateWords(there.last, viewpoint)}, ${to}`;
    return `${range.start === range.end ? start : `${start} – ${end}`} ${zoneWords(own)}`;
}
