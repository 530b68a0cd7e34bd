import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import type { Alarm, CalendarRef } from '@/types/Calendar';
import { calendarOf, statusOf, type StoredDetails } from '../records';

// Each property of the library's objects is a call into native code, so each is read once.

export const timeOf = (date: string | Date): number =>
    typeof date === 'string' ? Date.parse(date) : date.getTime();

export const calendarRefOf = ({ id, title, color, allowsModifications, source }: ExpoCalendar): CalendarRef =>
    calendarOf({ id, title, color, writable: allowsModifications, source: source?.name });

export function detailsOf(event: ExpoCalendarEvent, calendarId: string, alarms: Alarm[]): StoredDetails {
    return {
        calendarId,
        title: event.title ?? '',
        location: event.location || null,
        notes: event.notes || null,
        alarms,
        url: event.url || null,
        status: statusOf(event.status),
    };
}
