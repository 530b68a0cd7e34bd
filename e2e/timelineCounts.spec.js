import { MINUTE } from '../src/Limits';
import { busyCalendar } from './support/calendars';
import { cardOf, settle } from './support/card';
import { expect, test } from './support/fixtures';
import { capsulesOf, MIDDLE, ready, steer } from './support/timeline';

const POWER_SAVER = { displayMode: 'powerSaver' };

const most = ({ perFrame }, count) => Math.max(...perFrame.map((frame) => frame[count]));
const viewCount = (page) => page.evaluate(() => document.querySelectorAll('#root *').length);
const framesIn = async (app, ms) => (await app.measure(() => app.clock.step(ms))).frames;

for (const count of [20, 20_000]) {
    test(`with ${count} events, a frame keeps to its draw calls and GL calls`, async ({ open }) => {
        const app = await ready(await open({ calendar: busyCalendar(count) }));
        const { page, touch, clock, measure } = app;
        const rest = await measure(() => clock.step(200));
        const opening = await measure(async () => {
            await touch.tap(capsulesOf(page, /^Event/).first());
            await settle(app);
            await expect(cardOf(page)).toBeVisible();
            await page.keyboard.press('Escape');
            await settle(app);
        });
        const moving = await measure(async () => {
            await touch.pinch(MIDDLE, 380, 30);
            await touch.twist(MIDDLE, 60);
            await touch.drag({ x: 340, y: 420 }, { x: -280 });
        });

        for (const [phase, drawCalls] of [
            [rest, 8],
            [moving, 8],
            [opening, 14],
        ]) {
            expect(phase.frames).toBeGreaterThan(10);
            expect(most(phase, 'drawCalls')).toBeLessThanOrEqual(drawCalls);
            expect(most(phase, 'glCalls')).toBeLessThanOrEqual(200);
            expect(phase).toMatchObject({ blockingCalls: 0, links: 0, liveObjects: 0 });
        }
    });
}

test('the number of views is bounded, however many events there are', async ({ open }) => {
    const viewsWith = async (count) => {
        const app = await ready(await open({ calendar: busyCalendar(count), settings: POWER_SAVER }));
        await steer(app, { spanDays: 14 });
        await expect.poll(() => capsulesOf(app.page).count()).toBeGreaterThan(50);
        return viewCount(app.page);
    };
    const [full, tenfold] = [await viewsWith(2000), await viewsWith(20_000)];
    expect(tenfold).toBeLessThanOrEqual(full * 1.2);
    expect(tenfold).toBeLessThanOrEqual(800);
});

test('React commits nothing at rest, nor in a frame that only moves things', async ({ open }) => {
    const app = await ready(await open({ calendar: busyCalendar(2000) }));
    const { page, touch, clock, measure } = app;
    expect((await measure(() => clock.step(500))).commits).toBe(0);

    await page.evaluate(() => {
        globalThis.rewrites = 0;
        const watched = { subtree: true, childList: true, characterData: true };
        new MutationObserver(() => globalThis.rewrites++).observe(document.body, watched);
        // A title that takes another place keeps its text, but gets a new width, alignment or leader.
        new MutationObserver((changes) => {
            globalThis.rewrites += changes.some(({ target }) => target.closest('[data-testid$=-label]'));
        }).observe(document.body, { subtree: true, attributes: true });
    });
    const rewrites = () => page.evaluate(() => globalThis.rewrites);
    const commitsWhenOnlyMoving = [];
    await touch.down({ x: 340, y: 420 });
    for (let step = 1; step <= 40; step++) {
        const before = await rewrites();
        const { commits } = await measure(async () => {
            await touch.move({ x: 325 - 3 * step, y: 420 });
            await clock.step(16);
            await settle(app, 0);
        });
        if ((await rewrites()) === before) commitsWhenOnlyMoving.push(commits);
    }
    await touch.up();
    expect(commitsWhenOnlyMoving.length).toBeGreaterThanOrEqual(35);
    expect(commitsWhenOnlyMoving.filter(Boolean)).toEqual([]);
});

test('Rich Visuals draws 60 frames a second, and no more', async ({ open }) => {
    const app = await ready(await open({ calendar: busyCalendar(20) }));
    const frames = await framesIn(app, 3000);
    expect(frames).toBeGreaterThanOrEqual(170);
    expect(frames).toBeLessThanOrEqual(181);
});

test('Power Saver draws at most 30 frames a second, and at rest only when the minute changes', async ({
    open,
}) => {
    const app = await ready(await open({ calendar: busyCalendar(200), settings: POWER_SAVER }));
    const { perFrame } = await app.measure(async () => {
        await app.touch.drag({ x: 340, y: 420 }, { x: -280 }, { ms: 480, restMs: 0 });
        await app.clock.step(4000);
    });
    const seconds = (perFrame.at(-1).at - perFrame[0].at) / 1000;
    expect(seconds).toBeGreaterThan(1);
    expect(perFrame.length).toBeGreaterThan(25 * seconds);
    expect(perFrame.length).toBeLessThanOrEqual(30 * seconds + 2);

    await settle(app);
    expect(await framesIn(app, 3 * MINUTE)).toBe(3);
});

test('nothing is drawn while the app is inactive, or while another screen covers the timeline', async ({
    open,
}) => {
    const app = await ready(await open({ calendar: busyCalendar(20) }));
    const press = (role, name) => () => app.touch.tap(app.page.getByRole(role, { name, exact: true }));
    const covers = {
        'the background': [() => app.setActive(false), () => app.setActive(true)],
        Settings: [press('tab', 'Settings'), press('tab', 'Timeline')],
        'the editor': [press('button', 'Add event'), press('button', 'Cancel')],
    };
    for (const [cover, [leave, comeBack]] of Object.entries(covers)) {
        await leave();
        await settle(app, 500);
        const covered = await app.measure(async () => {
            await app.page.evaluate(() => globalThis.previewStore.notify());
            await app.clock.step(2 * MINUTE);
        });
        expect(covered, cover).toMatchObject({ frames: 0, glCalls: 0 });
        await comeBack();
        await settle(app, 500);
        expect(await framesIn(app, 500), cover).toBeGreaterThan(25);
    }
});
