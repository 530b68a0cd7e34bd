import type { EventRecord } from '@/types/Calendar';
import { isOff, keyOf, rangeOf } from './occurrence';
import type { Zone } from './zone';

// A birthday is no reason to miss a meeting.
export const takesTime = (event: EventRecord): boolean => !event.allDay && !isOff(event);

/** The events that compete with this one for time, earliest first. Back-to-back is no overlap. */
export function overlapsOf(event: EventRecord, events: EventRecord[], zone: Zone): EventRecord[] {
    if (!takesTime(event)) return [];
    const { start, end } = rangeOf(event, zone);
    const key = keyOf(event);
    return events
        .filter(
            (other) =>
                Date.parse(other.startDate) < end &&
                Date.parse(other.endDate) > start &&
                takesTime(other) &&
                keyOf(other) !== key,
        )
        .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
}
