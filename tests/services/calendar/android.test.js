import { getCalendars, listEvents } from 'expo-calendar';
import { HOUR } from '@/Limits';
import { calendars, HOME, remind, rule, setUp, WORK } from '../../support/phones';

const SYNCED = 'Android, synced';
const LOCAL = 'Android, never synced';
const NO_BRIDGE = 'Android, no bridge';

/** A phone with rows as other apps write them. `put` adds an hour from Tuesday 4 May at 18:00. */
function android(kind, options) {
    const world = setUp(kind, options);
    const { provider } = world.phone;
    function put(columns = {}, { reminders = [], guests = [] } = {}) {
        const dtstart = columns.dtstart ?? world.time('05-04 18:00');
        const length = columns.rrule || columns.rdate ? { duration: 'PT1H' } : { dtend: dtstart + HOUR };
        const defaults = { calendar_id: HOME, title: 'Meeting', eventTimezone: 'Europe/Berlin', allDay: 0 };
        const { _id } = provider.put('events', { ...defaults, dtstart, ...length, ...columns });
        reminders.forEach((reminder) => provider.put('reminders', { event_id: _id, ...reminder }));
        guests.forEach((attendeeEmail) => provider.put('attendees', { event_id: _id, attendeeEmail }));
        world.sync();
        return _id;
    }
    return { ...world, provider, put, row: (id) => provider.event(id) };
}

describe.each([SYNCED, NO_BRIDGE])('%s', (kind) => {
    test('an all-day row in UTC is on its own date only, in Los Angeles', async () => {
        const { put, list } = android(kind, { zoneName: 'America/Los_Angeles' });
        put({
            allDay: 1,
            dtstart: Date.UTC(2027, 7, 10),
            dtend: Date.UTC(2027, 7, 11),
            eventTimezone: 'UTC',
        });
        expect(await list('08-10 18:00', '08-11')).toMatchObject([
            { startDate: '2027-08-10', endDate: '2027-08-10' },
        ]);
        expect([...(await list('08-09', '08-10')), ...(await list('08-11', '08-12'))]).toEqual([]);
    });

    test('an all-day event saved in Tokyo is stored from UTC midnight', async () => {
        const { create, provider, starts } = android(kind, { zoneName: 'Asia/Tokyo' });
        await create('05-12');
        const [dtstart, dtend] = [12, 13].map((day) => String(Date.UTC(2027, 4, day)));
        expect(provider.data.events).toMatchObject([{ dtstart, dtend, allDay: '1', eventTimezone: 'UTC' }]);
        expect(await starts()).toEqual(['05-12']);
    });

    test('acceptance check 7: a reminder is stored as minutes before the start, with the alert method', async () => {
        const { create, provider } = android(kind);
        await create('05-04 10:20', { alarms: remind(10) });
        const event_id = provider.data.events[0]._id;
        expect(provider.data.reminders).toMatchObject([{ event_id, minutes: '10', method: '1' }]);
    });

    test('reads missing titles and colours, each status and the default reminder', async () => {
        const given = [{ ...calendars[0], title: null, color: null, source: null }];
        const { store, put, list } = android(kind, { given });
        put({ title: null, eventStatus: 2 }, { reminders: [{ minutes: -1, method: 0 }] });
        put({ eventStatus: 0, description: '' });
        expect(await store.listCalendars()).toMatchObject([
            { title: 'Calendar', color: '#8E8CFF', source: '' },
        ]);
        expect(await list()).toMatchObject([
            { title: '', status: 'cancelled', alarms: [{ trigger: 'systemDefault' }] },
            { status: 'tentative', notes: null },
        ]);
    });

    test('offers no calendar in which an event would be lost or silent, and prefers the primary one', async () => {
        const [home, work] = calendars;
        const given = [
            { ...home, id: '7', visible: 0 },
            { ...home, id: '8', sync_events: 0 },
            home,
            { ...work, isPrimary: 1 },
        ];
        const { store } = android(kind, { given });
        expect(await store.listCalendars()).toEqual([
            { ...home, id: '8', writable: false, syncOff: true },
            home,
            work,
        ]);
        expect(await store.defaultCalendarId()).toBe(WORK);
    });
});

describe('reading through the bridge', () => {
    test('survives the rule and the calendar that make the library throw', async () => {
        const { store, put, list } = android(SYNCED, {
            given: [{ ...calendars[0], allowedReminders: null }],
        });
        put({ rrule: 'FREQ=WEEKLY;COUNT=2;BYDAY=TU,TH;' });
        await expect(getCalendars('event')).rejects.toThrow();
        await expect(listEvents([HOME], new Date(2027, 0), new Date(2028, 0))).rejects.toThrow();
        expect(await store.listCalendars()).toHaveLength(1);
        expect((await list()).map((event) => event.recurrence)).toEqual(
            Array(2).fill(rule('weekly', { daysOfWeek: [2, 4], occurrence: 2 })),
        );
    });

    test("gives a series' weekdays as they fall for the user", async () => {
        const { put, on, time } = android(SYNCED, { zoneName: 'America/Los_Angeles' });
        put({ dtstart: time('05-03 17:00'), eventTimezone: 'Asia/Tokyo', rrule: 'FREQ=WEEKLY;BYDAY=TU,SU' });
        expect((await on('05-08')).recurrence.daysOfWeek).toEqual([1, 6]);
    });
});

describe('writing through the bridge', () => {
    test('a series is stored with its weekdays, a duration and no end', async () => {
        const { create, provider } = android(LOCAL);
        await create('05-03 18:00', {
            recurrence: rule('weekly', { daysOfWeek: [1, 3], endDate: '2027-06-02' }),
        });
        await create('05-03', { recurrence: rule('yearly') });
        expect(provider.data.events).toMatchObject([
            {
                rrule: 'FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270602T215959Z',
                duration: 'P3600S',
                dtend: null,
                eventTimezone: 'Europe/Berlin',
            },
            { rrule: 'FREQ=YEARLY', duration: 'P1D', dtend: null, eventTimezone: 'UTC' },
        ]);
    });

    test('a cut ends the stored rule before the occurrence, and changes no other part of it', async () => {
        const { put, remove, row } = android(SYNCED);
        const exdate = 'Europe/Berlin;20270511T180000';
        const id = put({ rrule: 'FREQ=WEEKLY;COUNT=9;WKST=SU;BYDAY=TU', exdate });
        await remove('05-18', 'following');
        expect(row(id)).toMatchObject({
            rrule: 'FREQ=WEEKLY;WKST=SU;BYDAY=TU;UNTIL=20270518T155959Z',
            exdate,
        });
    });

    test('a series that never synced keeps its other occurrences, as it gets no exception row', async () => {
        const { put, remove, starts, provider, time } = android(LOCAL);
        put({ rrule: 'FREQ=DAILY;COUNT=5', dtstart: time('05-04 18:00') + 437 });
        put({ dtstart: time('05-20 09:00') });
        await remove('05-06');
        expect(await starts()).toEqual([
            '05-04 18:00',
            '05-05 18:00',
            '05-07 18:00',
            '05-08 18:00',
            '05-20 09:00',
        ]);
        expect(provider.data.events).toMatchObject([{ exdate: '20270506T160000Z' }, {}]);
    });

    test('dates that another app left out stay out', async () => {
        const { put, remove, edit, starts } = android(LOCAL);
        put({ rrule: 'FREQ=DAILY;COUNT=6', exdate: 'America/New_York;20270505T120000\n20270508T160000Z' });
        await remove('05-06');
        await edit('05-07', { title: 'Later' }, 'following');
        expect(await starts()).toEqual(['05-04 18:00', '05-07 18:00', '05-09 18:00']);
    });

    test('a write is taken back where the provider ignores EXDATE', async () => {
        const { put, edit, remove, agenda, provider } = android(LOCAL);
        const id = put({ rrule: 'FREQ=DAILY;COUNT=2' });
        provider.honoursExdate = false;
        await expect(edit('05-05', { title: 'Own' })).rejects.toThrow('did not accept');
        await expect(remove('05-05')).rejects.toThrow('did not delete');
        expect(await agenda()).toEqual(['05-04 18:00 Meeting', '05-05 18:00 Meeting']);
        expect(provider.data.events).toMatchObject([{ _id: id, exdate: null }]);
    });

    test('an edit keeps the zone, colour, privacy and the method of each reminder', async () => {
        const { put, edit, provider } = android(SYNCED);
        const kept = {
            eventTimezone: 'GMT+02:00',
            eventColor: '-123',
            accessLevel: '2',
            description: '<b>Soup</b>',
        };
        const reminders = [
            { minutes: -1, method: 0 },
            { minutes: 60, method: 2 },
            { minutes: 5, method: 1 },
        ];
        put({ rrule: 'FREQ=WEEKLY;BYDAY=TU', ...kept }, { reminders });
        const alarms = [{ relativeOffsetMinutes: 0, trigger: 'systemDefault' }, ...remind(60, 15)];
        await edit('05-11', { alarms }, 'following');
        const [, tail] = provider.data.events;
        expect(tail).toMatchObject({ ...kept, rrule: 'FREQ=WEEKLY;BYDAY=TU' });
        const stored = provider.data.reminders.filter(({ event_id }) => event_id === tail._id);
        expect(stored.map(({ minutes, method }) => `${minutes}/${method}`)).toEqual(['-1/0', '60/2', '15/1']);
    });

    test('a foreign rule can be split and given another hour, and cannot change its day', async () => {
        const { put, edit, dates, starts, on } = android(SYNCED);
        put({ rrule: 'FREQ=MONTHLY;BYDAY=1TU;COUNT=3' });
        await expect(edit('06-01', dates('06-02 18:00'), 'following')).rejects.toThrow(
            'custom repeat cannot be moved',
        );
        await edit('06-01', dates('06-01 09:00'), 'following');
        expect(await starts()).toEqual(['05-04 18:00', '06-01 09:00', '07-06 09:00']);
        expect((await on('07-06')).recurrence.foreign).toBe('FREQ=MONTHLY;BYDAY=1TU;COUNT=2');
    });

    test('a series that is only a list of dates is not taken for a single event', async () => {
        const { store, put, on, remove, starts } = android(SYNCED);
        put({ rdate: '20270601T160000Z' });
        const event = await on('06-01');
        expect(event).toMatchObject({ recurring: true, recurrence: { foreign: '' } });
        expect((await store.refusals(event)).delete.this).toContain('custom repeat');
        await expect(remove('06-01')).rejects.toThrow('custom repeat');
        expect(await starts()).toHaveLength(2);
    });

    test('a rule with added dates is never split', async () => {
        const { store, put, on, remove, starts } = android(SYNCED);
        put({ rrule: 'FREQ=DAILY;COUNT=2', rdate: '20270601T160000Z' });
        const refused = { this: null, following: expect.stringContaining('custom repeat') };
        expect(await store.refusals(await on('05-05'))).toMatchObject({ edit: refused, delete: refused });
        await remove('06-01');
        expect(await starts()).toEqual(['05-04 18:00', '05-05 18:00']);
    });

    test('guests go along to an exception, and no write that would drop them is made', async () => {
        const { store, put, on, edit, provider, time } = android(SYNCED);
        const guests = ['me@example.com', 'guest@example.com'];
        put({ rrule: 'FREQ=DAILY;COUNT=3' }, { guests });
        put({ dtstart: time('06-01 10:00') }, { guests });
        expect(await store.refusals(await on('05-05'))).toMatchObject({
            edit: { this: null, following: expect.stringContaining('guests') },
            delete: { this: null, following: null },
        });
        await expect(edit('05-05', { title: 'Own' }, 'following')).rejects.toThrow('guests');
        await expect(edit('06-01', { calendarId: WORK })).rejects.toThrow('guests');
        await edit('05-05', { title: 'Own' });
        const { _id } = provider.data.events.find(({ title }) => title === 'Own');
        expect(provider.data.attendees.filter(({ event_id }) => event_id === _id)).toHaveLength(2);
    });

    test.each([
        [['guest@example.com'], expect.stringContaining('guests')],
        [['ME@example.com'], null],
    ])(
        'in a series that never synced, with attendees %j, editing one occurrence is refused or not',
        async (guests, reason) => {
            const { store, put, on } = android(LOCAL);
            put({ rrule: 'FREQ=DAILY;COUNT=3' }, { guests });
            expect((await store.refusals(await on('05-05'))).edit.this).toEqual(reason);
        },
    );

    test('deleting a series leaves none of its changed occurrences behind', async () => {
        const { put, edit, remove, dates, list } = android(SYNCED);
        put({ rrule: 'FREQ=DAILY;COUNT=5' });
        await edit('05-07', dates('04-01 08:00'));
        await remove('05-04', 'following');
        expect(await list()).toEqual([]);
    });

    test('a sync between the read and the write fails the whole batch', async () => {
        const { put, edit, phone, row, agenda } = android(SYNCED);
        const id = put({ rrule: 'FREQ=DAILY' });
        phone.fault = (name) => void (name === 'applyBatch' && (row(id).rrule = 'FREQ=DAILY;COUNT=2'));
        await expect(edit('05-09', { title: 'Later' }, 'following')).rejects.toThrow('did not accept');
        phone.data.window = null;
        expect(await agenda()).toEqual(['05-04 18:00 Meeting', '05-05 18:00 Meeting']);
    });
});

describe.each(['memory', SYNCED, LOCAL])('%s: when the following occurrences move', (kind) => {
    test('a deleted one stays deleted and a changed one is kept, with its own title', async () => {
        const { create, edit, remove, dates, agenda } = setUp(kind);
        await create('05-04 18:00', { recurrence: rule('weekly', { occurrence: 5 }) });
        await remove('05-18');
        await edit('05-25', { title: 'Own' });
        await edit('05-11', dates('05-12 09:00'), 'following');
        expect(await agenda()).toEqual([
            '05-04 18:00 Gym',
            '05-12 09:00 Gym',
            // Without a sync id, it has become an event of its own.
            kind === LOCAL ? '05-25 18:00 Own' : '05-26 09:00 Own',
            '06-02 09:00 Gym',
        ]);
    });

    test('the moved one is not swallowed by a deletion on the day that it moves to', async () => {
        const { create, edit, remove, dates, starts } = setUp(kind);
        await create('05-04 18:00', { recurrence: rule('daily', { occurrence: 3 }) });
        await remove('05-05');
        await edit('05-04', dates('05-05 18:00'), 'following');
        expect(await starts()).toEqual(['05-05 18:00', '05-07 18:00']);
    });
});

describe.each(['memory', SYNCED])('%s: from an occurrence that was changed by itself', (kind) => {
    test('the following ones take the edit and keep their own time', async () => {
        const { create, edit, dates, agenda } = setUp(kind);
        await create('05-04 18:00', { recurrence: rule('daily', { occurrence: 3 }) });
        await edit('05-05', dates('05-05 07:00'));
        await edit('05-05', { title: 'Swim' }, 'following');
        expect(await agenda()).toEqual(['05-04 18:00 Gym', '05-05 07:00 Swim', '05-06 18:00 Swim']);
    });

    test('the cut is made at its original place in the series', async () => {
        const { create, edit, remove, dates, starts } = setUp(kind);
        await create('05-04 18:00', { recurrence: rule('daily', { occurrence: 4 }) });
        await edit('05-06', dates('05-06 07:00'));
        await remove('05-06', 'following');
        expect(await starts()).toEqual(['05-04 18:00', '05-05 18:00']);
    });
});

describe('without the bridge', () => {
    test('updates, deletes and new series are refused, and nothing is written', async () => {
        const { store, put, on, edit, remove, create, provider } = android(NO_BRIDGE);
        put();
        const before = JSON.stringify(provider.data.events);
        const reason = expect.stringContaining('Use your calendar app');
        const refused = { this: reason, following: reason };
        expect(await store.refusals(await on('05-04'))).toMatchObject({ edit: refused, delete: refused });
        await expect(edit('05-04', { title: 'Own' })).rejects.toThrow('Use your calendar app');
        await expect(remove('05-04')).rejects.toThrow('Use your calendar app');
        await expect(create('05-05 10:00', { recurrence: rule('daily') })).rejects.toThrow(
            'Use your calendar app',
        );
        expect(JSON.stringify(provider.data.events)).toBe(before);
    });

    test('a calendar that the library cannot read does not blank the rest', async () => {
        const { store, put, time } = android(NO_BRIDGE);
        put({ rrule: 'FREQ=DAILY;' });
        put({ calendar_id: WORK, rrule: 'FREQ=WEEKLY;BYDAY=TU,TH' });
        expect(
            await store.listEvents([HOME, WORK], { start: time('05-04'), end: time('05-05') }),
        ).toMatchObject({
            events: [{ calendarId: WORK, recurrence: { foreign: '' } }],
            failedCalendarIds: [HOME],
        });
    });

    test('a create that fails at any step leaves one whole event after a retry', async () => {
        for (let failing = 1; failing <= 6; failing++) {
            for (const andTheNext of [0, 1, 2]) {
                const { phone, create, list } = android(NO_BRIDGE);
                phone.fault = (_, number) =>
                    number >= failing && number <= failing + andTheNext ? 'before' : null;
                const save = () => create('05-04 10:00', { alarms: remind(10, 60) });
                await expect(save()).rejects.toThrow('did not accept');
                phone.fault = () => null;
                await save();
                expect(await list()).toMatchObject([{ alarms: remind(10, 60) }]);
            }
        }
    });
});

test('a new end for a fortnightly series keeps the day on which its weeks begin', async () => {
    const { put, on, edit, starts } = android(SYNCED);
    put({ rrule: 'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,TU' });
    const before = await starts('05-01', '06-02');
    const recurrence = { ...(await on('05-18')).recurrence, endDate: '2027-06-01' };
    await edit('05-18', { recurrence }, 'following');
    expect(await starts()).toEqual(before);
});

test.each(['UNTIL=20270505T160000Z', 'COUNT=2'])(
    'a changed occurrence that was left behind the end of its series (%s) cannot bring the series back',
    async (end) => {
        const { put, row, time, remove, edit, starts } = android(SYNCED);
        const id = put({ rrule: `FREQ=DAILY;${end}` });
        put({
            dtstart: time('05-09 07:00'),
            original_id: id,
            original_sync_id: row(id)._sync_id,
            originalInstanceTime: time('05-09 18:00'),
        });
        await expect(remove('05-09', 'following')).rejects.toThrow('by itself');
        await expect(edit('05-09', { title: 'Swim' }, 'following')).rejects.toThrow('by itself');
        await remove('05-09');
        expect(await starts()).toEqual(['05-04 18:00', '05-05 18:00']);
    },
);
