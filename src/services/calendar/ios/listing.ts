import type { ExpoCalendarEvent } from 'expo-calendar';
import type { Zone } from '@/events/time/zone';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import type { Listed } from '../store/CalendarBackend';
import type { IosBridge } from '../system/bridge';
import { groupInSlices, listedOf } from '../system/slices';
import { listLibraryEvents, occurrenceReader } from './events';
import { replyOf } from './guests';

export async function list(
    bridge: IosBridge | null,
    calendarIds: string[],
    range: TimeRange,
    zone: Zone,
): Promise<Listed> {
    const lists: ExpoCalendarEvent[][] = [];
    for (const calendarId of calendarIds) lists.push(await listLibraryEvents(calendarId, range));
    const byId = await groupInSlices(lists.flat(), ({ id }) => id);
    const described = byId.size > 0 ? await bridge?.describe([...byId.keys()]) : undefined;

    // A reply takes a call, so it is asked once for a series and once for each detached occurrence.
    const invitations = new Map<string, { handle: ExpoCalendarEvent; records: EventRecord[] }>();
    const readerOf = (id: string) => {
        const read = occurrenceReader(id, described?.[id], zone);
        return (handle: ExpoCalendarEvent) => {
            const record = read(handle);
            if (record.organizer?.isMe !== false) return record;
            const key = `${id}@${record.originalStart}`;
            if (!invitations.has(key)) invitations.set(key, { handle, records: [] });
            invitations.get(key)?.records.push(record);
            return record;
        };
    };
    const listed = await listedOf(byId, readerOf, range, zone);
    for (const { handle, records } of invitations.values()) {
        const reply = await replyOf(handle);
        if (reply) for (const record of records) record.reply = reply;
    }
    return listed;
}
