import { calendars, HOLIDAYS, HOME, remind, rule, setZone, WORK } from './phones';

const daily = (occurrence) => ({ recurrence: rule('daily', { occurrence }) });
const weekly = (more) => ({ recurrence: rule('weekly', more) });
const at = (clock, ...days) => days.map((day) => `${day} ${clock}`);

/** What every CalendarStore does. Each check is given the way to set up its store. */
export const contract = {
    async 'lists its calendars and prefers a writable one'(setUp) {
        const { store } = setUp({ given: calendars.toReversed() });
        expect(await store.listCalendars()).toEqual(calendars.toReversed());
        expect(await store.defaultCalendarId()).toBe(WORK);
    },

    async 'has no default calendar and saves nothing when none is writable'(setUp) {
        const { store, create, list } = setUp({ given: [calendars[2]] });
        expect(await store.defaultCalendarId()).toBeNull();
        await expect(create('05-04 10:00', { calendarId: HOLIDAYS })).rejects.toThrow(
            'read-only or was removed',
        );
        await expect(create('05-04 10:00')).rejects.toThrow('read-only or was removed');
        expect(await list()).toEqual([]);
    },

    async 'works on a phone with no calendars at all'(setUp) {
        const { store, list } = setUp({ given: [] });
        expect([await store.listCalendars(), await store.defaultCalendarId(), await list()]).toEqual([
            [],
            null,
            [],
        ]);
    },

    async 'reads back every field of a new event'(setUp) {
        const { store, phone, fields, list } = setUp();
        const given = fields('05-04 10:00', {
            location: 'Pool',
            notes: '<b>a</b> & "b"\n🙂',
            alarms: remind(10, 0),
        });
        expect(await store.create(given)).toEqual({ startDate: given.startDate, allDay: false });
        const read = { instanceStart: given.startDate, recurring: false, url: null, status: 'confirmed' };
        const timeZone = phone ? 'Europe/Berlin' : undefined;
        expect(await list()).toEqual([{ ...given, ...read, timeZone, id: expect.any(String) }]);
    },

    async 'saves the same event twice when asked twice'(setUp) {
        const { create, starts } = setUp();
        await Promise.all([create('05-04 10:00'), create('05-04 10:00')]);
        expect(await starts()).toEqual(at('10:00', '05-04', '05-04'));
    },

    async 'lists what overlaps the range, and what has no length and lies in it'(setUp) {
        const { create, dates, agenda } = setUp();
        await create('04-28 09:00', { ...dates('04-28 09:00', '05-06 17:00'), title: 'Trip' });
        for (const start of ['05-02 08:00', '05-02 15:00']) await create(start, { title: 'Touches' });
        for (const start of ['05-02 09:00', '05-02 15:00'])
            await create(start, { ...dates(start, start), title: 'Due' });
        expect(await agenda('05-02 09:00', '05-02 15:00')).toEqual(['04-28 09:00 Trip', '05-02 09:00 Due']);
    },

    async 'keeps an all-day event on its date, in every zone'(setUp) {
        const { create, list, starts } = setUp({ zoneName: 'Asia/Tokyo' });
        await create('05-12');
        for (const zoneName of ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
            setZone(zoneName);
            expect(await list('05-12 23:00', '05-13')).toMatchObject([
                { startDate: '2027-05-12', endDate: '2027-05-12' },
            ]);
            expect(await starts('05-12', '05-12 01:00')).toEqual(['05-12']);
            expect([...(await list('05-11', '05-12')), ...(await list('05-13', '05-14'))]).toEqual([]);
        }
    },

    async 'repeats on the chosen weekdays, from the first of them'(setUp) {
        const { create, at: instant, starts, on } = setUp();
        const { recurrence } = weekly({ daysOfWeek: [0, 3, 6], occurrence: 5 });
        expect(await create('05-03 18:00', { recurrence })).toMatchObject({
            startDate: instant('05-05 18:00'),
        });
        expect(await starts()).toEqual(at('18:00', '05-05', '05-08', '05-09', '05-12', '05-15'));
        expect(await on('05-09')).toMatchObject({ recurrence, recurring: true });
    },

    async 'refuses a repeat that would end before its first weekday'(setUp) {
        const { create, list } = setUp();
        const repeat = weekly({ daysOfWeek: [5], endDate: '2027-05-04' });
        await expect(create('05-03 18:00', repeat)).rejects.toThrow('end before its first event');
        expect(await list()).toEqual([]);
    },

    async 'includes the last day of a repeat, and keeps the clock time across a clock change'(setUp) {
        const { create, starts, on } = setUp({ zoneName: 'America/New_York' });
        const recurrence = rule('daily', { interval: 2, endDate: '2027-03-16' });
        await create('03-12 23:30', { recurrence });
        expect(await starts()).toEqual(at('23:30', '03-12', '03-14', '03-16'));
        expect((await on('03-14')).recurrence).toEqual(recurrence);
    },

    async 'repeats all-day events, with and without an end'(setUp) {
        const { store, create, starts, on } = setUp({ zoneName: 'America/Los_Angeles' });
        await create('03-01', { recurrence: rule('yearly') });
        await create('03-07', weekly({ endDate: '2027-03-21' }));
        expect(await starts()).toEqual(['03-01', '03-07', '03-14', '03-21']);
        expect((await on('03-14')).recurrence.endDate).toBe('2027-03-21');
        const { events } = await store.listEvents([HOME], {
            start: Date.UTC(2029, 1, 20),
            end: Date.UTC(2029, 2, 9),
        });
        expect(events).toMatchObject([{ startDate: '2029-03-01', endDate: '2029-03-01', allDay: true }]);
    },

    async 'finds the late occurrences of a series with a count'(setUp) {
        const { create, starts } = setUp();
        await create('01-04 09:00', weekly({ occurrence: 40 }));
        expect(await starts('10-01', '10-31')).toEqual(['10-04 09:00']);
    },

    async 'skips short months when repeating on the 31st'(setUp) {
        const { create, starts } = setUp();
        await create('01-31 09:00', { recurrence: rule('monthly') });
        expect(await starts('01-01', '06-30')).toEqual(at('09:00', '01-31', '03-31', '05-31'));
    },

    async 'changes only the given fields of an event'(setUp) {
        const { create, edit, list } = setUp();
        await create('05-04', {
            location: 'Pool',
            notes: '<b>Soup</b><br>Bread &amp; jam',
            alarms: remind(30),
        });
        const [before] = await list();
        await edit('05-04', { title: 'Swim' });
        expect(await list()).toEqual([{ ...before, title: 'Swim' }]);
        await edit('05-04', { location: null, notes: null, alarms: [] });
        expect(await list()).toEqual([{ ...before, title: 'Swim', location: null, notes: null, alarms: [] }]);
    },

    async "keeps another app's change to a field that the user left alone"(setUp) {
        const { store, create, edit, on, list } = setUp();
        await create('05-04 10:00');
        const seen = await on('05-04');
        await edit('05-04', { notes: 'From elsewhere' });
        await store.update(seen, { title: 'Swim' }, 'this');
        expect(await list()).toMatchObject([{ title: 'Swim', notes: 'From elsewhere' }]);
    },

    async 'switches all-day on and off'(setUp) {
        const { create, edit, dates, list } = setUp({ zoneName: 'America/Los_Angeles' });
        await create('05-04 22:00');
        await edit('05-04', dates('05-04', '05-06'));
        expect(await list()).toMatchObject([dates('05-04', '05-06')]);
        await edit('05-04', dates('05-05 09:30'));
        expect(await list()).toMatchObject([dates('05-05 09:30')]);
    },

    async 'moves a single event to another calendar, and no series'(setUp) {
        const { create, edit, list } = setUp();
        await create('05-04 10:00', { notes: 'Towel', alarms: remind(5) });
        await create('06-01 10:00', daily(1));
        await edit('05-04', { calendarId: WORK });
        await expect(edit('05-04', { calendarId: HOLIDAYS })).rejects.toThrow('read-only');
        await expect(edit('06-01', { calendarId: WORK }, 'following')).rejects.toThrow('cannot move');
        expect(await list()).toMatchObject([
            { calendarId: WORK, notes: 'Towel', alarms: remind(5) },
            { calendarId: HOME },
        ]);
    },

    async 'turns a single event into a series and back'(setUp) {
        const { create, edit, starts, list } = setUp();
        await create('05-03 10:00');
        await edit('05-03', weekly({ daysOfWeek: [2, 4], occurrence: 3 }));
        expect(await starts()).toEqual(at('10:00', '05-04', '05-06', '05-11'));
        await edit('05-04', { recurrence: null }, 'following');
        expect(await list()).toMatchObject([{ recurring: false, recurrence: null }]);
    },

    async 'deletes a single event and nothing else'(setUp) {
        const { store, create, list, agenda } = setUp();
        for (const title of ['A', 'B']) await create('05-04 10:00', { title });
        await store.delete((await list())[1], 'this');
        expect(await agenda()).toEqual(['05-04 10:00 A']);
    },

    async 'deletes one occurrence'(setUp) {
        const { create, remove, starts } = setUp({ zoneName: 'America/Chicago' });
        await create('06-07 19:00', weekly({ occurrence: 4 }));
        await remove('06-21');
        expect(await starts()).toEqual(at('19:00', '06-07', '06-14', '06-28'));
        await remove('06-07');
        expect(await starts()).toEqual(at('19:00', '06-14', '06-28'));
    },

    async 'keeps the rest of an endless series, and other events, when one occurrence goes'(setUp) {
        const { create, remove, starts } = setUp();
        await create('02-01 08:00', daily(null));
        await create('02-03 12:00');
        await starts();
        await remove('02-03 08:00');
        expect(await starts('02-01', '02-06')).toEqual([
            ...at('08:00', '02-01', '02-02'),
            '02-03 12:00',
            ...at('08:00', '02-04', '02-05'),
        ]);
    },

    async 'acceptance check 6: deleting the third of five with "This and following" leaves two'(setUp) {
        const { create, remove, starts } = setUp();
        await create('02-01 08:00', daily(5));
        await remove('02-03', 'following');
        expect(await starts()).toEqual(at('08:00', '02-01', '02-02'));
    },

    async 'ends an endless series before the cut, and removes it from its first occurrence'(setUp) {
        const { create, remove, starts, on } = setUp();
        await create('05-04 18:00', weekly());
        await remove('05-18', 'following');
        expect(await starts()).toEqual(at('18:00', '05-04', '05-11'));
        expect((await on('05-04')).recurrence.endDate).toBe('2027-05-17');
        await remove('05-04', 'following');
        expect(await starts()).toEqual([]);
    },

    async 'moves one occurrence, with its reminders'(setUp) {
        const { create, edit, dates, list, starts } = setUp();
        await create('02-01 08:00', { ...daily(5), alarms: remind(15) });
        await edit('02-02', dates('02-02 10:00'));
        expect(await starts()).toEqual([
            '02-01 08:00',
            '02-02 10:00',
            ...at('08:00', '02-03', '02-04', '02-05'),
        ]);
        expect((await list()).map(({ alarms }) => alarms)).toEqual(Array(5).fill(remind(15)));
    },

    async 'edits a moved occurrence again, far past the end of its series, and deletes it for good'(setUp) {
        const { create, edit, remove, dates, agenda, on } = setUp();
        await create('02-01 08:00', daily(2));
        await edit('02-02', dates('09-20 10:00'));
        await edit('09-20', { title: 'Late', alarms: remind(5) });
        await edit('09-20', dates('09-21'));
        expect(await agenda()).toEqual(['02-01 08:00 Gym', '09-21 Late']);
        expect([(await on('02-01')).alarms, (await on('09-21')).alarms]).toEqual([[], remind(5)]);
        await remove('09-21');
        expect(await agenda()).toEqual(['02-01 08:00 Gym']);
    },

    async 'tells apart two occurrences at the same time'(setUp) {
        const { store, create, edit, dates, list, agenda } = setUp();
        await create('02-01 08:00', daily(2));
        await edit('02-01', { ...dates('02-02 08:00'), title: 'Moved' });
        await store.delete((await list())[0], 'this');
        expect(await agenda()).toEqual(['02-02 08:00 Moved']);
    },

    async 'refuses a new repeat for one occurrence'(setUp) {
        const { create, edit, starts } = setUp();
        await create('02-01 08:00', daily(2));
        await expect(edit('02-02', weekly())).rejects.toThrow('This and following');
        expect(await starts()).toEqual(at('08:00', '02-01', '02-02'));
    },

    async 'edits the following occurrences and keeps the count, with deleted ones still deleted'(setUp) {
        const { create, edit, remove, agenda } = setUp();
        await create('02-01 08:00', daily(7));
        await remove('02-02');
        await remove('02-05');
        await edit('02-06', { title: 'Own' });
        await edit('02-03', { title: 'Swim' }, 'following');
        expect(await agenda()).toEqual([
            '02-01 08:00 Gym',
            ...at('08:00 Swim', '02-03', '02-04'),
            '02-06 08:00 Own',
            '02-07 08:00 Swim',
        ]);
    },

    async 'moves a weekly meeting from Tuesday to Wednesday from then on'(setUp) {
        const { create, edit, dates, starts } = setUp();
        await create('05-04 18:00', weekly({ daysOfWeek: [2], occurrence: 4 }));
        expect(await starts()).toEqual(at('18:00', '05-04', '05-11', '05-18', '05-25'));
        await edit('05-18', dates('05-19 17:00'), 'following');
        expect(await starts()).toEqual([...at('18:00', '05-04', '05-11'), ...at('17:00', '05-19', '05-26')]);
    },

    async 'moves one of several weekdays and keeps the others'(setUp) {
        const { create, edit, dates, starts } = setUp();
        await create('05-03 07:00', weekly({ daysOfWeek: [1, 3], occurrence: 6 }));
        await edit('05-12', dates('05-13 07:00'), 'following');
        expect(await starts()).toEqual(at('07:00', '05-03', '05-05', '05-10', '05-13', '05-17', '05-20'));
    },

    async 'keeps the last occurrence when a series that was cut moves to a later hour'(setUp) {
        const { create, edit, remove, dates, starts } = setUp();
        await create('02-01 08:00', daily(null));
        await remove('02-04', 'following');
        await edit('02-02', dates('02-02 06:00'), 'following');
        expect(await starts()).toEqual(['02-01 08:00', ...at('06:00', '02-02', '02-03')]);
        await edit('02-02', dates('02-02 21:00'), 'following');
        expect(await starts()).toEqual(['02-01 08:00', ...at('21:00', '02-02', '02-03')]);
    },

    async 'gives the following occurrences a new rule'(setUp) {
        const { create, edit, starts } = setUp();
        await create('02-01 08:00', daily(9));
        await edit('02-03', weekly({ daysOfWeek: [1, 5], occurrence: 2 }), 'following');
        expect(await starts()).toEqual(at('08:00', '02-01', '02-02', '02-05', '02-08'));
    },

    async 'stops repeating from an occurrence on, and keeps the past'(setUp) {
        const { create, edit, agenda, on } = setUp();
        await create('02-01 08:00', { ...daily(9), notes: 'Towel' });
        await edit('02-03', { recurrence: null, title: 'Last' }, 'following');
        expect(await agenda()).toEqual([...at('08:00 Gym', '02-01', '02-02'), '02-03 08:00 Last']);
        expect(await on('02-03')).toMatchObject({ recurring: false, notes: 'Towel' });
    },

    async 'switches the following occurrences to all-day and back'(setUp) {
        const { create, edit, dates, starts } = setUp({ zoneName: 'America/Los_Angeles' });
        await create('02-28 19:00', weekly({ endDate: '2027-03-21' }));
        await edit('03-07', dates('03-07'), 'following');
        expect(await starts()).toEqual(['02-28 19:00', '03-07', '03-14', '03-21']);
        await edit('03-07', dates('03-07 20:00'), 'following');
        expect(await starts()).toEqual(['02-28 19:00', ...at('20:00', '03-07', '03-14', '03-21')]);
    },

    async 'edits and cuts an all-day series'(setUp) {
        const { create, edit, remove, agenda } = setUp({ zoneName: 'Asia/Tokyo' });
        await create('02-01', daily(null));
        await remove('02-06', 'following');
        await remove('02-02');
        await edit('02-03', { title: 'One' });
        await edit('02-04', { title: 'Rest' }, 'following');
        expect(await agenda()).toEqual(['02-01 Gym', '02-03 One', '02-04 Rest', '02-05 Rest']);
    },

    async 'keeps a series in its own zone when it is edited from another'(setUp) {
        const { create, edit, starts } = setUp({ zoneName: 'America/New_York' });
        await create('03-01 09:00', weekly({ occurrence: 4 }));
        setZone('Europe/Berlin');
        await edit('03-08', { title: 'Swim' }, 'following');
        expect(await starts()).toEqual([...at('15:00', '03-01', '03-08'), ...at('14:00', '03-15', '03-22')]);
    },

    async 'repeats on the weekdays that the user chose, where the event is kept a day ahead'(setUp) {
        const { create, edit, starts } = setUp({ zoneName: 'Asia/Tokyo' });
        await create('05-04 09:00');
        setZone('America/Los_Angeles');
        await edit('05-03', weekly({ daysOfWeek: [1, 3], occurrence: 4 }));
        expect(await starts()).toEqual(at('17:00', '05-03', '05-05', '05-10', '05-12'));
    },

    async "keeps the user's weekdays when a later hour is past midnight where the series is kept"(setUp) {
        const { create, edit, dates, starts } = setUp({ zoneName: 'Asia/Tokyo' });
        await create('05-03 23:00', weekly({ daysOfWeek: [1, 2, 3], occurrence: 5 }));
        setZone('America/Los_Angeles');
        await edit('05-04', dates('05-04 09:00'), 'following');
        expect(await starts()).toEqual(['05-03 07:00', ...at('09:00', '05-04', '05-05', '05-10', '05-11')]);
    },

    async 'keeps the count of a moved series whose zone changes its clocks on another date'(setUp) {
        const { create, edit, dates, starts } = setUp({ zoneName: 'Europe/Berlin' });
        await create('03-02 18:00', weekly({ daysOfWeek: [2, 4], occurrence: 7 }));
        setZone('America/New_York');
        await edit('03-16', dates('03-17 13:00'), 'following');
        expect(await starts('03-14')).toEqual(at('13:00', '03-17', '03-18', '03-24'));
    },

    async 'locates an event that moved, and gives null for one that is gone'(setUp) {
        const { store, create, edit, remove, dates, on } = setUp();
        await create('05-04 10:00');
        const seen = await on('05-04');
        await edit('05-04', dates('11-20 09:00'));
        expect(await store.locate(seen)).toMatchObject(dates('11-20 09:00'));
        await remove('11-20');
        expect(await store.locate(seen)).toBeNull();
    },

    async 'locates an occurrence after its series moved, and never takes a neighbour for it'(setUp) {
        const { store, create, edit, remove, dates, on } = setUp();
        await create('02-01 08:00', daily(5));
        const seen = await on('02-03');
        await edit('02-01', dates('02-01 09:00'), 'following');
        expect(await store.locate(seen)).toMatchObject(dates('02-03 09:00'));
        await remove('02-03');
        expect(await store.locate(seen)).toBeNull();
    },

    async 'writes nothing through an occurrence that no longer exists'(setUp) {
        const { store, create, edit, dates, on, list } = setUp();
        await create('02-01 08:00', daily(5));
        const seen = await on('02-03');
        await edit('02-01', dates('02-01 09:00'), 'following');
        const before = await list();
        for (const scope of ['this', 'following']) {
            await expect(store.delete(seen, scope)).rejects.toThrow('moved or removed');
            await expect(store.update(seen, { title: 'Swim' }, scope)).rejects.toThrow('moved or removed');
        }
        expect(await list()).toEqual(before);
    },

    async 'does not delete a series that the user saw as a single event'(setUp) {
        const { store, create, edit, on, starts } = setUp();
        await create('02-01 08:00');
        const seen = await on('02-01');
        await edit('02-01', daily(2));
        await expect(store.delete(seen, 'this')).rejects.toThrow('moved or removed');
        expect(await starts()).toHaveLength(2);
    },

    async 'saves the dates that the user saw when the event was given others meanwhile'(setUp) {
        const { store, create, edit, dates, on, list, at } = setUp();
        await create('05-04 10:00');
        const seen = await on('05-04');
        await edit('05-04', { ...dates('05-04'), title: 'Swim' });
        await store.update(seen, { endDate: at('05-04 12:00') }, 'this');
        expect(await list()).toMatchObject([{ ...dates('05-04 10:00', '05-04 12:00'), title: 'Swim' }]);
    },

    async 'tells subscribers of a write until they stop'(setUp) {
        const { store, create } = setUp();
        const onChange = jest.fn();
        const stop = store.subscribe(onChange);
        await create('05-04 10:00');
        expect(onChange).toHaveBeenCalled();
        stop();
        onChange.mockClear();
        await create('05-05 10:00');
        expect(onChange).not.toHaveBeenCalled();
    },
};
