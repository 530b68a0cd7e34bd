import { launch, press, resume } from '../support/appShell';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

test('the gate explains, asks only when pressed, and gives way to the timeline', async () => {
    const { store } = await launch({ permission: 'undetermined' });
    expect(screen.getByText(/They stay on the phone/)).toBeVisible();
    expect(await store.getPermission()).toBe('undetermined');
    await press('Allow calendar access');
    expect(screen.getByText('The timeline')).toBeVisible();
});

test('after a denial it opens the settings, and access given there counts on resume', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { store } = await launch({ permission: 'undetermined', answer: 'denied' });
    await press('Allow calendar access');
    expect(screen.getByText('Calendar access was denied')).toBeVisible();
    expect(screen.queryByText('The timeline')).toBeNull();

    await press('Allow calendar access');
    expect(screen.getByText(/Access is still off/)).toBeVisible();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    store.setPermission('granted');
    await resume();
    expect(screen.getByText('The timeline')).toBeVisible();
});

test('a check that fails on resume does not take the timeline away', async () => {
    const { store } = await launch();
    jest.spyOn(store, 'getPermission').mockRejectedValue(new Error('busy'));
    await resume();
    expect(screen.getByText('The timeline')).toBeVisible();
    expect(screen.getByText(/could not be checked/)).toBeVisible();
});
