import { HOUR } from '@/Limits';
import { HOME } from './calendars';
import { timeOfStamp } from './expand';

const ME = 'me@example.com';
const CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const ANDROID_REPLIES = { yes: 1, no: 2, none: 3, maybe: 4 };
const IOS_REPLIES = { yes: 'accepted', no: 'declined', none: 'pending', maybe: 'tentative' };

const URL_PROPERTY = 'vnd.android.cursor.item/vnd.ical4android.url';
export const PRODUCT = { name: 'Product', email: 'product@example.com' };
export const me = (reply) => ({ name: null, email: ME, reply, isMe: true });
export const guest = (who, reply) => ({ ...who, reply, isMe: false });

function onAndroid({ provider }, { start, end, rrule, timeZone, organizer, guests, url, columns, ...event }) {
    const { _id: event_id } = provider.put('events', {
        calendar_id: event.calendarId,
        title: event.title,
        dtstart: start,
        ...(rrule ? { rrule, duration: `P${(end - start) / 1000}S` } : { dtend: end }),
        allDay: 0,
        eventTimezone: timeZone,
        organizer: organizer?.email,
        ...columns,
    });
    for (const { name, email, reply } of guests) {
        provider.put('attendees', {
            event_id,
            attendeeName: name,
            attendeeEmail: email,
            attendeeStatus: ANDROID_REPLIES[reply],
        });
    }
    if (url) provider.put('extendedproperties', { event_id, name: URL_PROPERTY, value: url });
    return event_id;
}

function eventKitRuleOf(rrule) {
    const {
        FREQ,
        INTERVAL = 1,
        BYDAY,
        COUNT,
        UNTIL,
        WKST,
    } = Object.fromEntries(rrule.split(';').map((part) => part.split('=')));
    return {
        frequency: FREQ.toLowerCase(),
        interval: Number(INTERVAL),
        weekdays: BYDAY?.split(',').map((code) => ({
            day: CODES.indexOf(code.slice(-2)) + 1,
            week: Number(code.slice(0, -2)),
        })),
        weekStart: CODES.indexOf(WKST) + 1,
        count: COUNT && Number(COUNT),
        until: UNTIL && timeOfStamp(UNTIL),
    };
}

function onIos({ kit }, { rrule, timeZone, organizer, guests, ...event }) {
    const participant = ({ name, email, reply }) => ({
        name: name ?? undefined,
        url: `mailto:${email}`,
        status: IOS_REPLIES[reply],
        isCurrentUser: email === ME,
    });
    return kit.put({
        ...event,
        zone: timeZone,
        rule: rrule ? eventKitRuleOf(rrule) : null,
        organizer: guests.length > 0 ? participant(organizer ?? me()) : null,
        attendees: guests.map(participant),
    }).id;
}

function inMemory(store, { start, end, rrule, ...event }) {
    const id = `planted-${store.storedEvents().length}`;
    const [startDate, endDate] = [start, end].map((time) => new Date(time).toISOString());
    store.putEvent({ ...event, id, startDate, endDate, recurrence: rrule && { foreign: rrule } });
    return id;
}

/** Adds an event as another app would have stored it, by default an hour from Tuesday 4 May at 18:00. Gives its id. */
export function plant({ phone, store, time, sync }, { start = time('05-04 18:00'), ...more } = {}) {
    const defaults = { calendarId: HOME, title: 'Meeting', timeZone: 'Europe/Berlin', guests: [] };
    const event = { ...defaults, start, end: start + HOUR, ...more };
    const id = !phone ? inMemory(store, event) : phone.kit ? onIos(phone, event) : onAndroid(phone, event);
    sync();
    return id;
}

/** On Android, an exception row for the given start, whether or not the series has an occurrence then. */
export function plantException(world, seriesId, original, more = {}) {
    const original_sync_id = world.phone.provider.event(seriesId)._sync_id;
    const columns = {
        original_id: seriesId,
        original_sync_id,
        originalInstanceTime: original,
        ...more.columns,
    };
    return plant(world, { start: original, ...more, columns });
}
