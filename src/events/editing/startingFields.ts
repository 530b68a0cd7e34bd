import { HOUR } from '@/Limits';
import type { EventFields, EventRecord } from '@/types/Calendar';
import { titleOf } from '../time/occurrence';
import { alarmBefore } from './draftReminders';
import { instantDates } from './draftTimes';

export const blankFields = (start: number, calendarId: string, reminder: number | null): EventFields => ({
    calendarId,
    title: '',
    ...instantDates({ start, end: start + HOUR }),
    allDay: false,
    location: null,
    notes: null,
    recurrence: null,
    alarms: reminder === null ? [] : [alarmBefore(reminder)],
});

export function copiedFields(event: EventRecord, calendarId: string): EventFields {
    const { startDate, endDate, allDay, location, notes } = event;
    // The place of a location reminder cannot be copied, so the form must not promise it.
    const alarms = event.alarms.filter(({ trigger }) => trigger !== 'location');
    const title = `${titleOf(event)} (copy)`;
    return { calendarId, title, startDate, endDate, allDay, location, notes, recurrence: null, alarms };
}
