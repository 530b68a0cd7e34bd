import { problemsOf } from '@/events/editing/problems';
import { addReminder, edited, set, setRepeat, setTimes, startOn, weekly } from '../../support/editing';

const atFault = (...editing) => Object.keys(problemsOf(edited(...editing)));
const daily = (change) => setRepeat({ frequency: 'daily', ...change });

test.each([
    ['a blank title', set({ title: ' \n' }), 'title'],
    ['a title past the limit', set({ title: 'x'.repeat(1001) }), 'title'],
    ['a location past the limit', set({ location: 'x'.repeat(2001) }), 'location'],
    ['notes past the limit', set({ notes: 'x'.repeat(100_001) }), 'notes'],
    ['an end at the start', setTimes({ endDate: '2027-05-04T16:00:00Z' }), 'end'],
    [
        'a last day before the first',
        setTimes({ allDay: true, startDate: '2027-05-04', endDate: '2027-05-03' }),
        'end',
    ],
    ...['0', '100', '', '1.5', '-1', '1e1'].map((interval) => [
        `the interval "${interval}"`,
        daily({ interval }),
        'interval',
    ]),
    ...['0', '1000', 'ten'].map((count) => [
        `the count "${count}"`,
        daily({ ends: 'afterCount', count }),
        'count',
    ]),
    ...['-5', '40321', ''].map((minutes) => [`the reminder "${minutes}"`, addReminder(minutes), 'reminders']),
    ['no weekday', setRepeat({ frequency: 'weekly', weekdays: [] }), 'weekdays'],
    ['a repeat that ends before the start', daily({ ends: 'onDate', endDate: '2027-05-03' }), 'repeatEnd'],
    [
        'a repeat that ends before its first chosen weekday',
        setRepeat({ frequency: 'weekly', weekdays: [5], ends: 'onDate', endDate: '2027-05-06' }),
        'repeatEnd',
    ],
])('refuses %s', (_, step, field) => {
    expect(atFault({}, [step])).toEqual([field]);
});

test.each([
    [
        'an all-day event of one day',
        [setTimes({ allDay: true, startDate: '2027-05-04', endDate: '2027-05-04' })],
    ],
    ['the smallest numbers', [daily({ interval: '1', ends: 'afterCount', count: '1' }), addReminder('0')]],
    [
        'the largest numbers',
        [daily({ interval: '99', ends: 'afterCount', count: '999' }), addReminder('40320')],
    ],
    ['a repeat that ends on its first day', [daily({ ends: 'onDate', endDate: '2027-05-04' })]],
    [
        'wrong numbers that are no longer shown',
        [daily({ interval: '0', count: '' }), setRepeat({ frequency: null })],
    ],
])('accepts %s', (_, steps) => {
    expect(atFault({}, steps)).toEqual([]);
});

test('stored values that break the rules do not stop another change', () => {
    const stored = {
        title: 'x'.repeat(2000),
        endDate: '2027-05-04T16:00:00Z',
        notes: 'x'.repeat(200_000),
        recurrence: weekly({ interval: 200, foreign: 'FREQ=WEEKLY;INTERVAL=200' }),
    };
    expect(atFault(stored, [set({ location: 'Hall' })])).toEqual([]);
});

test('a series cannot move past its end, but one occurrence can', () => {
    const stored = { recurrence: weekly({ endDate: '2027-05-31' }) };
    expect(atFault(stored, [startOn('2027-06-01')], 'following')).toEqual(['repeatEnd']);
    expect(atFault(stored, [startOn('2027-06-01')], 'this')).toEqual([]);
});

test('an endless series whose count is chosen and then cleared is at fault', () => {
    const steps = [setRepeat({ ends: 'afterCount', count: '' })];
    expect(atFault({ recurrence: weekly() }, steps)).toEqual(['count']);
});

test('an event of no length can move', () => {
    expect(atFault({ endDate: '2027-05-04T16:00:00Z' }, [startOn('2027-05-06')])).toEqual([]);
});
