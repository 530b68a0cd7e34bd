import { cardLimits, DAY } from '@/Limits';
import { UNSET_CALENDAR_COLOR } from '@/Tokens';
import type { CalendarRef, EventRecord, TimeRange } from '@/types/Calendar';
import { meetingOf, type Meeting } from './invitation/meeting';
import { placesOf, type Place } from './invitation/places';
import { rangeOf, titleOf } from './time/occurrence';
import type { Viewpoint } from './words/phrases';
import { reminderTimes, reminderWords } from './words/reminderWords';
import { repeatWords, type RepeatWords } from './words/repeatWords';
import { shortened } from './words/text';
import { daysOf, durationWords, liveStatus, whenWords, type LiveStatus } from './words/timeWords';

export interface RulerFacts {
    range: TimeRange;
    now: number;
    reminders: number[];
    duration: string;
    labels: { now: string; start: string; end: string };
}

/** All that the card says about an event, but for its notes and its neighbours. */
export interface EventFacts {
    title: string;
    color: string;
    calendarName: string;
    mark: string | null;
    readOnly: boolean;
    when: string[];
    live: LiveStatus | null;
    ruler: RulerFacts;
    meeting: Meeting | null;
    places: Place[];
    repeat: RepeatWords | null;
    reminders: string[];
}

const MARKS = { confirmed: null, tentative: 'Tentative', cancelled: 'Cancelled' } as const;
const CALENDAR_NAME_LENGTH = 120;

const calendarOf = (event: EventRecord, calendars: CalendarRef[]): CalendarRef | undefined =>
    calendars.find(({ id }) => id === event.calendarId);

export const colorOf = (event: EventRecord, calendars: CalendarRef[]): string =>
    calendarOf(event, calendars)?.color ?? UNSET_CALENDAR_COLOR;

function rulerFacts(event: EventRecord, { now, zone, formats }: Viewpoint): RulerFacts {
    const range = rangeOf(event, zone);
    const { first, last } = daysOf(range, zone);
    const [start, end] =
        event.allDay || range.end - range.start > DAY
            ? [formats.date(first, 'dayMonth'), first === last ? '' : formats.date(last, 'dayMonth')]
            : [formats.time(range.start), range.start === range.end ? '' : formats.time(range.end)];
    return {
        range,
        now,
        reminders: reminderTimes(event, zone),
        duration: durationWords(event, zone),
        labels: { now: 'Now', start, end },
    };
}

export function factsOf(
    event: EventRecord,
    calendars: CalendarRef[],
    weekStart: number,
    viewpoint: Viewpoint,
): EventFacts {
    const calendar = calendarOf(event, calendars);
    const meeting = meetingOf(event);
    return {
        title: shortened(titleOf(event), cardLimits.titleLength),
        color: colorOf(event, calendars),
        calendarName: shortened(calendar?.title ?? '', CALENDAR_NAME_LENGTH),
        mark: MARKS[event.status],
        readOnly: !calendar?.writable,
        when: whenWords(event, viewpoint),
        live: liveStatus(event, viewpoint),
        ruler: rulerFacts(event, viewpoint),
        meeting,
        places: placesOf(event, meeting),
        repeat: repeatWords(event, weekStart, viewpoint),
        reminders: reminderWords(event, viewpoint),
    };
}
