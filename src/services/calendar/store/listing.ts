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

/** All calendars are asked for at once. Only if that fails is each asked by itself, so a faulty one costs only itself. */
export async function listEvents(
    backend: CalendarBackend,
    calendarIds: string[],
    range: TimeRange,
    zone: Zone,
): Promise<Listing> {
    const list = (ids: string[]) =>
        backend.list(ids, range, zone).catch(async (error: unknown) => {
            if ((await backend.getPermission()) !== 'granted') throw error;
            return null;
        });
    const whole = calendarIds.length > 1 && (await list(calendarIds));
    if (whole) return listingOf([whole], []);

    const parts: Listed[] = [];
    const failedCalendarIds: string[] = [];
    for (const id of calendarIds) {
        const part = await list([id]);
        if (part) parts.push(part);
        else failedCalendarIds.push(id);
    }
    return listingOf(parts, failedCalendarIds);
}
