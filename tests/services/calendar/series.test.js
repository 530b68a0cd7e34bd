import { repeatDates } from '@/events/repeat/repeatDates';
import { DAY, HOUR } from '@/Limits';
import { remind, rule, setUp, STORES } from '../../support/phones';
import { zoneNamed } from '../../support/phones/expand';
import { plant, plantException } from '../../support/phones/planted';

const SYNCED = 'Android, synced';
const at = (clock, ...days) => days.map((day) => `${day} ${clock}`);
const berlin = zoneNamed('Europe/Berlin');

describe.each(['memory', 'iOS', SYNCED])('%s: an occurrence that was moved to another day', (kind) => {
    test.each([
        ['FREQ=DAILY;COUNT=5', '05-05', '05-09'],
        ['FREQ=WEEKLY;BYDAY=TU;UNTIL=20270601T170000Z', '05-11', '05-12'],
    ])('of %s offers only "This event"', async (rrule, from, to) => {
        const world = setUp(kind);
        const { store, edit, remove, dates, list, on } = world;
        plant(world, { rrule });
        await edit(from, dates(`${to} 18:00`));
        const before = await list();
        const refused = { this: null, following: expect.stringMatching(/another day|by itself/) };
        expect(await store.refusals(await on(to))).toMatchObject({ edit: refused, delete: refused });
        await expect(remove(to, 'following')).rejects.toThrow(/another day|by itself/);
        await expect(edit(to, dates(`${to} 19:30`), 'following')).rejects.toThrow(/another day|by itself/);
        expect(await list()).toEqual(before);
    });
});

describe.each(['memory', SYNCED])('%s: a later occurrence that was changed by itself', (kind) => {
    test('takes each changed field that it still shared with the series', async () => {
        const { create, edit, dates, list, local } = setUp(kind);
        await create('05-04 12:00', { recurrence: rule('daily', { occurrence: 5 }) });
        await edit('05-07', { notes: 'Own' });
        await edit('05-08', { ...dates('05-08 09:00'), title: 'Early' });
        const changes = { ...dates('05-05 16:00'), title: 'Swim', notes: 'All', alarms: remind(5) };
        await edit('05-05', changes, 'following');
        expect(
            (await list()).map(({ startDate, title, notes, alarms }) => [
                local(startDate),
                title,
                notes,
                alarms,
            ]),
        ).toEqual([
            ['05-04 12:00', 'Gym', null, []],
            ['05-05 16:00', 'Swim', 'All', remind(5)],
            ['05-06 16:00', 'Swim', 'All', remind(5)],
            ['05-07 16:00', 'Swim', 'Own', remind(5)],
            ['05-08 09:00', 'Early', 'All', remind(5)],
        ]);
    });

    test('does not hand its own length to the series when it is only moved', async () => {
        const { create, edit, dates, list } = setUp(kind);
        await create('05-04 12:00', { recurrence: rule('daily', { occurrence: 2 }) });
        await edit('05-04', dates('05-04 12:00', '05-04 15:00'));
        await edit('05-04', dates('05-04 13:00', '05-04 16:00'), 'following');
        expect(await list()).toMatchObject([dates('05-04 13:00', '05-04 16:00'), dates('05-05 13:00')]);
    });

    test('goes to the first weekday of a new rule that is given from it', async () => {
        const { create, edit, agenda } = setUp(kind);
        await create('05-04 12:00', { recurrence: rule('daily') });
        await edit('05-04', { title: 'Own' });
        await edit('05-04', { recurrence: rule('weekly', { daysOfWeek: [5], occurrence: 2 }) }, 'following');
        expect(await agenda()).toEqual(['05-07 12:00 Own', '05-14 12:00 Gym']);
    });
});

describe('what another app left behind on Android', () => {
    const WEEKLY = 'FREQ=WEEKLY;COUNT=4';

    test('an exception that matches no occurrence is no place to cut, and hides none after a move', async () => {
        const world = setUp(SYNCED);
        const { edit, dates, starts, time } = world;
        plantException(world, plant(world, { rrule: WEEKLY }), time('05-11 20:00'));
        const before = await starts();
        await expect(edit('05-11 20:00', { title: 'Swim' }, 'following')).rejects.toThrow('by itself');
        expect(await starts()).toEqual(before);
        await edit('05-04', dates('05-04 20:00'), 'following');
        expect(await starts()).toEqual(at('20:00', '05-04', '05-11', '05-11', '05-18', '05-25'));
    });

    test('one that stands before the first occurrence does not go with the series', async () => {
        const world = setUp(SYNCED);
        plantException(world, plant(world, { rrule: WEEKLY }), world.time('04-27 18:00'));
        await expect(world.remove('05-04', 'following')).rejects.toThrow('earlier event');
        expect(await world.starts()).toHaveLength(5);
    });

    describe.each([SYNCED, 'Android, never synced'])('%s', (kind) => {
        test.each(['05-04', '05-11'])(
            'an EXDATE that matches no occurrence removes none, edited from %s',
            async (day) => {
                const world = setUp(kind);
                const { edit, dates, starts } = world;
                plant(world, { rrule: WEEKLY, columns: { exdate: '20270518T060000Z' } });
                await edit(day, { title: 'Swim' }, 'following');
                expect(await starts()).toEqual(at('18:00', '05-04', '05-11', '05-18', '05-25'));
                await edit(day, dates(`${day} 08:00`), 'following');
                expect(await starts('05-11')).toEqual(at('08:00', '05-11', '05-18', '05-25'));
            },
        );
    });
});

describe.each(STORES)('%s', (kind) => {
    test("a fortnightly repeat counts the user's weeks, where the phone can store their start", async () => {
        const { store, create, starts } = setUp(kind);
        await create('06-13 10:00', {
            recurrence: rule('weekly', { interval: 2, daysOfWeek: [0, 2], occurrence: 4, weekStart: 0 }),
        });
        const days =
            kind === 'iOS' ? ['06-13', '06-22', '06-27', '07-06'] : ['06-13', '06-15', '06-27', '06-29'];
        expect([store.keepsWeekStart, await starts()]).toEqual([kind !== 'iOS', at('10:00', ...days)]);
    });

    test('a series that ends with the year 9999 has no end, and can be moved in Tokyo', async () => {
        const world = setUp(kind, { zoneName: 'Asia/Tokyo' });
        const { edit, dates, starts, time, on } = world;
        plant(world, {
            start: time('12-27 08:00'),
            timeZone: 'Asia/Tokyo',
            rrule: 'FREQ=DAILY;UNTIL=99991231T235959Z',
        });
        expect((await on('12-28')).recurrence).toEqual(rule('daily'));
        await edit('12-29', dates('12-29 09:00'), 'following');
        expect(await starts()).toEqual([...at('08:00', '12-27', '12-28'), ...at('09:00', '12-29', '12-30')]);
    });

    test.each(['COUNT=3', 'UNTIL=20270514T160000Z'])(
        'a new hour keeps the days of a series whose start is off its rule, with %s',
        async (end) => {
            const world = setUp(kind);
            plant(world, { rrule: `FREQ=WEEKLY;BYDAY=FR;${end}` });
            await world.edit('05-04', world.dates('05-04 19:00'), 'following');
            expect(await world.starts()).toEqual(at('19:00', '05-04', '05-07', '05-14'));
        },
    );

    test('and its weeks, when the hour crosses midnight where a fortnightly one is kept', async () => {
        const world = setUp(kind);
        const rrule = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SA;COUNT=3';
        plant(world, { start: world.time('05-10 08:30'), timeZone: 'America/Los_Angeles', rrule });
        const write = world.edit('05-10', world.dates('05-10 09:30'), 'following');
        await (kind === 'iOS' ? expect(write).rejects.toThrow('keep the weeks') : write);
        expect(await world.starts()).toEqual(
            at(kind === 'iOS' ? '08:30' : '09:30', '05-10', '05-23', '06-06'),
        );
    });

    test('a series on the last Friday is split and stays on last Fridays', async () => {
        const world = setUp(kind);
        plant(world, { start: world.time('04-30 18:00'), rrule: 'FREQ=MONTHLY;BYDAY=-1FR;COUNT=4' });
        await world.edit('05-28', world.dates('05-28 09:00'), 'following');
        expect(await world.starts()).toEqual(['04-30 18:00', ...at('09:00', '05-28', '06-25', '07-30')]);
    });

    test('a monthly series is not given an hour that is on another date where it is kept', async () => {
        const world = setUp(kind);
        plant(world, {
            start: world.time('05-30 16:00'),
            timeZone: 'Asia/Tokyo',
            rrule: 'FREQ=MONTHLY;COUNT=3',
        });
        await expect(world.edit('05-30', world.dates('05-30 18:00'), 'following')).rejects.toThrow(
            'another date',
        );
    });

    test.each([
        ['FREQ=WEEKLY', 'FREQ=WEEKLY'],
        ['FREQ=WEEKLY;BYDAY=TU', 'FREQ=WEEKLY;BYDAY=WE'],
        ['FREQ=WEEKLY;BYDAY=TU,TH', 'FREQ=WEEKLY;BYDAY=WE,FR'],
    ])('locates an occurrence of %s that another app moved by a day', async (before, after) => {
        const world = setUp(kind);
        const { store, phone, on, dates, remove, time } = world;
        const id = plant(world, { rrule: before });
        const [seen, deleted] = [await on('05-11'), await on('05-18')];
        await remove('05-18');
        expect(await store.locate(deleted)).toBeNull();

        const moved = plant(world, { rrule: after, start: time('05-05 18:00') });
        const rows = phone ? (phone.data.items ?? phone.data.events) : store.storedEvents();
        const idKey = phone?.provider ? '_id' : 'id';
        rows.splice(0, rows.length, { ...rows.find((row) => row[idKey] === moved), [idKey]: id });
        expect(await store.locate(seen)).toMatchObject(dates('05-12 18:00'));
    });

    test.each([
        [
            'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;COUNT=6',
            '05-06',
            ({ dates }) => dates('05-10 18:00'),
            ['05-10', '05-11', '05-24', '05-25', '06-07'],
        ],
        [
            'FREQ=DAILY;COUNT=5',
            '05-06',
            () => ({ recurrence: rule('daily', { occurrence: 4 }) }),
            ['05-06', '05-07', '05-08', '05-09'],
        ],
        ['FREQ=MONTHLY;COUNT=4', '07-04', ({ dates }) => dates('08-31 18:00'), ['08-31', '10-31']],
        ['FREQ=DAILY;COUNT=5', '05-06', () => ({}), ['05-06', '05-07', '05-08']],
    ])(
        'the dates that are announced for %s, edited on %s, are those that are stored',
        async (rrule, day, changesOf, days) => {
            const world = setUp(kind);
            plant(world, { rrule });
            const [event, changes] = [await world.on(day), changesOf(world)];
            const announced = repeatDates(event, changes, (await world.store.refusals(event)).repeat, berlin);
            await world.edit(day, changes, 'following');
            expect(await world.starts(day)).toEqual(at('18:00', ...days));
            const stored = days.map((date) => `2027-${date}`);
            expect(announced).toEqual({ next: stored.slice(0, 4), total: days.length, last: stored.at(-1) });
        },
    );
});

describe('the dates of a new repeat', () => {
    const start = berlin.at('2027-08-31', 600);
    const datesOf = (recurrence) =>
        repeatDates(
            {
                startDate: new Date(start).toISOString(),
                endDate: new Date(start + HOUR).toISOString(),
                allDay: false,
                recurrence,
            },
            {},
            null,
            berlin,
        );

    test('have no total without an end, or with one that is too far off to count', () => {
        const next = ['2027-08-31', '2027-10-31', '2027-12-31', '2028-01-31'];
        expect(datesOf(rule('monthly'))).toEqual({ next, total: null, last: null });
        expect(datesOf(rule('daily', { endDate: berlin.dateOf(start + 9000 * DAY) }))).toMatchObject({
            total: null,
        });
    });

    test('are none without a rule, and a reason where the save would be refused', () => {
        expect(datesOf(null)).toBeNull();
        expect(datesOf(rule('weekly', { daysOfWeek: [5], endDate: '2027-09-01' })).refusal).toContain(
            'end before',
        );
    });
});
