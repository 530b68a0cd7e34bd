import { Linking } from 'react-native';
import { readInvitation } from '@/events/invitation/invitation';
import { calendars, HOME, remind, rule, setUp, STORES, WORK } from '../../support/phones';
import { guest, me, plant, plantException, PRODUCT } from '../../support/phones/planted';

const SYNCED = 'Android, synced';
const LOCAL = 'Android, never synced';
const ROOM = { name: 'Room 4', email: 'room4@example.com' };
const LINK = 'https://meet.jit.si/a%2Fb%20c';
const DAILY = 'FREQ=DAILY;COUNT=3';
const invitation = (reply, more) => ({
    organizer: PRODUCT,
    guests: [guest(PRODUCT, 'yes'), me(reply), guest(ROOM, 'none')],
    ...more,
});

function withEvent(kind, event, options) {
    const world = setUp(kind, options);
    return { ...world, id: plant(world, event) };
}

describe.each(STORES)('%s', (kind) => {
    test.each(['yes', 'no', 'maybe', 'none'])(
        'reads the organiser, the guests and the reply %s',
        async (reply) => {
            const given = invitation(reply, { rrule: DAILY });
            const { store, list, on } = withEvent(kind, given);
            expect(await list()).toMatchObject(
                Array(3).fill({ organizer: { ...PRODUCT, isMe: false }, reply }),
            );
            const event = await on('05-05');
            expect(await store.locate(event)).toEqual(event);
            expect(await store.listGuests(event)).toEqual(given.guests);
        },
    );

    test("reads the event's own zone and its link as they are stored, and no organiser without guests", async () => {
        const { store, on } = withEvent(kind, { timeZone: 'Asia/Tokyo', url: LINK });
        const event = await on('05-04');
        expect(event).toMatchObject({ timeZone: 'Asia/Tokyo', url: LINK });
        expect([event.organizer, event.reply, await store.listGuests(event)]).toEqual([
            undefined,
            undefined,
            [],
        ]);
    });

    test("a call that is only in the event's link can be joined", async () => {
        const event = await withEvent(kind, { url: 'https://meet.jit.si/planning' }).on('05-04');
        expect(readInvitation(event, 'GB').meeting).toMatchObject({ href: 'https://meet.jit.si/planning' });
    });

    test("the user's own event with guests has no reply, can be edited, and stays in its calendar", async () => {
        const { store, on, edit } = withEvent(kind, { guests: [me('yes'), guest(ROOM, 'yes')] });
        await edit('05-04', { title: 'Review' });
        const event = await on('05-04');
        expect([event.title, event.organizer.isMe, event.reply]).toEqual(['Review', true, undefined]);
        expect(await store.refusals(event)).toMatchObject({ onlyReminders: null, hasGuests: true });
        await expect(edit('05-04', { calendarId: WORK })).rejects.toThrow('guests');
    });

    test("somebody else's invitation takes no change but reminders, even if it lists the user alone", async () => {
        const world = withEvent(kind, invitation('yes', { rrule: DAILY }));
        const { store, edit, remove, dates, list, on, time } = world;
        plant(world, { start: time('06-01 10:00'), organizer: PRODUCT, guests: [me('yes')] });
        const before = await list();
        expect(await store.refusals(await on('05-05'))).toMatchObject({
            onlyReminders: expect.stringContaining('reminders'),
            hasGuests: true,
        });
        for (const [day, scope] of [
            ['05-05', 'this'],
            ['05-05', 'following'],
            ['06-01', 'this'],
        ]) {
            for (const changes of [{ title: 'Mine', alarms: remind(5) }, dates(`${day} 07:00`)]) {
                await expect(edit(day, changes, scope)).rejects.toThrow('Somebody else');
            }
        }
        await expect(edit('06-01', { calendarId: WORK })).rejects.toThrow('Somebody else');
        await expect(edit('06-01', { recurrence: rule('daily') })).rejects.toThrow('Somebody else');
        await expect(remove('05-05', 'following')).rejects.toThrow('Somebody else');
        expect(await list()).toEqual(before);
    });

    test.each(['this', 'following'])(
        'its reminders change in place for the whole series, asked as %s',
        async (scope) => {
            const { edit, remove, list } = withEvent(kind, invitation('maybe', { rrule: DAILY }));
            await remove('05-05');
            const before = await list();
            await edit('05-06', { alarms: remind(5) }, scope);
            expect(before).toHaveLength(2);
            expect(await list()).toEqual(before.map((event) => ({ ...event, alarms: remind(5) })));
        },
    );
});

describe.each([...STORES, 'Android, no bridge'])('%s', (kind) => {
    test('a copy keeps its link, in the notes where the phone has no place for it', async () => {
        const { create, list } = setUp(kind);
        await create('05-04 10:00', { url: LINK, notes: 'Agenda' });
        await create('05-05 10:00', { url: LINK, notes: `Join at ${LINK}` });
        const [first, second] = await list();
        expect(first).toMatchObject(
            kind.startsWith('Android')
                ? { url: null, notes: `Agenda\n\n${LINK}` }
                : { url: LINK, notes: 'Agenda' },
        );
        expect(second.notes).toBe(`Join at ${LINK}`);
    });
});

describe('the hand-off to the calendar app', () => {
    test.each(['iOS', SYNCED])('opens the very occurrence on %s, also one that was moved', async (kind) => {
        const { store, phone, edit, dates, on, time } = withEvent(kind, { rrule: DAILY });
        await edit('05-06', { ...dates('05-09 07:00'), title: 'Moved' });
        for (const day of ['05-05', '05-09']) await store.openInSystemCalendar(await on(day));
        expect(phone.opened).toEqual([
            { title: 'Meeting', start: time('05-05 18:00') },
            { title: 'Moved', start: time('05-09 07:00') },
        ]);
    });

    test('opens the calendar at that time on Android without the bridge', async () => {
        const { store, on, time } = withEvent('Android, no bridge', { rrule: DAILY });
        const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
        await store.openInSystemCalendar(await on('05-05'));
        expect(openURL.mock.calls).toEqual([[`content://com.android.calendar/time/${time('05-05 18:00')}`]]);
        openURL.mockRejectedValue(new Error('No activity'));
        await expect(store.openInSystemCalendar(await on('05-05'))).rejects.toThrow('could not be opened');
    });
});

describe('Android', () => {
    test('a guest who may edit can move an invitation, and cannot copy it away', async () => {
        const { edit, dates, starts } = withEvent(
            SYNCED,
            invitation('yes', { columns: { guestsCanModify: 1 } }),
        );
        await edit('05-04', dates('05-04 07:00'));
        await expect(edit('05-04', { calendarId: WORK })).rejects.toThrow('guests');
        expect(await starts()).toEqual(['05-04 07:00']);
    });

    test("the user's address in other capitals is still the user's", async () => {
        const { on } = withEvent(SYNCED, invitation('yes', { organizer: { email: 'ME@example.com' } }));
        expect((await on('05-04')).organizer.isMe).toBe(true);
    });

    test('an exception has its own guests, and takes the new reminders too', async () => {
        const world = withEvent(SYNCED, invitation('yes', { rrule: DAILY }));
        const { store, id, time, on, edit, list } = world;
        plantException(world, id, time('05-05 18:00'), { organizer: PRODUCT, guests: [me('no')] });
        expect(await store.listGuests(await on('05-05'))).toEqual([me('no')]);
        await edit('05-04', { alarms: remind(5) });
        expect(await list()).toMatchObject(
            ['yes', 'no', 'yes'].map((reply) => ({ reply, alarms: remind(5) })),
        );
    });

    test("on a colleague's calendar the reply is theirs, and nobody is taken for the user", async () => {
        const shared = { ...calendars[0], source: 'me@example.com', calendar_access_level: 600 };
        const given = [
            { ...shared, ownerAccount: ROOM.email },
            { ...shared, id: WORK, ownerAccount: 'a1@group.calendar.google.com' },
        ];
        const { store, on } = withEvent(
            SYNCED,
            { organizer: PRODUCT, guests: [guest(ROOM, 'no')] },
            { given },
        );
        expect((await store.listCalendars()).map(({ colleague }) => colleague)).toEqual([true, undefined]);
        expect(await on('05-04')).toMatchObject({ calendarId: HOME, reply: 'no' });
        expect(await store.listGuests(await on('05-04'))).toEqual([guest(ROOM, 'no')]);
    });

    test.each([
        ['link', { url: LINK }],
        ['call', { columns: { eventLocation: 'Microsoft Teams Meeting' } }],
        [
            'call',
            { columns: { description: '-::~:~::~:~:~::-\nJoin: https://meet.google.com/abc-defg-hij' } },
        ],
        ['call', { property: '["X-GOOGLE-CONFERENCE","https://meet.google.com/abc-defg-hij"]' }],
    ])('a split or a move that would drop a %s is refused: %j', async (lost, { property, ...more }) => {
        const world = withEvent(SYNCED, { rrule: DAILY, ...more });
        const { phone, id, edit, list, time, agenda } = world;
        const single = plant(world, { start: time('06-01 10:00'), ...more });
        for (const event_id of property ? [id, single] : []) {
            phone.provider.put('extendedproperties', { event_id, name: 'unknown-property', value: property });
        }
        const before = await list();
        await expect(edit('05-05', { title: 'Later' }, 'following')).rejects.toThrow(lost);
        await expect(edit('06-01', { calendarId: WORK })).rejects.toThrow(lost);
        expect(await list()).toEqual(before);

        await edit('05-04', { title: 'All' }, 'following');
        await edit('05-05', { title: 'Own' });
        expect(await agenda('05-04', '05-07')).toEqual([
            '05-04 18:00 All',
            '05-05 18:00 Own',
            '05-06 18:00 All',
        ]);
        expect((await list()).map(({ url }) => url)).toEqual(before.map(({ url }) => url));
    });

    test('one occurrence of a series with a link is not copied out of it', async () => {
        await expect(
            withEvent(LOCAL, { rrule: DAILY, url: LINK }).edit('05-05', { title: 'Own' }),
        ).rejects.toThrow('link');
    });

    test('a new event is confirmed and has its guests known, and so has its copy', async () => {
        const { phone, create, edit } = setUp(LOCAL);
        await create('05-04 10:00');
        await edit('05-04', { calendarId: WORK });
        expect(phone.data.events).toMatchObject([
            { calendar_id: WORK, eventStatus: '1', hasAttendeeData: '1' },
        ]);
    });
});

describe('iOS', () => {
    test('new dates that EventKit ignores are reported', async () => {
        const { phone, edit, dates } = withEvent('iOS');
        phone.kit.ignoresDates = true;
        await expect(edit('05-04', dates('05-04 07:00'))).rejects.toThrow('did not take the new dates');
    });

    test('the reminders of an invitation whose first occurrence is gone are refused, as they would split it', async () => {
        const { edit, remove } = withEvent('iOS', invitation('yes', { rrule: DAILY }));
        await remove('05-04');
        await expect(edit('05-05', { alarms: remind(5) })).rejects.toThrow('only your calendar app');
    });

    test('a fortnightly rule whose weeks begin on Sunday is never sent back', async () => {
        const { edit, on, starts } = withEvent('iOS', {
            rrule: 'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,TU',
        });
        const before = await starts();
        const recurrence = { ...(await on('05-18')).recurrence, occurrence: 4 };
        await expect(edit('05-18', { recurrence }, 'following')).rejects.toThrow('keep the weeks');
        expect(await starts()).toEqual(before);
    });

    test('an event that stops being all-day gets its zone', async () => {
        const { create, edit, dates, on } = setUp('iOS');
        await create('05-04');
        await edit('05-04', dates('05-04 09:00'));
        expect(await on('05-04')).toMatchObject({ ...dates('05-04 09:00'), timeZone: 'Europe/Berlin' });
    });

    test.each([-6, 6])('all-day dates that are %i hours off stay on their day', async (hours) => {
        const { phone, create, dates, list } = setUp('iOS');
        await create('05-04');
        for (const edge of ['start', 'end']) phone.data.items[0][edge] += hours * 3_600_000;
        expect(await list()).toMatchObject([dates('05-04')]);
    });
});
