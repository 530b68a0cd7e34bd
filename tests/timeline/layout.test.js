import { keyOf } from '@/events/time/occurrence';
import { DAY, HOUR } from '@/Limits';
import { around } from '@/timeline/camera/view';
import { CUT_OFF, END_GAP, shapeOf } from '@/timeline/layout/capsule';
import { capsuleHolding, layOut } from '@/timeline/layout/layout';
import { anyEvents, anyView, check, eventAt, OPENING_VIEW, scheduleOf } from '../support/timeline';

const layoutOf = (events, view = OPENING_VIEW, previous) => layOut(scheduleOf(events), view, previous);
const lanesOf = (layout) =>
    Object.fromEntries(
        layout.capsules.filter((c) => !c.overflow).map((c) => [c.entries[0].event.id, c.lane]),
    );

test('an event of no length is drawn about 0.4 units long', () => {
    const sideOn = { ...OPENING_VIEW, yawDeg: 0 };
    const { from, to, radius } = shapeOf(layoutOf([eventAt('a', 0, 0)]).capsules[0], sideOn);
    expect(to - from + 2 * (radius + END_GAP)).toBeCloseTo(0.4, 1);
});

test('back-to-back half-hours share a lane at one day, and part when the span widens', () => {
    const events = [eventAt('a', 0, 0.5), eventAt('b', 0.5, 0.5)];
    expect(lanesOf(layoutOf(events))).toEqual({ a: 0, b: 0 });
    expect(lanesOf(layoutOf(events, { ...OPENING_VIEW, spanDays: 2 }))).toEqual({ a: 0, b: 1 });
});

test.each([
    ['timed', {}],
    ['all-day', { allDay: true, startDate: '2027-06-09', endDate: '2027-06-09' }],
])('a fifth and sixth %s overlap collapse into one "+N"', (_, kind) => {
    const layout = layoutOf([...'abcdef'].map((id) => eventAt(id, 0, 2, kind)));
    expect(lanesOf(layout)).toEqual({ a: 0, b: 1, c: 2, d: 3 });
    const groups = layout.capsules.filter(({ overflow }) => overflow);
    expect(groups.map(({ entries }) => entries.map(({ event }) => event.id))).toEqual([['e', 'f']]);
});

test('neighbours in a calendar differ in shade, and a cancelled event is dimmed', () => {
    const { capsules } = layoutOf([
        eventAt('a', 0, 1),
        eventAt('b', 1, 1),
        eventAt('c', 2, 1, { status: 'cancelled' }),
    ]);
    expect(new Set(capsules.map(({ shade }) => shade)).size).toBe(3);
    expect(capsules.map(({ finish }) => finish)).toEqual(['solid', 'solid', 'dimmed']);
});

test('an invitation looks as it was answered', () => {
    const { capsules } = layoutOf(
        ['yes', 'no', 'maybe', 'none'].map((reply, hour) => eventAt(reply, hour, 1, { reply })),
    );
    expect(capsules.map(({ finish }) => finish)).toEqual(['solid', 'dimmed', 'striped', 'hollow']);
});

test('no two capsules on a track intersect, also after a pan with lanes kept', () => {
    check(anyEvents, anyView, (events, view) => {
        const before = layoutOf(events.slice(10), {
            ...view,
            centerTime: view.centerTime + 0.6 * view.spanDays * DAY,
        });
        const ends = new Map();
        for (const capsule of layoutOf(events, view, before).capsules) {
            const { from, to, radius } = shapeOf(capsule, view);
            if (to <= -CUT_OFF || from >= CUT_OFF) continue;
            expect(from - radius).toBeGreaterThanOrEqual(ends.get(capsule.track) ?? -Infinity);
            ends.set(capsule.track, to + radius);
        }
    });
});

test('every event in range is a capsule, or is in a "+N" that is drawn with it', () => {
    check(anyEvents, anyView, (events, view) => {
        const layout = layoutOf(events, view);
        const range = around(view, 0.5);
        // A hidden event may end up to one "+N" cell after the capsule that holds it.
        const slack = 2 * layout.minLength;
        for (const entry of layout.schedule.timed.filter(
            ({ start, end }) => start < range.end && end >= range.start,
        )) {
            const holders = layout.capsules.filter(({ entries }) => entries.includes(entry));
            expect(holders.some(({ start, end }) => start < range.end && end >= range.start - slack)).toBe(
                true,
            );
            expect(holders).toContain(capsuleHolding(layout, keyOf(entry.event)));
        }
    });
});

test('a pan, with events loaded and dropped on the way, changes no lane or shade', () => {
    check(anyEvents, anyView, (events, view) => {
        const before = layoutOf(events.slice(0, 100), view);
        const after = layoutOf(events.slice(20), { ...view, centerTime: view.centerTime - 5 * HOUR }, before);
        for (const { key, lane, shade, overflow } of before.capsules) {
            if (!overflow && after.byKey.has(key))
                expect(after.byKey.get(key)).toMatchObject({ lane, shade });
        }
    });
});

test('the order in which events are listed does not matter', () => {
    check(anyEvents, anyView, (events, view) => {
        expect(lanesOf(layoutOf(events.toReversed(), view))).toEqual(lanesOf(layoutOf(events, view)));
    });
});

test.each([0.25, 1, 1.26, 14])(
    'at a span of %d days, a solid wall of events fits the instance buffer',
    (spanDays) => {
        const step = (spanDays * 24) / 1500;
        const events = Array.from({ length: 4000 }, (_, index) =>
            eventAt(`e${index}`, (index - 2000) * step, 0),
        );
        const days = Array.from({ length: 240 }, (_, index) => {
            const date = new Date(OPENING_VIEW.centerTime + ((index % 40) - 20) * DAY)
                .toISOString()
                .slice(0, 10);
            return eventAt(`d${index}`, 0, 0, { allDay: true, startDate: date, endDate: date });
        });
        expect(layoutOf([...events, ...days], { ...OPENING_VIEW, spanDays }).capsules.length).toBeLessThan(
            650,
        );
    },
);
