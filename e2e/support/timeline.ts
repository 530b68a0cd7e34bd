import type { Page } from '@playwright/test';
import { DAY, HOUR, MINUTE, WHEEL_PIXELS_PER_DOUBLING } from '../../src/Limits';
import { CORRIDOR_LENGTH, type ViewState } from '../../src/timeline/camera/view';
import type { App } from './app';
import { enlargeText, settle } from './card';

export const MIDDLE = { x: 195, y: 420 };

/** Waits for the first frame, and leaves the clock paused with everything loaded and at rest. */
export async function ready(app: App): Promise<App> {
    await app.page.waitForFunction(() => probe.counts.frames > 0);
    await settle(app, 300);
    await settle(app, 300);
    return app;
}

/** The buttons that stand for the capsules on screen. */
export const capsulesOf = (page: Page, name?: string | RegExp) =>
    page.getByTestId('timeline').getByRole('button', { name });

export const headingOf = (page: Page) => page.getByTestId('visible-range');

/** The view as it was last drawn, read from what the shaders were given. */
export async function drawnView(page: Page): Promise<ViewState> {
    const { uniforms, time } = await page.evaluate(() => ({ uniforms: probe.uniforms, time: Date.now() }));
    const { uView, uClock } = uniforms;
    const [, unitsPerHour, nowX] = uClock;
    return {
        centerTime: Math.floor(time / MINUTE) * MINUTE - (nowX / unitsPerHour) * HOUR,
        spanDays: ((CORRIDOR_LENGTH / unitsPerHour) * HOUR) / DAY,
        yawDeg: (-Math.atan2(uView[2], uView[10]) * 180) / Math.PI,
    };
}

/** Sets an exact span or yaw with the wheel and a shift-drag, which have no dead zone. */
export async function steer(app: App, { spanDays, yawDeg }: Partial<ViewState>): Promise<void> {
    const { mouse, keyboard } = app.page;
    const view = await drawnView(app.page);
    await mouse.move(MIDDLE.x, MIDDLE.y);
    // Chromium divides a wheel's travel by the screen's density.
    const density = await app.page.evaluate(() => devicePixelRatio);
    if (spanDays !== undefined)
        await mouse.wheel(0, density * WHEEL_PIXELS_PER_DOUBLING * Math.log2(spanDays / view.spanDays));
    if (yawDeg !== undefined) {
        await keyboard.down('Shift');
        await mouse.down();
        await mouse.move(MIDDLE.x + (view.yawDeg - yawDeg) / 0.4, MIDDLE.y);
        await mouse.up();
        await keyboard.up('Shift');
    }
    await settle(app, 300);
    await settle(app, 50);
}

/** Picks a date in the heading's picker. A span that was set by hand is kept. */
export async function goToDate(app: App, date: string): Promise<void> {
    await app.page.getByLabel('Go to a date').fill(date);
    await settle(app);
    await settle(app, 50);
}

/** Plays the phone's text size for the labels, as `enlargeText` does for the card. */
export async function enlargeLabels(app: App, scale: number): Promise<void> {
    await app.clock.resume();
    await enlargeText(app.page, scale);
    await app.page.addStyleTag({ content: `[data-testid$=-label] div[dir] { zoom: ${scale} }` });
    await ready(app);
}

/** The labels that can be seen, of these kinds or of all. */
export const labelsOf = (page: Page, ...kinds: string[]) =>
    page.evaluate(
        (wanted) =>
            [...document.querySelectorAll<HTMLElement>('[data-testid=timeline] [data-testid$=-label]')]
                .filter((label) => label.getBoundingClientRect().right > 0)
                .map((label) => {
                    const line = label.querySelector<HTMLElement>('div[dir]')!;
                    const { x, y, width, height } = label.getBoundingClientRect();
                    const kind = label.dataset.testid!.replace('-label', '');
                    const clipped = line.scrollWidth > line.clientWidth;
                    const text = line.textContent!;
                    // The ellipsis takes about two letters' room.
                    const share = line.clientWidth / line.scrollWidth;
                    const lettersShown = clipped ? Math.round(text.length * share) - 2 : text.length;
                    return {
                        kind,
                        text,
                        words: label.textContent!,
                        lettersShown,
                        clipped,
                        x,
                        y,
                        width,
                        height,
                    };
                })
                .filter(({ kind }) => wanted.length === 0 || wanted.includes(kind)),
        kinds,
    );

export const labelTexts = async (page: Page, ...kinds: string[]) =>
    (await labelsOf(page, ...kinds)).map(({ text }) => text);

/** Each pair of labels that cover one another. */
export async function overlappingLabels(page: Page): Promise<string[]> {
    const labels = await labelsOf(page);
    const shared = (from: number, size: number, otherFrom: number, otherSize: number) =>
        Math.min(from + size, otherFrom + otherSize) - Math.max(from, otherFrom);
    return labels.flatMap((a, index) =>
        labels
            .slice(index + 1)
            .filter(
                (b) =>
                    Math.min(shared(a.x, a.width, b.x, b.width), shared(a.y, a.height, b.y, b.height)) > 0.01,
            )
            .map((b) => `${a.text} / ${b.text}`),
    );
}
