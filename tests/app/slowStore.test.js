import { appFails, editorIsOpen, launch, press, pressSave, resume, settle, type } from '../support/appShell';
import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { DAY } from '@/Limits';
import { refetchAgenda, useAgenda, wantRangeOf } from '@/state/agenda';
import { useBreakOpen } from '@/state/breakOpen';
import { eventAt, NOON, OPENING_VIEW } from '../support/timeline';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.useFakeTimers({ now: NOON });

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const showCard = (event) =>
    settle(() =>
        useBreakOpen.setState(
            event ? { phase: 'open', subject: { kind: 'event', event } } : useBreakOpen.getInitialState(),
        ),
    );

async function launchWithTwo(more) {
    const app = await launch({ events: [eventAt('Review', 1, 1, more), eventAt('Dinner', 7, 1)] });
    await settle(() => wantRangeOf(OPENING_VIEW));
    return { ...app, events: await app.stored() };
}

afterEach(async () => {
    await showCard(null);
    jest.restoreAllMocks();
});

describe('a late answer', () => {
    test.each(['edit', 'remove'])('to %s shows nothing over the card of another event', async (action) => {
        const { store, begin, events } = await launchWithTwo();
        store.setDelay(2500);
        await showCard(events[0]);
        await begin(action, events[0]);
        await showCard(events[1]);
        await pass(9000);
        expect(editorIsOpen()).toBe(false);
        expect(screen.queryByText(/Review/)).toBeNull();
    });

    test('opens no editor over Settings', async () => {
        const { store, begin } = await launchWithTwo();
        store.setDelay(2500);
        await begin('create', NOON);
        await press('Settings');
        await pass(9000);
        expect(editorIsOpen()).toBe(false);
    });

    test('gives way to what was asked for after it', async () => {
        const { store, begin, events } = await launchWithTwo();
        store.setDelay(2500);
        await begin('edit', events[0]);
        await begin('edit', events[1]);
        await pass(9000);
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dinner');
    });

    test('is said to be awaited, and two taps start one flow', async () => {
        const { store, begin, events } = await launchWithTwo();
        const refusals = jest.spyOn(store, 'refusals');
        store.setDelay(2500);
        await begin('edit', events[0]);
        await begin('edit', events[0]);
        await pass(1100);
        expect(screen.getByText('Waiting for the calendar…')).toBeVisible();
        await pass(1500);
        expect([editorIsOpen(), refusals.mock.calls.length]).toEqual([true, 1]);
        expect(screen.queryByText('Waiting for the calendar…')).toBeNull();
    });
});

test('a slow save locks the fields and shows its progress', async () => {
    const { store, begin, events } = await launchWithTwo();
    await begin('copy', events[0]);
    store.setDelay(2500);
    await pressSave();
    expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
    expect(screen.getByText('Saving…')).toBeVisible();
    for (const label of ['Title', 'Location', 'Notes'])
        expect(screen.getByLabelText(label).props.readOnly).toBe(true);
    await pass(9000);
    expect(editorIsOpen()).toBe(false);
});

test.each(['remove', 'showMenu'])(
    'the dialog of %s closes when its event is removed, not when it moves',
    async (action) => {
        const { store, begin, events } = await launchWithTwo();
        await begin(action, events[0]);
        await settle(() => store.putEvent(eventAt('Review', 24 * 5, 1)));
        await pass(600);
        expect(screen.getByRole('button', { name: 'Delete' })).toBeVisible();
        await settle(() => store.removeEvent('Review'));
        await pass(600);
        expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
        expect(screen.getByText('Event was removed')).toBeVisible();
    },
);

test('a write that does not answer gives the form back after 10 s, and a retry makes no second event', async () => {
    const { store, begin, stored } = await launch();
    await begin('create', NOON);
    type('Title', 'Swim');
    store.setDelay(30_000);
    await pressSave();
    await pass(10_000);
    expect(screen.getByText(/not answering/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled();
    store.setDelay(0);
    await pressSave();
    expect(screen.getByText(/has not answered an earlier request/)).toBeVisible();
    await pass(60_000);
    await pressSave();
    expect(await stored()).toMatchObject([{ title: 'Swim' }]);
});

test('a read that does not answer is a failure after 10 s, and later reads go past it', async () => {
    const { store } = await launchWithTwo();
    store.setDelay(DAY);
    await resume();
    await pass(10_000);
    expect(useAgenda.getState()).toMatchObject({
        failure: "Couldn't load your calendars",
        events: { length: 2 },
    });
    store.setDelay(0);
    await settle(refetchAgenda);
    expect(useAgenda.getState().failure).toBeNull();
});

test("the store's word on events that it left out reaches the agenda", async () => {
    const { store } = await launchWithTwo();
    jest.spyOn(store, 'listEvents').mockResolvedValueOnce({
        events: [],
        failedCalendarIds: [],
        notice: 'One is left out',
    });
    await resume();
    expect(useAgenda.getState().notice).toBe('One is left out');
});

test('a draft waits behind the gate while access is withdrawn', async () => {
    const { store, begin, stored } = await launch();
    await begin('create', NOON);
    type('Title', 'Swim');
    store.setPermission('denied');
    await resume();
    expect(screen.getByText('Calendar access was denied')).toBeVisible();
    expect(screen.queryByLabelText('Title')).toBeNull();
    store.setPermission('granted');
    await resume();
    await pressSave();
    expect(await stored()).toMatchObject([{ title: 'Swim' }]);
});

test('a permission check that does not answer at launch is shown, and can be tried again', async () => {
    const { store } = await launch({}, (store) => store.setDelay(DAY));
    await pass(1500);
    expect(screen.getByText('Opening your calendar')).toBeVisible();
    await pass(8500);
    store.setDelay(0);
    await press('Retry');
    expect(screen.getByText('The timeline')).toBeVisible();
});

test('an error in a render gives a message, details without event text, and a way back', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchWithTwo({ location: 'Room 4' });
    await appFails(new TypeError('Cannot draw Review in Room 4 with "private words" at \'width\''));
    expect(screen.getByText('Something went wrong')).toBeVisible();
    await press('Details');
    await press('Copy details');
    const [report] = setStringAsync.mock.lastCall;
    expect(report).toMatch(/^TypeError: Cannot draw … in … with … at 'width'\n\s+at /);
    expect(log).toHaveBeenCalledWith(report);

    await appFails(null);
    await press('Back to the timeline');
    expect(screen.getByText('The timeline')).toBeVisible();
});

test.each([0, 20])(
    '1,000 change notices, %i ms apart and with Settings shown, reload twice a second and show the last change',
    async (gap) => {
        const { store } = await launchWithTwo();
        await press('Settings');
        const [listCalendars, listEvents] = ['listCalendars', 'listEvents'].map((name) =>
            jest.spyOn(store, name),
        );
        await act(async () => {
            for (let count = 1; count <= 1000; count++) {
                store.putEvent(eventAt('Review', 1, 1, { title: `Change ${count}` }));
                if (gap) await jest.advanceTimersByTimeAsync(gap);
            }
        });
        await pass(DAY);
        const allowed = gap ? 1 + (2 * 1000 * gap) / 1000 : 2;
        expect([listCalendars.mock.calls.length, listEvents.mock.calls.length]).toEqual([allowed, allowed]);
        expect(useAgenda.getState().events.map(({ title }) => title)).toContain('Change 1000');
    },
);

test('amid 1,000 change notices, a save waits for one fetch at most', async () => {
    const { store, begin, events } = await launchWithTwo();
    await begin('copy', events[0]);
    const listEvents = jest.spyOn(store, 'listEvents');
    const create = store.create;
    let fetchesAhead;
    jest.spyOn(store, 'create').mockImplementation((fields) =>
        create(fields).finally(() => (fetchesAhead = listEvents.mock.calls.length)),
    );
    store.setDelay(400);
    await settle(() => Array.from({ length: 1000 }, store.notify));
    await pressSave();
    await pass(9000);
    expect(fetchesAhead).toBeLessThanOrEqual(1);
    expect(editorIsOpen()).toBe(false);
});
