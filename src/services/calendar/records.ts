import { datesOf, isReadable, type Span } from '@/events/repeat/span';
import { UNSET_CALENDAR_COLOR } from '@/Tokens';
import type { CalendarRef, EventRecord } from '@/types/Calendar';
import type { SavedStart } from '@/types/CalendarStore';
import type { Details } from './writeRules';

type Missing = null | undefined;

export type StoredDetails = Details &
    Pick<EventRecord, 'url' | 'status' | 'organizer' | 'reply' | 'timeZone'>;
export type Repeat = Pick<EventRecord, 'recurrence' | 'recurring' | 'originalStart'>;

export const noRepeat: Repeat = { recurrence: null, recurring: false };

export function recordOf(id: string, details: StoredDetails, span: Span, repeat: Repeat): EventRecord {
    if (!isReadable(span)) throw new RangeError('The dates of an event cannot be read');
    const dates = datesOf(span);
    const record = { id, ...details, ...dates, instanceStart: dates.startDate, ...repeat };
    if (span.allDay) delete record.timeZone;
    return record;
}

export function savedStartOf(span: Span): SavedStart {
    const { startDate, allDay } = datesOf(span);
    return { startDate, allDay };
}

/** A phone may leave out a calendar's title, colour or account, and iOS can give a colour out of range. */
export function calendarOf(
    given: Pick<CalendarRef, 'id' | 'writable'> & Record<'title' | 'color' | 'source', string | Missing>,
): CalendarRef {
    return {
        id: given.id,
        title: given.title || given.source || 'Calendar',
        color: given.color && /^#[0-9a-f]{6}$/i.test(given.color) ? given.color : UNSET_CALENDAR_COLOR,
        writable: given.writable,
        source: given.source ?? '',
    };
}

/** The two phones spell "cancelled" differently. */
export function statusOf(status: string | Missing): EventRecord['status'] {
    if (status === 'tentative') return status;
    return status?.startsWith('cancel') ? 'cancelled' : 'confirmed';
}
