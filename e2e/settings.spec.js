import { calendarOf } from './support/calendars';
import { accessFaults, button, capsules } from './support/editing';
import { expect, test } from './support/fixtures';

const GYM = { title: 'Gym', startDate: '2027-06-09T14:00:00Z', endDate: '2027-06-09T15:00:00Z' };

const goTo = (page, name) => page.getByRole('tab', { name }).tap();
const toggle = (page, name) => page.getByRole('switch', { name });
const radio = (page, name) => page.getByRole('radio', { name });

test('the five settings survive a restart, and the editor follows them', async ({ open }) => {
    const { page } = await open({ calendar: calendarOf([]) });
    await goTo(page, 'Settings');
    await radio(page, 'Power Saver').tap();
    await toggle(page, 'Reduce motion').tap();
    await toggle(page, 'Home').tap();
    await button(page, 'First day of week, Monday').tap();
    await radio(page, 'Saturday').tap();
    await button(page, 'Default reminder, None').tap();
    await radio(page, '1 hour before').tap();

    await page.reload();
    await goTo(page, 'Settings');
    await expect(radio(page, 'Power Saver')).toBeChecked();
    await expect(toggle(page, 'Reduce motion')).toBeChecked();
    await expect(toggle(page, 'Home')).not.toBeChecked();
    expect(await accessFaults(page)).toEqual([]);

    await goTo(page, 'Timeline');
    await button(page, 'Add event').tap();
    await expect(button(page, 'Remove reminder 1').locator('../..')).toContainText('1 hour before');
    await button(page, 'Repeat, None').tap();
    await radio(page, 'Weekly').tap();
    await expect(page.getByRole('checkbox')).toHaveText(['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
});

test('hiding every calendar empties the timeline, which says why and keeps its scene', async ({ open }) => {
    const { page, counts } = await open({ calendar: calendarOf([GYM]) });
    await expect(capsules(page, 'Gym')).toBeVisible();
    await goTo(page, 'Settings');
    await toggle(page, 'Work').tap();
    await toggle(page, 'Home').tap();
    await goTo(page, 'Timeline');
    await expect(page.getByText('All calendars are hidden')).toBeVisible();
    await expect(capsules(page, 'Gym')).toHaveCount(0);

    await goTo(page, 'Settings');
    await toggle(page, 'Work').tap();
    await goTo(page, 'Timeline');
    await expect(capsules(page, 'Gym')).toBeVisible();
    expect((await counts()).contexts).toBe(1);
});

test('Reduce motion follows the system', async ({ open }) => {
    const { page } = await open({ reducedMotion: 'reduce' });
    await goTo(page, 'Settings');
    await expect(toggle(page, 'Reduce motion')).toBeChecked();
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await expect(toggle(page, 'Reduce motion')).not.toBeChecked();
});

for (const [device, hasTouch, width] of [
    ['a wide window with a mouse shows a phone-shaped frame', false, 390],
    ['a tablet is filled', true, 1024],
]) {
    test(device, async ({ open }) => {
        const { page } = await open({ viewport: { width: 1024, height: 768 }, hasTouch });
        await expect.poll(async () => (await page.getByRole('tablist').boundingBox()).width).toBe(width);
    });
}
