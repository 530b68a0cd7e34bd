import { DAY, HOUR, MINUTE } from '@/Limits';
import { noteRendered } from '@/runtime/labels/labelPacing';
import { labelPlaces } from '@/runtime/labels/labelPool';
import { runTimeline } from '@/runtime/loop/frame';
import {
    panBy,
    setView,
    showDay,
    showEvent,
    showNow,
    stepDays,
    stopGlide,
    suggestedStart,
    turnBy,
    zoomBy,
} from '@/runtime/view/steering';
import { world } from '@/runtime/view/world';
import { calendarStore as store } from '@/services/calendar/calendarStore';
import { followCalendar } from '@/state/agenda';
import { useBreakOpen } from '@/state/breakOpen';
import { useOnScreen } from '@/state/onScreen';
import { usePreferences } from '@/state/preferences';
import { regionOf, useRegion } from '@/state/region';
import { CALENDAR, eventAt, NOON, OPENING_VIEW } from '../support/timeline';

jest.mock('react-native-reanimated', () => ({ makeMutable: () => ({ set: jest.fn() }) }));
jest.mock('@/services/calendar/calendarStore', () => ({
    calendarStore: require('@/services/calendar/memory/createMemoryStore').createMemoryStore(),
}));

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const heading = () => useOnScreen.getState().heading.replaceAll('\u00A0', ' ');
const inSight = () => useOnScreen.getState().spots.map(({ name }) => name.split(',')[0]);
const spanHours = () => Math.round(world.view.spanDays * 24);
const WEEK = [
    eventAt('Swim', -5, 1),
    eventAt('Review', 1, 1),
    eventAt('Film', 8, 2),
    eventAt('Night bus', 36.5, 0.5),
    eventAt('Talk', 53, 1),
];
let stops;

async function openAt(hoursAfterNoon, { events = WEEK, delay = 0 } = {}) {
    jest.setSystemTime(NOON + hoursAfterNoon * HOUR);
    store.setDelay(delay);
    store.setCalendars([CALENDAR]);
    store.setStoredEvents([]);
    events.forEach((event) => store.putEvent(event));
    setView(OPENING_VIEW);
    showNow({ atOnce: true });
    const rendering = useOnScreen.subscribe(({ faces }) => queueMicrotask(() => noteRendered(faces)));
    stops = [rendering, followCalendar(), runTimeline()];
    await pass(1000);
}

async function after(move) {
    move();
    await pass(1500);
    return heading();
}

jest.useFakeTimers();
useRegion.setState(
    regionOf({
        ...useRegion.getState().locale,
        timeZone: 'UTC',
        languageTag: 'en-GB',
        uses24HourClock: true,
    }),
);
afterEach(async () => {
    stops.forEach((stop) => stop());
    await pass(30_000);
    jest.restoreAllMocks();
});

test('the rest of today is framed once its events have come, and a refetch never reframes', async () => {
    await openAt(0, { delay: 2000 });
    expect([spanHours(), useOnScreen.getState().content]).toEqual([12, 'loading']);
    await pass(9000);
    expect([heading(), spanHours(), inSight()]).toEqual(['Wed 9 Jun', 11, ['Review', 'Film']]);

    const { view } = world;
    store.removeEvent('Film');
    await pass(9000);
    expect([world.view, inSight()]).toEqual([view, ['Review']]);
});

test('a step frames the whole day, and the heading names it alone', async () => {
    await openAt(0);
    expect([await after(() => stepDays(1)), useOnScreen.getState().content]).toEqual(['Thu 10 Jun', 'empty']);
    expect([await after(() => stepDays(1)), inSight()]).toEqual(['Fri 11 Jun', ['Night bus', 'Talk']]);
});

test('late in the day, the first step back shows all of today, and the next yesterday', async () => {
    await openAt(10.5);
    expect([await after(() => stepDays(-1)), inSight()]).toEqual(['Wed 9 Jun', ['Swim', 'Review', 'Film']]);
    expect(await after(() => stepDays(-1))).toBe('Tue 8 Jun');
});

test('after a pinch a step keeps the span, until Today', async () => {
    await openAt(0);
    await after(() => zoomBy(world.view.spanDays / 3, 0));
    await after(() => showDay('2027-06-10'));
    expect([await after(() => stepDays(1)), spanHours()]).toEqual(['Fri 11 – Mon 14 Jun', 72]);
    turnBy(-5);
    expect([await after(showNow), spanHours(), world.view.yawDeg]).toEqual(['Wed 9 Jun', 11, 55]);
});

test('a day that is still loading does not pass for a free one', async () => {
    await openAt(0, { events: [eventAt('Far', 120, 1)] });
    store.setDelay(4000);
    await after(() => [1, 2, 3, 4, 5].forEach(() => stepDays(1)));
    expect([heading(), useOnScreen.getState().content]).toEqual(['Mon 14 Jun', 'loading']);
    await pass(9000);
    expect([useOnScreen.getState().content, spanHours(), inSight()]).toEqual(['events', 8, ['Far']]);
});

test('a touch while a day loads does not keep it from being framed', async () => {
    await openAt(0, { events: [eventAt('Late', 129.5, 1)] });
    store.setDelay(4000);
    await after(() => showDay('2027-06-14'));
    expect(stopGlide()).toBe(false);
    await pass(9000);
    expect(inSight()).toEqual(['Late']);
});

test('on a slow store a hidden calendar goes at once, and one that is shown again is loading', async () => {
    await openAt(0);
    store.setDelay(4000);
    const contentWith = (hiddenCalendarIds) =>
        after(() => usePreferences.setState({ hiddenCalendarIds })).then(
            () => useOnScreen.getState().content,
        );
    expect(await contentWith([CALENDAR.id])).toBe('empty');
    await pass(4000);
    expect(await contentWith([])).toBe('loading');
    for (let second = 0; second < 20; second++) {
        await pass(1000);
        expect(useOnScreen.getState().content).not.toBe('empty');
    }
    expect(inSight()).toEqual(['Review', 'Film']);
});

test('past midnight, the heading and "+" go on to the new day', async () => {
    await openAt(11.75);
    jest.setSystemTime(NOON + 12 * HOUR + 10 * MINUTE);
    await pass(MINUTE);
    expect([heading(), suggestedStart()]).toEqual(['Thu 10 Jun', NOON + 12.5 * HOUR]);
});

test('a screen reader hears how an invitation stands', async () => {
    const invited = (reply) => ({ organizer: { email: 'a@example.com' }, guests: [{ reply, isMe: true }] });
    const all = [...['yes', 'no', 'maybe', 'none'].map(invited), { status: 'cancelled' }];
    await openAt(0, { events: all.map((fields, index) => eventAt(`${index}`, index + 1, 1, fields)) });
    expect(useOnScreen.getState().spots.map(({ hint }) => hint)).toEqual([
        undefined,
        'Said no',
        'Said maybe',
        'Not answered',
        'Cancelled',
    ]);
});

test('"+" is on the day in sight: at 22:00 today, and tomorrow once side on', async () => {
    await openAt(10);
    expect(suggestedStart()).toBe(NOON + 10.5 * HOUR);
    expect(await after(() => turnBy(50))).toBe('Thu 10 Jun');
    expect(suggestedStart()).toBe(NOON + DAY + 10.5 * HOUR);
});

test('an event is brought into view only if it is not in sight', async () => {
    await openAt(0);
    const { view } = world;
    await after(() => showEvent(WEEK[2]));
    expect(world.view).toBe(view);
    expect([await after(() => showEvent(WEEK[4])), inSight()]).toEqual(['Fri 11 Jun', ['Night bus', 'Talk']]);
});

test('behind a card nothing is rendered, and the labels catch up as it closes', async () => {
    await openAt(0);
    const shown = useOnScreen.getState();
    useBreakOpen.setState({ phase: 'open' });
    await after(() => showEvent(WEEK[4]));
    expect(useOnScreen.getState()).toBe(shown);
    useBreakOpen.setState({ phase: 'closed' });
    expect(await after(() => panBy(0))).toBe('Fri 11 Jun');
});

test.each([200, 2000])(
    'with %d events, a pan makes one write a frame for a bounded set of labels',
    async (count) => {
        const events = Array.from({ length: count }, (_, index) =>
            eventAt(`Event ${index}`, (index / count - 0.5) * 1000, 1),
        );
        await openAt(0, { events });
        const write = labelPlaces.set.mockClear();
        const commit = jest.fn();
        stops.push(useOnScreen.subscribe(commit));
        for (let frame = 0; frame < 60; frame++) {
            panBy(5 * MINUTE);
            await pass(17);
        }
        expect(write.mock.calls.length).toBeGreaterThan(50);
        expect(write.mock.calls.length).toBeLessThanOrEqual(61);
        expect(commit.mock.calls.length).toBeLessThanOrEqual(3);
        expect(useOnScreen.getState().faces.length).toBeLessThanOrEqual(45);
    },
);
