import sharp from 'sharp';
import { calendarOf, conferenceCalendar, denseWeek } from './support/calendars';
import { settle } from './support/card';
import { expect, test } from './support/fixtures';
import { openEverything } from './support/reach';
import {
    capsulesOf,
    drawnView,
    enlargeLabels,
    labelsOf,
    labelTexts,
    MIDDLE,
    overlappingLabels,
    ready,
    steer,
} from './support/timeline';

const HINT = 'No events here — long-press to add';
const SKY = { left: 10, top: 150, width: 60, height: 40 };

const lightnessOf = ([red, green, blue]) => (0.2126 * red + 0.7152 * green + 0.0722 * blue) / 255;

/** Paints one frame, which is all that a look at the pixels needs. */
async function picture({ page, clock, setPaint }) {
    await setPaint(true);
    await clock.step(32);
    await setPaint(false);
    return page.screenshot();
}

async function statsOf(image, region) {
    const { channels } = await sharp(await sharp(image).extract(region).toBuffer()).stats();
    const of = (measure) => lightnessOf(channels.map((channel) => channel[measure]));
    return { lightness: of('mean'), spread: of('stdev') };
}

test('acceptance check 2: an empty calendar shows the corridor, the ruler and the hint', async ({ open }) => {
    const app = await ready(await open({ calendar: calendarOf([]), colorScheme: 'dark' }));
    await expect(app.page.getByText(HINT)).toBeVisible();
    await expect(capsulesOf(app.page)).toHaveCount(0);
    expect(await labelTexts(app.page, 'time', 'date', 'now')).toEqual(
        expect.arrayContaining(['Now 09:00', '12:00', '18:00']),
    );

    // The sky is smooth, and the corridor's rails and ribs are not.
    const image = await picture(app);
    const corridor = await statsOf(image, { left: 60, top: 380, width: 170, height: 120 });
    expect(corridor.spread).toBeGreaterThan(3 * (await statsOf(image, SKY)).spread);
});

test('the hint shows only while no event is in sight', async ({ open }) => {
    const calendar = calendarOf([{ startDate: '2027-06-09T10:00Z', endDate: '2027-06-09T11:00Z' }]);
    const app = await ready(await open({ calendar }));
    await expect(capsulesOf(app.page, 'Event 0, 11:00')).toBeAttached();
    await expect(app.page.getByText(HINT)).toBeHidden();
    await app.touch.flick(MIDDLE, { x: -120 });
    await settle(app);
    await expect(app.page.getByText(HINT)).toBeVisible();
});

for (const [screen, viewport, textScale, count] of [
    ['390 × 844', { width: 390, height: 844 }, 1, 16],
    ['360 × 640', { width: 360, height: 640 }, 1, 5],
    ['390 × 844 with large text', { width: 390, height: 844 }, 1.4, 5],
]) {
    test(`on ${screen}, the next ${count} events of a dense day show their time and 12 letters`, async ({
        open,
    }) => {
        const calendar = denseWeek();
        const app = await ready(
            await open({ calendar, viewport, now: '2027-06-09T06:00+01:00', locale: 'en-US' }),
        );
        if (textScale > 1) await enlargeLabels(app, textScale);
        const titles = await labelsOf(app.page, 'title');
        for (const { title } of calendar.events.slice(0, count)) {
            const { words, lettersShown } = titles.find(({ text }) => text === title);
            expect(words).toMatch(/\d:\d\d\s[AP]M/);
            expect(lettersShown, title).toBeGreaterThanOrEqual(Math.min(12, title.length));
        }
        expect(await overlappingLabels(app.page)).toEqual([]);
    });
}

test('a day that is slow to load says so, and does not pass for a free one', async ({ open }) => {
    const app = await ready(await open({ calendar: calendarOf([]) }));
    await app.page.evaluate(() => globalThis.previewStore.setDelay(4000));
    for (let day = 0; day < 5; day++) await app.touch.flick(MIDDLE, { x: -120 });
    await settle(app);
    await settle(app, 300);
    await expect(app.page.getByText('Loading events…')).toBeVisible();
    await expect(app.page.getByText(HINT)).toBeHidden();
    await settle(app, 17_000);
    await expect(app.page.getByText(HINT)).toBeVisible();
});

test('acceptance check 8: at seven days the ruler steps by days, and labels never overlap', async ({
    open,
}) => {
    const app = await ready(await open({ calendar: conferenceCalendar() }));
    const { page, touch, clock } = app;
    await steer(app, { spanDays: 1 });
    expect(await labelTexts(page, 'time')).toContain('12:00');

    const fingers = (gap) => [-gap / 2, gap / 2].map((arm) => ({ x: MIDDLE.x + arm, y: MIDDLE.y }));
    await touch.down(...fingers(380));
    for (let gap = 380; (await drawnView(page)).spanDays < 7; gap *= 0.95) {
        await touch.move(...fingers(gap));
        await settle(app, 48);
        expect(await overlappingLabels(page)).toEqual([]);
    }
    await touch.up();
    await clock.step(500);

    expect((await drawnView(page)).spanDays).toBeLessThan(7.5);
    await expect.poll(() => labelTexts(page, 'time')).toEqual([]);
    expect((await labelTexts(page, 'date')).length).toBeGreaterThanOrEqual(7);
    expect(await overlappingLabels(page)).toEqual([]);
});

for (const [device, options] of Object.entries({
    'a phone': {},
    'a small phone with a 12-hour clock': { viewport: { width: 320, height: 568 }, locale: 'en-US' },
})) {
    test(`labels neither overlap nor lose letters at any span or yaw, on ${device}`, async ({ open }) => {
        const app = await ready(await open({ calendar: conferenceCalendar(), ...options }));
        for (const spanDays of [0.25, 1, 2.5, 6, 14]) {
            for (const yawDeg of [60, 25, 0, -35, -60]) {
                await steer(app, { spanDays, yawDeg });
                const where = `${spanDays} days at ${yawDeg}°`;
                const ruler = await labelsOf(app.page, 'time', 'date', 'now');
                expect(await drawnView(app.page), where).toMatchObject({
                    spanDays: expect.closeTo(spanDays, 1),
                    yawDeg: expect.closeTo(yawDeg, 0),
                });
                expect(ruler.length, where).toBeGreaterThanOrEqual(2);
                expect(
                    ruler.filter(({ clipped }) => clipped),
                    where,
                ).toEqual([]);
                expect(await overlappingLabels(app.page), where).toEqual([]);
            }
        }
    });
}

test('acceptance check 9: a twist past 90° stops at 60°, either way', async ({ open }) => {
    const { page, touch } = await ready(await open({ calendar: calendarOf([]) }));
    const yaw = async () => (await drawnView(page)).yawDeg;
    expect(await yaw()).toBeCloseTo(50);
    await touch.twist(MIDDLE, -100);
    expect(await yaw()).toBeCloseTo(60);
    await touch.twist(MIDDLE, 170);
    expect(await yaw()).toBeCloseTo(-60);

    // What was turned past the limit is not owed back.
    await touch.twist(MIDDLE, -30);
    expect(await yaw()).toBeGreaterThan(-40);
});

test('acceptance check 11: in dark mode the sky darkens and the ruler turns light, live', async ({
    open,
}) => {
    const app = await ready(await open({ calendar: calendarOf([]) }));
    const noon = app.page.getByTestId('time-label').getByText('12:00');
    const rulerLightness = async () =>
        lightnessOf((await noon.evaluate((text) => getComputedStyle(text).color)).match(/\d+/g));
    const skyLightness = async () => (await statsOf(await picture(app), SKY)).lightness;
    expect(await rulerLightness()).toBeLessThan(0.3);
    expect(await skyLightness()).toBeGreaterThan(0.55);

    await app.page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(rulerLightness).toBeGreaterThan(0.7);
    await expect.poll(skyLightness).toBeLessThan(0.3);
    expect((await app.counts()).contexts).toBe(1);
});

test('every event of a conference day can be opened by touch', async ({ open }) => {
    test.slow();
    const calendar = conferenceCalendar();
    const app = await ready(await open({ calendar, settings: { displayMode: 'powerSaver' } }));
    await expect(capsulesOf(app.page, /more event/).first()).toBeAttached();
    expect(new Set(await openEverything(app))).toEqual(
        new Set(calendar.events.map(({ title }) => title ?? '(No title)')),
    );
});

test('without GL there is a message, and Try again starts the scene once GL is back', async ({ open }) => {
    const app = await ready(await open({ calendar: calendarOf([]) }));
    await app.page.addInitScript(() => {
        globalThis.workingGl = HTMLCanvasElement.prototype.getContext;
        HTMLCanvasElement.prototype.getContext = () => null;
    });
    await app.clock.resume();
    await app.page.reload();
    await expect(app.page.getByText('The 3D view could not be drawn')).toBeVisible();
    expect(app.violations.splice(0).filter((violation) => !violation.includes('WebGL'))).toEqual([]);

    await app.page.evaluate(() => void (HTMLCanvasElement.prototype.getContext = globalThis.workingGl));
    await app.touch.tap(app.page.getByRole('button', { name: 'Try again' }));
    await ready(app);
    await expect(app.page.getByText('The 3D view could not be drawn')).toHaveCount(0);
    expect(await labelTexts(app.page, 'time')).toContain('12:00');
});
