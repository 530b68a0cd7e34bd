import { EntityTypes, ExpoCalendar, getCalendars, getDefaultCalendarSync } from 'expo-calendar';
import { UserError } from '@/events/UserError';
import { messages } from '../messages';
import type { CalendarBackend } from '../store/CalendarBackend';
import type { Bridge } from '../system/bridge';
import { calendarRefOf, phoneAccess } from '../system/library';
import { refusalsOf } from '../writeRules';
import { libraryAlarmsOf } from './alarms';
import { libraryDatesOf, listLibraryEvents, occurrenceOf } from './events';
import { findOccurrence } from './findOccurrence';
import { libraryRuleOf } from './rules';
import { followingRefusal, update, withFollowing } from './update';

function preferredId(): string | undefined {
    try {
        return getDefaultCalendarSync().id;
    } catch {
        // The library throws when the phone has no default calendar.
        return undefined;
    }
}

export const createIosBackend = (bridge: Bridge | null): CalendarBackend => ({
    ...phoneAccess(bridge),
    // Without the entity type, the library would also demand access to Reminders.
    calendars: async () => ({
        calendars: (await getCalendars(EntityTypes.EVENT)).map(calendarRefOf),
        preferredId: preferredId(),
    }),
    list: async (calendarId, range, zone) =>
        (await listLibraryEvents(calendarId, range)).map((event) => occurrenceOf(event, calendarId, zone)),
    async find(event, zone) {
        const found = await findOccurrence(event, zone);
        if (!found) return null;
        const { handle, record } = found;
        const refusals = refusalsOf(null, record.originalStart ? messages.changedByItself : null);
        refusals.edit.following ??= await followingRefusal(found, zone);
        return {
            record,
            refusals,
            guests: async () => [],
            update: (edit, scope) => update(found, edit, scope, zone),
            delete: (scope) =>
                (record.recurring && scope === 'following' ? withFollowing(handle) : handle).delete(),
        };
    },
    async create({ details, span, series }, zone) {
        const calendar = await ExpoCalendar.get(details.calendarId);
        await calendar.createEvent({
            title: details.title,
            allDay: span.allDay,
            alarms: libraryAlarmsOf(details.alarms),
            ...libraryDatesOf(span, zone),
            ...(details.location && { location: details.location }),
            ...(details.notes && { notes: details.notes }),
            ...(!span.allDay && { timeZone: zone.name }),
            ...(series && { recurrenceRule: libraryRuleOf(series) }),
        });
    },
    async viewer(event, zone) {
        const found = await findOccurrence(event, zone);
        if (!found) throw new UserError(messages.gone);
        return () => found.handle.openInCalendar({ allowsEditing: true });
    },
});
