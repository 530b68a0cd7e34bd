import { knownZone } from '@/events/time/zone';
import { DAY, HOUR, storeLimits } from '@/Limits';
import { createMemoryStore } from '@/services/calendar/memory/createMemoryStore';
import { calendars, HOME, setUp, STORES, WORK } from '../../support/phones';
import { stamp } from '../../support/phones/expand';
import { device } from '../../support/phones/nativeModules';
import { me, plant, PRODUCT } from '../../support/phones/planted';

const { answerMs } = storeLimits;

/** Follows a promise without waiting for it. */
function watch(promise) {
    const outcome = {};
    promise.then(
        () => (outcome.done = true),
        ({ message }) => (outcome.message = message),
    );
    return outcome;
}

describe('a call that does not answer', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());
    const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

    /** Holds back the next native call with such a name. Gives the way to let it go on. */
    function hang({ phone, store }, name) {
        if (!phone) {
            store.setDelay(3 * answerMs);
            void Promise.resolve().then(() => store.setDelay(0));
            return () => pass(3 * answerMs);
        }
        const { step } = phone;
        let release;
        phone.step = (called, effect) => {
            if (!name.test(called)) return step.call(phone, called, effect);
            phone.step = step;
            return new Promise((resolve) => (release = () => resolve(phone.step(called, effect))));
        };
        return () => (release(), pass(0));
    }

    describe.each(['memory', 'iOS', 'Android, synced'])('%s', (kind) => {
        test('a write says so after 10 s, bars other writes until it settles, and its retry adds no twin', async () => {
            const world = setUp(kind);
            const release = hang(world, /create|apply/);
            const save = watch(world.create('05-04 10:00'));
            await pass(answerMs - 1);
            expect(save).toEqual({});
            const waiting = kind === 'memory' ? null : watch(world.create('05-06 10:00'));
            await pass(1);
            expect(save.message).toContain('not answering');
            if (waiting) expect(waiting.message).toContain('nothing was changed');

            await expect(world.create('05-05 10:00')).rejects.toThrow('nothing was changed');
            expect(await world.starts()).toEqual([]);
            await release();
            await world.create('05-04 10:00');
            expect(await world.starts()).toEqual(['05-04 10:00']);
        });

        test('the retry of a save that timed out does not move the series a second time', async () => {
            const world = setUp(kind);
            plant(world, { rrule: 'FREQ=DAILY;COUNT=3' });
            const event = await world.on('05-04');
            const save = () => world.store.update(event, world.dates('05-03 18:00'), 'following');
            const release = hang(world, /update|apply/);
            const first = watch(save());
            await pass(answerMs);
            await release();
            // In memory the call is held before it is sent, so only the retry does the work.
            await (world.phone ? expect(save()).rejects.toThrow('was moved') : save());
            expect(first.message).toContain('not answering');
            expect(await world.starts()).toEqual(['05-03 18:00', '05-04 18:00', '05-05 18:00']);
        });

        test('a read says so after 10 s, and later reads go past it', async () => {
            const world = setUp(kind);
            await world.create('05-04 10:00');
            hang(world, /query|getCalendars/);
            const first = watch(world.store.listCalendars());
            await pass(answerMs / 2);
            const second = watch(world.list());
            await pass(answerMs / 2);
            expect([first.message, second.done]).toEqual([expect.stringContaining('not answering'), true]);
        });

        test.each(['delete', 'update', 'create'])(
            'a %s that timed out before it was sent is never sent',
            async (write) => {
                const world = setUp(kind);
                const { store, fields } = world;
                await world.create('05-04 10:00');
                const event = await world.on('05-04');
                const release = hang(world, /query|getCalendars/);
                const args = {
                    delete: [event, 'this'],
                    update: [event, { title: 'Swim' }, 'this'],
                    create: [fields('05-05 10:00')],
                };
                const outcome = watch(store[write](...args[write]));
                await pass(answerMs);
                await release();
                expect([outcome.message, await world.list()]).toEqual([
                    expect.stringContaining('not answering'),
                    [event],
                ]);
            },
        );
    });

    test.each(['iOS', 'Android, synced'])(
        'on %s, the permission check times out, and the prompt and the hand-off do not',
        async (kind) => {
            const world = setUp(kind);
            const { store, phone } = world;
            await world.create('05-04 10:00');
            const event = await world.on('05-04');
            hang(world, /open/);
            phone.next.getCalendarPermissions = phone.next.requestCalendarPermissions = () =>
                new Promise(() => {});
            const outcomes = [store.getPermission(), store.request(), store.openInSystemCalendar(event)].map(
                watch,
            );
            await pass(100 * answerMs);
            expect(outcomes).toEqual([{ message: expect.stringContaining('not answering') }, {}, {}]);
            await world.create('05-05 10:00');
        },
    );
});

const listDays = ({ store, time }, to, ids = [HOME]) =>
    store.listEvents(ids, { start: time('05-04'), end: time(to) });

describe('an event that cannot be read costs only itself, and is reported', () => {
    async function expectOnlyTheOther(world) {
        plant(world, { title: 'Other' });
        expect(await listDays(world, '05-05')).toMatchObject({
            events: [{ title: 'Other' }],
            failedCalendarIds: [],
            notice: '1 unreadable event is left out.',
        });
    }

    test('on Android, with an end of 2^63 − 1', () => {
        const world = setUp('Android, synced');
        plant(world, { columns: { dtend: '9223372036854775807' } });
        return expectOnlyTheOther(world);
    });

    test('on iOS, with no end', () => {
        const world = setUp('iOS');
        const { phone } = world;
        plant(world, { title: 'Odd' });
        const { eventObject } = phone;
        phone.eventObject = (event) => {
            const object = eventObject.call(phone, event);
            return object.title === 'Odd'
                ? Object.assign(Object.create(null), {
                      id: object.id,
                      startDate: object.startDate,
                      endDate: null,
                  })
                : object;
        };
        return expectOnlyTheOther(world);
    });

    test.each([{ startDate: 'soon' }, { endDate: '' }, { recurrence: { foreign: 'FREQ=DAILY;BYWHAT=1' } }])(
        'in memory, with %j',
        (odd) => {
            const world = setUp('memory');
            world.store.putEvent({ ...world.fields('05-04 10:00'), id: 'odd', ...odd });
            return expectOnlyTheOther(world);
        },
    );
});

test('on iOS, guests that cannot be read cost only the reply', async () => {
    const world = setUp('iOS');
    plant(world, { organizer: PRODUCT, guests: [me('no')] });
    world.phone.fault = (name) => (name === 'getAttendees' ? 'before' : null);
    expect((await world.list()).map(({ title, reply }) => [title, reply])).toEqual([['Meeting', undefined]]);
});

test("on Android, long notes that look like the bridge's own punctuation are read whole", async () => {
    const world = setUp('Android, synced');
    const notes = [1, 30_000, 2, 9000, 70_000, 3].map((times) => '"],["\\],['.repeat(times));
    notes.forEach((description, index) => plant(world, { title: `${index}`, columns: { description } }));
    expect((await world.list()).map((event, index) => event.notes === notes[index])).toEqual(
        Array(6).fill(true),
    );
});

test('in memory, two calendars can hold the same id and start', async () => {
    const { fields, time } = setUp('memory');
    const events = [HOME, WORK].map((calendarId) => ({ ...fields('05-04 10:00'), id: 'same', calendarId }));
    const store = createMemoryStore({ calendars, events });
    const [home, work] = (await listDays({ store, time }, '05-05', [HOME, WORK])).events;
    await store.delete(work, 'this');
    expect([await store.locate(home), await store.locate(work)]).toEqual([home, null]);
});

describe('the cost of a fetch', () => {
    /** With the native calls, and the number of times that the fetch left room for a frame. */
    async function fetchCounting(world, to, ids) {
        const timers = jest.spyOn(globalThis, 'setTimeout');
        world.phone.calls = [];
        device.reads = 0;
        const listing = await listDays(world, to, ids);
        const breaks = timers.mock.calls.filter(([, ms]) => !ms).length;
        timers.mockRestore();
        return { ...listing, breaks, calls: world.phone.calls };
    }

    const given = Array.from({ length: 60 }, (_, index) => ({ ...calendars[0], id: String(9000 + index) }));

    function busyPhone(kind, event, prepare = () => {}) {
        const world = setUp(kind, { given });
        for (const { id } of [...given, ...given])
            plant(world, { calendarId: id, rrule: 'FREQ=DAILY', ...event });
        prepare(world.phone);
        return fetchCounting(
            world,
            '06-01',
            given.map(({ id }) => id),
        );
    }

    test('on Android is five queries for 60 calendars, with a break for every 100 events', async () => {
        const { events, calls, breaks } = await busyPhone('Android, synced');
        expect([events.length, calls]).toEqual([3360, Array(5).fill('query')]);
        expect(breaks).toBeGreaterThanOrEqual(33);
    });

    test('on Android is four more for each further 500 events that do not repeat', async () => {
        const world = setUp('Android, never synced');
        for (let count = 0; count < 1001; count++) plant(world);
        const { events, calls } = await fetchCounting(world, '05-05');
        expect([new Set(events.map(({ id }) => id)).size, calls.length]).toEqual([1001, 13]);
    });

    test('on Android, a faulty calendar among 60 costs only itself, and six more rounds of queries', async () => {
        const { events, calls, failedCalendarIds } = await busyPhone(
            'Android, synced',
            {},
            ({ provider }) => {
                const query = provider.query.bind(provider);
                provider.query = (request) => {
                    if (request.where.includes('9017')) throw new Error('SQLiteException');
                    return query(request);
                };
            },
        );
        expect([events.length, failedCalendarIds, calls.length]).toEqual([3360 - 56, ['9017'], 1 + 6 * 6]);
    });

    test('on iOS is four reads an occurrence, and one reading of what a series shares', async () => {
        const organizer = { email: 'product@example.com' };
        const { events, calls, breaks } = await busyPhone('iOS', { organizer, guests: [organizer] });
        expect(events).toHaveLength(3360);
        expect(device.reads).toBeLessThanOrEqual(4 * 3360 + 12 * 120);
        expect(
            ['describe', 'getAttendees'].map((name) => calls.filter((call) => call === name).length),
        ).toEqual([1, 120]);
        expect(breaks).toBeGreaterThanOrEqual(33);
    });

    test.each(STORES)('%s: a series that repeats every minute is left out, with a message', async (kind) => {
        const world = setUp(kind);
        plant(world, { rrule: 'FREQ=MINUTELY' });
        plant(world, { title: 'Other' });
        expect(await listDays(world, '05-09')).toMatchObject({
            events: [{ title: 'Other' }],
            notice: '1 repeat is left out: over 2500 events in a few weeks.',
        });
    });
});

test('on Android, a split reads the clock in proportion to the deleted days, and takes the same calls', async () => {
    async function costOf(deleted) {
        const world = setUp('Android, never synced', { zoneName: 'Asia/Tokyo' });
        const days = Array.from({ length: deleted }, (_, index) => world.time('05-07 18:00') + index * DAY);
        const columns = { exdate: days.map(stamp).join(',') };
        plant(world, { rrule: 'FREQ=DAILY', timeZone: 'Asia/Tokyo', columns });
        const event = await world.on('05-05');
        const fromWall = jest.spyOn(knownZone('Asia/Tokyo'), 'fromWall');
        world.phone.calls = [];
        await world.store.update(event, world.dates('05-05 19:00'), 'following');
        const cost = { readings: fromWall.mock.calls.length, calls: world.phone.calls };
        fromWall.mockRestore();
        expect(world.phone.data.events.at(-1).exdate).toBe(days.map((day) => stamp(day + HOUR)).join(','));
        return cost;
    }
    const [few, many] = [await costOf(30), await costOf(300)];
    expect(many.calls).toEqual(few.calls);
    expect(few.readings).toBeGreaterThan(30);
    expect(many.readings).toBeLessThanOrEqual(10 * few.readings);
});
