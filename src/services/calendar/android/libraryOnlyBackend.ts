import {
    AlarmMethod,
    EntityTypes,
    ExpoCalendar,
    ExpoCalendarEvent,
    getCalendars,
    listEvents,
} from 'expo-calendar';
import { openEventInCalendarAsync } from 'expo-calendar/legacy';
import { unreadableRule } from '@/events/repeat/rule';
import { spanOf } from '@/events/repeat/span';
import { DAY } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { messages } from '../messages';
import { recordOf } from '../records';
import { untouchable, type CalendarBackend } from '../store/CalendarBackend';
import { calendarRefOf, detailsOf, phoneAccess, timeOf } from '../system/library';
import { refuse } from '../writeRules';
import { usableCalendars } from './calendars';
import { alarmOfReminder, remindersOf } from './reminders';

async function list(calendarId: string, { start, end }: TimeRange): Promise<EventRecord[]> {
    // Not calendar.listEvents, which reports no reminders.
    const events = await listEvents([calendarId], new Date(start - DAY), new Date(end + DAY));
    return events.map((event) => {
        const alarms = event.alarms.map(({ relativeOffset = 0 }) => alarmOfReminder(-relativeOffset));
        const span = { start: timeOf(event.startDate), end: timeOf(event.endDate), allDay: event.allDay };
        // The library drops a rule's weekdays without a trace, so no rule that it gives can be trusted.
        const recurrence = event.recurrenceRule ? unreadableRule : null;
        const recurring = Boolean(recurrence ?? event.originalId);
        return recordOf(event.id, detailsOf(event, calendarId, alarms), span, { recurrence, recurring });
    });
}

/** Android in a build without the bridge. The library's updates and deletes can wipe a series, so there are none. */
export const libraryOnlyBackend: CalendarBackend = {
    ...phoneAccess(null),
    calendars: async () =>
        usableCalendars(
            (await getCalendars(EntityTypes.EVENT)).map((calendar) => ({
                calendar: calendarRefOf(calendar),
                visible: calendar.isVisible === true,
                synced: calendar.isSynced === true,
                primary: calendar.isPrimary === true,
            })),
        ),
    list,
    async find(event) {
        const nearby = await list(event.calendarId, spanOf(event));
        const record = nearby.find(({ id, startDate }) => id === event.id && startDate === event.startDate);
        return record ? untouchable(record, messages.noBridge) : null;
    },
    async create({ details, span, series }, zone) {
        if (series) refuse(messages.noBridge);
        const timeZone = span.allDay ? 'UTC' : zone.name;
        const calendar = await ExpoCalendar.get(details.calendarId);
        await calendar.createEvent({
            title: details.title,
            location: details.location,
            notes: details.notes ?? undefined,
            startDate: new Date(span.start),
            endDate: new Date(span.end),
            allDay: span.allDay,
            timeZone,
            endTimeZone: timeZone,
            alarms: remindersOf(details.alarms).map(({ minutes }) => ({
                relativeOffset: 0 - minutes,
                method: AlarmMethod.ALERT,
            })),
        });
    },
    discard: async ({ id }) => (await ExpoCalendarEvent.get(id)).delete(),
    // The object API would first parse the rule, and throws on some.
    viewer:
        async ({ id }) =>
        () =>
            openEventInCalendarAsync({ id }),
};
