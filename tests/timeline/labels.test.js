import fc from 'fast-check';
import { createFormats } from '@/events/time/formats';
import { textWidth } from '@/events/words/textWidth';
import { HOUR, MINUTE } from '@/Limits';
import { cameraFor } from '@/timeline/camera/camera';
import { framed, showsOneDay } from '@/timeline/camera/framing';
import { rangeInSight } from '@/timeline/camera/motion';
import { pick, silhouettesOf } from '@/timeline/camera/silhouettes';
import { boxesMeet } from '@/timeline/labels/label';
import { placeLabels, planLabels } from '@/timeline/labels/planLabels';
import { rulerStep, ticksIn } from '@/timeline/labels/ruler';
import { spread } from '@/timeline/labels/spread';
import { layOut } from '@/timeline/layout/layout';
import { nextStartIn } from '@/timeline/layout/schedule';
import {
    anyEvents,
    anyView,
    anyViewport,
    check,
    eventAt,
    NOON,
    OPENING_VIEW,
    PHONE,
    scheduleOf,
    UTC,
} from '../support/timeline';

const DATE = '2027-06-09';
const SMALL_PHONE = { ...PHONE, width: 360, height: 640, sceneBottom: 570 };
const NOTCHED_PHONE = { ...PHONE, safeTop: 47, sceneTop: 102, sceneBottom: 740 };
const TWELVE_HOURS = createFormats('en-US', false, UTC);
const TWENTY_FOUR_HOURS = createFormats('en-GB', true, UTC);

const allDay = (id, more) => eventAt(id, 0, 0, { allDay: true, startDate: DATE, endDate: DATE, ...more });

/** Without a view, the opening one. `movedTo` is where the view has gone since the labels were planned. */
function labelsFor(events, { now = NOON, view, movedTo, viewport = PHONE, ...more } = {}) {
    const schedule = scheduleOf(events);
    view ??= framed({ date: DATE, from: now }, 50, schedule);
    const camera = cameraFor(view.yawDeg, viewport);
    const layout = layOut(schedule, view);
    const silhouettes = silhouettesOf(layout, view, camera);
    const plan = planLabels({
        view,
        camera,
        silhouettes,
        now,
        ticks: ticksIn(layout.window, rulerStep(view, camera), UTC, 1),
        inSight: rangeInSight(view, camera),
        day: showsOneDay(view) ? DATE : null,
        nextStart: nextStartIn(schedule, now),
        zone: UTC,
        formats: TWENTY_FOUR_HOURS,
        textScale: 1,
        top: viewport.sceneTop,
        ...more,
    });
    const shown = movedTo ?? view;
    return placeLabels(plan, shown, cameraFor(shown.yawDeg, viewport)).map(({ label, box, at }) => ({
        ...label,
        ...label.face,
        ...box,
        pointsAt: pick(silhouettes, at)?.capsule.key,
    }));
}

const titlesOf = (...given) => labelsFor(...given).filter(({ kind }) => kind === 'title');
const textsOf = (labels, kind) => labels.filter((label) => label.kind === kind).map(({ text }) => text);

/** The events whose title is missing, or too narrow for 12 letters and its time. */
function illegible(events, titles, textScale = 1) {
    return events
        .filter(({ title }) => {
            const label = titles.find(({ text }) => text === title);
            const time = label?.stacked ? 0 : textWidth(label?.when ?? '', 11 * textScale);
            return !label?.when || label.width < textWidth(`${title.slice(0, 12)}…`, 13 * textScale) + time;
        })
        .map(({ title }) => title);
}

test('rows are pushed apart evenly, no further than they must be, and within bounds', () => {
    const rows = (...ys) => ys.map((y) => ({ y, height: 20 }));
    expect(spread(rows(100, 100, 100, 300))).toEqual([80, 100, 120, 300]);
    expect(spread(rows(0, 5, 200, 200), 0, 200)).toEqual([10, 30, 170, 190]);
});

test('labels stay on screen and never meet, at any span or yaw, also as the view moves on', () => {
    const anyScale = fc.constantFrom(1, 1.4);
    check(anyEvents, anyView, anyViewport, anyScale, (events, view, viewport, textScale) => {
        const top = viewport.sceneTop + 50;
        const moved = {
            centerTime: view.centerTime + 3 * HOUR,
            spanDays: view.spanDays * 1.5,
            yawDeg: view.yawDeg * 0.7,
        };
        for (const movedTo of [view, moved]) {
            const given = { view, movedTo, viewport, textScale, top, formats: TWELVE_HOURS };
            const labels = labelsFor([...events, allDay('Release week'), allDay('Stocktaking')], given);
            const faults = labels.filter(
                (label, index) =>
                    label.x < 0 ||
                    label.x + label.width > viewport.width ||
                    label.y < top - 0.02 ||
                    label.y + label.height > viewport.sceneBottom + 0.02 ||
                    labels.slice(0, index).some((other) => boxesMeet(label, other, -0.02)),
            );
            expect(faults).toEqual([]);
            expect(new Set(labels.map(({ id }) => id)).size).toBe(labels.length);
        }
    });
});

describe('a dense day', () => {
    const NAMES = [
        'Quarterly roadmap review',
        'Window management demos',
        'Interview: backend role',
        'Budget and headcount',
    ];
    /** Up to 16 events left, three at once, after some that are over. */
    const anyDay = fc
        .record({
            nowMinutes: fc.integer({ min: 0, max: 18 * 60 }),
            wait: fc.constantFrom(-2, 0, 1, 4, 24),
            rows: fc.array(
                fc.tuple(fc.nat(2), fc.constantFrom(0, 0, 0, 1, 2, 6), fc.constantFrom(1, 2, 2, 2, 4, 8)),
                { minLength: 1, maxLength: 16, size: 'max' },
            ),
        })
        .map(({ nowMinutes, wait, rows }) => {
            const first = Math.floor(nowMinutes / 15) + wait;
            const freeFrom = [first, first, first];
            const left = rows.flatMap(([lane, gap, quarters], index) => {
                const start = freeFrom[lane] + gap;
                freeFrom[lane] = start + Math.max(2, quarters);
                const title = `${NAMES[index % 4].padEnd(23, 's').slice(0, 23)}${10 + index}`;
                const isLeft = (start + quarters) * 15 > nowMinutes && start + quarters <= 96;
                return isLeft ? [eventAt(title, start / 4 - 12, quarters / 4)] : [];
            });
            const over = [1, 2, 3].map((hours) =>
                eventAt(`Earlier ${hours}`, Math.min(first, first - wait) / 4 - 12 - hours / 2, 0.5),
            );
            const days = [allDay('Release week for the apps'), allDay('Office closed for repairs')];
            left.sort((a, b) => a.startDate.localeCompare(b.startDate));
            return {
                now: NOON + (nowMinutes - 12 * 60) * MINUTE,
                left,
                days,
                events: [...over, ...left, ...days],
            };
        });
    const forDays = (test) => fc.assert(fc.property(anyDay, test), { seed: 7, numRuns: 300 });

    test.each([PHONE, NOTCHED_PHONE])(
        'shows every time and 12 letters of every title, in order, on 390 × 844',
        (viewport) => {
            forDays(({ now, left, days, events }) => {
                const titles = titlesOf(events, { now, viewport, formats: TWELVE_HOURS });
                expect(illegible([...left, ...days], titles)).toEqual([]);

                const column = titles.filter(({ anchor }) => anchor).sort((a, b) => b.y - a.y);
                const starts = column.map(({ text }) => events.find(({ title }) => title === text).startDate);
                expect(starts).toEqual([...starts].sort());
                expect(Math.min(...column.map(({ y }) => y))).toBeGreaterThan(titles[1].y + titles[1].height);
            });
        },
    );

    test.each([
        ['on 360 × 640', SMALL_PHONE, 1],
        ['with large text', PHONE, 1.4],
        ['with both', SMALL_PHONE, 1.4],
    ])('does so for the running and the next five %s', (_, viewport, textScale) => {
        forDays(({ now, left, events }) => {
            const running = left.filter(({ startDate }) => Date.parse(startDate) <= now).length;
            const titles = titlesOf(events, { now, viewport, textScale, formats: TWELVE_HOURS });
            expect(illegible(left.slice(0, running + 5), titles, textScale)).toEqual([]);
        });
    });

    test.each([PHONE, SMALL_PHONE])(
        'the next of eight meetings has its time, whenever the app is opened',
        (viewport) => {
            const meetings = [-2.5, -2, -1.5, -0.5, 1, 2, 2.5, 4].map((hours, index) =>
                eventAt(`Quarterly roadmap part ${10 + index}`, hours, 0.5),
            );
            for (let now = NOON - 12 * HOUR; now < NOON + 4 * HOUR; now += 10 * MINUTE) {
                const next = meetings.find(({ startDate }) => Date.parse(startDate) > now);
                const titles = titlesOf([...meetings, allDay('Release week')], {
                    now,
                    viewport,
                    formats: TWELVE_HOURS,
                });
                expect(titles.filter(({ standing }) => standing === 'next')).toMatchObject([
                    { text: next.title, when: TWELVE_HOURS.time(Date.parse(next.startDate)) },
                ]);
            }
        },
    );
});

test('each title says where its event stands, and a declined one is never next', () => {
    const events = [
        eventAt('Over', -0.75, 0.5),
        eventAt('Running', -0.25, 1),
        eventAt('Declined', 0.05, 0.5, { reply: 'no' }),
        eventAt('Next', 8 / 60, 0.5, { reply: 'maybe' }),
        eventAt('Later', 3, 1, { title: ' ' }),
    ];
    expect(titlesOf(events).reverse()).toMatchObject([
        { text: 'Over', standing: 'past' },
        { text: 'Running', when: '11:45', standing: 'running' },
        { text: 'Declined', standing: 'off', soon: undefined },
        { text: 'Next', standing: 'next', soon: 'in 8 min', unsure: true },
        { text: '(No title)', standing: 'later', soon: undefined },
    ]);
    expect(titlesOf([eventAt('Next', 1.25, 1)])).toMatchObject([{ standing: 'next', soon: undefined }]);
});

test('the past gives way first', () => {
    const events = Array.from({ length: 40 }, (_, index) =>
        eventAt(`Event ${index}`, (index - 20) / 4 + 0.1, 0.1),
    );
    const titles = titlesOf(events, { view: OPENING_VIEW });
    expect(titles.filter(({ standing }) => standing !== 'past')).toHaveLength(20);
    expect(titles.filter(({ standing }) => standing === 'past').length).toBeLessThan(5);
});

test('the running and the next event are titled at any span or yaw, also from inside a "+N"', () => {
    const events = [...[...'abcd'].map((id) => eventAt(id, -0.5, 3)), eventAt('Next', 0.25, 1)];
    check(anyView, (view) => {
        const titles = titlesOf(events, { view: { ...view, centerTime: NOON } });
        expect(titles.map(({ text }) => text).sort()).toEqual(['Next', 'a', 'b', 'c', 'd']);
    });
});

test.each([2.5, 7, 14])('at %d days a title carries its weekday', (spanDays) => {
    const events = [eventAt('Dinner', 9, 2), allDay('Fair', { endDate: '2027-06-11' })];
    expect(titlesOf(events, { view: { ...OPENING_VIEW, spanDays } }).map(({ when }) => when)).toEqual([
        'Wed–Fri',
        'Wed 21:00',
    ]);
});

test.each([
    [12, 'until 10:00'],
    [36, 'until Thu 10:00'],
    [24 * 20, 'until 28 Jun'],
])('an event of %d hours that began at 22:00 yesterday reads "%s"', (hours, when) => {
    expect(titlesOf([eventAt('Night shift', -14, hours)], { now: NOON - 7 * HOUR })).toMatchObject([
        { when },
    ]);
});

test('of six events at once, each of the four capsules has a title that leads to it, and the rest a count', () => {
    const labels = labelsFor(
        [...'abcdef'].map((id) => eventAt(id, 2, 1)).concat(eventAt('Sooner', 0.5, 0.5)),
    );
    const titles = labels.filter(({ when }) => when === '14:00');
    expect(titles).toHaveLength(4);
    for (const { led, pointsAt, capsuleKey } of titles) expect([led, pointsAt]).toEqual([true, capsuleKey]);
    expect(textsOf(labels, 'count')).toEqual(['+2']);
});

test('in a fortnight no day of the span loses its date', () => {
    const labels = labelsFor([], { view: { ...OPENING_VIEW, spanDays: 14 } });
    const days = textsOf(labels, 'date').map((text) => Number(text.match(/\d+/)[0]));
    expect(days).toEqual(expect.arrayContaining([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16]));
});
