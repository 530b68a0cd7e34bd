import { DAY, HOUR, MINUTE } from '@/Limits';
import type { PlainDate } from '@/types/Calendar';
import type { Formats } from '../time/formats';
import { daysBetween } from '../time/plainDate';
import type { Zone } from '../time/zone';

/** Where and when the words are read. */
export interface Viewpoint {
    now: number;
    zone: Zone;
    formats: Formats;
}

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "a, b and c". Hermes has no Intl.ListFormat. */
export const listed = (items: string[]): string =>
    items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** A length of time to the minute: "45 min", "2 hours", "1 h 30 min", "3 days 4 h". */
export function lengthWords(length: number): string {
    const rounded = Math.round(length / MINUTE) * MINUTE;
    const days = Math.floor(rounded / DAY);
    const hours = Math.floor((rounded % DAY) / HOUR);
    const minutes = (rounded % HOUR) / MINUTE;
    if (hours && !days && !minutes) return counted(hours, 'hour');
    const parts = [days && counted(days, 'day'), hours && `${hours} h`, minutes && `${minutes} min`];
    return parts.filter(Boolean).join(' ') || '0 min';
}

/** A date with its weekday, and with its year when that is not this one. */
export function dateWords(date: PlainDate, { now, zone, formats }: Viewpoint): string {
    const thisYear = date.slice(0, 4) === zone.dateOf(now).slice(0, 4);
    return formats.date(date, thisYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'];

/** As dateWords, but the three nearest days go by name. */
export const dayWords = (date: PlainDate, viewpoint: Viewpoint): string =>
    NEAR_DAYS[daysBetween(viewpoint.zone.dateOf(viewpoint.now), date) + 1] ?? dateWords(date, viewpoint);
