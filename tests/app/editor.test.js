import { editorIsOpen, HOLIDAYS, launch, press, pressSave, settle, type } from '../support/appShell';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { usePreferences } from '@/state/preferences';
import { weekly } from '../support/editing';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: require('react-native').View,
    DateTimePickerAndroid: { open: jest.fn() },
}));

const TUESDAY_18 = Date.parse('2027-05-04T18:00+02:00');
const CHOIR = {
    id: 'choir',
    calendarId: 'home',
    title: 'Choir',
    startDate: '2027-05-04T16:00:00.000Z',
    endDate: '2027-05-04T17:00:00.000Z',
};
const SERIES = { ...CHOIR, recurrence: weekly({ daysOfWeek: [2], occurrence: 4 }) };

const pick = (label, time) => fireEvent(screen.getByLabelText(label), 'valueChange', {}, new Date(time));
const days = (events) => events.map(({ startDate }) => startDate.slice(5, 10));

async function launchOn(event, action, index = 0) {
    const app = await launch({ events: [event] });
    await app.begin(action, (await app.stored())[index]);
    return app;
}

async function launchNew(options) {
    const app = await launch(options);
    await app.begin('create', TUESDAY_18);
    return app;
}

afterEach(async () => {
    jest.restoreAllMocks();
    await AsyncStorage.clear();
});

describe('a new event', () => {
    test('is stored with every field, the default reminder included, and shows its hidden calendar', async () => {
        await AsyncStorage.setItem(
            'settings',
            '{"defaultReminderMinutes":15,"hiddenCalendarIds":["home","work"]}',
        );
        const { stored } = await launchNew();
        type('Title', ' Swim ');
        await press('Calendar, Work');
        expect(screen.queryByText('Holidays')).toBeNull();
        await press('Home, Local', 'radio');
        pick('Start time', '2027-05-04T07:30+02:00');
        await press('Repeat, None');
        await press('Weekly', 'radio');
        type('Interval', '2');
        await press('Thursday', 'checkbox');
        await press('Repeat ends, Never');
        await press('On a date', 'radio');
        pick('Last day', '2027-05-18T00:00+02:00');
        await press('Add reminder');
        await press('Another time');
        type('Reminder 2, minutes before', '45');
        type('Location', 'Pool');
        type('Notes', 'Goggles');
        await pressSave();

        const events = await stored();
        expect(days(events)).toEqual(['05-04', '05-06', '05-18']);
        expect(events[0]).toMatchObject({
            title: 'Swim',
            calendarId: 'home',
            startDate: '2027-05-04T05:30:00.000Z',
            endDate: '2027-05-04T06:30:00.000Z',
            location: 'Pool',
            notes: 'Goggles',
            alarms: [{ relativeOffsetMinutes: -15 }, { relativeOffsetMinutes: -45 }],
        });
        expect(usePreferences.getState().hiddenCalendarIds).toEqual(['work']);
        expect(editorIsOpen()).toBe(false);
    });

    test('starts in a calendar that is shown, and leaves the hidden default hidden', async () => {
        await AsyncStorage.setItem('settings', '{"hiddenCalendarIds":["work"]}');
        const { stored } = await launchNew();
        type('Title', 'Swim');
        await pressSave();
        expect(await stored()).toMatchObject([{ calendarId: 'home' }]);
        expect(usePreferences.getState().hiddenCalendarIds).toEqual(['work']);
    });

    test('made all-day has its default reminder at 09:00 the day before, and gets it back', async () => {
        await AsyncStorage.setItem('settings', '{"defaultReminderMinutes":10}');
        const { stored } = await launchNew();
        type('Title', 'Swim');
        await press('All day', 'switch');
        await press('All day', 'switch');
        expect(screen.getByText('10 min before')).toBeVisible();
        await press('All day', 'switch');
        await pressSave();
        expect(await stored()).toMatchObject([{ alarms: [{ relativeOffsetMinutes: -15 * 60 }] }]);
    });

    test("with no calendar on Android names Google Calendar's sharing switch", async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        await launchNew({ calendars: [] });
        expect(
            screen.getByText(/takes new events.*Share Google Calendar data with other apps/),
        ).toBeVisible();
        await press('OK');
        await press('Settings');
        expect(screen.getByText(/Missing a calendar.*Share Google Calendar data/)).toBeVisible();
    });

    test('is not stored while a field is at fault', async () => {
        const { stored } = await launchNew();
        pick('End time', '2027-05-04T17:00+02:00');
        expect(screen.getByText('The end must be after the start.')).toBeVisible();
        expect(screen.queryByText('Enter a title.')).toBeNull();
        await pressSave();
        expect(screen.getByText('Enter a title.')).toBeVisible();
        expect(await stored()).toEqual([]);
    });

    test('takes five reminders and no more', async () => {
        await launchNew();
        for (const minutes of [5, 10, 15, 30]) {
            await press('Add reminder');
            await press(`${minutes} min before`);
        }
        await press('Add reminder');
        await press('At the start');
        expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
        await press('Remove reminder 2');
        expect(screen.queryByText('10 min before')).toBeNull();
        expect(screen.getByRole('button', { name: 'Add reminder' })).toBeVisible();
    });

    test('is stored once after a double tap on Save', async () => {
        const { stored } = await launchNew();
        type('Title', 'Swim');
        const save = screen.getByRole('button', { name: 'Save' });
        await settle(() => [fireEvent.press(save), fireEvent.press(save)]);
        expect(await stored()).toHaveLength(1);
    });

    test('keeps its input when the write fails, and is stored once on a retry', async () => {
        const { store, stored } = await launchNew();
        type('Title', 'Swim');
        store.failWrites('The calendar is full.');
        await pressSave();
        expect(screen.getByText('The calendar is full.')).toBeVisible();
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swim');

        store.failWrites(null);
        await pressSave();
        expect(await stored()).toMatchObject([{ title: 'Swim' }]);
        expect(screen.queryByText('The calendar is full.')).toBeNull();
    });

    test("uses Android's dialogs in the phone's zone and clock", async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        await launchNew();
        await press('Start time, 18:00');
        const [options] = DateTimePickerAndroid.open.mock.lastCall;
        expect(options).toMatchObject({
            mode: 'time',
            value: new Date(TUESDAY_18),
            timeZoneName: 'Europe/Berlin',
            is24Hour: true,
        });
        await settle(() => options.onValueChange({}, new Date('2027-05-04T15:30+02:00')));
        expect(screen.getByRole('button', { name: 'End time, 16:30' })).toBeVisible();
    });
});

test('a copy keeps its link and the distance of a fixed-time reminder, and can lose any reminder', async () => {
    const alarms = [
        { relativeOffsetMinutes: 0, absoluteDate: '2027-05-04T14:00:00.000Z' },
        { relativeOffsetMinutes: 30 },
    ];
    const { stored } = await launchOn({ ...CHOIR, alarms, url: 'https://example.com/choir' }, 'copy');
    pick('Start date', '2027-06-04T18:00+02:00');
    await press('Remove reminder 2');
    await pressSave();
    expect((await stored())[1]).toMatchObject({
        url: 'https://example.com/choir',
        alarms: [{ relativeOffsetMinutes: -120 }],
    });
});

test.each(['edit', 'copy'])(
    '%s shows only the start of notes past the limit, and keeps them whole',
    async (action) => {
        const notes = '<p>Line</p> '.repeat(90_000);
        const { stored } = await launchOn({ ...CHOIR, notes }, action);
        const { value, readOnly } = screen.getByLabelText('Notes').props;
        expect([value.length < 1000, readOnly]).toEqual([true, true]);
        type('Title', 'Band');
        await pressSave();
        expect((await stored()).find(({ title }) => title === 'Band').notes === notes).toBe(true);
    },
);

describe('leaving', () => {
    test('asks nothing when nothing changed', async () => {
        await launchOn(CHOIR, 'edit');
        expect(editorIsOpen()).toBe(true);
        await press('Cancel');
        expect(editorIsOpen()).toBe(false);
    });

    test('with changes asks first, also on Back', async () => {
        const listen = jest.spyOn(BackHandler, 'addEventListener');
        const { stored } = await launchOn(CHOIR, 'edit');
        type('Title', 'Band');
        await settle(listen.mock.lastCall[1]);
        await press('Keep editing');
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Band');
        await press('Cancel');
        await press('Discard');
        expect(editorIsOpen()).toBe(false);
        expect(await stored()).toMatchObject([{ title: 'Choir' }]);
    });

    test('waits for a save that is under way', async () => {
        const listen = jest.spyOn(BackHandler, 'addEventListener');
        const { store } = await launchOn(CHOIR, 'copy');
        let fail;
        jest.spyOn(store, 'create').mockReturnValue(new Promise((_, reject) => (fail = reject)));
        await pressSave();
        await settle(listen.mock.lastCall[1]);
        await settle(() => fail(new Error('Not saved.')));
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Choir (copy)');
    });
});

describe('a repeating event', () => {
    test('moved to Wednesday with "This and following" repeats on Wednesdays', async () => {
        const { stored } = await launchOn(SERIES, 'edit', 1);
        await press('This and following');
        pick('Start date', '2027-05-12T18:00+02:00');
        expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Wednesday');
        await pressSave();
        expect(days(await stored())).toEqual(['05-04', '05-12', '05-19', '05-26']);
    });

    test('keeps weekdays that the user chose again after moving it', async () => {
        const { stored } = await launchOn(
            { ...CHOIR, recurrence: weekly({ daysOfWeek: [2], endDate: '2027-05-26' }) },
            'edit',
            1,
        );
        await press('This and following');
        pick('Start date', '2027-05-17T18:00+02:00');
        await press('Monday', 'checkbox');
        await press('Tuesday', 'checkbox');
        await pressSave();
        expect(days(await stored())).toEqual(['05-04', '05-18', '05-25']);
    });

    test('edited as "This event" locks its repeat and calendar, and changes alone', async () => {
        const { stored } = await launchOn(SERIES, 'edit', 1);
        await press('This event');
        expect(screen.getByRole('button', { name: 'Repeat, Weekly' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Calendar, Home' })).toBeDisabled();
        type('Title', 'Concert');
        await pressSave();
        expect((await stored()).map(({ title }) => title)).toEqual(['Choir', 'Concert', 'Choir', 'Choir']);
    });

    test('with a custom rule and an odd reminder sends only the new title', async () => {
        const recurrence = weekly({ frequency: 'monthly', foreign: 'FREQ=MONTHLY;BYDAY=1TU' });
        const { store } = await launchOn(
            { ...CHOIR, recurrence, alarms: [{ relativeOffsetMinutes: 30 }] },
            'edit',
        );
        const update = jest.spyOn(store, 'update');
        await press('This and following');
        expect(screen.getByRole('button', { name: 'Repeat, Custom repeat' })).toBeDisabled();
        expect(screen.getByText('30 min after the start')).toBeVisible();
        expect(screen.queryByRole('button', { name: /^Remove reminder/ })).toBeNull();
        type('Title', 'Band');
        await pressSave();
        expect(update.mock.calls).toEqual([[expect.anything(), { title: 'Band' }, 'following']]);
    });

    test('whose occurrence was changed by itself is not shown as having no repeat', async () => {
        const { store, stored, begin } = await launch({ events: [SERIES] });
        await store.update((await stored())[1], { location: 'Hall' }, 'this');
        await begin('edit', (await stored())[1]);
        await press('This and following');
        expect(screen.getByRole('button', { name: 'Repeat, Part of a series' })).toBeDisabled();
        type('Title', 'Band');
        await pressSave();
        expect((await stored()).map(({ title }) => title)).toEqual(['Choir', 'Band', 'Band', 'Band']);
    });

    test('is copied as a single event, with the reminders that a copy can have', async () => {
        const alarms = [{ relativeOffsetMinutes: -5 }, { relativeOffsetMinutes: 0, trigger: 'location' }];
        const { stored } = await launchOn({ ...SERIES, alarms }, 'copy', 1);
        await pressSave();
        expect((await stored()).filter(({ title }) => title === 'Choir (copy)')).toMatchObject([
            { startDate: '2027-05-11T16:00:00.000Z', recurring: false, alarms: [alarms[0]] },
        ]);
    });
});

describe('the line of dates', () => {
    const line = () => screen.queryByTestId('repeat-dates')?.props.children;
    // Dates outside this year also carry theirs.
    beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(TUESDAY_18));

    test('of a fortnightly repeat follows the first day of the week, and is what gets stored', async () => {
        await AsyncStorage.setItem('settings', '{"weekStart":0}');
        const { stored } = await launchNew();
        expect(line()).toBeUndefined();
        type('Title', 'Swim');
        pick('Start date', '2027-06-13T18:00+02:00');
        await press('Repeat, None');
        await press('Weekly', 'radio');
        await press('Tuesday', 'checkbox');
        type('Interval', '');
        expect(line()).toBeUndefined();
        type('Interval', '2');
        expect(line()).toBe('Sun, Jun 13 · Tue, Jun 15 · Sun, Jun 27 · Tue, Jun 29 and so on.');
        await pressSave();
        expect(days(await stored()).slice(0, 4)).toEqual(['06-13', '06-15', '06-27', '06-29']);
    });

    test('shows the months that the 31st skips, the total and the last', async () => {
        await launchNew();
        pick('Start date', '2027-08-31T18:00+02:00');
        await press('Repeat, None');
        await press('Monthly', 'radio');
        await press('Repeat ends, Never');
        await press('After a count', 'radio');
        type('Number of times', '5');
        expect(line()).toBe(
            'Tue, Aug 31 · Sun, Oct 31 · Fri, Dec 31 · Mon, Jan 31, 2028 … 5 events in all, the last on Fri, Mar 31, 2028.',
        );
    });

    test('shows what a lower count gives from the third event on', async () => {
        const { stored } = await launchOn({ ...CHOIR, recurrence: weekly({ occurrence: 5 }) }, 'edit', 2);
        await press('This and following');
        expect(line()).toBe('Tue, May 18 · Tue, May 25 · Tue, Jun 1: 3 events from this one on.');
        type('Number of times', '4');
        expect(line()).toBe(
            'Tue, May 18 · Tue, May 25 · Tue, Jun 1 · Tue, Jun 8: 4 events from this one on.',
        );
        await pressSave();
        expect(days(await stored()).slice(2)).toEqual(['05-18', '05-25', '06-01', '06-08']);
    });

    test('shows where a fortnightly repeat goes when one of its days moves', async () => {
        const recurrence = weekly({ interval: 2, daysOfWeek: [2, 4] });
        const { stored } = await launchOn({ ...CHOIR, recurrence }, 'edit', 1);
        await press('This and following');
        pick('Start date', '2027-05-10T18:00+02:00');
        expect(line()).toBe('Mon, May 10 · Tue, May 11 · Mon, May 24 · Tue, May 25 and so on.');
        await pressSave();
        expect(days(await stored()).slice(0, 5)).toEqual(['05-04', '05-10', '05-11', '05-24', '05-25']);
    });

    test('keeps its weeks when only the end changes, whichever day starts the week', async () => {
        await AsyncStorage.setItem('settings', '{"weekStart":0}');
        await launchOn({ ...CHOIR, recurrence: weekly({ interval: 2, daysOfWeek: [0, 2] }) }, 'edit');
        await press('This and following');
        const [before] = line().split(' and so on');
        await press('Repeat ends, Never');
        await press('After a count', 'radio');
        expect(line().split(' … ')[0]).toBe(before);
    });
});

describe("somebody else's invitation", () => {
    const INVITATION = {
        ...SERIES,
        title: '',
        organizer: { name: 'Product', email: 'product@example.com' },
        guests: [{ name: 'Design', email: 'design@example.com', reply: 'yes', isMe: true }],
    };

    test('opens on its reminders alone, which change for the whole series', async () => {
        const { stored } = await launchOn(INVITATION, 'edit', 2);
        expect(screen.getByText(/only its reminders.*whole series/)).toBeVisible();
        expect(screen.getByLabelText('Title').props.readOnly).toBe(true);
        expect(screen.getByRole('button', { name: 'Calendar, Home' })).toBeDisabled();
        expect(screen.queryByLabelText(/^(Start|Repeat|Location|Notes)/)).toBeNull();
        await press('Add reminder');
        await press('5 min before');
        await pressSave();
        expect((await stored()).map(({ id, alarms }) => [id, alarms])).toEqual(
            Array(4).fill(['choir', [{ relativeOffsetMinutes: -5 }]]),
        );
    });

    test('can lose one event but not the following, and says that guests may be told', async () => {
        const { stored } = await launchOn(INVITATION, 'remove', 2);
        expect(screen.getByText('This event repeats. Its guests may be told.')).toBeVisible();
        expect(screen.getByRole('button', { name: /^This and following/ })).toBeDisabled();
        await press('This event');
        expect(days(await stored())).toEqual(['05-04', '05-11', '05-25']);
    });
});

describe('delete', () => {
    test('asks once, and does nothing on Cancel', async () => {
        const { stored, begin } = await launchOn(CHOIR, 'remove');
        await press('Cancel');
        await begin('showMenu', (await stored())[0]);
        await press('Delete');
        expect(await stored()).toHaveLength(1);
        await press('Delete');
        expect(await stored()).toEqual([]);
    });

    test('of "This event" leaves the rest of the series', async () => {
        const { stored } = await launchOn(SERIES, 'remove', 2);
        expect(screen.getByText(/“Following” runs from Tue, May 18/)).toBeVisible();
        await press('This event');
        expect(days(await stored())).toEqual(['05-04', '05-11', '05-25']);
    });

    test('that fails says why', async () => {
        const { store } = await launchOn(CHOIR, 'remove');
        store.failWrites('The calendar is busy.');
        await press('Delete');
        expect(screen.getByText('The calendar is busy.')).toBeVisible();
    });
});

describe('refusals', () => {
    async function launchRefusing(event, action, refusals) {
        const { store, stored, begin } = await launch({ events: [event] });
        jest.spyOn(store, 'refusals').mockResolvedValue({ edit: refusals, delete: refusals });
        const openElsewhere = jest.spyOn(store, 'openInSystemCalendar').mockResolvedValue();
        await begin(action, (await stored())[0]);
        return openElsewhere;
    }

    test('one refused scope gives its reason before the editor opens, and the system calendar', async () => {
        const openElsewhere = await launchRefusing(SERIES, 'edit', {
            this: null,
            following: 'It has guests.',
        });
        expect(screen.getByRole('button', { name: 'This and following, It has guests.' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'This event' })).toBeEnabled();
        await press('Open in calendar app');
        expect(openElsewhere).toHaveBeenCalledWith(expect.objectContaining({ id: 'choir' }));
        expect(editorIsOpen()).toBe(false);
    });

    test.each(['edit', 'remove'])('a wholly refused %s offers only the system calendar', async (action) => {
        await launchRefusing(CHOIR, action, { this: 'Not in this build.', following: 'Not in this build.' });
        expect(screen.getByText('Not in this build.')).toBeVisible();
        expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
            'Open in calendar app',
            'Cancel',
        ]);
    });

    test("a read-only event's menu has only Copy, which goes to the default calendar", async () => {
        const { stored } = await launchOn({ ...CHOIR, calendarId: HOLIDAYS.id }, 'showMenu');
        expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
        await press('Copy');
        await pressSave();
        expect((await stored()).map(({ calendarId }) => calendarId)).toEqual(['holidays', 'work']);
    });
});
