import {
    getCalendarPermissions,
    requestCalendarPermissions,
    type ExpoCalendar,
    type ExpoCalendarEvent,
} from 'expo-calendar';
import type { Alarm, CalendarRef } from '@/types/Calendar';
import { calendarOf, statusOf, type StoredDetails } from '../records';
import type { CalendarBackend } from '../store/CalendarBackend';
import type { Bridge } from './bridge';

/** The part of a backend that is the same on both phones. */
export const phoneAccess = (
    bridge: Bridge | null,
): Pick<CalendarBackend, 'getPermission' | 'request' | 'watch'> => ({
    getPermission: async () => (await getCalendarPermissions()).status,
    request: async () => (await requestCalendarPermissions()).status,
    watch(onChange) {
        const subscription = bridge?.addListener('onChange', onChange);
        return () => subscription?.remove();
    },
});

// Each property of the library's objects is a call into native code, so each is read once.

export const timeOf = (date: string | Date): number =>
    typeof date === 'string' ? Date.parse(date) : date.getTime();

export const calendarRefOf = ({ id, title, color, allowsModifications, source }: ExpoCalendar): CalendarRef =>
    calendarOf({ id, title, color, writable: allowsModifications, source: source?.name });

export function detailsOf(event: ExpoCalendarEvent, alarms: Alarm[]): StoredDetails {
    return {
        calendarId: event.calendarId,
        title: event.title ?? '',
        location: event.location || null,
        notes: event.notes || null,
        alarms,
        url: event.url || null,
        status: statusOf(event.status),
    };
}
