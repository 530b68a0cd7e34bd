import { calendarOf } from './support/calendars';
import { cardOf, settle } from './support/card';
import { expect, test } from './support/fixtures';
import { capsulesOf, ready } from './support/timeline';
import { pointOf } from './support/touch';
import { expectFlatUsage } from './support/usage';

const at = (title, from, to, more) => ({
    title,
    startDate: `2027-06-09T${from}:00Z`,
    endDate: `2027-06-09T${to}:00Z`,
    ...more,
});
const calendar = calendarOf([
    at('Stand-up', '07:00', '08:30'),
    at('Review', '10:00', '12:00', {
        location: 'Room 4',
        notes: 'An agenda line\n'.repeat(5),
        url: 'https://zoom.us/j/5550001111',
    }),
    at('Vendor call', '11:00', '11:45', { calendarId: 'home' }),
    at('Dinner', '17:00', '19:00'),
    { title: 'Harvest', startDate: '2027-09-20T15:00:00Z', endDate: '2027-09-20T17:00:00Z' },
]);

const title = ({ page }) => cardOf(page).getByRole('heading');
const button = ({ page }, name) => cardOf(page).getByRole('button', { name });
const uniform = ({ page }, name) => page.evaluate((wanted) => probe.uniforms[wanted], name);
const most = (frames, count) => Math.max(...frames.map((frame) => frame[count]));

async function opened(open, name, options, ms = 1000) {
    const app = await ready(await open({ calendar, ...options }));
    await app.touch.tap(capsulesOf(app.page, name));
    await settle(app, ms);
    return app;
}

/** Sizes come in one of the browser's own frames, so time passes in parts. */
async function pass(app, ms) {
    for (let part = 0; part < 3; part++) await settle(app, ms / 3);
}

test('buttons, arrow keys and a clash all step, while the row and the footer stay where they are', async ({
    open,
}) => {
    const app = await opened(open, 'Stand-up');
    const places = () =>
        Promise.all(
            [/^Previous event/, /^Next event/, /^Delete$/].map((name) => button(app, name).boundingBox()),
        );
    const [before, short] = [await places(), await cardOf(app.page).boundingBox()];
    await expect(button(app, /^Next event/)).toContainText(/Review.*11:00/);
    await expect(button(app, /^Previous event/)).toContainText('1 of 4');

    await app.touch.tap(button(app, /^Next event/));
    for (let frame = 0; frame < 15; frame++) {
        await settle(app, 16);
        expect(await places()).toEqual(before);
    }
    await expect(title(app)).toHaveText('Review');
    expect((await title(app).boundingBox()).x).toBeLessThan(short.x + 30);
    await pass(app, 600);
    expect((await cardOf(app.page).boundingBox()).height).toBeGreaterThan(short.height + 50);

    await app.touch.tap(button(app, /^Clashes with Vendor call/));
    await pass(app, 600);
    await expect(title(app)).toHaveText('Vendor call');
    await app.page.keyboard.press('ArrowLeft');
    await pass(app, 600);
    await expect(title(app)).toHaveText('Review');
    expect(await places()).toEqual(before);
});

test('Next takes every tap of a hurried thumb, goes on into other days, and Close lands there', async ({
    open,
}) => {
    const app = await opened(open, 'Stand-up');
    const next = await pointOf(button(app, /^Next event/));
    for (let tap = 0; tap < 4; tap++) {
        await app.touch.tap(next);
        await settle(app, 112);
    }
    await pass(app, 900);
    await expect(title(app)).toHaveText('Harvest');
    await expect(button(app, /^Next event/)).toContainText('No later events within a year');
    await app.touch.tap(button(app, 'Close'));
    await pass(app, 1200);
    await expect(app.page.getByTestId('visible-range')).toContainText(/20.Sep/);
    await expect(capsulesOf(app.page, 'Harvest')).toBeVisible();
});

test('the page follows a finger there and back, and a flick steps with one haptic', async ({ open }) => {
    const app = await opened(open, 'Review');
    const home = await title(app).boundingBox();
    const from = { x: 280, y: (await button(app, /^Next event/).boundingBox()).y - 60 };
    const moveTo = (by) => app.touch.move({ ...from, x: from.x + by }).then(() => settle(app, 48));
    const scrub = await app.measure(async () => {
        await app.touch.down(from);
        for (const by of [-10, -20, -30]) await moveTo(by);
        const gripped = (await title(app).boundingBox()).x;
        const { commits } = await app.measure(() => moveTo(-80));
        expect([commits, (await title(app).boundingBox()).x]).toEqual([0, expect.closeTo(gripped - 50)]);
        await moveTo(-200);
        await expect(title(app)).toHaveText('Vendor call');
        await moveTo(-25);
        await settle(app, 200);
        await moveTo(-24);
        await app.touch.up();
        await pass(app, 600);
    });
    expect([await title(app).boundingBox(), scrub.haptics]).toEqual([home, 0]);

    const flick = await app.measure(() =>
        app.touch.flick({ ...from, x: 100 }, { x: 110 }).then(() => pass(app, 600)),
    );
    await expect(title(app)).toHaveText('Stand-up');
    expect(flick).toMatchObject({ haptics: 1, links: 0, blockingCalls: 0, liveObjects: 0 });
    expect(most(flick.perFrame, 'drawCalls')).toBeLessThanOrEqual(14);
});

for (const settings of [{ displayMode: 'powerSaver' }, { reduceMotion: true }]) {
    test(`with ${JSON.stringify(settings)} a step only cross-fades, and draws no core`, async ({ open }) => {
        const app = await ready(await open({ calendar, settings }));
        // The first frame has the corridor's programs alone.
        const closed = await app.page.evaluate(() => probe.frames[0].drawCalls);
        await app.touch.tap(capsulesOf(app.page, 'Review'));
        await settle(app);
        const { x } = await title(app).boundingBox();
        await app.page.keyboard.press('ArrowRight');
        const { perFrame } = await app.measure(() => settle(app, 160));
        expect((await title(app).boundingBox()).x).toBe(x);
        await expect(title(app)).toHaveText('Vendor call');
        expect(most(perFrame, 'drawCalls')).toBe(closed);
    });
}

test('the core moves with the clock, and has a mote for each guest', async ({ open }) => {
    const guests = ['yes', 'yes', 'maybe', 'none', 'no'].map((reply, index) => ({
        name: `Team ${index}`,
        email: `${index}@example.com`,
        reply,
    }));
    const invitation = at('Review', '08:30', '09:30', {
        guests,
        organizer: { name: 'Team 0', email: '0@example.com' },
    });
    const app = await opened(open, 'Review', { calendar: calendarOf([invitation]) });
    const coreAfter = async (minutes) => {
        await app.page.clock.fastForward(minutes * 60_000);
        await settle(app, 100);
        return (await uniform(app, 'uCore')).map((value) => Math.round(value * 20) / 20);
    };
    expect(await coreAfter(15)).toEqual([0.75, 1, 0, 0]);
    expect(await uniform(app, 'uMotes')).toEqual([2, 3, 4, 5]);
    expect(await coreAfter(45)).toEqual([0.5, 1, 1, 0]);
    expect(await coreAfter(31)).toEqual([0, 1, 1, 1]);
});

test('the main button works 500 ms after the tap, and Close as soon as it is drawn', async ({ open }) => {
    const app = await opened(open, 'Review');
    const [join, close] = await Promise.all([/^Join$/, 'Close'].map((name) => pointOf(button(app, name))));
    for (const [ms, point] of [
        [1000, close],
        [500, join],
        [448, close],
    ]) {
        if (ms < 1000) {
            await app.touch.tap(capsulesOf(app.page, 'Review'));
            await settle(app, ms);
        }
        await app.touch.tap(point);
        if (point === join) await app.page.keyboard.press('Escape');
        await pass(app, 900);
        await expect(cardOf(app.page)).toBeHidden();
    }
    expect(await app.openedLinks()).toEqual(['https://zoom.us/j/5550001111']);
});

test('every control of the frame and the footer takes a real touch all over', async ({ open }) => {
    const app = await opened(open, 'Review');
    await app.page.evaluate(() => {
        globalThis.pressed = [];
        // Taken before the app hears of it, so that the card stays as it is.
        document.addEventListener(
            'click',
            (event) => {
                event.stopPropagation();
                globalThis.pressed.push(event.target.closest('[role=button]')?.ariaLabel);
            },
            true,
        );
    });
    for (const name of [
        /^Previous event/,
        /^Next event/,
        /^Join$/,
        /^Edit$/,
        /^Copy$/,
        /^Delete$/,
        /^Close$/,
    ]) {
        const { x, y, width, height } = await button(app, name).boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
        for (const [across, down] of [
            [0.5, 0.5],
            [0.07, 0.5],
            [0.93, 0.5],
            [0.5, 0.07],
            [0.5, 0.93],
        ]) {
            await app.touch.tap({ x: x + across * width, y: y + down * height });
            await expect.poll(() => app.page.evaluate(() => globalThis.pressed.join())).toMatch(name);
            await app.page.evaluate(() => globalThis.pressed.splice(0));
        }
    }
});

test('during the lift a tap on another capsule opens it, and one on the same spot does nothing', async ({
    open,
}) => {
    const app = await ready(await open({ calendar }));
    const [review, dinner] = await Promise.all(
        ['Review', 'Dinner'].map((name) => pointOf(capsulesOf(app.page, name))),
    );
    for (const point of [review, dinner, dinner]) {
        await app.touch.tap(point);
        await settle(app, 128);
    }
    await settle(app);
    await expect(title(app)).toHaveText('Dinner');
});

test('500 steps leave GL objects, views and memory flat', async ({ open }) => {
    test.slow();
    const app = await opened(open, 'Review');
    async function walk(steps) {
        for (let step = 0; step < steps; step++) {
            // The card's day strip has other labels at other times.
            await app.page.clock.setSystemTime('2027-06-09T08:00:00Z');
            await app.page.keyboard.press(step % 4 < 2 ? 'ArrowRight' : 'ArrowLeft');
            for (const ms of [100, 100]) await app.page.clock.fastForward(ms);
        }
        await pass(app, 900);
    }
    const haptics = await expectFlatUsage(
        app,
        () => walk(100),
        () => walk(500),
    );
    expect(haptics).toBe(500);
});
