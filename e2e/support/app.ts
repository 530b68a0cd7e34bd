import type { Browser, BrowserContextOptions } from '@playwright/test';
import type { Settings } from '../../src/types/Settings';
import { controlClock, realClock, startDateAt } from './clock';
import { GL_LIMITS } from './glLimits';
import { guard } from './guards';
import { installProbe, type Counts } from './probe';
import { createTouch } from './touch';

export interface AppOptions extends BrowserContextOptions {
    /** Becomes `previewCalendar`. Without it the app opens on its sample. */
    calendar?: object;
    /** Stored before the first load. Later changes survive a reload. */
    settings?: Partial<Settings>;
    /** Where the clock starts. */
    now?: string | number;
    /** For timing the app: the clock is the browser's own, and GL calls are neither watched nor counted. */
    realTime?: boolean;
    /** Whether GL draws reach the screen. Needed for screenshots, and many times slower. */
    paint?: boolean;
}

const SETTINGS_KEY = 'settings';

const PHONE: BrowserContextOptions = {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    colorScheme: 'light',
};

/** Opens the app in a guarded browser context of its own. */
export async function openApp(browser: Browser, url: string, options: AppOptions = {}) {
    const { calendar, settings, now = '2027-06-09T08:00:00Z', paint = false, realTime, ...device } = options;
    const stored = settings
        ? [{ name: SETTINGS_KEY, value: JSON.stringify({ version: 1, ...settings }) }]
        : [];
    const context = await browser.newContext({
        ...PHONE,
        storageState: { cookies: [], origins: [{ origin: url, localStorage: stored }] },
        ...device,
    });
    // tsx wraps named functions in this helper, also those that are sent to the page.
    await context.addInitScript('globalThis.__name = (named) => named');
    const violations = await guard(context, url);
    await context.addInitScript(installProbe, { limits: GL_LIMITS, paint, watchGl: !realTime });
    if (calendar) await context.addInitScript(`globalThis.previewCalendar = ${JSON.stringify(calendar)}`);
    if (realTime) await context.addInitScript(startDateAt, new Date(now).getTime());
    else await context.clock.install({ time: now });

    const page = await context.newPage();
    const clock = realTime ? realClock(page) : controlClock(page);
    const touch = await createTouch(page, clock);
    await page.goto(url);

    const counts = () => page.evaluate(() => probe.counts);
    return {
        page,
        clock,
        touch,
        violations,
        counts,
        /** What `action` added to each count, and the frames that it drew. */
        async measure(action: () => Promise<unknown>) {
            const before = await counts();
            await action();
            const { counts: added, frames } = await page.evaluate(
                (first) => ({ counts: probe.counts, frames: probe.frames.slice(first) }),
                before.frames,
            );
            for (const name of Object.keys(added) as (keyof Counts)[]) added[name] -= before[name];
            return { ...added, perFrame: frames };
        },
        openedLinks: () => page.evaluate(() => probe.openedLinks),
        /** Takes effect from the next frame that is drawn. */
        setPaint: (on: boolean) => page.evaluate((value) => probe.setPaint(value), on),
        /** Sends the app to the background, or brings it back. */
        setActive: (active: boolean) =>
            page.evaluate((visible) => {
                Object.defineProperties(document, {
                    visibilityState: { value: visible ? 'visible' : 'hidden', configurable: true },
                    hidden: { value: !visible, configurable: true },
                });
                document.dispatchEvent(new Event('visibilitychange'));
            }, active),
        close: () => context.close(),
    };
}

export type App = Awaited<ReturnType<typeof openApp>>;
