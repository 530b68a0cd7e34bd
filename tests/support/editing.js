import { draftOf } from '@/events/editing/draft';
import { withStart } from '@/events/editing/draftTimes';
import { createZone } from '@/events/time/zone';

const zone = createZone('Europe/Berlin');

export const weekly = (rule) => ({
    frequency: 'weekly',
    interval: 1,
    daysOfWeek: null,
    endDate: null,
    occurrence: null,
    ...rule,
});

/** The editor on an event of Tuesday 4 May 2027, 18:00 in Berlin, after the user's steps. */
export function edited(stored, steps, scope = 'following') {
    const event = {
        calendarId: 'work',
        title: 'Choir',
        startDate: '2027-05-04T16:00:00Z',
        endDate: '2027-05-04T17:00:00Z',
        allDay: false,
        location: null,
        notes: null,
        recurrence: null,
        recurring: Boolean(stored.recurrence),
        alarms: [],
        ...stored,
    };
    const opened = draftOf(event);
    const draft = steps.reduce((draft, step) => ({ ...draft, ...step(draft) }), opened);
    return {
        task: { fields: event, calendars: [], target: { event, scope, refusals: {} } },
        opened,
        draft,
        zone,
    };
}

export const set = (change) => () => change;
export const setRepeat = (change) => (draft) => ({ repeat: { ...draft.repeat, ...change } });
export const setTimes = (change) => (draft) => ({ times: { ...draft.times, ...change } });
export const addReminder = (typed) => (draft) => ({ reminders: [...draft.reminders, { typed }] });
export const startOn = (date) => (draft) => ({
    times: withStart(draft.times, { date, minutes: 18 * 60 }, zone),
});
