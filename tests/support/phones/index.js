import { Platform } from 'react-native';
import { createAndroidBackend } from '@/services/calendar/android/androidBackend';
import { libraryOnlyBackend } from '@/services/calendar/android/libraryOnlyBackend';
import { createIosBackend } from '@/services/calendar/ios/iosBackend';
import { createMemoryStore } from '@/services/calendar/memory/createMemoryStore';
import { createStore } from '@/services/calendar/store/createStore';
import { calendars, HOME } from './calendars';
import { zoneNamed } from './expand';
import { FakeAndroid } from './FakeAndroid';
import { FakeIos } from './FakeIos';
import { device } from './nativeModules';

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-GB' }],
    getCalendars: () => [
        { timeZone: require('./nativeModules').device.zoneName, uses24hourClock: true, firstWeekday: 2 },
    ],
}));

export * from './calendars';

/** Every store that can do every write. A synced Android calendar syncs after each one. */
export const STORES = ['memory', 'iOS', 'Android, synced', 'Android, never synced'];

export function setZone(name) {
    device.zoneName = name;
}

function storeOver(phone, kind) {
    if (kind === 'iOS') return createStore(createIosBackend(phone.bridge));
    if (kind === 'iOS, no bridge') return createStore(createIosBackend(null));
    if (kind === 'Android, no bridge') return createStore(libraryOnlyBackend);
    return createStore(createAndroidBackend(phone.bridge));
}

export const rule = (frequency, more) => ({
    frequency,
    interval: 1,
    daysOfWeek: null,
    endDate: null,
    occurrence: null,
    ...more,
});

export const remind = (...minutes) => minutes.map((before) => ({ relativeOffsetMinutes: 0 - before }));

/** A store of the given kind on a fresh phone, with helpers that speak in local times of 2027: "05-18 18:00". */
export function setUp(kind, { zoneName = 'Europe/Berlin', given = calendars, wrap = (store) => store } = {}) {
    setZone(zoneName);
    const phone = kind === 'memory' ? null : kind.startsWith('iOS') ? new FakeIos() : new FakeAndroid();
    device.phone = phone;
    Platform.OS = kind.startsWith('Android') ? 'android' : 'ios';
    given.forEach((calendar) => phone?.addCalendar(calendar));
    const store = wrap(phone ? storeOver(phone, kind) : createMemoryStore({ calendars: given }));

    const zone = () => zoneNamed(device.zoneName);
    const time = (text) =>
        zone().fromWall(Date.parse(`2027-${text.replace(' ', 'T')}${text.length > 5 ? 'Z' : ''}`));
    const at = (text) => new Date(time(text)).toISOString();
    const local = (date) =>
        date.length === 10
            ? date.slice(5)
            : new Date(zone().toWall(Date.parse(date))).toISOString().slice(5, 16).replace('T', ' ');
    const sync = () => kind === 'Android, synced' && phone.provider.sync();

    /** An hour from a local time, or the whole day of a date. */
    function dates(start, end) {
        if (start.length === 5)
            return { startDate: `2027-${start}`, endDate: `2027-${end ?? start}`, allDay: true };
        const endDate = end ? at(end) : new Date(time(start) + 3_600_000).toISOString();
        return { startDate: at(start), endDate, allDay: false };
    }

    const fields = (start, more) => ({
        ...{ calendarId: HOME, title: 'Gym', location: null, notes: null, recurrence: null, alarms: [] },
        ...dates(start),
        ...more,
    });

    async function list(from = '01-01', to = '12-31') {
        const ids = given.map(({ id }) => id);
        const { events, failedCalendarIds } = await store.listEvents(ids, {
            start: time(from),
            end: typeof to === 'number' ? to : time(to),
        });
        expect(failedCalendarIds).toEqual([]);
        return events.sort((a, b) =>
            `${local(a.startDate)}${a.title}`.localeCompare(`${local(b.startDate)}${b.title}`),
        );
    }

    const on = async (day) => (await list()).find((event) => local(event.startDate).startsWith(day));
    const synced =
        (write) =>
        async (...args) => {
            const result = await write(...args);
            sync();
            return result;
        };

    return {
        ...{ store, phone, time, at, local, dates, fields, list, on, sync },
        starts: async (...range) => (await list(...range)).map((event) => local(event.startDate)),
        agenda: async (...range) =>
            (await list(...range)).map((event) => `${local(event.startDate)} ${event.title}`),
        create: synced((start, more) => store.create(fields(start, more))),
        edit: synced(async (day, changes, scope = 'this') => store.update(await on(day), changes, scope)),
        remove: synced(async (day, scope = 'this') => store.delete(await on(day), scope)),
    };
}
