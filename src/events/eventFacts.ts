import { cardLimits } from '@/Limits';
import { UNSET_CALENDAR_COLOR } from '@/Tokens';
import type { CalendarRef, EventRecord, PlainDate, Reply } from '@/types/Calendar';
import type { Invitation } from '@/types/Invitation';
import { readInvitation } from './invitation/invitation';
import { isOff, rangeOf, titleOf } from './time/occurrence';
import { ownReplyWords } from './words/guestWords';
import type { Viewpoint } from './words/phrases';
import { reminderWords } from './words/reminderWords';
import { repeatWords, type RepeatWords } from './words/repeatWords';
import { shortened } from './words/text';
import { daysOf, liveStatus, whenWords, type LiveStatus } from './words/timeWords';
import { ownZoneWords } from './words/zoneWords';

/** How an event stands. It is coloured like the reply that means the same. */
export interface Mark {
    words: string;
    like: Reply;
}

/** All that the card says about an event, but for its neighbours and its guests. */
export interface EventFacts extends Invitation {
    title: string;
    color: string;
    calendarName: string;
    colleague: boolean;
    readOnly: boolean;
    marks: Mark[];
    off: boolean;
    when: string[];
    /** Null for an event that spans days. */
    day: PlainDate | null;
    ownZone: string | null;
    live: LiveStatus | null;
    /** Until the call has ended. */
    joinLink: string | null;
    /** An address, while the event is still to come. */
    destination: string | null;
    repeat: RepeatWords | null;
    reminders: string[];
    handOff: string;
}

interface UserContext {
    calendars: CalendarRef[];
    weekStart: number;
    /** The phone's country, which chooses the dial-in. */
    region: string | null;
}

const NAME_LENGTH = 120;

const calendarOf = (event: EventRecord, calendars: CalendarRef[]): CalendarRef | undefined =>
    calendars.find(({ id }) => id === event.calendarId);

export const colorOf = (event: EventRecord, calendars: CalendarRef[]): string =>
    calendarOf(event, calendars)?.color ?? UNSET_CALENDAR_COLOR;

/** The title, for where another event is mentioned. */
export const nameOf = (event: EventRecord): string => shortened(titleOf(event), NAME_LENGTH);

function marksOf({ status, reply }: EventRecord, colleague: boolean): Mark[] {
    if (status === 'cancelled') return [{ words: 'Cancelled', like: 'no' }];
    const marks: Mark[] = reply ? [{ words: ownReplyWords(reply, colleague), like: reply }] : [];
    // Some servers also mark an invitation as tentative for as long as the user has not said yes.
    const isTentative = status === 'tentative' && (reply ?? 'yes') === 'yes';
    return isTentative ? [...marks, { words: 'Tentative', like: 'maybe' }] : marks;
}

export function factsOf(
    event: EventRecord,
    { calendars, weekStart, region }: UserContext,
    viewpoint: Viewpoint,
): EventFacts {
    const calendar = calendarOf(event, calendars);
    const colleague = calendar?.colleague ?? false;
    const invitation = readInvitation(event, region);
    const live = liveStatus(event, viewpoint);
    const { first, last } = daysOf(rangeOf(event, viewpoint.zone), viewpoint.zone);
    const address = invitation.places.flatMap((place) => (place.kind === 'address' ? place.address : []))[0];
    const canReply = !!event.reply && !colleague && !!live && live.stage !== 'over';
    return {
        ...invitation,
        title: shortened(titleOf(event), cardLimits.titleLength),
        color: colorOf(event, calendars),
        calendarName: shortened(calendar?.title ?? '', NAME_LENGTH),
        colleague,
        readOnly: !calendar?.writable,
        marks: marksOf(event, colleague),
        off: isOff(event),
        when: whenWords(event, viewpoint),
        day: first === last ? first : null,
        ownZone: ownZoneWords(event, viewpoint),
        live,
        joinLink: (live && live.stage !== 'over' && invitation.meeting?.href) || null,
        destination: (live?.stage === 'ahead' && address) || null,
        repeat: repeatWords(event, weekStart, viewpoint),
        reminders: reminderWords(event, viewpoint),
        handOff: canReply ? 'Reply in the calendar app' : 'Open in the calendar app',
    };
}
