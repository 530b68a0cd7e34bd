import { startOf } from '@/events/time/occurrence';
import type { Zone } from '@/events/time/zone';
import { DAY, HOUR } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { rangeOfDay } from '../camera/framing';
import { covers } from '../camera/view';
import { byStartThenLongest, type Entry } from '../layout/schedule';

/** 1 is later. */
export type Direction = 1 | -1;

/** Every event that overlaps a range, in the order of stepping. */
export interface Stretch {
    entries: Entry[];
    range: TimeRange;
    /** A calendar could not be read, so it has only its last known events. */
    partial?: boolean;
}

/** 'none' is for a whole year. 'unknown' lies beyond what is loaded. */
export type Neighbour = EventRecord | 'none' | 'unknown';

const LOOK_AHEAD = 366 * DAY;
/** The longest day. */
const MARGIN = 25 * HOUR;
/** Of a longer event, only the start is surrounded. */
const LONGEST_SURROUNDED = 92 * DAY;
/** Loaded beyond what is needed, so that steps seldom wait. */
const SPARE = 3 * DAY;
const WIDENING = 5;

export function neighbourOf({ entries, range }: Stretch, own: Entry, direction: Direction): Neighbour {
    if (own.start < range.start || own.start >= range.end) return 'unknown';
    const isBeyond = (entry: Entry) =>
        entry.key !== own.key && byStartThenLongest(entry, own) * direction > 0;
    const found = direction > 0 ? entries.find(isBeyond) : entries.findLast(isBeyond);
    // A long event that began before the range may have unloaded ones after it.
    if (found && found.start >= range.start)
        return Math.abs(found.start - own.start) <= LOOK_AHEAD ? found.event : 'none';
    return (direction > 0 ? range.end - own.start : own.start - range.start) >= LOOK_AHEAD
        ? 'none'
        : 'unknown';
}

/** Counts from 1, among the events that start on the same day. */
export function placeInDay({ entries }: Stretch, own: Entry, zone: Zone): { place: number; count: number } {
    const { start, end } = rangeOfDay(zone.dateOf(own.start), zone);
    const others = entries.filter(
        (entry) => entry.start >= start && entry.start < end && entry.key !== own.key,
    );
    const earlier = others.filter((entry) => byStartThenLongest(entry, own) < 0);
    return { place: earlier.length + 1, count: others.length + 1 };
}

/** What the card needs to know round an event: its whole length and its days, and with `spare` some more. */
export function surroundingsOf({ start, end }: TimeRange, spare = false): TimeRange {
    const margin = MARGIN + (spare ? SPARE : 0);
    return { start: start - margin, end: Math.min(end, start + LONGEST_SURROUNDED) + margin };
}

/** The range to load next, which reaches further on each side where `known` held no neighbour. */
export function widened(known: Stretch, own: Entry, zone: Zone): TimeRange {
    const least = surroundingsOf(own, true);
    if (!covers(known.range, { start: own.start, end: own.start })) return least;
    const reach = (direction: Direction, tried: number) => {
        const neighbour = neighbourOf(known, own, direction);
        if (neighbour === 'none') return LOOK_AHEAD;
        if (neighbour === 'unknown') return Math.min(LOOK_AHEAD, WIDENING * tried);
        return Math.abs(startOf(neighbour, zone) - own.start) + SPARE;
    };
    return {
        start: Math.min(least.start, own.start - reach(-1, own.start - known.range.start)),
        end: Math.max(least.end, own.start + reach(1, known.range.end - own.start)),
    };
}
