import { calendarOf } from './support/calendars';
import { cardOf, settle } from './support/card';
import { expect, test } from './support/fixtures';
import { capsulesOf, goToDate, labelsOf, labelTexts, MIDDLE, ready, steer } from './support/timeline';
import { pointOf } from './support/touch';

async function tapOpen(app, name) {
    await app.touch.tap(capsulesOf(app.page, name));
    await settle(app);
    return cardOf(app.page);
}

const middleX = ({ x, width }) => x + width / 2;

test('an all-day event west of Greenwich stands on its own date only', async ({ open }) => {
    const calendar = calendarOf([
        { title: 'Holiday', allDay: true, startDate: '2027-08-10', endDate: '2027-08-10' },
    ]);
    const at = async (now) => {
        const app = await ready(await open({ calendar, timezoneId: 'America/Los_Angeles', now }));
        return app;
    };
    // Taken as UTC, the day would start at 17:00 the evening before, and end at 17:00.
    await expect(capsulesOf((await at('2027-08-09T09:00-07:00')).page)).toHaveCount(0);
    await expect(capsulesOf((await at('2027-08-11T03:00-07:00')).page)).toHaveCount(0);
    const card = await tapOpen(await at('2027-08-10T21:00-07:00'), 'Holiday, All day');
    await expect(card).toContainText(/All day\s*today/i);
});

for (const { now, days, changing, hours } of [
    { now: '2027-03-26T11:00Z', days: [26, 27, 28, 29, 30], changing: 28, hours: 23 },
    { now: '2027-10-29T11:00Z', days: [29, 30, 31, 1, 2], changing: 31, hours: 25 },
]) {
    test(`across a clock change each date shows once, and one day is ${hours} hours long`, async ({
        open,
    }) => {
        const viewport = { width: 430, height: 900 };
        const app = await ready(
            await open({ calendar: calendarOf([]), timezoneId: 'Europe/Berlin', now, viewport }),
        );
        await steer(app, { spanDays: 9, yawDeg: 0 });
        await goToDate(app, now.slice(0, 10));

        const dates = (await labelsOf(app.page, 'date')).sort((a, b) => a.x - b.x);
        const numbers = dates.map(({ text }) => Number(text.match(/\d+/)));
        expect(numbers).toEqual(days);

        // Side on, distance on screen is in proportion to time.
        const lengthOf = (index) => middleX(dates[index + 1]) - middleX(dates[index]);
        const index = numbers.indexOf(changing);
        expect((24 * lengthOf(index)) / lengthOf(index - 1)).toBeCloseTo(hours, 0);
    });
}

test('after a move to another zone, a resume shows its times on the ruler and the card', async ({ open }) => {
    const calendar = calendarOf([
        { title: 'Call', startDate: '2027-06-03T15:00Z', endDate: '2027-06-03T15:30Z' },
    ]);
    const app = await open({ calendar, now: '2027-06-03T12:00Z', timezoneId: undefined });
    const { page } = app;
    const session = await page.context().newCDPSession(page);
    const moveTo = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
    await moveTo('Europe/London');
    await page.reload();
    await ready(app);
    const place = await pointOf(capsulesOf(page, 'Call, 16:00'));
    expect(await labelTexts(page, 'now')).toEqual(['Now 13:00']);

    await app.setActive(false);
    await moveTo('America/New_York');
    await app.setActive(true);
    await settle(app);
    expect(await pointOf(capsulesOf(page, 'Call, 11:00'))).toEqual(place);
    expect(await labelTexts(page, 'now')).toEqual(['Now 08:00']);
    const [eleven] = (await labelsOf(page, 'time')).filter(({ text }) => text === '11:00');
    expect(Math.abs(eleven.y - place.y)).toBeLessThan(40);
    await expect(await tapOpen(app, 'Call')).toContainText(/11:00\s–\s11:30/);
});

test('an event far longer than the loaded range is drawn, opens, and gives both dates', async ({ open }) => {
    const calendar = calendarOf([
        { title: 'Trade fair', startDate: '2027-04-28T09:00+02:00', endDate: '2027-05-06T17:00+02:00' },
    ]);
    const app = await ready(await open({ calendar, timezoneId: 'Europe/Berlin', now: '2027-05-02T10:00Z' }));
    await app.touch.pinch(MIDDLE, 30, 380);
    await app.page.evaluate(() => globalThis.previewStore.notify());
    await settle(app);
    await expect(await tapOpen(app, /^Trade fair/)).toContainText(/28\sApr,\s09:00\s–\s*Thu\s6\sMay,\s17:00/);
});

test('an event that ends at midnight keeps to its day, and shares a lane with the next', async ({ open }) => {
    const late = {
        title: 'Late show',
        startDate: '2027-05-05T22:00+02:00',
        endDate: '2027-05-06T00:00+02:00',
    };
    const next = {
        title: 'Night bus',
        startDate: '2027-05-06T00:00+02:00',
        endDate: '2027-05-06T00:30+02:00',
    };
    const inParis = async (events) =>
        ready(
            await open({
                calendar: calendarOf(events),
                timezoneId: 'Europe/Paris',
                now: '2027-05-05T17:00Z',
            }),
        );
    const earlier = { ...late, endDate: '2027-05-05T23:00+02:00' };
    const alone = await pointOf(capsulesOf((await inParis([earlier, next])).page, 'Night bus'));

    const app = await inParis([late, next]);
    const together = await pointOf(capsulesOf(app.page, 'Night bus'));
    expect(Math.hypot(together.x - alone.x, together.y - alone.y)).toBeLessThan(1);
    const card = await tapOpen(app, 'Late show');
    await expect(card).toContainText(/Today,\s*22:00\s–\smidnight/);
    await expect(card.getByTestId('event-card-content')).not.toContainText(/Night bus|tomorrow|6\sMay/i);
});
