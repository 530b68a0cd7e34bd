import { cardOf, settle } from './card';
import { expect } from './fixtures';
import { capsulesOf } from './timeline';

const LINE_HEIGHT = 48;

/** Taps every capsule on screen, and every line of each "+N". Returns the title of each card that opened. */
export async function openEverything(app) {
    const { page, touch } = app;
    const card = cardOf(page);
    const title = card.getByRole('heading');
    const button = (name) => card.getByRole('button', { name });
    const titles = [];

    async function openEachLine() {
        const content = card.getByTestId('event-card-content');
        const count = Number.parseInt(await title.textContent());
        for (let line = 0; line < count; line++) {
            await content.evaluate((element, top) => (element.scrollTop = top), line * LINE_HEIGHT);
            await settle(app, 112);
            const scrolled = await content.evaluate(({ scrollTop }) => scrollTop);
            const { x, y } = await content.boundingBox();
            await touch.tap({ x: x + 100, y: y + (line + 0.5) * LINE_HEIGHT - scrolled });
            await settle(app, 420);
            await expect(button('Back to the list')).toBeVisible();
            titles.push(await title.textContent());
            await button('Back to the list').press('Enter');
            await settle(app, 420);
        }
    }

    for (const capsule of await capsulesOf(page).all()) {
        const name = await capsule.getAttribute('aria-label');
        await touch.tap(capsule);
        await settle(app, 420);
        if (/^\+\d+ more event/.test(name)) {
            await expect(title).toHaveText(new RegExp(`^${Number.parseInt(name)} more event`));
            await openEachLine();
        } else {
            titles.push(name.replace(/, [^,]+$/, ''));
            await expect(title).toHaveText(titles.at(-1));
        }
        await page.keyboard.press('Escape');
        await settle(app, 320);
        await expect(card).toBeHidden();
    }
    return titles;
}
