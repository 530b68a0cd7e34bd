import type { ExpoCalendarEvent } from 'expo-calendar';
import type { Guest, Person, Reply } from '@/types/Calendar';
import { mapInSlices, RECORDS_IN_SLICE } from '../system/slices';

const REPLIES: Record<string, Reply | undefined> = { accepted: 'yes', declined: 'no', tentative: 'maybe' };

/** EventKit gives a link in place of an address, and for some accounts it is no mailto: link. */
export function personOf({
    name,
    url,
    isCurrentUser,
}: {
    name?: string;
    url?: string;
    isCurrentUser?: boolean;
}): Person {
    const email = url?.toLowerCase().startsWith('mailto:') ? url.slice('mailto:'.length) : null;
    return { name: name || null, email, isMe: isCurrentUser === true };
}

export async function guestsOf(event: ExpoCalendarEvent): Promise<Guest[]> {
    return mapInSlices(await event.getAttendees(), RECORDS_IN_SLICE, (attendee) => ({
        ...personOf(attendee),
        reply: REPLIES[attendee.status] ?? 'none',
    }));
}

export async function replyOf(event: ExpoCalendarEvent): Promise<Reply | undefined> {
    const me = (await event.getAttendees()).find(({ isCurrentUser }) => isCurrentUser);
    return me && (REPLIES[me.status] ?? 'none');
}
