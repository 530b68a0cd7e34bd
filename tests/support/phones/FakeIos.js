import { EventKit } from './EventKit';
import { coded, FakePhone, iso, parseDate } from './FakePhone';
import { sharedObject } from './nativeModules';

/** The library's enum for writing starts at Monday = 1, and EventKit's at Sunday = 1. */
const ruleOf = ({ frequency, interval, daysOfTheWeek, daysOfTheMonth, endDate, occurrence }) => ({
    frequency,
    interval: interval ?? 1,
    weekdays: daysOfTheWeek?.map(({ dayOfTheWeek, weekNumber }) => ({
        day: (dayOfTheWeek % 7) + 1,
        week: weekNumber,
    })),
    monthDays: daysOfTheMonth,
    until: endDate && parseDate(endDate),
    count: endDate ? null : occurrence,
});

const libraryRuleOf = ({ frequency, interval, weekdays, monthDays, until, count }) => ({
    frequency,
    interval: interval ?? 1,
    daysOfTheWeek: weekdays?.map(({ day, week }) => ({ dayOfTheWeek: day, weekNumber: week ?? 0 })) ?? null,
    daysOfTheMonth: monthDays ?? null,
    endDate: until ? iso(until) : null,
    occurrence: count ?? null,
});

function alarmOf({ absoluteDate, relativeOffset, structuredLocation }) {
    if (relativeOffset % 1) throw coded('ERR_CASTING');
    const { coords, ...place } = structuredLocation ?? {};
    return {
        relativeOffset: absoluteDate ? 0 : (relativeOffset ?? 0),
        ...(absoluteDate && { absoluteDate: iso(parseDate(absoluteDate)) }),
        ...(coords && { structuredLocation: { ...place, coord: coords } }),
    };
}

const dataOf = ({ fields, isDetached, occurrenceDate }) => ({
    id: fields.id,
    calendarId: fields.calendarId,
    title: fields.title ?? null,
    location: fields.location ?? null,
    notes: fields.notes ?? null,
    url: fields.url ? decodeURIComponent(fields.url) : null,
    timeZone: fields.zone ? 'GMT+1 (localised)' : null,
    alarms: fields.alarms?.length ? fields.alarms : null,
    recurrenceRule: fields.rule && libraryRuleOf(fields.rule),
    startDate: iso(fields.start),
    endDate: iso(fields.end),
    allDay: fields.allDay,
    status: fields.status ?? 'none',
    organizer: fields.organizer ?? null,
    originalStartDate: iso(occurrenceDate),
    isDetached,
});

/** In the library's own order, which sets the zone and the dates before the all-day flag. */
function apply(event, details, cleared = []) {
    const set = (name, field, convert = (value) => value, clearable = true) => {
        if (clearable && cleared.includes(name)) event.set({ [field]: null });
        else if ((details[name] ?? null) !== null) event.set({ [field]: convert(details[name]) });
    };
    if (details.timeZone?.includes(' ')) throw coded('ERR_INVALID_TIME_ZONE');
    set('timeZone', 'zone');
    set('alarms', 'alarms', (alarms) => alarms.map(alarmOf));
    set('recurrenceRule', 'rule', ruleOf);
    set('url', 'url');
    set('startDate', 'start', parseDate, false);
    set('endDate', 'end', parseDate, false);
    set('calendarId', 'calendarId', undefined, false);
    set('title', 'title', undefined, false);
    set('location', 'location');
    set('notes', 'notes');
    set('allDay', 'allDay', undefined, false);
}

/** expo-calendar's Swift and the bridge, over EventKit. */
export class FakeIos extends FakePhone {
    kit = new EventKit();
    bridge = {
        addListener: this.addListener,
        describe: this.call('describe', (ids) => {
            const items = new Map(this.data.items.map((item) => [item.id, item]));
            const found = ids.map((id) => items.get(id) ?? this.kit.first(id)?.fields).filter(Boolean);
            return Object.fromEntries(
                found.map(({ id, zone, url, rule }) => [
                    id,
                    {
                        ...(zone && { zone }),
                        ...(url && { url }),
                        ...(rule && { weekStart: String(rule.weekStart ?? 0) }),
                    },
                ]),
            );
        }),
    };
    defaultId = null;
    legacyWasUsed = false;

    addCalendar(calendar) {
        this.data.calendars.push({ ...calendar });
    }

    get data() {
        return this.kit.data;
    }

    set data(data) {
        this.kit.data = data;
    }

    save(event, future) {
        this.kit.save(event, future);
        this.notify();
    }

    eventObject(event, future = false) {
        let data = dataOf(event);
        return sharedObject('ExpoCalendarEvent', () => data, {
            update: this.call('update', (details, cleared) => {
                apply(event, details, cleared);
                this.save(event, future);
                data = dataOf(event);
            }),
            getAttendees: this.call('getAttendees', () =>
                (event.fields.attendees ?? []).map((attendee) =>
                    sharedObject('ExpoCalendarAttendee', () => attendee, {}),
                ),
            ),
            delete: this.call('delete', () => this.kit.remove(event, future)),
            // With a date it gives any event that starts then, whatever its id.
            getOccurrenceSync: ({ instanceStartDate, futureEvents }) =>
                this.step('getOccurrenceSync', () => {
                    const start = instanceStartDate && parseDate(instanceStartDate);
                    const found = start
                        ? this.kit.events(event.fields.calendarId, start, start + 1)[0]
                        : event;
                    return this.eventObject(found, futureEvents);
                }),
            openInCalendar: this.call(
                'open',
                ({ allowsEditing }) =>
                    allowsEditing && this.opened.push({ title: data.title, start: event.fields.start }),
            ),
        });
    }

    calendarObject = (calendar) => {
        if (!calendar) throw coded('ERR_CALENDAR_ID_NOT_FOUND');
        const { id, title, color, writable, source } = calendar;
        const data = { id, title, color, allowsModifications: writable, source: { name: source } };
        return sharedObject('ExpoCalendar', () => data, {
            listEvents: this.call('listEvents', (start, end) =>
                this.kit.events(id, parseDate(start), parseDate(end)).map((event) => this.eventObject(event)),
            ),
            createEvent: this.call('createEvent', (details) => {
                const event = this.kit.blank(id);
                apply(event, details);
                this.save(event, false);
                return this.eventObject(event);
            }),
        });
    };

    calendarWith = (id) => this.calendarObject(this.data.calendars.find((calendar) => calendar.id === id));

    next = {
        ...this.permissionCalls(),
        getCalendars: this.call('getCalendars', (type) => {
            if (type !== 'event') throw coded('ERR_MISSING_REMINDERS_PERMISSION');
            return this.data.calendars.map(this.calendarObject);
        }),
        getCalendarById: this.call('getCalendarById', this.calendarWith),
        getDefaultCalendarSync: () =>
            this.step('getDefaultCalendarSync', () => this.calendarWith(this.defaultId)),
    };

    /** The first legacy call after access was granted resets the store. */
    legacyCall(name, effect) {
        return this.call(name, (...args) => {
            if (!this.legacyWasUsed) this.kit.generation++;
            this.legacyWasUsed = true;
            return effect(...args);
        });
    }

    legacyEvent(id, instanceStartDate) {
        const first = this.kit.first(id);
        if (!first || !instanceStartDate) return first;
        const start = parseDate(instanceStartDate);
        return this.kit
            .events(first.fields.calendarId, start - 1, start + 1)
            .find(({ fields }) => fields.id === id && fields.start === start);
    }

    legacy = {
        getEventsAsync: this.legacyCall('getEventsAsync', (start, end, ids) =>
            ids.flatMap((id) => this.kit.events(id, parseDate(start), parseDate(end))).map(dataOf),
        ),
        getEventByIdAsync: this.legacyCall('getEventByIdAsync', (id, start) => {
            const event = this.legacyEvent(id, start);
            if (!event) throw coded('ERR_EVENT_NOT_FOUND');
            return dataOf(event);
        }),
        // What is not sent is wiped, and a null rule is ignored.
        saveEventAsync: this.legacyCall('saveEventAsync', (details, { futureEvents }) => {
            const event = details.id
                ? this.legacyEvent(details.id, details.instanceStartDate)
                : this.kit.blank(details.calendarId);
            apply(event, { title: '', location: '', notes: '', alarms: [], allDay: false, ...details });
            this.save(event, futureEvents);
            return event.fields.id;
        }),
        deleteEventAsync: this.legacyCall(
            'deleteEventAsync',
            ({ id, instanceStartDate }, { futureEvents }) => {
                const event = this.legacyEvent(id, instanceStartDate);
                if (event) this.kit.remove(event, futureEvents);
            },
        ),
    };
}
