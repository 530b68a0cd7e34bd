import fs from 'node:fs';
import { HOUR } from '@/Limits';
import { calendars, HOLIDAYS, HOME, remind, rule, setUp, setZone, WORK } from '../../support/phones';

/** A phone with items as other apps write them. `put` adds an hour from Tuesday 4 May at 18:00. */
function ios(options, kind = 'iOS') {
    const world = setUp(kind, options);
    const { kit } = world.phone;
    const put = ({ start = world.time('05-04 18:00'), ...more } = {}) =>
        kit.put({
            calendarId: HOME,
            title: 'Meeting',
            zone: 'Europe/Berlin',
            start,
            end: start + HOUR,
            ...more,
        });
    return { ...world, kit, put };
}

test('the library still writes weekdays from Monday = 1, which the store makes up for', () => {
    const folder = 'node_modules/expo-calendar';
    expect(JSON.parse(fs.readFileSync(`${folder}/package.json`, 'utf8')).version).toBe('57.0.7');
    expect(fs.readFileSync(`${folder}/ios/Records/RecurrenceRuleRecords.swift`, 'utf8')).toContain(
        'case monday = 1',
    );
});

test('acceptance check 7: a reminder is stored as an alarm ten minutes before the start', async () => {
    const { create, kit } = ios();
    await create('05-04 10:20', { alarms: remind(10) });
    expect(kit.data.items).toMatchObject([{ zone: 'Europe/Berlin', alarms: [{ relativeOffset: -10 }] }]);
});

test("prefers the phone's default calendar if it is writable, and replaces a colour that is out of range", async () => {
    const { store, phone } = ios({ given: [{ ...calendars[0], color: '#10A00FF' }, ...calendars.slice(1)] });
    expect((await store.listCalendars())[0].color).toBe('#8E8CFF');
    phone.defaultId = WORK;
    expect(await store.defaultCalendarId()).toBe(WORK);
    phone.defaultId = HOLIDAYS;
    expect(await store.defaultCalendarId()).toBe(HOME);
});

test('reads a missing title, the status, the link and every kind of alarm', async () => {
    const { put, list, at } = ios();
    const absoluteDate = at('05-01 09:00');
    const alarms = [
        { relativeOffset: -0.4 },
        { relativeOffset: 0, absoluteDate },
        { relativeOffset: 0, structuredLocation: {} },
    ];
    put({ title: null, status: 'cancelled', url: 'https://example.com/a', alarms });
    expect(await list()).toMatchObject([
        {
            title: '',
            status: 'cancelled',
            url: 'https://example.com/a',
            alarms: [{ relativeOffsetMinutes: 0 }, { absoluteDate }, { trigger: 'location' }],
        },
    ]);
});

test('a change of reminders keeps the fixed-time and location ones', async () => {
    const { put, on, edit, at } = ios();
    const structuredLocation = {
        title: 'Office',
        proximity: 'enter',
        radius: 80,
        coord: { latitude: 1, longitude: 2 },
    };
    const odd = [
        { relativeOffset: 0, absoluteDate: at('05-01 09:00') },
        { relativeOffset: 0, structuredLocation },
    ];
    const item = put({ alarms: odd });
    await edit('05-04', { alarms: [...(await on('05-04')).alarms, ...remind(5)] });
    expect(item.alarms).toEqual([...odd, { relativeOffset: -5 }]);
});

test('guests, link and zone survive a split, and the end of a repeat', async () => {
    const { put, edit, kit, list } = ios();
    const kept = { guests: ['guest@example.com'], url: 'https://example.com/a%2Fb', zone: 'Europe/Lisbon' };
    put({ ...kept, rule: { frequency: 'daily' } });
    await edit('05-05', { title: 'Later' }, 'following');
    await edit('05-06', { recurrence: null }, 'following');
    expect(kit.data.items).toMatchObject([kept, kept, { ...kept, rule: null }]);
    expect(await list()).toHaveLength(3);
});

test('a rule is not cleared unless the occurrence was really split off', async () => {
    const { put, edit, kit, starts } = ios();
    const item = put({ rule: { frequency: 'daily' } });
    kit.save = (event) => Object.assign(item, { rule: event.fields.rule });
    await expect(edit('05-06', { recurrence: null }, 'following')).rejects.toThrow('Only part');
    expect(await starts()).toEqual(['05-04 18:00', '05-05 18:00', '05-06 18:00']);
});

test('a foreign rule is never sent back, and cannot change its day', async () => {
    const { put, edit, dates, on, starts } = ios();
    put({ rule: { frequency: 'monthly', weekdays: [{ day: 3, week: 1 }], count: 3 } });
    expect((await on('06-01')).recurrence.foreign).toBe('FREQ=MONTHLY;BYDAY=1TU;COUNT=3');
    await expect(edit('06-01', dates('06-02 18:00'), 'following')).rejects.toThrow(
        'custom repeat cannot be moved',
    );
    await edit('06-01', dates('06-01 09:00'), 'following');
    expect(await starts()).toEqual(['05-04 18:00', '06-01 09:00', '07-06 09:00']);
});

test('a monthly rule that names its day follows a move to another', async () => {
    const { put, edit, dates, starts } = ios();
    put({ rule: { frequency: 'monthly', monthDays: [4], count: 3 } });
    await edit('06-04', dates('06-09 18:00'), 'following');
    expect(await starts()).toEqual(['05-04 18:00', '06-09 18:00', '07-09 18:00']);
});

test('weekdays are shown as they fall for the user, or left alone where the zone is unknown', async () => {
    for (const [kind, shown] of [
        ['iOS', { daysOfWeek: [3, 5] }],
        ['iOS, no bridge', { foreign: 'FREQ=WEEKLY;BYDAY=TU,TH' }],
    ]) {
        const { put, on } = ios({}, kind);
        put({ rule: { frequency: 'weekly', weekdays: [{ day: 3 }, { day: 5 }] } });
        setZone('Pacific/Auckland');
        expect((await on('05-05')).recurrence).toMatchObject(shown);
    }
});

describe('a series that is kept in a zone with another date', () => {
    test.each([
        ['Asia/Tokyo', '18:00'],
        ['America/Los_Angeles', '06:00'],
    ])('stays in %s when weekdays are chosen', async (zone, clock) => {
        const { put, time, edit, starts, kit } = ios();
        put({ zone, start: time(`05-04 ${clock}`), rule: { frequency: 'weekly' } });
        const recurrence = rule('weekly', { daysOfWeek: [2, 4], occurrence: 4 });
        await edit('05-11', { recurrence }, 'following');
        expect(await starts()).toEqual(
            ['05-04', '05-11', '05-13', '05-18', '05-20'].map((day) => `${day} ${clock}`),
        );
        expect(kit.data.items).toMatchObject([{ zone }, { zone }]);
    });

    test('keeps its zone, weekdays and count when a new hour crosses midnight there', async () => {
        const { put, time, edit, dates, starts, kit } = ios();
        const weekdays = [{ day: 3 }, { day: 5 }];
        put({
            zone: 'Asia/Tokyo',
            start: time('05-04 12:00'),
            rule: { frequency: 'weekly', weekdays, count: 4 },
        });
        await edit('05-06', dates('05-06 19:00'), 'following');
        expect(await starts()).toEqual(['05-04 12:00', '05-06 19:00', '05-11 19:00', '05-13 19:00']);
        expect(kit.data.items).toMatchObject([{ zone: 'Asia/Tokyo' }, { zone: 'Asia/Tokyo' }]);
    });

    test('is edited from an occurrence on only where the bridge tells its zone', async () => {
        // Wednesday and Thursday in Tokyo are Tuesday and Wednesday here, so Wednesday seems to fit.
        const series = {
            zone: 'Asia/Tokyo',
            rule: { frequency: 'weekly', weekdays: [{ day: 4 }, { day: 5 }], count: 4 },
        };
        const { put, edit, dates, starts } = ios();
        put(series);
        await edit('05-05', dates('05-06 18:00'), 'following');
        expect(await starts()).toEqual(['05-04 18:00', '05-06 18:00', '05-11 18:00', '05-13 18:00']);

        const blind = ios({}, 'iOS, no bridge');
        blind.put(series);
        expect(await blind.store.refusals(await blind.on('05-05'))).toMatchObject({
            edit: { this: null, following: expect.stringContaining('time zone') },
            delete: { this: null, following: null },
        });
    });
});

describe.each([true, false])(
    'where a detached occurrence keeps the id of its series: %s',
    (detachedKeepsId) => {
        test('it is found again, offers only "This event", and can be edited and deleted', async () => {
            const { store, kit, put, on, edit, remove, dates, agenda } = ios();
            kit.detachedKeepsId = detachedKeepsId;
            put({ rule: { frequency: 'daily', count: 3 } });
            const seen = await on('05-05');
            await edit('05-05', dates('05-20 07:00'));
            const moved = await store.locate(seen);
            expect(moved).toMatchObject({ ...dates('05-20 07:00'), recurring: true });
            const refused = { this: null, following: expect.stringContaining('by itself') };
            expect(await store.refusals(moved)).toMatchObject({ edit: refused, delete: refused });
            await expect(remove('05-20', 'following')).rejects.toThrow('by itself');
            await edit('05-20', { title: 'Own' });
            expect(await agenda()).toEqual(['05-04 18:00 Meeting', '05-06 18:00 Meeting', '05-20 07:00 Own']);
            await remove('05-20');
            expect(await agenda()).toEqual(['05-04 18:00 Meeting', '05-06 18:00 Meeting']);
        });
    },
);

test('a write goes to its own series when another starts at the same time', async () => {
    const { store, put, list, agenda } = ios();
    for (const title of ['A', 'B']) put({ title, rule: { frequency: 'daily', count: 2 } });
    await store.delete((await list())[3], 'following');
    expect(await agenda()).toEqual(['05-04 18:00 A', '05-04 18:00 B', '05-05 18:00 A']);
});

test('a delete that silently does nothing is reported', async () => {
    const { put, kit, remove } = ios();
    put();
    kit.remove = () => {};
    await expect(remove('05-04')).rejects.toThrow('did not delete');
});

test('the calendar app is opened for editing, and the store goes on working meanwhile', async () => {
    const { store, phone, put, on, list } = ios();
    const { title, start } = put();
    const step = phone.step.bind(phone);
    phone.step = (name, effect) => (name === 'open' ? new Promise(effect) : step(name, effect));
    void store.openInSystemCalendar(await on('05-04'));
    expect(await list()).toHaveLength(1);
    expect(phone.opened).toEqual([{ title, start }]);
});
