import { DAY } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { originalStartOf } from '../writeRules';

// Under a day, also across a clock change, so that a deleted occurrence is never taken for its neighbour.
const REACH = DAY / 2;

export const reachAround = (original: number): TimeRange => ({ start: original - DAY, end: original + DAY });

/** Finds an occurrence again after its whole series was given another time of day. */
export function nearestOccurrence(event: EventRecord, candidates: EventRecord[]): EventRecord | null {
    if (/HOUR|MINUTE|SECOND/.test(event.recurrence?.foreign ?? '')) return null;
    const original = originalStartOf(event);
    return (
        candidates.find(
            (other) => other.id === event.id && Math.abs(originalStartOf(other) - original) < REACH,
        ) ?? null
    );
}
