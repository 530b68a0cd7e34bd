import { repeatWords } from '@/events/words/repeatWords';
import { eventFrom, eventWith, viewpointAt } from '../../support/wording';

function said(rule, { date = '2027-05-11', weekStart = 1 } = {}) {
    const recurrence = { frequency: 'daily', interval: 1, daysOfWeek: null, endDate: null, occurrence: null };
    const event = eventFrom(`${date}T11:00`, `${date}T12:00`, { recurrence: { ...recurrence, ...rule } });
    const { pattern, detail } = repeatWords(event, weekStart, viewpointAt());
    return pattern + detail;
}

test.each([
    [{}, 'Every day'],
    [{ interval: 3, occurrence: 5 }, 'Every 3 days, 5 times'],
    [{ frequency: 'weekly' }, 'Every week on Tuesday'],
    [{ frequency: 'weekly', interval: 2, daysOfWeek: [4, 2] }, 'Every 2 weeks on Tuesday and Thursday'],
    [{ frequency: 'weekly', daysOfWeek: [1, 2, 3, 4, 5] }, 'Every weekday'],
    [{ frequency: 'weekly', daysOfWeek: [0, 1, 2, 3, 4, 5, 6] }, 'Every day'],
    [{ frequency: 'monthly', endDate: '2027-12-11' }, 'Every month on the 11th, until Sat 11 Dec'],
    [{ frequency: 'yearly' }, 'Every year on 11 May'],
])('%j reads "%s"', (rule, words) => expect(said(rule).replace('Sat,', 'Sat')).toBe(words));

test("weekdays come in the order of the user's week", () => {
    const rule = { frequency: 'weekly', daysOfWeek: [0, 2, 6] };
    expect(said(rule, { weekStart: 1 })).toBe('Every week on Tue, Sat and Sun');
    expect(said(rule, { weekStart: 0 })).toBe('Every week on Sun, Tue and Sat');
    expect(said(rule, { weekStart: 6 })).toBe('Every week on Sat, Sun and Tue');
});

test('a day that some months or years lack says so', () => {
    expect(said({ frequency: 'monthly' }, { date: '2027-01-31' })).toBe(
        'Every month on the 31st, skipping shorter months',
    );
    expect(said({ frequency: 'yearly' }, { date: '2028-02-29' })).toBe(
        'Every year on 29 Feb, in leap years only',
    );
});

test.each([
    ['FREQ=MONTHLY;BYDAY=2TU', 'Every month on the second Tuesday'],
    ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2;', 'Every month on the second Tuesday'],
    ['FREQ=MONTHLY;INTERVAL=3;BYDAY=+1MO,-1FR', 'Every 3 months on the first Monday and last Friday'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Every month on the last weekday'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,22,-1', 'Every month on the 1st, 22nd and last day'],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November'],
    ['FREQ=YEARLY;BYMONTH=5,11', 'Every year on the 11th of May and November'],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=HOURLY;INTERVAL=4', 'Every 4 hours'],
])('%s from another app reads "%s"', (foreign, words) => expect(said({ foreign })).toBe(words));

test.each([
    '',
    'nonsense',
    'FREQ=constructor',
    'FREQ=DAILY;INTERVAL=2;BYDAY=MO,TU',
    'FREQ=DAILY;BYHOUR=9,17',
    'FREQ=WEEKLY;BYDAY=MO,TU;BYSETPOS=1',
    'FREQ=WEEKLY;BYMONTH=6',
    'FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13',
    'FREQ=MONTHLY;BYDAY=MO,WE;BYSETPOS=1',
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    'FREQ=MONTHLY;BYMONTH=1,2;BYDAY=1MO',
    'FREQ=YEARLY;BYDAY=2MO',
    'FREQ=YEARLY;BYMONTHDAY=11',
    'FREQ=YEARLY;BYWEEKNO=20',
    'FREQ=YEARLY;BYMONTH=3,9;BYDAY=MO;BYSETPOS=1',
])('"%s" is a custom repeat', (foreign) => expect(said({ foreign })).toBe('Custom repeat'));

test('an occurrence changed by itself is part of a series, and a single event says nothing', () => {
    expect(repeatWords(eventWith({ recurring: true }), 1, viewpointAt()).pattern).toBe('Part of a series');
    expect(repeatWords(eventWith({}), 1, viewpointAt())).toBeNull();
});

test('a rule that counts the days of another zone names it, when the phone is on another day', () => {
    const inTokyo = viewpointAt(undefined, { timeZone: 'Asia/Tokyo' });
    const readInTokyo = (start, rule) => {
        const recurrence = { frequency: 'monthly', interval: 1, daysOfWeek: null, ...rule };
        const event = eventFrom(start, start, { recurrence, timeZone: 'Europe/Berlin' });
        const { pattern, detail } = repeatWords(event, 1, inTokyo);
        return pattern + detail;
    };
    const lastFriday = { foreign: 'FREQ=MONTHLY;BYDAY=-1FR' };
    expect(readInTokyo('2027-05-28T21:30', lastFriday)).toBe('Every month on the last Friday, Berlin time');
    expect(readInTokyo('2027-05-28T09:30', lastFriday)).toBe('Every month on the last Friday');
    expect(readInTokyo('2027-05-31T21:30')).toBe(
        'Every month on the 31st, Berlin time, skipping shorter months',
    );
    expect(readInTokyo('2027-05-28T21:30', { frequency: 'weekly' })).toBe('Every week on Saturday');
});
