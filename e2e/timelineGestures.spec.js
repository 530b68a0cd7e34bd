import { DOUBLE_TAP_MS, HOUR, MINUTE } from '../src/Limits';
import { calendarOf } from './support/calendars';
import { cardOf, settle } from './support/card';
import { expect, test } from './support/fixtures';
import {
    capsulesOf,
    drawnView,
    goToDate,
    headingOf,
    labelTexts,
    MIDDLE,
    ready,
    steer,
} from './support/timeline';
import { pointOf } from './support/touch';

const calendar = calendarOf([
    { title: 'Lunch', startDate: '2027-06-09T11:00Z', endDate: '2027-06-09T12:00Z' },
    { title: 'Tea', startDate: '2027-06-09T15:00Z', endDate: '2027-06-09T16:00Z' },
    { title: 'Early train', startDate: '2027-06-11T04:00Z', endDate: '2027-06-11T05:00Z' },
]);

const centerOf = async (page) => (await drawnView(page)).centerTime;
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test('a drag to the left moves to later times, and stays where the finger stopped', async ({ open }) => {
    const { page, touch, clock } = await ready(await open({ calendar }));
    const start = await centerOf(page);
    await touch.drag({ x: 300, y: 420 }, { x: -200 });
    const lifted = await centerOf(page);
    expect(lifted - start).toBeGreaterThan(HOUR / 2);
    await clock.step(1000);
    expect(Math.abs((await centerOf(page)) - lifted)).toBeLessThan(5 * MINUTE);

    await touch.drag({ x: 100, y: 420 }, { x: 200 });
    expect(Math.abs((await centerOf(page)) - start)).toBeLessThan(30 * MINUTE);
});

test('a capsule follows a finger that drags along the corridor', async ({ open }) => {
    const app = await ready(await open({ calendar }));
    const [lunch, tea] = [await pointOf(capsulesOf(app.page, /^Lunch/)), capsulesOf(app.page, /^Tea/)];
    const from = await pointOf(tea);
    await app.touch.drag(from, { x: lunch.x - from.x, y: lunch.y - from.y });
    await settle(app, 300);
    await expect.poll(async () => distance(await pointOf(tea), lunch)).toBeLessThan(12);
    await expect(cardOf(app.page)).toBeHidden();
});

test('a long swipe coasts, slows down and stops', async ({ open }) => {
    const { page, touch, clock } = await ready(await open({ calendar }));
    await touch.drag({ x: 340, y: 420 }, { x: -280 }, { ms: 240, restMs: 0 });
    const travels = [];
    for (const ms of [200, 200, 3000, 200]) {
        const before = await centerOf(page);
        await clock.step(ms);
        travels.push((await centerOf(page)) - before);
    }
    expect(travels[0]).toBeGreaterThan(HOUR / 4);
    expect(travels[1]).toBeGreaterThan(0);
    expect(travels[1]).toBeLessThan(travels[0]);
    expect(travels[3]).toBeCloseTo(0, -3);
});

test('a tap stops a coast, and opens nothing', async ({ open }) => {
    const week = { startDate: '2027-06-06T00:00Z', endDate: '2027-06-13T00:00Z' };
    const app = await ready(await open({ calendar: calendarOf([week]) }));
    const onCapsule = await pointOf(capsulesOf(app.page));
    await app.touch.drag({ x: 340, y: 420 }, { x: -280 }, { ms: 240, restMs: 0 });
    await app.clock.step(64);
    await app.touch.tap(onCapsule);
    const stopped = await centerOf(app.page);
    await settle(app);
    expect(await centerOf(app.page)).toBeCloseTo(stopped, -3);
    await expect(cardOf(app.page)).toBeHidden();

    await app.touch.tap(onCapsule);
    await settle(app);
    await expect(cardOf(app.page)).toBeVisible();
});

test('a flick, however far it goes, frames the next or previous day', async ({ open }) => {
    const app = await ready(await open({ calendar }));
    const flickTo = async (x, heading) => {
        await app.touch.drag({ x: 195 - x / 2, y: 420 }, { x }, { ms: 100, restMs: 0 });
        await settle(app);
        await expect(headingOf(app.page)).toHaveText(heading);
    };
    await flickTo(-180, /^Thu\s10\sJun$/);
    await flickTo(-320, /^Fri\s11\sJun$/);
    await expect(capsulesOf(app.page, 'Early train, 05:00')).toBeAttached();
    await flickTo(120, /^Thu\s10\sJun$/);
});

test("the heading's picker goes to a date, however far", async ({ open }) => {
    const far = { title: 'Launch', startDate: '2028-09-14T05:00Z', endDate: '2028-09-14T06:00Z' };
    const app = await ready(await open({ calendar: calendarOf([far]) }));
    await app.page.evaluate(
        () => void (HTMLInputElement.prototype.showPicker = () => (globalThis.picking = true)),
    );
    await app.touch.tap(headingOf(app.page));
    await expect.poll(() => app.page.evaluate(() => globalThis.picking)).toBe(true);
    await goToDate(app, '2028-09-14');
    await expect(headingOf(app.page)).toHaveText(/^Thu\s14\sSept?\s2028$/);
    expect(await labelTexts(app.page, 'title')).toEqual(['Launch']);
});

test('access that is allowed 30 hours after launch opens on now', async ({ open }) => {
    const app = await open({ calendar: { ...calendar, permission: 'denied' } });
    await app.page.getByRole('button', { name: 'Open Settings' }).waitFor();
    await app.setActive(false);
    await app.page.clock.fastForward(30 * HOUR);
    await app.page.evaluate(() => globalThis.previewStore.setPermission('granted'));
    await app.setActive(true);
    await ready(app);
    await expect(headingOf(app.page)).toHaveText(/^Thu\s10\sJun$/);
    expect(await labelTexts(app.page, 'now')).toEqual(['Now 15:00']);
});

test('quick flicks add up, a day each', async ({ open }) => {
    const app = await ready(await open({ calendar }));
    for (let flick = 0; flick < 3; flick++) {
        await app.touch.flick(MIDDLE, { x: 120 });
        await app.clock.step(48);
    }
    await settle(app);
    await expect(headingOf(app.page)).toHaveText(/^Sun\s6\sJun$/);
});

test('a pinch keeps the time between the fingers, from six hours to fourteen days', async ({ open }) => {
    const app = await ready(await open({ calendar }));
    const { page, touch } = app;
    await steer(app, { spanDays: 1 });
    const tea = capsulesOf(page, /^Tea/);
    const before = await pointOf(tea);
    await touch.pinch(before, 60, 200);
    await settle(app, 300);
    expect((await drawnView(page)).spanDays).toBeLessThan(0.6);
    expect(distance(await pointOf(tea), before)).toBeLessThan(22);

    await touch.pinch(MIDDLE, 40, 380);
    expect((await drawnView(page)).spanDays).toBeCloseTo(0.25);
    for (let pinch = 0; pinch < 3; pinch++) await touch.pinch(MIDDLE, 380, 40);
    expect(await drawnView(page)).toMatchObject({ spanDays: expect.closeTo(14), yawDeg: expect.closeTo(50) });
});

test('Today frames the rest of the day again, and keeps the yaw', async ({ open }) => {
    const app = await ready(await open({ calendar }));
    const { page, touch } = app;
    const { spanDays, centerTime } = await drawnView(page);
    await touch.pinch(MIDDLE, 300, 150);
    await touch.twist(MIDDLE, -40);
    await touch.drag({ x: 340, y: 420 }, { x: -300 });
    const { yawDeg } = await drawnView(page);
    await touch.tap(page.getByRole('button', { name: 'Today' }));
    await settle(app);

    expect(await drawnView(page)).toEqual({ spanDays, yawDeg, centerTime: expect.closeTo(centerTime, -3) });
});

test('side on, where the span is cropped, Today still brings now on screen', async ({ open }) => {
    const app = await ready(await open({ calendar }));
    await steer(app, { yawDeg: 0 });
    expect(await labelTexts(app.page, 'now')).toEqual([]);
    await app.touch.tap(app.page.getByRole('button', { name: 'Today' }));
    await settle(app, 1500);
    expect(await labelTexts(app.page, 'now')).toEqual(['Now 09:00']);
});

test('after an hour in the background the view returns to now, and not before', async ({ open }) => {
    const app = await ready(await open({ calendar }));
    const stayAway = async (ms) => {
        await app.setActive(false);
        await app.page.clock.fastForward(ms);
        await app.setActive(true);
        await settle(app);
    };
    await app.touch.flick(MIDDLE, { x: -120 });
    await settle(app);
    await stayAway(50 * MINUTE);
    await expect(headingOf(app.page)).toHaveText(/^Thu\s10/);
    await stayAway(61 * MINUTE);
    await expect(headingOf(app.page)).toHaveText(/^Wed\s9/);
});

test('a mouse pans, zooms, turns, opens and holds', async ({ open }) => {
    const app = await ready(
        await open({ calendar, hasTouch: false, viewport: { width: 1280, height: 900 } }),
    );
    const { page } = app;
    const { mouse, keyboard } = page;
    const pointAt = async (target) => {
        const { x, y } = await pointOf(target);
        await mouse.move(x, y);
        return { x, y };
    };
    const changeBy = async (action) => {
        const before = await drawnView(page);
        await action();
        await settle(app, 300);
        const after = Object.entries(await drawnView(page));
        return after.filter(([part, value]) => value !== before[part]).map(([part]) => part);
    };
    const drag = async () => {
        const { x, y } = await pointAt(page.getByTestId('timeline'));
        await mouse.down();
        await mouse.move(x + 60, y, { steps: 4 });
        await settle(app, 200);
        await mouse.up();
    };

    expect(await changeBy(drag)).toEqual(['centerTime']);
    expect(await changeBy(() => mouse.wheel(0, 200))).toEqual(['centerTime', 'spanDays']);
    await keyboard.down('Shift');
    expect(await changeBy(drag)).toEqual(['yawDeg']);
    await keyboard.up('Shift');

    await pointAt(capsulesOf(page, /^Lunch/));
    await mouse.down();
    await settle(app, 700);
    await mouse.up();
    await page.getByRole('dialog', { name: 'Lunch' }).getByRole('button', { name: 'Cancel' }).press('Enter');
    await settle(app, DOUBLE_TAP_MS + 50);
    await mouse.down();
    await mouse.up();
    await settle(app);
    await expect(cardOf(page).getByRole('heading')).toHaveText('Lunch');
});
