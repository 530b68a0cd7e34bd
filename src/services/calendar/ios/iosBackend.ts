import { EntityTypes, ExpoCalendar, getCalendars, getDefaultCalendarSync } from 'expo-calendar';
import { skippedBy } from '@/events/repeat/series';
import { spanOf } from '@/events/repeat/span';
import type { Refusals } from '@/types/CalendarStore';
import { messages } from '../messages';
import type { CalendarBackend } from '../store/CalendarBackend';
import type { IosBridge } from '../system/bridge';
import { calendarRefOf, phoneAccess } from '../system/library';
import { invitationRefusals, refusalsOf } from '../writeRules';
import { libraryAlarmsOf } from './alarms';
import { libraryDatesOf } from './events';
import { findOccurrence, startOfSeries, type Found } from './findOccurrence';
import { guestsOf } from './guests';
import { list } from './listing';
import { libraryRuleOf } from './rules';
import { setAlarms, update, withFollowing } from './update';

function ownRefusals({ record, series, described }: Found): Refusals {
    const refusals = refusalsOf(null, record.originalStart ? messages.changedByItself : null);
    refusals.hasGuests = Boolean(record.organizer);
    if (!series) return refusals;
    // EventKit would start the new series at this occurrence's clock time, an hour late.
    if (skippedBy(series, spanOf(record).start)) refusals.edit.following = messages.skippedHour;
    if (!described && !record.allDay) refusals.edit.following = messages.zoneUnknown;
    const { first, rule, zone } = series;
    return { ...refusals, repeat: { first, rule, zoneName: zone.name, exceptions: [] } };
}

function preferredId(): string | undefined {
    try {
        return getDefaultCalendarSync().id;
    } catch {
        // The library throws when the phone has no default calendar.
        return undefined;
    }
}

export const createIosBackend = (bridge: IosBridge | null): CalendarBackend => ({
    ...phoneAccess(bridge),
    // Without the entity type, the library would also demand access to Reminders.
    calendars: async () => ({
        calendars: (await getCalendars(EntityTypes.EVENT)).map(calendarRefOf),
        preferredId: preferredId(),
    }),
    keepsWeekStart: false,
    list: (calendarIds, range, zone) => list(bridge, calendarIds, range, zone),
    async find(event, zone) {
        const found = await findOccurrence(bridge, event, zone);
        if (!found) return null;
        const { handle, record } = found;
        const invited = record.organizer?.isMe === false;
        const first = invited ? await startOfSeries(found) : null;
        const unreachable = record.recurring && !first ? messages.invitationReminders : null;
        return {
            record,
            refusals: invited ? invitationRefusals(null, unreachable) : ownRefusals(found),
            guests: () => guestsOf(handle),
            open: () => handle.openInCalendar({ allowsEditing: true }),
            setReminders: (alarms) => setAlarms(first ? withFollowing(first) : handle, alarms),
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
            ...(details.url && { url: details.url }),
            ...(!span.allDay && { timeZone: zone.name }),
            ...(series && { recurrenceRule: libraryRuleOf(series) }),
        });
    },
});
