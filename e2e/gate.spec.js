import { calendarOf } from './support/calendars';
import { button } from './support/editing';
import { expect, test } from './support/fixtures';

test('acceptance check 1: denied access shows the denial and "Open Settings", and no timeline', async ({
    open,
}) => {
    const calendar = { ...calendarOf([]), permission: 'undetermined', answer: 'denied' };
    const { page, counts } = await open({ calendar });
    await expect(button(page, 'Allow calendar access')).toBeVisible();
    await expect(button(page, 'Open Settings')).toHaveCount(0);

    await button(page, 'Allow calendar access').tap();
    await expect(page.getByText('Calendar access was denied')).toBeVisible();
    await expect(button(page, 'Open Settings')).toBeVisible();
    await expect(page.locator('canvas')).toHaveCount(0);
    expect((await counts()).contexts).toBe(0);
});

test('access that is withdrawn brings the gate back on resume, until it is given again', async ({ open }) => {
    const { page, setActive } = await open({ calendar: { ...calendarOf([]), permission: 'undetermined' } });
    async function resumeWith(permission) {
        await setActive(false);
        await page.evaluate((value) => globalThis.previewStore.setPermission(value), permission);
        await setActive(true);
    }
    await button(page, 'Allow calendar access').tap();
    await expect(page.getByText('No events here')).toBeVisible();

    await resumeWith('denied');
    await expect(button(page, 'Open Settings')).toBeVisible();
    await expect(page.locator('canvas')).toHaveCount(0);

    await resumeWith('granted');
    await expect(page.getByText('No events here')).toBeVisible();
});
