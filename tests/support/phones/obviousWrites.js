import * as Calendar from 'expo-calendar/legacy';
import { device } from './nativeModules';

const instant = (date) => new Date(date).toISOString();

function detailsOf({ recurrence, alarms, startDate, endDate, location, notes, ...rest }) {
    return {
        ...rest,
        ...(location !== undefined && { location: location ?? '' }),
        ...(notes !== undefined && { notes: notes ?? '' }),
        ...(startDate && { startDate: instant(startDate) }),
        ...(endDate && { endDate: instant(endDate) }),
        ...(alarms && { alarms: alarms.map((alarm) => ({ relativeOffset: alarm.relativeOffsetMinutes })) }),
        ...(recurrence && {
            recurrenceRule: {
                frequency: recurrence.frequency,
                interval: recurrence.interval,
                occurrence: recurrence.occurrence ?? undefined,
                endDate: recurrence.endDate ? instant(recurrence.endDate) : undefined,
                daysOfTheWeek: recurrence.daysOfWeek?.map((day) => ({ dayOfTheWeek: day + 1 })),
            },
        }),
    };
}

const optionsOf = (event, scope) =>
    event.recurring
        ? { instanceStartDate: instant(event.startDate), futureEvents: scope === 'following' }
        : {};

/** The library's documented calls, used the obvious way. It reads with the real store, so only its writes fail. */
export const withObviousWrites = (store) => ({
    ...store,
    async create({ calendarId, ...fields }) {
        await Calendar.createEventAsync(calendarId, { ...detailsOf(fields), timeZone: device.zoneName });
        return { startDate: fields.startDate, allDay: fields.allDay };
    },
    async update(event, changes, scope) {
        await Calendar.updateEventAsync(event.id, detailsOf(changes), optionsOf(event, scope));
        return { startDate: changes.startDate ?? event.startDate, allDay: changes.allDay ?? event.allDay };
    },
    delete: (event, scope) => Calendar.deleteEventAsync(event.id, optionsOf(event, scope)),
});
