import type { EventRecord, Guest, Reply } from '@/types/Calendar';
import type { Row } from './provider';

const ACCESS_OWNER = 700;
const REPLIES: Record<string, Reply | undefined> = { 1: 'yes', 2: 'no', 3: 'none', 4: 'maybe' };

/** Both a calendar and its events have these. */
export const OWNER_COLUMNS = ['ownerAccount', 'account_name', 'calendar_access_level'] as const;
export const INVITATION_COLUMNS = [
    ...OWNER_COLUMNS,
    'organizer',
    'isOrganizer',
    'selfAttendeeStatus',
] as const;
export const ATTENDEE_COLUMNS = ['event_id', 'attendeeName', 'attendeeEmail', 'attendeeStatus'] as const;

type Owner = Row<(typeof OWNER_COLUMNS)[number]>;
export type Attendee = Row<(typeof ATTENDEE_COLUMNS)[number]>;

const sameAddress = (a: string | null, b: string | null) =>
    Boolean(a) && a?.toLowerCase() === b?.toLowerCase();

/** Google gives the user's further calendars, and shared ones, an address that is no person's. */
const isPerson = (address: string | null) =>
    address?.includes('@') && !address.endsWith('calendar.google.com');

export function isColleagues({ ownerAccount, account_name, calendar_access_level }: Owner): boolean {
    if (Number(calendar_access_level) >= ACCESS_OWNER || sameAddress(ownerAccount, account_name))
        return false;
    return Boolean(isPerson(ownerAccount) && isPerson(account_name));
}

const isMe = (address: string | null, owner: Owner) =>
    sameAddress(address, owner.account_name) ||
    (sameAddress(address, owner.ownerAccount) && !isColleagues(owner));

export const guestsOf = (attendees: Attendee[], owner: Owner): Guest[] =>
    attendees.map(({ attendeeName, attendeeEmail, attendeeStatus }) => ({
        name: attendeeName || null,
        email: attendeeEmail || null,
        reply: REPLIES[String(attendeeStatus)] ?? 'none',
        isMe: isMe(attendeeEmail, owner),
    }));

export interface Invitation {
    /** Empty for an event without guests. */
    shown: Pick<EventRecord, 'organizer' | 'reply'>;
    /** Neither the user nor the calendar's owner organises it. */
    fromOthers: boolean;
}

export function invitationOf(
    row: Row<(typeof INVITATION_COLUMNS)[number]>,
    attendees: Attendee[],
): Invitation {
    const { organizer, ownerAccount, isOrganizer, selfAttendeeStatus } = row;
    const byOwner = !organizer || isOrganizer === '1' || sameAddress(organizer, ownerAccount);
    const byMe = byOwner ? !isColleagues(row) : isMe(organizer, row);
    const fromOthers = !byOwner && !byMe;
    const reply = byOwner ? undefined : REPLIES[String(selfAttendeeStatus)];
    // Many calendars list their owner as an attendee of every event, and an invitation may list the user alone.
    const hasGuests = fromOthers
        ? reply !== undefined || attendees.length > 0
        : attendees.some(({ attendeeEmail }) => !sameAddress(attendeeEmail, ownerAccount));
    if (!hasGuests) return { shown: {}, fromOthers: false };

    const name = attendees.find(({ attendeeEmail }) => sameAddress(attendeeEmail, organizer))?.attendeeName;
    return {
        shown: {
            organizer: { name: name || null, email: organizer || null, isMe: byMe },
            ...(reply && { reply }),
        },
        fromOthers,
    };
}
