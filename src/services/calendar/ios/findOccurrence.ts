import type { ExpoCalendarEvent } from 'expo-calendar';
import { getEventAsync, type Event } from 'expo-calendar/legacy';
import type { Series } from '@/events/repeat/series';
import { originalStartOf } from '@/events/repeat/timingEdit';
import type { Zone } from '@/events/time/zone';
import type { EventRecord } from '@/types/Calendar';
import { reachAround } from '../store/locate';
import type { IosBridge } from '../system/bridge';
import { timeOf } from '../system/library';
import { listLibraryEvents, occurrenceReader, seriesOf, spanOfLibrary, type Description } from './events';
import { replyOf } from './guests';

export interface Found {
    handle: ExpoCalendarEvent;
    record: EventRecord;
    described: Description;
    /** Null for a single event and for a detached occurrence. */
    series: Series | null;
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
export async function findOccurrence(
    bridge: IosBridge | null,
    event: EventRecord,
    zone: Zone,
): Promise<Found | null> {
    // First, because the legacy module's first call may reset EventKit, which spoils the objects listed before.
    const stored = await firstOccurrence(event.id);
    if (!stored) return null;
    const described = (await bridge?.describe([event.id]))?.[event.id];
    const read = occurrenceReader(event.id, described, zone);

    // Where it was last seen, and else where the item with its id is now.
    for (const near of new Set([Date.parse(event.startDate), timeOf(stored.startDate)])) {
        for (const handle of await listLibraryEvents(stored.calendarId, reachAround(near))) {
            if (handle.id !== event.id) continue;
            const record = read(handle);
            const isSame = event.recurring
                ? originalStartOf(record) === originalStartOf(event)
                : !record.recurring;
            if (!isSame) continue;
            const reply = record.organizer?.isMe === false && (await replyOf(handle));
            const series =
                record.recurrence && seriesOf(handle, spanOfLibrary(stored, zone), described, zone);
            return { handle, record: reply ? { ...record, reply } : record, described, series };
        }
    }
    return null;
}

/** The occurrence through which a whole series is changed without a split. Null if it was deleted or detached. */
export async function startOfSeries({ record, series }: Found): Promise<ExpoCalendarEvent | null> {
    const first = series && (await firstOccurrence(record.id));
    if (!first) return null;
    const start = timeOf(first.startDate);
    const nearby = await listLibraryEvents(record.calendarId, reachAround(start));
    return (
        nearby.find(
            (other) => other.id === record.id && !other.isDetached && timeOf(other.startDate) === start,
        ) ?? null
    );
}
