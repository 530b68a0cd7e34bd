import type { Page } from '@playwright/test';
import type { App } from './app';

export const cardOf = (page: Page) => page.getByTestId('event-card');

/** Opens a capsule as a keyboard would, and leaves the clock paused `ms` later. */
export async function openCard({ page, clock }: App, capsule: string | RegExp, ms = 1000): Promise<void> {
    const button = page.getByRole('button', { name: capsule }).first();
    await button.waitFor();
    await clock.pause();
    await button.press('Enter');
    await settle({ page, clock }, ms);
}

/** Sizes reach the app after one of the browser's own frames, which the test clock does not wait for. */
export async function settle({ page, clock }: Pick<App, 'page' | 'clock'>, ms = 1000): Promise<void> {
    await page.evaluate(() => probe.realFrame().then(probe.realFrame));
    await clock.step(ms);
}

/**
 * A browser has no setting for text size, so this plays the phone's: the app is told the scale, and the card's
 * text is enlarged by it. Icons, the day strip and the stepping row follow it only as far as on a phone.
 */
export async function enlargeText(page: Page, scale: number): Promise<void> {
    await page.route('**/*.js', async (route) => {
        const script = await (await route.fetch()).text();
        const body = script.replaceAll('fontScale:1,', `fontScale:${scale},`);
        await route.fulfill({ body, contentType: 'text/javascript' });
    });
    await page.reload();
    const unscaled = '[role=img] *, [aria-hidden=true], [aria-hidden=true] *';
    await page.addStyleTag({
        content: `[data-testid=event-card] div[dir]:not(${unscaled}) { zoom: ${scale} }
            [data-testid=event-card] [data-testid=step-row] div[dir]:not(${unscaled}) { zoom: ${Math.min(scale, 1.25)} }`,
    });
}
