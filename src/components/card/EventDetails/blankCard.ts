import { factsOf, type EventFacts } from '@/events/eventFacts';
import { readNotes, type Notes } from '@/events/notes/notes';
import { HOUR } from '@/Limits';
import { useRegion } from '@/state/region';
import { UNSET_CALENDAR_COLOR } from '@/Tokens';
import type { EventRecord } from '@/types/Calendar';

/** The closed card keeps the usual rows mounted with nothing in them, so that a tap only fills them in. */
export const blankFacts: EventFacts = {
    title: '',
    color: UNSET_CALENDAR_COLOR,
    calendarName: '',
    mark: null,
    readOnly: false,
    when: [],
    live: { words: '', stage: 'ahead' },
    ruler: {
        range: { start: HOUR, end: 3 * HOUR },
        now: 0,
        reminders: [HOUR / 2],
        duration: ' ',
        labels: { now: '', start: '', end: '' },
    },
    meeting: null,
    places: [{ name: '', detail: '', href: null }],
    repeat: { pattern: '', detail: '' },
    reminders: [''],
};

export const blankNotes: Notes = { passages: [{ rightToLeft: false, runs: [] }], cut: false };

/** Builds the link patterns and date formatters, which would otherwise stall the first tap. */
export function rehearseWording(): void {
    const now = Date.now();
    const start = new Date(now + 72 * HOUR).toISOString();
    const links = 'https://zoom.us/j/1 www.example.com/a a@example.com mailto:a@example.com +12025550143';
    const event: EventRecord = {
        id: '',
        calendarId: '',
        title: '',
        startDate: start,
        endDate: new Date(now + 120 * HOUR).toISOString(),
        instanceStart: start,
        allDay: false,
        location: links,
        notes: null,
        recurrence: null,
        recurring: false,
        alarms: [],
        url: null,
        status: 'confirmed',
    };
    factsOf(event, [], 0, { ...useRegion.getState(), now });
    // An engine compiles a pattern anew for text beyond Latin-1.
    for (const notes of [links, `<p>${links} …</p>`]) readNotes(notes, false);
}
