import AxeBuilder from '@axe-core/playwright';
import { calendarOf } from './support/calendars';
import { cardOf, enlargeText, openCard, settle } from './support/card';
import { invited, openingOf } from './support/cardGallery';
import { doubleTap } from './support/editing';
import { expect, test } from './support/fixtures';
import { pointOf } from './support/touch';

const SMALL = { width: 320, height: 568 };
const ABOVE_CARD = { x: 195, y: 120 };

async function show(open, name, { textScale, ms, ...options } = {}) {
    const { capsule, ...opening } = openingOf(name);
    const app = await open({ ...opening, ...options });
    if (textScale) await enlargeText(app.page, textScale);
    await openCard(app, capsule, ms);
    const card = cardOf(app.page);
    const button = (label) => card.getByRole('button', { name: label, exact: typeof label === 'string' });
    return { ...app, card, button, title: card.getByRole('heading'), first: opening.calendar.events[0] };
}

const topOf = async (locator) => (await locator.boundingBox()).y;

test.describe('closing', () => {
    const ways = {
        'the Close button': ({ touch, button }) => touch.tap(button('Close')),
        Escape: ({ page }) => page.keyboard.press('Escape'),
        'a tap outside': ({ touch }) => touch.tap(ABOVE_CARD),
        'a long drag down': ({ touch, title }) => touch.drag(title, { y: 280 }),
        'a flick down': ({ touch, title }) => touch.flick(title, { y: 120 }),
    };
    for (const [way, close] of Object.entries(ways))
        test(`${way} closes the card, and focus returns to the capsule`, async ({ open }) => {
            const app = await show(open, 'everyday');
            const capsule = app.page.getByRole('button', { name: /^Design review/ });
            await expect(app.title).toBeFocused();
            await expect(app.page.getByRole('button', { name: 'Add event' })).toHaveCount(0);
            await close(app);
            await settle(app);
            await expect(app.card).toBeHidden();
            await expect(capsule).toBeFocused();
        });

    test('the card stays under the finger without a render, and springs back from a short drag', async ({
        open,
    }) => {
        const { card, touch, clock, measure } = await show(open, 'everyday');
        const top = await topOf(card);
        const moveTo = async (down) => {
            // In a browser, the one move that leaves a view's bounds is not reported.
            for (const y of [down - 1, down]) await touch.move({ x: 150, y: top + 30 + y });
            await clock.step(160);
            return topOf(card);
        };
        await touch.down({ x: 150, y: top + 30 });
        await moveTo(20);
        const gripped = await moveTo(30);
        const { commits } = await measure(async () => {
            expect(await moveTo(230)).toBeCloseTo(gripped + 200, 0);
            expect(await moveTo(90)).toBeCloseTo(gripped + 60, 0);
        });
        expect(commits).toBe(0);
        await moveTo(89);
        await touch.up();
        await clock.step(600);
        expect(await topOf(card)).toBeCloseTo(top, 0);
    });

    test('a mouse that drags the card by a button does not press it', async ({ open }) => {
        const app = await show(open, 'lunch');
        const { page, clock, button } = app;
        const { x, y } = await button(/open in maps/).boundingBox();
        await page.mouse.move(x + 60, y + 20);
        await page.mouse.down();
        for (const down of [20, 40, 60, 61]) {
            await page.mouse.move(x + 60, y + 20 + down);
            await settle(app, 100);
        }
        await page.mouse.up();
        await clock.step(600);
        expect(await app.openedLinks()).toEqual([]);
        await button(/open in maps/).click();
        expect(await app.openedLinks()).toEqual(['geo:0,0?q=Cafe%20Rosa%2C%2012%20Mill%20Lane%2C%20Leeds']);
    });

    test('a double tap on a capsule leaves its card open', async ({ open }) => {
        const { capsule, ...opening } = openingOf('everyday');
        const app = await open(opening);
        const button = app.page.getByRole('button', { name: capsule });
        await button.waitFor();
        const { x, y } = await button.boundingBox();
        for (const pause of [150, 1000]) {
            await app.clock.pause();
            await app.touch.tap({ x: x + 22, y: y + 22 });
            await settle(app, pause);
        }
        await expect(cardOf(app.page).getByRole('heading')).toBeFocused();
        expect(await app.openedLinks()).toEqual([]);
    });
});

for (const settings of [{ displayMode: 'powerSaver' }, { reduceMotion: true }])
    test(`with ${JSON.stringify(settings)}, a double tap on a capsule presses nothing on its card`, async ({
        open,
    }) => {
        const { capsule, ...opening } = openingOf('late');
        const app = await open({ ...opening, settings });
        const finger = await pointOf(app.page.getByRole('button', { name: capsule }));
        await app.clock.pause();
        await app.touch.tap(finger);
        for (const ms of [50, 200]) await settle(app, ms);
        const isOnCard = ({ x, y }) => !!document.elementFromPoint(x, y).closest('[data-testid=event-card]');
        expect(await app.page.evaluate(isOnCard, finger)).toBe(false);
        await settle(app, 250);
        expect(await app.page.evaluate(isOnCard, finger)).toBe(true);
    });

test('the title is readable by 400 ms', async ({ open }) => {
    const { title } = await show(open, 'everyday', { ms: 400 });
    const opacity = await title.evaluate((element) => {
        let product = 1;
        for (let at = element; at; at = at.parentElement) product *= getComputedStyle(at).opacity;
        return product;
    });
    expect(opacity).toBeGreaterThan(0.95);
    expect((await title.boundingBox()).height).toBeGreaterThan(26 * 0.8);
});

test('long content scrolls, and drags the card only from its top', async ({ open }) => {
    const app = await show(open, 'endless', { viewport: SMALL });
    const { card, touch } = app;
    const content = card.getByTestId('event-card-content');
    const offset = () => content.evaluate(({ scrollTop }) => scrollTop);
    const top = await topOf(card);

    await touch.drag({ x: 120, y: 400 }, { y: -200 });
    const scrolled = await offset();
    expect(scrolled).toBeGreaterThan(100);
    await settle(app, 200);
    await touch.drag({ x: 120, y: 200 }, { y: 60 });
    expect(await offset()).toBeLessThan(scrolled);
    expect(await topOf(card)).toBe(top);

    await content.evaluate((element) => (element.scrollTop = 0));
    await settle(app, 200);
    await touch.drag({ x: 120, y: 120 }, { y: 400 });
    await settle(app);
    await expect(card).toBeHidden();
});

test('a card that is scrolled can still be dragged by its heading', async ({ open }) => {
    const app = await show(open, 'endless', { viewport: SMALL });
    await scrollTo(app, 150);
    await app.touch.drag(app.title, { y: 400 });
    await settle(app);
    await expect(app.card).toBeHidden();
});

test('an invitation has Join, clean notes and working links, and loads nothing', async ({ open }) => {
    const app = await show(open, 'invitation');
    await app.button('Join').click();
    await app.card.getByRole('link', { name: 'plan for the quarter' }).click();
    expect(await app.openedLinks()).toEqual([
        'https://teams.microsoft.com/l/meetup-join/19%3ameeting_x%40thread.v2/0',
        'https://example.com/plan',
    ]);
    await app.button('Show the whole invitation').click();
    await expect(app.card.getByRole('link', { name: '+1 202-555-0143,,123456#' })).toBeVisible();
    await expect(app.card).not.toContainText(/[<>_]|margin/);
});

for (const [name, label] of [
    ['late', 'Join'],
    ['lunch', 'Directions'],
    ['lunch', /open in maps/],
])
    test(`a double tap on ${label} opens the other app once, and a later tap again`, async ({ open }) => {
        const app = await show(open, name);
        await app.clock.resume();
        await doubleTap(app, app.button(label));
        expect(await app.openedLinks()).toHaveLength(1);
        await app.touch.tap(app.button(label));
        await expect.poll(app.openedLinks).toHaveLength(2);
    });

test('two minutes late, one tap shows the way in, and the guests move nothing when they come', async ({
    open,
}) => {
    const app = await show(open, 'late', { ms: 0 });
    const { page, card, button } = app;
    await page.evaluate(() => globalThis.previewStore.setDelay(3000));
    await settle(app);
    await expect(card).toContainText('started 2 min ago');
    const needed = [/^Clashes with/, /dial in on/, /^Copy Meeting ID/, /^Copy Passcode/, 'Join'].map(button);
    for (const control of needed) await expect(control).toBeInViewport({ ratio: 1 });
    expect((await card.boundingBox()).height).toBeLessThanOrEqual(500);

    const places = () => Promise.all([card, ...needed, button(/nvited by/)].map((one) => one.boundingBox()));
    await expect(card).toContainText('Loading guests');
    const before = await places();
    await settle(app, 7000);
    await expect(card).toContainText('200 guests');
    expect(await places()).toEqual(before);
});

async function scrollTo(app, offset) {
    const content = cardOf(app.page).getByTestId('event-card-content');
    await content.evaluate((element, top) => (element.scrollTop = top), offset);
    for (let batch = 0; batch < 10; batch++) await settle(app, 100);
    return content;
}

test('2,000 guests are one list, of which only the part near the view is mounted', async ({ open }) => {
    const times = { startDate: '2027-06-09T10:00:00Z', endDate: '2027-06-09T11:00:00Z' };
    const app = await open({ calendar: calendarOf([{ ...times, ...invited('yes', 1999) }]) });
    await openCard(app, 'Event 0');
    const card = cardOf(app.page);
    await card.getByRole('button', { name: /^2000 guests/ }).press('Enter');
    await settle(app);
    await scrollTo(app, 40_000);
    await expect(card.getByText(/^Team 1\d{3}$/).first()).toBeAttached();
    expect(await card.getByText(/@example/).count()).toBeLessThan(80);
});

test('a "+N" of 500 is one scrolling list, and Back keeps its place', async ({ open }) => {
    const times = { startDate: '2027-06-09T10:00:00Z', endDate: '2027-06-09T11:00:00Z' };
    const app = await open({ calendar: calendarOf(Array.from({ length: 504 }, () => times)) });
    await openCard(app, '+500 more events');
    const card = cardOf(app.page);
    const { x, y, height } = await (await scrollTo(app, 12_000)).boundingBox();
    const finger = { x: x + 100, y: y + height / 2 };
    const pickUnderFinger = async () => {
        await app.touch.tap(finger);
        await settle(app);
        return card.getByRole('heading').textContent();
    };
    const picked = await pickUnderFinger();
    expect(picked).toMatch(/^Event \d+$/);
    await card.getByRole('button', { name: 'Back to the list' }).press('Enter');
    for (let batch = 0; batch < 10; batch++) await settle(app, 100);
    expect(await pickUnderFinger()).toBe(picked);
});

test('a clash opens its own card', async ({ open }) => {
    const app = await show(open, 'clash');
    await app.touch.tap(app.button('Clashes with Team lunch, 12:30'));
    await settle(app, 1500);
    await expect(app.title).toHaveText('Team lunch');
    await expect(app.title).toBeFocused();
    await expect(app.button(/^Clashes with Dentist/)).toBeVisible();
    await expect(app.button(/with Print check/)).toHaveCount(0);
});

test('a "+N" capsule lists its events, and a picked one has a way back', async ({ open }) => {
    const { title, button } = await show(open, 'crowd');
    await expect(title).toHaveText('4 more events');
    await expect(button(/ – 13:00$/)).toHaveCount(4);
    await button(/^Poster session/).click();
    await expect(title).toHaveText('Poster session');
    await expect(button('Edit')).toBeVisible();
    await button('Back to the list').click();
    await expect(title).toHaveText('4 more events');
    await expect(title).toBeFocused();
});

test('the open card follows outside changes, and closes only when the event is gone', async ({ open }) => {
    const app = await show(open, 'clash');
    const { page, card, title, first } = app;
    const change = async (method, value) => {
        await page.evaluate(([name, given]) => globalThis.previewStore[name](given), [method, value]);
        await settle(app);
    };
    const times = { startDate: '2027-05-11T15:00:00.000Z', endDate: '2027-05-11T15:30:00.000Z' };
    await change('putEvent', { ...first, ...times, title: 'Hygienist' });
    await expect(title).toHaveText('Hygienist');
    await expect(card).toContainText('Today, 16:00 – 16:30');
    await expect(card).not.toContainText('Clashes');

    await change('failCalendars', [first.calendarId]);
    await change('notify');
    await expect(title).toHaveText('Hygienist');

    await change('failCalendars', []);
    await change('removeEvent', first.id);
    await expect(card).toBeHidden();
    await expect(page.getByText('Event was removed')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'])
    test(`the open card passes axe in the ${colorScheme} theme`, async ({ open }) => {
        for (const name of ['running', 'invitation', 'cancelled', 'trip', 'clash', 'endless', 'crowd']) {
            const { page, clock } = await show(open, name, { colorScheme, viewport: SMALL });
            await clock.resume();
            const { violations } = await new AxeBuilder({ page })
                .include('[data-testid=event-card]')
                .analyze();
            expect(violations.map(({ id, nodes }) => [name, id, nodes[0].html])).toEqual([]);
            await clock.pause();
        }
    });

for (const textScale of [undefined, 2])
    test(`at 320 pt and text size ${textScale ?? 1}, nothing is clipped and every button is in reach`, async ({
        open,
    }) => {
        for (const name of ['invitation', 'overnight', 'clash', 'endless']) {
            const { card, button } = await show(open, name, { viewport: SMALL, locale: 'en-US', textScale });
            const actions = name === 'endless' ? ['Copy', 'Close'] : ['Edit', 'Copy', 'Delete', 'Close'];
            for (const label of actions) await expect(button(label)).toBeInViewport({ ratio: 1 });
            for (const target of await card.getByRole('button').all()) {
                const { width, height } = await target.boundingBox();
                expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
            }
            const stickingOut = await card.evaluate((element) => {
                const { left, right } = element.getBoundingClientRect();
                const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
                const range = document.createRange();
                const found = [];
                while (texts.nextNode()) {
                    // A calendar's name and the next event's keep to one line, and end in an ellipsis.
                    const { parentElement } = texts.currentNode;
                    const isOneLine = getComputedStyle(parentElement).textOverflow === 'ellipsis';
                    range.selectNode(texts.currentNode);
                    const box = (isOneLine ? parentElement : range).getBoundingClientRect();
                    if (box.width && (box.left < left || box.right > right))
                        found.push(texts.currentNode.data);
                }
                return found;
            });
            expect(stickingOut).toEqual([]);
        }
    });
