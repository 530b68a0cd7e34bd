import { HOUR, MINUTE } from '@/Limits';
import type { Alarm, EventFields, EventRecord } from '@/types/Calendar';
import { startOf, titleOf } from '../time/occurrence';
import type { Zone } from '../time/zone';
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

/** A reminder at a fixed time becomes one at the same distance, so that it moves with the copy. */
const movable = (alarm: Alarm, start: number): Alarm =>
    alarm.absoluteDate ? alarmBefore(Math.round((start - Date.parse(alarm.absoluteDate)) / MINUTE)) : alarm;

export function copiedFields(event: EventRecord, calendarId: string, zone: Zone): EventFields {
    const { startDate, endDate, allDay, location, notes } = event;
    // The place of a location reminder cannot be copied, so the form must not promise it.
    const alarms = event.alarms
        .filter(({ trigger }) => trigger !== 'location')
        .map((alarm) => movable(alarm, startOf(event, zone)));
    const title = `${titleOf(event)} (copy)`;
    return { calendarId, title, startDate, endDate, allDay, location, notes, recurrence: null, alarms };
}
