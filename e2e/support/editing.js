import AxeBuilder from '@axe-core/playwright';
import { cameraFor, project } from '../../src/timeline/camera/camera';
import { xOf } from '../../src/timeline/camera/view';
import { sizes } from '../../src/Tokens';
import { drawnView, goToDate, ready, steer } from './timeline';
import { pointOf } from './touch';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByLabel(name, { exact: true });

/** The capsules on screen with this title. */
export const capsules = (page, title) => page.getByRole('button', { name: `${title}, ` });

export async function doubleTap({ page, touch, clock }, target, gapMs = 150) {
    await target.tap({ trial: true });
    const point = await pointOf(target);
    await clock.pause();
    await touch.tap(point);
    await clock.step(gapMs);
    await touch.tap(point);
    await clock.step(1000);
    await clock.resume();
    await page.evaluate(() => probe.realFrame());
}

/** Every occurrence of 2027 in the calendar behind the app, earliest first. */
export const storedEvents = (page) =>
    page.evaluate(async ({ previewStore } = globalThis) => {
        const ids = (await previewStore.listCalendars()).map(({ id }) => id);
        const { events } = await previewStore.listEvents(ids, {
            start: Date.UTC(2027, 0),
            end: Date.UTC(2028, 0),
        });
        return events.sort((a, b) => a.startDate.localeCompare(b.startDate));
    });

/** Where a time lies on the corridor's floor. */
export async function floorPoint(page, time) {
    const view = await drawnView(page);
    const { width, height } = page.viewportSize();
    const viewport = {
        width,
        height,
        safeTop: 0,
        sceneTop: sizes.topBar,
        sceneBottom: height - sizes.tabBar,
    };
    const { x, y } = project(cameraFor(view.yawDeg, viewport), xOf(view, Date.parse(time)), 0, 0);
    return { x, y };
}

/** Widens the opening view to a week that starts today. */
export async function showWeek(app) {
    const today = await (await ready(app)).page.getByLabel('Go to a date').inputValue();
    await steer(app, { spanDays: 7 });
    await goToDate(app, today);
    await app.clock.resume();
}

export async function accessFaults(page) {
    const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
