import type { Formats } from '@/events/time/formats';
import { titleOf } from '@/events/time/occurrence';
import type { Zone } from '@/events/time/zone';
import { replyWords } from '@/events/words/guestWords';
import { DAY } from '@/Limits';
import type { PlainDate, TimeRange } from '@/types/Calendar';
import type { Capsule } from '../layout/capsule';
import type { Entry } from '../layout/schedule';
import type { LabelScene } from './label';

/** "Tue 11 – Wed 12 May", with the month once where it can be, and the year when it is not this one. */
export function rangeHeading(range: TimeRange, now: number, zone: Zone, formats: Formats): string {
    const [first, last] = [zone.dateOf(range.start), zone.dateOf(range.end - 1)];
    const thisYear = zone.dateOf(now).slice(0, 4);
    const needsYear = !first.startsWith(thisYear) || !last.startsWith(thisYear);
    const named = (date: PlainDate, style: 'day' | 'dayMonth' | 'dayMonthYear') =>
        `${formats.date(date, 'weekday')} ${formats.date(date, style)}`.replaceAll(' ', '\u00A0');
    const full = needsYear ? 'dayMonthYear' : 'dayMonth';

    if (first === last) return named(first, full);
    if (first.slice(0, 4) !== last.slice(0, 4)) return `${named(first, full)} – ${named(last, full)}`;
    const dayComesFirst = formats.date(first, 'dayMonth').startsWith(formats.date(first, 'day'));
    const sameMonth = first.slice(0, 7) === last.slice(0, 7);
    const firstStyle = sameMonth && dayComesFirst ? 'day' : 'dayMonth';
    const lastStyle = sameMonth && !dayComesFirst && !needsYear ? 'day' : full;
    return `${named(first, firstStyle)} – ${named(last, lastStyle)}`;
}

/** What follows a title. It names the weekday unless the heading does, and the end if the start is days behind. */
export function whenOf({ event, start, end }: Entry, scene: LabelScene): string {
    const { day, inSight, zone, formats } = scene;
    const weekday = (date: PlainDate) => formats.date(date, 'weekday');
    const onDay = (time: number, words: string, date = zone.dateOf(time)) =>
        date === day ? words : `${weekday(date)} ${words}`;
    const shownFrom = day ? zone.at(day) : inSight.start;

    if (event.allDay) {
        const [first, last] = [zone.dateOf(Math.max(start, shownFrom)), zone.dateOf(end - 1)];
        if (first === day) return 'All day';
        if (first === last) return weekday(first);
        if (end - start <= 7 * DAY) return `${weekday(first)}–${weekday(last)}`;
    } else if (start >= Math.min(shownFrom, inSight.start)) return onDay(start, formats.time(start));
    if (event.allDay || end - shownFrom > 6 * DAY)
        return `until ${formats.date(zone.dateOf(end - 1), 'dayMonth')}`;
    return `until ${onDay(end, formats.time(end))}`;
}

/** What a screen reader calls a capsule. */
export function capsuleName({ overflow, entries, start }: Capsule, formats: Formats): string {
    if (overflow) return `+${entries.length} more events`;
    const { event } = entries[0];
    return `${titleOf(event)}, ${event.allDay ? 'All day' : formats.time(start)}`;
}

/** What its look says to the eye. */
export function capsuleHint({ overflow, entries: [{ event }] }: Capsule): string | undefined {
    if (overflow) return undefined;
    if (event.status === 'cancelled') return 'Cancelled';
    return event.reply && event.reply !== 'yes' ? replyWords(event.reply) : undefined;
}
