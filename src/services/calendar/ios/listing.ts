import type { ExpoCalendarEvent } from 'expo-calendar';
import type { Zone } from '@/events/time/zone';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import type { Listed } from '../store/CalendarBackend';
import type { IosBridge } from '../system/bridge';
import { groupInSlices, listedOf } from '../system/slices';
import { listLibraryEvents, occurrenceReader, type Description } from './events';
import { replyOf } from './guests';

export async function list(
    bridge: IosBridge | null,
    calendarIds: string[],
    range: TimeRange,
    zone: Zone,
): Promise<Listed> {
    const byId = new Map<string, ExpoCalendarEvent[]>();
    for (const calendarId of calendarIds)
        await groupInSlices(await listLibraryEvents(calendarId, range), ({ id }) => id, byId);

    // A reply takes a call, so it is asked once for a series and once for each detached occurrence.
    const invitations = new Map<string, { handle: ExpoCalendarEvent; records: EventRecord[] }>();
    const readerOf = (id: string, described: Description) => {
        const read = occurrenceReader(id, described, zone);
        return (handle: ExpoCalendarEvent) => {
            const record = read(handle);
            if (record.organizer?.isMe !== false) return record;
            const key = `${id}@${record.originalStart}`;
            if (!invitations.has(key)) invitations.set(key, { handle, records: [] });
            invitations.get(key)?.records.push(record);
            return record;
        };
    };
    const readersFor = async (ids: string[]) => {
        const described = await bridge?.describe(ids);
        return (id: string) => readerOf(id, described?.[id]);
    };
    const listed = await listedOf(byId, readersFor, range, zone);
    for (const { handle, records } of invitations.values()) {
        // Guests that cannot be read cost only the mark of the reply.
        const reply = await replyOf(handle).catch(() => undefined);
        if (reply) for (const record of records) record.reply = reply;
    }
    return listed;
}
