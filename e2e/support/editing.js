import AxeBuilder from '@axe-core/playwright';
import { WHEEL_PIXELS_PER_DOUBLING } from '../../src/Limits';
import { cameraFor, project } from '../../src/timeline/camera/camera';
import { centerLeadingWith } from '../../src/timeline/camera/motion';
import { OPENING_YAW, xOf } from '../../src/timeline/camera/view';
import { sizes } from '../../src/Tokens';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByLabel(name, { exact: true });

/** The capsules on screen with this title. */
export const capsules = (page, title) => page.getByRole('button', { name: `${title}, ` });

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

/** Where a time lies on the corridor's floor, in a view that leads with another time. */
export function floorPoint(page, time, { leadingWith, spanDays = 1 }) {
    const { width, height } = page.viewportSize();
    const viewport = {
        width,
        height,
        safeTop: 0,
        sceneTop: sizes.topBar,
        sceneBottom: height - sizes.tabBar,
    };
    const view = {
        centerTime: centerLeadingWith(Date.parse(leadingWith), { spanDays, yawDeg: OPENING_YAW }),
        spanDays,
    };
    const { x, y } = project(cameraFor(OPENING_YAW, viewport), xOf(view, Date.parse(time)), 0, 0);
    return { x, y };
}

/** Widens the opening view to a week that leads with now, and returns that view for floorPoint. */
export async function showWeek({ page, clock }) {
    await button(page, 'Today').waitFor();
    await page.mouse.move(195, 420);
    await page.mouse.wheel(0, WHEEL_PIXELS_PER_DOUBLING * Math.log2(7));
    await page.evaluate(() => probe.realFrame());
    await clock.pause();
    await button(page, 'Today').tap();
    const leadingWith = await page.evaluate(() => new Date().toISOString());
    await clock.step(2000);
    await clock.resume();
    return { leadingWith, spanDays: 7 };
}

export async function accessFaults(page) {
    const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
