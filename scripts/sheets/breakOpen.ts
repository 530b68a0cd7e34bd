import type { App, AppOptions } from '../../e2e/support/app';
import { settle } from '../../e2e/support/card';
import { photograph } from '../../e2e/support/photograph';
import { capsulesOf, ready, steer } from '../../e2e/support/timeline';
import type { ViewState } from '../../src/timeline/camera/view';
import { writeSheet, type Jobs, type Launch } from '../lib/sheets';
import { VARIED_DAY } from './day';

interface Take extends AppOptions {
    capsule: string;
    view?: Partial<ViewState>;
    /** Done to the open card, before the pictures start. */
    ending?: (app: App) => Promise<unknown>;
}

const BEATS = [32, 80, 144, 240, 304, 352, 400, 496, 624, 960];
const KEY_BEATS = [48, 112, 256, 368, 960];
const PLAIN_BEATS = [48, 112, 176, 256, 480];
const CLOSING_BEATS = [96, 224, 352, 432, 512];

async function picturesAt(app: App, times: number[], paintedMs?: number): Promise<Buffer[]> {
    const pictures = [];
    for (const [index, ms] of times.entries())
        pictures.push(await photograph(app, ms - (times[index - 1] ?? 0), paintedMs));
    return pictures;
}

const tap = (app: App, capsule: string) => app.touch.tap(capsulesOf(app.page, capsule).first());

async function opened(launch: Launch, { capsule, view, ...options }: Take): Promise<App> {
    const app = await ready(await launch({ ...VARIED_DAY, colorScheme: 'dark', ...options }));
    if (view) await steer(app, view);
    await tap(app, capsule);
    return app;
}

const sheet =
    (name: string, times: number[], takes: Take[]): Jobs[string] =>
    async (launch) => {
        const pictures = [];
        for (const { ending, ...take } of takes) {
            const app = await opened(launch, take);
            if (ending) await settle(app).then(() => ending(app));
            // In the plain forms the loop goes to sleep, so any frame may be the last.
            pictures.push(...(await picturesAt(app, times, take.settings && Infinity)));
            await app.close();
        }
        await writeSheet(`out/sheets/break-${name}.png`, pictures, 5);
    };

const close = (app: App) => app.page.keyboard.press('Escape');
const closeAndTapAnother = async (app: App) => {
    await close(app);
    await settle(app, 48);
    await tap(app, 'Amber');
};
const removeFromOutside = (app: App) =>
    app.page.evaluate(`previewStore.listEvents(['cyan'], { start: 0, end: 2e12 })
        .then(({ events }) => previewStore.delete(events.find(({ title }) => title === 'Everyday'), 'this'))`);

const each = (capsules: string[], options: Partial<Take> = {}) =>
    capsules.map((capsule) => ({ capsule, ...options }));

const SHEETS: Record<string, [times: number[], takes: Take[]]> = {
    dark: [BEATS, each(['Everyday'])],
    light: [BEATS, each(['Instant'], { colorScheme: 'light' })],
    lengths: [KEY_BEATS, each(['Weeks', 'Half off', 'Far'])],
    kinds: [KEY_BEATS, each(['All day', 'more events'])],
    colours: [KEY_BEATS, each(['Amber', 'White', 'Black'])],
    'colours-light': [KEY_BEATS, each(['Amber', 'White', 'Black'], { colorScheme: 'light' })],
    views: [
        KEY_BEATS,
        [{ yawDeg: 0 }, { yawDeg: -60 }, { spanDays: 14 }].map((view) => ({
            capsule: view.spanDays ? 'Half off' : 'Black',
            view,
        })),
    ],
    small: [KEY_BEATS, each(['Everyday'], { viewport: { width: 320, height: 568 } })],
    tablet: [KEY_BEATS, each(['Everyday'], { viewport: { width: 820, height: 1180 } })],
    plain: [
        PLAIN_BEATS,
        [{ displayMode: 'powerSaver' as const }, { reduceMotion: true }].map((settings) => ({
            capsule: 'Everyday',
            settings,
        })),
    ],
    endings: [
        CLOSING_BEATS,
        [close, closeAndTapAnother, removeFromOutside].map((ending) => ({ capsule: 'Everyday', ending })),
    ],
};

export const breakOpenSheets: Jobs = Object.fromEntries(
    Object.entries(SHEETS).map(([name, [times, takes]]) => [`break-${name}`, sheet(name, times, takes)]),
);
