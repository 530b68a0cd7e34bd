import { overlapsOf } from '@/events/time/overlaps';
import { textWidth } from '@/events/words/textWidth';
import { durationWords, liveStatus, startWords, whenWords } from '@/events/words/timeWords';
import { eventFrom, viewpointAt } from '../../support/wording';

const viewpoint = viewpointAt();
// Engines differ in the comma after a weekday and in the space before "PM".
const said = (event, by = viewpoint) =>
    whenWords(event, by)
        .join(' ')
        .replace(/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun),/g, '$1')
        .replace(/\s/g, ' ');

test.each([
    ['2027-05-11T11:00', '2027-05-11T12:30', 'Today, 11:00 – 12:30', '1 h 30 min', 'in 25 min'],
    ['2027-05-11T10:00', '2027-05-11T10:45', 'Today, 10:00 – 10:45', '45 min', 'ends in 10 min'],
    ['2027-05-11T10:35', '2027-05-11T11:35', 'Today, 10:35 – 11:35', '1 hour', 'just started'],
    ['2027-05-11T10:33', '2027-05-11T11:33', 'Today, 10:33 – 11:33', '1 hour', 'started 2 min ago'],
    ['2027-05-11T10:20', '2027-05-11T11:20', 'Today, 10:20 – 11:20', '1 hour', 'ends in 45 min'],
    ['2027-05-11T10:28', '2027-05-11T10:38', 'Today, 10:28 – 10:38', '10 min', 'ends in 3 min'],
    ['2027-05-11T09:00', '2027-05-11T09:50', 'Today, 09:00 – 09:50', '50 min', 'ended 45 min ago'],
    [
        '2027-05-11T10:00',
        '2027-05-12T10:30',
        'Today, 10:00 – tomorrow, 10:30',
        '1 day 30 min',
        'ends in 1 day',
    ],
    ['2027-05-11T09:35', '2027-05-11T10:35', 'Today, 09:35 – 10:35', '1 hour', 'just ended'],
    ['2027-05-10T09:00', '2027-05-10T11:00', 'Yesterday, 09:00 – 11:00', '2 hours', 'ended 1 day ago'],
    ['2027-05-12T09:00', '2027-05-12T09:15', 'Tomorrow, 09:00 – 09:15', '15 min', 'in 22 hours'],
    ['2027-05-14T09:00', '2027-05-14T10:00', 'Fri 14 May, 09:00 – 10:00', '1 hour', 'in 3 days'],
    ['2027-06-01T09:00', '2027-06-01T10:00', 'Tue 1 Jun, 09:00 – 10:00', '1 hour', 'in 3 weeks'],
    ['2028-05-02T09:00', '2028-05-02T10:00', 'Tue 2 May 2028, 09:00 – 10:00', '1 hour', 'in 12 months'],
    ['2027-05-11T22:00', '2027-05-12T06:00', 'Today, 22:00 – tomorrow, 06:00', '8 hours', 'in 11 hours'],
    ['2027-05-05T22:00', '2027-05-06T00:00', 'Wed 5 May, 22:00 – midnight', '2 hours', 'ended 5 days ago'],
    [
        '2027-04-28T09:00',
        '2027-05-06T17:00',
        'Wed 28 Apr, 09:00 – Thu 6 May, 17:00',
        '8 days 8 h',
        'ended 5 days ago',
    ],
    ['2027-05-11T12:40', '2027-05-11T12:40', 'Today at 12:40', '', 'in 2 h 5 min'],
    ['2027-05-11T10:35', '2027-05-11T10:35', 'Today at 10:35', '', 'now'],
    ['2027-05-11T12:40', '2027-05-11T09:00', 'Today at 12:40', '', 'in 2 h 5 min'],
    ['2027-05-11', '2027-05-11', 'All day today', '1 day', 'now'],
    ['2027-05-14', '2027-05-14', 'All day Fri 14 May', '1 day', 'in 3 days'],
    ['2027-05-10', '2027-05-14', 'All day, yesterday – Fri 14 May', '5 days', 'day 2 of 5'],
])('%s to %s reads "%s"', (start, end, when, duration, live) => {
    const event = eventFrom(start, end);
    expect(said(event)).toBe(when);
    expect(durationWords(event, viewpoint.zone)).toBe(duration);
    expect(liveStatus(event, viewpoint).words).toBe(live);
});

test('an all-day event keeps its date in any zone, and is one day when the clocks change', () => {
    const inLosAngeles = viewpointAt('2027-08-01T12:00Z', { timeZone: 'America/Los_Angeles' });
    expect(said(eventFrom('2027-08-10', '2027-08-10'), inLosAngeles)).toBe('All day Tue 10 Aug');
    expect(durationWords(eventFrom('2027-03-28', '2027-03-28'), viewpoint.zone)).toBe('1 day');
});

test('times follow the clock setting, not the language', () => {
    const event = eventFrom('2027-05-11T15:30', '2027-05-11T16:00');
    expect(said(event, viewpointAt(undefined, { locale: 'en-US' }))).toBe('Today, 15:30 – 16:00');
    expect(said(event, viewpointAt(undefined, { locale: 'en-US', clock24: false }))).toBe(
        'Today, 3:30 PM – 4:00 PM',
    );
});

test('a line cannot break between a time and its "PM"', () => {
    const by = viewpointAt(undefined, { locale: 'en-US', clock24: false });
    const event = eventFrom('2027-05-11T14:30', '2027-05-11T15:00');
    expect(whenWords(event, by)[1]).toMatch(/^2:30[\u00a0\u202f]PM – 3:00[\u00a0\u202f]PM$/);
    expect(startWords(event, '2027-05-11', by)).toMatch(/^2:30[\u00a0\u202f]PM$/);
});

test('a space that cannot break is as wide as one that can', () => {
    expect(textWidth('2:30\u00a0PM', 13)).toBe(textWidth('2:30 PM', 13));
});

test('a cancelled event has no countdown', () => {
    expect(liveStatus(eventFrom(undefined, undefined, { status: 'cancelled' }), viewpoint)).toBeNull();
});

test('overlaps are the timed events that are on and share time, earliest first', () => {
    const at = (id, start, end, fields) =>
        eventFrom(`2027-05-11T${start}`, `2027-05-11T${end}`, { id, ...fields });
    const event = at('self', '11:00', '12:30');
    const birthday = eventFrom('2027-05-11', '2027-05-12', { id: 'birthday' });
    const events = [
        at('late', '12:00', '14:00'),
        at('self', '12:15', '13:45'),
        at('early', '09:00', '11:01'),
        at('before', '10:00', '11:00'),
        at('after', '12:30', '13:00'),
        at('cancelled', '11:00', '12:00', { status: 'cancelled' }),
        at('declined', '11:00', '12:00', { reply: 'no' }),
        { ...event },
        birthday,
    ];
    expect(overlapsOf(event, events, viewpoint.zone).map(({ id }) => id)).toEqual(['early', 'late', 'self']);
    expect(overlapsOf({ ...event, reply: 'no' }, events, viewpoint.zone)).toEqual([]);
    expect(overlapsOf(birthday, events, viewpoint.zone)).toEqual([]);
});
