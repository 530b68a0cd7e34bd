import { rangeOf } from '@/events/time/occurrence';
import { addDays } from '@/events/time/plainDate';
import { createZone } from '@/events/time/zone';
import { DAY } from '@/Limits';
import { createSampleStore } from '@/services/calendar/preview/sampleStore';
import { calendars, HOME, setUp, WORK } from '../../support/phones';
import storedByFirstRelease from './sampleFormat1.json';

const zone = createZone('Europe/Berlin');
const dayRange = (date) => ({ start: zone.at(date), end: zone.at(addDays(date, 1)) });

async function eventsOn(store, date) {
    const ids = (await store.listCalendars()).map(({ id }) => id);
    return (await store.listEvents(ids, dayRange(date))).events;
}
const titlesOn = async (store, date) => (await eventsOn(store, date)).map(({ title }) => title).sort();

describe('the sample', () => {
    const TODAY = '2027-05-11';
    let stored;
    const storage = { getItem: () => stored, setItem: (_, text) => void (stored = text) };
    const visit = (daysLater = 0, through = storage) =>
        createSampleStore(through, zone.at(TODAY, 600) + daysLater * DAY, zone);
    const ownEvent = async (store) =>
        (await eventsOn(store, TODAY)).find((event) => !event.recurring && event.calendarId === 'home');
    beforeEach(() => void (stored = null));

    test('fills every day for weeks each way, and six events overlap on some', async () => {
        const store = visit();
        let deepest = 0;
        for (let day = -42; day <= 42; day++) {
            const events = await eventsOn(store, addDays(TODAY, day));
            const timed = events.filter(({ allDay }) => !allDay).map((event) => rangeOf(event, zone));
            expect(timed.length).toBeGreaterThanOrEqual(7);
            const depths = timed.map(
                ({ start }) => timed.filter((other) => other.start <= start && start < other.end).length,
            );
            deepest = Math.max(deepest, ...depths);
        }
        expect(deepest).toBe(6);
        expect(stored).toBeNull();
    });

    test("moves on with the date and keeps the visitor's changes", async () => {
        const first = visit();
        const event = await ownEvent(first);
        await first.create({ ...event, title: 'Mine' });
        await first.delete(event, 'this');
        await first.delete(
            (await eventsOn(first, TODAY)).find(({ recurring }) => recurring),
            'this',
        );
        const changed = await titlesOn(first, TODAY);
        expect(changed).toContain('Mine');
        expect(changed).not.toContain(event.title);

        const monthsLater = visit(200);
        expect((await titlesOn(monthsLater, addDays(TODAY, 200))).length).toBeGreaterThanOrEqual(7);
        expect(await titlesOn(monthsLater, TODAY)).toEqual(['Mine']);
        await monthsLater.create({ ...event, title: 'Later' });
        expect(await titlesOn(visit(21), TODAY)).toEqual([...changed, 'Later'].sort());
    });

    test('opens whole what the first release stored', async () => {
        const ids = async () => (await eventsOn(visit(), TODAY)).map(({ id }) => id);
        const fresh = await ids();
        stored = JSON.stringify(storedByFirstRelease);
        expect(await ids()).toEqual(fresh.filter((id) => !storedByFirstRelease.replaced.includes(id)));

        const { events } = await visit().listEvents(['home'], {
            start: zone.at('2028-05-01'),
            end: zone.at('2028-06-01'),
        });
        const own = events
            .filter(({ id }) => !id.startsWith('sample'))
            .sort((a, b) => a.startDate.localeCompare(b.startDate));
        const shared = {
            location: 'Room 4',
            notes: 'Bring a towel',
            alarms: [{ relativeOffsetMinutes: -10 }],
        };
        expect(own).toMatchObject([
            {
                ...shared,
                title: 'Swim',
                startDate: '2028-05-02T16:00:00.000Z',
                recurrence: { occurrence: 4 },
            },
            { ...shared, title: 'Trip', startDate: '2028-05-05', endDate: '2028-05-06' },
            { ...shared, title: 'Gala', startDate: '2028-05-16T16:00:00.000Z' },
            { ...shared, title: 'Swim', startDate: '2028-05-23T16:00:00.000Z' },
        ]);
    });

    test('an entry that cannot be read costs only itself, and a later change erases nothing', async () => {
        const entries = [{ id: 'odd', span: null }, ...storedByFirstRelease.entries];
        stored = JSON.stringify({ ...storedByFirstRelease, entries });
        const store = visit();
        expect(await titlesOn(store, '2028-05-05')).toContain('Trip');
        await store.create({ ...(await ownEvent(store)), title: 'Mine' });
        expect(JSON.parse(stored).entries).toEqual([...entries, expect.anything()]);
    });

    test("two tabs keep each other's changes", async () => {
        const [one, two] = [visit(), visit()];
        const event = await ownEvent(one);
        await eventsOn(two, TODAY);
        await one.create({ ...event, title: 'One' });
        await two.create({ ...event, title: 'Two' });
        expect(await titlesOn(one, TODAY)).toEqual(expect.arrayContaining(['One', 'Two']));
    });

    test.each(['{', '{"format":99}', '{"format":1,"replaced":[],"entries":[{}]}'])(
        'ignores the stored text %s',
        async (text) => {
            const fresh = await titlesOn(visit(), TODAY);
            stored = text;
            expect(await titlesOn(visit(), TODAY)).toEqual(fresh);
        },
    );

    test('a change that the browser cannot store is reported and undone', async () => {
        const setItem = () => {
            throw new Error('QuotaExceededError');
        };
        const store = visit(0, { ...storage, setItem });
        const event = await ownEvent(store);
        await expect(store.delete(event, 'this')).rejects.toThrow('nothing was saved');
        expect(await titlesOn(store, TODAY)).toContain(event.title);
    });
});

describe('previewCalendar', () => {
    const event = {
        id: 'a',
        calendarId: HOME,
        startDate: '2027-05-04T18:00:00+02:00',
        endDate: '2027-05-04T17:00:00Z',
    };

    function load(previewCalendar) {
        globalThis.previewCalendar = previewCalendar;
        let exported;
        jest.isolateModules(() => {
            require('../../support/phones/nativeModules').device.zoneName = zone.name;
            exported = require('@/services/calendar/calendarStore.web');
        });
        return exported;
    }

    test('replaces the sample, and takes a null title and an instant as the end of a repeat', async () => {
        const recurrence = { frequency: 'daily', endDate: '2027-05-05T22:30:00.000Z' };
        const { calendarStore, isSampleCalendar } = load({
            calendars,
            events: [{ ...event, title: null, recurrence }],
        });
        expect([isSampleCalendar, globalThis.previewStore]).toEqual([false, calendarStore]);
        expect(await eventsOn(calendarStore, '2027-05-06')).toMatchObject([
            { title: '', startDate: '2027-05-06T16:00:00.000Z' },
        ]);
        expect(await eventsOn(calendarStore, '2027-05-07')).toEqual([]);
    });

    test("takes a zone, an organiser and guests, and works out the user's part", async () => {
        const product = { name: 'Product', email: 'product@example.com' };
        const me = { email: 'design@example.com', reply: 'no', isMe: true };
        const { calendarStore } = load({
            calendars,
            events: [
                { ...event, timeZone: 'Asia/Tokyo', organizer: product, guests: [me, product] },
                { ...event, id: 'b', organizer: { email: me.email }, guests: [me] },
            ],
        });
        const [invited, own] = await eventsOn(calendarStore, '2027-05-04');
        expect(invited).toMatchObject({
            timeZone: 'Asia/Tokyo',
            organizer: { ...product, isMe: false },
            reply: 'no',
        });
        expect([own.organizer.isMe, own.reply]).toEqual([true, undefined]);
        expect(await calendarStore.listGuests(invited)).toEqual([
            { ...me, name: null },
            { ...product, reply: 'none', isMe: false },
        ]);
    });

    test('leaves out only the event whose date cannot be read, and says so', async () => {
        const { calendarStore } = load({
            calendars,
            events: [event, { ...event, id: 'b', startDate: 'tomorrow' }],
        });
        expect(await calendarStore.listEvents([HOME], dayRange('2027-05-04'))).toMatchObject({
            events: [{ id: 'a' }],
            notice: '1 unreadable event is left out.',
        });
    });

    test.each([
        [undefined, 'granted'],
        ['denied', 'denied'],
    ])('with the answer %s, a request is %s', async (answer, expected) => {
        expect(await load({ permission: 'undetermined', answer }).calendarStore.request()).toBe(expected);
    });

    test.each([
        [{ startDate: undefined }, 'events.0.startDate'],
        [{ timeZone: 'Mars/Olympus' }, 'events.0.timeZone'],
        [{ allDay: true }, 'YYYY-MM-DD'],
        [{ recurrence: { frequency: 'hourly' } }, 'events.0.recurrence.frequency'],
    ])('refuses an event with %j', (wrong, message) => {
        expect(() => load({ calendars, events: [{ ...event, ...wrong }] })).toThrow(message);
    });
});

describe('the in-memory store', () => {
    test('can deny, fail a write and fail a calendar', async () => {
        const { store, create, list, time } = setUp('memory');
        store.failWrites('Disk full');
        await expect(create('05-04 10:00')).rejects.toThrow('Disk full');
        expect(await list()).toEqual([]);
        store.failCalendars([WORK]);
        const listing = await store.listEvents([HOME, WORK], { start: time('05-04'), end: time('05-05') });
        expect(listing.failedCalendarIds).toEqual([WORK]);
        store.setPermission('denied');
        await expect(store.listCalendars()).rejects.toThrow('access is off');
    });

    test('can delay its answers and change from outside', async () => {
        jest.useFakeTimers();
        const { store, fields, agenda } = setUp('memory');
        const [onChange, onAnswer] = [jest.fn(), jest.fn()];
        store.subscribe(onChange);
        store.setDelay(500);
        void agenda().then(onAnswer);
        await jest.advanceTimersByTimeAsync(499);
        store.putEvent({ ...fields('05-04 10:00'), id: 'a' });
        expect([onChange.mock.calls.length, onAnswer.mock.calls.length]).toEqual([1, 0]);
        await jest.advanceTimersByTimeAsync(1);
        expect(onAnswer).toHaveBeenCalledWith(['05-04 10:00 Gym']);
        jest.useRealTimers();
    });
});
