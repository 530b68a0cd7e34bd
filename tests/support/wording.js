import { createFormats } from '@/events/time/formats';
import { createZone } from '@/events/time/zone';

/** By default, someone in Berlin at 10:35 on Tuesday 11 May 2027. */
export function viewpointAt(now = '2027-05-11T10:35+02:00', options = {}) {
    const { timeZone = 'Europe/Berlin', locale = 'en-GB', clock24 = true } = options;
    const zone = createZone(timeZone);
    return { now: Date.parse(now), zone, formats: createFormats(locale, clock24, zone) };
}

const instant = (text) => (text.includes('T') ? new Date(`${text}+02:00`).toISOString() : text);

/** Times are Berlin summer time, and bare dates make an all-day event. */
export const eventFrom = (start = '2027-05-11T11:00', end = '2027-05-11T12:30', fields = {}) => ({
    id: 'event',
    calendarId: 'studio',
    title: 'Design review',
    startDate: instant(start),
    endDate: instant(end),
    instanceStart: instant(start),
    allDay: !start.includes('T'),
    location: null,
    notes: null,
    recurrence: null,
    recurring: false,
    alarms: [],
    url: null,
    status: 'confirmed',
    ...fields,
});

export const eventWith = (fields) => eventFrom(undefined, undefined, fields);
