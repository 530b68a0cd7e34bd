import type { CalendarRef } from '@/types/Calendar';

interface AndroidCalendar {
    calendar: CalendarRef;
    visible: boolean;
    synced: boolean;
    primary: boolean;
}

/**
 * Android raises no reminder in a calendar that is switched off in the phone's calendar app, so that one is left
 * out. It lists no event of one whose sync is off, so an event saved there would seem lost.
 */
export function usableCalendars(all: AndroidCalendar[]): { calendars: CalendarRef[]; preferredId?: string } {
    const shown = all.filter(({ visible }) => visible);
    return {
        calendars: shown.map(({ calendar, synced }) => ({
            ...calendar,
            ...(!synced && { writable: false, syncOff: true }),
        })),
        preferredId: shown.find(({ calendar, synced, primary }) => calendar.writable && synced && primary)
            ?.calendar.id,
    };
}
