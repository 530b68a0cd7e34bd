import type { Guest, Person, Reply } from '@/types/Calendar';
import { shortened } from './text';

const NAME_LENGTH = 80;
const REPLIES: Reply[] = ['yes', 'maybe', 'no', 'none'];
const COUNT_WORDS = { yes: 'yes', maybe: 'maybe', no: 'no', none: 'waiting' };

/** On a colleague's calendar, the person who counts as the user is the colleague. */
export const personWords = ({ name, email, isMe }: Person, colleague: boolean): string =>
    isMe && !colleague ? 'You' : shortened(name?.trim() || email || 'Unnamed guest', NAME_LENGTH);

export function organizerWords(organizer: Person, colleague: boolean): string {
    if (organizer.isMe && !colleague) return 'invited by you';
    return organizer.name?.trim() || organizer.email ? `invited by ${personWords(organizer, true)}` : '';
}

export const replyWords = (reply: Reply): string => (reply === 'none' ? 'Not answered' : `Said ${reply}`);

/** The reply of the calendar's owner. */
export function ownReplyWords(reply: Reply, colleague: boolean): string {
    const who = colleague ? 'They' : 'You';
    return reply === 'none' ? `${who} have not answered` : `${who} said ${reply}`;
}

/** "5 yes · 1 no · 2 waiting". */
export function replyCountWords(guests: Guest[]): string {
    const counts = { yes: 0, maybe: 0, no: 0, none: 0 };
    for (const { reply } of guests) counts[reply]++;
    return REPLIES.flatMap((reply) => (counts[reply] ? `${counts[reply]} ${COUNT_WORDS[reply]}` : [])).join(
        ' · ',
    );
}

export function isOrganizer(guest: Person, organizer: Person | undefined): boolean {
    if (!organizer) return false;
    if (guest.email && organizer.email) return guest.email.toLowerCase() === organizer.email.toLowerCase();
    return (guest.isMe && organizer.isMe) || (!!guest.name && guest.name === organizer.name);
}

/** The organiser, the user, and then the others by reply, each group in the invitation's own order. */
export function inListOrder(guests: Guest[], organizer: Person | undefined): Guest[] {
    const groups: Guest[][] = [[], [], ...REPLIES.map(() => [])];
    for (const guest of guests)
        groups[isOrganizer(guest, organizer) ? 0 : guest.isMe ? 1 : 2 + REPLIES.indexOf(guest.reply)].push(
            guest,
        );
    return groups.flat();
}
