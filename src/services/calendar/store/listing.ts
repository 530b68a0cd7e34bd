import type { Zone } from '@/events/time/zone';
import { storeLimits } from '@/Limits';
import type { TimeRange } from '@/types/Calendar';
import type { Listing } from '@/types/CalendarStore';
import type { CalendarBackend, Listed } from './CalendarBackend';

const leftOut = (count: number, thing: string) =>
    count === 1 ? `1 ${thing} is left out` : `${count} ${thing}s are left out`;

function listingOf(parts: Listed[], failedCalendarIds: string[]): Listing {
    const [unreadable, tooFrequent] = (['unreadable', 'tooFrequent'] as const).map((reason) =>
        parts.reduce((sum, part) => sum + part[reason], 0),
    );
    const sentences = [
        unreadable > 0 && `${leftOut(unreadable, 'unreadable event')}.`,
        tooFrequent > 0 &&
            `${leftOut(tooFrequent, 'repeat')}: over ${storeLimits.occurrences} events in a few weeks.`,
    ];
    return {
        events: parts.length === 1 ? parts[0].events : parts.flatMap(({ events }) => events),
        failedCalendarIds,
        notice: sentences.filter(Boolean).join(' ') || null,
    };
}

/** All calendars are asked for at once. If that fails, each half is, so a faulty one costs only itself and few calls. */
export async function listEvents(
    backend: CalendarBackend,
    calendarIds: string[],
    range: TimeRange,
    zone: Zone,
): Promise<Listing> {
    const parts: Listed[] = [];
    const failedCalendarIds: string[] = [];

    async function list(ids: string[]): Promise<void> {
        try {
            parts.push(await backend.list(ids, range, zone));
        } catch (error) {
            if ((await backend.getPermission()) !== 'granted') throw error;
            if (ids.length === 1) return void failedCalendarIds.push(ids[0]);
            const middle = Math.ceil(ids.length / 2);
            await list(ids.slice(0, middle));
            await list(ids.slice(middle));
        }
    }

    if (calendarIds.length > 0) await list(calendarIds);
    return listingOf(parts, failedCalendarIds);
}
