import { factsOf } from '@/events/eventFacts';
import { rehearseInvitation } from '@/events/invitation/invitation';
import { HOUR } from '@/Limits';
import { useRegion } from '@/state/region';
import type { EventRecord } from '@/types/Calendar';

const iso = (time: number) => new Date(time).toISOString();

/** The closed card keeps the usual rows mounted for this event, so that a tap only fills them in. */
export const blankEvent: EventRecord = {
    id: '',
    calendarId: '',
    title: '',
    startDate: iso(0),
    endDate: iso(HOUR),
    instanceStart: iso(0),
    allDay: false,
    location: null,
    notes: null,
    recurrence: null,
    recurring: false,
    alarms: [],
    url: null,
    status: 'confirmed',
};

/** Builds the patterns and date formatters that would otherwise stall the first tap. */
export function rehearseWording(): void {
    const now = Date.now();
    const { locale, zone, formats } = useRegion.getState();
    const event = { ...blankEvent, startDate: iso(now + 72 * HOUR), endDate: iso(now + 120 * HOUR) };
    factsOf(event, { calendars: [], weekStart: 0, region: locale.region }, { now, zone, formats });
    rehearseInvitation(locale.region);
}
