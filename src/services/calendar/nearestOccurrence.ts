import { DAY } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { slotOf } from './writeRules';

// Under a day, also across a clock change, so that a deleted occurrence is never taken for its neighbour.
const REACH = DAY / 2;

export const reachAround = (slot: number): TimeRange => ({ start: slot - DAY, end: slot + DAY });

/** Finds an occurrence again after its whole series was given another time of day. */
export function nearestOccurrence(event: EventRecord, candidates: EventRecord[]): EventRecord | null {
    if (/HOUR|MINUTE|SECOND/.test(event.recurrence?.foreign ?? '')) return null;
    const slot = slotOf(event);
    return (
        candidates.find((other) => other.id === event.id && Math.abs(slotOf(other) - slot) < REACH) ?? null
    );
}
