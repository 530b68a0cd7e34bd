/** A day on the wall calendar, as YYYY-MM-DD. */
export type PlainDate = string;

/** Epoch milliseconds; the end is exclusive. */
export interface TimeRange {
    start: number;
    end: number;
}

export interface CalendarRef {
    id: string;
    title: string;
    /** Always #RRGGBB. */
    color: string;
    writable: boolean;
    source: string;
    /** Somebody else's calendar: the replies on it are theirs, not the user's. */
    colleague?: boolean;
    /** The phone does not sync it, so it shows no events. */
    syncOff?: boolean;
}

/** 'none' is not answered yet. */
export type Reply = 'yes' | 'no' | 'maybe' | 'none';

export interface Person {
    name: string | null;
    email: string | null;
    isMe: boolean;
}

export interface Guest extends Person {
    reply: Reply;
}

export type Frequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

export interface RecurrenceRule {
    frequency: Frequency;
    interval: number;
    /** Sunday is 0. Null repeats on the start's weekday. */
    daysOfWeek: number[] | null;
    /** The last day on which an occurrence may start. */
    endDate: PlainDate | null;
    occurrence: number | null;
    /**
     * Set when the fields above do not say it all, so the editor must leave the rule alone. It holds the RRULE
     * value (FREQ=MONTHLY;BYDAY=2TU), or '' when the rule is unreadable or is more than one RRULE.
     */
    foreign?: string;
    /** The user's first weekday, which decides the days that fall together every other week. Never read back. */
    weekStart?: number;
}

/** An event's dates as numbers. All-day ones run from UTC midnight to UTC midnight, the end excluded. */
interface StoredSpan extends TimeRange {
    allDay: boolean;
}

/** A series as the calendar holds it. */
export interface StoredRepeat {
    first: StoredSpan;
    /** An RRULE value. */
    rule: string;
    zoneName: string;
    /** The occurrences that were changed by themselves or deleted (no span), by the start that they stand for. */
    exceptions: { original: number; span: StoredSpan | null }[];
}

export interface Alarm {
    /** Negative is before the start. An all-day event starts at local midnight. */
    relativeOffsetMinutes: number;
    /** A fixed-time reminder, as an ISO instant. The offset then means nothing. */
    absoluteDate?: string;
    /** A reminder with no time of its own. The offset then means nothing. */
    trigger?: 'systemDefault' | 'location';
}

/** What the editor can write. */
export interface EventFields {
    calendarId: string;
    /** Empty for an untitled event. */
    title: string;
    /** An ISO instant in UTC, or a PlainDate for an all-day event. */
    startDate: string;
    /** As startDate. An all-day event includes its last day. */
    endDate: string;
    allDay: boolean;
    location: string | null;
    notes: string | null;
    recurrence: RecurrenceRule | null;
    alarms: Alarm[];
}

/** One occurrence. Its dates are its own, not those of the first in its series. */
export interface EventRecord extends EventFields {
    /** Shared by all occurrences of a series. */
    id: string;
    instanceStart: string;
    /** For an occurrence that was changed by itself: the startDate that its series had given it. */
    originalStart?: string;
    /** Also true for an occurrence that was changed by itself and has no rule of its own. */
    recurring: boolean;
    url: string | null;
    status: 'confirmed' | 'tentative' | 'cancelled';
    /** Only on an event with guests. */
    organizer?: Person;
    /** Only on somebody else's invitation. */
    reply?: Reply;
    /** The zone that a timed event was written in: an IANA id, or an offset such as GMT+05:30. */
    timeZone?: string;
}
