import { anchorOf, changesOf } from '@/events/editing/draft';
import { weekdaysOf } from '@/events/editing/draftRepeat';
import { addReminder, edited, set, setRepeat, setTimes, startOn, weekly } from '../../support/editing';

const ODD_ALARMS = [
    { relativeOffsetMinutes: 540 },
    { relativeOffsetMinutes: -60_480 },
    { relativeOffsetMinutes: -0.5 },
    { relativeOffsetMinutes: 0, absoluteDate: '2027-05-01T08:00:00Z' },
    { relativeOffsetMinutes: 0, trigger: 'location' },
];

const AS_OTHER_APPS_WRITE = {
    title: ' Choir ',
    startDate: '2027-05-04T16:00:07Z',
    location: '',
    notes: '<b>Soup</b><br>Bread &amp; jam\n',
    recurrence: weekly({ frequency: 'monthly', foreign: 'FREQ=MONTHLY;BYDAY=1TU' }),
    alarms: [...ODD_ALARMS, { relativeOffsetMinutes: -10 }, { relativeOffsetMinutes: -10 }],
};

test('an untouched form changes nothing, however the event was written', () => {
    expect(changesOf(edited(AS_OTHER_APPS_WRITE, []))).toEqual({});
});

test('a new title is trimmed, and is the only change', () => {
    expect(changesOf(edited(AS_OTHER_APPS_WRITE, [set({ title: ' Band  ' })]))).toEqual({ title: 'Band' });
});

test('a change that is taken back is no change', () => {
    const steps = [startOn('2027-05-07'), startOn('2027-05-04'), setRepeat({ weekdays: [4, 2] })];
    expect(changesOf(edited({ recurrence: weekly({ daysOfWeek: [2, 4] }) }, steps))).toEqual({});
});

test('a new end alone leaves the start out', () => {
    const endDate = '2027-05-04T18:00:00.000Z';
    expect(changesOf(edited({}, [setTimes({ endDate })]))).toEqual({ endDate });
});

test('emptied text is stored as none', () => {
    const editing = edited({ location: 'Hall', notes: 'Bring scores' }, [set({ location: ' ', notes: '' })]);
    expect(changesOf(editing)).toEqual({ location: null, notes: null });
});

test('reminders that the editor cannot express survive a new one, and a repeated time is stored once', () => {
    const editing = edited({ alarms: ODD_ALARMS }, [addReminder('0'), addReminder('10'), addReminder('010')]);
    expect(changesOf(editing)).toEqual({
        alarms: [...ODD_ALARMS, { relativeOffsetMinutes: 0 }, { relativeOffsetMinutes: -10 }],
    });
});

describe('weekdays', () => {
    const shown = (editing) => weekdaysOf(editing.draft.repeat, anchorOf(editing));

    test('follow a moved start on screen, while the rule is left to the store', () => {
        const editing = edited({ recurrence: weekly({ daysOfWeek: [2, 5] }) }, [startOn('2027-05-05')]);
        expect(shown(editing)).toEqual([3, 5]);
        expect(Object.keys(changesOf(editing))).toEqual(['startDate', 'endDate']);
    });

    test('are sent as shown when another part of the rule changes too', () => {
        const steps = [startOn('2027-05-05'), setRepeat({ interval: '2' })];
        expect(changesOf(edited({ recurrence: weekly() }, steps)).recurrence).toEqual(
            weekly({ interval: 2, daysOfWeek: [3] }),
        );
    });

    test('stay once the user has chosen them', () => {
        const steps = [setRepeat({ frequency: 'weekly', weekdays: [2, 1] }), startOn('2027-05-07')];
        expect(shown(edited({}, steps))).toEqual([1, 2]);
    });
});

test.each([
    ['never', { endDate: null, occurrence: null }],
    ['onDate', { endDate: '2027-07-01', occurrence: null }],
    ['afterCount', { endDate: null, occurrence: 5 }],
])('a rule keeps only the ending that is chosen: %s', (ends, ending) => {
    const repeat = { frequency: 'daily', weekdays: [1], ends, endDate: '2027-07-01', count: '5' };
    expect(changesOf(edited({}, [setRepeat(repeat)]))).toEqual({
        recurrence: { frequency: 'daily', interval: 1, daysOfWeek: null, ...ending },
    });
});

test('choosing no repeat removes the rule', () => {
    expect(changesOf(edited({ recurrence: weekly() }, [setRepeat({ frequency: null })]))).toEqual({
        recurrence: null,
    });
});
