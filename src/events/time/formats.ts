import { MINUTE } from '@/Limits';
import type { PlainDate } from '@/types/Calendar';
import { wallOfDate } from './plainDate';
import type { Zone } from './zone';

const dateStyles = {
    day: { day: 'numeric' },
    weekday: { weekday: 'short' },
    dayMonth: { day: 'numeric', month: 'short' },
    dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
    weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
    weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

export interface Formats {
    uses24HourClock: boolean;
    /** The clock time of an instant: "15:30" or "3:30 PM". */
    time(time: number): string;
    /** The same, for minutes after midnight. */
    clock(minutes: number): string;
    date(date: PlainDate, style: DateStyle): string;
}

function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
    const known = new Map<Key, Value>();
    return (key) => {
        if (!known.has(key)) known.set(key, compute(key));
        return known.get(key) as Value;
    };
}

/** Formatters and their results are kept, because Intl is slow on a phone. */
export function createFormats(locale: string, uses24HourClock: boolean, zone: Zone): Formats {
    const formatter = (options: Intl.DateTimeFormatOptions) =>
        new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });

    // hourCycle, because iOS turns hour12 into "24:00" or "0:30 PM".
    const clockFormatter = formatter(
        uses24HourClock
            ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
            : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
    );
    // "PM" stays on the line of its time, whichever space the engine puts before it.
    const clock = remembered((minutes: number) =>
        clockFormatter.format(minutes * MINUTE).replace(/\s/g, '\u00a0'),
    );
    const datesIn = remembered((style: DateStyle) => {
        const dateFormatter = formatter(dateStyles[style]);
        return remembered((date: PlainDate) => dateFormatter.format(wallOfDate(date)));
    });

    return {
        uses24HourClock,
        clock,
        time: (time) => clock(zone.minutesOf(time)),
        date: (date, style) => datesIn(style)(date),
    };
}
