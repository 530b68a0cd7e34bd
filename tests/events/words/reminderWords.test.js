import { reminderLead, reminderWords } from '@/events/words/reminderWords';
import { eventFrom, eventWith, viewpointAt } from '../../support/wording';

const viewpoint = viewpointAt();
const offsets = (...minutes) => minutes.map((relativeOffsetMinutes) => ({ relativeOffsetMinutes }));

test.each([
    [0, 'At the start'],
    [10, '10 min before'],
    [60, '1 hour before'],
    [90, '1 h 30 min before'],
    [2880, '2 days before'],
    [1500, '1 day 1 h before'],
    [40320, '4 weeks before'],
    [-5, '5 min after the start'],
])('%i minutes ahead reads "%s"', (minutes, words) => expect(reminderLead(minutes)).toBe(words));

test('reminders are sorted and said once', () => {
    const event = eventWith({ alarms: offsets(-60, -10, -1440, -10, 0) });
    expect(reminderWords(event, viewpoint)).toEqual(['At the start', '10 min, 1 hour and 1 day before']);
});

test("an all-day event's reminders are clock times", () => {
    const event = eventFrom('2027-05-14', '2027-05-14', { alarms: offsets(-9540, 540, -420, 0, -1440) });
    expect(reminderWords(event, viewpoint)).toEqual([
        'On the day at 09:00',
        'On the day at 00:00',
        'The day before at 17:00',
        'The day before at 00:00',
        '1 week before at 09:00',
    ]);
});

test('a reminder keeps its time and its "PM" on one line', () => {
    const by = viewpointAt(undefined, { locale: 'en-US', clock24: false });
    const alarms = [...offsets(-420), { relativeOffsetMinutes: 0, absoluteDate: '2027-05-10T16:00:00Z' }];
    expect(reminderWords(eventFrom('2027-05-14', '2027-05-14', { alarms }), by)).toEqual([
        'The day before at 5:00\u00a0PM',
        'Yesterday at 6:00\u00a0PM',
    ]);
});

test('a fixed-time, default or location reminder is not read by its offset', () => {
    const alarms = [
        { relativeOffsetMinutes: 0, trigger: 'location' },
        { relativeOffsetMinutes: 0, absoluteDate: '2027-05-10T16:00:00Z' },
        { relativeOffsetMinutes: 1, trigger: 'systemDefault' },
        { relativeOffsetMinutes: 0, trigger: 'location' },
    ];
    const event = eventWith({ alarms });
    expect(reminderWords(event, viewpoint)).toEqual([
        'Yesterday at 18:00',
        'At a location',
        'At the default time',
    ]);
});
