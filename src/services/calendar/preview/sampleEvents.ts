import { addDays, daysBetween, weekdayOf } from '@/events/time/plainDate';
import type { Zone } from '@/events/time/zone';
import type { CalendarRef, PlainDate } from '@/types/Calendar';
import type { GivenEvent } from '../memory/storedEvent';
import { allDayPlans, dayPlans, mornings, rush, type Plan } from './samplePlans';

export const sampleCalendars: CalendarRef[] = [
    { id: 'home', title: 'Home', color: '#FF5C9A', writable: true, source: 'Sample' },
    { id: 'work', title: 'Work', color: '#1FD2F4', writable: true, source: 'Sample' },
    { id: 'health', title: 'Health', color: '#FFBE3D', writable: true, source: 'Sample' },
    { id: 'town', title: 'Around town', color: '#5BE39A', writable: false, source: 'Subscribed' },
];

/** A Sunday. Every event and id is worked out from it, so a date has the same events on every visit. */
const ORIGIN = '2025-01-05';
const DAYS_EACH_WAY = 56;

function timed(id: string, date: PlainDate, plan: Plan, zone: Zone): GivenEvent {
    const [clock, length, title, calendarId, extras] = plan;
    const [hour, minute] = clock.split(':').map(Number);
    const after = (minutes: number) => new Date(zone.at(date, hour * 60 + minute + minutes)).toISOString();
    return { id, calendarId, title, startDate: after(0), endDate: after(length), ...extras };
}

function eventsOn(date: PlainDate, zone: Zone): GivenEvent[] {
    const day = Math.abs(daysBetween(ORIGIN, date));
    const plans = [...dayPlans[day % dayPlans.length], ...(day % 10 === 5 ? rush : [])];
    const events = plans.map((plan, index) => timed(`sample-${date}-${index}`, date, plan, zone));
    if (!allDayPlans[day % 10]) return events;

    const [days, title, calendarId] = allDayPlans[day % 10];
    const endDate = addDays(date, days - 1);
    return [...events, { id: `sample-${date}`, calendarId, title, startDate: date, endDate, allDay: true }];
}

export function sampleEvents(today: PlainDate, zone: Zone): GivenEvent[] {
    const series = mornings.map(({ plan, daysOfWeek }, index): GivenEvent => {
        const firstDate = addDays(ORIGIN, daysOfWeek[0] - weekdayOf(ORIGIN));
        return {
            ...timed(`sample-series-${index}`, firstDate, plan, zone),
            recurrence: { frequency: 'weekly', interval: 1, daysOfWeek, endDate: null, occurrence: null },
        };
    });
    const dates = Array.from({ length: 2 * DAYS_EACH_WAY + 1 }, (_, index) =>
        addDays(today, index - DAYS_EACH_WAY),
    );
    return [...series, ...dates.flatMap((date) => eventsOn(date, zone))];
}
