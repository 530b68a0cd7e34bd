import type { ExpoCalendarEvent } from 'expo-calendar';
import { getEventAsync, type Event } from 'expo-calendar/legacy';
import type { Span } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import type { EventRecord } from '@/types/Calendar';
import { reachAround } from '../store/nearestOccurrence';
import { timeOf } from '../system/library';
import { originalStartOf } from '../writeRules';
import { listLibraryEvents, occurrenceOf, spanOfLibrary } from './events';

export interface Found {
    handle: ExpoCalendarEvent;
    record: EventRecord;
    /** The first occurrence of the series. */
    first: Span;
}

/** The object API's own get() takes another kind of id than the one that it hands out. */
export async function firstOccurrence(id: string): Promise<Event | null> {
    try {
        return await getEventAsync(id);
    } catch (error) {
        if ((error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND') return null;
        throw error;
    }
}

/** By id and start. getOccurrenceSync with a date would give any event that starts then. */
export async function findOccurrence(event: EventRecord, zone: Zone): Promise<Found | null> {
    // First, because the legacy module's first call may reset EventKit, which spoils the objects listed before.
    const stored = await firstOccurrence(event.id);
    if (!stored) return null;

    // Where it was last seen, and else where the item with its id is now.
    for (const near of new Set([Date.parse(event.startDate), timeOf(stored.startDate)])) {
        for (const handle of await listLibraryEvents(stored.calendarId, reachAround(near))) {
            if (handle.id !== event.id) continue;
            const record = occurrenceOf(handle, stored.calendarId, zone);
            const isSame = event.recurring
                ? originalStartOf(record) === originalStartOf(event)
                : !record.recurring;
            if (isSame) return { handle, record, first: spanOfLibrary(stored, zone) };
        }
    }
    return null;
}
