import sharp from 'sharp';
import { calendarOf } from './support/calendars';
import { cardOf, settle } from './support/card';
import { expect, test } from './support/fixtures';
import { photograph } from './support/photograph';
import { capsulesOf, ready } from './support/timeline';
import { expectFlatUsage } from './support/usage';

const calendar = calendarOf([
    {
        title: 'Review',
        startDate: '2027-06-09T10:00:00Z',
        endDate: '2027-06-09T12:00:00Z',
        notes: 'Bring the layouts',
    },
    { title: 'Dinner', startDate: '2027-06-09T17:00:00Z', endDate: '2027-06-09T19:00:00Z' },
    { title: 'Trip', startDate: '2027-06-01T08:00:00Z', endDate: '2027-06-25T08:00:00Z', calendarId: 'home' },
    { title: 'Holiday', startDate: '2027-06-09', endDate: '2027-06-09', allDay: true },
]);
const SCREEN = { left: 0, top: 0, width: 390, height: 844 };
const STAGE = { left: 0, top: 60, width: 390, height: 300 };
/** A shell has a little over this many, and the whole corridor with this calendar has fewer. */
const SHELL_TRIANGLES = 18_000;

const start = async (open, options) => ready(await open({ calendar, colorScheme: 'dark', ...options }));
const tap = (app, name) => app.touch.tap(capsulesOf(app.page, name));
const close = (app) => app.page.keyboard.press('Escape');
const drawnMs = (app) => app.page.evaluate(() => probe.uniforms.uBeat[0]);
const lastTriangles = (app) => app.page.evaluate(() => probe.frames.at(-1).triangles);

/** Passes exactly this long in as few frames as it can: each jump of the clock is one, of at most 100 ms. */
async function leap(app, ms) {
    const frames = Math.ceil(ms / 100);
    for (let frame = 0; frame < frames; frame++)
        await app.page.clock.fastForward(Math.floor((ms + frame) / frames));
}

const most = (frames, count) => Math.max(...frames.map((frame) => frame[count]));
const pixelsOf = (picture, area) => sharp(picture).extract(area).removeAlpha().raw().toBuffer();

/** How many pixels differ by more than `tolerance` in any channel. With `patches`, one-pixel lines do not count. */
async function differing(first, second, { area = SCREEN, tolerance = 0, patches = false } = {}) {
    const [a, b] = await Promise.all([pixelsOf(first, area), pixelsOf(second, area)]);
    const differs = (pixel) =>
        [0, 1, 2].some((channel) => Math.abs(a[3 * pixel + channel] - b[3 * pixel + channel]) > tolerance);
    const neighbours = patches ? [0, 1, area.width, area.width + 1] : [0];
    let count = 0;
    for (let pixel = 0; pixel < a.length / 3; pixel++)
        count += neighbours.every((step) => differs(pixel + step));
    return count;
}

async function hotPixels(picture) {
    const pixels = await pixelsOf(picture, STAGE);
    let count = 0;
    for (let at = 0; at < pixels.length; at += 3) count += pixels[at] > 230 && pixels[at + 2] < 130;
    return count;
}

/** Holds parts of a uniform at chosen values, by changing them on their way to the shader. */
const pinUniform = (page, name, values) =>
    page.evaluate(
        ([pinned, wanted]) => {
            const prototype = WebGL2RenderingContext.prototype;
            const { uniform4f } = prototype;
            prototype.uniform4f = function (location, ...sent) {
                uniform4f.call(this, location, ...sent);
                if (String(probe.uniforms[pinned]) === String(sent))
                    uniform4f.call(this, location, ...sent.map((value, index) => wanted[index] ?? value));
            };
        },
        [name, values],
    );

test('acceptance check 4: a tap breaks the capsule open into its card, and Close reassembles it', async ({
    open,
}) => {
    const app = await start(open);
    const before = await photograph(app);
    await tap(app, 'Review');
    const burst = await photograph(app, 400);
    expect(await hotPixels(burst)).toBeGreaterThan((await hotPixels(before)) + 2000);

    await settle(app, 500);
    const card = cardOf(app.page);
    await expect(card.getByRole('heading', { name: 'Review' })).toBeVisible();
    await expect(card).toContainText('11:00 – 13:00');
    await expect(card).toContainText('Bring the layouts');

    await app.touch.tap(card.getByRole('button', { name: 'Close' }));
    const { perFrame } = await app.measure(() => settle(app, 640));
    expect(perFrame[0].triangles).toBeGreaterThan(SHELL_TRIANGLES);
    expect(perFrame.at(-1).triangles).toBeLessThan(SHELL_TRIANGLES);
    await expect(card).toBeHidden();
    await app.page.evaluate(() => document.activeElement.blur());
    const landing = await photograph(app, 96);
    const after = await photograph(app, 600);
    expect(await differing(landing, after, { tolerance: 40 })).toBeGreaterThan(500);
    // Only the sky has drifted.
    expect(await differing(before, after, { tolerance: 40 })).toBeLessThan(100);
});

test('acceptance check 10: Power Saver opens by scale and fade, with no particles', async ({ open }) => {
    const app = await start(open);
    await app.page.getByRole('tab', { name: 'Settings' }).click({ force: true });
    await app.page.getByRole('radio', { name: 'Power Saver' }).click({ force: true });
    await app.page.getByRole('tab', { name: 'Timeline' }).click({ force: true });
    const atRest = await app.measure(async () => {
        // Each mode has a context of its own.
        await expect.poll(() => settle(app, 50).then(app.counts)).toMatchObject({ contexts: 2 });
        await settle(app, 300);
    });

    const { perFrame } = await app.measure(async () => {
        await tap(app, 'Review');
        expect(await hotPixels(await photograph(app, 160))).toBe(0);
        const [, size, opacity] = await app.page.evaluate(() => probe.uniforms['uTouched[0]']);
        expect(size).toBeGreaterThan(1.3);
        expect(opacity).toBeLessThan(0.9);
        await settle(app, 840);
    });
    expect(most(perFrame, 'drawCalls')).toBe(most(atRest.perFrame, 'drawCalls'));
    expect(most(perFrame, 'triangles')).toBe(most(atRest.perFrame, 'triangles'));
    expect(perFrame.length).toBeLessThanOrEqual(15);
    await expect(cardOf(app.page)).toBeVisible();
});

test('Reduce motion only fades, even in Rich Visuals', async ({ open }) => {
    const app = await start(open, { settings: { reduceMotion: true } });
    await tap(app, 'Review');
    const { perFrame } = await app.measure(() => settle(app, 150));
    const [, size, opacity] = await app.page.evaluate(() => probe.uniforms['uTouched[0]']);
    const title = cardOf(app.page).getByRole('heading');
    const midway = await title.boundingBox();
    await settle(app, 500);
    expect(most(perFrame, 'triangles')).toBeLessThan(SHELL_TRIANGLES);
    expect([size, opacity < 1]).toEqual([1, true]);
    expect(await title.boundingBox()).toEqual(midway);
});

for (const name of ['Review', 'Trip', 'Holiday']) {
    test(`at progress 0 the shell of "${name}" looks like its capsule`, async ({ open }) => {
        const app = await start(open);
        await tap(app, name);
        await settle(app);
        await leap(app, 100);
        await close(app);
        await leap(app, 500);
        await app.setPaint(true);
        await leap(app, 49);
        const shell = await app.page.screenshot();
        expect(await drawnMs(app)).toBeLessThan(0.5);
        expect(await lastTriangles(app)).toBeGreaterThan(SHELL_TRIANGLES);

        await leap(app, 20);
        await app.page.evaluate(() => document.activeElement.blur());
        const capsule = await app.page.screenshot();
        expect(await lastTriangles(app)).toBeLessThan(SHELL_TRIANGLES);
        // The two are cut into different triangles, so their outlines can part by less than a pixel.
        expect(await differing(shell, capsule, { tolerance: 24, patches: true })).toBe(0);
    });
}

test('a dragged frame is the same whichever way it was reached, and events break differently', async ({
    open,
}) => {
    async function tapped(name) {
        const app = await start(open);
        // The sky and the halo also drift with the time of day, which is no part of the progress.
        await pinUniform(app.page, 'uMood', [null, null, 0]);
        await leap(app, 100);
        await tap(app, name);
        return app;
    }
    const dragged = await tapped('Review');
    await settle(dragged);
    const { x, y } = await cardOf(dragged.page).getByRole('heading').boundingBox();
    await dragged.touch.down({ x: x + 20, y });
    async function dragThrough(...offsets) {
        for (const by of offsets) {
            await dragged.touch.move({ x: x + 20, y: y + by });
            await settle(dragged, 48);
        }
        return photograph(dragged);
    }
    const rest = await dragThrough(20, 21);
    // The pieces answer the first points of travel.
    expect(await differing(rest, await dragThrough(50), { area: STAGE, tolerance: 40 })).toBeGreaterThan(
        4000,
    );
    const picture = await dragThrough(200);
    expect(await drawnMs(dragged)).toBeLessThan(700);
    expect(await differing(picture, await dragThrough(320, 60, 200), { area: STAGE })).toBe(0);

    async function openedIn(name, leaps) {
        const app = await tapped(name);
        await settle(app, 0);
        for (const ms of leaps) await leap(app, ms);
        await app.setPaint(true);
        await leap(app, 50);
        return app.page.screenshot();
    }
    const [review, options] = [await openedIn('Review', [500]), { area: STAGE, tolerance: 40 }];
    expect(await differing(review, await openedIn('Review', [130, 70, 300]), options)).toBeLessThan(300);
    expect(await differing(review, await openedIn('Dinner', [500]), options)).toBeGreaterThan(10_000);
});

test('a close has none of the burst’s flash', async ({ open }) => {
    const app = await start(open);
    async function whitest(frames) {
        const counts = [];
        while (counts.length < frames) {
            const pixels = await pixelsOf(await photograph(app, 32, 32), STAGE);
            counts.push(
                pixels.filter(
                    (_, at) => at % 3 === 0 && Math.min(pixels[at], pixels[at + 1], pixels[at + 2]) > 240,
                ).length,
            );
        }
        return Math.max(...counts);
    }
    await tap(app, 'Review');
    await settle(app, 240);
    const opening = await whitest(4);
    await settle(app);
    await close(app);
    await settle(app, 192);
    expect(await whitest(5)).toBeLessThan(opening / 3);
});

test('the first tap links nothing, makes nothing, and renders only when the phase changes', async ({
    open,
}) => {
    const app = await start(open);
    const whole = await app.measure(async () => {
        await tap(app, 'Review');
        await settle(app, 100);
        const inFlight = await app.measure(() => settle(app, 700));
        expect([inFlight.commits, inFlight.haptics]).toEqual([0, 1]);
        await settle(app, 200);
        await close(app);
        await settle(app, 50);
        expect((await app.measure(() => settle(app, 450))).commits).toBe(0);
        await settle(app, 200);
    });
    expect(whole).toMatchObject({ links: 0, blockingCalls: 0, liveObjects: 0, haptics: 2 });
});

test('three capsules in the air at once take at most 14 draw calls, and leave nothing behind', async ({
    open,
}) => {
    const app = await start(open);
    await tap(app, 'Review');
    const oneOpen = (await app.measure(() => settle(app))).perFrame.at(-1);
    const { perFrame } = await app.measure(async () => {
        for (const name of ['Dinner', 'Trip']) {
            await close(app);
            await tap(app, name);
            await settle(app, 112);
        }
        await settle(app);
    });
    expect(most(perFrame, 'triangles')).toBeGreaterThan(oneOpen.triangles + 2 * SHELL_TRIANGLES);
    expect(most(perFrame, 'drawCalls')).toBeLessThanOrEqual(14);
    expect(most(perFrame, 'glCalls')).toBeLessThanOrEqual(200);
    expect(perFrame.at(-1).drawCalls).toBe(oneOpen.drawCalls);
    await expect(cardOf(app.page).getByRole('heading')).toHaveText('Trip');
});

test('backgrounding, a new theme and a new GL context in mid-flight all end with the card open', async ({
    open,
}) => {
    const app = await start(open);
    await tap(app, 'Review');
    await settle(app, 200);
    await app.page.emulateMedia({ colorScheme: 'light' });
    // This is how expo-gl answers on a context that has died.
    await app.page.evaluate(
        () => (document.querySelector('canvas').getContext('webgl2').getExtension = () => undefined),
    );
    await settle(app, 100);
    await app.setActive(false);
    await settle(app, 100);
    await app.setActive(true);
    await expect.poll(() => settle(app, 50).then(app.counts)).toMatchObject({ contexts: 2 });
    await settle(app, 100);
    expect(await hotPixels(await photograph(app, 100))).toBeGreaterThan(1000);
    expect(await drawnMs(app)).toBe(850);
    await expect(cardOf(app.page).getByRole('button', { name: 'Edit' })).toBeVisible();
});

test('200 opens and closes leave GL objects, views and memory flat', async ({ open }) => {
    test.slow();
    const app = await start(open);
    async function openAndClose(cycles) {
        for (let cycle = 0; cycle < cycles; cycle++) {
            // The card's day strip has other labels at other times.
            await app.page.clock.setSystemTime('2027-06-09T08:00:00Z');
            await capsulesOf(app.page, cycle % 2 ? 'Review' : 'Dinner').dispatchEvent('click');
            await leap(app, 400);
            await close(app);
            await leap(app, 500);
        }
    }
    const haptics = await expectFlatUsage(
        app,
        () => openAndClose(40),
        () => openAndClose(200),
    );
    expect(haptics).toBe(400);
});
