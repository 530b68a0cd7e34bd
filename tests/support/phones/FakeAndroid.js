import { CalendarProvider } from './CalendarProvider';
import { stamp } from './expand';
import { coded, FakePhone, iso, parseDate } from './FakePhone';
import { device, sharedObject } from './nativeModules';

const METHODS = ['default', 'alert', 'email'];
const TEXT_COLUMNS = { title: 'title', location: 'eventLocation', notes: 'description' };

/** The library's rule drops the weekdays, and only an endless one gets a duration. */
function valuesOf(details) {
    const values = {
        eventTimezone: details.timeZone ?? device.zoneName,
        eventEndTimezone: details.endTimeZone ?? device.zoneName,
    };
    for (const [name, column] of Object.entries(TEXT_COLUMNS)) {
        if (typeof details[name] === 'string') values[column] = details[name];
    }
    if (details.startDate) values.dtstart = parseDate(details.startDate);
    if (details.endDate) values.dtend = parseDate(details.endDate);
    if (details.allDay !== undefined) values.allDay = details.allDay ? '1' : '0';
    if (!details.recurrenceRule) return values;

    const { frequency, interval, endDate, occurrence } = details.recurrenceRule;
    const end = endDate ? `;UNTIL=${stamp(parseDate(endDate))}` : occurrence ? `;COUNT=${occurrence}` : '';
    values.rrule = `FREQ=${frequency.toUpperCase()}${interval ? `;INTERVAL=${interval}` : ''}${end}`;
    return end
        ? values
        : { ...values, dtend: null, duration: `PT${(values.dtend - values.dtstart) / 1000}S` };
}

function libraryRuleOf(rrule) {
    if (!rrule) return null;
    if (rrule.split(';').some((part) => !part.includes('='))) throw coded('ERR_INDEX_OUT_OF_BOUNDS');
    const number = (name) => Number(new RegExp(`${name}=(\\d+)`).exec(rrule)?.[1]) || null;
    return {
        frequency: /FREQ=(\w+)/.exec(rrule)[1].toLowerCase(),
        interval: number('INTERVAL'),
        occurrence: number('COUNT'),
    };
}

/** expo-calendar's Kotlin and the bridge, over the provider. */
export class FakeAndroid extends FakePhone {
    provider = new CalendarProvider();

    addCalendar({ id, title, color, writable, source, ...columns }) {
        this.provider.put('calendars', {
            _id: id,
            calendar_displayName: title,
            calendar_color: color && parseInt(color.slice(1), 16) - 0x1000000,
            calendar_access_level: writable ? 700 : 200,
            account_name: source,
            ownerAccount: 'me@example.com',
            allowedReminders: '0,1,2',
            visible: 1,
            sync_events: 1,
            ...columns,
        });
    }

    get data() {
        return this.provider.data;
    }

    set data(data) {
        this.provider.data = data;
    }

    bridge = {
        addListener: this.addListener,
        query: this.call('query', (request) => JSON.stringify(this.provider.query(JSON.parse(request)))),
        view: this.call('open', (request) => {
            const { path, begin } = JSON.parse(request);
            this.opened.push(this.provider.shownFor(path, begin));
        }),
        applyBatch: this.call('applyBatch', (operations) => {
            const ids = this.provider.applyBatch(JSON.parse(operations));
            this.notify();
            return JSON.stringify(ids);
        }),
    };

    eventData({ event_id, begin, end }) {
        const row = this.provider.event(event_id);
        return {
            id: row._id,
            calendarId: row.calendar_id,
            title: row.title,
            location: row.eventLocation,
            notes: row.description,
            startDate: iso(+begin),
            endDate: iso(+end),
            allDay: row.allDay === '1',
            status: ['tentative', 'confirmed', 'canceled'][row.eventStatus] ?? null,
            timeZone: row.eventTimezone,
            originalId: row.original_id,
            recurrenceRule: libraryRuleOf(row.rrule),
            alarms: this.data.reminders
                .filter((reminder) => reminder.event_id === row._id)
                .map(({ minutes, method }) => ({ relativeOffset: 0 - minutes, method: METHODS[method] })),
        };
    }

    eventObject(instance) {
        const data = this.eventData(instance);
        // Whichever occurrence it is, the whole row goes.
        const remove = this.call('delete', () => this.provider.deleteEvent(this.provider.event(data.id)));
        return sharedObject('ExpoCalendarEvent', () => data, { delete: remove });
    }

    /** Each reminder is a write of its own. */
    addReminders(event_id, alarms) {
        for (const { relativeOffset, method = 'default' } of alarms ?? []) {
            const values = { event_id, minutes: 0 - relativeOffset, method: METHODS.indexOf(method) };
            this.step('insertReminder', () => this.provider.insert('reminders', values));
        }
    }

    create(calendar_id, details) {
        const event_id = this.provider.insert('events', { ...valuesOf(details), calendar_id });
        this.addReminders(event_id, details.alarms);
        return event_id;
    }

    eventById = (id) => {
        const row = this.provider.event(id);
        return row
            ? this.eventObject({ event_id: id, begin: row.dtstart, end: row.dtend ?? row.dtstart })
            : null;
    };

    calendarObject = (row) => {
        if (row.allowedReminders === null) throw coded('ERR_COLUMN_MISSING');
        const data = {
            id: row._id,
            title: row.calendar_displayName,
            color:
                row.calendar_color &&
                `#${(row.calendar_color & 0xffffff).toString(16).toUpperCase().padStart(6, '0')}`,
            allowsModifications: row.calendar_access_level >= 500,
            source: row.account_name && { name: row.account_name },
            isVisible: row.visible === '1',
            isSynced: row.sync_events === '1',
            isPrimary: row.isPrimary === '1',
        };
        const createEvent = this.call('createEvent', (details) =>
            this.eventById(this.create(row._id, details)),
        );
        return sharedObject('ExpoCalendar', () => data, { createEvent });
    };

    visibleInstances(ids, start, end) {
        return this.provider
            .instances(parseDate(start), parseDate(end))
            .filter(
                ({ calendar_id }) =>
                    ids.includes(calendar_id) && this.provider.calendar(calendar_id).visible === '1',
            );
    }

    next = {
        ...this.permissionCalls(),
        getCalendars: this.call('getCalendars', () => this.data.calendars.map(this.calendarObject)),
        getCalendarById: this.call('getCalendarById', (id) =>
            this.calendarObject(this.provider.calendar(id)),
        ),
        getEventById: this.call('getEventById', this.eventById),
        listEvents: this.call('listEvents', (...args) =>
            this.visibleInstances(...args).map((instance) => this.eventObject(instance)),
        ),
    };

    legacy = {
        getEventsAsync: this.call('getEventsAsync', (start, end, ids) =>
            this.visibleInstances(ids, start, end)
                .filter((instance) => instance.begin >= parseDate(start) && instance.end <= parseDate(end))
                .map((instance) => this.eventData(instance)),
        ),
        // The options that choose an occurrence are ignored, and the reminders are always replaced.
        saveEventAsync: this.call('saveEventAsync', (details) => {
            if (!details.id) return this.create(details.calendarId, details);
            this.provider.update(this.provider.event(details.id), valuesOf(details));
            this.data.reminders = this.data.reminders.filter(({ event_id }) => event_id !== details.id);
            this.addReminders(details.id, details.alarms);
            return details.id;
        }),
        deleteEventAsync: this.call('deleteEventAsync', ({ id, instanceStartDate }) => {
            if (!instanceStartDate) return this.provider.deleteEvent(this.provider.event(id));
            const originalInstanceTime = parseDate(instanceStartDate);
            this.provider.insert(`exception/${id}`, { originalInstanceTime, eventStatus: '2' });
        }),
    };
}
