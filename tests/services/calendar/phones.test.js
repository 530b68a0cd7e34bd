import { HOME, rule, setUp, WORK } from '../../support/phones';

describe.each(['iOS', 'Android, synced'])('%s', (kind) => {
    test.each(['granted', 'denied'])('asks for permission and reports the answer %s', async (answer) => {
        const { store, phone } = setUp(kind);
        Object.assign(phone, { permission: 'undetermined', answer });
        expect(await store.getPermission()).toBe('undetermined');
        expect(await store.request()).toBe(answer);
    });

    test('says so when access was withdrawn', async () => {
        const { store, phone, create, on, list } = setUp(kind);
        await create('05-04 10:00');
        const event = await on('05-04');
        phone.permission = 'denied';
        for (const call of [
            list,
            () => create('05-05 10:00'),
            () => store.locate(event),
            () => store.delete(event, 'this'),
        ]) {
            await expect(call()).rejects.toThrow('Calendar access is off');
        }
    });

    test('lists the other calendars when one fails, and none when none is asked for', async () => {
        const { store, phone, create, time } = setUp(kind);
        for (const calendarId of [HOME, WORK]) await create('05-04 10:00', { calendarId });
        const range = { start: time('05-04'), end: time('05-05') };
        expect(await store.listEvents([], range)).toEqual({
            events: [],
            failedCalendarIds: [],
            notice: null,
        });
        phone.calls = [];
        // The first call for all calendars, and then the first for that one.
        phone.fault = (_, number) => (number <= 2 ? 'before' : null);
        expect(await store.listEvents([HOME, WORK], range)).toMatchObject({
            events: [{ calendarId: WORK }],
            failedCalendarIds: [HOME],
        });
    });

    test('does not call an event gone when it cannot be read', async () => {
        const { store, phone, create, on } = setUp(kind);
        await create('05-04 10:00');
        const event = await on('05-04');
        phone.fault = () => 'before';
        await expect(store.locate(event)).rejects.toThrow('could not be read');
    });

    test('refuses every write to a calendar that has become read-only', async () => {
        const { store, phone, create, on, edit, remove } = setUp(kind);
        await create('05-04 10:00');
        const [home, , holidays] = phone.data.calendars;
        Object.assign(home, {
            writable: holidays.writable,
            calendar_access_level: holidays.calendar_access_level,
        });
        expect((await store.refusals(await on('05-04'))).edit.this).toContain('read-only');
        await expect(edit('05-04', { title: 'Swim' })).rejects.toThrow('read-only');
        await expect(remove('05-04')).rejects.toThrow('read-only');
        expect(await store.defaultCalendarId()).toBe(WORK);
    });

    test('a retry makes no duplicate, even when the failed create could not be checked', async () => {
        const { phone, create, starts } = setUp(kind);
        await create('05-04 10:00');
        let written = false;
        phone.fault = (name) => (written ? 'before' : (written = /create|apply/.test(name)) ? 'after' : null);
        await expect(create('05-04 10:00')).rejects.toThrow('did not accept');
        phone.fault = () => null;
        await create('05-04 10:00');
        expect(await starts()).toHaveLength(2);
    });

    test('two writes at once take turns, and the second sees what the first did', async () => {
        const { store, create, on, starts } = setUp(kind);
        await create('05-04 10:00', { recurrence: rule('daily', { occurrence: 3 }) });
        const event = await on('05-05');
        const results = await Promise.allSettled(
            [1, 2].map(() => store.update(event, { title: 'Swim' }, 'following')),
        );
        expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
        expect(await starts()).toHaveLength(3);
    });

    test('a save that changes nothing writes nothing', async () => {
        const { phone, create, edit } = setUp(kind);
        await create('05-04 10:00', { recurrence: rule('daily') });
        const before = JSON.stringify(phone.data.events ?? phone.data.items);
        await edit('05-05', { title: 'Gym', alarms: [] }, 'following');
        expect(JSON.stringify(phone.data.events ?? phone.data.items)).toBe(before);
    });

    test("passes on the phone's change notice until the subscriber stops", () => {
        const { store, phone } = setUp(kind);
        const onChange = jest.fn();
        const stop = store.subscribe(onChange);
        phone.notify();
        stop();
        phone.notify();
        expect(onChange).toHaveBeenCalledTimes(1);
    });
});
