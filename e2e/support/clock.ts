import type { Page } from '@playwright/test';

/** The test clock's animation frames are this far apart. */
export const FRAME_MS = 16;

export interface Clock {
    /** Stops time, until resume. */
    pause(): Promise<void>;
    resume(): Promise<void>;
    /** Runs every timer and frame of the next `ms`, and leaves time stopped. */
    step(ms: number): Promise<void>;
    /** Holds time still around `action`, so that only its own steps pass. */
    held(action: () => Promise<void>): Promise<void>;
    /** Whether page time passes by itself, as it does for a user. */
    isReal: boolean;
}

export function controlClock(page: Page): Clock {
    let running = true;
    const pauseNow = async () => page.clock.pauseAt(await page.evaluate(() => Date.now() + 1));
    const clock: Clock = {
        async pause() {
            // The first try stops the clock even when it finds that its moment has already passed.
            if (running) await pauseNow().catch(pauseNow);
            running = false;
        },
        async resume() {
            await page.clock.resume();
            running = true;
        },
        async step(ms) {
            await clock.pause();
            await page.clock.runFor(ms);
        },
        async held(action) {
            const wasRunning = running;
            await clock.pause();
            await action();
            if (wasRunning) await clock.resume();
        },
        isReal: false,
    };
    return clock;
}

/** For measurements: steps wait for real time. */
export const realClock = (page: Page): Clock => ({
    async pause() {},
    async resume() {},
    step: (ms) => page.waitForTimeout(ms),
    held: (action) => action(),
    isReal: true,
});

/** Runs in the page. It moves the date and leaves timers and frames alone. */
export function startDateAt(time: number): void {
    Date.now = () => Math.floor(time + performance.now());
}
