/*
 * Browser tests import `test` and `expect` from here:
 *
 *     test('opens a capsule', async ({ open }) => {
 *         const { page, touch, clock, measure } = await open({ calendar: calendarOf([{ startDate, endDate }]) });
 *         await touch.tap(page.getByRole('button', { name: /^Event 0/ }));
 *         const { haptics, perFrame } = await measure(() => clock.step(900));
 *     });
 *
 * open(options)  calendar (see calendars.ts), settings, now, paint, and any option of a Playwright context:
 *                timezoneId, locale, colorScheme, viewport, deviceScaleFactor, reducedMotion. The default is a
 *                390 x 844 touch screen, light, en-GB, in London at 09:00 on Wednesday 9 June 2027.
 *                It returns once the page has loaded, so wait for what you need with a locator.
 * paint          The scene stays blank unless `paint: true` is passed or setPaint(true) called. Draws are
 *                validated and counted either way.
 * clock          Runs from `now`. pause(); step(ms), which leaves it paused; resume().
 * touch          tap, longPress, drag, flick, pinch, twist, and raw down, move, up. A gesture takes the same
 *                page time on any machine, and leaves the clock running or paused as it found it.
 * counts()       contexts, frames, glCalls, drawCalls, links, blockingCalls, liveObjects, commits, haptics.
 * measure(fn)    What fn added to those, and perFrame: [{ at, glCalls, drawCalls, triangles }].
 * Also           setActive(false | true), openedLinks(), violations.
 *
 * A test fails by itself on a page error, a GL error, a GL call that expo-gl lacks or gets wrong, a blocking
 * call or a link after a context's first three frames, and a request to another origin, which is never sent.
 * The builtins that Hermes lacks are missing. A test that expects a violation takes it: violations.splice(0).
 *
 * `npx playwright test [file]` exports the web build to out/web and serves it on a free port. E2E_REUSE=1 keeps
 * the last export, and E2E_URL=http://localhost:8081 uses a running dev server instead.
 *
 * A script needs no test runner: exportSite(), then
 * openApp(await launchChromium(), (await serveSite()).url, options).
 */
import { test as base, expect } from '@playwright/test';
import { openApp } from './app';
import { serveSite } from './site';

export { expect };

export const test = base.extend({
    site: [
        async ({}, provide) => {
            const site = await serveSite();
            await provide(site);
            site.close();
        },
        { scope: 'worker' },
    ],

    open: async ({ browser, site }, provide) => {
        const apps = [];
        await provide(async (options) => {
            const app = await openApp(browser, site.url, options);
            apps.push(app);
            return app;
        });
        for (const app of apps) {
            // A round trip to the page lets the last reports arrive.
            await app.counts();
            await app.close();
        }
        expect(apps.flatMap((app) => app.violations)).toEqual([]);
    },
});
