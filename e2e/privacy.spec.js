import { MINUTE } from '../src/Limits';
import { calendarOf } from './support/calendars';
import { cardOf, settle } from './support/card';
import { button, field, storedEvents } from './support/editing';
import { expect, test } from './support/fixtures';
import { listen } from './support/site';
import { capsulesOf, MIDDLE, ready } from './support/timeline';

/** Every piece of event text holds this word. */
const SECRET = 'Zebrafish';

/** An invitation that tempts the app to load things from `url`, and enough other events for a "+N". */
function temptingCalendar(url) {
    const notes = `<link rel="stylesheet" href="${url}/style"><img src="${url}/pixel"><script src="${url}/script"></script>
        <iframe src="${url}/frame"></iframe><p>${SECRET} notes: <a href="${url}/agenda">the agenda</a></p>`;
    const clash = { title: `${SECRET} clash`, startDate: '2027-06-09T17:00Z', endDate: '2027-06-09T19:00Z' };
    const invitation = {
        title: `${SECRET} review`,
        startDate: '2027-06-09T10:00Z',
        endDate: '2027-06-09T12:00Z',
        location: `${SECRET} Street 1`,
        notes,
        recurrence: { frequency: 'daily', interval: 1, occurrence: 5 },
        alarms: [{ relativeOffsetMinutes: -10 }],
    };
    return { ...calendarOf([invitation, ...Array(6).fill(clash)]), permission: 'undetermined' };
}

test('acceptance check 12: five minutes of every feature send, log and store nothing of the events', async ({
    open,
    site,
}) => {
    test.slow();
    const received = [];
    const other = await listen((request, response) => response.end(String(received.push(request.url))));
    const app = await open({ calendar: temptingCalendar(other.url) });
    const { page, touch, clock } = app;
    const card = cardOf(page);
    const tap = async (target) => {
        await target.scrollIntoViewIfNeeded();
        await touch.tap(target);
        await settle(app, 1400);
    };
    const press = (name) => tap(button(page, name).last());
    const choose = (role, name) => tap(page.getByRole(role, { name }).last());

    await button(page, 'Allow calendar access').waitFor();
    const [requests, logged] = [[], []];
    page.context().on('request', (request) => requests.push(request.url()));
    page.context().on('console', (message) => logged.push(message.text()));
    await press('Allow calendar access');
    await ready(app);

    await test.step('open a "+N", and a card with its links', async () => {
        await tap(capsulesOf(page, '+2 more events'));
        await tap(card.getByRole('button', { name: 'clash' }).first());
        await press('Close');
        await tap(capsulesOf(page, 'review, 11:00').first());
        await tap(card.getByRole('link', { name: /agenda/ }).first());
        await tap(card.getByText(`${SECRET} Street 1`));
        expect(await app.openedLinks()).toEqual([`${other.url}/agenda`, expect.stringMatching(/^geo:/)]);
    });

    await test.step('edit, create, copy and delete', async () => {
        await press('Edit');
        await press('This event');
        await field(page, 'Title').fill(`${SECRET} renamed`);
        await page.evaluate(() => globalThis.previewStore.failWrites('The calendar is busy'));
        await press('Save');
        await expect(page.getByText('The calendar is busy').first()).toBeVisible();
        await page.evaluate(() => globalThis.previewStore.failWrites(null));
        await press('Save');

        await press('Add event');
        await field(page, 'Title').fill(`${SECRET} new`);
        await field(page, 'Notes').fill(`${SECRET} typed`);
        await press('Add reminder');
        await press('10 min before');
        await choose('button', /^Repeat,/);
        await choose('radio', 'Yearly');
        await press('Save');

        await touch.longPress(capsulesOf(page, 'renamed'));
        await press('Copy');
        await press('Save');
        await touch.longPress(capsulesOf(page, 'renamed, '));
        await press('Delete');
        await press('This and following');
        const titles = (await storedEvents(page)).map(({ title }) => title.replace(`${SECRET} `, ''));
        expect(new Set(titles)).toEqual(new Set(['new', 'renamed (copy)', 'clash']));
    });

    await test.step('move about', async () => {
        await touch.drag(MIDDLE, { x: -190 }, { restMs: 0 });
        await touch.flick(MIDDLE, { x: 120 });
        await touch.pinch(MIDDLE, 300, 100);
        await touch.twist(MIDDLE, 60);
        await press('Today');
        await page.emulateMedia({ colorScheme: 'dark' });
    });

    await test.step('change every setting, leave and come back', async () => {
        await choose('tab', 'Settings');
        await choose('radio', 'Power Saver');
        await choose('switch', 'Reduce motion');
        await choose('switch', 'Home');
        await choose('button', /^First day of week/);
        await choose('radio', 'Sunday');
        await choose('button', /^Default reminder/);
        await choose('radio', /^10 min/);
        await choose('tab', 'Timeline');
        await app.setActive(false);
        await clock.step(MINUTE);
        await app.setActive(true);
        await clock.step(4 * MINUTE);
    });

    other.close();
    // The pictures and fonts that a phone has installed are files of the site here.
    expect(requests.filter((url) => !url.startsWith(`${site.url}/assets/`))).toEqual([]);
    expect(received).toEqual([]);
    expect([...requests, ...logged, page.url(), await page.title()].join()).not.toContain(SECRET);
    const { cookies, origins } = await page.context().storageState({ indexedDB: true });
    expect(cookies).toEqual([]);
    expect(origins.flatMap(({ localStorage }) => localStorage).map(({ name }) => name)).toContain('settings');
    expect(
        JSON.stringify([origins, await page.evaluate(() => [{ ...sessionStorage }, history.state])]),
    ).not.toContain(SECRET);
});
