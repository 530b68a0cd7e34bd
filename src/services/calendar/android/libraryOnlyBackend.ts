import {
    AlarmMethod,
    EntityTypes,
    ExpoCalendar,
    ExpoCalendarEvent,
    getCalendars,
    listEvents,
} from 'expo-calendar';
import { Linking } from 'react-native';
import { unreadableRule } from '@/events/repeat/rule';
import { startOf } from '@/events/time/occurrence';
import type { Zone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import type { EventRecord, TimeRange } from '@/types/Calendar';
import { messages } from '../messages';
import { recordOf } from '../records';
import { noWrites, type CalendarBackend, type Listed } from '../store/CalendarBackend';
import { calendarRefOf, detailsOf, phoneAccess, timeOf } from '../system/library';
import { groupInSlices, listedOf } from '../system/slices';
import { refuse } from '../writeRules';
import { usableCalendars } from './calendars';
import { withLinkInNotes } from './links';
import { alarmOfReminder, remindersOf } from './reminders';

function occurrenceOf(event: ExpoCalendarEvent): EventRecord {
    const alarms = event.alarms.map(({ relativeOffset = 0 }) => alarmOfReminder(-relativeOffset));
    const span = { start: timeOf(event.startDate), end: timeOf(event.endDate), allDay: event.allDay };
    // The library drops a rule's weekdays without a trace, so no rule that it gives can be trusted.
    const recurrence = event.recurrenceRule ? unreadableRule : null;
    const recurring = Boolean(recurrence ?? event.originalId);
    const details = { ...detailsOf(event, alarms), timeZone: event.timeZone || undefined };
    return recordOf(event.id, details, span, { recurrence, recurring });
}

async function list(calendarIds: string[], range: TimeRange, zone: Zone): Promise<Listed> {
    // Not calendar.listEvents, which reports no reminders.
    const events = await listEvents(calendarIds, new Date(range.start - DAY), new Date(range.end + DAY));
    return listedOf(await groupInSlices(events, ({ id }) => id), async () => () => occurrenceOf, range, zone);
}

/** Android in a build without the bridge. The library's updates and deletes can wipe a series, so there are none. */
export const libraryOnlyBackend: CalendarBackend = {
    ...phoneAccess(null),
    keepsWeekStart: true,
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
    async find(event, zone) {
        const start = startOf(event, zone);
        const { events } = await list([event.calendarId], { start, end: start + 1 }, zone);
        const record = events.find(({ id, startDate }) => id === event.id && startDate === event.startDate);
        // By its id, the calendar app would show the first occurrence of a series.
        const open = () => Linking.openURL(`content://com.android.calendar/time/${start}`);
        return record ? { record, guests: async () => [], open, ...noWrites(messages.noBridge) } : null;
    },
    async create({ details, span, series }, zone) {
        if (series) refuse(messages.noBridge);
        const timeZone = span.allDay ? 'UTC' : zone.name;
        const calendar = await ExpoCalendar.get(details.calendarId);
        await calendar.createEvent({
            title: details.title,
            location: details.location,
            notes: withLinkInNotes(details).notes ?? undefined,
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
};
